"""When a koi lived in which pond, as a filter for the records of those ponds."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    exists,
    func,
    select,
)

from ikemori.core.database import db_session
from ikemori.koi.models import HistoryEvent, Koi
from ikemori.ponds.models import Pond

_SELECT_TIME_ZONES = select(Pond.id, Pond.time_zone).where(Pond.owner_id == bindparam("owner_id"))
_SELECT_MOVES = (
    select(HistoryEvent.date, HistoryEvent.from_pond_id)
    .where(HistoryEvent.koi_id == bindparam("koi_id"), HistoryEvent.type == "move")
    # The moves of earlier owners name no pond, so this leaves them out.
    .where(HistoryEvent.pond_id.is_not(None) | HistoryEvent.from_pond_id.is_not(None))
    .order_by(HistoryEvent.date, HistoryEvent.created_at, HistoryEvent.revision)
)


@dataclass(frozen=True)
class PondPeriod:
    """Both days are included. `last_day` is None for the current pond."""

    pond_id: UUID | None
    first_day: date
    last_day: date | None


def is_during_periods(
    pond_id: SQLColumnExpression[UUID], instant: SQLColumnExpression[datetime]
) -> ColumnElement[bool]:
    """Return a condition on two columns. It takes the result of `load_history_parameters`."""
    pond_ids = bindparam("pond_ids", type_=ARRAY(Uuid))
    starts = bindparam("starts", type_=ARRAY(DateTime(timezone=True)))
    ends = bindparam("ends", type_=ARRAY(DateTime(timezone=True)))
    period_rows = func.unnest(pond_ids, starts, ends)
    periods = period_rows.table_valued("pond_id", "start", "end").render_derived()
    return (pond_id == any_(pond_ids)) & exists().where(
        periods.c.pond_id == pond_id, periods.c.start <= instant, instant < periods.c.end
    )


def load_history_parameters(koi: Koi) -> dict[str, Any]:
    """Return the id of `koi`, and the pond, start and exclusive end of each of its periods."""
    rows = db_session.execute(_SELECT_TIME_ZONES, {"owner_id": koi.owner_id})
    time_zones = {pond_id: ZoneInfo(name) for pond_id, name in rows}
    pond_ids, starts, ends = [], [], []
    for period in _list_pond_periods(koi):
        if period.pond_id:
            midnight = time(tzinfo=time_zones[period.pond_id])
            end_day = period.last_day + timedelta(days=1) if period.last_day else date.max
            pond_ids.append(period.pond_id)
            starts.append(datetime.combine(period.first_day, midnight))
            ends.append(datetime.combine(end_day, midnight))
    return {"source_koi_id": koi.id, "pond_ids": pond_ids, "starts": starts, "ends": ends}


def _list_pond_periods(koi: Koi) -> list[PondPeriod]:
    moves = db_session.execute(_SELECT_MOVES, {"koi_id": koi.id})
    periods = []
    first_day = koi.acquired_on or koi.created_at.date()
    for move_day, from_pond_id in moves:
        periods.append(PondPeriod(from_pond_id, first_day, move_day))
        first_day = max(move_day, koi.acquired_on or move_day)
    return [*periods, PondPeriod(koi.pond_id, first_day, None)]
