from ikemori.account_export import routes
from ikemori.core.feature import Feature

FEATURE = Feature(blueprints=[routes.blueprint])
