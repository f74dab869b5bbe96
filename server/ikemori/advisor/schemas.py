from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from ikemori.advisor.models import Role
from ikemori.core.schemas import Note, QuerySchema, RequestSchema, ResponseSchema
from ikemori.core.translations import Language
from ikemori.koi.models import Trait
from ikemori.media.uploads import UploadedFile
from ikemori.ponds.schemas import WaterValuesResponse


class AdvisorQuestion(RequestSchema):
    """Both ids come from the phone. A repeated `id` returns the stored answer."""

    id: UUID
    thread_id: UUID
    text: Annotated[Note, StringConstraints(strip_whitespace=True, min_length=1)]
    language: Language | None = None
    photo_id: UUID | None = None
    koi_id: UUID | None = None
    water_test_id: UUID | None = None


class AttachedWaterTest(ResponseSchema):
    pond_name: str
    values: WaterValuesResponse


class AdvisorMessageResponse(ResponseSchema):
    id: UUID
    thread_id: UUID
    role: Role
    text: str
    created_at: datetime
    photo_id: UUID | None
    koi_id: UUID | None
    water_test_id: UUID | None
    water_test: AttachedWaterTest | None
    headline: str | None
    steps: list[str]
    follow_up_questions: list[str]
    needs_vet: bool


class AdvisorThreadSummary(ResponseSchema):
    id: UUID
    title: str
    preview: str
    updated_at: datetime


class AdvisorThreadList(ResponseSchema):
    threads: list[AdvisorThreadSummary]


class AdvisorConversation(ResponseSchema):
    thread: AdvisorThreadSummary
    messages: list[AdvisorMessageResponse]


class AdvisorExchange(ResponseSchema):
    thread: AdvisorThreadSummary
    question: AdvisorMessageResponse
    answer: AdvisorMessageResponse


class ScanForm(QuerySchema):
    file: UploadedFile
    language: Language | None = None


class ScannedFish(ResponseSchema):
    species: str
    is_koi: bool
    variety: str
    traits: list[Trait]
    length_cm: float | None
    confidence: float
    reasoning: str


class ScanResponse(ResponseSchema):
    """`fish` is null when the photo shows none."""

    fish: ScannedFish | None
