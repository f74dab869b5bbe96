"""A `ModelClient` for servers that speak the OpenAI HTTP protocol, such as llama.cpp or LocalAI."""

import re
from base64 import b64encode
from concurrent.futures import ThreadPoolExecutor
from typing import Any, TypeVar

import httpx
from pydantic import Base64Bytes, BaseModel, Field, HttpUrl, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from ikemori.integrations.model import MODEL_TIMEOUT_SECONDS, ModelError, ModelReply
from ikemori.integrations.prompts import ChatPrompt

IMAGE_SIZE = "1024x1024"
# Some chat templates put the opening <think> tag in the prompt, so only the closing one arrives.
REASONING_PATTERN = re.compile(r"\A.*</think>", re.DOTALL)
# Compiled into a sampling grammar, these keywords are slow or refused. The reply is validated here.
UNPORTABLE_SCHEMA_KEYWORDS = {"pattern", "minLength", "maxLength"}

Body = TypeVar("Body", bound=BaseModel)


class ModelSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    chat_model_url: HttpUrl | None = None
    chat_model_name: str | None = None
    chat_model_api_key: SecretStr | None = None
    image_model_url: HttpUrl | None = None
    image_model_name: str | None = None
    image_model_api_key: SecretStr | None = None


class ChatMessage(BaseModel):
    content: str


class ChatChoice(BaseModel):
    message: ChatMessage
    finish_reason: str | None = None


class ChatCompletion(BaseModel):
    choices: list[ChatChoice] = Field(min_length=1)


class EncodedImage(BaseModel):
    b64_json: Base64Bytes


class ImageList(BaseModel):
    data: list[EncodedImage] = Field(min_length=1)


class ModelEndpoint:
    """The base URL and credentials of one model server."""

    def __init__(self, url: HttpUrl | None, api_key: SecretStr | None, timeout_seconds: float):
        self._url = url
        self._headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        self._timeout_seconds = timeout_seconds
        self._ssl_context = httpx.create_ssl_context()

    def post_request(self, path: str, body_class: type[Body], **request_options: Any) -> Body:
        if self._url is None:
            raise ModelError("modelUnavailable", f"No model server is configured for {path}")
        try:
            response = self._send_request(path, request_options)
        except (TimeoutError, httpx.TimeoutException):
            raise ModelError("modelTimeout", f"{path} exceeded {self._timeout_seconds} s") from None
        except httpx.HTTPError as error:
            raise ModelError("modelFailed", f"{path} raised {type(error).__name__}") from error
        if not response.is_success:
            raise ModelError("modelFailed", f"{path} answered status {response.status_code}")
        try:
            return body_class.model_validate_json(response.content)
        except ValidationError:
            raise ModelError("modelFailed", f"{path} answered no {body_class.__name__}") from None

    def _send_request(self, path: str, request_options: dict[str, Any]) -> httpx.Response:
        # The timeout of httpx applies to each read, so a trickling response never reaches it.
        # Waiting on a future bounds the whole call, and closing the client aborts the request.
        executor = ThreadPoolExecutor(max_workers=1)
        with httpx.Client(
            base_url=str(self._url),
            headers=self._headers,
            timeout=self._timeout_seconds,
            verify=self._ssl_context,
        ) as client:
            future = executor.submit(client.post, path, **request_options)
            executor.shutdown(wait=False)
            return future.result(self._timeout_seconds)


class OpenAiCompatibleClient:
    def __init__(self, settings: ModelSettings, timeout_seconds: float = MODEL_TIMEOUT_SECONDS):
        self._chat = ModelEndpoint(
            settings.chat_model_url, settings.chat_model_api_key, timeout_seconds
        )
        self._images = ModelEndpoint(
            settings.image_model_url, settings.image_model_api_key, timeout_seconds
        )
        self._chat_options = _build_model_option(settings.chat_model_name)
        self._image_options = {
            **_build_model_option(settings.image_model_name),
            "size": IMAGE_SIZE,
            "response_format": "b64_json",
        }

    def complete_chat(self, prompt: ChatPrompt, reply_class: type[ModelReply]) -> str:
        schema = _remove_unportable_keywords(reply_class.model_json_schema())
        body = {
            **self._chat_options,
            "messages": [
                {"role": "system", "content": prompt.instructions},
                {"role": "user", "content": _build_user_content(prompt)},
            ],
            "response_format": {
                "type": "json_schema",
                "json_schema": {"name": prompt.name, "schema": schema},
            },
        }
        choice = self._chat.post_request("chat/completions", ChatCompletion, json=body).choices[0]
        if choice.finish_reason in ("length", "content_filter"):
            raise ModelError("modelFailed", f"finish_reason is {choice.finish_reason}")
        return REASONING_PATTERN.sub("", choice.message.content)

    def generate_image(self, instructions: str) -> bytes:
        body = {**self._image_options, "prompt": instructions}
        return (
            self._images.post_request("images/generations", ImageList, json=body).data[0].b64_json
        )

    def edit_image(self, instructions: str, jpeg_image: bytes) -> bytes:
        form = {**self._image_options, "prompt": instructions}
        files = {"image": ("photo.jpg", jpeg_image, "image/jpeg")}
        return (
            self._images.post_request("images/edits", ImageList, data=form, files=files)
            .data[0]
            .b64_json
        )


def _build_model_option(model_name: str | None) -> dict[str, str]:
    return {"model": model_name} if model_name else {}


def _build_user_content(prompt: ChatPrompt) -> str | list[dict[str, Any]]:
    if not prompt.jpeg_images:
        return prompt.serialize_data()
    data_uris = [
        f"data:image/jpeg;base64,{b64encode(image).decode()}" for image in prompt.jpeg_images
    ]
    return [
        {"type": "text", "text": prompt.serialize_data()},
        *({"type": "image_url", "image_url": {"url": data_uri}} for data_uri in data_uris),
    ]


def _remove_unportable_keywords(schema: Any) -> Any:
    if isinstance(schema, list):
        return [_remove_unportable_keywords(item) for item in schema]
    if not isinstance(schema, dict):
        return schema
    removed_keys = UNPORTABLE_SCHEMA_KEYWORDS if schema.get("type") == "string" else set()
    return {
        key: _remove_unportable_keywords(value)
        for key, value in schema.items()
        if key not in removed_keys
    }
