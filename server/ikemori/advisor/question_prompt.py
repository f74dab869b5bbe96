"""Builds the prompt for a question, and describes the reply that it asks for."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import select

from ikemori.accounts.models import Profile
from ikemori.advisor.attachments import Attachments, load_record
from ikemori.advisor.models import AdvisorMessage
from ikemori.advisor.pond_context import describe_koi, describe_pond
from ikemori.advisor.schemas import AdvisorQuestion
from ikemori.core.database import db_session, get_current_time
from ikemori.integrations.model import ModelReply, ReplyText
from ikemori.integrations.prompts import ChatPrompt, build_chat_prompt
from ikemori.koi.models import Koi
from ikemori.media.storage import read_image
from ikemori.ponds.models import Pond, WaterTest

MAX_EARLIER_MESSAGES = 12


class AdvisorReply(ModelReply):
    topic: ReplyText
    headline: ReplyText
    text: ReplyText
    steps: list[ReplyText] = Field(max_length=10)
    follow_up_questions: list[ReplyText] = Field(max_length=10)
    needs_vet: bool


def build_question_prompt(
    profile: Profile, question: AdvisorQuestion, attachments: Attachments
) -> ChatPrompt:
    """A follow-up question keeps the photo, koi and pond of the messages before it."""
    earlier_messages = db_session.scalars(
        select(AdvisorMessage)
        .where(AdvisorMessage.thread_id == question.thread_id)
        .order_by(AdvisorMessage.position.desc())
        .limit(MAX_EARLIER_MESSAGES)
    ).all()
    messages: list[AdvisorQuestion | AdvisorMessage] = [question, *earlier_messages]
    photo_id = _find_first_id(message.photo_id for message in messages)
    koi = load_record(Koi, profile.id, _find_first_id(message.koi_id for message in messages))
    pond = _find_pond(profile.id, messages)
    data = {
        "now": get_current_time().isoformat(timespec="minutes"),
        "displayUnits": {
            "temperature": profile.temperature_unit,
            "volume": profile.volume_unit,
            "length": profile.length_unit,
            "weight": profile.weight_unit,
            "hardness": profile.hardness_unit,
        },
        "pond": describe_pond(pond, attachments.water_test) if pond else None,
        "koi": describe_koi(koi) if koi else None,
        "earlierMessages": [_describe_message(message) for message in reversed(earlier_messages)],
        "question": question.text,
    }
    jpeg_images = (read_image(profile.id, photo_id),) if photo_id else ()
    language = question.language or profile.language
    return build_chat_prompt("ikemori.advisor", "advisor", language, data, jpeg_images)


def _find_first_id(ids: Iterable[UUID | None]) -> UUID | None:
    return next(filter(None, ids), None)


def _find_pond(owner_id: UUID, messages: list[AdvisorQuestion | AdvisorMessage]) -> Pond | None:
    """Return the pond of the latest attached test or koi, or else the keeper's only pond."""
    for message in messages:
        test = load_record(WaterTest, owner_id, message.water_test_id)
        if record := test or load_record(Koi, owner_id, message.koi_id):
            return load_record(Pond, owner_id, record.pond_id)
    statement = select(Pond).where(Pond.owner_id == owner_id, Pond.archived_at.is_(None))
    ponds = db_session.scalars(statement.limit(2)).all()
    # A guess between several ponds could base the advice on the wrong water.
    return ponds[0] if len(ponds) == 1 else None


def _describe_message(message: AdvisorMessage) -> dict[str, Any]:
    description = {
        "role": message.role,
        "sentAt": message.created_at.isoformat(timespec="minutes"),
        "headline": message.headline,
        "text": message.text,
        "steps": message.steps,
        "attachedTest": message.water_test,
    }
    return {key: value for key, value in description.items() if value}
