from dataclasses import dataclass
from uuid import UUID

from flask import Flask
from flask.testing import FlaskClient

from ikemori.accounts.revisions import save_records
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
