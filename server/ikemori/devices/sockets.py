"""The raw WebSocket routes that controllers and plugs connect to."""

import logging
import socket
import threading
import time
from collections.abc import Callable
from contextlib import ExitStack, suppress
from queue import Empty
from typing import Any, NoReturn

from flask import Blueprint, Response, request
from simple_websocket import ConnectionClosed, Server

from ikemori.core.errors import ApiError, NotFoundError
from ikemori.devices.admission import (
    HANDSHAKE_WAIT_TIMEOUT_SECONDS,
    hold_database_slot,
    hold_handshake_slot,
)
from ikemori.devices.credentials import authenticate_gateway
from ikemori.devices.gateway_session import GatewaySession
from ikemori.devices.models import GatewayKind
from ikemori.devices.relay import ConnectionQueue, Disconnect, get_relay_listener

logger = logging.getLogger(__name__)
blueprint = Blueprint("device_sockets", __name__)

POLL_INTERVAL_SECONDS = 60
SILENCE_TIMEOUT_SECONDS = 180
# Lets the hardware act on the fallback commands that precede a disconnect.
CLOSE_DELAY_SECONDS = 1
MAX_FRAME_BYTES = 16 * 1024
RATE_WINDOW_SECONDS = 10
MAX_FRAMES_PER_WINDOW = 200
MAX_BYTES_PER_WINDOW = 256 * 1024
CLOSE_NORMAL, CLOSE_POLICY_VIOLATION, CLOSE_INTERNAL_ERROR = 1000, 1008, 1011


@blueprint.route("/controller", websocket=True)
def connect_controller() -> Response:
    secret = request.headers.get("Authorization", "").removeprefix("Bearer ")
    return _serve_gateway("controller", secret)


@blueprint.route("/plug/<secret>", websocket=True)
def connect_plug(secret: str) -> Response:
    return _serve_gateway("plug", secret)


class RateWindow:
    def __init__(self, limit: int) -> None:
        self._limit = limit
        self._started_at = time.monotonic()
        self._total = 0

    def try_consume(self, amount: int) -> bool:
        if time.monotonic() - self._started_at > RATE_WINDOW_SECONDS:
            self._started_at, self._total = time.monotonic(), 0
        self._total += amount
        return self._total <= self._limit


class RateLimitedSocket:
    """Fails past a byte rate, because simple-websocket buffers whatever a peer sends."""

    def __init__(self, connection: socket.socket) -> None:
        connection.settimeout(SILENCE_TIMEOUT_SECONDS)
        self._connection = connection
        self._byte_rate = RateWindow(MAX_BYTES_PER_WINDOW)
        self.sendall = connection.sendall

    def recv(self, size: int) -> bytes:
        data = self._connection.recv(size)
        if not self._byte_rate.try_consume(len(data)):
            raise OSError(f"more than {MAX_BYTES_PER_WINDOW} bytes in {RATE_WINDOW_SECONDS} s")
        return data

    def close(self) -> None:
        """Unblock a pending `recv`. gunicorn closes the descriptor."""
        with suppress(OSError):
            self._connection.shutdown(socket.SHUT_RDWR)


class FinishedSocketResponse(Response):
    def __call__(self, *_arguments: Any) -> NoReturn:
        # gunicorn's signal that the application took the socket over and no response follows.
        raise StopIteration


def _serve_gateway(kind: GatewayKind, secret: str) -> Response:
    with ExitStack() as handshake:
        handshake.enter_context(hold_handshake_slot(HANDSHAKE_WAIT_TIMEOUT_SECONDS))
        with hold_database_slot():
            gateway = authenticate_gateway(kind, secret)
        connection = RateLimitedSocket(request.environ["gunicorn.socket"])
        websocket = _accept_websocket(connection)
        session = GatewaySession(gateway, websocket.send)
        close_code = _run_session(session, websocket, end_handshake=handshake.close)
    with suppress(ConnectionClosed, OSError):
        websocket.close(close_code)
    connection.close()
    _close_session(session)
    return FinishedSocketResponse()


def _accept_websocket(connection: RateLimitedSocket) -> Server:
    try:
        return Server.accept(
            request.environ | {"gunicorn.socket": connection},
            subprotocols=["json-rpc"],
            max_message_size=MAX_FRAME_BYTES,
            # The secret authenticates the peer. No cookie does, so its origin is irrelevant.
            cors_allowed_origins=["*"],
        )
    except Exception as error:
        # wsproto's and simple-websocket's handshake errors share no base class.
        raise ApiError(400, "badRequest", f"WebSocket handshake failed: {error!r}") from None


def _close_session(session: GatewaySession) -> None:
    try:
        # A mass disconnect must not fill the database queue ahead of the connected gateways.
        with hold_handshake_slot(timeout_seconds=None):
            session.close()
    except NotFoundError:
        pass
    except Exception:
        logger.exception("Gateway %s could not be marked offline", session.gateway_id)


def _run_session(
    session: GatewaySession, websocket: Server, end_handshake: Callable[[], None]
) -> int:
    """Serve the connection until it ends, and return its close code.

    No exception may escape, because Flask would log the path, which holds a plug's secret.
    """
    queue = ConnectionQueue()
    try:
        with get_relay_listener().register_queue(session.connection_id, queue) as worker_channel:
            session.open(worker_channel)
            end_handshake()
            threading.Thread(target=_read_frames, args=(websocket, queue), daemon=True).start()
            _process_queue(session, queue)
    except (ConnectionClosed, OSError, NotFoundError):
        pass
    except ValueError as error:
        logger.warning("Gateway %s broke the protocol: %.200r", session.gateway_id, error)
        return CLOSE_POLICY_VIOLATION
    except Exception:
        logger.exception("Connection of gateway %s failed", session.gateway_id)
        return CLOSE_INTERNAL_ERROR
    return CLOSE_NORMAL


def _read_frames(websocket: Server, queue: ConnectionQueue) -> None:
    with suppress(ConnectionClosed):
        while True:
            queue.put(websocket.receive() or "")
    queue.put(None)


def _process_queue(session: GatewaySession, queue: ConnectionQueue) -> None:
    frame_rate = RateWindow(MAX_FRAMES_PER_WINDOW)
    next_poll_at = time.monotonic()
    while True:
        if time.monotonic() >= next_poll_at:
            next_poll_at = time.monotonic() + POLL_INTERVAL_SECONDS
            session.poll_plug()
        try:
            item = queue.get(timeout=max(next_poll_at - time.monotonic(), 0))
        except Empty:
            continue
        if item is None:
            return
        if isinstance(item, Disconnect):
            time.sleep(CLOSE_DELAY_SECONDS)
            return
        if not isinstance(item, str | bytes):
            session.handle_message(item)
        elif frame_rate.try_consume(1):
            session.handle_frame(item)
        else:
            raise ValueError(f"more than {MAX_FRAMES_PER_WINDOW} frames in {RATE_WINDOW_SECONDS} s")
