from dataclasses import dataclass
from uuid import UUID

from flask import Flask
from flask.testing import FlaskClient
from sqlalchemy import select

from ikemori.accounts.models import Profile
from ikemori.accounts.revisions import save_records
from ikemori.accounts.sessions import create_session_token
from ikemori.core.database import db_session


@dataclass
class Keeper:
    """A signed-in account and a client that sends its token."""

    app: Flask
    id: UUID
    email: str
    token: str
    client: FlaskClient

    def add_record(self, record):
        """Store a synced record directly, bypassing the rules of the API."""
        with self.app.app_context():
            save_records(self.id, [record])
            db_session.commit()
        return record


def open_session(app, email):
    """Sign in to the existing account of `email`, as a phone would."""
    with app.app_context():
        profile = db_session.scalar(select(Profile).filter_by(email=email))
        token = create_session_token(profile)
        db_session.commit()
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return Keeper(app, profile.id, email, token, client)
