"""Runs CPU-bound calls without stalling the other requests of a gevent worker."""

from collections.abc import Callable
from typing import TypeVar

from gevent import get_hub, monkey

Result = TypeVar("Result")


def run_blocking(function: Callable[[], Result]) -> Result:
    """Call `function` in gevent's thread pool under gevent, and directly elsewhere."""
    if monkey.is_module_patched("socket"):
        return get_hub().threadpool.apply(function)
    return function()
