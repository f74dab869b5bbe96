import json
import time
from collections import deque
from importlib import import_module

from dev.model.behavior import ModelBehavior, get_model_behavior
from dev.model.images import draw_koi, draw_on_backdrop
from ikemori.accounts.authentication import get_current_profile
from ikemori.core.blocking import run_blocking
from ikemori.integrations.model import ModelError, ModelReply
from ikemori.integrations.prompts import ChatPrompt

NONSENSE_REPLY = "Certainly! Here is a poem about the sea."


class FakeModelClient:
    def __init__(self) -> None:
        # The latest calls, oldest first, for tests to inspect.
        self.chat_prompts: deque[ChatPrompt] = deque(maxlen=100)
        self.image_instructions: deque[str] = deque(maxlen=100)

    def complete_chat(self, prompt: ChatPrompt, reply_class: type[ModelReply]) -> str:
        self.chat_prompts.append(prompt)
        behavior = _apply_behavior()
        if behavior.outcome == "nonsense":
            return NONSENSE_REPLY
        if behavior.reply is not None:
            return json.dumps(behavior.reply)
        return json.dumps(import_module(f"dev.model.replies.{prompt.name}").build_reply(prompt))

    def generate_image(self, instructions: str) -> bytes:
        self.image_instructions.append(instructions)
        if _apply_behavior().outcome == "nonsense":
            return NONSENSE_REPLY.encode()
        return run_blocking(lambda: draw_koi(instructions))

    def edit_image(self, instructions: str, jpeg_image: bytes) -> bytes:
        self.image_instructions.append(instructions)
        if _apply_behavior().outcome == "nonsense":
            return NONSENSE_REPLY.encode()
        return run_blocking(lambda: draw_on_backdrop(jpeg_image))


def _apply_behavior() -> ModelBehavior:
    """Wait and fail as set for the calling account, and return that setting."""
    behavior = get_model_behavior(get_current_profile().id)
    time.sleep(behavior.delay_seconds)
    if behavior.outcome == "timeout":
        raise ModelError("modelTimeout", "The fake model is set to outcome timeout")
    if behavior.outcome == "refusal":
        raise ModelError("modelFailed", "The fake model is set to outcome refusal")
    if behavior.outcome == "unavailable":
        raise ModelError("modelUnavailable", "The fake model is set to outcome unavailable")
    return behavior
