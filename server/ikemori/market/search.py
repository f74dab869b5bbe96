"""The filtered, sorted and keyset-paginated market."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from ikemori.accounts.models import Profile
from ikemori.core.cursors import decode_cursor, encode_cursor
from ikemori.core.database import db_session
from ikemori.core.search_text import fold_text
from ikemori.koi.models import Koi
from ikemori.market.models import Listing
from ikemori.market.schemas import ListingPage, ListingQuery, ListingSort, ListingSummary
from ikemori.reference_data import load_table

PAGE_SIZE = 24
VARIETY_SEARCH_TERMS = {
    row["id"]: [row["name"], row["japaneseName"], row["japaneseReading"], *row["aliases"]]
    for row in load_table("varieties")
}
SUMMARY_COLUMNS = [
    getattr(Listing, name) for name in ListingSummary.model_fields if name != "thumbnail_url"
]


@dataclass(frozen=True)
class SortOrder:
    column: InstrumentedAttribute[Any]
    is_descending: bool
    parse_value: Callable[[str], Any]


SORT_ORDERS: dict[ListingSort, SortOrder] = {
    "newest": SortOrder(Listing.created_at, True, datetime.fromisoformat),
    "lowestPrice": SortOrder(Listing.price, False, int),
    "highestPrice": SortOrder(Listing.price, True, int),
    "longest": SortOrder(Listing.sort_length_cm, True, float),
}


def build_search_text(listing: Listing, koi: Koi) -> str:
    koi_terms = [koi.name, koi.breeder, *koi.traits, *VARIETY_SEARCH_TERMS[koi.variety]]
    return fold_text(" ".join(filter(None, [*koi_terms, listing.town, listing.description])))


def build_photo_url(listing_id: UUID, photo_id: UUID, size: str) -> str:
    return f"/listings/{listing_id}/photos/{photo_id}/{size}"


def build_summary_values(listing: Listing | Row[*tuple[Any, ...]]) -> dict[str, Any]:
    """Return the fields of a `ListingSummary`. A closed listing has no thumbnail."""
    values = {column.key: getattr(listing, column.key) for column in SUMMARY_COLUMNS}
    values["thumbnail_url"] = None
    if listing.status == "active" and listing.photo_ids:
        values["thumbnail_url"] = build_photo_url(listing.id, listing.photo_ids[0], "thumbnail")
    return values


@cache
def _build_page_statement(sort: ListingSort) -> Select[*tuple[Any, ...]]:
    order = SORT_ORDERS[sort]
    key_columns = [order.column, Listing.id]
    # Account deletion withdraws listings, so no join with profiles is needed to exclude them.
    return (
        select(*SUMMARY_COLUMNS, Listing.photo_ids, order.column.label("sort_value"))
        .where(Listing.status == "active")
        .order_by(*(column.desc() if order.is_descending else column for column in key_columns))
        .limit(PAGE_SIZE + 1)
    )


def search_listings(query: ListingQuery) -> ListingPage:
    order = SORT_ORDERS[query.sort]
    statement = _build_page_statement(query.sort)
    for condition in _build_conditions(query):
        statement = statement.where(condition)
    cursor_scope = f"listings:{query.sort}"
    if query.cursor:
        sort_value, listing_id = decode_cursor(cursor_scope, query.cursor)
        key = tuple_(order.column, Listing.id)
        last_key = (order.parse_value(sort_value), UUID(listing_id))
        statement = statement.where(key < last_key if order.is_descending else key > last_key)

    rows = db_session.execute(statement).all()
    next_cursor = None
    if len(rows) > PAGE_SIZE:
        last_row = rows[PAGE_SIZE - 1]
        next_cursor = encode_cursor(cursor_scope, last_row.sort_value, last_row.id)
    listings = [ListingSummary(**build_summary_values(row)) for row in rows[:PAGE_SIZE]]
    return ListingPage(listings=listings, next_cursor=next_cursor)


def _build_conditions(query: ListingQuery) -> Iterator[ColumnElement[bool]]:
    for word in fold_text(query.search).split():
        yield Listing.search_text.contains(word, autoescape=True)
    for name in ("variety", "sex", "currency", "country"):
        if value := getattr(query, name):
            yield getattr(Listing, name) == value
    for column, minimum, maximum in (
        (Listing.length_cm, query.min_length_cm, query.max_length_cm),
        (Listing.price, query.min_price, query.max_price),
    ):
        if minimum is not None:
            yield column >= minimum
        if maximum is not None:
            yield column <= maximum
    if query.storefront:
        seller_id = select(Profile.id).where(Profile.storefront_slug == query.storefront)
        yield Listing.seller_id == seller_id.scalar_subquery()
