"""Runs CPU-bound calls without stalling the other requests of a gevent worker."""

import pickle
import subprocess
import sys
from collections.abc import Callable
from pathlib import Path
from threading import BoundedSemaphore
from typing import TypeVar

from gevent import get_hub, monkey

Result = TypeVar("Result")

SERVER_DIRECTORY = Path(__file__).parents[2]
MAX_SUBPROCESS_COUNT = 2
SUBPROCESS_TIMEOUT_SECONDS = 120

_subprocess_semaphore = BoundedSemaphore(MAX_SUBPROCESS_COUNT)


def run_blocking(function: Callable[[], Result]) -> Result:
    """Call `function` in gevent's thread pool under gevent, and directly elsewhere."""
    if monkey.is_module_patched("socket"):
        return get_hub().threadpool.apply(function)
    return function()


def run_in_subprocess(function: Callable[[], Result]) -> Result:
    """Call `function` in a new interpreter, whose memory is released when the call ends.

    `function` and its result must be picklable. Every call imports the module of `function`, so
    that module should not import Flask or SQLAlchemy. An exception in `function` is written to
    stderr and raises `CalledProcessError` here.
    """
    with _subprocess_semaphore:
        process = subprocess.run(
            [sys.executable, "-m", "ikemori.core.subprocess_main"],
            input=pickle.dumps(function),
            stdout=subprocess.PIPE,
            cwd=SERVER_DIRECTORY,
            timeout=SUBPROCESS_TIMEOUT_SECONDS,
            check=True,
        )
    result: Result = pickle.loads(process.stdout)
    return result
