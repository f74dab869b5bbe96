from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Identity, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ikemori.core.database import Base, get_current_time

Role = Literal["user", "assistant"]


class AdvisorThread(Base):
    __tablename__ = "advisor_threads"
    __table_args__ = (Index(None, "owner_id", "updated_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    title: Mapped[str]
    # The headline and the time of the latest answer.
    preview: Mapped[str]
    updated_at: Mapped[datetime]


class AdvisorMessage(Base):
    """A question or its answer. The two are stored together, once the model has answered."""

    __tablename__ = "advisor_messages"
    __table_args__ = (Index(None, "thread_id", "position"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("advisor_threads.id", ondelete="CASCADE"))
    position: Mapped[int] = mapped_column(Identity())
    role: Mapped[Role]
    text: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # The attachments of a question.
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.id", ondelete="SET NULL"), index=True
    )
    koi_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("koi.id", ondelete="SET NULL"), index=True
    )
    water_test_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("water_tests.id", ondelete="SET NULL"), index=True
    )
    # An `AttachedWaterTest` in its JSON form: the values that were read, whatever is edited later.
    water_test: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))

    # The parts of an answer.
    question_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("advisor_messages.id", ondelete="CASCADE"), unique=True
    )
    headline: Mapped[str | None]
    steps: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    follow_up_questions: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    needs_vet: Mapped[bool] = mapped_column(default=False)
