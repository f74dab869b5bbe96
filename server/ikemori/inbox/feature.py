from ikemori.core.feature import Feature
from ikemori.inbox import commands, routes

FEATURE = Feature(blueprints=[routes.blueprint], commands=[commands.reports_group])
