"""SQL building blocks of a push."""

from collections.abc import Iterable
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Executable, SQLColumnExpression, Uuid, any_, literal
from sqlalchemy.dialects.postgresql import insert

from ikemori.accounts.models import SyncedRecord
from ikemori.sync.record_types import Model


def match_any_id(column: SQLColumnExpression[Any], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, with one array parameter instead of a parameter for each id."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


@cache
def _list_column_names(model: Model) -> list[str]:
    return [str(column.name) for column in model.__table__.columns]


def get_column_values(record: SyncedRecord) -> dict[str, Any]:
    return {name: getattr(record, name) for name in _list_column_names(type(record))}


@cache
def build_upsert(model: Model) -> Executable:
    """Return a statement that writes whole rows, never another owner's, and returns their ids."""
    table = model.metadata.tables[model.__tablename__]
    statement = insert(table)
    return statement.on_conflict_do_update(
        index_elements=[table.c.id],
        set_={name: statement.excluded[name] for name in _list_column_names(model) if name != "id"},
        where=table.c.owner_id == statement.excluded.owner_id,
    ).returning(table.c.id)
