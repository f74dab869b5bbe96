"""Socket.IO events, delivered through Redis to whichever worker holds the socket."""

from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO
from gevent import monkey

from ikemori.core.database import run_after_commit
from ikemori.core.schemas import ResponseSchema
from ikemori.core.settings import Settings

# Event name -> payload schema. The OpenAPI export publishes it as the component `SocketEvents`.
SOCKET_EVENT_SCHEMAS: dict[str, type["SocketEvent"]] = {}


class SocketEvent(ResponseSchema):
    """The payload of an event. `RecordsChangedEvent` is sent as `recordsChanged`."""

    @classmethod
    def get_event_name(cls) -> str:
        name = cls.__name__.removesuffix("Event")
        return name[0].lower() + name[1:]

    @classmethod
    def __pydantic_init_subclass__(cls, **kwargs: object) -> None:
        SOCKET_EVENT_SCHEMAS[cls.get_event_name()] = cls


def init_realtime(app: Flask, settings: Settings) -> SocketIO:
    origins = settings.socket_origins
    return SocketIO(
        app,
        async_mode="gevent" if monkey.is_module_patched("socket") else "threading",
        message_queue=settings.redis_url,
        channel=f"{settings.redis_key_prefix}:socketio",
        transports=["websocket"],
        cors_allowed_origins="*" if origins == "*" else [settings.public_url, *origins],
    )


def get_socketio() -> SocketIO:
    socketio: SocketIO = current_app.extensions["socketio"]
    return socketio


def get_profile_room(profile_id: UUID) -> str:
    return f"profile:{profile_id}"


def emit_event(profile_id: UUID, event: SocketEvent) -> None:
    """Send `event` to every open socket of `profile_id`."""
    payload = event.model_dump(mode="json")
    get_socketio().emit(event.get_event_name(), payload, to=get_profile_room(profile_id))


def emit_event_after_commit(profile_id: UUID, event: SocketEvent) -> None:
    run_after_commit(lambda: emit_event(profile_id, event))
