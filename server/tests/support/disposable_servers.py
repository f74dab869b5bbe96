"""PostgreSQL, Redis and Celery processes that a test starts, kills and restarts."""

import os
import pwd
import shutil
import signal
import subprocess
import sys
from contextlib import suppress
from pathlib import Path

from tests.support.live_server import SERVER_DIRECTORY, build_environment
from tests.support.network import wait_until


class ChildProcess:
    """A command in a process group of its own."""

    def __init__(self, command, kill_signal=signal.SIGKILL, is_ready=lambda: True, **options):
        self.command = [str(argument) for argument in command]
        self.kill_signal = kill_signal
        self.is_ready = is_ready
        self.options = options

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_error):
        self.kill()

    def start(self):
        self.process = subprocess.Popen(self.command, start_new_session=True, **self.options)
        try:
            wait_until(self.is_ready, timeout_seconds=120)
        except BaseException:
            self.kill()
            raise

    def kill(self):
        """End the process and its children without letting them finish any work."""
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, self.kill_signal)
        self.process.wait()


def find_postgres_program(name):
    """Debian and Ubuntu keep the server programs of PostgreSQL out of PATH."""
    directories = sorted(Path("/usr/lib/postgresql").glob("*/bin"), reverse=True)
    path = shutil.which(name, path=os.pathsep.join([os.environ["PATH"], *map(str, directories)]))
    assert path, f"{name} must be on PATH"
    return path


def succeeds(*command):
    return subprocess.run(list(map(str, command)), capture_output=True).returncode == 0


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
        is_ready=lambda: succeeds(find_postgres_program("pg_isready"), *address),
        **options,
    )


def create_redis(directory, port):
    """Nothing is persisted, so a restart loses every key."""
    return ChildProcess(
        ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", "", "--dir", directory],
        is_ready=lambda: succeeds("redis-cli", "-p", port, "ping"),
    )


def create_celery_worker(settings):
    return ChildProcess(
        [sys.executable, "-m", "celery", "--app=dev.wsgi:celery", "worker", "--concurrency=1"],
        cwd=SERVER_DIRECTORY,
        env=build_environment(settings),
    )
