from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from ikemori.core.database import db_session
from ikemori.ponds.models import WaterTest
from ikemori.ponds.water_rules import RECENT_PERIOD, WaterReadings, get_recent_readings


def load_recent_readings(pond_id: UUID, at: datetime) -> WaterReadings:
    """Return the readings of `pond_id` as they stood at the time `at`, in one statement."""
    statement = (
        select(WaterTest)
        .where(WaterTest.pond_id == pond_id, WaterTest.taken_at.between(at - 2 * RECENT_PERIOD, at))
        .order_by(WaterTest.taken_at.desc(), WaterTest.created_at.desc())
    )
    return get_recent_readings(db_session.scalars(statement), at)
