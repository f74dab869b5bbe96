from datetime import timedelta

from ikemori.alerts import routes, tasks
from ikemori.core.feature import Feature

FEATURE = Feature(
    blueprints=[routes.blueprint],
    periodic_tasks={tasks.deliver_due_alerts: timedelta(seconds=5)},
)
