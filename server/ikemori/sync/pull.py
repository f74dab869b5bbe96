"""Reads the changes of an account after a cursor, in revision order."""

from operator import attrgetter
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, literal, select, union_all

from ikemori.accounts.models import Profile, RecordType, Tombstone
from ikemori.core.database import db_session
from ikemori.sync.epoch import get_epoch
from ikemori.sync.record_types import RECORD_TYPES, Model
from ikemori.sync.schemas import CHANGE_SCHEMAS, Change, PullResponse

PAGE_SIZE = 2000


def _filter_page(model: Model | type[Tombstone]) -> ColumnElement[bool]:
    return (
        (model.owner_id == bindparam("owner_id"))
        & (model.revision > bindparam("cursor"))
        & (model.revision <= bindparam("last_revision"))
    )


_SOURCES: list[Model | type[Tombstone]] = [
    Tombstone,
    *(definition.model for definition in RECORD_TYPES.values()),
]
# The revisions of the next page and the table of each, merged from the revision indexes.
_PAGE = (
    union_all(
        *(
            select(model.revision, literal(model.__tablename__).label("table_name"))
            .where(_filter_page(model))
            .order_by(model.revision)
            .limit(bindparam("page_size"))
            for model in _SOURCES
        )
    )
    .order_by("revision")
    .limit(bindparam("page_size"))
    .subquery()
)
SELECT_PAGE_SUMMARY = select(_PAGE.c.table_name, func.count(), func.max(_PAGE.c.revision)).group_by(
    _PAGE.c.table_name
)
SELECT_ROWS = {model: select(model.__table__).where(_filter_page(model)) for model in _SOURCES}


def pull_changes(profile: Profile, cursor: int) -> PullResponse:
    # Authentication read the counter before any row, so every revision up to it is committed.
    bounds = {"owner_id": profile.id, "cursor": cursor, "last_revision": profile.revision}
    last_revision = profile.revision
    changes: list[Change] = []
    if cursor < profile.revision:
        summary = db_session.execute(SELECT_PAGE_SUMMARY, bounds | {"page_size": PAGE_SIZE}).all()
        if sum(row_count for _name, row_count, _revision in summary) == PAGE_SIZE:
            last_revision = max(revision for _name, _row_count, revision in summary)
        table_names = {table_name for table_name, _row_count, _revision in summary}
        changes = _read_changes(table_names, bounds | {"last_revision": last_revision})
    return PullResponse(
        changes=sorted(changes, key=attrgetter("revision")),
        cursor=last_revision,
        has_more=last_revision < profile.revision,
        epoch=str(get_epoch()),
        backup_revision=profile.backup_revision,
    )


def _read_changes(table_names: set[str], bounds: dict[str, object]) -> list[Change]:
    changes = []
    for record_type, definition in RECORD_TYPES.items():
        if definition.model.__tablename__ in table_names:
            for row in _read_rows(definition.model, bounds):
                changes.append(_create_change(record_type, row["id"], row["revision"], row))
    if Tombstone.__tablename__ in table_names:
        for row in _read_rows(Tombstone, bounds):
            changes.append(_create_change(row["record_type"], row["record_id"], row["revision"]))
    return changes


def _read_rows(model: Model | type[Tombstone], bounds: dict[str, object]) -> list[dict[str, Any]]:
    # pydantic validates dicts several times faster than rows or ORM objects.
    result = db_session.connection().execute(SELECT_ROWS[model], bounds)
    column_names = [str(name) for name in result.keys()]  # noqa: SIM118
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def _create_change(
    record_type: RecordType, record_id: UUID, revision: int, row: dict[str, Any] | None = None
) -> Change:
    values = {"recordType": record_type, "recordId": record_id, "record": row, "revision": revision}
    return CHANGE_SCHEMAS[record_type].model_validate(values)
