from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from ikemori.core.cursors import Cursor
from ikemori.core.realtime import SocketEvent
from ikemori.core.schemas import (
    STORABLE_TEXT_PATTERN,
    TEXT_LIMITS,
    Note,
    QuerySchema,
    RequestSchema,
    ResponseSchema,
)
from ikemori.inbox.models import ReportReason
from ikemori.market.schemas import ListingSummary

MessageNumber = Annotated[int, Field(ge=0, lt=2**31)]
MessageText = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        min_length=1,
        max_length=TEXT_LIMITS["note"],
        pattern=STORABLE_TEXT_PATTERN,
    ),
]


class InboxThreadQuery(QuerySchema):
    cursor: Cursor | None = None


class InboxMessageQuery(QuerySchema):
    before: MessageNumber | None = Field(default=None, description="A message number.")


class InboxMessageRequest(RequestSchema):
    idempotency_key: UUID
    text: MessageText


class InboxReadRequest(RequestSchema):
    number: MessageNumber = Field(description="The last message that the caller has seen.")


class InboxBlockRequest(RequestSchema):
    is_blocked: bool


class ReportRequest(RequestSchema):
    reason: ReportReason
    text: Note = ""


class InboxMessageResponse(ResponseSchema):
    thread_id: UUID
    number: int
    sender_id: UUID
    text: str
    created_at: datetime


class InboxMessagePage(ResponseSchema):
    messages: list[InboxMessageResponse] = Field(description="Newest first.")


class InboxThreadResponse(ResponseSchema):
    id: UUID
    listing: ListingSummary
    is_seller: bool
    own_koi_id: UUID | None = Field(description="The listed koi, if the caller is the seller.")
    other_name: str | None
    is_blocked: bool = Field(description="The caller has blocked the other keeper.")
    unread_count: int
    last_message: InboxMessageResponse | None


class InboxThreadPage(ResponseSchema):
    threads: list[InboxThreadResponse]
    next_cursor: str | None


class InboxUnreadResponse(ResponseSchema):
    unread_count: int


class InboxMessageEvent(SocketEvent):
    """Sent to both sides of the thread."""

    message: InboxMessageResponse


class InboxChangedEvent(SocketEvent):
    """The account read a thread or changed a block, or a thread was deleted."""
