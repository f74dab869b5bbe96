from functools import cache
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Executable, bindparam, delete, select
from sqlalchemy.orm import aliased

from ikemori.accounts.models import Profile
from ikemori.accounts.revisions import add_tombstones, lock_profiles, save_records
from ikemori.advisor.attachments import load_attachments
from ikemori.advisor.models import AdvisorMessage, AdvisorThread
from ikemori.advisor.question_prompt import AdvisorReply, build_question_prompt
from ikemori.advisor.schemas import (
    AdvisorConversation,
    AdvisorExchange,
    AdvisorQuestion,
    AdvisorThreadList,
    AttachedWaterTest,
)
from ikemori.core.database import db_session, get_current_time, run_after_commit
from ikemori.core.errors import NotFoundError
from ikemori.core.schemas import TEXT_LIMITS
from ikemori.integrations.model_calls import request_reply
from ikemori.media.models import Photo
from ikemori.media.storage import delete_images
from ikemori.ponds.models import Pond, WaterTest

_SELECT_THREADS = (
    select(AdvisorThread.id, AdvisorThread.title, AdvisorThread.preview, AdvisorThread.updated_at)
    .where(AdvisorThread.owner_id == bindparam("owner_id"))
    .order_by(AdvisorThread.updated_at.desc())
)
_SELECT_THREAD = (
    select(AdvisorThread).filter_by(id=bindparam("id")).execution_options(populate_existing=True)
)
_SELECT_MESSAGES = (
    select(AdvisorMessage.__table__)
    .filter_by(thread_id=bindparam("thread_id"))
    .order_by(AdvisorMessage.position)
)


def list_threads(owner_id: UUID) -> AdvisorThreadList:
    rows = db_session.execute(_SELECT_THREADS, {"owner_id": owner_id})
    return AdvisorThreadList.model_validate({"threads": rows.mappings().all()})


def get_conversation(owner_id: UUID, thread_id: UUID) -> AdvisorConversation:
    thread = _get_thread(owner_id, thread_id)
    messages = db_session.execute(_SELECT_MESSAGES, {"thread_id": thread_id})
    return AdvisorConversation.model_validate(
        {"thread": thread, "messages": messages.mappings().all()}
    )


def get_exchange(owner_id: UUID, message_id: UUID) -> AdvisorExchange:
    exchange = _find_exchange(owner_id, message_id)
    if exchange is None:
        raise NotFoundError("AdvisorMessage", message_id)
    return exchange


def answer_question(profile: Profile, question: AdvisorQuestion) -> AdvisorExchange:
    """Ask the model, then store the question with its answer. A failed call stores nothing."""
    if exchange := _find_exchange(profile.id, question.id):
        return exchange
    _find_thread(profile.id, question.thread_id)
    prompt = build_question_prompt(profile, question, load_attachments(profile.id, question))
    reply = request_reply(profile.id, prompt, AdvisorReply)

    # The lock serializes this with a retry of the same question and with deletions through sync.
    if not lock_profiles(profile.id):
        raise NotFoundError("Profile", profile.id)
    exchange = _find_exchange(profile.id, question.id) or store_exchange(
        profile.id, question, reply
    )
    db_session.commit()
    return exchange


def store_exchange(
    owner_id: UUID, question: AdvisorQuestion, reply: AdvisorReply
) -> AdvisorExchange:
    """Add both messages, and link an attached test to the answer. The caller commits."""
    water_test = load_attachments(owner_id, question).water_test
    thread = _find_thread(owner_id, question.thread_id) or AdvisorThread(
        id=question.thread_id, owner_id=owner_id, title=reply.topic[: TEXT_LIMITS["name"]]
    )
    thread.preview, thread.updated_at = reply.headline, get_current_time()
    question_message = AdvisorMessage(
        **question.model_dump(exclude={"language"}),
        role="user",
        water_test=_copy_test_values(water_test) if water_test else None,
    )
    answer = AdvisorMessage(
        **reply.model_dump(exclude={"topic"}),
        id=uuid4(),
        thread_id=thread.id,
        role="assistant",
        question_id=question.id,
    )
    # Each row refers to the one before it, and `position` follows the order of insertion.
    for row in (thread, question_message, answer):
        db_session.add(row)
        db_session.flush()
    if water_test:
        water_test.advisor_read_id = answer.id
        save_records(owner_id, [water_test])
    return AdvisorExchange.model_validate(
        {"thread": thread, "question": question_message, "answer": answer}
    )


def delete_thread(owner_id: UUID, thread_id: UUID) -> None:
    """Delete the thread, the photos taken only for it, and the links from tests to its answers."""
    lock_profiles(owner_id)
    thread = _get_thread(owner_id, thread_id)
    message_ids = select(AdvisorMessage.id).where(AdvisorMessage.thread_id == thread_id)
    read_tests = db_session.scalars(
        select(WaterTest).where(
            WaterTest.owner_id == owner_id, WaterTest.advisor_read_id.in_(message_ids)
        )
    ).all()
    for test in read_tests:
        test.advisor_read_id = None
    save_records(owner_id, read_tests)
    _delete_attachment_photos(owner_id, thread_id)
    db_session.delete(thread)
    db_session.commit()


def _delete_attachment_photos(owner_id: UUID, thread_id: UUID) -> None:
    uses = select(AdvisorMessage.id).where(AdvisorMessage.photo_id == Photo.id)
    photo_ids = db_session.scalars(
        delete(Photo)
        .where(
            Photo.owner_id == owner_id,
            Photo.koi_id.is_(None),
            Photo.test_id.is_(None),
            uses.where(AdvisorMessage.thread_id == thread_id).exists(),
            ~uses.where(AdvisorMessage.thread_id != thread_id).exists(),
        )
        .returning(Photo.id)
    ).all()
    add_tombstones(owner_id, "photo", photo_ids)
    run_after_commit(lambda: delete_images(owner_id, photo_ids))


def _copy_test_values(test: WaterTest) -> dict[str, Any]:
    pond_name = db_session.get_one(Pond, test.pond_id).name
    copy = AttachedWaterTest.model_validate({"pond_name": pond_name, "values": test})
    return copy.model_dump(mode="json")


def _find_thread(owner_id: UUID, thread_id: UUID) -> AdvisorThread | None:
    """Return None if `thread_id` is unused, and raise a 404 if another account uses it."""
    thread = db_session.scalar(_SELECT_THREAD, {"id": thread_id})
    if thread and thread.owner_id != owner_id:
        raise NotFoundError("AdvisorThread", thread_id)
    return thread


def _get_thread(owner_id: UUID, thread_id: UUID) -> AdvisorThread:
    thread = _find_thread(owner_id, thread_id)
    if thread is None:
        raise NotFoundError("AdvisorThread", thread_id)
    return thread


@cache
def _build_exchange_statement() -> Executable:
    question, answer = aliased(AdvisorMessage), aliased(AdvisorMessage)
    return (
        select(AdvisorThread, question, answer)
        .join(question, question.thread_id == AdvisorThread.id)
        .join(answer, answer.question_id == question.id)
        .where((answer.id == bindparam("id")) | (answer.question_id == bindparam("id")))
    )


def _find_exchange(owner_id: UUID, message_id: UUID) -> AdvisorExchange | None:
    """Find by the id of either message. Raise a 404 if it belongs to another account."""
    row = db_session.execute(_build_exchange_statement(), {"id": message_id}).one_or_none()
    if row is None:
        return None
    thread, question_message, answer_message = row
    if thread.owner_id != owner_id:
        raise NotFoundError("AdvisorMessage", message_id)
    return AdvisorExchange.model_validate(
        {"thread": thread, "question": question_message, "answer": answer_message}
    )
