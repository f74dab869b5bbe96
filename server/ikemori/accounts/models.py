from datetime import date, datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from ikemori.core.database import Base, get_current_time
from ikemori.core.translations import Language

Plan = Literal["free", "premium"]
TemperatureUnit = Literal["celsius", "fahrenheit"]
VolumeUnit = Literal["litre", "usGallon", "imperialGallon"]
LengthUnit = Literal["centimetre", "inch"]
WeightUnit = Literal["gram", "pound"]
HardnessUnit = Literal["dh", "ppm"]
RecordType = Literal[
    "pond",
    "waterTest",
    "feedingPlan",
    "koi",
    "measurement",
    "historyEvent",
    "photo",
    "pondEvent",
    "reminder",
    "transferredWaterTest",
]


class Profile(Base):
    __tablename__ = "profiles"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    # Shown to other keepers, so it is never derived from the email address.
    display_name: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default="en")
    plan: Mapped[Plan] = mapped_column(default="free")
    studio_credits: Mapped[int] = mapped_column(default=0)
    credits_reset_at: Mapped[date | None]
    # The day of the month on which credits reset; a short month moves only `credits_reset_at`.
    credits_reset_day: Mapped[int | None]
    storefront_slug: Mapped[str] = mapped_column(
        unique=True, default=lambda: f"koi-{uuid4().hex[:10]}"
    )
    temperature_unit: Mapped[TemperatureUnit] = mapped_column(default="celsius")
    volume_unit: Mapped[VolumeUnit] = mapped_column(default="litre")
    length_unit: Mapped[LengthUnit] = mapped_column(default="centimetre")
    weight_unit: Mapped[WeightUnit] = mapped_column(default="gram")
    hardness_unit: Mapped[HardnessUnit] = mapped_column(default="dh")
    # The highest revision given to any synced record of this account.
    revision: Mapped[int] = mapped_column(default=0)
    # The value of `revision` in the backup that was restored last. Null if there was none.
    backup_revision: Mapped[int | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Set when deletion is requested. Public queries exclude such a profile until it is purged.
    deleted_at: Mapped[datetime | None]


class SignInCode(Base):
    """The latest code sent to an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)


class AccountSession(Base):
    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class DeletedAccount(Base):
    """The id of a deleted profile, kept so that its phones learn to erase their copy."""

    __tablename__ = "deleted_accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True)


class SyncedRecord(Base):
    """A record that phones keep offline. Write it through `accounts.revisions`."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    revision: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


def create_revision_index() -> Index:
    """Return the index that a pull reads, for the `__table_args__` of a synced record."""
    return Index(None, "owner_id", "revision")


class Tombstone(Base):
    """Marks a deleted synced record, so that other phones delete it too."""

    __tablename__ = "tombstones"
    __table_args__ = (create_revision_index(),)

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    record_type: Mapped[RecordType] = mapped_column(primary_key=True)
    revision: Mapped[int]
