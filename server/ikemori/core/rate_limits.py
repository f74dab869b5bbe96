"""Rate limits, counted in Redis so that they hold across workers."""

from flask import Flask, current_app
from limits import parse
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter

from ikemori.core.errors import ApiError
from ikemori.core.settings import Settings


def init_rate_limits(app: Flask, settings: Settings) -> None:
    storage = RedisStorage(
        settings.redis_url,
        connection_pool=app.extensions["redis"].connection_pool,
        key_prefix=f"{settings.redis_key_prefix}:limits",
    )
    app.extensions["rate_limiter"] = MovingWindowRateLimiter(storage)


def consume_rate_limit(rate: str, limit_name: str, subject: object) -> None:
    """Count one use by `subject`, or raise a 429 if `rate` (such as "60/hour") is used up."""
    if not _get_limiter().hit(parse(rate), limit_name, str(subject)):
        raise _create_limit_error(rate, limit_name)


def check_rate_limit(rate: str, limit_name: str, subject: object) -> None:
    """Raise a 429 if `subject` has used up `rate`, without counting a use."""
    if not _get_limiter().test(parse(rate), limit_name, str(subject)):
        raise _create_limit_error(rate, limit_name)


def _get_limiter() -> MovingWindowRateLimiter:
    limiter: MovingWindowRateLimiter = current_app.extensions["rate_limiter"]
    return limiter


def _create_limit_error(rate: str, limit_name: str) -> ApiError:
    details = {"limit": limit_name, "rate": rate}
    return ApiError(429, "tooManyRequests", f"{limit_name} is limited to {rate}", details)
