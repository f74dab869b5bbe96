from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from dev.database import create_alembic_config
from ikemori.core.database import Base
from tests.support.market import add_listing
from tests.support.records import add_koi
from tests.support.sync import create_record


def test_migrations_build_schema_of_models(app):
    with app.extensions["engine"].connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_account_in_schema_0006_syncs_unchanged_after_upgrade(keeper, settings):
    create_record(keeper, "pond")
    expected_page = keeper.client.get("/sync").json
    config = create_alembic_config(settings.database_url)
    command.downgrade(config, "0006")

    command.upgrade(config, "head")

    assert keeper.client.get("/sync").json == expected_page


def test_listing_in_schema_0007_is_found_after_upgrade(app, keeper, settings):
    add_listing(keeper, add_koi(keeper), town="Bærum")
    config = create_alembic_config(settings.database_url)
    command.downgrade(config, "0007")
    with app.extensions["engine"].begin() as connection:
        connection.execute(text("UPDATE listings SET search_text = 'bærum'"))

    command.upgrade(config, "head")

    assert len(keeper.client.get("/listings?search=Bærum").json["listings"]) == 1
