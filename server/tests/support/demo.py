from sqlalchemy import select

from dev.demo import DEMO_EMAIL, seed_demo_account
from ikemori.accounts.models import Profile
from ikemori.accounts.sessions import create_session_token
from ikemori.core.database import db_session
from tests.support.accounts import Keeper


def open_session(app, email):
    """Sign in to the existing account of `email`, as another phone would."""
    with app.app_context():
        profile = db_session.scalar(select(Profile).filter_by(email=email))
        token = create_session_token(profile)
        db_session.commit()
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return Keeper(app, profile.id, email, token, client)


def create_demo_keeper(app):
    """Return the demo account, which has records of every feature."""
    with app.app_context():
        seed_demo_account()
    return open_session(app, DEMO_EMAIL)
