"""Transfers as their sender or recipient sees them."""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, case, select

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

_PROFILE_ID = bindparam("profile_id", type_=Uuid)
_IS_OUTGOING = Transfer.from_id == _PROFILE_ID
_IS_SENDER_BLOCKED = has_blocked(_PROFILE_ID, Transfer.from_id)
_IS_INCOMING = (Transfer.to_email == bindparam("email")) & ~_IS_SENDER_BLOCKED
_OTHER_ID = case((_IS_OUTGOING, Transfer.to_id), else_=Transfer.from_id)
_SELECT_TRANSFER = (
    select(Transfer)
    .where(Transfer.id == bindparam("id"), _IS_OUTGOING | _IS_INCOMING)
    .execution_options(populate_existing=True)
)
_SELECT_SUMMARIES = (
    select(Transfer, Profile.display_name)
    .outerjoin(Profile, (Profile.id == _OTHER_ID) & Profile.deleted_at.is_(None))
    .where(_IS_OUTGOING | _IS_INCOMING)
    .order_by(Transfer.status != "pending", Transfer.created_at.desc())
    .limit(MAX_LISTED_TRANSFERS)
)
_SELECT_SUMMARY_BY_ID = _SELECT_SUMMARIES.where(Transfer.id == bindparam("id"))
_SELECT_KOI = select(Koi).filter_by(id=bindparam("id"))
_SELECT_COVER_PHOTO_ID = (
    select(Photo.id)
    .where(Photo.koi_id == bindparam("koi_id"), Photo.url.is_not(None))
    .order_by(Photo.id.is_distinct_from(bindparam("cover_photo_id")), Photo.taken_at.desc())
    .limit(1)
)


def get_transfer(transfer_id: UUID, profile: Profile) -> Transfer:
    """Load the current row of a transfer from or to `profile`, or raise a 404."""
    parameters = {"id": transfer_id, "profile_id": profile.id, "email": profile.email}
    transfer = db_session.scalar(_SELECT_TRANSFER, parameters)
    if transfer is None:
        raise NotFoundError("Transfer", transfer_id)
    return transfer


def list_transfers(profile: Profile) -> list[TransferResponse]:
    """Return the pending transfers first, then the latest closed ones."""
    rows = db_session.execute(_SELECT_SUMMARIES, {"profile_id": profile.id, "email": profile.email})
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
    parameters = {"id": transfer.id, "profile_id": profile.id, "email": profile.email}
    _transfer, other_name = db_session.execute(_SELECT_SUMMARY_BY_ID, parameters).one()
    detail = TransferDetail.model_validate(_summarize_transfer(transfer, profile.id, other_name))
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
    if transfer.status != "pending":
        return None
    return db_session.scalar(_SELECT_KOI, {"id": transfer.koi_id})


def _find_cover_photo_id(koi: Koi) -> UUID | None:
    parameters = {"koi_id": koi.id, "cover_photo_id": koi.cover_photo_id}
    return db_session.scalar(_SELECT_COVER_PHOTO_ID, parameters)
