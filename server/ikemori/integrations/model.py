"""The interface to a language and image model. Features call it through `model_calls`."""

from typing import Annotated, Literal, Protocol

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

from ikemori.core.errors import ApiError
from ikemori.core.schemas import STORABLE_TEXT_PATTERN
from ikemori.integrations.prompts import ChatPrompt

MODEL_TIMEOUT_SECONDS = 30
MAX_REPLY_TEXT_LENGTH = 8000

ModelErrorCode = Literal["modelUnavailable", "modelTimeout", "modelFailed"]
STATUS_BY_ERROR_CODE: dict[ModelErrorCode, int] = {
    "modelUnavailable": 503,
    "modelTimeout": 504,
    "modelFailed": 502,
}

ReplyText = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        min_length=1,
        max_length=MAX_REPLY_TEXT_LENGTH,
        pattern=STORABLE_TEXT_PATTERN,
    ),
]


class ModelError(ApiError):
    """No usable reply. `modelUnavailable` means no model is configured, so a retry cannot help."""

    def __init__(self, code: ModelErrorCode, message: str) -> None:
        super().__init__(STATUS_BY_ERROR_CODE[code], code, message)


class ModelReply(BaseModel):
    """The JSON object that a prompt asks for, with camelCase keys."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, allow_inf_nan=False)


class ModelClient(Protocol):
    """Each method raises `ModelError`, at the latest after `MODEL_TIMEOUT_SECONDS`."""

    def complete_chat(self, prompt: ChatPrompt, reply_class: type[ModelReply]) -> str:
        """Return the unvalidated JSON text of the reply."""

    def generate_image(self, instructions: str) -> bytes: ...

    def edit_image(self, instructions: str, jpeg_image: bytes) -> bytes: ...
