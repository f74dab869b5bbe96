"""Reads vets from Overpass JSON or GeoJSON."""

import json
import re
from dataclasses import dataclass
from datetime import date, datetime
from hashlib import sha256
from statistics import fmean
from typing import Annotated, Any, Literal

from pydantic import BaseModel, Field, ValidationError

from ikemori.core.schemas import Latitude, Longitude
from ikemori.vets.tags import get_address, get_name, get_phone, get_website, normalize_tags

OSM_ID_PATTERN = re.compile(r"(node|way|relation)/\d+")

# Longitude, latitude and an optional altitude.
Position = tuple[Longitude, Latitude] | tuple[Longitude, Latitude, float]
Ring = Annotated[list[Position], Field(min_length=4)]
Rings = Annotated[list[Ring], Field(min_length=1)]


class VetFileError(Exception):
    """The file cannot be imported. The message names the cause."""


@dataclass(frozen=True)
class ImportedVet:
    id: str
    name: str
    address: str | None
    phone: str | None
    website: str | None
    lat: float
    lng: float
    data_date: date


@dataclass(frozen=True)
class VetFile:
    vets: list[ImportedVet]
    skipped_count: int


class Location(BaseModel):
    lat: Latitude
    lon: Longitude


class Point(BaseModel):
    type: Literal["Point"]
    coordinates: Position

    def list_vertices(self) -> list[Position]:
        return [self.coordinates]


class Line(BaseModel):
    type: Literal["LineString", "MultiPoint"]
    coordinates: list[Position] = Field(min_length=1)

    def list_vertices(self) -> list[Position]:
        return self.coordinates


class Polygon(BaseModel):
    type: Literal["Polygon"]
    coordinates: Rings

    def list_vertices(self) -> list[Position]:
        # The last position of a ring repeats the first.
        return self.coordinates[0][:-1]


class MultiPolygon(BaseModel):
    type: Literal["MultiPolygon"]
    coordinates: list[Rings] = Field(min_length=1)

    def list_vertices(self) -> list[Position]:
        return self.coordinates[0][0][:-1]


class GeoJsonFeature(BaseModel):
    id: str | int | None = None
    geometry: Annotated[Point | Line | Polygon | MultiPolygon, Field(discriminator="type")] | None
    properties: dict[str, Any] | None = None

    def get_tags(self) -> dict[str, str]:
        properties = self.properties or {}
        nested_tags = properties.get("tags")
        return normalize_tags(properties | (nested_tags if isinstance(nested_tags, dict) else {}))

    def get_osm_id(self) -> str | None:
        # Other ids, such as row numbers, repeat between files.
        candidates = (str(self.id), str((self.properties or {}).get("@id")))
        return next(filter(OSM_ID_PATTERN.fullmatch, candidates), None)

    def get_location(self) -> Location | None:
        if self.geometry is None:
            return None
        vertices = self.geometry.list_vertices()
        return Location(
            lat=fmean(vertex[1] for vertex in vertices), lon=fmean(vertex[0] for vertex in vertices)
        )


class OverpassElement(BaseModel):
    type: Literal["node", "way", "relation"]
    id: int
    lat: Latitude | None = None
    lon: Longitude | None = None
    center: Location | None = None
    tags: dict[str, Any] = {}

    def get_tags(self) -> dict[str, str]:
        return normalize_tags(self.tags)

    def get_osm_id(self) -> str:
        return f"{self.type}/{self.id}"

    def get_location(self) -> Location | None:
        if self.lat is None or self.lon is None:
            return self.center
        return Location(lat=self.lat, lon=self.lon)


class OverpassMetadata(BaseModel):
    timestamp_osm_base: datetime | None = None


class SourceDocument(BaseModel):
    """Overpass JSON has `elements`, `osm3s` and `remark`. GeoJSON has the other two."""

    elements: list[OverpassElement] = []
    osm3s: OverpassMetadata = OverpassMetadata()
    remark: str | None = None
    features: list[GeoJsonFeature] = []
    timestamp: datetime | None = None


def parse_vet_file(content: bytes, default_date: date) -> VetFile:
    """Read `content`, whose data is dated `default_date` unless it has its own timestamp."""
    document = _parse_document(content)
    if document.remark:
        raise VetFileError(f"Overpass returned an incomplete result: {document.remark}")
    timestamp = document.osm3s.timestamp_osm_base or document.timestamp
    data_date = timestamp.date() if timestamp else default_date
    rows: list[OverpassElement | GeoJsonFeature] = [*document.elements, *document.features]
    vets = [vet for row in rows if (vet := _convert_row(row, data_date))]
    if not vets:
        raise VetFileError("no item of `elements` or `features` is a vet with a name and position")
    return VetFile(vets, skipped_count=len(rows) - len(vets))


def _parse_document(content: bytes) -> SourceDocument:
    try:
        return SourceDocument.model_validate(json.loads(content))
    except ValidationError as error:
        problem = error.errors()[0]
        path = ".".join(part for part in map(str, problem["loc"]) if not part.startswith("tuple"))
        message = f"{path or 'document'}: {problem['msg']}, got {problem['input']!r:.60}"
        raise VetFileError(message) from None
    except (ValueError, RecursionError) as error:
        raise VetFileError(f"expected Overpass JSON or GeoJSON in UTF-8: {error}") from None


def _convert_row(row: OverpassElement | GeoJsonFeature, data_date: date) -> ImportedVet | None:
    tags = row.get_tags()
    name, location = get_name(tags), row.get_location()
    is_veterinary = "veterinary" in tags.get("amenity", "veterinary")
    if not (name and location and is_veterinary):
        return None
    identity = f"{name}|{location.lat:.5f}|{location.lon:.5f}"
    return ImportedVet(
        id=row.get_osm_id() or sha256(identity.encode()).hexdigest()[:24],
        name=name,
        address=get_address(tags),
        phone=get_phone(tags),
        website=get_website(tags),
        lat=location.lat,
        lng=location.lon,
        data_date=data_date,
    )
