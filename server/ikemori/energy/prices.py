"""Prices in the keeper's currency per kWh, from a tariff or from imported spot prices."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, select

from ikemori.core.database import db_session
from ikemori.energy.models import EnergySettings, SpotPrice

SLOT_DURATION = timedelta(minutes=15)
SLOTS_PER_DAY = 96
SATURDAY = 6

_SELECT_SPOT_PRICES = select(SpotPrice.starts_at, SpotPrice.eur_per_mwh).where(
    SpotPrice.area_code == bindparam("area_code"),
    SpotPrice.starts_at.between(bindparam("start"), bindparam("end")),
)


def floor_to_slot(instant: datetime) -> datetime:
    instant = instant.astimezone(UTC)
    return instant.replace(minute=instant.minute // 15 * 15, second=0, microsecond=0)


@dataclass(frozen=True)
class PriceCurve:
    settings: EnergySettings
    time_zone: ZoneInfo
    # Start of a slot -> EUR per MWh.
    spot_prices: Mapping[datetime, float]

    def get_price(self, instant: datetime) -> float | None:
        """Return the price at `instant`, or None if it is unknown."""
        if self.settings.price_source == "tariff":
            return self._get_tariff_price(instant.astimezone(self.time_zone))
        eur_per_mwh = self.spot_prices.get(floor_to_slot(instant))
        if eur_per_mwh is None:
            return None
        price = eur_per_mwh / 1000 * self.settings.exchange_rate + self.settings.surcharge_per_kwh
        # Rounding keeps a price equal to the limit from exceeding it by a floating-point error.
        return round(price, 6)

    def is_above_limit(self, instant: datetime, limit: float) -> bool:
        price = self.get_price(instant)
        return price is not None and price > limit

    def find_next_allowed_time(self, now: datetime, limit: float) -> datetime | None:
        """Return the first slot of the next 24 hours whose price is not above `limit`."""
        slots = (floor_to_slot(now) + SLOT_DURATION * i for i in range(1, SLOTS_PER_DAY + 1))
        return next((slot for slot in slots if not self.is_above_limit(slot, limit)), None)

    def _get_tariff_price(self, local_time: datetime) -> float | None:
        day_type = "weekend" if local_time.isoweekday() >= SATURDAY else "weekdays"
        periods = sorted(
            (item for item in self.settings.tariff_periods if item["days"] in ("all", day_type)),
            # At the same start time, a period for specific days overrides one for all days.
            key=lambda item: (item["startTime"], item["days"] != "all"),
        )
        if not periods:
            return None
        started = [item for item in periods if item["startTime"] <= f"{local_time:%H:%M}"]
        # The last period of a day wraps around midnight.
        price: float = (started or periods)[-1]["pricePerKwh"]
        return price


def load_price_curve(settings: EnergySettings, time_zone: ZoneInfo, start: datetime) -> PriceCurve:
    """Return a curve that covers at least the 25 hours from `start`."""
    if settings.price_source == "tariff":
        return PriceCurve(settings, time_zone, {})
    first_slot = floor_to_slot(start)
    parameters = {
        "area_code": settings.area_code,
        "start": first_slot,
        "end": first_slot + timedelta(hours=25),
    }
    rows = db_session.execute(_SELECT_SPOT_PRICES, parameters)
    spot_prices = {row.starts_at: row.eur_per_mwh for row in rows}
    return PriceCurve(settings, time_zone, spot_prices)
