"""Identifies the fish in a photo. Neither the photo nor the result is stored."""

from typing import IO, Annotated

from pydantic import Field

from ikemori.accounts.models import Profile
from ikemori.advisor.schemas import ScanResponse
from ikemori.core.database import db_session
from ikemori.core.schemas import limit_to_input_range
from ikemori.core.translations import Language
from ikemori.integrations.model import ModelReply, ReplyText
from ikemori.integrations.model_calls import request_reply
from ikemori.integrations.prompts import build_chat_prompt
from ikemori.koi.models import Trait
from ikemori.koi.varieties import VARIETY_NAMES, VarietyId
from ikemori.media.images import decode_image
from ikemori.reference_data import load_table

VARIETY_LIST = "\n".join(
    f"- `{row['id']}`: {', '.join([row['name'], *row['colours']])}"
    for row in load_table("varieties")
)


class FishReply(ModelReply):
    species: ReplyText
    is_koi: bool
    variety: VarietyId = Field(json_schema_extra={"enum": [*VARIETY_NAMES]})
    traits: list[Trait]
    length_cm: Annotated[float, limit_to_input_range("lengthCm")] | None
    confidence: float = Field(ge=0, le=1)
    reasoning: ReplyText


class ScanReply(ModelReply):
    fish: FishReply | None


def scan_photo(profile: Profile, file: IO[bytes], language: Language) -> ScanResponse:
    # Returns the connection to the pool while the image is decoded.
    db_session.commit()
    jpeg_image = decode_image(file).full
    prompt = build_chat_prompt(
        "ikemori.advisor", "scan", language, {}, (jpeg_image,), varieties=VARIETY_LIST
    )
    reply = request_reply(profile.id, prompt, ScanReply)
    if reply.fish:
        reply.fish.traits = sorted(set(reply.fish.traits))
    if reply.fish and not reply.fish.is_koi:
        reply.fish.variety, reply.fish.traits = "other", []
    return ScanResponse.model_validate(reply)
