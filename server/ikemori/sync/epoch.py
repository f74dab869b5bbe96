"""The epoch, whose change tells phones that the database was restored from a backup."""

from uuid import UUID, uuid4

from sqlalchemy import delete, func, select, update

from ikemori.accounts.models import Profile
from ikemori.core.database import db_session, get_current_time
from ikemori.core.errors import ApiError
from ikemori.sync.models import FieldRevision, SyncEpoch

INITIAL_EPOCH = UUID(int=0)
SELECT_EPOCH = select(SyncEpoch.id)


def get_epoch() -> UUID:
    return db_session.scalar(SELECT_EPOCH) or INITIAL_EPOCH


def check_epoch(expected: str) -> None:
    """Refuse a phone that has yet to return what the restored backup lacks."""
    if expected != str(epoch := get_epoch()):
        raise ApiError(409, "epochChanged", f"epoch must be {epoch}; pull before pushing")


def rotate_epoch() -> UUID:
    # A counter would repeat a value when the same backup is restored twice.
    epoch = uuid4()
    db_session.execute(delete(SyncEpoch))
    db_session.add(SyncEpoch(id=epoch))
    db_session.execute(delete(FieldRevision))
    # The time in milliseconds exceeds every revision that was given out after the backup.
    next_revision = func.greatest(Profile.revision, int(get_current_time().timestamp() * 1000))
    db_session.execute(
        update(Profile).values(backup_revision=Profile.revision, revision=next_revision)
    )
    db_session.commit()
    return epoch
