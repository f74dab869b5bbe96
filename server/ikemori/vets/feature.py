from ikemori.core.feature import Feature
from ikemori.vets import commands, routes

FEATURE = Feature(blueprints=[routes.blueprint], commands=[commands.vets_group])
