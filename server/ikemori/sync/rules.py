"""Decides whether a push may write or delete a record."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from functools import partial
from typing import Any, cast

from pydantic.alias_generators import to_camel

from ikemori.accounts.models import Plan, SyncedRecord
from ikemori.billing.limits import (
    LimitName,
    ReadOnlyRecordError,
    check_plan_limit,
    find_read_only_ids,
    get_plan_limit,
)
from ikemori.core.errors import ApiError
from ikemori.koi.limits import is_counted_koi
from ikemori.koi.models import HistoryEvent, Koi
from ikemori.koi.parent_check import find_parent_problem
from ikemori.ponds.limits import is_counted_pond
from ikemori.ponds.models import Pond, WaterTest
from ikemori.ponds.rules import check_water_test
from ikemori.sync.record_set import RecordSet
from ikemori.sync.record_types import PARENT_REFERENCES, REFERENCES_FROM, Model

FAMILY_COLUMNS = frozenset({"sex", "birth_year", "mother_id", "father_id"})
# Alerts keep working on a pond that is read-only after a downgrade.
ALERT_COLUMNS = frozenset({"alert_temp_high_c", "alert_temp_low_c", "alert_level_low_pct"})
PLAN_LIMITS: dict[Model, tuple[LimitName, Callable[[Any], bool]]] = {
    Pond: ("pondCount", is_counted_pond),
    Koi: ("koiCount", is_counted_koi),
}


@dataclass(frozen=True)
class Write:
    """A proposed create or update."""

    stored: SyncedRecord | None
    proposed: SyncedRecord
    changed_columns: set[str]


def check_write(records: RecordSet, plan: Plan, write: Write) -> None:
    _check_references(records, write)
    for version in filter(None, (write.stored, write.proposed)):
        _check_not_transferred(version)
        _check_not_server_owned(version)
        for container in _find_containers(records, version):
            _check_not_transferred(container)
            _check_within_plan(records, plan, container)
    if type(write.proposed) in PLAN_LIMITS:
        _check_limited_write(records, plan, write)
    if isinstance(write.proposed, WaterTest):
        check_water_test(write.proposed)
    if isinstance(write.proposed, Koi) and write.changed_columns & FAMILY_COLUMNS:
        _check_family(records, write.proposed)


def check_deletion(records: RecordSet, record: SyncedRecord) -> None:
    _check_not_server_owned(record)
    for container in _find_containers(records, record):
        _check_not_transferred(container)


def _find_containers(records: RecordSet, record: SyncedRecord) -> Iterator[SyncedRecord]:
    """Yield the records that `record` belongs to, such as a strip photo's test and pond."""
    for reference in REFERENCES_FROM[type(record)]:
        target_id = getattr(record, reference.column) if reference.on_delete == "cascade" else None
        if target_id and (container := records.get_record(reference.target, target_id)):
            yield container
            yield from _find_containers(records, container)


def _check_references(records: RecordSet, write: Write) -> None:
    for reference in REFERENCES_FROM[type(write.proposed)]:
        if reference.column not in write.changed_columns:
            continue
        target_id = getattr(write.proposed, reference.column)
        if target_id and records.get_record(reference.target, target_id) is None:
            field = to_camel(reference.column)
            raise ApiError(404, "notFound", f"{field} {target_id} does not exist", {"field": field})


def _check_not_transferred(record: SyncedRecord) -> None:
    if isinstance(record, Koi) and record.status == "transferred":
        raise ApiError(409, "koiTransferred", f"Koi {record.id} was transferred and is read-only")


def _check_not_server_owned(record: SyncedRecord) -> None:
    if isinstance(record, HistoryEvent) and record.type == "transfer":
        raise ApiError(422, "readOnlyRecord", "A historyEvent of type transfer is read-only")


def _check_limited_write(records: RecordSet, plan: Plan, write: Write) -> None:
    """Check a write to a pond or a koi. Archiving and a death are always allowed."""
    model = type(write.proposed)
    limit_name, is_counted = PLAN_LIMITS[model]
    if not is_counted(write.proposed):
        return
    if write.stored is None or not is_counted(write.stored):
        check_plan_limit(plan, limit_name, len(_list_counted(records, plan, model)))
    elif write.changed_columns - ALERT_COLUMNS:
        _check_within_plan(records, plan, write.stored)


def _check_within_plan(records: RecordSet, plan: Plan, record: SyncedRecord) -> None:
    model = type(record)
    if model not in PLAN_LIMITS:
        return
    limit_name, _is_counted = PLAN_LIMITS[model]
    if record.id in find_read_only_ids(plan, limit_name, _list_counted(records, plan, model)):
        raise ReadOnlyRecordError(limit_name, record.id)


def _list_counted(records: RecordSet, plan: Plan, model: Model) -> list[SyncedRecord]:
    """Return the records that count toward the limit, of which an unlimited plan has none."""
    limit_name, is_counted = PLAN_LIMITS[model]
    if get_plan_limit(plan, limit_name) is None:
        return []
    return [record for record in records.list_records(model) if is_counted(record)]


def _check_family(records: RecordSet, koi: Koi) -> None:
    offspring = [
        cast(Koi, child)
        for reference in PARENT_REFERENCES
        for child in records.find_referrers(reference, koi)
    ]
    if problem := find_parent_problem(koi, partial(records.get_record, Koi), offspring):
        raise ApiError(422, problem, f"Koi {koi.id} fails the parent check with {problem}")
