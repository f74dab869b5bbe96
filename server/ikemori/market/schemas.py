from datetime import date as calendar_date
from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import BaseModel, Field, StringConstraints, model_validator

from ikemori.core.cursors import Cursor
from ikemori.core.schemas import (
    STORABLE_TEXT_PATTERN,
    TEXT_LIMITS,
    Name,
    Note,
    QuerySchema,
    RequestSchema,
    ResponseSchema,
)
from ikemori.core.translations import Language
from ikemori.koi.models import MeasurementMethod, Sex, Trait
from ikemori.koi.varieties import VarietyId
from ikemori.market.countries import CountryCode
from ikemori.market.models import ListingStatus
from ikemori.market.prices import CurrencyCode, Price
from ikemori.media.storage import ImageSize
from ikemori.reference_data import load_table

MAX_LISTING_PHOTOS = load_table("market_rules")["maxListingPhotos"]

ListingSort = Literal["newest", "lowestPrice", "highestPrice", "longest"]
Slug = Annotated[str, StringConstraints(pattern=load_table("market_rules")["slugPattern"])]
SearchText = Annotated[
    str, StringConstraints(max_length=TEXT_LIMITS["name"], pattern=STORABLE_TEXT_PATTERN)
]


class ListingQuery(QuerySchema):
    search: SearchText = ""
    variety: VarietyId | None = None
    sex: Sex | None = None
    min_length_cm: float | None = None
    max_length_cm: float | None = None
    currency: CurrencyCode | None = None
    min_price: Price | None = None
    max_price: Price | None = None
    country: CountryCode | None = None
    storefront: Slug | None = None
    sort: ListingSort = "newest"
    cursor: Cursor | None = None

    @model_validator(mode="after")
    def check_currency(self) -> Self:
        has_price_bound = self.min_price is not None or self.max_price is not None
        is_sorted_by_price = self.sort in ("lowestPrice", "highestPrice")
        if (has_price_bound or is_sorted_by_price) and self.currency is None:
            raise ValueError("currency is required with minPrice, maxPrice or a sort by price")
        return self


class ListingFields(RequestSchema):
    price: Price
    currency: CurrencyCode
    town: Name
    country: CountryCode
    description: Note = ""
    photo_ids: list[UUID] = Field(default=[], max_length=MAX_LISTING_PHOTOS)


class ListingClosure(RequestSchema):
    status: Literal["sold", "withdrawn"]


class ListingPhotoPath(BaseModel):
    id: UUID
    photo_id: UUID
    size: ImageSize


class StorefrontPath(BaseModel):
    slug: Slug


class StorefrontUpdate(RequestSchema):
    slug: Slug
    display_name: Name


class CountryQuery(QuerySchema):
    language: Language = "en"


class CountryNames(ResponseSchema):
    names: dict[str, str] = Field(description="By ISO 3166-1 alpha-2 code.")


class ListingSummary(ResponseSchema):
    id: UUID
    status: ListingStatus
    name: str
    variety: str
    sex: Sex
    length_cm: float | None
    price: int
    currency: str
    town: str
    country: str
    thumbnail_url: str | None


class ListingPage(ResponseSchema):
    listings: list[ListingSummary]
    next_cursor: str | None


class StorefrontResponse(ResponseSchema):
    slug: str
    display_name: str | None
    created_at: datetime
    listing_count: int
    share_url: str


class ListingMeasurement(ResponseSchema):
    date: calendar_date
    length_cm: float
    weight_g: int | None
    method: MeasurementMethod


class ListingParent(ResponseSchema):
    name: str
    variety: str | None = None


class ListingDetail(ListingSummary):
    description: str
    created_at: datetime
    koi_id: UUID
    is_reserved: bool = Field(description="A transfer of the koi is pending.")
    traits: list[Trait]
    birth_year: int | None
    breeder: str | None
    photo_urls: list[str]
    measurements: list[ListingMeasurement]
    mother: ListingParent | None
    father: ListingParent | None
    seller: StorefrontResponse
    share_url: str


class OwnListing(ResponseSchema):
    id: UUID
    price: int
    currency: str
    town: str
    country: str
    description: str
    photo_ids: list[UUID]


class ListingDefaults(ResponseSchema):
    currency: str
    town: str
    country: str


class KoiListingResponse(ResponseSchema):
    listing: OwnListing | None = Field(description="The active listing of the koi.")
    defaults: ListingDefaults | None = Field(description="From the caller's latest listing.")
