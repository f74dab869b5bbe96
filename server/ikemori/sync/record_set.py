"""An in-memory view of one account's records, on which a push applies its operations."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from typing import Any, TypeVar, cast
from uuid import UUID

from sqlalchemy import ColumnElement, select

from ikemori.accounts.models import SyncedRecord, Tombstone
from ikemori.core.database import db_session
from ikemori.sync.record_types import RECORD_TYPE_NAMES, REFERENCES_FROM, Model, Reference
from ikemori.sync.statements import match_any_id

# The revision of a record that this push created, until it is written.
UNSAVED_REVISION = 0

Record = TypeVar("Record", bound=SyncedRecord)


class RecordSet:
    """Caches what it reads and collects changes, so that a push needs few statements.

    A read loads what the cache lacks; the `load_*` methods only do so in bulk. The records are
    detached from the session, and the caller holds the owner's profile lock.
    """

    def __init__(self, owner_id: UUID) -> None:
        self.owner_id = owner_id
        self.changed_ids: dict[Model, set[UUID]] = defaultdict(set)
        self.deleted_ids: dict[Model, set[UUID]] = defaultdict(set)
        # None marks an id that is known to be missing, deleted or foreign.
        self._records: dict[Model, dict[UUID, SyncedRecord | None]] = defaultdict(dict)
        self._foreign_keys: set[tuple[Model, UUID]] = set()
        self._tombstone_keys: set[tuple[str, UUID]] = set()
        self._complete_models: set[Model] = set()
        self._loaded_target_ids: dict[Reference, set[UUID]] = defaultdict(set)
        # Every record that has ever referred to a target; `find_referrers` checks each again.
        self._referrer_ids: dict[tuple[Reference, UUID], set[UUID]] = defaultdict(set)

    def get_record(self, model: type[Record], record_id: UUID) -> Record | None:
        if record_id not in self._records[model]:
            self.load_records(model, [record_id])
        return cast(Record | None, self._records[model][record_id])

    def get_records(self, model: type[Record], record_ids: Collection[UUID]) -> list[Record]:
        self.load_records(model, record_ids)
        return [record for record_id in record_ids if (record := self.get_record(model, record_id))]

    def list_records(self, model: type[Record]) -> list[Record]:
        if model not in self._complete_models:
            self._load_rows(model, model.owner_id == self.owner_id)
            self._complete_models.add(model)
        return [cast(Record, record) for record in self._records[model].values() if record]

    def find_referrers(self, reference: Reference, target: SyncedRecord) -> list[SyncedRecord]:
        if target.revision != UNSAVED_REVISION:
            self.load_referrers(reference, [target.id])
        candidates = self.get_records(reference.source, self._referrer_ids[reference, target.id])
        return [record for record in candidates if getattr(record, reference.column) == target.id]

    def is_foreign(self, model: Model, record_id: UUID) -> bool:
        """Whether `record_id` names a record of another account."""
        self.get_record(model, record_id)
        return (model, record_id) in self._foreign_keys

    def is_deleted(self, model: Model, record_id: UUID) -> bool:
        """Whether `record_id`, which was passed to `load_tombstones`, was ever deleted."""
        has_tombstone = (RECORD_TYPE_NAMES[model], record_id) in self._tombstone_keys
        return has_tombstone or record_id in self.deleted_ids[model]

    def save_record(self, record: SyncedRecord) -> None:
        self._cache_record(record)
        self.changed_ids[type(record)].add(record.id)

    def delete_record(self, model: Model, record_id: UUID) -> None:
        self._records[model][record_id] = None
        self.changed_ids[model].discard(record_id)
        self.deleted_ids[model].add(record_id)

    def load_records(self, model: Model, record_ids: Iterable[UUID]) -> None:
        records = self._records[model]
        if unknown_ids := [record_id for record_id in record_ids if record_id not in records]:
            self._load_rows(model, match_any_id(model.id, unknown_ids))
            for record_id in unknown_ids:
                records.setdefault(record_id, None)

    def load_referrers(self, reference: Reference, target_ids: Iterable[UUID]) -> None:
        if unknown_ids := set(target_ids) - self._loaded_target_ids[reference]:
            source = reference.source
            is_referrer = match_any_id(getattr(source, reference.column), unknown_ids)
            self._load_rows(source, (source.owner_id == self.owner_id) & is_referrer)
            self._loaded_target_ids[reference] |= unknown_ids

    def load_tombstones(self, record_ids: Collection[UUID]) -> None:
        statement = select(Tombstone.record_type, Tombstone.record_id).where(
            Tombstone.owner_id == self.owner_id, match_any_id(Tombstone.record_id, record_ids)
        )
        self._tombstone_keys.update((row[0], row[1]) for row in db_session.execute(statement))

    def _load_rows(self, model: Model, condition: ColumnElement[Any]) -> None:
        for record in db_session.scalars(select(model).where(condition)).all():
            db_session.expunge(record)
            if record.owner_id != self.owner_id:
                self._foreign_keys.add((model, record.id))
            elif record.id not in self._records[model]:
                self._cache_record(record)

    def _cache_record(self, record: SyncedRecord) -> None:
        self._records[type(record)][record.id] = record
        for reference in REFERENCES_FROM[type(record)]:
            if target_id := getattr(record, reference.column):
                self._referrer_ids[reference, target_id].add(record.id)
