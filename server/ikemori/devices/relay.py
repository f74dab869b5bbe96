"""Carries messages through Redis to the worker that holds a gateway's socket."""

import logging
import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager
from queue import Queue
from typing import Annotated, Literal
from uuid import UUID, uuid4

from flask import current_app
from pydantic import BaseModel, Field
from redis import Redis, RedisError
from redis.client import PubSub

from ikemori.core.database import run_after_commit
from ikemori.core.errors import ApiError
from ikemori.core.redis import build_redis_key, get_redis
from ikemori.devices.models import Gateway
from ikemori.devices.protocol import Command, Configure

logger = logging.getLogger(__name__)

PING_TIMEOUT_SECONDS = 4
POLL_TIMEOUT_SECONDS = 1


class Ping(BaseModel):
    """Asks for a push to the Redis list `reply_key` once the hardware has answered."""

    type: Literal["ping"] = "ping"
    reply_key: str


class Disconnect(BaseModel):
    type: Literal["disconnect"] = "disconnect"


RelayMessage = Configure | Command | Ping | Disconnect


class ConnectionQueue(Queue[RelayMessage | str | bytes | None]):
    """The queue of one connection: relayed messages, its own frames, and None at its end."""


class Envelope(BaseModel):
    connection_id: UUID
    message: Annotated[RelayMessage, Field(discriminator="type")]


def send_after_commit(gateway: Gateway, message: RelayMessage) -> None:
    """Send `message` on the current connection of `gateway`. Without one it is dropped."""
    connection_id, worker_channel = gateway.connection_id, gateway.worker_channel
    if connection_id and worker_channel:
        envelope = Envelope(connection_id=connection_id, message=message)
        run_after_commit(lambda: get_redis().publish(worker_channel, envelope.model_dump_json()))


def check_reachable(gateway: Gateway) -> None:
    """Raise a 409 unless the hardware answers now. A power cut leaves its socket looking open."""
    if gateway.connection_id and gateway.worker_channel:
        ping = Ping(reply_key=build_redis_key(f"devices:ping:{uuid4()}"))
        envelope = Envelope(connection_id=gateway.connection_id, message=ping)
        receiver_count = get_redis().publish(gateway.worker_channel, envelope.model_dump_json())
        if receiver_count and get_redis().blpop([ping.reply_key], PING_TIMEOUT_SECONDS):
            return
    raise ApiError(409, "deviceOffline", f"gateway {gateway.id} does not answer")


def answer_ping(ping: Ping) -> None:
    pipeline = get_redis().pipeline()
    pipeline.rpush(ping.reply_key, 1)
    pipeline.expire(ping.reply_key, PING_TIMEOUT_SECONDS)
    pipeline.execute()


class RelayListener:
    """Receives the messages for the connections of this process, on one Redis subscription."""

    def __init__(self, redis: Redis, channel: str) -> None:
        self._channel = channel
        self._queues: dict[UUID, ConnectionQueue] = {}
        subscription = redis.pubsub()
        subscription.subscribe(channel)
        # The confirmation proves that no later message can be missed.
        subscription.get_message(timeout=PING_TIMEOUT_SECONDS)
        threading.Thread(target=self._dispatch_messages, args=(subscription,), daemon=True).start()

    @contextmanager
    def register_queue(self, connection_id: UUID, queue: ConnectionQueue) -> Iterator[str]:
        """Deliver the messages for `connection_id` to `queue`, and yield the Redis channel."""
        self._queues[connection_id] = queue
        try:
            yield self._channel
        finally:
            del self._queues[connection_id]

    def _dispatch_messages(self, subscription: PubSub) -> None:
        while True:
            try:
                item = subscription.get_message(True, timeout=POLL_TIMEOUT_SECONDS)
            except RedisError as error:
                # The next call reconnects and subscribes again.
                logger.warning("Device relay lost Redis: %s", error)
                time.sleep(POLL_TIMEOUT_SECONDS)
                continue
            if item:
                envelope = Envelope.model_validate_json(item["data"])
                if queue := self._queues.get(envelope.connection_id):
                    queue.put(envelope.message)


_listener_lock = threading.Lock()


def get_relay_listener() -> RelayListener:
    """Return the listener of this process, which starts with its first connection."""
    with _listener_lock:
        if "relay_listener" not in current_app.extensions:
            channel = build_redis_key(f"devices:worker:{uuid4()}")
            current_app.extensions["relay_listener"] = RelayListener(get_redis(), channel)
    listener: RelayListener = current_app.extensions["relay_listener"]
    return listener
