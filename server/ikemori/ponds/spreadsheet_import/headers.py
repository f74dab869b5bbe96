"""Finds the header row and the field that each column holds."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from ikemori.ponds.spreadsheet_import.dates import parse_date_cell
from ikemori.ponds.spreadsheet_import.fields import (
    VALUE_FIELDS,
    ImportField,
    compile_word_pattern,
    normalize_text,
)
from ikemori.ponds.spreadsheet_import.values import NUMBER_PATTERN, find_unit, parse_plain_number

HEADER_SEARCH_ROW_COUNT = 30
MAX_HEADER_LENGTH = 80

# English, Norwegian, German, Dutch, Japanese and formulas. The first match wins, so "pH note" is
# a note, "Date and time" is a date, and 亜硝酸 (nitrite) is not read as 硝酸 (nitrate).
FIELD_PATTERNS: dict[ImportField, str] = {
    "note": r"notes?|comments?|remarks?|memo|notat(er)?|merknad(er)?|kommentar(er|e)?|notiz(en)?"
    r"|(be|an)merkung(en)?|notities?|opmerking(en)?|メモ|備考|コメント",
    "takenAt": r"date(time)?|timestamp|taken at|tested( on| at)?|[a-zø]*(dato|datum)|tidspunkt"
    r"|zeitpunkt|日付|日時|月日|測定日|検査日",
    "time": r"time|tid|kl|klokke(slett|n)|klokka|(uhr)?zeit|tijd(stip)?|時刻|時間",
    "nitriteMgL": r"nitrit[et]?s?|nitriet|nitrit(wert|gehalt)|no ?2|亜硝酸",
    "nitrateMgL": r"nitrate?s?|nitraat|nitrat(wert|gehalt)|no ?3|硝酸",
    "ammoniaMgL": r"amm?oni(a|um|akk?)|nh ?[34]|tan|アンモニア|アンモニウム",
    "khDh": r"d?kh|alk|alkalinity|alkalitet|alkalinit(ät|eit)|(non-)?carbonate"
    r"|[ck]arbona+t ?(hardhet|hardheid|h(ä|ae)rte)|炭酸塩?硬度|アルカリ度",
    "ghDh": r"d?gh|hardness|(total)?hardhet|(gesamt|wasser)?h(ä|ae)rte|(totaal)?hardheid|硬度",
    "pH": r"p ?h(wert|waarde|verdi)?|surhetsgrad|zuurgraad|ペーハー|水素イオン",
    "tempC": r"(water|vann|wasser)?temp(erature?|eratuur)?|水温|温度|^(t ?\(?)?°[cf]\)?$",
}
FIELD_EXPRESSIONS = {
    field: compile_word_pattern(pattern) for field, pattern in FIELD_PATTERNS.items()
}
# Columns that name a parameter but do not hold the pond's reading of it.
EXCLUDED_PATTERN = re.compile(
    r"\b(air|outside|outdoor|ambient|room|free|un-?ioni[sz]ed|target|tap|luft|ute|fritt?|au(ß|ss)en"
    r"|freies|soll|lucht|buiten|vrije?|zone|calcium)\b|気温|室温|遊離|目標"
)
CAMEL_CASE_BOUNDARY_PATTERN = re.compile(r"(?<=[a-z]{2})(?=[A-Z])")


@dataclass(frozen=True, slots=True)
class Row:
    line: int
    cells: list[str]

    def get_cell(self, index: int | None) -> str:
        return self.cells[index] if index is not None and index < len(self.cells) else ""


def normalize_header(header: str) -> str:
    return normalize_text(CAMEL_CASE_BOUNDARY_PATTERN.sub(" ", header)).replace("_", " ")


def identify_field(header: str) -> ImportField | None:
    if len(header) > MAX_HEADER_LENGTH:
        return None
    text = normalize_header(header)
    if EXCLUDED_PATTERN.search(text):
        return None
    return next((field for field, regex in FIELD_EXPRESSIONS.items() if regex.search(text)), None)


def map_columns(headers: Sequence[str]) -> dict[ImportField, int]:
    """Return the column of each recognized field. Of two candidates, the left one is taken."""
    mapping: dict[ImportField, int] = {}
    for index, header in enumerate(headers):
        if field := identify_field(header):
            mapping.setdefault(field, index)
    if "takenAt" not in mapping and "time" in mapping:
        mapping["takenAt"] = mapping.pop("time")
    return mapping


def score_table(rows: Sequence[Row]) -> tuple[int, int]:
    """Rank a reading of a file: by the fields in its header, then by the header's width."""
    return max(map(_score_header, _list_header_candidates(rows)), default=(0, 0))


def split_header(rows: Sequence[Row]) -> tuple[list[str], list[Row]]:
    """Return the column headers, which are empty if there is no header row, and the data rows."""
    header_row = max(_list_header_candidates(rows), key=_score_header, default=None)
    if header_row is None:
        return [], list(rows)
    # A printed log repeats its header on every page.
    data_rows = [
        row for row in rows if row.line > header_row.line and row.cells != header_row.cells
    ]
    if data_rows and _is_unit_row(header_row, data_rows[0]):
        unit_row = data_rows.pop(0)
        headers = [f"{name} {unit_row.get_cell(i)}" for i, name in enumerate(header_row.cells)]
        return [header.strip() for header in headers], data_rows
    return [header.strip() for header in header_row.cells], data_rows


def _list_header_candidates(rows: Sequence[Row]) -> list[Row]:
    """Return the rows above the first row of data. Export details may hold a date or a number."""
    candidates = []
    for row in rows[:HEADER_SEARCH_ROW_COUNT]:
        if len(map_columns(row.cells)) < 2 and _is_data_row(row):
            break
        candidates.append(row)
    return candidates


def _is_data_row(row: Row) -> bool:
    """Return whether `row` holds a date and, in another cell, a number."""
    date_indexes = {i for i, cell in enumerate(row.cells) if parse_date_cell(cell).readings}
    number_indexes = {i for i, cell in enumerate(row.cells) if parse_plain_number(cell) is not None}
    return bool(date_indexes and number_indexes) and len(date_indexes | number_indexes) > 1


def _score_header(row: Row) -> tuple[int, int]:
    return len(map_columns(row.cells)), sum(1 for cell in row.cells if cell.strip())


def _is_unit_row(header_row: Row, row: Row) -> bool:
    mapping = map_columns(header_row.cells)
    cells = {field: normalize_text(row.get_cell(mapping.get(field))) for field in VALUE_FIELDS}
    if any(NUMBER_PATTERN.fullmatch(cell) for cell in cells.values()):
        return False
    return any(find_unit(field, cell) for field, cell in cells.items())
