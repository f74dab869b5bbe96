"""Reads the operator's CSV or xlsx file of products."""

import re
from typing import Annotated, get_args

from babel.numbers import get_currency_symbol
from pydantic import BaseModel, BeforeValidator, HttpUrl, UrlConstraints, ValidationError
from pydantic_core import ErrorDetails

from ikemori.core.errors import ApiError
from ikemori.core.schemas import Name, Note
from ikemori.market.prices import CurrencyCode, parse_price
from ikemori.ponds.spreadsheet_import.files import Table, read_table
from ikemori.shop.models import Product, ProductCategory

REQUIRED_COLUMNS = ("name", "category", "url")
# With legacy encodings among the candidates, accented UTF-8 can be taken for one of them.
ENCODINGS = ["utf_8", "utf_16"]
MAX_REPORTED_ERRORS = 20


class CatalogueError(ValueError):
    pass


def _normalize_label(label: str) -> str:
    """Make `Image URL`, `image_url` and `imageUrl` equal."""
    return re.sub(r"[\W_]", "", label.casefold())


def _match_category(label: str) -> str:
    names: tuple[str, ...] = get_args(ProductCategory)
    categories = {_normalize_label(name): name for name in names}
    return categories.get(_normalize_label(label), label)


class ProductRow(BaseModel):
    name: Name
    category: Annotated[ProductCategory, BeforeValidator(_match_category)]
    url: HttpUrl
    brand: Name | None = None
    description: Note | None = None
    price: str | None = None
    currency: Annotated[CurrencyCode, BeforeValidator(str.upper)] | None = None
    # Phones refuse to load images over plain HTTP.
    image_url: Annotated[HttpUrl, UrlConstraints(allowed_schemes=["https"])] | None = None


FIELD_NAMES = {_normalize_label(name): name for name in ProductRow.model_fields}


def read_catalogue(content: bytes) -> list[Product]:
    """Return the products in `content`, or raise `CatalogueError` naming each faulty line."""
    try:
        table = read_table(content, sheet_index=0, encodings=ENCODINGS)
    except ApiError as error:
        raise CatalogueError(f"{error.body.message}. Save it as CSV UTF-8 or xlsx.") from None
    header_index, field_names = _find_header(table)
    products, errors = [], []
    for row in table.rows[header_index + 1 :]:
        try:
            products.append(_build_product(_parse_row(field_names, row.cells), table))
        except ValidationError as error:
            errors += [f"line {row.line}: {_describe_problem(item)}" for item in error.errors()]
        except ValueError as error:
            errors.append(f"line {row.line}: {error}")
    if errors:
        raise CatalogueError("\n".join(errors[:MAX_REPORTED_ERRORS]))
    return products


def _describe_problem(problem: ErrorDetails) -> str:
    if problem["type"] == "missing":
        return f"{problem['loc'][0]} is empty"
    return f"{problem['loc'][0]}: {problem['msg']}, got {problem['input']!r:.60}"


def _find_header(table: Table) -> tuple[int, list[str | None]]:
    """Return the index of the header row, and the field of each column or None to ignore it."""
    for index, row in enumerate(table.rows):
        field_names = [FIELD_NAMES.get(_normalize_label(cell)) for cell in row.cells]
        if set(REQUIRED_COLUMNS) <= set(field_names):
            return index, field_names
    raise CatalogueError(f"No header row has the columns {', '.join(REQUIRED_COLUMNS)}")


def _parse_row(field_names: list[str | None], cells: list[str]) -> ProductRow:
    if "".join(cells[len(field_names) :]).strip():
        raise ValueError(f"expected {len(field_names)} cells, got {len(cells)}; quote any commas")
    values = zip(field_names, map(str.strip, cells), strict=False)
    return ProductRow.model_validate({name: value for name, value in values if name and value})


def _build_product(row: ProductRow, table: Table) -> Product:
    product = Product(**row.model_dump(mode="json", exclude={"price", "currency"}))
    if row.price is None:
        return product
    if row.currency is None:
        raise ValueError(f"currency is empty, but price is {row.price!r}")
    # In a number cell of a workbook the point is decimal, so it must not be read as grouping.
    if not table.is_delimited_text and re.search(r"\.\d{3,}$", row.price):
        raise ValueError(f"price must have at most two decimals, got {row.price}")
    amount = row.price.replace(get_currency_symbol(row.currency, "en"), "")
    product.price = parse_price(amount.replace(row.currency, ""), row.currency)
    product.currency = row.currency
    return product
