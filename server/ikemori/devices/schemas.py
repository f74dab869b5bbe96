from datetime import datetime
from functools import partial
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from ikemori.core.realtime import SocketEvent
from ikemori.core.schemas import (
    Name,
    QuerySchema,
    RequestSchema,
    ResponseSchema,
    limit_to_input_range,
)
from ikemori.devices.models import (
    Channel,
    DecisionReason,
    DeviceMode,
    GatewayKind,
    ScheduleAction,
)
from ikemori.energy.schemas import ClockTime, PricePerKwh

DEFAULT_PAUSE_MINUTES = 30

HistoryRange = Literal["day", "week", "month", "year"]
IsoWeekday = Annotated[int, Field(ge=1, le=7)]


_limit_to_range = partial(limit_to_input_range, table_name="device_ranges")
Grams = Annotated[float, _limit_to_range("grams")]


class ControllerPairingRequest(RequestSchema):
    # The content of the QR code, or the code printed below it.
    code: str = Field(min_length=1, max_length=200)


class PlugRequest(RequestSchema):
    channel: Channel
    name: Name | None = None
    # Whether a heater regulates itself. Required for a heater.
    has_thermostat: bool | None = None


class GatewayUpdate(RequestSchema):
    name: Name | None


class ChannelRequest(RequestSchema):
    channel: Channel


class DeviceUpdate(RequestSchema):
    """Only the fields that are present change. The defaults are those of a new device."""

    name: Name | None = None
    follows_price: bool = False
    target_temp_c: Annotated[float, _limit_to_range("targetTempC")] = 15
    has_thermostat: bool = False
    grams_per_second: Annotated[float, _limit_to_range("gramsPerSecond")] | None = None
    litres_per_minute: Annotated[float, _limit_to_range("litresPerMinute")] | None = None
    refill_below_pct: Annotated[int, _limit_to_range("refillBelowPct")] = 90


class DeviceModeRequest(RequestSchema):
    mode: DeviceMode
    # How long `off` lasts for a pump or aeration. An explicit null keeps it off.
    pause_minutes: Annotated[int, Field(ge=1, le=1440)] | None = DEFAULT_PAUSE_MINUTES


class DeviceRunRequest(RequestSchema):
    # Required for a feeder.
    grams: Grams | None = None


class ScheduleFields(RequestSchema):
    time: ClockTime
    weekdays: list[IsoWeekday] = Field(min_length=1, max_length=7)
    action: ScheduleAction
    max_price_per_kwh: PricePerKwh | None = None
    # Required for a feeder.
    grams: Grams | None = None


class ScheduleResponse(ResponseSchema):
    id: UUID
    time: str
    weekdays: list[int]
    action: ScheduleAction
    max_price_per_kwh: float | None
    grams: float | None
    next_run_at: datetime


class DeviceResponse(ResponseSchema):
    id: UUID
    gateway_id: UUID
    channel: Channel
    name: str | None
    mode: DeviceMode
    # The state that the hardware confirmed. Null before its first report.
    is_on: bool | None
    reason: DecisionReason
    reason_until: datetime | None
    reason_price_limit: float | None
    has_power_fault: bool
    follows_price: bool
    target_temp_c: float
    has_thermostat: bool
    grams_per_second: float | None
    litres_per_minute: float | None
    refill_below_pct: int
    schedules: list[ScheduleResponse]


class GatewayReading(ResponseSchema):
    last_seen: datetime | None
    temp_c: float | None
    level_pct: float | None
    has_temp_fault: bool
    has_level_fault: bool
    # Channel -> watts, for metered channels.
    power_by_channel: dict[str, float]


class GatewayResponse(ResponseSchema):
    id: UUID
    kind: GatewayKind
    name: str | None
    channels: list[Channel]
    is_online: bool
    reading: GatewayReading


class PondEquipment(ResponseSchema):
    pond_id: UUID
    # Orders snapshots that reach the app by different routes.
    as_of: datetime
    # False when the periodic check, and with it automation and alerting, has stopped.
    are_checks_running: bool
    topup_added_l: float
    topup_limit_l: float
    # The currency of price limits. Null until the pond has a tariff.
    currency: str | None
    # The gateway whose sensor comes first is the one that automation uses.
    gateways: list[GatewayResponse]
    devices: list[DeviceResponse]


class EquipmentListResponse(ResponseSchema):
    # The ponds that have a controller or a plug.
    ponds: list[PondEquipment]


class PlugAddressResponse(ResponseSchema):
    gateway_id: UUID
    # The plug's outbound WebSocket address. It holds the secret and is not shown again.
    url: str


class EquipmentChangedEvent(SocketEvent):
    equipment: PondEquipment


class ReadingReceivedEvent(SocketEvent):
    pond_id: UUID
    gateway_id: UUID
    reading: GatewayReading


class ReadingHistoryQuery(QuerySchema):
    range: HistoryRange = "day"


class ReadingPoint(ResponseSchema):
    at: datetime
    temp_c: float | None
    level_pct: float | None
    power_w: float | None


class ReadingHistoryResponse(ResponseSchema):
    start: datetime
    end: datetime
    # Oldest first. Intervals without a reading are absent.
    points: list[ReadingPoint]
    interval_seconds: int


class PanelFields(RequestSchema):
    name: Name
    device_ids: list[UUID] = Field(min_length=1, max_length=100)


class PanelResponse(ResponseSchema):
    id: UUID
    name: str
    # In tile order. It can name devices that were removed since.
    device_ids: list[UUID]


class PanelListResponse(ResponseSchema):
    panels: list[PanelResponse]
