"""Deletion has two steps: the request closes the account, and a periodic task purges its data."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from ikemori.accounts.models import AccountSession, DeletedAccount, Profile, SignInCode
from ikemori.accounts.sessions import revoke_sessions
from ikemori.core.database import db_session, get_current_time
from ikemori.devices.pairing import release_account_devices
from ikemori.media.storage import delete_owner_images
from ikemori.transfers.closing import close_market_activity

# Longer than any request, so none that began before the deletion can write after the purge.
PURGE_DELAY = timedelta(minutes=10)


def close_account(profile: Profile) -> None:
    """Sign `profile` out everywhere, hide it from other users and release its email address."""
    # This waits for a concurrent sign-in, which locks the code, so its session is revoked below.
    db_session.execute(delete(SignInCode).where(SignInCode.email == profile.email))
    # This also locks the profile.
    close_market_activity(profile)
    release_account_devices(profile.id)
    profile.deleted_at = get_current_time()
    profile.email = f"{profile.id}@deleted.invalid"
    profile.display_name = None
    db_session.execute(insert(DeletedAccount).values(id=profile.id).on_conflict_do_nothing())
    session_ids = select(AccountSession.id).where(AccountSession.profile_id == profile.id)
    revoke_sessions(db_session.scalars(session_ids).all())
    db_session.commit()


def list_purgeable_profile_ids() -> list[UUID]:
    cutoff = get_current_time() - PURGE_DELAY
    return list(db_session.scalars(select(Profile.id).where(Profile.deleted_at <= cutoff)))


def purge_account(profile_id: UUID) -> None:
    """Delete the media and, through the cascading foreign keys, every row of a closed account."""
    # Files go first: while the profile row exists, the next run retries a failed purge.
    delete_owner_images(profile_id)
    db_session.execute(delete(Profile).where(Profile.id == profile_id))
    db_session.commit()
