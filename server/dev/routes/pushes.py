from flask import Blueprint, request
from sqlalchemy import select

from dev.push import list_pushes
from ikemori.accounts.models import Profile
from ikemori.core.database import db_session

blueprint = Blueprint("pushes", __name__)


@blueprint.get("/pushes")
def get_pushes() -> list[dict[str, str | None]]:
    """Return the push messages of the account with the address `to`, newest first."""
    profile_id = db_session.scalar(select(Profile.id).where(Profile.email == request.args["to"]))
    return list_pushes(profile_id) if profile_id else []
