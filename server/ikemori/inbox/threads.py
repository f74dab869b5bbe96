"""Finding, listing and describing threads."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Exists, Row, case, delete, exists, func, or_, select, tuple_
from sqlalchemy.dialects.postgresql import insert

from ikemori.accounts.models import Profile
from ikemori.core.cursors import decode_cursor, encode_cursor
from ikemori.core.database import db_session
from ikemori.core.errors import ApiError, NotFoundError
from ikemori.core.realtime import emit_event_after_commit
from ikemori.inbox.models import Block, InboxMessage, InboxThread
from ikemori.inbox.schemas import InboxChangedEvent, InboxThreadPage, InboxThreadResponse
from ikemori.market.models import Listing
from ikemori.market.schemas import ListingSummary
from ikemori.market.search import build_summary_values
from ikemori.market.service import get_active_listing

PAGE_SIZE = 30
CURSOR_SCOPE = "inboxThreads"


def has_participant(profile_id: UUID) -> ColumnElement[bool]:
    return or_(InboxThread.buyer_id == profile_id, InboxThread.seller_id == profile_id)


def has_blocked(blocker_id: object, blocked_id: object) -> Exists:
    """Return a condition on two profile ids, each a value or a column."""
    return exists().where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)


def get_thread(thread_id: UUID, profile_id: UUID, *, should_lock: bool = False) -> InboxThread:
    statement = select(InboxThread).where(InboxThread.id == thread_id, has_participant(profile_id))
    thread = db_session.scalar(statement.with_for_update() if should_lock else statement)
    if thread is None:
        raise NotFoundError("Thread", thread_id)
    return thread


def check_not_blocked(thread: InboxThread) -> None:
    buyer_id, seller_id = thread.buyer_id, thread.seller_id
    if db_session.scalar(
        select(has_blocked(buyer_id, seller_id) | has_blocked(seller_id, buyer_id))
    ):
        raise ApiError(403, "threadBlocked", f"One side of thread {thread.id} blocked the other")


def open_thread(listing_id: UUID, buyer_id: UUID) -> InboxThreadResponse:
    """Return the thread of `buyer_id` about an active listing, creating it if absent."""
    listing = get_active_listing(listing_id)
    if listing.seller_id == buyer_id:
        raise ApiError(422, "ownListing", f"Listing {listing_id} belongs to the caller")
    db_session.execute(
        insert(InboxThread)
        .values(listing_id=listing_id, buyer_id=buyer_id, seller_id=listing.seller_id)
        .on_conflict_do_nothing()
    )
    db_session.commit()
    (row,) = _load_thread_rows(buyer_id, InboxThread.listing_id == listing_id)
    return _describe_row(row, buyer_id)


def describe_thread(thread_id: UUID, profile_id: UUID) -> InboxThreadResponse:
    rows = _load_thread_rows(profile_id, InboxThread.id == thread_id)
    if not rows:
        raise NotFoundError("Thread", thread_id)
    return _describe_row(rows[0], profile_id)


def list_threads(profile_id: UUID, cursor: str | None) -> InboxThreadPage:
    condition: ColumnElement[bool] = InboxThread.last_message_at.is_not(None)
    if cursor:
        last_message_at, thread_id = decode_cursor(CURSOR_SCOPE, cursor)
        last_key = (datetime.fromisoformat(last_message_at), UUID(thread_id))
        condition = tuple_(InboxThread.last_message_at, InboxThread.id) < last_key
    rows = _load_thread_rows(profile_id, condition)
    next_cursor = None
    if len(rows) > PAGE_SIZE:
        last_thread = rows[PAGE_SIZE - 1][0]
        next_cursor = encode_cursor(CURSOR_SCOPE, last_thread.last_message_at, last_thread.id)
    threads = [_describe_row(row, profile_id) for row in rows[:PAGE_SIZE]]
    return InboxThreadPage(threads=threads, next_cursor=next_cursor)


def count_unread_messages(profile_id: UUID) -> int:
    read_count = case(
        (InboxThread.buyer_id == profile_id, InboxThread.buyer_read_count),
        else_=InboxThread.seller_read_count,
    )
    statement = select(func.sum(InboxThread.message_count - read_count))
    return int(db_session.scalar(statement.where(has_participant(profile_id))) or 0)


def delete_account_threads(profile_id: UUID) -> None:
    """Delete every thread of `profile_id` for both sides. The caller commits."""
    statement = delete(InboxThread).where(has_participant(profile_id))
    for other_id in set(db_session.scalars(statement.returning(_select_other_id(profile_id)))):
        emit_event_after_commit(other_id, InboxChangedEvent())


def _select_other_id(profile_id: UUID) -> ColumnElement[UUID]:
    return case(
        (InboxThread.buyer_id == profile_id, InboxThread.seller_id), else_=InboxThread.buyer_id
    )


def _load_thread_rows(
    profile_id: UUID, condition: ColumnElement[bool]
) -> list[Row[*tuple[Any, ...]]]:
    is_last_message = (InboxMessage.thread_id == InboxThread.id) & (
        InboxMessage.number == InboxThread.message_count
    )
    is_blocked = has_blocked(profile_id, Profile.id)
    statement = (
        select(InboxThread, Listing, InboxMessage, Profile.display_name, is_blocked)
        .select_from(InboxThread)
        .join(Listing, Listing.id == InboxThread.listing_id)
        .join(Profile, Profile.id == _select_other_id(profile_id))
        .outerjoin(InboxMessage, is_last_message)
        .where(has_participant(profile_id), condition)
        .order_by(InboxThread.last_message_at.desc(), InboxThread.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    return list(db_session.execute(statement))


def _describe_row(row: Row[*tuple[Any, ...]], profile_id: UUID) -> InboxThreadResponse:
    thread, listing, last_message, other_name, is_blocked = row
    is_seller = thread.seller_id == profile_id
    return InboxThreadResponse(
        id=thread.id,
        listing=ListingSummary(**build_summary_values(listing)),
        is_seller=is_seller,
        own_koi_id=listing.koi_id if is_seller else None,
        other_name=other_name,
        is_blocked=is_blocked,
        unread_count=thread.message_count - thread.get_read_count(profile_id),
        last_message=last_message,
    )
