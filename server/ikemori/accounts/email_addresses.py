from uuid import UUID

from sqlalchemy import select

from ikemori.accounts.models import Profile
from ikemori.core.database import get_engine


def find_email_address(profile_id: UUID) -> str | None:
    """Return the address of an active account, without leaving a transaction open."""
    statement = select(Profile.email).where(Profile.id == profile_id, Profile.deleted_at.is_(None))
    with get_engine().connect() as connection:
        return connection.scalar(statement)
