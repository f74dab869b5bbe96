"""Applies the operations of a push in memory, then writes the outcome in one transaction."""

from collections.abc import Collection, Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import insert, select

from ikemori.accounts.revisions import lock_profiles
from ikemori.core.database import db_session
from ikemori.core.errors import ApiError
from ikemori.koi.models import Koi, Measurement
from ikemori.market.service import refresh_listings
from ikemori.media.models import Photo
from ikemori.ponds.models import Pond
from ikemori.sync.apply import apply_operation
from ikemori.sync.effects import apply_push_effects
from ikemori.sync.flush import flush_records
from ikemori.sync.models import AppliedOperation
from ikemori.sync.operations import ValidOperation, get_raw_operation_id, parse_operation
from ikemori.sync.preload import preload_records
from ikemori.sync.record_set import RecordSet
from ikemori.sync.record_types import RECORD_TYPE_NAMES, RECORD_TYPES
from ikemori.sync.restore import RestoreMerge
from ikemori.sync.schemas import OperationResult, PushResponse
from ikemori.sync.statements import match_any_id


def push_operations(owner_id: UUID, raw_operations: Sequence[object]) -> PushResponse:
    parsed_operations = [parse_operation(raw_operation) for raw_operation in raw_operations]
    operations = [item for item in parsed_operations if isinstance(item, ValidOperation)]

    [profile] = lock_profiles(owner_id)
    replayed_ids = _find_applied_ids(owner_id, [operation.id for operation in operations])
    records = RecordSet(owner_id)
    preload_records(records, operations)
    merge = None if profile.backup_revision is None else RestoreMerge(records, profile, operations)
    apply = merge.apply_operation if merge else partial(apply_operation, records, profile.plan)

    applied: dict[UUID, ValidOperation] = {}
    results = []
    for raw_operation, operation in zip(raw_operations, parsed_operations, strict=True):
        result_id = get_raw_operation_id(raw_operation)
        if isinstance(operation, ApiError):
            results.append(_create_failure(result_id, operation))
            continue
        try:
            if operation.id not in replayed_ids and operation.id not in applied:
                apply(operation)
                applied[operation.id] = operation
        except ApiError as error:
            results.append(_create_failure(result_id, error))
        else:
            results.append(_create_success(result_id, records, operation))

    _store_outcome(records, applied.values())
    if merge:
        merge.save_field_revisions()
    response = PushResponse(results=results, revision=profile.revision)
    db_session.commit()
    return response


def _find_applied_ids(owner_id: UUID, operation_ids: list[UUID]) -> set[UUID]:
    statement = select(AppliedOperation.operation_id).where(
        AppliedOperation.owner_id == owner_id,
        match_any_id(AppliedOperation.operation_id, operation_ids),
    )
    return set(db_session.scalars(statement))


def _create_failure(result_id: str, error: ApiError) -> OperationResult:
    return OperationResult(id=result_id, status=error.status, record=None, error=error.body)


def _create_success(
    result_id: str, records: RecordSet, operation: ValidOperation
) -> OperationResult:
    stored = records.get_record(operation.model, operation.record_id)
    schema = RECORD_TYPES[RECORD_TYPE_NAMES[operation.model]].record_schema
    record = schema.model_validate(stored) if stored else None
    return OperationResult(id=result_id, status=200, record=record, error=None)


def _store_outcome(records: RecordSet, applied_operations: Collection[ValidOperation]) -> None:
    deceased_koi_ids = {
        operation.record_id
        for operation in applied_operations
        if operation.action == "update" and operation.values.get("died_on")
    }
    removed_koi_ids = deceased_koi_ids | records.deleted_ids[Koi]
    if removed_koi_ids or records.deleted_ids[Pond]:
        apply_push_effects(records.owner_id, removed_koi_ids, records.deleted_ids[Pond])
        # The effects' own changes to these records must not overwrite those of the push.
        db_session.flush()
    flush_records(records)
    if any(operation.model in (Koi, Measurement, Photo) for operation in applied_operations):
        refresh_listings(records.owner_id)
    if applied_operations:
        rows = [
            {"owner_id": records.owner_id, "operation_id": operation.id}
            for operation in applied_operations
        ]
        db_session.connection().execute(insert(AppliedOperation), rows)
