from uuid import UUID

from pydantic import Field

from ikemori.core.schemas import QuerySchema, ResponseSchema
from ikemori.shop.models import ProductCategory


class ProductQuery(QuerySchema):
    category: ProductCategory | None = None
    cursor: int = Field(default=0, ge=0, lt=2**31)


class ProductResponse(ResponseSchema):
    id: UUID
    category: ProductCategory
    name: str
    brand: str | None
    description: str | None
    price: int | None
    currency: str | None
    url: str
    image_url: str | None


class ProductPage(ResponseSchema):
    products: list[ProductResponse]
    next_cursor: int | None
