"""A push sender that records its messages in Redis, where every process can read them."""

import json
from datetime import timedelta
from typing import cast
from uuid import UUID

from ikemori.core.realtime import emit_event
from ikemori.core.redis import build_redis_key, get_redis
from ikemori.integrations.push import PushMessageEvent


class RecordingPushSender:
    def send(self, user_id: UUID, title: str, body: str, link: str | None = None) -> None:
        event = PushMessageEvent(title=title, body=body, link=link)
        key = build_redis_key(f"pushes:{user_id}")
        get_redis().lpush(key, event.model_dump_json())
        get_redis().expire(key, timedelta(days=1))
        emit_event(user_id, event)


def list_pushes(user_id: UUID) -> list[dict[str, str | None]]:
    """Return the `{title, body, link}` messages sent to `user_id`, newest first."""
    items = get_redis().lrange(build_redis_key(f"pushes:{user_id}"), 0, -1)
    return [json.loads(item) for item in cast(list[bytes], items)]
