from datetime import timedelta

from ikemori.core.feature import Feature
from ikemori.transfers import routes, tasks

FEATURE = Feature(
    blueprints=[routes.blueprint, routes.page_blueprint],
    periodic_tasks={tasks.expire_transfers: timedelta(hours=1)},
)
