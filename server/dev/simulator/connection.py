"""Connects one simulated device to the server, and reconnects until it is stopped."""

import json
import random
import threading
import time
from contextlib import closing, suppress
from http import HTTPStatus

from websocket import (
    WebSocket,
    WebSocketBadStatusException,
    WebSocketException,
    WebSocketTimeoutException,
    create_connection,
)

from dev.simulator.controller import ControllerFirmware
from dev.simulator.hardware import Firmware

CONNECT_TIMEOUT_SECONDS = 30
# Shorter than the protocol's limits, so that a restarted development server is found quickly.
MIN_BACKOFF_SECONDS, MAX_BACKOFF_SECONDS = 2, 10
STABLE_CONNECTION_SECONDS = 60
FLOOD_FRAME_COUNT = 1000


class SimulatedConnection(threading.Thread):
    def __init__(
        self, firmware: Firmware, base_url: str, secret: str, tick_seconds: float = 0.2
    ) -> None:
        super().__init__(daemon=True)
        self.firmware = firmware
        self._socket_url = base_url.replace("http", "ws", 1)
        self._secret = secret
        self._tick_seconds = tick_seconds
        self._is_stopping = threading.Event()

    def stop(self) -> None:
        self._is_stopping.set()

    def run(self) -> None:
        backoff_seconds = MIN_BACKOFF_SECONDS
        while not self._is_stopping.is_set():
            if "offline" in self.firmware.faults or not self._run_connection():
                backoff_seconds = MIN_BACKOFF_SECONDS
            self.firmware.handle_disconnect()
            self._run_disconnected(random.uniform(backoff_seconds / 2, backoff_seconds))
            backoff_seconds = min(2 * backoff_seconds, MAX_BACKOFF_SECONDS)

    def send_message(self, socket: WebSocket, message: dict[str, object]) -> None:
        socket.send(json.dumps(message))

    def _run_connection(self) -> bool:
        """Connect and serve until the connection ends. Return whether to keep backing off."""
        started_at = time.monotonic()
        try:
            with closing(self._open_socket()) as socket:
                self._exchange_frames(socket)
        except WebSocketBadStatusException as error:
            # An unpaired device keeps the shortest delay, because a keeper may be pairing it.
            return error.status_code != HTTPStatus.FORBIDDEN
        except (WebSocketException, OSError):
            pass
        return time.monotonic() - started_at < STABLE_CONNECTION_SECONDS

    def _run_disconnected(self, duration_seconds: float) -> None:
        retry_at = time.monotonic() + duration_seconds
        while (remaining_seconds := retry_at - time.monotonic()) > 0:
            if self._is_stopping.wait(min(self._tick_seconds, remaining_seconds)):
                return
            self.firmware.run_timers()
            self.firmware.outbox.clear()

    def _open_socket(self) -> WebSocket:
        if isinstance(self.firmware, ControllerFirmware):
            header = {"Authorization": f"Bearer {self._secret}"}
            url = f"{self._socket_url}/controller"
            return create_connection(url, CONNECT_TIMEOUT_SECONDS, header=header)
        url = f"{self._socket_url}/plug/{self._secret}"
        return create_connection(url, CONNECT_TIMEOUT_SECONDS, subprotocols=["json-rpc"])

    def _exchange_frames(self, socket: WebSocket) -> None:
        socket.settimeout(self._tick_seconds)
        self.firmware.handle_connect()
        while not self._is_stopping.is_set() and "offline" not in self.firmware.faults:
            self._send_outbox(socket)
            with suppress(WebSocketTimeoutException):
                if not (frame := socket.recv()):
                    return
                if "silent" not in self.firmware.faults:
                    self.firmware.handle_frame(str(frame))
            self.firmware.run_timers()

    def _send_outbox(self, socket: WebSocket) -> None:
        messages, self.firmware.outbox = self.firmware.outbox, []
        faults = self.firmware.faults
        if "malformed" in faults:
            socket.send('{"type": "report", "channels"')
        if "flooding" in faults:
            messages *= FLOOD_FRAME_COUNT
        if "silent" not in faults:
            for message in messages:
                self.send_message(socket, message)
