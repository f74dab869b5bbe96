"""The `{code, message, details}` error format and the handlers that produce it."""

import logging
from typing import Any

from flask import Flask, Response, current_app, request
from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from ikemori.core.schemas import ResponseSchema

logger = logging.getLogger(__name__)


class ErrorResponse(ResponseSchema):
    code: str
    message: str
    details: dict[str, Any]


class ApiError(Exception):
    """A refusal. The app translates `code`; `message` is for programmers."""

    def __init__(
        self, status: int, code: str, message: str, details: dict[str, Any] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.body = ErrorResponse(code=code, message=message, details=details or {})


class NotFoundError(ApiError):
    """The resource does not exist, or belongs to another account."""

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(404, "notFound", f"{resource_name} {resource_id} does not exist")


def convert_validation_error(error: ValidationError) -> ApiError:
    """Return a 422 whose `details.fields` maps each field path to its pydantic error type."""
    problems = [(".".join(map(str, item["loc"])) or "body", item) for item in error.errors()[:20]]
    message = "; ".join(
        f"{path}: {item['msg']}, got {item['input']!a:.60}" for path, item in problems
    )
    fields = {path: item["type"] for path, item in problems}
    return ApiError(422, "invalidInput", message, {"fields": fields})


def render_error(error: ApiError) -> Response:
    response = current_app.json.response(error.body.model_dump(mode="json"))
    return current_app.make_response((response, error.status))


def render_validation_error(error: ValidationError) -> Response:
    return render_error(convert_validation_error(error))


def _render_http_exception(error: HTTPException) -> Response:
    code = to_camel(error.name.lower().replace(" ", "_"))
    response = render_error(ApiError(error.code or 500, code, error.description or error.name))
    response.headers.extend(item for item in error.get_headers() if item[0] != "Content-Type")
    return response


def _render_body_too_large(_error: RequestEntityTooLarge) -> Response:
    message = f"The request body must be at most {request.max_content_length} bytes"
    details = {"limit": "bodyBytes", "max": request.max_content_length}
    return render_error(ApiError(413, "requestEntityTooLarge", message, details))


def _render_backend_outage(error: Exception) -> Response:
    logger.error("PostgreSQL or Redis is unavailable: %s", error)
    return render_error(ApiError(503, "serviceUnavailable", "PostgreSQL or Redis is unavailable"))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_error)
    app.register_error_handler(HTTPException, _render_http_exception)
    app.register_error_handler(RequestEntityTooLarge, _render_body_too_large)
    for error_class in (OperationalError, PoolTimeoutError, RedisError):
        app.register_error_handler(error_class, _render_backend_outage)
