"""How many ponds and koi a plan allows. The app's twin is lib/rules/planLimits.ts."""

from collections.abc import Iterable
from typing import Literal
from uuid import UUID

from ikemori.accounts.models import Plan, SyncedRecord
from ikemori.core.errors import ApiError
from ikemori.reference_data import load_table

LimitName = Literal["pondCount", "koiCount"]


class ReadOnlyRecordError(ApiError):
    """The record is beyond the plan's limit, which happens after a downgrade."""

    def __init__(self, limit_name: LimitName, record_id: UUID) -> None:
        message = f"Record {record_id} is beyond the plan's {limit_name} and is read-only"
        super().__init__(402, "planReadOnly", message, {"limit": limit_name})


def get_plan_limit(plan: Plan, limit_name: LimitName) -> int | None:
    """Return the number of records that `plan` allows, or None if it is unlimited."""
    limit: int | None = load_table("plan_limits")[plan][limit_name]
    return limit


def check_plan_limit(plan: Plan, limit_name: LimitName, current_count: int) -> None:
    """Raise 402 `planLimit` unless `plan` allows one record more than `current_count`."""
    limit = get_plan_limit(plan, limit_name)
    if limit is not None and current_count >= limit:
        message = f"{limit_name} is limited to {limit} on the {plan} plan"
        raise ApiError(402, "planLimit", message, {"limit": limit_name})


def find_read_only_ids(
    plan: Plan, limit_name: LimitName, counted_records: Iterable[SyncedRecord]
) -> set[UUID]:
    """Return the ids of the `counted_records` that were created after the limit was reached."""
    limit = get_plan_limit(plan, limit_name)
    if limit is None:
        return set()
    oldest_first = sorted(counted_records, key=lambda record: (record.created_at, record.id))
    return {record.id for record in oldest_first[limit:]}
