from datetime import timedelta

from ikemori.core.feature import Feature
from ikemori.devices import commands, routes, sockets, tasks

FEATURE = Feature(
    blueprints=[routes.blueprint, sockets.blueprint],
    commands=[commands.devices_group],
    periodic_tasks={
        tasks.check_equipment: tasks.CHECK_INTERVAL,
        tasks.downsample_readings: timedelta(hours=1),
    },
)
