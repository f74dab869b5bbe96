"""PostgreSQL, Redis and Celery processes that a test starts, kills and restarts."""

import os
import pwd
import shutil
import signal
import subprocess
import sys
from pathlib import Path

from tests.support.live_server import SERVER_DIRECTORY, build_environment
from tests.support.processes import ChildProcess, run_check


def find_postgres_program(name):
    """Debian and Ubuntu keep the server programs of PostgreSQL out of PATH."""
    directories = sorted(Path("/usr/lib/postgresql").glob("*/bin"), reverse=True)
    path = shutil.which(name, path=os.pathsep.join([os.environ["PATH"], *map(str, directories)]))
    assert path, f"{name} must be on PATH"
    return path


def create_postgres(directory, port):
    """Initialise a cluster in the empty `directory`, whose parents every user can enter."""
    options = {"cwd": directory}
    if os.geteuid() == 0:
        # PostgreSQL refuses to run as root.
        user = pwd.getpwnam("nobody")
        os.chown(directory, user.pw_uid, user.pw_gid)
        options |= {"user": user.pw_uid, "group": user.pw_gid, "extra_groups": []}
    initdb = [find_postgres_program("initdb"), "--username=postgres", "--auth=trust", "--no-sync"]
    subprocess.run([*initdb, "--locale=C", "--encoding=UTF8", directory], check=True, **options)
    address = ["-h", "127.0.0.1", "-p", port]
    return ChildProcess(
        [find_postgres_program("postgres"), "-D", directory, "-k", "", *address],
        # Every backend exits at once with no checkpoint, so the next start is a crash recovery.
        kill_signal=signal.SIGQUIT,
        is_ready=lambda: run_check(find_postgres_program("pg_isready"), *address),
        **options,
    )


def create_redis(directory, port):
    """Nothing is persisted, so a restart loses every key."""
    return ChildProcess(
        ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", "", "--dir", directory],
        is_ready=lambda: run_check("redis-cli", "-p", port, "ping"),
    )


def create_celery_worker(settings):
    return ChildProcess(
        [sys.executable, "-m", "celery", "--app=dev.wsgi:celery", "worker", "--concurrency=1"],
        cwd=SERVER_DIRECTORY,
        env=build_environment(settings),
    )
