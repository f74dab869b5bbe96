from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from ikemori.breeding.genetics import Confidence, InheritedTrait
from ikemori.core.schemas import RequestSchema, ResponseSchema
from ikemori.koi.models import Trait

NoteCode = Literal[
    "sameVariety",
    "compatibleVarieties",
    "mixedCross",
    "unrelated",
    "noKnownRelation",
    "distantlyRelated",
    "related",
    "closelyRelated",
    "tooCloselyRelated",
    "bothMature",
    "young",
    "small",
    "ageUnknown",
    "lengthUnknown",
]
NoteLevel = Literal["good", "info", "warning", "danger"]
ParentRole = Literal["female", "male"]


class PairingRequest(RequestSchema):
    female_id: UUID
    male_id: UUID
    defer_reasoning: bool = Field(
        default=False, description="Answer at once; `/pairings/{id}/reasoning` adds the text."
    )


class OffspringImageRequest(RequestSchema):
    pairing_id: UUID = Field(description="Also the idempotency key: a pairing has one image.")


class PairingParent(ResponseSchema):
    koi_id: UUID
    name: str
    variety: str
    traits: list[Trait]
    age_years: int | None
    length_cm: float | None


class OffspringVariety(ResponseSchema):
    variety: str
    name: str
    pct: float


class OffspringTrait(ResponseSchema):
    trait: InheritedTrait
    pct: float | None = Field(description="Null where no ratio is known.")


class PairingNote(ResponseSchema):
    code: NoteCode
    level: NoteLevel
    parent: ParentRole | None = None


class PairingAnalysis(ResponseSchema):
    female: PairingParent
    male: PairingParent
    varieties: list[OffspringVariety]
    traits: list[OffspringTrait]
    confidence: Confidence
    inbreeding_coefficient: float
    notes: list[PairingNote]


class PairingResponse(PairingAnalysis):
    id: UUID
    female_id: UUID
    male_id: UUID
    reasoning: str | None = Field(description="Null until a model has worded it.")
    image_url: str | None
    created_at: datetime


class PairingList(ResponseSchema):
    pairings: list[PairingResponse]


class BestPairList(ResponseSchema):
    pairs: list[PairingAnalysis]
