from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from ikemori.accounts.schemas import Email
from ikemori.core.realtime import SocketEvent
from ikemori.core.schemas import RequestSchema, ResponseSchema
from ikemori.transfers.models import TransferStatus


class TransferRequest(RequestSchema):
    """Names the recipient by `toEmail`, or as the buyer of the thread `threadId`."""

    koi_id: UUID
    to_email: Email | None = None
    thread_id: UUID | None = None

    @model_validator(mode="after")
    def check_recipient(self) -> Self:
        if (self.to_email is None) == (self.thread_id is None):
            raise ValueError("exactly one of toEmail and threadId is required")
        return self


class TransferAcceptance(RequestSchema):
    pond_id: UUID | None = None


class TransferContents(ResponseSchema):
    measurement_count: int
    photo_count: int
    history_event_count: int
    water_test_count: int
    ancestor_count: int


class TransferResponse(ResponseSchema):
    id: UUID
    status: TransferStatus
    is_incoming: bool
    koi_name: str
    variety: str
    own_koi_id: UUID | None = Field(description="The sender's original or the recipient's copy.")
    other_name: str | None
    to_email: str | None = Field(description="Only for a sender who entered it.")
    thread_id: UUID | None
    created_at: datetime
    expires_at: datetime


class TransferDetail(TransferResponse):
    """The fields added here are null unless the transfer is pending."""

    contents: TransferContents | None = None
    length_cm: float | None = None
    photo_url: str | None = None


class TransferList(ResponseSchema):
    transfers: list[TransferResponse]


class TransfersChangedEvent(SocketEvent):
    """A transfer from or to the account was created or closed."""
