from collections.abc import Mapping
from datetime import UTC, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from ikemori.core.database import db_session, get_current_time
from ikemori.energy.models import EnergySettings, SpotPrice
from ikemori.energy.prices import SLOT_DURATION, load_price_curve
from ikemori.energy.schemas import (
    EnergyResponse,
    EnergySettingsFields,
    EnergySettingsResponse,
    PriceArea,
    PriceSlot,
)
from ikemori.ponds.models import Pond

PRICE_RETENTION = timedelta(days=7)
SLOTS_PER_HOUR = 4
# EIC code -> bidding zone. Any other area is listed under its code.
AREA_NAMES = {
    "10Y1001A1001A82H": "DE-LU",
    "10YAT-APG------L": "AT",
    "10YBE----------2": "BE",
    "10YCH-SWISSGRIDZ": "CH",
    "10YNL----------L": "NL",
    "10YNO-1--------2": "NO1",
    "10YNO-2--------T": "NO2",
    "10YNO-3--------J": "NO3",
    "10YNO-4--------9": "NO4",
    "10Y1001A1001A48H": "NO5",
}

_SELECT_SETTINGS = (
    select(EnergySettings)
    .filter_by(pond_id=bindparam("pond_id"))
    .execution_options(populate_existing=True)
)
_SELECT_AREA_CODES = select(SpotPrice.area_code).distinct()


def get_energy(pond: Pond) -> EnergyResponse:
    settings = db_session.scalar(_SELECT_SETTINGS, {"pond_id": pond.id})
    area_codes = db_session.scalars(_SELECT_AREA_CODES)
    areas = [PriceArea(code=code, name=AREA_NAMES.get(code, code)) for code in area_codes]
    return EnergyResponse(
        settings=EnergySettingsResponse.model_validate(settings) if settings else None,
        slots=_list_day_slots(settings, ZoneInfo(pond.time_zone)) if settings else [],
        areas=sorted(areas, key=lambda area: area.name),
    )


def _list_day_slots(settings: EnergySettings, time_zone: ZoneInfo) -> list[PriceSlot]:
    now = get_current_time()
    midnight = datetime.combine(now.astimezone(time_zone).date(), time(), time_zone)
    start, end = midnight.astimezone(UTC), (midnight + timedelta(days=1)).astimezone(UTC)
    curve = load_price_curve(settings, time_zone, start)
    starts = [start + SLOT_DURATION * index for index in range((end - start) // SLOT_DURATION)]
    prices = [curve.get_price(starts_at) for starts_at in starts]
    is_hourly = all(price == prices[i - i % SLOTS_PER_HOUR] for i, price in enumerate(prices))
    step = SLOTS_PER_HOUR if is_hourly else 1
    return [
        PriceSlot(
            starts_at=starts_at,
            local_time=f"{starts_at.astimezone(time_zone):%H:%M}",
            price_per_kwh=price,
            is_current=starts_at <= now < starts_at + SLOT_DURATION * step,
        )
        for starts_at, price in zip(starts[::step], prices[::step], strict=True)
    ]


def store_energy_settings(pond_id: UUID, fields: EnergySettingsFields) -> None:
    """Replace the settings of `pond_id`. The caller commits."""
    periods = [period.model_dump() for period in fields.tariff_periods]
    values = fields.model_dump() | {"tariff_periods": periods}
    statement = insert(EnergySettings).values(pond_id=pond_id, **values)
    db_session.execute(statement.on_conflict_do_update(index_elements=["pond_id"], set_=values))


def store_spot_prices(prices: Mapping[tuple[str, datetime], float]) -> None:
    """Insert or replace EUR per MWh by area code and slot start. The caller commits."""
    statement = insert(SpotPrice)
    upsert = statement.on_conflict_do_update(
        index_elements=["area_code", "starts_at"],
        set_={"eur_per_mwh": statement.excluded.eur_per_mwh},
    )
    rows = [
        {"area_code": area_code, "starts_at": starts_at, "eur_per_mwh": price}
        for (area_code, starts_at), price in prices.items()
    ]
    db_session.execute(upsert, rows)


def delete_old_prices() -> None:
    cutoff = get_current_time() - PRICE_RETENTION
    db_session.execute(delete(SpotPrice).where(SpotPrice.starts_at < cutoff))
    db_session.commit()
