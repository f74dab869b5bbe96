from functools import cache
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, bindparam

from ikemori.account_export.queries import build_export_queries
from ikemori.account_export.schemas import AccountExportResponse
from ikemori.core.database import db_session

_QUERIES = build_export_queries(bindparam("profile_id"))
_convert_to_camel_case = cache(to_camel)


def export_server_records(profile_id: UUID) -> AccountExportResponse:
    tables = {name: _read_rows(query, profile_id) for name, query in _QUERIES.items()}
    pairings_with_image = [row for row in tables["pairingResult"] if row["imageUrl"]]
    image_ids = [row["id"] for row in tables["studioCard"] + pairings_with_image]
    return AccountExportResponse(tables=tables, image_ids=image_ids)


def _read_rows(query: Select[*tuple[Any, ...]], profile_id: UUID) -> list[dict[str, Any]]:
    result = db_session.execute(query, {"profile_id": profile_id})
    field_names = list(map(_convert_to_camel_case, result.keys()))
    return [dict(zip(field_names, row, strict=True)) for row in result]
