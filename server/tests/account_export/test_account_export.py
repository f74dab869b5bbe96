from uuid import uuid4

from sqlalchemy.sql.util import find_tables

from ikemori.account_export.queries import build_export_queries
from ikemori.accounts.models import SyncedRecord
from ikemori.core.database import Base
from tests.support.demo import create_demo_keeper
from tests.support.market import add_listing, open_thread, send_message

# Tables that are neither synced nor exported.
OMITTED_TABLES = {
    # The app exports the profile that it holds.
    "profiles",
    # Credentials and bookkeeping.
    *("sessions", "sign_in_codes", "deleted_accounts", "tombstones", "applied_operations"),
    *("sync_epoch", "field_revisions", "blocks"),
    # Exported as hourly means.
    "readings",
    # Shared by all accounts.
    *("products", "provisioned_controllers", "spot_prices", "vets"),
}


def export_tables(keeper):
    return keeper.client.get("/account/export").json["tables"]


def test_every_table_is_synced_exported_or_listed_as_omitted(app):
    synced = {model.__tablename__ for model in SyncedRecord.__subclasses__()}
    queries = build_export_queries(uuid4()).values()
    exported = {table.name for query in queries for table in find_tables(query)}

    assert set(Base.metadata.tables) - synced - exported == OMITTED_TABLES


def test_export_holds_the_records_of_each_feature(app):
    keeper = create_demo_keeper(app)
    add_listing(keeper)

    tables = export_tables(keeper)

    filled_names = {name for name, rows in tables.items() if rows}
    assert filled_names >= {"advisorMessage", "studioCard", "listing", "device"}


def test_exported_images_can_be_downloaded(app):
    keeper = create_demo_keeper(app)

    image_ids = keeper.client.get("/account/export").json["imageIds"]

    assert {keeper.client.get(f"/media/{image_id}").status_code for image_id in image_ids} == {200}


def test_export_holds_no_record_of_another_account(app, keeper):
    create_demo_keeper(app)

    assert [name for name, rows in export_tables(keeper).items() if rows] == []


def test_messages_say_which_side_wrote_them(keeper, other_keeper):
    thread_id = open_thread(keeper, add_listing(other_keeper))
    send_message(keeper, thread_id, "Is she for sale?")
    send_message(other_keeper, thread_id, "Yes")

    messages = export_tables(keeper)["inboxMessage"]

    assert [(row["text"], row["isOwn"]) for row in messages] == [
        ("Is she for sale?", True),
        ("Yes", False),
    ]
