from datetime import timedelta

from ikemori.accounts import routes, tasks
from ikemori.core.feature import Feature

FEATURE = Feature(
    blueprints=[routes.public_blueprint, routes.blueprint],
    periodic_tasks={tasks.delete_expired_codes: timedelta(hours=1)},
)
