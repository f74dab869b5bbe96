from datetime import date as calendar_date
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ikemori.accounts.models import SyncedRecord, create_revision_index
from ikemori.ponds.models import WaterValueColumns

Sex = Literal["m", "f", "unknown"]
Trait = Literal["doitsu", "ginrin", "longFin"]
KoiStatus = Literal["active", "listed", "transferPending", "transferred", "deceased"]
MeasurementMethod = Literal["manual", "photo", "ai"]
HistoryEventType = Literal["note", "treatment", "move", "transfer"]


class Koi(SyncedRecord):
    __tablename__ = "koi"
    __table_args__ = (create_revision_index(),)

    pond_id: Mapped[UUID | None] = mapped_column(ForeignKey("ponds.id"), index=True)
    name: Mapped[str]
    variety: Mapped[str]
    traits: Mapped[list[Trait]] = mapped_column(ARRAY(Text), default=list)
    sex: Mapped[Sex] = mapped_column(default="unknown")
    birth_year: Mapped[int | None]
    breeder: Mapped[str | None]
    acquired_on: Mapped[calendar_date | None]
    died_on: Mapped[calendar_date | None]
    cover_photo_id: Mapped[UUID | None]
    mother_id: Mapped[UUID | None] = mapped_column(ForeignKey("koi.id"), index=True)
    father_id: Mapped[UUID | None] = mapped_column(ForeignKey("koi.id"), index=True)
    # An `ExternalParent` in its JSON form: a parent that is not a koi of this account.
    external_mother: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    external_father: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # `Ancestor` values in their JSON form: the family tree that a transferred koi arrived with.
    ancestors: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    # Identifies the fish across owners; a transferred copy keeps it.
    lineage_id: Mapped[UUID] = mapped_column(default=uuid4, index=True)
    status: Mapped[KoiStatus] = mapped_column(default="active")


class Measurement(SyncedRecord):
    __tablename__ = "measurements"
    __table_args__ = (create_revision_index(),)

    koi_id: Mapped[UUID] = mapped_column(ForeignKey("koi.id"), index=True)
    date: Mapped[calendar_date]
    length_cm: Mapped[float]
    weight_g: Mapped[int | None]
    method: Mapped[MeasurementMethod] = mapped_column(default="manual")


class HistoryEvent(SyncedRecord):
    __tablename__ = "history_events"
    __table_args__ = (create_revision_index(),)

    koi_id: Mapped[UUID] = mapped_column(ForeignKey("koi.id"), index=True)
    date: Mapped[calendar_date]
    type: Mapped[HistoryEventType]
    # On a move: the name of the destination, which outlives that pond.
    text: Mapped[str] = mapped_column(default="")
    # On a move: the destination and the origin. Null means no pond, or a deleted one.
    pond_id: Mapped[UUID | None] = mapped_column(ForeignKey("ponds.id"), index=True)
    from_pond_id: Mapped[UUID | None] = mapped_column(ForeignKey("ponds.id"), index=True)


class TransferredWaterTest(WaterValueColumns, SyncedRecord):
    """A read-only test of a previous owner's pond, taken while the koi lived in it."""

    __tablename__ = "transferred_water_tests"
    __table_args__ = (create_revision_index(),)

    koi_id: Mapped[UUID] = mapped_column(ForeignKey("koi.id"), index=True)
    pond_name: Mapped[str]
