"""Reads the water values and the note of a row, in metric units."""

import re
from collections.abc import Iterable
from functools import cache
from statistics import median

from ikemori.core.schemas import TEXT_LIMITS
from ikemori.ponds.spreadsheet_import.fields import (
    CellError,
    Unit,
    compile_word_pattern,
    normalize_text,
)
from ikemori.ponds.water_rules import WaterParameter
from ikemori.reference_data import load_table

PPM_PER_DH = 17.848
FREEZING_POINT_F = 32
CONVERTED_DIGITS = 4

# The factor from each accepted unit to the field's own, which is listed first.
UNIT_FACTORS: dict[WaterParameter, dict[Unit, float]] = {
    "tempC": {"celsius": 1, "fahrenheit": 5 / 9},
    "pH": {},
    "ammoniaMgL": {"mgL": 1, "ppb": 0.001},
    # The ratio of the molar masses of the ion and of nitrogen.
    "nitriteMgL": {"mgL": 1, "mgLAsNitrogen": 46.005 / 14.007, "ppb": 0.001},
    "nitrateMgL": {"mgL": 1, "mgLAsNitrogen": 62.004 / 14.007, "ppb": 0.001},
    # KH in mmol/L is acid capacity, one equivalent per mole. GH counts divalent ions.
    "khDh": {"dh": 1, "ppm": 1 / PPM_PER_DH, "fh": 10 / PPM_PER_DH, "mmolL": 2.804, "meqL": 2.804},
    "ghDh": {"dh": 1, "ppm": 1 / PPM_PER_DH, "fh": 10 / PPM_PER_DH, "mmolL": 5.608, "meqL": 2.804},
}

# The first match wins, so "NO3-N (mg/l)" is nitrogen and "dKH (ppm)" is ppm.
UNIT_PATTERNS: dict[Unit, str] = {
    "celsius": r"°? ?c|celsius|deg ?c|摂氏",
    "fahrenheit": r"°? ?f|fahrenheit|deg ?f|華氏",
    "mgLAsNitrogen": r"n|nitrogen|\w*(stickstoff|stikstof)|態窒素",
    "ppb": r"ppb|[μu]g ?/? ?l",
    "mgL": r"mg ?/? ?l|ppm",
    "ppm": r"ppm|mg ?/? ?l|caco3",
    "fh": r"°? ?fh|° ?f",
    "mmolL": r"mmol( ?/? ?l)?",
    "meqL": r"(meq|mval)( ?/? ?l)?",
    "dh": r"°? ?d[kg]?h|° ?[dkg]h?",
}
UNIT_EXPRESSIONS = {unit: compile_word_pattern(pattern) for unit, pattern in UNIT_PATTERNS.items()}

# A column without a unit whose median is above this is probably in °F or ppm.
MAX_USUAL_MEDIANS: dict[WaterParameter, float] = {"tempC": 35, "khDh": 25, "ghDh": 35}

NUMBER_PATTERN = re.compile(
    r"([-+]?(?:[0-9]+[.,]?[0-9]*|[.,][0-9]+)(?:e[-+]?[0-9]+)?)\s*(.*)", re.S
)
NOT_MEASURED_TEXTS = {"", "-", "--", "–", "—", "ー", "n/a", "na", "n.v.t.", "k.a.", "未測定"}
# The apostrophe that keeps a spreadsheet from running a cell as a formula.
FORMULA_GUARD_PATTERN = re.compile(r"^'(?='*[=+\-@\t\r])")


def find_unit(field: WaterParameter, normalized_text: str) -> Unit | None:
    """Return the unit of `field` that a header mentions."""
    for unit, expression in UNIT_EXPRESSIONS.items():
        if unit in UNIT_FACTORS[field] and expression.search(normalized_text):
            return unit
    return None


def get_metric_unit(field: WaterParameter) -> Unit | None:
    return next(iter(UNIT_FACTORS[field]), None)


def parse_plain_number(cell: str) -> float | None:
    """Return the number in `cell`, or None if it holds anything else, such as a unit."""
    match = NUMBER_PATTERN.fullmatch(normalize_text(cell))
    return float(match[1].replace(",", ".")) if match and not match[2] else None


def is_unit_ambiguous(field: WaterParameter, cells: Iterable[str]) -> bool:
    """Return whether the numbers without a unit in `cells` are too high for the metric unit."""
    if field not in MAX_USUAL_MEDIANS:
        return False
    numbers = [number for number in map(cache(parse_plain_number), cells) if number is not None]
    return bool(numbers) and median(numbers) > MAX_USUAL_MEDIANS[field]


def parse_value(field: WaterParameter, cell: str, column_unit: Unit | None) -> float | None:
    """Return the metric value of `cell`, or None if it is blank. The cell's own unit wins."""
    text = normalize_text(cell)
    if text in NOT_MEASURED_TEXTS:
        return None
    match = NUMBER_PATTERN.fullmatch(text)
    if match is None:
        raise CellError("invalidNumber", field, cell, "must be a number")
    unit = column_unit if match[2] in ("", "°") else _parse_unit_suffix(field, cell, match[2])
    if unit is None and UNIT_FACTORS[field]:
        raise CellError("ambiguousUnit", field, cell, "needs options.units")
    value = _convert_to_metric(field, float(match[1].replace(",", ".")), unit)
    bounds = load_table("input_ranges")[field]
    if not bounds["min"] <= value <= bounds["max"]:
        reason = f"must be between {bounds['min']} and {bounds['max']}"
        raise CellError("outOfRange", field, cell, reason)
    return value


def _parse_unit_suffix(field: WaterParameter, cell: str, suffix: str) -> Unit:
    for unit in UNIT_FACTORS[field]:
        if UNIT_EXPRESSIONS[unit].fullmatch(suffix):
            return unit
    raise CellError("invalidNumber", field, cell, "must be a number")


def _convert_to_metric(field: WaterParameter, number: float, unit: Unit | None) -> float:
    if unit is None or unit == get_metric_unit(field):
        return number
    offset = FREEZING_POINT_F if unit == "fahrenheit" else 0
    return round((number - offset) * UNIT_FACTORS[field][unit], CONVERTED_DIGITS)


def parse_note(cell: str) -> str | None:
    # PostgreSQL cannot store U+0000, which fixed-width exports leave as padding.
    note = FORMULA_GUARD_PATTERN.sub("", cell.replace("\x00", ""))
    if len(note) > TEXT_LIMITS["note"]:
        reason = f"must have at most {TEXT_LIMITS['note']} characters"
        raise CellError("noteTooLong", "note", cell, reason)
    return note if note.strip() else None
