from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from ikemori.core.database import Base

ProductCategory = Literal["food", "testKits", "care", "equipment"]


class Product(Base):
    __tablename__ = "products"
    __table_args__ = (Index(None, "category", "position"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The index of the product in the imported file, which is the order of the catalogue.
    position: Mapped[int] = mapped_column(unique=True)
    category: Mapped[ProductCategory]
    name: Mapped[str]
    brand: Mapped[str | None]
    description: Mapped[str | None]
    # In minor units of `currency`. Both are null when the price is not given.
    price: Mapped[int | None]
    currency: Mapped[str | None]
    url: Mapped[str]
    image_url: Mapped[str | None]
