from ikemori.core.feature import Feature
from ikemori.ponds.spreadsheet_import import routes as import_routes

FEATURE = Feature(blueprints=[import_routes.blueprint])
