"""Fixtures on real PostgreSQL, Redis and SMTP. Each pytest process has its own database."""

import shutil
from uuid import uuid4

import pytest
from sqlalchemy import text

from dev.database import drop_database, prepare_database, replace_database_name
from dev.services import create_fake_services
from dev.settings import DevelopmentSettings
from dev.smtp_sink import start_smtp_sink
from ikemori.accounts.models import Profile
from ikemori.app import create_app
from ikemori.core.database import Base, db_session
from tests.support.accounts import open_session
from tests.support.live_server import run_gunicorn
from tests.support.network import find_free_port


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    name = f"ikemori_test_{uuid4().hex[:12]}"
    settings = DevelopmentSettings(
        database_url=replace_database_name(DevelopmentSettings().database_url, name),
        redis_key_prefix=name,
        media_directory=tmp_path_factory.mktemp("media"),
        public_url="https://ikemori.test",
        smtp_port=find_free_port(),
        sign_in_codes_per_ip_per_hour=30,
    )
    prepare_database(settings.database_url)
    yield settings
    drop_database(settings.database_url)


@pytest.fixture(scope="session")
def session_emails(settings):
    emails = []
    sink = start_smtp_sink(settings.smtp_port, emails.append)
    yield emails
    sink.stop()


@pytest.fixture
def emails(session_emails):
    """The mail that the SMTP server has received during this test, oldest first."""
    session_emails.clear()
    return session_emails


@pytest.fixture(scope="session")
def session_app(settings, session_emails):
    app = create_app(settings, create_fake_services())
    app.testing = True
    return app


@pytest.fixture
def services():
    return create_fake_services()


@pytest.fixture
def app(session_app, settings, services):
    """The application with fresh fakes. Its database, Redis keys and media are emptied after."""
    session_app.extensions["services"] = services
    yield session_app
    with session_app.extensions["engine"].begin() as connection:
        deletions = [f'DELETE FROM "{table.name}"' for table in Base.metadata.sorted_tables]
        connection.execute(text(";".join(reversed(deletions))))
    redis = session_app.extensions["redis"]
    for key in redis.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
        redis.delete(key)
    shutil.rmtree(settings.media_directory)
    settings.media_directory.mkdir()


@pytest.fixture
def eager_tasks(app):
    """Run each Celery task at once, in the process that queues it."""
    celery = app.extensions["celery"]
    celery.set_current()
    celery.conf.task_always_eager = True
    yield
    celery.conf.task_always_eager = False


@pytest.fixture
def client(app):
    """A guest."""
    return app.test_client()


@pytest.fixture
def create_keeper(app):
    def create_keeper(**profile_values):
        with app.app_context():
            profile = Profile(**{"email": f"{uuid4().hex[:8]}@example.test", **profile_values})
            db_session.add(profile)
            db_session.commit()
        return open_session(app, profile.email)

    return create_keeper


@pytest.fixture
def keeper(create_keeper):
    """An account on the free plan."""
    return create_keeper()


@pytest.fixture
def other_keeper(create_keeper):
    return create_keeper()


@pytest.fixture(scope="module")
def live_server_url(settings):
    """The address of a gunicorn process on the same database and Redis as `app`."""
    with run_gunicorn(settings) as base_url:
        yield base_url
