"""Keeps the sink's mail in Redis, where every web worker can read it."""

import json
from datetime import timedelta
from typing import cast

from dev.smtp_sink import ReceivedEmail
from ikemori.core.redis import build_redis_key, get_redis


def store_email(email: ReceivedEmail) -> None:
    key = build_redis_key(f"emails:{email.recipient}")
    get_redis().lpush(key, json.dumps({"subject": email.subject, "body": email.body}))
    get_redis().expire(key, timedelta(days=1))


def list_emails(recipient: str) -> list[dict[str, str]]:
    """Return the mail of `recipient`, newest first."""
    key = build_redis_key(f"emails:{recipient.strip().lower()}")
    return [json.loads(item) for item in cast(list[bytes], get_redis().lrange(key, 0, -1))]
