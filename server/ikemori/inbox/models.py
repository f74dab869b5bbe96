from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ikemori.core.database import Base, get_current_time

ReportReason = Literal["scam", "abuse", "animalWelfare", "other"]


class InboxThread(Base):
    """The conversation of one buyer about one listing."""

    __tablename__ = "inbox_threads"
    __table_args__ = (
        UniqueConstraint("listing_id", "buyer_id"),
        Index(None, "buyer_id", "last_message_at"),
        Index(None, "seller_id", "last_message_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id", ondelete="CASCADE"))
    buyer_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    seller_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    message_count: Mapped[int] = mapped_column(default=0)
    # The number of the last message that each side has read.
    buyer_read_count: Mapped[int] = mapped_column(default=0)
    seller_read_count: Mapped[int] = mapped_column(default=0)
    # Null until the first message; such a thread is in nobody's inbox.
    last_message_at: Mapped[datetime | None]

    def get_other_id(self, profile_id: UUID) -> UUID:
        return self.seller_id if profile_id == self.buyer_id else self.buyer_id

    def get_read_count(self, profile_id: UUID) -> int:
        return self.buyer_read_count if profile_id == self.buyer_id else self.seller_read_count

    def set_read_count(self, profile_id: UUID, read_count: int) -> None:
        if profile_id == self.buyer_id:
            self.buyer_read_count = read_count
        else:
            self.seller_read_count = read_count


class InboxMessage(Base):
    __tablename__ = "inbox_messages"
    __table_args__ = (UniqueConstraint("thread_id", "idempotency_key"),)

    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("inbox_threads.id", ondelete="CASCADE"), primary_key=True
    )
    # Counts from 1 within the thread.
    number: Mapped[int] = mapped_column(primary_key=True)
    idempotency_key: Mapped[UUID]
    sender_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    text: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class Report(Base):
    """A complaint to the operator about a listing, or about the other side of a thread."""

    __tablename__ = "reports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    reporter_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    reported_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    listing_id: Mapped[UUID] = mapped_column(
        ForeignKey("listings.id", ondelete="CASCADE"), index=True
    )
    thread_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("inbox_threads.id", ondelete="SET NULL"), index=True
    )
    reason: Mapped[ReportReason]
    text: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    resolved_at: Mapped[datetime | None]
