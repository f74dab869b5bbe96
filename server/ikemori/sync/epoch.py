"""The epoch, whose change tells phones that the database was restored from a backup."""

from uuid import UUID, uuid4

from sqlalchemy import delete, select

from ikemori.core.database import db_session
from ikemori.sync.models import SyncEpoch

INITIAL_EPOCH = UUID(int=0)
SELECT_EPOCH = select(SyncEpoch.id)


def get_epoch() -> UUID:
    return db_session.scalar(SELECT_EPOCH) or INITIAL_EPOCH


def rotate_epoch() -> UUID:
    # A counter would repeat a value when the same backup is restored twice.
    epoch = uuid4()
    db_session.execute(delete(SyncEpoch))
    db_session.add(SyncEpoch(id=epoch))
    db_session.commit()
    return epoch
