import pytest

from ikemori.billing.tasks import update_subscriptions


@pytest.fixture
def run_periodic_task(app):
    def run_periodic_task():
        with app.app_context():
            update_subscriptions.run()

    return run_periodic_task
