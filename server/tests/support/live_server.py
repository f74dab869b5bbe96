import os
import signal
import sys
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import Any

import httpx
import socketio

from ikemori.core.settings import Settings
from tests.support.network import find_free_port
from tests.support.processes import ChildProcess

SERVER_DIRECTORY = Path(__file__).parents[2]


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the environment under which a child process uses `settings`."""
    return os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SMTP_HOST": settings.smtp_host,
        "SMTP_PORT": str(settings.smtp_port),
        "SMTP_SECURITY": settings.smtp_security,
        "SMTP_SENDER": settings.smtp_sender,
    }


def is_healthy(base_url: str) -> bool:
    try:
        return httpx.get(f"{base_url}/health").status_code == 204
    except httpx.TransportError:
        return False


class Gunicorn(ChildProcess):
    """gunicorn on a free loopback port. `launcher` is a command that runs its arguments."""

    def __init__(
        self,
        settings: Settings,
        entry_point: str = "dev.wsgi:app",
        worker_count: int = 1,
        cwd: Path = SERVER_DIRECTORY,
        kill_signal: int = signal.SIGTERM,
        launcher: Sequence[str] = (),
    ) -> None:
        address = f"127.0.0.1:{find_free_port()}"
        self.base_url = f"http://{address}"
        options = [f"--bind={address}", f"--workers={worker_count}", "--graceful-timeout=1"]
        super().__init__(
            [*launcher, sys.executable, "-m", "gunicorn", entry_point, *options],
            kill_signal,
            is_ready=lambda: is_healthy(self.base_url),
            cwd=cwd,
            env=build_environment(settings),
        )


@contextmanager
def run_gunicorn(*arguments: Any, **options: Any) -> Iterator[str]:
    """Run `Gunicorn(*arguments, **options)` and yield its base URL."""
    with Gunicorn(*arguments, **options) as gunicorn:
        yield gunicorn.base_url


@contextmanager
def connect_socket(base_url: str, token: str) -> Iterator[socketio.Client]:
    """Yield a Socket.IO client whose `events` list collects `(name, payload)` pairs."""
    client = socketio.Client(reconnection=False)
    client.events = []
    client.on("*", lambda name, payload: client.events.append((name, payload)))
    try:
        client.connect(base_url, auth={"token": token}, transports=["websocket"], wait_timeout=10)
        yield client
    finally:
        client.disconnect()
