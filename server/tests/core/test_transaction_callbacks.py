from unittest.mock import Mock

import pytest
from sqlalchemy import select
from sqlalchemy.exc import DBAPIError

from ikemori.core.database import db_session, run_after_rollback


@pytest.fixture
def rollback_callback(app):
    """A callback that is registered in an open transaction."""
    callback = Mock()
    with app.app_context():
        db_session.execute(select(1))
        run_after_rollback(callback)
        yield callback


def test_rollback_callback_runs_when_the_session_closes_uncommitted(rollback_callback):
    db_session.close()

    rollback_callback.assert_called_once()


def test_rollback_callback_does_not_run_after_a_commit(rollback_callback):
    db_session.commit()

    rollback_callback.assert_not_called()


def test_rollback_callback_does_not_run_after_a_commit_of_unknown_outcome(rollback_callback):
    db_session.connection().connection.driver_connection.close()

    with pytest.raises(DBAPIError):
        db_session.commit()
    db_session.close()

    rollback_callback.assert_not_called()
