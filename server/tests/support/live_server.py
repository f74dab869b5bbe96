import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import httpx
import socketio

from ikemori.core.settings import Settings
from tests.support.network import find_free_port, wait_until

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


@contextmanager
def run_gunicorn(
    settings: Settings,
    entry_point: str = "dev.wsgi:app",
    worker_count: int = 1,
    cwd: Path = SERVER_DIRECTORY,
) -> Iterator[str]:
    """Run gunicorn on a free loopback port and yield its base URL."""
    address = f"127.0.0.1:{find_free_port()}"
    options = [f"--bind={address}", f"--workers={worker_count}", "--graceful-timeout=1"]
    process = subprocess.Popen(
        [sys.executable, "-m", "gunicorn", entry_point, *options],
        cwd=cwd,
        env=build_environment(settings),
    )
    try:
        wait_until(lambda: is_healthy(f"http://{address}"), timeout_seconds=90)
        yield f"http://{address}"
    finally:
        process.terminate()
        process.wait()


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
