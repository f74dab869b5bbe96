"""Authenticates Socket.IO connections and joins each to the room of its account."""

from datetime import timedelta

from flask import request, session
from flask_socketio import ConnectionRefusedError as SocketRefusedError
from flask_socketio import SocketIO, join_room

from ikemori.accounts.sessions import authenticate_token, get_socket_set_key
from ikemori.core.errors import ApiError
from ikemori.core.realtime import get_profile_room
from ikemori.core.redis import get_redis

# Bounds the ids that a killed worker leaves behind. Phones reconnect far more often than this.
SOCKET_SET_LIFETIME = timedelta(days=30)


def register_socket_handlers(socketio: SocketIO) -> None:
    socketio.on_event("connect", _accept_socket)
    socketio.on_event("disconnect", _unregister_socket)


def _get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]
    return socket_id


def _accept_socket(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session_id, profile = authenticate_token(str(token))
    except ApiError as error:
        raise SocketRefusedError(error.body.code) from None
    key = get_socket_set_key(session_id)
    session["socket_set_key"] = key
    get_redis().sadd(key, _get_socket_id())
    get_redis().expire(key, SOCKET_SET_LIFETIME)
    join_room(get_profile_room(profile.id))


def _unregister_socket(_reason: object = None) -> None:
    if key := session.get("socket_set_key"):
        get_redis().srem(key, _get_socket_id())
