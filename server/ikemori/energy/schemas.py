from datetime import datetime
from typing import Annotated, Literal, Self

from pydantic import ConfigDict, Field, model_validator

from ikemori.core.schemas import RequestSchema, ResponseSchema, limit_to_input_range
from ikemori.energy.models import PriceSource

PricePerKwh = Annotated[float, limit_to_input_range("pricePerKwh", "device_ranges")]
ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
AREA_CODE_PATTERN = r"^[0-9A-Z-]{16}$"


class TariffPeriod(RequestSchema):
    """A price that holds from `startTime`, in the pond's time zone, until the next period."""

    # Responses hold this schema too.
    model_config = ConfigDict(serialize_by_alias=True)

    start_time: ClockTime
    days: Literal["all", "weekdays", "weekend"]
    price_per_kwh: PricePerKwh


class EnergySettingsFields(RequestSchema):
    is_enabled: bool
    max_price_per_kwh: PricePerKwh
    currency: str = Field(pattern=r"^[A-Z]{3}$")
    price_source: PriceSource
    tariff_periods: list[TariffPeriod] = Field(max_length=48)
    area_code: Annotated[str, Field(pattern=AREA_CODE_PATTERN)] | None
    exchange_rate: Annotated[float, limit_to_input_range("exchangeRate", "device_ranges")]
    surcharge_per_kwh: PricePerKwh

    @model_validator(mode="after")
    def check_price_source(self) -> Self:
        if self.price_source == "area" and self.area_code is None:
            raise ValueError("areaCode is required when priceSource is area")
        if self.price_source == "tariff" and not self.tariff_periods:
            raise ValueError("tariffPeriods must not be empty when priceSource is tariff")
        return self


class EnergySettingsResponse(ResponseSchema):
    is_enabled: bool
    max_price_per_kwh: float
    currency: str
    price_source: PriceSource
    tariff_periods: list[TariffPeriod]
    area_code: str | None
    exchange_rate: float
    surcharge_per_kwh: float


class PriceSlot(ResponseSchema):
    starts_at: datetime
    # "HH:MM" in the pond's time zone.
    local_time: str
    # Null when the price is unknown.
    price_per_kwh: float | None
    is_current: bool


class PriceArea(ResponseSchema):
    code: str
    name: str


class EnergyResponse(ResponseSchema):
    settings: EnergySettingsResponse | None
    # The pond's current day, by the hour, or by the quarter hour if prices change that often.
    slots: list[PriceSlot]
    areas: list[PriceArea]
