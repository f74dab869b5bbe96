from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ikemori.core.database import Base


class AppliedOperation(Base):
    """The id of an operation that succeeded, so that a replay of it changes nothing."""

    __tablename__ = "applied_operations"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    operation_id: Mapped[UUID] = mapped_column(primary_key=True)


class SyncEpoch(Base):
    """Holds one row once a backup has been restored, and none before."""

    __tablename__ = "sync_epoch"

    id: Mapped[UUID] = mapped_column(primary_key=True)
