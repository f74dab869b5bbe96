from collections.abc import Sequence

from sqlalchemy import bindparam, delete, select

from ikemori.core.database import db_session
from ikemori.shop.models import Product
from ikemori.shop.schemas import ProductPage, ProductQuery

PAGE_SIZE = 40

_SELECT_PAGE = (
    select(Product)
    .where(Product.position >= bindparam("cursor"))
    .order_by(Product.position)
    .limit(PAGE_SIZE + 1)
)


def list_products(query: ProductQuery) -> ProductPage:
    statement = _SELECT_PAGE
    if query.category:
        statement = statement.where(Product.category == query.category)
    products = db_session.scalars(statement, {"cursor": query.cursor}).all()
    next_cursor = products[PAGE_SIZE].position if len(products) > PAGE_SIZE else None
    return ProductPage.model_validate(
        {"products": products[:PAGE_SIZE], "next_cursor": next_cursor}
    )


def replace_catalogue(products: Sequence[Product]) -> None:
    """Make `products`, in their order, the whole catalogue. The caller commits."""
    db_session.execute(delete(Product))
    for position, product in enumerate(products):
        product.position = position
    db_session.add_all(products)
