from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Select

from ikemori.account_export.queries import build_export_queries
from ikemori.account_export.schemas import AccountExportResponse
from ikemori.core.database import db_session


def export_server_records(profile_id: UUID) -> AccountExportResponse:
    tables = {name: _read_rows(query) for name, query in build_export_queries(profile_id).items()}
    pairings_with_image = [row for row in tables["pairingResult"] if row["imageUrl"]]
    image_ids = [row["id"] for row in tables["studioCard"] + pairings_with_image]
    return AccountExportResponse(tables=tables, image_ids=image_ids)


def _read_rows(query: Select[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    result = db_session.execute(query)
    field_names = list(map(to_camel, result.keys()))
    return [dict(zip(field_names, row, strict=True)) for row in result]
