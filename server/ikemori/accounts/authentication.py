"""Bearer authentication for routes."""

from typing import Any
from uuid import UUID

from flask import g, request
from flask_openapi3.blueprint import APIBlueprint

from ikemori.accounts.models import Profile
from ikemori.accounts.sessions import authenticate_token
from ikemori.core.api import create_public_blueprint


def create_authenticated_blueprint(name: str, import_name: str, **options: Any) -> APIBlueprint:
    """Create a blueprint whose routes answer 401 to a missing or refused token."""
    blueprint = create_public_blueprint(
        name, import_name, abp_security=[{"sessionToken": []}], **options
    )
    blueprint.before_request(_authenticate_request)
    return blueprint


def _authenticate_request() -> None:
    if request.method == "OPTIONS":
        return
    token = request.headers.get("Authorization", "").removeprefix("Bearer ")
    g.session_id, g.profile = authenticate_token(token)


def get_current_profile() -> Profile:
    profile: Profile = g.profile
    return profile


def get_current_session_id() -> UUID:
    session_id: UUID = g.session_id
    return session_id
