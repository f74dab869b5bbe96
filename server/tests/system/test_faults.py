"""Kills each part of a disposable deployment, and fills its disk, while clients write to it."""

import os
import signal
import subprocess
from contextlib import ExitStack
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import httpx
import pytest

from dev.database import prepare_database
from dev.settings import DevelopmentSettings
from tests.support.disposable_servers import create_celery_worker, create_postgres, create_redis
from tests.support.live_server import Gunicorn, connect_socket
from tests.support.load import RECOVERY_TIMEOUT_SECONDS, RetryingClient, run_load
from tests.support.market import LISTING_VALUES
from tests.support.media_volume import MediaVolume
from tests.support.network import find_free_port, wait_until
from tests.support.processes import ChildProcess
from tests.support.sync import build_create


@dataclass
class Deployment:
    base_url: str
    postgres: ChildProcess
    redis: ChildProcess
    celery: ChildProcess
    gunicorn: Gunicorn
    media_volume: MediaVolume


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    with ExitStack() as stack:
        # Only the current user can enter pytest's directories, and PostgreSQL may run as another.
        cluster_directory = Path(stack.enter_context(TemporaryDirectory()))
        postgres_port = find_free_port()
        postgres = stack.enter_context(create_postgres(cluster_directory, postgres_port))
        redis_port = find_free_port()
        redis = stack.enter_context(create_redis(tmp_path_factory.mktemp("redis"), redis_port))
        settings = DevelopmentSettings(
            database_url=f"postgresql://postgres@127.0.0.1:{postgres_port}/ikemori",
            redis_url=f"redis://127.0.0.1:{redis_port}/0",
            media_directory=tmp_path_factory.mktemp("media"),
            smtp_port=find_free_port(),
        )
        prepare_database(settings.database_url)
        celery = stack.enter_context(create_celery_worker(settings))
        volume = MediaVolume(settings.media_directory)
        gunicorn = stack.enter_context(
            Gunicorn(settings, kill_signal=signal.SIGKILL, launcher=volume.launcher)
        )
        yield Deployment(gunicorn.base_url, postgres, redis, celery, gunicorn, volume)


def kill_web_worker(deployment, _load):
    """gunicorn's master process replaces the worker."""
    command = ["pgrep", "-P", str(deployment.gunicorn.process.pid)]
    os.kill(int(subprocess.check_output(command)), signal.SIGKILL)


def restart_backend(deployment, backend):
    backend.kill()
    status = httpx.get(f"{deployment.base_url}/health", timeout=60).status_code
    backend.start()
    assert status == 503


def restart_postgres(deployment, _load):
    restart_backend(deployment, deployment.postgres)


def restart_redis(deployment, _load):
    restart_backend(deployment, deployment.redis)


def restart_celery_worker(deployment, _load):
    deployment.celery.kill()
    deployment.celery.start()


def fill_media_volume(deployment, load):
    """The volume stays full until it has refused an upload and a studio card."""
    with deployment.media_volume.fill_volume(deployment.gunicorn.process.pid):
        load.wait_until(
            lambda: 507 in load.writer.retried_statuses & load.buyers[-1].retried_statuses
        )


def queue_push_to_new_seller(base_url):
    """Send a buyer's message, whose push is a Celery task, and return the seller."""
    seller, buyer = RetryingClient(base_url), RetryingClient(base_url)
    [koi_id] = seller.create_records(build_create("koi"))
    listing = seller.call_api("PUT", f"/koi/{koi_id}/listing", LISTING_VALUES)
    thread = buyer.call_api("POST", f"/listings/{listing['id']}/thread")
    message = {"idempotencyKey": str(uuid4()), "text": "Hello"}
    buyer.call_api("POST", f"/inbox/threads/{thread['id']}/messages", message)
    return seller


def wait_for_pushes(client):
    path = f"/dev/pushes?to={client.email}"
    return wait_until(lambda: client.call_api("GET", path), RECOVERY_TIMEOUT_SECONDS)


@pytest.fixture(
    scope="module",
    params=[
        kill_web_worker,
        restart_celery_worker,
        restart_redis,
        restart_postgres,
        fill_media_volume,
    ],
)
def finished_load(request, deployment):
    """A load that ran before, during and after one fault, and never saw a 500."""
    with run_load(deployment.base_url) as load:
        load.wait_for_progress()
        request.param(deployment, load)
        load.wait_for_progress()
    return load


def test_no_acknowledged_write_is_lost(finished_load):
    assert finished_load.writer.list_record_ids() == set(finished_load.acknowledged_ids)


def test_no_acknowledged_upload_is_lost(finished_load):
    responses = [
        finished_load.writer.send_request("GET", url) for url in finished_load.uploaded_urls
    ]

    assert {response.status_code for response in responses} == {200}


def test_no_credit_is_spent_twice(finished_load):
    outcomes = {
        (
            buyer.call_api("GET", "/profile")["studioCredits"],
            len(buyer.call_api("GET", "/studio-cards")["cards"]),
        )
        for buyer in finished_load.buyers
    }

    assert outcomes == {(1, 1)}


def test_socket_events_resume(deployment, finished_load):
    writer = finished_load.writer

    def write_and_read_events():
        writer.create_records(build_create("koi"))
        return socket.events

    with connect_socket(deployment.base_url, writer.token) as socket:
        events = wait_until(write_and_read_events, RECOVERY_TIMEOUT_SECONDS)

    assert events[0][0] == "recordsChanged"


@pytest.mark.usefixtures("finished_load")
def test_background_tasks_resume(deployment):
    seller = queue_push_to_new_seller(deployment.base_url)

    assert [push["body"] for push in wait_for_pushes(seller)] == ["Hello"]


def test_task_queued_while_worker_is_down_runs_after_restart(deployment):
    deployment.celery.kill()
    seller = queue_push_to_new_seller(deployment.base_url)

    deployment.celery.start()

    assert [push["body"] for push in wait_for_pushes(seller)] == ["Hello"]
