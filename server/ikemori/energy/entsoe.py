"""Parses ENTSO-E day-ahead price documents (type A44)."""

import math
import re
from collections.abc import Iterator
from datetime import datetime, timedelta
from xml.etree.ElementTree import Element, ParseError

from defusedxml import DefusedXmlException
from defusedxml.ElementTree import fromstring

from ikemori.energy.prices import SLOT_DURATION, floor_to_slot
from ikemori.energy.schemas import AREA_CODE_PATTERN

SLOTS_BY_RESOLUTION = {"PT15M": 1, "PT30M": 2, "PT60M": 4}
MAX_PERIOD_DURATION = timedelta(days=366)
CLASSIFICATION_TAG = "classificationSequence_AttributeInstanceComponent.position"


class PriceDocumentError(ValueError):
    pass


def parse_price_document(content: bytes) -> dict[tuple[str, datetime], float]:
    """Return EUR per MWh by area code and the start of each 15-minute slot."""
    try:
        document = fromstring(content)
    except (ParseError, DefusedXmlException, LookupError, ValueError) as error:
        raise PriceDocumentError(f"the file is not readable XML: {error}") from None
    if reason := document.findtext("{*}Reason/{*}text"):
        raise PriceDocumentError(f"the document holds no prices: {reason}")
    _check_text(document, "type", "A44")
    prices: dict[tuple[str, datetime], float] = {}
    for series in document.iterfind("{*}TimeSeries"):
        # Germany and Austria publish a second auction as sequence 2.
        if series.findtext(f"{{*}}{CLASSIFICATION_TAG}", "1").strip() == "1":
            prices.update(_parse_series(series))
    if not prices:
        raise PriceDocumentError("the document has no TimeSeries of classification sequence 1")
    return prices


def _parse_series(series: Element) -> Iterator[tuple[tuple[str, datetime], float]]:
    _check_text(series, "currency_Unit.name", "EUR")
    _check_text(series, "price_Measure_Unit.name", "MWH")
    area_code = _get_text(series, "in_Domain.mRID")
    if not re.match(AREA_CODE_PATTERN, area_code):
        raise PriceDocumentError(f"in_Domain.mRID must be an EIC code, got {area_code!r}")
    repeats_omitted_positions = _get_text(series, "curveType") == "A03"
    for period in series.iterfind("{*}Period"):
        for starts_at, price in _parse_period(period, repeats_omitted_positions):
            yield (area_code, starts_at), price


def _parse_period(
    period: Element, repeats_omitted_positions: bool
) -> Iterator[tuple[datetime, float]]:
    start = _parse_instant(_get_text(period, "timeInterval/{*}start"))
    end = _parse_instant(_get_text(period, "timeInterval/{*}end"))
    if not timedelta() < end - start <= MAX_PERIOD_DURATION:
        raise PriceDocumentError(f"a Period must last at most a year, got {start} to {end}")
    resolution = _get_text(period, "resolution")
    if resolution not in SLOTS_BY_RESOLUTION:
        raise PriceDocumentError(f"resolution must be PT15M, PT30M or PT60M, got {resolution!r}")
    prices_by_position = dict(_parse_point(point) for point in period.iterfind("{*}Point"))
    price = None
    for slot_index in range((end - start) // SLOT_DURATION):
        position = slot_index // SLOTS_BY_RESOLUTION[resolution] + 1
        price = prices_by_position.get(position, price if repeats_omitted_positions else None)
        if price is not None:
            yield start + SLOT_DURATION * slot_index, price


def _parse_point(point: Element) -> tuple[int, float]:
    position, amount = _get_text(point, "position"), _get_text(point, "price.amount")
    message = f"a Point must hold numbers, got position {position!r} and price.amount {amount!r}"
    try:
        parsed_position, price = int(position), float(amount)
    except ValueError:
        raise PriceDocumentError(message) from None
    if not math.isfinite(price):
        raise PriceDocumentError(message)
    return parsed_position, price


def _parse_instant(text: str) -> datetime:
    message = f"a timeInterval bound must be a quarter hour with a UTC offset, got {text!r}"
    try:
        instant = datetime.fromisoformat(text)
    except ValueError:
        raise PriceDocumentError(message) from None
    if instant.tzinfo is None or instant != floor_to_slot(instant):
        raise PriceDocumentError(message)
    return floor_to_slot(instant)


def _get_text(element: Element, path: str) -> str:
    return element.findtext(f"{{*}}{path}", "").strip()


def _check_text(element: Element, tag: str, expected: str) -> None:
    if (actual := _get_text(element, tag)) != expected:
        raise PriceDocumentError(f"{tag} must be {expected}, got {actual!r}")
