from datetime import timedelta

from ikemori.core.feature import Feature
from ikemori.energy import commands, tasks

# The energy routes are in `devices`, because a change of settings switches equipment.
FEATURE = Feature(
    commands=[commands.prices_group],
    periodic_tasks={tasks.delete_old_prices: timedelta(days=1)},
)
