from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints

from ikemori.accounts.models import (
    HardnessUnit,
    LengthUnit,
    Plan,
    TemperatureUnit,
    VolumeUnit,
    WeightUnit,
)
from ikemori.core.realtime import SocketEvent
from ikemori.core.schemas import Name, RequestSchema, ResponseSchema
from ikemori.core.translations import Language


def normalize_email(address: str) -> str:
    """Return `address` in lower-case ASCII. Raises `ValueError` if it is malformed."""
    # test_environment admits the reserved .test domain, which receives no real mail.
    result = validate_email(
        address.strip(), check_deliverability=False, allow_smtputf8=False, test_environment=True
    )
    return str(result.ascii_email).lower()


Email = Annotated[str, StringConstraints(max_length=320), AfterValidator(normalize_email)]


class CodeRequest(RequestSchema):
    email: Email
    language: Language = Field(default="en", description="The language of the email.")


class VerifyRequest(RequestSchema):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")
    language: Language = Field(default="en", description="The language of a new profile.")


class ProfileUpdate(RequestSchema):
    """Fields that are absent keep their value."""

    display_name: Name | None = None
    language: Language = "en"
    temperature_unit: TemperatureUnit = "celsius"
    volume_unit: VolumeUnit = "litre"
    length_unit: LengthUnit = "centimetre"
    weight_unit: WeightUnit = "gram"
    hardness_unit: HardnessUnit = "dh"


class ProfileResponse(ResponseSchema):
    id: UUID
    email: str
    display_name: str | None
    language: Language
    plan: Plan
    studio_credits: int
    credits_reset_at: date | None
    storefront_slug: str
    temperature_unit: TemperatureUnit
    volume_unit: VolumeUnit
    length_unit: LengthUnit
    weight_unit: WeightUnit
    hardness_unit: HardnessUnit


class SessionResponse(ResponseSchema):
    token: str
    profile: ProfileResponse


class RecordsChangedEvent(SocketEvent):
    """A synced record changed. A phone whose cursor is below `revision` pulls."""

    revision: int


class ProfileChangedEvent(SocketEvent):
    profile: ProfileResponse


class SyncedRecordResponse(ResponseSchema):
    id: UUID
    created_at: datetime
