"""Prices, stored in minor units of their currency."""

import re
import unicodedata
from decimal import Decimal
from typing import Annotated

from babel import Locale
from babel.numbers import format_currency
from pydantic import AfterValidator, Field

from ikemori.core.translations import Language
from ikemori.reference_data import load_table

FRACTION_DIGITS: dict[str, int] = load_table("market_rules")["fractionDigits"]
MAX_PRICE: int = load_table("market_rules")["maxPrice"]
PRICE_PATTERN = re.compile(
    r"(?P<whole>\d+|[1-9]\d{0,2}(?P<group>[.,' ])\d{3}((?P=group)\d{3})*)"
    r"((?!(?P=group))[.,](?P<fraction>\d{1,2}))?",
    re.ASCII,
)


def _check_currency(currency: str) -> str:
    if currency not in FRACTION_DIGITS:
        raise ValueError(f"currency must be one of {', '.join(FRACTION_DIGITS)}")
    return currency


CurrencyCode = Annotated[str, AfterValidator(_check_currency)]
Price = Annotated[int, Field(ge=0, le=MAX_PRICE, description="In minor units of `currency`.")]


def format_price(price: int, currency: str, language: Language) -> str:
    """Format `price`, given in minor units. A whole amount has no decimals."""
    amount = Decimal(price).scaleb(-FRACTION_DIGITS[currency])
    if amount != amount.to_integral_value():
        return format_currency(amount, currency, locale=language)
    pattern = Locale.parse(language).currency_formats["standard"].pattern.replace(".00", "")
    return format_currency(amount, currency, pattern, locale=language, currency_digits=False)


def parse_price(text: str, currency: str) -> int:
    """Return `text` in minor units. The app's twin is lib/format/prices.ts.

    A separator before three digits groups them; before one or two it is decimal.
    """
    match = PRICE_PATTERN.fullmatch(unicodedata.normalize("NFKC", text).strip())
    if match is None:
        raise ValueError(f"price must be an amount such as 12.50 or 1,250, got {text!r}")
    whole = re.sub(r"\D", "", match["whole"])
    price = Decimal(f"{whole}.{match['fraction'] or 0}").scaleb(FRACTION_DIGITS[currency])
    if price != price.to_integral_value():
        raise ValueError(f"price must be a whole amount in {currency}, got {text!r}")
    if price > MAX_PRICE:
        raise ValueError(f"price must be at most {MAX_PRICE} minor units, got {text!r}")
    return int(price)
