from ikemori.core.feature import Feature
from ikemori.sync import commands, routes

FEATURE = Feature(blueprints=[routes.blueprint], commands=[commands.rotate_sync_epoch])
