from ikemori.core.feature import Feature
from ikemori.studio import pages, routes

FEATURE = Feature(blueprints=[routes.blueprint, pages.blueprint])
