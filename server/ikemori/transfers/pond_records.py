"""The records of its ponds that go with a koi: the tests and treatments while it lived there."""

from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import CompoundSelect, bindparam, select, union_all

from ikemori.core.database import db_session
from ikemori.koi.models import HistoryEvent, TransferredWaterTest
from ikemori.ponds.models import Pond, PondEvent, WaterTest, WaterValueColumns
from ikemori.transfers.pond_periods import is_during_periods

VALUE_COLUMN_NAMES = list(WaterValueColumns.__annotations__)

SELECT_TREATMENTS = (
    select(PondEvent.at, PondEvent.text, Pond.name, Pond.time_zone)
    .join(Pond, Pond.id == PondEvent.pond_id)
    .where(PondEvent.type == "treatment", is_during_periods(PondEvent.pond_id, PondEvent.at))
)


def select_water_tests() -> CompoundSelect[*tuple[Any, ...]]:
    """Select the values and pond name of each test, including those that the koi arrived with.

    The statement takes the result of `load_history_parameters`.
    """
    own_values = [getattr(WaterTest, name) for name in VALUE_COLUMN_NAMES]
    received_values = [getattr(TransferredWaterTest, name) for name in VALUE_COLUMN_NAMES]
    return union_all(
        select(*own_values, Pond.name.label("pond_name"))
        .join(Pond, Pond.id == WaterTest.pond_id)
        .where(is_during_periods(WaterTest.pond_id, WaterTest.taken_at)),
        select(*received_values, TransferredWaterTest.pond_name).where(
            TransferredWaterTest.koi_id == bindparam("source_koi_id")
        ),
    )


def build_treatment_events(copy_id: UUID, history_parameters: dict[str, Any]) -> list[HistoryEvent]:
    """Return the pond treatments as unsaved history of the koi `copy_id`."""
    rows = db_session.execute(SELECT_TREATMENTS, history_parameters)
    return [
        HistoryEvent(
            koi_id=copy_id,
            date=at.astimezone(ZoneInfo(time_zone)).date(),
            type="treatment",
            text=f"{pond_name}: {text}" if text else pond_name,
            created_at=at,
        )
        for at, text, pond_name, time_zone in rows
    ]
