"""Loads in bulk what the operations of a push will read one by one."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from ikemori.accounts.models import SyncedRecord
from ikemori.koi.models import Koi
from ikemori.koi.parent_check import list_parent_ids
from ikemori.media.models import Photo
from ikemori.ponds.models import WaterTest
from ikemori.sync.operations import ValidOperation
from ikemori.sync.record_set import RecordSet
from ikemori.sync.record_types import (
    PARENT_REFERENCES,
    RECORD_TYPE_NAMES,
    REFERENCES_FROM,
    REFERENCES_TO,
    Model,
)
from ikemori.sync.rules import FAMILY_COLUMNS


def preload_records(records: RecordSet, operations: Sequence[ValidOperation]) -> None:
    records.load_tombstones([operation.record_id for operation in operations])
    _load_named_records(records, operations)
    _load_relatives(records, operations)
    _load_dependents(records, [item for item in operations if item.action == "delete"])


def _load_named_records(records: RecordSet, operations: Sequence[ValidOperation]) -> None:
    """Load each record that an operation names, and the pond or koi that it belongs to."""
    ids: dict[Model, set[UUID]] = defaultdict(set)
    for operation in operations:
        ids[operation.model].add(operation.record_id)
        for reference, target_id in operation.list_targets():
            ids[reference.target].add(target_id)
    for model in reversed(RECORD_TYPE_NAMES):
        for record in records.get_records(model, ids[model]):
            for reference in REFERENCES_FROM[model]:
                if reference.on_delete == "cascade" and getattr(record, reference.column):
                    ids[reference.target].add(getattr(record, reference.column))


def _load_relatives(records: RecordSet, operations: Sequence[ValidOperation]) -> None:
    """Load the offspring and the ancestors, a generation at a time, for the parent check."""
    koi_ids: set[UUID] = set()
    for operation in operations:
        if operation.model is Koi and FAMILY_COLUMNS & operation.values.keys():
            parent_ids = [operation.values.get(reference.column) for reference in PARENT_REFERENCES]
            koi_ids.update(filter(None, [operation.record_id, *parent_ids]))
    for reference in PARENT_REFERENCES:
        records.load_referrers(reference, koi_ids)
    generation_ids = koi_ids
    while generation := records.get_records(Koi, generation_ids):
        generation_ids = {parent_id for koi in generation for parent_id in list_parent_ids(koi)}
        generation_ids -= koi_ids
        koi_ids |= generation_ids


def _load_dependents(records: RecordSet, deletions: Sequence[ValidOperation]) -> None:
    """Load the records that the deletions delete or change."""
    ids: dict[Model, set[UUID]] = defaultdict(set)
    for operation in deletions:
        ids[operation.model].add(operation.record_id)
    for model in RECORD_TYPE_NAMES:
        targets: list[SyncedRecord] = records.get_records(model, ids[model])
        for reference in REFERENCES_TO[model]:
            records.load_referrers(reference, [target.id for target in targets])
            if reference.on_delete == "cascade":
                for target in targets:
                    children = records.find_referrers(reference, target)
                    ids[reference.source].update(child.id for child in children)
        for target in targets:
            if isinstance(target, WaterTest) and target.strip_photo_id:
                ids[Photo].add(target.strip_photo_id)
