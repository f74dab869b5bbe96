"""Reads dates and times as people and spreadsheets write them in the five languages."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from functools import lru_cache
from typing import NamedTuple

from babel.dates import get_day_names, get_month_names

from ikemori.core.schemas import MIN_YEAR
from ikemori.ponds.spreadsheet_import.fields import CellError, DateOrder, normalize_text

LOCALES = ("en", "nb", "de", "nl")
MONTH_NUMBERS = {"sept": 9, "mrz": 3} | {
    spelling: number
    for locale in LOCALES
    for number, name in get_month_names("wide", locale=locale).items()
    for spelling in (
        name.lower(),
        name.lower()[:3],
        get_month_names("abbreviated", locale=locale)[number].lower().rstrip("."),
    )
}
IGNORED_WORDS = {"t", "st", "nd", "rd", "th", "of", "at", "kl", "um", "om", "uhr", "uur"} | {
    name.lower()[:length]
    for locale in LOCALES
    for name in get_day_names("wide", locale=locale).values()
    for length in (2, 3, None)
}

TIME_PATTERN = re.compile(
    r"(?P<period_ja>午前|午後)? ?(?<!\d)(?P<hour>\d{1,2})[:時](?P<minute>\d{1,2})分?"
    r"(?::?(?P<second>\d{2})秒?(?P<fraction>[.,]\d{1,9})?)?"
    r" ?(?P<period>[ap]\.?m\b\.?)? ?(?:(?P<utc>z\b|utc|gmt)?(?P<offset>[+-]\d{2}(?::?\d{2})?)?)",
    re.ASCII,
)
SERIAL_PATTERN = re.compile(r"[2-7]\d{4}([.,]\d+)?", re.ASCII)
DAY_FRACTION_PATTERN = re.compile(r"0[.,]\d{3,}", re.ASCII)
COMPACT_DATE_PATTERN = re.compile(r"((?:19|20)\d{2})(\d{2})(\d{2})", re.ASCII)
JAPANESE_DATE_PATTERN = re.compile(r"(?:(\d{4}|\d{2})年)? ?(\d{1,2})月 ?(\d{1,2})日", re.ASCII)
JAPANESE_WEEKDAY_PATTERN = re.compile(r"\(?[月火水木金土日]曜日?\)?|\([月火水木金土日]\)")
TOKEN_PATTERN = re.compile(r"[0-9]+|[^\W0-9_]+|[^\s./,\-()']")

# Day zero of the serial numbers that spreadsheets store for dates.
SERIAL_EPOCH = date(1899, 12, 30)
SECONDS_PER_DAY = 86_400
# Two-digit years from this one on are in the 20th century.
CENTURY_PIVOT = 70
LEAP_YEAR = 2000
MAX_CELL_LENGTH = 80


class DateParts(NamedTuple):
    year: int | None
    month: int
    day: int

    def is_valid(self) -> bool:
        try:
            date(LEAP_YEAR if self.year is None else self.year, self.month, self.day)
        except ValueError:
            return False
        return self.year is None or self.year >= MIN_YEAR


@dataclass(frozen=True, slots=True)
class DateCell:
    """The valid readings of a cell. The key None marks a reading that holds in every order."""

    readings: dict[DateOrder | None, DateParts]
    time_of_day: time | None = None


def parse_date_cell(cell: str) -> DateCell:
    """Return the readings of `cell`, of which there are none if it is not a date."""
    text = normalize_text(cell)
    if len(text) > MAX_CELL_LENGTH:
        return DateCell({})
    if SERIAL_PATTERN.fullmatch(text):
        return _parse_serial(float(text.replace(",", ".")))
    time_of_day = None
    if match := TIME_PATTERN.search(text):
        time_of_day = _build_time(match)
        if time_of_day is None:
            return DateCell({})
        text = f"{text[: match.start()]} {text[match.end() :]}"
    return DateCell(_list_valid_readings(text), time_of_day)


# The rows of one day share the result, which is most of the size of a `DateCell`.
@lru_cache
def _list_valid_readings(date_text: str) -> dict[DateOrder | None, DateParts]:
    readings = _list_readings(JAPANESE_WEEKDAY_PATTERN.sub("", date_text).strip())
    return {order: parts for order, parts in readings.items() if parts.is_valid()}


def parse_time_cell(cell: str) -> time | None:
    """Return the time in a column of its own, or None if `cell` is blank."""
    text = re.sub(r"^kl\.?|uhr$|uur$", "", normalize_text(cell)).strip()
    if not text:
        return None
    if DAY_FRACTION_PATTERN.fullmatch(text):
        return _convert_day_fraction(float(text.replace(",", ".")))
    # "14.30" is the Norwegian and Dutch spelling; "9 am" and "9時" have no minutes.
    text = re.sub(r"^(\d{1,2})\.(\d{2})$", r"\1:\2", text)
    text = re.sub(r"^(\d{1,2})(?:時$|(?= ?[ap]\.?m))", r"\1:00", text)
    match = TIME_PATTERN.fullmatch(text)
    time_of_day = _build_time(match) if match else None
    if time_of_day is None:
        raise CellError("invalidTime", "time", cell, "must be a time of day")
    return time_of_day


def detect_date_order(cells: Iterable[DateCell], orders: Sequence[DateOrder]) -> DateOrder | None:
    """Return the only one of `orders` in which every date of the column is valid."""
    remaining_orders = set(orders)
    for cell in cells:
        if valid_orders := cell.readings.keys() & set(orders):
            remaining_orders &= valid_orders
    return remaining_orders.pop() if len(remaining_orders) == 1 else None


def list_distinct_readings(cell: DateCell, orders: Sequence[DateOrder]) -> set[DateParts]:
    return {parts for order, parts in cell.readings.items() if order is None or order in orders}


def resolve_date(text: str, cell: DateCell, orders: Sequence[DateOrder], year: int | None) -> date:
    """Return the one date that `cell` can mean in `orders`. `year` fills in a missing one."""
    if not text.strip():
        raise CellError("missingDate", "takenAt", text, "is required")
    readings = list_distinct_readings(cell, orders)
    if not readings:
        raise CellError("invalidDate", "takenAt", text, "must be a date")
    if len(readings) > 1:
        raise CellError("ambiguousDate", "takenAt", text, "needs options.dateOrder")
    parts = readings.pop()
    full_year = parts.year or year
    if full_year is None:
        raise CellError("missingYear", "takenAt", text, "needs options.year")
    try:
        return date(full_year, parts.month, parts.day)
    except ValueError:
        raise CellError("invalidDate", "takenAt", text, f"must exist in {full_year}") from None


def _parse_serial(serial: float) -> DateCell:
    day = SERIAL_EPOCH + timedelta(days=int(serial))
    time_of_day = _convert_day_fraction(serial % 1) if serial % 1 else None
    return DateCell({None: DateParts(day.year, day.month, day.day)}, time_of_day)


def _convert_day_fraction(fraction: float) -> time:
    minutes, second = divmod(min(round(fraction * SECONDS_PER_DAY), SECONDS_PER_DAY - 1), 60)
    return time(minutes // 60, minutes % 60, second)


def _build_time(match: re.Match[str]) -> time | None:
    hour = int(match["hour"])
    if period := match["period"] or match["period_ja"]:
        if hour > 12:
            return None
        hour = hour % 12 + (12 if period.startswith(("p", "午後")) else 0)
    clock = (
        f"{hour:02}:{int(match['minute']):02}:{match['second'] or '00'}{match['fraction'] or ''}"
    )
    try:
        return time.fromisoformat(clock + (match["offset"] or ("Z" if match["utc"] else "")))
    except ValueError:
        return None


def _list_readings(text: str) -> dict[DateOrder | None, DateParts]:
    if match := COMPACT_DATE_PATTERN.fullmatch(text) or JAPANESE_DATE_PATTERN.fullmatch(text):
        return {None: _build_parts(match[1], match[2], match[3])}
    tokens = TOKEN_PATTERN.findall(text)
    numbers = [token for token in tokens if token.isascii() and token.isdigit()]
    words = [token for token in tokens if token not in numbers and token not in IGNORED_WORDS]
    if any(len(number) not in (1, 2, 4) for number in numbers):
        return {}
    if not words:
        return _list_numeric_readings(numbers)
    if len(words) == 1 and words[0] in MONTH_NUMBERS:
        return _list_named_month_readings(numbers, str(MONTH_NUMBERS[words[0]]))
    return {}


def _list_numeric_readings(numbers: list[str]) -> dict[DateOrder | None, DateParts]:
    match numbers:
        case [year, month, day] if len(year) == 4:
            return {None: _build_parts(year, month, day)}
        case [first, second, third]:
            return {
                "dayFirst": _build_parts(third, second, first),
                "monthFirst": _build_parts(third, first, second),
                "yearFirst": _build_parts(first, second, third),
            }
        case [first, second]:
            return {
                "dayFirst": _build_parts(None, second, first),
                "monthFirst": _build_parts(None, first, second),
                "yearFirst": _build_parts(None, first, second),
            }
    return {}


def _list_named_month_readings(numbers: list[str], month: str) -> dict[DateOrder | None, DateParts]:
    match numbers:
        case [day]:
            return {None: _build_parts(None, month, day)}
        case [year, day] if len(year) == 4:
            return {None: _build_parts(year, month, day)}
        case [day, year]:
            return {None: _build_parts(year, month, day)}
    return {}


def _build_parts(year: str | None, month: str, day: str) -> DateParts:
    return DateParts(None if year is None else _expand_year(year), int(month), int(day))


def _expand_year(digits: str) -> int:
    year = int(digits)
    if len(digits) != 2:
        return year
    return year + (1900 if year >= CENTURY_PIVOT else 2000)


def format_spreadsheet_datetime(value: datetime) -> str:
    """Return `value` as text. A spreadsheet stores a date without a time as midnight."""
    return value.date().isoformat() if value.time() == time() else value.isoformat(sep=" ")
