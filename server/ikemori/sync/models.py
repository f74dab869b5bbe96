from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ikemori.accounts.models import RecordType
from ikemori.core.database import Base


class AppliedOperation(Base):
    """The id of an operation that succeeded, so that a replay of it changes nothing."""

    __tablename__ = "applied_operations"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    operation_id: Mapped[UUID] = mapped_column(primary_key=True)


class FieldRevision(Base):
    """The revision of the value that a column of a synced record was given since a restore."""

    __tablename__ = "field_revisions"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    record_type: Mapped[RecordType] = mapped_column(primary_key=True)
    column_name: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int]


class SyncEpoch(Base):
    """Holds one row once a backup has been restored, and none before."""

    __tablename__ = "sync_epoch"

    id: Mapped[UUID] = mapped_column(primary_key=True)
