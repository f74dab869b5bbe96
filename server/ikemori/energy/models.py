from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ikemori.core.database import Base

PriceSource = Literal["tariff", "area"]


class SpotPrice(Base):
    """The day-ahead price of one price area for the 15 minutes from `starts_at`."""

    __tablename__ = "spot_prices"

    area_code: Mapped[str] = mapped_column(primary_key=True)
    starts_at: Mapped[datetime] = mapped_column(primary_key=True)
    eur_per_mwh: Mapped[float]


class EnergySettings(Base):
    """A pond's price limit and tariff. Amounts are in `currency` per kWh."""

    __tablename__ = "energy_settings"

    pond_id: Mapped[UUID] = mapped_column(
        ForeignKey("ponds.id", ondelete="CASCADE"), primary_key=True
    )
    is_enabled: Mapped[bool]
    max_price_per_kwh: Mapped[float]
    currency: Mapped[str]
    price_source: Mapped[PriceSource]
    # Items have the shape of `schemas.TariffPeriod`.
    tariff_periods: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    area_code: Mapped[str | None]
    # Units of `currency` per euro.
    exchange_rate: Mapped[float]
    surcharge_per_kwh: Mapped[float]
