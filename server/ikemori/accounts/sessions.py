"""Session tokens: issuing, checking and revoking them."""

from collections.abc import Sequence
from functools import partial
from typing import cast
from uuid import UUID

from itsdangerous import BadData
from sqlalchemy import bindparam, delete, select

from ikemori.accounts.models import AccountSession, DeletedAccount, Profile
from ikemori.core.database import db_session, run_after_commit
from ikemori.core.errors import ApiError
from ikemori.core.realtime import get_socketio
from ikemori.core.redis import build_redis_key, get_redis
from ikemori.core.signing import get_signed_serializer

TOKEN_SALT = "session"
SELECT_SESSION_PROFILE = (
    select(Profile).join(AccountSession).where(AccountSession.id == bindparam("session_id"))
)


def create_session_token(profile: Profile) -> str:
    """Add a session for `profile` and return its token. The caller commits."""
    account_session = AccountSession(profile_id=profile.id)
    db_session.add(account_session)
    db_session.flush()
    return get_signed_serializer(TOKEN_SALT).dumps([account_session.id.hex, profile.id.hex])


def authenticate_token(token: str) -> tuple[UUID, Profile]:
    """Return the session id and profile of `token`, or raise a 401."""
    try:
        session_id, profile_id = map(UUID, get_signed_serializer(TOKEN_SALT).loads(token))
    except BadData:
        raise ApiError(401, "invalidToken", "The bearer token is missing or malformed") from None
    if profile := db_session.scalar(SELECT_SESSION_PROFILE, {"session_id": session_id}):
        return session_id, profile
    if db_session.get(DeletedAccount, profile_id):
        raise ApiError(401, "accountDeleted", f"Profile {profile_id} was deleted")
    raise ApiError(401, "invalidToken", f"Session {session_id} was revoked")


def get_socket_set_key(session_id: UUID) -> str:
    """Return the key of the Redis set that holds the socket ids of `session_id`."""
    return build_redis_key(f"session-sockets:{session_id}")


def revoke_sessions(session_ids: Sequence[UUID]) -> None:
    """Delete the sessions and close their sockets after the caller commits."""
    db_session.execute(delete(AccountSession).where(AccountSession.id.in_(session_ids)))
    for session_id in session_ids:
        run_after_commit(partial(_disconnect_sockets, session_id))


def _disconnect_sockets(session_id: UUID) -> None:
    key = get_socket_set_key(session_id)
    for socket_id in cast(set[bytes], get_redis().smembers(key)):
        # The manager publishes the request, so it reaches the worker that holds the socket.
        get_socketio().server.manager.disconnect(socket_id.decode(), "/")
    get_redis().delete(key)
