from ikemori.advisor import routes
from ikemori.core.feature import Feature

FEATURE = Feature(blueprints=[routes.blueprint, routes.scan_blueprint])
