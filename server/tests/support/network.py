import socket
import time
from collections.abc import Callable
from typing import TypeVar

Value = TypeVar("Value")


def find_free_port() -> int:
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return int(listener.getsockname()[1])


def wait_until(predicate: Callable[[], Value], timeout_seconds: float = 30) -> Value:
    """Return the first truthy result of `predicate`, or fail after `timeout_seconds`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        assert time.monotonic() < deadline, f"Condition not met within {timeout_seconds} s"
        time.sleep(0.05)
    return result
