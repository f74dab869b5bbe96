from dev.demo import DEMO_EMAIL, seed_demo_account
from tests.support.accounts import open_session


def create_demo_keeper(app):
    """Return the demo account, which has records of every feature."""
    with app.app_context():
        seed_demo_account()
    return open_session(app, DEMO_EMAIL)
