from datetime import date

from pydantic import Field

from ikemori.core.schemas import Latitude, Longitude, Name, QuerySchema, ResponseSchema
from ikemori.core.translations import Language

MAX_RADIUS_KM = 200


class VetSearchQuery(QuerySchema):
    lat: Latitude
    lng: Longitude
    km: float = Field(default=50, gt=0, le=MAX_RADIUS_KM)


class VetResponse(ResponseSchema):
    id: str
    name: str
    address: str | None
    phone: str | None
    website: str | None
    lat: float
    lng: float
    distance_km: float


class VetSearchResponse(ResponseSchema):
    vets: list[VetResponse]
    has_more: bool = Field(description="More vets lie within the radius than are listed.")
    nearest_distance_km: float | None = Field(
        description="Null when no vet lies within the largest radius: the area has no data."
    )
    data_date: date | None = Field(description="The date of the oldest listed row.")


class CitySearchQuery(QuerySchema):
    name: Name
    language: Language = "en"


class CityResponse(ResponseSchema):
    id: int
    name: str
    region: str
    lat: float
    lng: float


class CitySearchResponse(ResponseSchema):
    cities: list[CityResponse]
