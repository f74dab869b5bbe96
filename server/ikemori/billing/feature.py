from datetime import timedelta

from ikemori.billing import commands, routes, tasks
from ikemori.core.feature import Feature

FEATURE = Feature(
    blueprints=[routes.blueprint, routes.public_blueprint],
    commands=[commands.plans_group],
    periodic_tasks={tasks.update_subscriptions: timedelta(minutes=10)},
)
