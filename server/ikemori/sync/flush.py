"""Writes the changes of a `RecordSet` with one statement for each table."""

from collections.abc import Iterator
from functools import partial
from operator import attrgetter

from sqlalchemy import delete, insert

from ikemori.accounts.models import Tombstone
from ikemori.accounts.revisions import reserve_revisions
from ikemori.core.database import db_session, run_after_commit
from ikemori.core.errors import ApiError
from ikemori.media.models import Photo
from ikemori.media.storage import delete_images
from ikemori.sync.record_set import RecordSet
from ikemori.sync.record_types import RECORD_TYPE_NAMES, Model
from ikemori.sync.statements import build_upsert, get_column_values, match_any_id


def flush_records(records: RecordSet) -> None:
    change_count = sum(map(len, [*records.changed_ids.values(), *records.deleted_ids.values()]))
    if change_count == 0:
        return
    revisions = iter(reserve_revisions(records.owner_id, change_count))
    for model in RECORD_TYPE_NAMES:
        if records.changed_ids[model]:
            _write_rows(records, model, revisions)
    for model in reversed(RECORD_TYPE_NAMES):
        if records.deleted_ids[model]:
            _delete_rows(records, model, revisions)
    run_after_commit(partial(delete_images, records.owner_id, records.deleted_ids[Photo]))


def _write_rows(records: RecordSet, model: Model, revisions: Iterator[int]) -> None:
    # New rows sort first: SQLAlchemy splits a long statement, and a koi may refer to a new koi.
    changed = sorted(
        records.get_records(model, records.changed_ids[model]),
        key=attrgetter("revision", "created_at"),
    )
    rows = [get_column_values(record) | {"revision": next(revisions)} for record in changed]
    written_ids = db_session.connection().execute(build_upsert(model), rows).all()
    if len(written_ids) != len(rows):
        message = f"Another account concurrently created a {model.__name__} with the same id"
        raise ApiError(503, "serviceUnavailable", message)


def _delete_rows(records: RecordSet, model: Model, revisions: Iterator[int]) -> None:
    record_ids = records.deleted_ids[model]
    connection = db_session.connection()
    connection.execute(
        delete(model).where(model.owner_id == records.owner_id, match_any_id(model.id, record_ids))
    )
    shared_values = {"owner_id": records.owner_id, "record_type": RECORD_TYPE_NAMES[model]}
    rows = [
        {**shared_values, "record_id": record_id, "revision": next(revisions)}
        for record_id in record_ids
    ]
    connection.execute(insert(Tombstone), rows)
