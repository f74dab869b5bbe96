"""Three conversations, answered by the fake model."""

from uuid import UUID, uuid4

from sqlalchemy import select

from dev.model.replies.advisor import build_reply
from ikemori.accounts.models import Profile
from ikemori.advisor.attachments import load_attachments
from ikemori.advisor.question_prompt import AdvisorReply, build_question_prompt
from ikemori.advisor.schemas import AdvisorQuestion
from ikemori.advisor.service import store_exchange
from ikemori.core.database import db_session
from ikemori.ponds.models import Pond, WaterTest


def add_exchange(
    profile: Profile, thread_id: UUID, text: str, water_test_id: UUID | None = None
) -> None:
    question = AdvisorQuestion.model_validate(
        {"id": uuid4(), "threadId": thread_id, "text": text, "waterTestId": water_test_id}
    )
    prompt = build_question_prompt(profile, question, load_attachments(profile.id, question))
    store_exchange(profile.id, question, AdvisorReply.model_validate(build_reply(prompt)))


def seed_demo_data(profile: Profile) -> None:
    add_exchange(profile, uuid4(), "How do I prepare for winter?")
    add_exchange(profile, uuid4(), "One koi keeps rubbing against the wall. Should I worry?")
    latest_test_id = db_session.scalar(
        select(WaterTest.id)
        .join(Pond)
        .where(Pond.owner_id == profile.id, Pond.name == "Quarantine")
        .order_by(WaterTest.taken_at.desc())
    )
    thread_id = uuid4()
    add_exchange(profile, thread_id, "What does this test tell you?", latest_test_id)
    add_exchange(profile, thread_id, "How do I raise KH?")
