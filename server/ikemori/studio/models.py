from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ikemori.core.database import Base, get_current_time
from ikemori.koi.models import Sex


class StudioCard(Base):
    """An ID card. It keeps the koi's values as they were, and its image is stored under its id."""

    __tablename__ = "studio_cards"
    __table_args__ = (
        Index(None, "owner_id", "request_id", unique=True),
        Index(None, "code", unique=True, postgresql_where=text("NOT is_transferred")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    # The idempotency key of the request that paid for the card.
    request_id: Mapped[UUID]
    koi_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("koi.id", ondelete="SET NULL"), index=True
    )
    lineage_id: Mapped[UUID]
    # The number printed on the card, and the last path segment of its QR code.
    code: Mapped[str]
    name: Mapped[str]
    variety: Mapped[str]
    sex: Mapped[Sex]
    birth_year: Mapped[int | None]
    length_cm: Mapped[float | None]
    # True if the koi had no photo, so that the image shows its variety and not the fish itself.
    is_illustration: Mapped[bool]
    is_public: Mapped[bool] = mapped_column(default=True)
    # True once the koi has a new owner, whose copy of the card controls the page from then on.
    is_transferred: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
