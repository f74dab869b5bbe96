from ikemori.core.api import create_public_blueprint
from ikemori.shop import service
from ikemori.shop.schemas import ProductPage, ProductQuery

blueprint = create_public_blueprint("shop", __name__)


@blueprint.get("/products", responses={200: ProductPage})
def list_products(query: ProductQuery) -> ProductPage:
    """List the catalogue in the operator's order."""
    return service.list_products(query)
