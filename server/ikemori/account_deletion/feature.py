from datetime import timedelta

from ikemori.account_deletion import routes, tasks
from ikemori.core.feature import Feature

FEATURE = Feature(
    blueprints=[routes.blueprint],
    periodic_tasks={tasks.purge_closed_accounts: timedelta(minutes=10)},
)
