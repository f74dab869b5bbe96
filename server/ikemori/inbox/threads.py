"""Finding, listing and describing threads."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Exists,
    Row,
    Uuid,
    bindparam,
    case,
    delete,
    exists,
    func,
    select,
    tuple_,
)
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


def has_blocked(blocker_id: object, blocked_id: object) -> Exists:
    """Return a condition on two profile ids, each a value or a column."""
    return exists().where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)


_PROFILE_ID = bindparam("profile_id", type_=Uuid)
_IS_BUYER = InboxThread.buyer_id == _PROFILE_ID
_IS_PARTICIPANT = _IS_BUYER | (InboxThread.seller_id == _PROFILE_ID)
_OTHER_ID = case((_IS_BUYER, InboxThread.seller_id), else_=InboxThread.buyer_id)
_READ_COUNT = case((_IS_BUYER, InboxThread.buyer_read_count), else_=InboxThread.seller_read_count)
_IS_LAST_MESSAGE = (InboxMessage.thread_id == InboxThread.id) & (
    InboxMessage.number == InboxThread.message_count
)
_SELECT_THREAD = select(InboxThread).where(InboxThread.id == bindparam("id"), _IS_PARTICIPANT)
_COUNT_UNREAD = select(func.sum(InboxThread.message_count - _READ_COUNT)).where(_IS_PARTICIPANT)
_SELECT_ROWS = (
    select(InboxThread, Listing, InboxMessage, Profile.display_name)
    .add_columns(has_blocked(_PROFILE_ID, Profile.id))
    .select_from(InboxThread)
    .join(Listing, Listing.id == InboxThread.listing_id)
    .join(Profile, Profile.id == _OTHER_ID)
    .outerjoin(InboxMessage, _IS_LAST_MESSAGE)
    .where(_IS_PARTICIPANT)
)
_SELECT_ROW_BY_ID = _SELECT_ROWS.where(InboxThread.id == bindparam("id"))
_SELECT_ROW_PAGE = (
    _SELECT_ROWS.where(InboxThread.last_message_at.is_not(None))
    .order_by(InboxThread.last_message_at.desc(), InboxThread.id.desc())
    .limit(PAGE_SIZE + 1)
)


def get_thread(thread_id: UUID, profile_id: UUID, *, should_lock: bool = False) -> InboxThread:
    statement = _SELECT_THREAD.with_for_update() if should_lock else _SELECT_THREAD
    thread = db_session.scalar(statement, {"id": thread_id, "profile_id": profile_id})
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
    statement = _SELECT_ROWS.where(InboxThread.listing_id == listing_id)
    return _describe_row(db_session.execute(statement, {"profile_id": buyer_id}).one(), buyer_id)


def describe_thread(thread_id: UUID, profile_id: UUID) -> InboxThreadResponse:
    row = db_session.execute(_SELECT_ROW_BY_ID, {"id": thread_id, "profile_id": profile_id}).first()
    if row is None:
        raise NotFoundError("Thread", thread_id)
    return _describe_row(row, profile_id)


def list_threads(profile_id: UUID, cursor: str | None) -> InboxThreadPage:
    statement = _SELECT_ROW_PAGE
    if cursor:
        last_message_at, thread_id = decode_cursor(CURSOR_SCOPE, cursor)
        last_key = (datetime.fromisoformat(last_message_at), UUID(thread_id))
        statement = statement.where(tuple_(InboxThread.last_message_at, InboxThread.id) < last_key)
    rows = db_session.execute(statement, {"profile_id": profile_id}).all()
    next_cursor = None
    if len(rows) > PAGE_SIZE:
        last_thread = rows[PAGE_SIZE - 1][0]
        next_cursor = encode_cursor(CURSOR_SCOPE, last_thread.last_message_at, last_thread.id)
    threads = [_describe_row(row, profile_id) for row in rows[:PAGE_SIZE]]
    return InboxThreadPage(threads=threads, next_cursor=next_cursor)


def count_unread_messages(profile_id: UUID) -> int:
    return int(db_session.scalar(_COUNT_UNREAD, {"profile_id": profile_id}) or 0)


def delete_account_threads(profile_id: UUID) -> None:
    """Delete every thread of `profile_id` for both sides. The caller commits."""
    statement = delete(InboxThread).where(_IS_PARTICIPANT).returning(_OTHER_ID)
    for other_id in set(db_session.scalars(statement, {"profile_id": profile_id})):
        emit_event_after_commit(other_id, InboxChangedEvent())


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
