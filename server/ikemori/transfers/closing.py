"""Ending transfers without a handover: on request, by expiry, or as an effect of other changes."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select

from ikemori.accounts.models import Profile
from ikemori.accounts.revisions import lock_profiles, save_records
from ikemori.core.database import db_session, get_current_time
from ikemori.core.realtime import emit_event_after_commit
from ikemori.inbox.threads import delete_account_threads
from ikemori.koi.models import Koi
from ikemori.market.models import Listing
from ikemori.market.service import find_koi_listing, withdraw_listings
from ikemori.transfers.models import Transfer, TransferStatus
from ikemori.transfers.schemas import TransfersChangedEvent

SELECT_PENDING = select(Transfer).where(Transfer.status == "pending")


def announce_transfer(transfer: Transfer) -> None:
    """Tell the phones of both sides, after commit, that `transfer` changed."""
    is_party = (Profile.id == transfer.from_id) | (Profile.email == transfer.to_email)
    for profile_id in db_session.scalars(select(Profile.id).where(is_party)):
        emit_event_after_commit(profile_id, TransfersChangedEvent())


def close_transfer(transfer: Transfer, status: TransferStatus) -> None:
    """End a pending transfer and release its koi. The caller holds the sender's row lock."""
    transfer.status = status
    koi = db_session.get_one(Koi, transfer.koi_id)
    koi.status = "listed" if find_koi_listing(koi.id) else "active"
    save_records(koi.owner_id, [koi])
    announce_transfer(transfer)


def expire_transfers() -> None:
    expired = SELECT_PENDING.where(Transfer.expires_at <= get_current_time())
    for sender_id in set(db_session.scalars(expired.with_only_columns(Transfer.from_id))):
        lock_profiles(sender_id)
        for transfer in db_session.scalars(expired.where(Transfer.from_id == sender_id)).all():
            close_transfer(transfer, "expired")
        db_session.commit()


def close_koi_offers(koi_ids: Collection[UUID]) -> None:
    """Withdraw the listings and cancel the transfers of koi that died or are being deleted.

    The caller holds their owner's row lock, writes their status and commits.
    """
    withdraw_listings(Listing.koi_id.in_(koi_ids))
    for transfer in db_session.scalars(SELECT_PENDING.where(Transfer.koi_id.in_(koi_ids))).all():
        transfer.status = "cancelled"
        announce_transfer(transfer)


def close_market_activity(profile: Profile) -> None:
    """Withdraw the listings, delete the threads and end the transfers of a deleted account.

    Call it before taking any profile lock or changing `profile.email`. The caller commits.
    """
    is_incoming = Transfer.to_email == profile.email
    pending = SELECT_PENDING.where(is_incoming | (Transfer.from_id == profile.id))
    lock_profiles(profile.id, *db_session.scalars(pending.with_only_columns(Transfer.from_id)))
    withdraw_listings(Listing.seller_id == profile.id)
    delete_account_threads(profile.id)
    for transfer in db_session.scalars(pending).all():
        close_transfer(transfer, "cancelled")
    # These rows belong to their senders, so no cascade would remove the address in them.
    db_session.execute(delete(Transfer).where(is_incoming))
