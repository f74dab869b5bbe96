from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from ikemori.accounts.schemas import SyncedRecordResponse
from ikemori.core.schemas import (
    Instant,
    Latitude,
    Longitude,
    Name,
    Note,
    PastInstant,
    RequestSchema,
    ResponseSchema,
    limit_to_input_range,
)
from ikemori.ponds.models import FoodType, PondEventType, ReminderType

_list_time_zones = cache(available_timezones)


def _check_time_zone(time_zone: str) -> str:
    if time_zone not in _list_time_zones():
        raise ValueError("timeZone must be an IANA time zone name")
    return time_zone


TimeZone = Annotated[str, AfterValidator(_check_time_zone)]
TempC = Annotated[float, limit_to_input_range("tempC")]


class PondFields(RequestSchema):
    name: Name
    volume_l: Annotated[int, limit_to_input_range("volumeL")]
    lat: Latitude | None = None
    lng: Longitude | None = None
    time_zone: TimeZone = "UTC"
    archived_at: PastInstant | None = None
    feeding_pct: Annotated[int, limit_to_input_range("feedingPct")] = 100
    alert_temp_high_c: TempC = 28
    alert_temp_low_c: TempC = 4
    alert_level_low_pct: Annotated[float, limit_to_input_range("levelPct")] = 80


class PondRecord(SyncedRecordResponse):
    name: str
    volume_l: int
    lat: float | None
    lng: float | None
    time_zone: str
    archived_at: datetime | None
    feeding_pct: int
    alert_temp_high_c: float
    alert_temp_low_c: float
    alert_level_low_pct: float
    controller_id: UUID | None


class WaterValueFields(RequestSchema):
    taken_at: PastInstant
    temp_c: TempC | None = None
    ph: Annotated[float, limit_to_input_range("pH")] | None = Field(default=None, alias="pH")
    ammonia_mg_l: Annotated[float, limit_to_input_range("ammoniaMgL")] | None = None
    nitrite_mg_l: Annotated[float, limit_to_input_range("nitriteMgL")] | None = None
    nitrate_mg_l: Annotated[float, limit_to_input_range("nitrateMgL")] | None = None
    kh_dh: Annotated[float, limit_to_input_range("khDh")] | None = None
    gh_dh: Annotated[float, limit_to_input_range("ghDh")] | None = None


class WaterTestFields(WaterValueFields):
    pond_id: UUID
    note: Note | None = None
    strip_photo_id: UUID | None = None


class WaterValuesResponse(ResponseSchema):
    taken_at: datetime
    temp_c: float | None
    ph: float | None = Field(alias="pH")
    ammonia_mg_l: float | None
    nitrite_mg_l: float | None
    nitrate_mg_l: float | None
    kh_dh: float | None
    gh_dh: float | None


class WaterTestRecord(WaterValuesResponse, SyncedRecordResponse):
    pond_id: UUID
    note: str | None
    strip_photo_id: UUID | None
    advisor_read_id: UUID | None


class FeedingPlanFields(RequestSchema):
    pond_id: UUID
    food_type: FoodType
    grams_per_day: Annotated[float, limit_to_input_range("eventAmount")]
    feeds_per_day: int = Field(ge=0, le=24)
    total_weight_g: Annotated[int, limit_to_input_range("totalWeightG")] | None = None
    computed_at: PastInstant


class FeedingPlanRecord(SyncedRecordResponse):
    pond_id: UUID
    food_type: FoodType
    grams_per_day: float
    feeds_per_day: int
    total_weight_g: int | None
    computed_at: datetime


class PondEventFields(RequestSchema):
    pond_id: UUID
    at: PastInstant
    type: PondEventType
    amount: Annotated[float, limit_to_input_range("eventAmount")] | None = None
    text: Note | None = None


class PondEventRecord(SyncedRecordResponse):
    pond_id: UUID
    at: datetime
    type: PondEventType
    amount: float | None
    text: str | None


class ReminderFields(RequestSchema):
    pond_id: UUID
    title: Name
    type: ReminderType
    due_at: Instant
    interval_days: Annotated[int, limit_to_input_range("intervalDays")] | None = None


class ReminderRecord(SyncedRecordResponse):
    pond_id: UUID
    title: str
    type: ReminderType
    due_at: datetime
    interval_days: int | None
