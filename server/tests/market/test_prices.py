import json
from pathlib import Path

import pytest

from ikemori.market.prices import format_price, parse_price

VECTORS = json.loads((Path(__file__).parents[1] / "vectors" / "prices.json").read_bytes())


@pytest.mark.parametrize(("text", "currency", "expected_price"), VECTORS["accepted"])
def test_parse_price_returns_minor_units(text, currency, expected_price):
    assert parse_price(text, currency) == expected_price


@pytest.mark.parametrize(("text", "currency"), VECTORS["rejected"])
def test_parse_price_rejects_other_text(text, currency):
    with pytest.raises(ValueError, match="price must be"):
        parse_price(text, currency)


@pytest.mark.parametrize(
    ("price", "currency", "language", "expected_text"),
    [
        (125000, "EUR", "en", "€1,250"),
        (1250, "EUR", "de", "12,50\xa0€"),
        (1250, "JPY", "ja", "￥1,250"),
    ],
)
def test_format_price_shows_decimals_only_when_needed(price, currency, language, expected_text):
    assert format_price(price, currency, language) == expected_text
