from ikemori.core.feature import Feature
from ikemori.media import routes

FEATURE = Feature(blueprints=[routes.blueprint])
