from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ikemori.core.database import Base, get_current_time


class PairingResult(Base):
    """A saved analysis. It outlives its koi, and its image is stored under its id."""

    __tablename__ = "pairing_results"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    # A `PairingAnalysis` in its JSON form.
    analysis: Mapped[dict[str, Any]] = mapped_column(JSONB)
    reasoning: Mapped[str | None]
    image_url: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
