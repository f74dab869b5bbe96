"""Applies one operation to a `RecordSet`. An operation that raises has changed nothing."""

from typing import Any

from ikemori.accounts.models import Plan, SyncedRecord
from ikemori.core.database import get_current_time
from ikemori.core.errors import NotFoundError
from ikemori.koi.models import Koi
from ikemori.koi.rules import EXTERNAL_PARENT_COLUMNS, convert_to_external_parent, derive_koi_values
from ikemori.media.models import Photo
from ikemori.ponds.models import WaterTest
from ikemori.sync.operations import ValidOperation
from ikemori.sync.record_set import UNSAVED_REVISION, RecordSet
from ikemori.sync.record_types import PARENT_REFERENCES, REFERENCES_TO
from ikemori.sync.rules import Write, check_deletion, check_write
from ikemori.sync.statements import get_column_values


def apply_operation(records: RecordSet, plan: Plan, operation: ValidOperation) -> None:
    model, record_id = operation.model, operation.record_id
    stored = records.get_record(model, record_id)
    if records.is_foreign(model, record_id) or (stored is None and operation.action == "update"):
        raise NotFoundError(model.__name__, record_id)
    if records.is_deleted(model, record_id):
        return

    if operation.action == "update" or (operation.action == "create" and stored is None):
        write = _propose_write(records, stored, operation)
        check_write(records, plan, write)
        if write.changed_columns:
            records.save_record(write.proposed)
    elif operation.action == "delete" and stored:
        check_deletion(records, stored)
        _delete_with_dependents(records, stored)
    elif operation.action == "delete":
        # The tombstone stops another phone from returning the record after a restore.
        records.delete_record(model, record_id)


def _propose_write(
    records: RecordSet, stored: SyncedRecord | None, operation: ValidOperation
) -> Write:
    values = operation.values
    if operation.model is Koi:
        values = values | derive_koi_values(records.get_record(Koi, operation.record_id), values)
    if stored is None:
        server_values: dict[str, Any] = {
            "id": operation.record_id,
            "owner_id": records.owner_id,
            "revision": UNSAVED_REVISION,
            "created_at": get_current_time(),
        }
        return Write(None, operation.model(**values, **server_values), set(values))
    stored_values = get_column_values(stored)
    changed_columns = {name for name, value in values.items() if value != stored_values[name]}
    return Write(stored, operation.model(**stored_values | values), changed_columns)


def _delete_with_dependents(records: RecordSet, record: SyncedRecord) -> None:
    records.delete_record(type(record), record.id)
    for reference in REFERENCES_TO[type(record)]:
        for referrer in records.find_referrers(reference, record):
            if reference.on_delete == "cascade":
                _delete_with_dependents(records, referrer)
                continue
            setattr(referrer, reference.column, None)
            if isinstance(record, Koi) and reference in PARENT_REFERENCES:
                external_column = EXTERNAL_PARENT_COLUMNS[reference.column]
                setattr(referrer, external_column, convert_to_external_parent(record))
            records.save_record(referrer)
    if isinstance(record, WaterTest) and record.strip_photo_id:
        photo = records.get_record(Photo, record.strip_photo_id)
        # A photo that names a koi or another test belongs to that record.
        if photo and photo.koi_id is None and photo.test_id is None:
            _delete_with_dependents(records, photo)
