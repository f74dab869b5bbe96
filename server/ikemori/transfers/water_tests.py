"""The water tests that go with a koi: those of its ponds while it lived in them."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, CompoundSelect, false, or_, select, union_all

from ikemori.core.database import db_session
from ikemori.koi.models import HistoryEvent, Koi, TransferredWaterTest
from ikemori.ponds.models import Pond, WaterTest, WaterValueColumns

VALUE_COLUMN_NAMES = list(WaterValueColumns.__annotations__)


@dataclass(frozen=True)
class PondPeriod:
    """Both days are included. `last_day` is None for the current pond."""

    pond_id: UUID | None
    first_day: date
    last_day: date | None


def select_water_tests(koi: Koi) -> CompoundSelect[*tuple[Any, ...]]:
    """Select the values and pond name of each test, including those that `koi` arrived with."""
    statement = select(Pond.id, Pond.time_zone).where(Pond.owner_id == koi.owner_id)
    time_zones = {pond_id: ZoneInfo(name) for pond_id, name in db_session.execute(statement)}
    conditions = [
        _build_period_condition(period, time_zones[period.pond_id])
        for period in _list_pond_periods(koi)
        if period.pond_id
    ]
    own_values = [getattr(WaterTest, name) for name in VALUE_COLUMN_NAMES]
    received_values = [getattr(TransferredWaterTest, name) for name in VALUE_COLUMN_NAMES]
    return union_all(
        select(*own_values, Pond.name.label("pond_name"))
        .join(Pond, Pond.id == WaterTest.pond_id)
        .where(or_(false(), *conditions)),
        select(*received_values, TransferredWaterTest.pond_name).where(
            TransferredWaterTest.koi_id == koi.id
        ),
    )


def _list_pond_periods(koi: Koi) -> list[PondPeriod]:
    # The moves of earlier owners name no pond, so this leaves them out.
    names_pond = HistoryEvent.pond_id.is_not(None) | HistoryEvent.from_pond_id.is_not(None)
    moves = db_session.execute(
        select(HistoryEvent.date, HistoryEvent.from_pond_id)
        .where(HistoryEvent.koi_id == koi.id, HistoryEvent.type == "move", names_pond)
        .order_by(HistoryEvent.date, HistoryEvent.created_at, HistoryEvent.revision)
    )
    periods = []
    first_day = koi.acquired_on or koi.created_at.date()
    for move_day, from_pond_id in moves:
        periods.append(PondPeriod(from_pond_id, first_day, move_day))
        first_day = max(move_day, koi.acquired_on or move_day)
    return [*periods, PondPeriod(koi.pond_id, first_day, None)]


def _build_period_condition(period: PondPeriod, time_zone: ZoneInfo) -> ColumnElement[bool]:
    start = datetime.combine(period.first_day, time.min, time_zone)
    condition = (WaterTest.pond_id == period.pond_id) & (WaterTest.taken_at >= start)
    if period.last_day is None:
        return condition
    end = datetime.combine(period.last_day + timedelta(days=1), time.min, time_zone)
    return condition & (WaterTest.taken_at < end)
