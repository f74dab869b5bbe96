import pytest

from ikemori.account_deletion.service import PURGE_DELAY
from ikemori.account_deletion.tasks import purge_closed_accounts
from ikemori.core.database import get_current_time


@pytest.fixture
def run_purge(app, time_machine):
    """Run the periodic task as it would run once the purge delay has passed."""

    def run_purge():
        time_machine.move_to(get_current_time() + PURGE_DELAY)
        with app.app_context():
            purge_closed_accounts.run()

    return run_purge
