"""Reads of koi and their measurements that several features share."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select

from ikemori.core.database import db_session
from ikemori.core.errors import NotFoundError
from ikemori.koi.models import Koi, Measurement

# Newest first. An AI estimate never outranks another measurement of the same day.
LATEST_MEASUREMENT_ORDER = (
    Measurement.date.desc(),
    Measurement.method == "ai",
    Measurement.created_at.desc(),
)
# A column for a statement that selects from `Koi`. Null for a koi without a measurement.
LATEST_LENGTH: ColumnElement[float] = (
    select(Measurement.length_cm)
    .where(Measurement.koi_id == Koi.id)
    .order_by(*LATEST_MEASUREMENT_ORDER)
    .limit(1)
    .scalar_subquery()
)

_SELECT_OWN_KOI = (
    select(Koi)
    .filter_by(id=bindparam("id"), owner_id=bindparam("owner_id"))
    .execution_options(populate_existing=True)
)
_SELECT_LATEST_LENGTH = select(LATEST_LENGTH).select_from(Koi).where(Koi.id == bindparam("id"))


def get_own_koi(koi_id: UUID, owner_id: UUID) -> Koi:
    """Return the current row of the koi, or raise a 404."""
    koi = db_session.scalar(_SELECT_OWN_KOI, {"id": koi_id, "owner_id": owner_id})
    if koi is None:
        raise NotFoundError("Koi", koi_id)
    return koi


def load_latest_length(koi_id: UUID) -> float | None:
    return db_session.scalar(_SELECT_LATEST_LENGTH, {"id": koi_id})
