"""The plan's pond limit. An archived pond does not count toward it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from ikemori.accounts.models import Profile
from ikemori.billing.limits import (
    ReadOnlyRecordError,
    find_read_only_ids,
    get_plan_limit,
)
from ikemori.core.database import db_session
from ikemori.ponds.models import Pond


def is_counted_pond(pond: Pond) -> bool:
    return pond.archived_at is None


def check_pond_editable(profile: Profile, pond_id: UUID) -> None:
    """Raise 402 `planReadOnly` if the pond is beyond the limit of the plan of `profile`."""
    if pond_id in find_read_only_ids(profile.plan, "pondCount", _list_counted_ponds(profile)):
        raise ReadOnlyRecordError("pondCount", pond_id)


def _list_counted_ponds(profile: Profile) -> Sequence[Pond]:
    if get_plan_limit(profile.plan, "pondCount") is None:
        return []
    ponds = db_session.scalars(select(Pond).where(Pond.owner_id == profile.id))
    return [pond for pond in ponds if is_counted_pond(pond)]
