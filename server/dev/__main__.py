"""Runs the development server: `python -m dev [--reset]`."""

import argparse
import os
import signal
import subprocess
import sys

from flask import Flask
from redis import RedisError
from sqlalchemy.engine import make_url
from sqlalchemy.exc import OperationalError

from dev.app import create_development_app
from dev.database import drop_database, prepare_database
from dev.demo import DEMO_EMAIL, seed_demo_account
from dev.mailbox import store_email
from dev.settings import DevelopmentSettings
from dev.smtp_sink import ReceivedEmail, start_smtp_sink
from ikemori.core.redis import build_redis_key, get_redis


def prepare_storage(settings: DevelopmentSettings, should_reset: bool) -> None:
    try:
        get_redis().ping()
        if should_reset:
            drop_database(settings.database_url)
            for key in get_redis().scan_iter(build_redis_key("*"), count=1000):
                get_redis().delete(key)
        prepare_database(settings.database_url)
    except RedisError:
        sys.exit("Cannot reach Redis. Start it, or set REDIS_URL.")
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        url = make_url(settings.database_url)
        sys.exit(f"Cannot use PostgreSQL at {url}. Start it, or set DATABASE_URL. ({reason})")
    settings.media_directory.mkdir(parents=True, exist_ok=True)


def receive_email(app: Flask, email: ReceivedEmail) -> None:
    with app.app_context():
        store_email(email)
    print(f"Mail to {email.recipient}: {email.subject}", flush=True)


def build_commands(settings: DevelopmentSettings) -> list[list[str]]:
    """Return the arguments of `python -m` for each child process."""
    schedule_path = settings.media_directory.parent / f"celerybeat-schedule-{settings.port}"
    celery_options = ["--beat", f"--schedule={schedule_path}", "--concurrency=2"]
    return [
        ["gunicorn", "dev.wsgi:app", f"--bind={settings.host}:{settings.port}"],
        ["celery", "--quiet", "--app=dev.wsgi:celery", "worker", *celery_options],
        ["dev.simulator"],
    ]


def run_processes(commands: list[list[str]]) -> None:
    """Run `commands` until one exits or this process is interrupted, then stop the others."""
    # A closed terminal sends SIGHUP, on which gunicorn would reload instead of stopping.
    for signal_number in (signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, signal.default_int_handler)
    processes = [subprocess.Popen([sys.executable, "-m", *command]) for command in commands]
    try:
        process_id, _status = os.wait()
        sys.exit(f"Child process {process_id} exited.")
    except KeyboardInterrupt:
        pass
    finally:
        for process in processes:
            process.terminate()
        for process in processes:
            process.wait()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="erase the database first")
    arguments = parser.parse_args()
    settings = DevelopmentSettings()
    app = create_development_app()
    with app.app_context():
        prepare_storage(settings, arguments.reset)
        seed_demo_account()
    start_smtp_sink(settings.smtp_port, lambda email: receive_email(app, email))
    print(f"API: {settings.public_url}. Sign in as {DEMO_EMAIL}; codes appear here.", flush=True)
    run_processes(build_commands(settings))


if __name__ == "__main__":
    main()
