from flask import request

from ikemori.accounts import service, sign_in
from ikemori.accounts.authentication import (
    create_authenticated_blueprint,
    get_current_profile,
    get_current_session_id,
)
from ikemori.accounts.schemas import (
    CodeRequest,
    ProfileResponse,
    ProfileUpdate,
    SessionResponse,
    VerifyRequest,
)
from ikemori.core.api import NO_CONTENT, NoContent, create_public_blueprint
from ikemori.core.rate_limits import consume_rate_limit
from ikemori.core.settings import get_settings

public_blueprint = create_public_blueprint("sign_in", __name__)
blueprint = create_authenticated_blueprint("accounts", __name__)


@public_blueprint.post("/auth/code", responses={204: None})
def request_code(body: CodeRequest) -> NoContent:
    """Email a sign-in code, whether or not the address has an account."""
    rate = f"{get_settings().sign_in_codes_per_ip_per_hour}/hour"
    consume_rate_limit(rate, "signInCodesPerIp", request.remote_addr)
    sign_in.send_sign_in_code(body.email, body.language)
    return NO_CONTENT


@public_blueprint.post("/auth/verify", responses={200: SessionResponse})
def verify_code(body: VerifyRequest) -> SessionResponse:
    """Exchange a sign-in code for a session token."""
    token, profile = sign_in.verify_sign_in_code(body.email, body.code, body.language)
    return SessionResponse(token=token, profile=ProfileResponse.model_validate(profile))


@blueprint.post("/auth/logout", responses={204: None})
def sign_out() -> NoContent:
    """Revoke the token and close its sockets."""
    service.sign_out(get_current_session_id())
    return NO_CONTENT


@blueprint.get("/profile", responses={200: ProfileResponse})
def get_profile() -> ProfileResponse:
    """Return the caller's profile."""
    return ProfileResponse.model_validate(get_current_profile())


@blueprint.patch("/profile", responses={200: ProfileResponse})
def update_profile(body: ProfileUpdate) -> ProfileResponse:
    """Change the display name, language or units."""
    return ProfileResponse.model_validate(service.update_profile(get_current_profile(), body))
