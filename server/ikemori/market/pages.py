"""The pages that share links open for people without the app."""

from functools import partial
from typing import Any
from uuid import UUID

from babel.dates import format_skeleton
from babel.numbers import format_decimal
from flask import Blueprint, Response, request, url_for
from pydantic import ValidationError

from ikemori.core.errors import ApiError
from ikemori.core.pages import get_page_language, render_missing_page, render_page
from ikemori.koi.varieties import get_variety_name
from ikemori.market.countries import get_country_name
from ikemori.market.details import describe_listing
from ikemori.market.growth_chart import build_growth_chart
from ikemori.market.prices import format_price
from ikemori.market.schemas import ListingQuery
from ikemori.market.search import search_listings
from ikemori.market.storefronts import get_public_name, get_storefront

blueprint = Blueprint("market_pages", __name__)


@blueprint.get("/l/<listing_id>")
def show_listing(listing_id: str) -> Response:
    try:
        listing = describe_listing(UUID(listing_id))
    except (ApiError, ValueError):
        return render_missing_page("market:listingGoneTitle", "market:listingGoneText")
    chart = build_growth_chart(listing.measurements)
    return _render_market_page("market/listing.html", listing=listing, chart=chart)


@blueprint.get("/s/<slug>")
def show_storefront(slug: str) -> Response:
    try:
        query = ListingQuery(storefront=slug.lower(), cursor=request.args.get("cursor"))
        storefront = get_storefront(slug.lower())
        page = search_listings(query)
    except (ApiError, ValidationError):
        return render_missing_page("market:storefrontGoneTitle", "market:storefrontGoneText")
    return _render_market_page("market/storefront.html", storefront=storefront, page=page)


def _render_market_page(template_name: str, **context: Any) -> Response:
    language = get_page_language()
    return render_page(
        template_name,
        get_variety_name=partial(get_variety_name, language=language),
        format_price=partial(format_price, language=language),
        format_length=lambda length_cm: f"{format_decimal(length_cm, '0.#', language)} cm",
        format_month=partial(format_skeleton, "yMMM", locale=language),
        get_country_name=partial(get_country_name, language=language),
        get_public_name=partial(get_public_name, language=language),
        get_artwork_path=lambda variety: url_for("pages.static", filename=f"koi/{variety}.jpg"),
        **context,
    )
