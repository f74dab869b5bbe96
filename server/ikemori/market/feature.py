from ikemori.core.feature import Feature
from ikemori.market import commands, pages, routes

FEATURE = Feature(
    blueprints=[routes.public_blueprint, routes.blueprint, pages.blueprint],
    commands=[commands.listings_group],
)
