"""How the fake model treats each account. Kept in Redis, where every web worker can read it."""

from datetime import timedelta
from typing import Literal, cast
from uuid import UUID

from ikemori.core.redis import build_redis_key, get_redis
from ikemori.core.schemas import RequestSchema


class ModelBehavior(RequestSchema):
    outcome: Literal["answer", "timeout", "refusal", "nonsense", "unavailable"] = "answer"
    delay_seconds: float = 0
    # A JSON object that replaces the canned reply to any chat prompt.
    reply: dict[str, object] | None = None


def set_model_behavior(profile_id: UUID, behavior: ModelBehavior) -> None:
    value = behavior.model_dump_json(by_alias=True)
    get_redis().set(_build_key(profile_id), value, ex=timedelta(days=1))


def get_model_behavior(profile_id: UUID) -> ModelBehavior:
    value = cast(bytes | None, get_redis().get(_build_key(profile_id)))
    return ModelBehavior.model_validate_json(value) if value else ModelBehavior()


def _build_key(profile_id: UUID) -> str:
    return build_redis_key(f"model-behavior:{profile_id}")
