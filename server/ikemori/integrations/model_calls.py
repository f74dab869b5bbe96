"""Rate-limited model calls with validated results.

Each call first commits the current transaction, so that a slow model holds neither a row lock nor
a pooled connection. Rows that were read before the call may be gone after it.
"""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO
from typing import TypeVar
from uuid import UUID

from PIL import Image
from pydantic import ValidationError

from ikemori.core.blocking import run_blocking
from ikemori.core.database import db_session
from ikemori.core.rate_limits import consume_rate_limit
from ikemori.integrations.model import ModelClient, ModelError, ModelReply
from ikemori.integrations.prompts import ChatPrompt
from ikemori.integrations.services import get_services

MODEL_CALL_RATE = "60/hour"
MAX_IMAGE_PIXELS = 4096 * 4096

Reply = TypeVar("Reply", bound=ModelReply)
logger = logging.getLogger(__name__)


def request_reply(profile_id: UUID, prompt: ChatPrompt, reply_class: type[Reply]) -> Reply:
    with _start_call(profile_id) as client:
        reply_text = client.complete_chat(prompt, reply_class)
        try:
            return reply_class.model_validate_json(reply_text)
        except ValidationError as error:
            error_types = [item["type"] for item in error.errors()]
            message = f"The reply to prompt {prompt.name} is invalid: {error_types}"
            raise ModelError("modelFailed", message) from None


def request_generated_image(profile_id: UUID, instructions: str) -> bytes:
    """Return a PNG, JPEG or WebP file that is known to decode."""
    with _start_call(profile_id) as client:
        image = client.generate_image(instructions)
        return _validate_image(image)


def request_edited_image(profile_id: UUID, instructions: str, jpeg_image: bytes) -> bytes:
    """Return a PNG, JPEG or WebP file that is known to decode."""
    with _start_call(profile_id) as client:
        image = client.edit_image(instructions, jpeg_image)
        return _validate_image(image)


@contextmanager
def _start_call(profile_id: UUID) -> Iterator[ModelClient]:
    db_session.commit()
    consume_rate_limit(MODEL_CALL_RATE, "modelCalls", profile_id)
    try:
        yield get_services().model_client
    except ModelError as error:
        logger.warning("Model call failed with %s: %s", error.body.code, error)
        raise


def _validate_image(content: bytes) -> bytes:
    if not run_blocking(lambda: _is_decodable_image(content)):
        raise ModelError("modelFailed", f"The reply of {len(content)} bytes is not a usable image")
    return content


def _is_decodable_image(content: bytes) -> bool:
    try:
        with Image.open(BytesIO(content), formats=["PNG", "JPEG", "WEBP"]) as image:
            if image.width * image.height > MAX_IMAGE_PIXELS:
                return False
            image.load()
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError):
        return False
    return True
