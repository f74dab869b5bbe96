from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ikemori.core.database import Base, get_current_time

TransferStatus = Literal["pending", "accepted", "declined", "cancelled", "expired"]


class Transfer(Base):
    """An offer to hand a koi over. Change it under the row lock of the sender's profile."""

    __tablename__ = "transfers"
    __table_args__ = (
        Index(
            "ix_transfers_pending_koi",
            "koi_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    koi_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("koi.id", ondelete="SET NULL"), index=True
    )
    from_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"), index=True)
    to_email: Mapped[str] = mapped_column(index=True)
    # Null while the sender must not learn whether `to_email` has an account.
    to_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="SET NULL"), index=True
    )
    # The thread that the transfer started from. Its sender must not learn `to_email`.
    thread_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("inbox_threads.id", ondelete="SET NULL"), index=True
    )
    status: Mapped[TransferStatus] = mapped_column(default="pending")
    # These two outlive the koi.
    koi_name: Mapped[str]
    variety: Mapped[str]
    received_koi_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("koi.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]
