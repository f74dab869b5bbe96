"""Creates, migrates and drops the databases of development and tests."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine, text
from sqlalchemy.engine import make_url

from ikemori.core.database import create_database_engine

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database of `database_url` if it is absent, and apply every migration."""
    create_database(database_url)
    command.upgrade(create_alembic_config(database_url), "head")


def create_database(database_url: str) -> None:
    name = make_url(database_url).database
    engine = _create_maintenance_engine(database_url)
    with engine.connect() as connection:
        statement = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(statement, {"name": name}):
            connection.execute(
                text(f"CREATE DATABASE \"{name}\" ENCODING 'UTF8' TEMPLATE template0")
            )
    engine.dispose()


def drop_database(database_url: str) -> None:
    name = make_url(database_url).database
    engine = _create_maintenance_engine(database_url)
    with engine.connect() as connection:
        connection.execute(text(f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)'))
    engine.dispose()


def _create_maintenance_engine(database_url: str) -> Engine:
    engine = create_database_engine(replace_database_name(database_url, "postgres"))
    return engine.execution_options(isolation_level="AUTOCOMMIT")
