from flask import Blueprint, request
from sqlalchemy import select

from dev.mailbox import list_emails
from ikemori.accounts.models import AccountSession, Profile
from ikemori.accounts.schemas import ProfileResponse
from ikemori.accounts.service import announce_profile_change
from ikemori.accounts.sessions import create_session_token, revoke_sessions
from ikemori.core.api import NO_CONTENT, NoContent
from ikemori.core.database import db_session

blueprint = Blueprint("accounts", __name__)


@blueprint.get("/emails")
def get_emails() -> list[dict[str, str]]:
    return list_emails(request.args["to"])


@blueprint.post("/sessions")
def create_session() -> dict[str, object]:
    """Sign in as `email` without a code. Other keys of the body set profile columns."""
    values = request.get_json()
    profile = db_session.scalar(select(Profile).where(Profile.email == values["email"]))
    profile = profile or Profile()
    for column_name, value in values.items():
        setattr(profile, column_name, value)
    db_session.add(profile)
    db_session.flush()
    token = create_session_token(profile)
    announce_profile_change(profile)
    db_session.commit()
    return {
        "token": token,
        "profile": ProfileResponse.model_validate(profile).model_dump(mode="json"),
    }


@blueprint.delete("/sessions")
def delete_sessions() -> NoContent:
    """Revoke every token of the account with the address `email`."""
    statement = select(AccountSession.id).join(Profile)
    session_ids = db_session.scalars(statement.where(Profile.email == request.args["email"]))
    revoke_sessions(session_ids.all())
    db_session.commit()
    return NO_CONTENT
