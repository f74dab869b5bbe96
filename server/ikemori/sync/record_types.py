"""The synced record types and the references between them."""

from dataclasses import dataclass
from typing import Literal

from ikemori.accounts.models import RecordType, SyncedRecord
from ikemori.accounts.schemas import SyncedRecordResponse
from ikemori.core.schemas import RequestSchema
from ikemori.koi import schemas as koi_schemas
from ikemori.koi.models import HistoryEvent, Koi, Measurement, TransferredWaterTest
from ikemori.media.models import Photo
from ikemori.media.schemas import PhotoFields, PhotoRecord
from ikemori.ponds import schemas as pond_schemas
from ikemori.ponds.models import FeedingPlan, Pond, PondEvent, Reminder, WaterTest

Model = type[SyncedRecord]


@dataclass(frozen=True)
class RecordTypeDefinition:
    model: Model
    record_schema: type[SyncedRecordResponse]
    # None for a type that phones cannot write.
    fields_schema: type[RequestSchema] | None


# In foreign key order: a type refers only to itself and to earlier types.
RECORD_TYPES: dict[RecordType, RecordTypeDefinition] = {
    "pond": RecordTypeDefinition(Pond, pond_schemas.PondRecord, pond_schemas.PondFields),
    "waterTest": RecordTypeDefinition(
        WaterTest, pond_schemas.WaterTestRecord, pond_schemas.WaterTestFields
    ),
    "feedingPlan": RecordTypeDefinition(
        FeedingPlan, pond_schemas.FeedingPlanRecord, pond_schemas.FeedingPlanFields
    ),
    "pondEvent": RecordTypeDefinition(
        PondEvent, pond_schemas.PondEventRecord, pond_schemas.PondEventFields
    ),
    "reminder": RecordTypeDefinition(
        Reminder, pond_schemas.ReminderRecord, pond_schemas.ReminderFields
    ),
    "koi": RecordTypeDefinition(Koi, koi_schemas.KoiRecord, koi_schemas.KoiFields),
    "measurement": RecordTypeDefinition(
        Measurement, koi_schemas.MeasurementRecord, koi_schemas.MeasurementFields
    ),
    "historyEvent": RecordTypeDefinition(
        HistoryEvent, koi_schemas.HistoryEventRecord, koi_schemas.HistoryEventFields
    ),
    "transferredWaterTest": RecordTypeDefinition(
        TransferredWaterTest, koi_schemas.TransferredWaterTestRecord, None
    ),
    "photo": RecordTypeDefinition(Photo, PhotoRecord, PhotoFields),
}
RECORD_TYPE_NAMES = {definition.model: name for name, definition in RECORD_TYPES.items()}


@dataclass(frozen=True, eq=False)
class Reference:
    """A column of `source` that holds the id of a `target`."""

    source: Model
    column: str
    target: Model
    # "cascade" means that the source is a child of the target, and is deleted with it.
    on_delete: Literal["cascade", "clear"]


REFERENCES = [
    Reference(WaterTest, "pond_id", Pond, "cascade"),
    Reference(WaterTest, "strip_photo_id", Photo, "clear"),
    Reference(FeedingPlan, "pond_id", Pond, "cascade"),
    Reference(PondEvent, "pond_id", Pond, "cascade"),
    Reference(Reminder, "pond_id", Pond, "cascade"),
    Reference(Koi, "pond_id", Pond, "clear"),
    Reference(Koi, "cover_photo_id", Photo, "clear"),
    Reference(Koi, "mother_id", Koi, "clear"),
    Reference(Koi, "father_id", Koi, "clear"),
    Reference(Measurement, "koi_id", Koi, "cascade"),
    Reference(HistoryEvent, "koi_id", Koi, "cascade"),
    Reference(HistoryEvent, "pond_id", Pond, "clear"),
    Reference(HistoryEvent, "from_pond_id", Pond, "clear"),
    Reference(TransferredWaterTest, "koi_id", Koi, "cascade"),
    Reference(Photo, "koi_id", Koi, "cascade"),
    Reference(Photo, "test_id", WaterTest, "cascade"),
]
REFERENCES_FROM = {
    model: [reference for reference in REFERENCES if reference.source is model]
    for model in RECORD_TYPE_NAMES
}
REFERENCES_TO = {
    model: [reference for reference in REFERENCES if reference.target is model]
    for model in RECORD_TYPE_NAMES
}
PARENT_REFERENCES = [reference for reference in REFERENCES_TO[Koi] if reference.source is Koi]
