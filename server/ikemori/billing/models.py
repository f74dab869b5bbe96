from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ikemori.core.database import Base

Store = Literal["appStore", "googlePlay"]
SubscriptionSource = Literal["appStore", "googlePlay", "operator"]


class Subscription(Base):
    """A reason for Premium: a store purchase, or a grant by the operator."""

    __tablename__ = "subscriptions"
    __table_args__ = (Index(None, "expires_at", postgresql_where=text("is_active")),)

    source: Mapped[SubscriptionSource] = mapped_column(primary_key=True)
    # The store's id for the purchase; for a grant, the profile id.
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    # Null for a grant without an end.
    expires_at: Mapped[datetime | None]
    # True while the profile's plan counts this subscription.
    is_active: Mapped[bool]
    # True once a later Google Play purchase has taken over. Such a token never counts again.
    is_replaced: Mapped[bool] = mapped_column(default=False)
    # When Google Play is next polled. Null for other sources, and once polling has ended.
    next_poll_at: Mapped[datetime | None] = mapped_column(index=True)
