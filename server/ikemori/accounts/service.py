from uuid import UUID

from ikemori.accounts.models import Profile
from ikemori.accounts.schemas import ProfileChangedEvent, ProfileResponse, ProfileUpdate
from ikemori.accounts.sessions import revoke_sessions
from ikemori.core.database import db_session
from ikemori.core.realtime import emit_event_after_commit


def announce_profile_change(profile: Profile) -> None:
    """Send the current values of `profile` to its phones after the caller commits."""
    event = ProfileChangedEvent(profile=ProfileResponse.model_validate(profile))
    emit_event_after_commit(profile.id, event)


def update_profile(profile: Profile, changes: ProfileUpdate) -> Profile:
    for field_name, value in changes.model_dump(exclude_unset=True).items():
        setattr(profile, field_name, value)
    announce_profile_change(profile)
    db_session.commit()
    return profile


def sign_out(session_id: UUID) -> None:
    revoke_sessions([session_id])
    db_session.commit()
