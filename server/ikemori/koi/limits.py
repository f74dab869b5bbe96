"""The plan's koi limit. Deceased and transferred koi do not count toward it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from ikemori.accounts.models import Profile
from ikemori.billing.limits import (
    ReadOnlyRecordError,
    check_plan_limit,
    find_read_only_ids,
    get_plan_limit,
)
from ikemori.core.database import db_session
from ikemori.koi.models import Koi


def is_counted_koi(koi: Koi) -> bool:
    return koi.status not in ("deceased", "transferred")


def check_koi_limit(profile: Profile) -> None:
    """Raise 402 `planLimit` unless `profile`, which the caller has locked, may add a koi."""
    check_plan_limit(profile.plan, "koiCount", len(_list_counted_koi(profile)))


def check_koi_editable(profile: Profile, koi_id: UUID) -> None:
    """Raise 402 `planReadOnly` if the koi is beyond the limit of the plan of `profile`."""
    if koi_id in find_read_only_ids(profile.plan, "koiCount", _list_counted_koi(profile)):
        raise ReadOnlyRecordError("koiCount", koi_id)


def _list_counted_koi(profile: Profile) -> Sequence[Koi]:
    if get_plan_limit(profile.plan, "koiCount") is None:
        return []
    owned_koi = db_session.scalars(select(Koi).where(Koi.owner_id == profile.id))
    return [koi for koi in owned_koi if is_counted_koi(koi)]
