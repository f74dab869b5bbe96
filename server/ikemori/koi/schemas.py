from datetime import date as calendar_date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ikemori.accounts.schemas import SyncedRecordResponse
from ikemori.core.schemas import (
    Name,
    Note,
    PastDay,
    RequestSchema,
    ResponseSchema,
    limit_to_input_range,
)
from ikemori.koi.models import HistoryEventType, KoiStatus, MeasurementMethod, Sex, Trait
from ikemori.koi.varieties import VarietyId
from ikemori.ponds.schemas import WaterValuesResponse


class ExternalParentFields(RequestSchema):
    name: Name
    variety: VarietyId | None = None
    lineage_id: UUID | None = None


class ExternalParent(ResponseSchema):
    name: str
    variety: str | None = None
    lineage_id: UUID | None = Field(default=None, description="Names an entry of `ancestors`.")


class Ancestor(ResponseSchema):
    lineage_id: UUID
    name: str
    variety: str | None
    mother_lineage_id: UUID | None
    father_lineage_id: UUID | None


class KoiFields(RequestSchema):
    pond_id: UUID | None = None
    name: Name
    variety: VarietyId
    traits: list[Trait] = Field(default=[], max_length=3)
    sex: Sex = "unknown"
    birth_year: Annotated[int, limit_to_input_range("birthYear")] | None = None
    breeder: Name | None = None
    acquired_on: PastDay | None = None
    died_on: PastDay | None = None
    cover_photo_id: UUID | None = None
    mother_id: UUID | None = None
    father_id: UUID | None = None
    external_mother: ExternalParentFields | None = None
    external_father: ExternalParentFields | None = None


class KoiRecord(SyncedRecordResponse):
    pond_id: UUID | None
    name: str
    variety: str
    traits: list[Trait]
    sex: Sex
    birth_year: int | None
    breeder: str | None
    acquired_on: calendar_date | None
    died_on: calendar_date | None
    cover_photo_id: UUID | None
    mother_id: UUID | None
    father_id: UUID | None
    external_mother: ExternalParent | None
    external_father: ExternalParent | None
    ancestors: list[Ancestor]
    lineage_id: UUID
    status: KoiStatus


class MeasurementFields(RequestSchema):
    koi_id: UUID
    date: PastDay
    length_cm: Annotated[float, limit_to_input_range("lengthCm")]
    weight_g: Annotated[int, limit_to_input_range("weightG")] | None = None
    method: MeasurementMethod = "manual"


class MeasurementRecord(SyncedRecordResponse):
    koi_id: UUID
    date: calendar_date
    length_cm: float
    weight_g: int | None
    method: MeasurementMethod


class HistoryEventFields(RequestSchema):
    koi_id: UUID
    date: PastDay
    type: HistoryEventType
    text: Note = ""
    pond_id: UUID | None = None
    from_pond_id: UUID | None = None


class HistoryEventRecord(SyncedRecordResponse):
    koi_id: UUID
    date: calendar_date
    type: HistoryEventType
    text: str
    pond_id: UUID | None
    from_pond_id: UUID | None


class TransferredWaterTestRecord(WaterValuesResponse, SyncedRecordResponse):
    koi_id: UUID
    pond_name: str
