from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from ikemori.core.database import db_session
from ikemori.ponds.models import WaterTest
from ikemori.ponds.water_rules import RECENT_PERIOD, WaterReadings, get_recent_readings

_SELECT_TESTS = (
    select(WaterTest)
    .where(WaterTest.pond_id == bindparam("pond_id"))
    .where(WaterTest.taken_at.between(bindparam("start"), bindparam("end")))
    .order_by(WaterTest.taken_at.desc(), WaterTest.created_at.desc())
)


def load_recent_readings(pond_id: UUID, at: datetime) -> WaterReadings:
    """Return the readings of `pond_id` as they stood at the time `at`, in one statement."""
    parameters = {"pond_id": pond_id, "start": at - 2 * RECENT_PERIOD, "end": at}
    return get_recent_readings(db_session.scalars(_SELECT_TESTS, parameters), at)
