"""Stores, downsamples and reads the sensor history."""

from datetime import UTC, datetime, timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import Executable, bindparam, delete, func, select, union_all, update
from sqlalchemy.dialects.postgresql import insert

from ikemori.core.database import db_session, get_current_time, get_engine
from ikemori.core.errors import NotFoundError
from ikemori.devices.models import DeviceRun, Gateway, HourlyReading, Reading
from ikemori.devices.protocol import Report
from ikemori.devices.schemas import (
    GatewayReading,
    HistoryRange,
    ReadingHistoryResponse,
    ReadingPoint,
)

RAW_RETENTION = timedelta(hours=24)
HOURLY_RETENTION = timedelta(days=366)
RUN_RETENTION = timedelta(days=7)
VALUE_COLUMNS = ("temp_c", "level_pct", "power_w")
BIN_ORIGIN = datetime(1970, 1, 1, tzinfo=UTC)
# Range -> its length, and the interval of one point.
HISTORY_RANGES: dict[HistoryRange, tuple[timedelta, timedelta]] = {
    "day": (timedelta(days=1), timedelta(minutes=15)),
    "week": (timedelta(days=7), timedelta(hours=1)),
    "month": (timedelta(days=30), timedelta(hours=6)),
    "year": (timedelta(days=365), timedelta(days=2)),
}


_UPDATED_GATEWAY = (
    update(Gateway)
    .where(Gateway.connection_id == bindparam("own_connection_id"))
    .where(Gateway.id == bindparam("own_gateway_id"))
    .values(
        last_seen=bindparam("new_last_seen"),
        temp_c=bindparam("new_temp_c"),
        level_pct=bindparam("new_level_pct"),
        outputs=bindparam("new_outputs"),
        temp_fault_at=func.coalesce(bindparam("new_temp_fault_at"), Gateway.temp_fault_at),
        level_fault_at=func.coalesce(bindparam("new_level_fault_at"), Gateway.level_fault_at),
    )
    .returning(Gateway.id, Gateway.last_seen, Gateway.temp_c, Gateway.level_pct)
    .cte()
)
_READING_ROW = select(
    _UPDATED_GATEWAY.c.id,
    func.date_trunc("second", _UPDATED_GATEWAY.c.last_seen),
    _UPDATED_GATEWAY.c.temp_c,
    _UPDATED_GATEWAY.c.level_pct,
    bindparam("total_power_w", type_=Reading.power_w.type),
)
_STORE_READING = select(_UPDATED_GATEWAY.c.id).add_cte(
    insert(Reading)
    .from_select(["gateway_id", "at", *VALUE_COLUMNS], _READING_ROW)
    .on_conflict_do_nothing()
    .cte()
)


def store_reading(
    gateway_id: UUID, connection_id: UUID, reading: GatewayReading, report: Report
) -> None:
    """Commit `reading` and the outputs of `report`. The history gains at most one row a second.

    Raises `NotFoundError` unless `connection_id` is the gateway's current connection.
    """
    powers = reading.power_by_channel.values()
    parameters = {
        "own_gateway_id": gateway_id,
        "own_connection_id": connection_id,
        "new_last_seen": reading.last_seen,
        "new_temp_c": reading.temp_c,
        "new_level_pct": reading.level_pct,
        "new_outputs": {name: output.model_dump() for name, output in report.channels.items()},
        "new_temp_fault_at": reading.last_seen if reading.has_temp_fault else None,
        "new_level_fault_at": reading.last_seen if reading.has_level_fault else None,
        "total_power_w": sum(powers) if powers else None,
    }
    with get_engine().begin() as connection:
        if connection.scalar(_STORE_READING, parameters) is None:
            raise NotFoundError("connection", connection_id)


def downsample_readings() -> None:
    """Replace the readings of whole hours past `RAW_RETENTION` with their means."""
    now = get_current_time()
    cutoff = (now - RAW_RETENTION).replace(minute=0, second=0, microsecond=0)
    removed = delete(Reading).where(Reading.at < cutoff).returning(*Reading.__table__.c).cte()
    hour = func.date_trunc("hour", removed.c.at).label("hour")
    means = select(
        removed.c.gateway_id, hour, *(func.avg(removed.c[name]) for name in VALUE_COLUMNS)
    ).group_by(removed.c.gateway_id, hour)
    statement = insert(HourlyReading).from_select(["gateway_id", "at", *VALUE_COLUMNS], means)
    db_session.execute(statement.on_conflict_do_nothing())
    db_session.execute(delete(HourlyReading).where(HourlyReading.at < now - HOURLY_RETENTION))
    db_session.execute(delete(DeviceRun).where(DeviceRun.ends_at < now - RUN_RETENTION))
    db_session.commit()


def get_reading_history(pond_id: UUID, history_range: HistoryRange) -> ReadingHistoryResponse:
    """Return the mean temperature and level of the pond's gateways, and their total power."""
    length, interval = HISTORY_RANGES[history_range]
    end = get_current_time()
    parameters = {"pond_id": pond_id, "start": end - length}
    rows = db_session.execute(_build_history_statement(interval), parameters)
    return ReadingHistoryResponse(
        start=end - length,
        end=end,
        points=[ReadingPoint.model_validate(row) for row in rows],
        interval_seconds=int(interval.total_seconds()),
    )


@cache
def _build_history_statement(interval: timedelta) -> Executable:
    gateway_ids = select(Gateway.id).where(Gateway.pond_id == bindparam("pond_id"))
    rows = union_all(
        *(
            select(model.__table__).where(
                model.gateway_id.in_(gateway_ids), model.at >= bindparam("start")
            )
            for model in (Reading, HourlyReading)
        )
    ).subquery()
    bin_start = func.date_bin(interval, rows.c.at, BIN_ORIGIN).label("bin_start")
    by_gateway = (
        select(bin_start, *(func.avg(rows.c[name]).label(name) for name in VALUE_COLUMNS))
        .group_by(bin_start, rows.c.gateway_id)
        .subquery()
    )
    return (
        select(
            by_gateway.c.bin_start.label("at"),
            func.avg(by_gateway.c.temp_c).label("temp_c"),
            func.avg(by_gateway.c.level_pct).label("level_pct"),
            func.sum(by_gateway.c.power_w).label("power_w"),
        )
        .group_by(by_gateway.c.bin_start)
        .order_by(by_gateway.c.bin_start)
    )
