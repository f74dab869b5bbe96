from typing import Any
from uuid import UUID

from pydantic import Field

from ikemori.core.schemas import ResponseSchema


class AccountExportResponse(ResponseSchema):
    tables: dict[str, list[dict[str, Any]]] = Field(description="The rows of each record type.")
    image_ids: list[UUID] = Field(description="Generated images, each at `/media/{id}`.")
