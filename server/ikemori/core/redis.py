"""The shared Redis client."""

from flask import Flask, current_app
from redis import Redis

from ikemori.core.settings import get_settings

REDIS_TIMEOUT_SECONDS = 5


def init_redis(app: Flask, redis_url: str) -> None:
    app.extensions["redis"] = Redis.from_url(
        redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )


def get_redis() -> Redis:
    client: Redis = current_app.extensions["redis"]
    return client


def build_redis_key(name: str) -> str:
    """Return `name` as a key or channel in this deployment's namespace."""
    return f"{get_settings().redis_key_prefix}:{name}"
