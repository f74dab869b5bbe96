import os
import signal
import subprocess
from collections.abc import Callable, Sequence
from contextlib import suppress
from typing import Any, Self

from tests.support.network import wait_until


class ChildProcess:
    """A command in a process group of its own."""

    def __init__(
        self,
        command: Sequence[object],
        kill_signal: int = signal.SIGKILL,
        is_ready: Callable[[], bool] = lambda: True,
        **options: Any,
    ) -> None:
        self.command = [str(argument) for argument in command]
        self.kill_signal = kill_signal
        self.is_ready = is_ready
        self.options = options

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_error: object) -> None:
        self.kill()

    def start(self) -> None:
        self.process = subprocess.Popen(self.command, start_new_session=True, **self.options)
        try:
            wait_until(self.is_ready, timeout_seconds=120)
        except BaseException:
            self.kill()
            raise

    def kill(self) -> None:
        """Send `kill_signal` to the process and its children."""
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, self.kill_signal)
        self.process.wait()


def run_check(*command: object) -> bool:
    """Return whether `command` exits with status 0."""
    return subprocess.run(list(map(str, command)), capture_output=True).returncode == 0
