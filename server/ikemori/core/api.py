"""The Flask application class and the blueprint factory that describe routes in OpenAPI."""

from typing import Any

from flask import Response
from flask.json.provider import DefaultJSONProvider
from flask_openapi3.blueprint import APIBlueprint
from flask_openapi3.models.info import Info
from flask_openapi3.models.tag import Tag
from flask_openapi3.openapi import OpenAPI
from pydantic import BaseModel
from pydantic_core import from_json

from ikemori.core.errors import ErrorResponse, render_validation_error

MAX_JSON_BODY_BYTES = 2 * 1024 * 1024
NO_CONTENT = ("", 204)
NoContent = tuple[str, int]


class StrictJsonProvider(DefaultJSONProvider):
    """Refuses lone surrogates, NaN and deep nesting, which the standard parser lets through."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s, allow_inf_nan=False)


class ApiApplication(OpenAPI):
    """A Flask application whose routes may return a pydantic schema."""

    json_provider_class = StrictJsonProvider

    def __init__(self) -> None:
        super().__init__(
            "ikemori",
            info=Info(title="Ikemori API", version="1.0.0"),
            security_schemes={"sessionToken": {"type": "http", "scheme": "bearer"}},
            validation_error_model=ErrorResponse,
            validation_error_callback=render_validation_error,
            doc_ui=False,
            static_folder=None,
        )
        # An upload route raises the limit for itself through `request.max_content_length`.
        self.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BODY_BYTES

    def make_response(self, rv: Any) -> Response:
        if isinstance(rv, BaseModel):
            return Response(rv.model_dump_json(), mimetype="application/json")
        return super().make_response(rv)


def create_public_blueprint(name: str, import_name: str, **options: Any) -> APIBlueprint:
    """Create a blueprint whose routes are open to guests."""
    return APIBlueprint(
        name,
        import_name,
        abp_tags=[Tag(name=name)],
        abp_responses={422: ErrorResponse, "default": ErrorResponse},
        operation_id_callback=lambda name, **_route: name,
        **options,
    )
