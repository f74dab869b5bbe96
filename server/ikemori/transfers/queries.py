"""Transfers as their sender or recipient sees them."""

from uuid import UUID

from sqlalchemy import ColumnElement, case, select

from ikemori.accounts.models import Profile
from ikemori.core.database import db_session
from ikemori.core.errors import NotFoundError
from ikemori.inbox.threads import has_blocked
from ikemori.koi.lookups import get_own_koi, load_latest_length
from ikemori.koi.models import Koi
from ikemori.media.models import Photo
from ikemori.transfers.copying import count_contents
from ikemori.transfers.models import Transfer
from ikemori.transfers.schemas import TransferContents, TransferDetail, TransferResponse

MAX_LISTED_TRANSFERS = 200


def _is_visible_to(profile: Profile) -> ColumnElement[bool]:
    is_incoming = (Transfer.to_email == profile.email) & ~has_blocked(profile.id, Transfer.from_id)
    return (Transfer.from_id == profile.id) | is_incoming


def get_transfer(transfer_id: UUID, profile: Profile) -> Transfer:
    """Load the current row of a transfer from or to `profile`, or raise a 404."""
    statement = select(Transfer).where(Transfer.id == transfer_id, _is_visible_to(profile))
    transfer = db_session.scalar(statement.execution_options(populate_existing=True))
    if transfer is None:
        raise NotFoundError("Transfer", transfer_id)
    return transfer


def list_transfers(profile: Profile, *conditions: ColumnElement[bool]) -> list[TransferResponse]:
    """Return the pending transfers first, then the latest closed ones."""
    other_id = case((Transfer.from_id == profile.id, Transfer.to_id), else_=Transfer.from_id)
    rows = db_session.execute(
        select(Transfer, Profile.display_name)
        .outerjoin(Profile, (Profile.id == other_id) & Profile.deleted_at.is_(None))
        .where(_is_visible_to(profile), *conditions)
        .order_by(Transfer.status != "pending", Transfer.created_at.desc())
        .limit(MAX_LISTED_TRANSFERS)
    )
    return [_summarize_transfer(transfer, profile.id, other_name) for transfer, other_name in rows]


def _summarize_transfer(
    transfer: Transfer, profile_id: UUID, other_name: str | None
) -> TransferResponse:
    is_incoming = transfer.from_id != profile_id
    return TransferResponse(
        id=transfer.id,
        status=transfer.status,
        is_incoming=is_incoming,
        koi_name=transfer.koi_name,
        variety=transfer.variety,
        own_koi_id=transfer.received_koi_id if is_incoming else transfer.koi_id,
        other_name=other_name,
        to_email=None if is_incoming or transfer.thread_id else transfer.to_email,
        thread_id=transfer.thread_id,
        created_at=transfer.created_at,
        expires_at=transfer.expires_at,
    )


def describe_transfer(transfer: Transfer, profile: Profile) -> TransferDetail:
    (summary,) = list_transfers(profile, Transfer.id == transfer.id)
    detail = TransferDetail.model_validate(summary)
    if koi := _find_offered_koi(transfer):
        detail.contents = count_contents(koi)
        detail.length_cm = load_latest_length(koi.id)
        if _find_cover_photo_id(koi):
            detail.photo_url = f"/transfers/{transfer.id}/photo"
    return detail


def preview_transfer(koi_id: UUID, sender_id: UUID) -> TransferContents:
    return count_contents(get_own_koi(koi_id, sender_id))


def get_offered_photo_id(transfer: Transfer) -> UUID:
    koi = _find_offered_koi(transfer)
    photo_id = _find_cover_photo_id(koi) if koi else None
    if photo_id is None:
        raise NotFoundError("Photo of transfer", transfer.id)
    return photo_id


def _find_offered_koi(transfer: Transfer) -> Koi | None:
    return db_session.get(Koi, transfer.koi_id) if transfer.status == "pending" else None


def _find_cover_photo_id(koi: Koi) -> UUID | None:
    return db_session.scalar(
        select(Photo.id)
        .where(Photo.koi_id == koi.id, Photo.url.is_not(None))
        .order_by(Photo.id.is_distinct_from(koi.cover_photo_id), Photo.taken_at.desc())
        .limit(1)
    )
