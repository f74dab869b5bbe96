from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field, computed_field

from ikemori.core.schemas import QuerySchema, RequestSchema, ResponseSchema
from ikemori.koi.models import Sex
from ikemori.studio.codes import CODE_PATTERN, build_page_url


class StudioCardRequest(RequestSchema):
    request_id: UUID = Field(description="The idempotency key: a repeat returns the same card.")
    koi_id: UUID
    photo_id: UUID | None = Field(
        default=None, description="A photo of the koi. Without one, the variety is illustrated."
    )


class StudioCardChanges(RequestSchema):
    is_public: bool


class StudioCardFilter(QuerySchema):
    koi_id: UUID | None = None


class CardCodePath(BaseModel):
    code: str = Field(pattern=CODE_PATTERN)


class StudioCardResponse(ResponseSchema):
    id: UUID
    koi_id: UUID | None
    code: str
    name: str
    variety: str
    sex: Sex
    birth_year: int | None
    length_cm: float | None
    is_illustration: bool
    is_public: bool
    is_transferred: bool
    created_at: datetime

    @computed_field
    def image_url(self) -> str:
        return f"/media/{self.id}"

    @computed_field
    def thumbnail_url(self) -> str:
        return f"/media/{self.id}/thumbnail"

    @computed_field
    def qr_payload(self) -> str:
        return build_page_url(self.code)


class StudioCardList(ResponseSchema):
    cards: list[StudioCardResponse]


class CardLookupResponse(ResponseSchema):
    koi_id: UUID | None = Field(description="The caller's own koi that the card identifies.")
    name: str
    variety: str
    page_url: str
