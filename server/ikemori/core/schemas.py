"""Base classes and field types for request and response schemas."""

from datetime import UTC, date, datetime, timedelta, timezone
from functools import cache
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from ikemori.reference_data import load_table

TEXT_LIMITS = load_table("text_limits")
MIN_YEAR = 1900
MAX_YEAR = 2200
EASTERNMOST_TIME_ZONE = timezone(timedelta(hours=14))
# PostgreSQL cannot store U+0000 in a text column.
STORABLE_TEXT_PATTERN = r"^[^\x00]*$"


class RequestSchema(BaseModel):
    """Client input: camelCase on the wire, with unknown fields refused."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid", allow_inf_nan=False)


class QuerySchema(RequestSchema):
    """A query string or multipart form."""

    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # type: ignore[override]
        """Cache the JSON schema, which flask-openapi3 reads on every request."""
        return super().model_json_schema(*args, **kwargs)


class ResponseSchema(BaseModel):
    """Server output: built from a model with `model_validate`, camelCase on the wire."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        from_attributes=True,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )


class IdPath(BaseModel):
    """The path parameters of a route such as `/ponds/<id>`."""

    id: UUID


def limit_to_input_range(field_name: str, table_name: str = "input_ranges") -> Any:
    """Return the bounds of `field_name` in a reference table, for use in `Annotated`."""
    bounds = load_table(table_name)[field_name]
    return Field(ge=bounds["min"], le=bounds["max"])


def _check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {value.year}")
    return value


def _convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


def _clamp_to_now(value: datetime) -> datetime:
    return min(value, datetime.now(UTC))


def _clamp_to_today(value: date) -> date:
    return min(value, datetime.now(EASTERNMOST_TIME_ZONE).date())


Name = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        min_length=1,
        max_length=TEXT_LIMITS["name"],
        pattern=STORABLE_TEXT_PATTERN,
    ),
]
Note = Annotated[
    str, StringConstraints(max_length=TEXT_LIMITS["note"], pattern=STORABLE_TEXT_PATTERN)
]
Instant = Annotated[AwareDatetime, AfterValidator(_check_year), AfterValidator(_convert_to_utc)]
Day = Annotated[date, AfterValidator(_check_year)]
# A phone's clock can be ahead, so a future value is clamped instead of refused.
PastInstant = Annotated[Instant, AfterValidator(_clamp_to_now)]
PastDay = Annotated[Day, AfterValidator(_clamp_to_today)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
