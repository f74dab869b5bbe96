"""The revision counter that orders every write to an account's synced records.

The counter is incremented under the profile's row lock, so revisions become visible in order and
a pull cannot skip one. The lock lasts until commit: never hold it across a network call.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import insert, select, update

from ikemori.accounts.models import Profile, RecordType, SyncedRecord, Tombstone
from ikemori.accounts.schemas import RecordsChangedEvent
from ikemori.core.database import db_session
from ikemori.core.realtime import emit_event_after_commit


def lock_profiles(*profile_ids: UUID) -> list[Profile]:
    """Lock and reload the profiles, in id order so that concurrent callers cannot deadlock."""
    statement = (
        select(Profile)
        .where(Profile.id.in_(profile_ids))
        .order_by(Profile.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return list(db_session.scalars(statement))


def reserve_revisions(owner_id: UUID, count: int) -> range:
    """Return the next `count` revisions of `owner_id`, and notify its phones after commit."""
    statement = (
        update(Profile)
        .where(Profile.id == owner_id)
        .values(revision=Profile.revision + count)
        .returning(Profile.revision)
    )
    with db_session.no_autoflush:
        last_revision = db_session.execute(statement).scalar_one()
    emit_event_after_commit(owner_id, RecordsChangedEvent(revision=last_revision))
    return range(last_revision - count + 1, last_revision + 1)


def save_records(owner_id: UUID, records: Sequence[SyncedRecord]) -> None:
    """Add new or changed `records` of `owner_id` to the session, each with a new revision."""
    if not records:
        return
    for record, revision in zip(records, reserve_revisions(owner_id, len(records)), strict=True):
        record.owner_id = owner_id
        record.revision = revision
    db_session.add_all(records)


def add_tombstones(owner_id: UUID, record_type: RecordType, record_ids: Sequence[UUID]) -> None:
    """Record that the caller deletes the rows with `record_ids` in this transaction."""
    if not record_ids:
        return
    revisions = reserve_revisions(owner_id, len(record_ids))
    rows = [
        {
            "owner_id": owner_id,
            "record_type": record_type,
            "record_id": record_id,
            "revision": revision,
        }
        for record_id, revision in zip(record_ids, revisions, strict=True)
    ]
    db_session.execute(insert(Tombstone), rows)
