"""The readiness check for load balancers."""

from sqlalchemy import select

from ikemori.core.api import NO_CONTENT, NoContent, create_public_blueprint
from ikemori.core.database import db_session
from ikemori.core.redis import get_redis

blueprint = create_public_blueprint("health", __name__)

_SELECT_ONE = select(1)


@blueprint.get("/health", responses={204: None})
def check_health() -> NoContent:
    """Answer 204 if PostgreSQL and Redis respond, and 503 otherwise."""
    db_session.execute(_SELECT_ONE)
    get_redis().ping()
    return NO_CONTENT
