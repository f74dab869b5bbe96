"""The procedures of docs/server.md, on a copy of the server that has no dev directory."""

import re
import shutil
import subprocess
import sys
from uuid import uuid4

import httpx
import pytest

from dev.database import create_database, drop_database, replace_database_name
from tests.support.images import encode_image
from tests.support.live_server import SERVER_DIRECTORY, build_environment, run_gunicorn
from tests.support.sync import build_create


@pytest.fixture(scope="module")
def release_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("release")
    for name in ("ikemori", "migrations"):
        shutil.copytree(SERVER_DIRECTORY / name, directory / name)
    for name in ("alembic.ini", "gunicorn.conf.py"):
        shutil.copy(SERVER_DIRECTORY / name, directory)
    return directory


@pytest.fixture(scope="module")
def production_settings(settings, tmp_path_factory):
    name = f"ikemori_test_{uuid4().hex[:12]}"
    production_settings = settings.model_copy(
        update={
            "database_url": replace_database_name(settings.database_url, name),
            "media_directory": tmp_path_factory.mktemp("media"),
        }
    )
    create_database(production_settings.database_url)
    yield production_settings
    drop_database(production_settings.database_url)


@pytest.fixture(scope="module")
def run_module(release_directory, production_settings):
    def run_module(command):
        arguments = [sys.executable, "-m", *command.split()]
        environment = build_environment(production_settings)
        return subprocess.check_output(arguments, cwd=release_directory, env=environment, text=True)

    return run_module


@pytest.fixture(scope="module")
def base_url(release_directory, production_settings, run_module):
    run_module("alembic upgrade head")
    with run_gunicorn(production_settings, "ikemori.wsgi:app", cwd=release_directory) as url:
        yield url


@pytest.fixture
def sign_in(app, base_url, emails):
    email = f"{uuid4().hex[:8]}@example.test"

    def sign_in():
        client = httpx.Client(base_url=base_url, timeout=60)
        client.post("/auth/code", json={"email": email}).raise_for_status()
        code = re.search(r"\d{6}", emails[-1].body).group()
        token = client.post("/auth/verify", json={"email": email, "code": code}).json()["token"]
        client.headers["Authorization"] = f"Bearer {token}"
        return client

    return sign_in


def log_water_test(phone):
    """Add a pond, a test and its strip photo, and return the photo's address."""
    pond_id, test_id, photo_id = (str(uuid4()) for _ in range(3))
    operations = [
        build_create("pond", pond_id),
        build_create("waterTest", test_id, pondId=pond_id),
        build_create("photo", photo_id, testId=test_id),
    ]
    phone.post("/sync", json={"operations": operations})
    response = phone.post("/media", data={"photoId": photo_id}, files={"file": encode_image()})
    return response.json()["url"]


def test_water_test_reaches_second_phone(sign_in):
    photo_url = log_water_test(sign_in())

    second_phone = sign_in()

    changes = second_phone.get("/sync").json()["changes"]
    assert [change["recordType"] for change in changes] == ["pond", "waterTest", "photo"]
    assert second_phone.get(photo_url).headers["Content-Type"] == "image/jpeg"


def test_dev_routes_do_not_exist(base_url):
    response = httpx.post(f"{base_url}/dev/sessions", json={"email": "keeper@example.test"})

    assert response.status_code == 404


def test_celery_entry_point_loads(run_module):
    assert "beat_schedule" in run_module("celery --app ikemori.worker:celery report")


def test_restore_returns_records_and_media_under_new_epoch(
    sign_in, production_settings, run_module, tmp_path
):
    database_url, media_directory = (
        production_settings.database_url,
        production_settings.media_directory,
    )
    dump_path, archive_path = tmp_path / "database.dump", tmp_path / "media.tar"
    phone = sign_in()
    photo_url = log_water_test(phone)
    expected_page, expected_image = phone.get("/sync").json(), phone.get(photo_url).content
    subprocess.check_call(["pg_dump", "--format=custom", f"--file={dump_path}", database_url])
    subprocess.check_call(["tar", "-cf", archive_path, "-C", media_directory, "."])
    drop_database(database_url)
    shutil.rmtree(media_directory)

    create_database(database_url)
    subprocess.check_call(["pg_restore", "--no-owner", f"--dbname={database_url}", dump_path])
    media_directory.mkdir()
    subprocess.check_call(["tar", "-xf", archive_path, "-C", media_directory])
    run_module("flask --app ikemori.wsgi:app rotate-sync-epoch")

    page = phone.get("/sync").json()
    assert page["changes"] == expected_page["changes"]
    assert phone.get(photo_url).content == expected_image
    assert page["epoch"] != expected_page["epoch"]
