"""Sending and reading messages, and blocking."""

from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from ikemori.core.database import db_session, get_current_time, run_after_commit
from ikemori.core.rate_limits import consume_rate_limit
from ikemori.core.realtime import emit_event_after_commit
from ikemori.inbox.models import Block, InboxMessage, InboxThread
from ikemori.inbox.schemas import (
    InboxChangedEvent,
    InboxMessageEvent,
    InboxMessageRequest,
    InboxMessageResponse,
)
from ikemori.inbox.tasks import push_unread_message
from ikemori.inbox.threads import check_not_blocked, get_thread

PAGE_SIZE = 50
MESSAGES_PER_ACCOUNT = "120/hour"
# A recipient who has the thread open reads the message within this delay and gets no push.
PUSH_DELAY_SECONDS = 5

_SELECT_MESSAGE_PAGE = (
    select(InboxMessage)
    .where(InboxMessage.thread_id == bindparam("thread_id"))
    .where(InboxMessage.number < bindparam("end_number"))
    .order_by(InboxMessage.number.desc())
    .limit(PAGE_SIZE)
)


def list_messages(thread_id: UUID, profile_id: UUID, before: int | None) -> list[InboxMessage]:
    thread = get_thread(thread_id, profile_id)
    end_number = thread.message_count + 1 if before is None else before
    parameters = {"thread_id": thread_id, "end_number": end_number}
    return list(db_session.scalars(_SELECT_MESSAGE_PAGE, parameters))


def send_message(thread_id: UUID, sender_id: UUID, request: InboxMessageRequest) -> InboxMessage:
    """Append a message. A repeated `idempotency_key` returns the stored one."""
    # The row lock serializes the numbering of messages.
    thread = get_thread(thread_id, sender_id, should_lock=True)
    message_key = {"thread_id": thread_id, "idempotency_key": request.idempotency_key}
    if stored_message := db_session.scalar(select(InboxMessage).filter_by(**message_key)):
        return stored_message
    check_not_blocked(thread)
    consume_rate_limit(MESSAGES_PER_ACCOUNT, "inboxMessages", sender_id)

    thread.message_count += 1
    thread.last_message_at = get_current_time()
    thread.set_read_count(sender_id, thread.message_count)
    message = InboxMessage(
        **message_key,
        number=thread.message_count,
        sender_id=sender_id,
        text=request.text,
        created_at=thread.last_message_at,
    )
    db_session.add(message)
    _announce_message(thread, message)
    db_session.commit()
    return message


def _announce_message(thread: InboxThread, message: InboxMessage) -> None:
    recipient_id = thread.get_other_id(message.sender_id)
    event = InboxMessageEvent(message=InboxMessageResponse.model_validate(message))
    emit_event_after_commit(message.sender_id, event)
    emit_event_after_commit(recipient_id, event)
    is_first_unread = message.number == thread.get_read_count(recipient_id) + 1
    if is_first_unread:
        _schedule_push(thread.id, message.number)


def _schedule_push(thread_id: UUID, number: int) -> None:
    run_after_commit(
        lambda: push_unread_message.apply_async((thread_id, number), countdown=PUSH_DELAY_SECONDS)
    )


def mark_thread_read(thread_id: UUID, profile_id: UUID, number: int) -> None:
    thread = get_thread(thread_id, profile_id, should_lock=True)
    read_count = min(number, thread.message_count)
    if read_count > thread.get_read_count(profile_id):
        thread.set_read_count(profile_id, read_count)
        emit_event_after_commit(profile_id, InboxChangedEvent())
        # The next message is now the first unread one, and no later message would be pushed.
        if read_count < thread.message_count:
            _schedule_push(thread_id, read_count + 1)
    db_session.commit()


def set_block(thread_id: UUID, profile_id: UUID, is_blocked: bool) -> None:
    """Block or unblock the other side of the thread, in every thread that the two share."""
    other_id = get_thread(thread_id, profile_id).get_other_id(profile_id)
    block_key = {"blocker_id": profile_id, "blocked_id": other_id}
    if is_blocked:
        db_session.execute(insert(Block).values(block_key).on_conflict_do_nothing())
    else:
        db_session.execute(delete(Block).filter_by(**block_key))
    emit_event_after_commit(profile_id, InboxChangedEvent())
    db_session.commit()
