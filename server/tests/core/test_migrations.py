from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from ikemori.core.database import Base


def test_migrations_build_schema_of_models(app):
    with app.extensions["engine"].connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []
