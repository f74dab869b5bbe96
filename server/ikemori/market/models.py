from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import Computed, ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from ikemori.core.database import Base, get_current_time
from ikemori.koi.models import Sex

ListingStatus = Literal["active", "sold", "withdrawn"]


def _index_active_listings(name: str, *column_names: str, **options: Any) -> Index:
    where = text("status = 'active'")
    return Index(f"ix_listings_active_{name}", *column_names, postgresql_where=where, **options)


class Listing(Base):
    """An offer. Change it under the row lock of the seller's profile."""

    __tablename__ = "listings"
    __table_args__ = (
        _index_active_listings("koi", "koi_id", unique=True),
        _index_active_listings("newest", "created_at", "id"),
        _index_active_listings("variety", "variety", "created_at", "id"),
        _index_active_listings("country", "country", "created_at", "id"),
        _index_active_listings("price", "currency", "price", "id"),
        _index_active_listings("length", "sort_length_cm", "id"),
        Index(None, "seller_id", "created_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    koi_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("koi.id", ondelete="SET NULL"), index=True
    )
    seller_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    status: Mapped[ListingStatus] = mapped_column(default="active")
    # In minor units of `currency`.
    price: Mapped[int]
    currency: Mapped[str]
    town: Mapped[str]
    country: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Set by the operator. The koi cannot be listed again.
    removed_at: Mapped[datetime | None]

    # Copied from the koi while the listing is active, so that a search reads this table alone.
    name: Mapped[str]
    variety: Mapped[str]
    sex: Mapped[Sex]
    length_cm: Mapped[float | None]
    sort_length_cm: Mapped[float] = mapped_column(
        Computed("COALESCE(length_cm, 0)", persisted=True)
    )
    search_text: Mapped[str]
