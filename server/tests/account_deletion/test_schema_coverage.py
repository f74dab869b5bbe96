"""Fails when a new table or column could keep personal data after its account is purged."""

import pytest

from ikemori.core.database import Base

# Tables without a cascading path to profiles, and why the purge need not reach them.
UNOWNED_TABLES = {
    "deleted_accounts": "holds only the id, so that phones learn to erase their copy",
    "sign_in_codes": "close_account deletes the row by address",
    "products": "the shop's catalogue",
    "provisioned_controllers": "factory credentials; the pairing is a row of gateways",
    "spot_prices": "public data",
    "sync_epoch": "belongs to the deployment",
    "vets": "public data",
}
# Every column that holds an email address. `close_account` clears each of them.
EMAIL_COLUMNS = {"profiles.email", "sign_in_codes.email", "transfers.to_email"}


def find_owned_tables():
    """Return the tables in which every row is deleted by cascade with some profile."""
    owned = {Base.metadata.tables["profiles"]}
    for table in Base.metadata.sorted_tables:
        if any(
            key.ondelete == "CASCADE" and not key.parent.nullable and key.column.table in owned
            for key in table.foreign_keys
        ):
            owned.add(table)
    return owned


@pytest.fixture(autouse=True)
def load_models(session_app):
    """Creating the application imports the models of every feature."""


def test_every_table_is_purged_or_listed_as_unowned():
    unowned_tables = set(Base.metadata.tables.values()) - find_owned_tables()

    assert {table.name for table in unowned_tables} == set(UNOWNED_TABLES)


def test_no_foreign_key_to_a_profile_blocks_the_purge():
    blocking_columns = [
        str(key.parent)
        for table in Base.metadata.tables.values()
        for key in table.foreign_keys
        if key.column.table.name == "profiles" and key.ondelete not in ("CASCADE", "SET NULL")
    ]

    assert blocking_columns == []


def test_every_email_column_is_known():
    columns = [column for table in Base.metadata.tables.values() for column in table.columns]

    assert {str(column) for column in columns if column.name.endswith("email")} == EMAIL_COLUMNS
