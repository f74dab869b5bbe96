from flask import Blueprint, request
from sqlalchemy import select

from dev.model.behavior import ModelBehavior, set_model_behavior
from ikemori.accounts.models import Profile
from ikemori.core.api import NO_CONTENT, NoContent
from ikemori.core.database import db_session

blueprint = Blueprint("model", __name__)


@blueprint.put("/model")
def put_model_behavior() -> NoContent:
    """Set how the fake model treats the account `email`. The body is a `ModelBehavior`."""
    statement = select(Profile.id).where(Profile.email == request.args["email"])
    profile_id = db_session.execute(statement).scalar_one()
    set_model_behavior(profile_id, ModelBehavior.model_validate(request.get_json()))
    return NO_CONTENT
