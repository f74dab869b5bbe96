"""Runs migrations against `DATABASE_URL`, or the `database_url` attribute of the config."""

import os

from alembic import context

import ikemori.app  # noqa: F401  (imports every model)
from ikemori.core.database import Base, create_database_engine

database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
if not database_url:
    raise SystemExit("Invalid environment. DATABASE_URL: Field required")

engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
