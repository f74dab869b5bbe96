"""Limits the concurrent work of the gateway sockets in one worker process."""

import threading
from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager

from ikemori.core.database import db_session
from ikemori.core.errors import ApiError

# The rest of the engine's 20 connections stay available to HTTP requests.
MAX_DATABASE_SESSIONS = 6
# Handshakes share the database queue, so they slow down when connected gateways fill it.
MAX_HANDSHAKES = 2
# Below a controller's connect timeout of 30 s, so that no handshake runs for a peer that has left.
HANDSHAKE_WAIT_TIMEOUT_SECONDS = 20


class FifoSemaphore:
    """Grants slots in order of arrival. `threading.Semaphore` lets a new caller overtake."""

    def __init__(self, slot_count: int) -> None:
        self._lock = threading.Lock()
        self._free_slot_count = slot_count
        self._waiters: deque[threading.Event] = deque()

    @property
    def waiter_count(self) -> int:
        return len(self._waiters)

    def acquire(self, timeout_seconds: float | None = None) -> bool:
        """Take a slot. Return False if none was granted within `timeout_seconds`."""
        with self._lock:
            if self._free_slot_count:
                self._free_slot_count -= 1
                return True
            granted = threading.Event()
            self._waiters.append(granted)
        granted.wait(timeout_seconds)
        with self._lock:
            if not granted.is_set():
                self._waiters.remove(granted)
            return granted.is_set()

    def release(self) -> None:
        with self._lock:
            if self._waiters:
                self._waiters.popleft().set()
            else:
                self._free_slot_count += 1


database_slots = FifoSemaphore(MAX_DATABASE_SESSIONS)
handshake_slots = FifoSemaphore(MAX_HANDSHAKES)


@contextmanager
def hold_database_slot() -> Iterator[None]:
    """Wait without a timeout for a slot, and close `db_session` before releasing it.

    The block must not write to a gateway's socket: a peer that stops reading would keep the slot.
    """
    database_slots.acquire()
    try:
        yield
    finally:
        try:
            db_session.close()
        finally:
            database_slots.release()


@contextmanager
def hold_handshake_slot(timeout_seconds: float | None) -> Iterator[None]:
    """Wait for a slot to open or close a session, and raise a 503 after `timeout_seconds`."""
    if not handshake_slots.acquire(timeout_seconds):
        message = f"No handshake slot became free within {timeout_seconds} s"
        raise ApiError(503, "serviceUnavailable", message)
    try:
        yield
    finally:
        handshake_slots.release()
