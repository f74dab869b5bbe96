"""Merges the records that phones return after a backup was restored.

A returned operation carries the revision at which its phone saw the values. Each column keeps the
value with the highest revision, so the order in which phones come online does not matter. An edit
made after the restore outranks them all, because `rotate_epoch` advances the revision counter.
"""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from ikemori.accounts.models import Profile, RecordType
from ikemori.core.database import db_session
from ikemori.koi.rules import EXTERNAL_PARENT_COLUMNS
from ikemori.media.models import Photo
from ikemori.media.service import set_photo_urls
from ikemori.media.storage import has_image
from ikemori.sync.apply import apply_operation
from ikemori.sync.models import FieldRevision
from ikemori.sync.operations import ValidOperation
from ikemori.sync.record_set import RecordSet
from ikemori.sync.record_types import RECORD_TYPE_NAMES
from ikemori.sync.statements import match_any_id

OWN_PARENT_COLUMNS = {external: own for own, external in EXTERNAL_PARENT_COLUMNS.items()}

FieldKey = tuple[RecordType, UUID, str]


class RestoreMerge:
    """Applies the operations of one push to an account that was restored from a backup."""

    def __init__(
        self, records: RecordSet, profile: Profile, operations: Sequence[ValidOperation]
    ) -> None:
        self._records = records
        self._profile = profile
        self._revisions = _load_field_revisions(profile.id, operations)
        self._changed_keys: set[FieldKey] = set()
        records.load_tombstones(
            [target_id for item in operations for _reference, target_id in item.list_targets()]
        )

    def apply_operation(self, operation: ValidOperation) -> None:
        if operation.revision is None or operation.action == "delete":
            apply_operation(self._records, self._profile.plan, operation)
            if operation.action == "update":
                self._set_revisions(operation, operation.given_columns, self._profile.revision)
        elif not self._records.is_deleted(operation.model, operation.record_id):
            self._merge_returned_record(operation, operation.revision)
            if operation.model is Photo:
                self._attach_surviving_image(operation.record_id)

    def save_field_revisions(self) -> None:
        if not self._changed_keys:
            return
        rows = [
            {
                "owner_id": self._profile.id,
                "record_type": record_type,
                "record_id": record_id,
                "column_name": column,
                "revision": self._revisions[record_type, record_id, column],
            }
            for record_type, record_id, column in self._changed_keys
        ]
        statement = insert(FieldRevision)
        upsert = statement.on_conflict_do_update(
            constraint="pk_field_revisions", set_={"revision": statement.excluded.revision}
        )
        db_session.connection().execute(upsert, rows)

    def _merge_returned_record(self, operation: ValidOperation, revision: int) -> None:
        records = self._records
        broken_references = [
            reference
            for reference, target_id in operation.list_targets()
            if records.is_deleted(reference.target, target_id)
        ]
        broken_keys = {_get_key(operation, reference.column) for reference in broken_references}
        values = {
            column: value
            for column, value in operation.values.items()
            if (key := _get_key(operation, column)) not in broken_keys
            and self._revisions.get(key, 0) <= revision
        }
        merged_columns = operation.given_columns & values.keys()

        if stored := records.get_record(operation.model, operation.record_id):
            changes = {
                column: values[column]
                for column in merged_columns
                if values[column] != getattr(stored, column)
            }
            merged = replace(operation, action="update", values=changes) if changes else None
        elif any(reference.on_delete == "cascade" for reference in broken_references):
            merged = replace(operation, action="delete")
        else:
            merged = replace(operation, values=values)
        if merged:
            apply_operation(records, self._profile.plan, merged)
        self._set_revisions(operation, merged_columns, revision)

    def _attach_surviving_image(self, photo_id: UUID) -> None:
        """The media volume keeps the files of later uploads if only the database was lost."""
        photo = self._records.get_record(Photo, photo_id)
        if photo and photo.url is None and has_image(photo.owner_id, photo_id):
            set_photo_urls(photo)
            self._records.save_record(photo)

    def _set_revisions(self, operation: ValidOperation, columns: set[str], revision: int) -> None:
        keys = {_get_key(operation, column) for column in columns}
        self._revisions.update(dict.fromkeys(keys, revision))
        self._changed_keys |= keys


def _get_key(operation: ValidOperation, column: str) -> FieldKey:
    """An own and an external parent replace each other, so they share one revision."""
    record_type = RECORD_TYPE_NAMES[operation.model]
    return record_type, operation.record_id, OWN_PARENT_COLUMNS.get(column, column)


def _load_field_revisions(
    owner_id: UUID, operations: Sequence[ValidOperation]
) -> dict[FieldKey, int]:
    statement = select(FieldRevision).where(
        FieldRevision.owner_id == owner_id,
        match_any_id(FieldRevision.record_id, [operation.record_id for operation in operations]),
    )
    return {
        (row.record_type, row.record_id, row.column_name): row.revision
        for row in db_session.scalars(statement)
    }
