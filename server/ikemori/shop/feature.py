from ikemori.core.feature import Feature
from ikemori.shop import commands, routes

FEATURE = Feature(blueprints=[routes.blueprint], commands=[commands.shop_group])
