from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from ikemori.accounts.models import SyncedRecord, create_revision_index

FoodType = Literal["wheatgerm", "growth", "staple"]
PondEventType = Literal[
    "waterChange", "filterCleaning", "salt", "bakingSoda", "treatment", "uvLamp", "feeding", "note"
]
ReminderType = Literal[
    "waterTest", "waterChange", "filterCleaning", "treatment", "uvLamp", "feeding", "other"
]


class Pond(SyncedRecord):
    __tablename__ = "ponds"
    __table_args__ = (create_revision_index(),)

    name: Mapped[str]
    volume_l: Mapped[int]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    time_zone: Mapped[str] = mapped_column(default="UTC")
    archived_at: Mapped[datetime | None]
    feeding_pct: Mapped[int] = mapped_column(default=100)
    alert_temp_high_c: Mapped[float] = mapped_column(default=28)
    alert_temp_low_c: Mapped[float] = mapped_column(default=4)
    alert_level_low_pct: Mapped[float] = mapped_column(default=80)
    controller_id: Mapped[UUID | None]


class WaterValueColumns:
    """The columns that a pond's own test and a transferred test share."""

    taken_at: Mapped[datetime]
    temp_c: Mapped[float | None]
    ph: Mapped[float | None]
    ammonia_mg_l: Mapped[float | None]
    nitrite_mg_l: Mapped[float | None]
    nitrate_mg_l: Mapped[float | None]
    kh_dh: Mapped[float | None]
    gh_dh: Mapped[float | None]


class WaterTest(WaterValueColumns, SyncedRecord):
    __tablename__ = "water_tests"
    __table_args__ = (create_revision_index(), Index(None, "pond_id", "taken_at"))

    pond_id: Mapped[UUID] = mapped_column(ForeignKey("ponds.id"))
    note: Mapped[str | None]
    strip_photo_id: Mapped[UUID | None]
    advisor_read_id: Mapped[UUID | None]


class FeedingPlan(SyncedRecord):
    __tablename__ = "feeding_plans"
    __table_args__ = (create_revision_index(),)

    pond_id: Mapped[UUID] = mapped_column(ForeignKey("ponds.id"), index=True)
    food_type: Mapped[FoodType]
    grams_per_day: Mapped[float]
    feeds_per_day: Mapped[int]
    # The weight that the keeper typed, or null when it is summed from the pond's koi.
    total_weight_g: Mapped[int | None]
    computed_at: Mapped[datetime]


class PondEvent(SyncedRecord):
    __tablename__ = "pond_events"
    __table_args__ = (create_revision_index(), Index(None, "pond_id", "at"))

    pond_id: Mapped[UUID] = mapped_column(ForeignKey("ponds.id"))
    at: Mapped[datetime]
    type: Mapped[PondEventType]
    # Litres for a water change; grams for salt, baking soda and feeding.
    amount: Mapped[float | None]
    text: Mapped[str | None]


class Reminder(SyncedRecord):
    __tablename__ = "reminders"
    __table_args__ = (create_revision_index(),)

    pond_id: Mapped[UUID] = mapped_column(ForeignKey("ponds.id"), index=True)
    title: Mapped[str]
    type: Mapped[ReminderType]
    due_at: Mapped[datetime]
    interval_days: Mapped[int | None]
