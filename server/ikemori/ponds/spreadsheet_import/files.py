"""Turns the bytes of a CSV or xlsx file into rows of text, within the import's limits."""

import csv
import fnmatch
import re
from collections.abc import Iterable, Iterator
from contextlib import closing
from dataclasses import dataclass, field
from datetime import datetime
from io import BytesIO, StringIO
from itertools import islice
from typing import IO
from zipfile import ZipFile

from charset_normalizer import from_bytes
from openpyxl import load_workbook
from openpyxl.worksheet.worksheet import Worksheet

from ikemori.core.errors import ApiError
from ikemori.core.translations import Language
from ikemori.ponds.spreadsheet_import.dates import format_spreadsheet_datetime
from ikemori.ponds.spreadsheet_import.headers import HEADER_SEARCH_ROW_COUNT, Row, score_table
from ikemori.reference_data import load_table

IMPORT_LIMITS = load_table("import_limits")
# Columns beyond this one are not read.
MAX_COLUMN_COUNT = 100
MAX_SHEET_COUNT = 50
# The title, header and unit rows, which do not count toward the row limit.
HEADER_ROW_ALLOWANCE = HEADER_SEARCH_ROW_COUNT + 1
XLSX_LAST_ROW = 1_048_576
XML_CHUNK_BYTES = 256 * 1024
DELIMITERS = ",;\t|"
DELIMITER_SAMPLE_LENGTH = 32_000
# What Excel saves, in order of preference. A short file can be valid in several of them.
WESTERN_ENCODINGS = ["utf_8", "utf_16", "cp1252", "cp932"]
JAPANESE_ENCODINGS = ["utf_8", "utf_16", "cp932", "cp1252"]
ZIP_SIGNATURE = b"PK\x03\x04"
# The signatures of legacy or encrypted Excel files, PDF, PNG and JPEG.
UNSUPPORTED_SIGNATURES = (b"\xd0\xcf\x11\xe0", b"%PDF", b"\x89PNG", b"\xff\xd8\xff")
# From the first value or inline text of a sheet's row to the end of that row.
FILLED_ROW_PATTERN = re.compile(rb"<[vt]>[^<].*?(?:</row>|\Z)", re.S)
DELIMITER_HINT_PATTERN = re.compile(r"\Asep=.(?=[\r\n])")


@dataclass(frozen=True)
class Table:
    """The rows of a file that are not blank."""

    rows: list[Row]
    is_delimited_text: bool
    sheet_names: list[str] = field(default_factory=list)
    sheet_index: int = 0


def get_encodings(language: Language) -> list[str]:
    return JAPANESE_ENCODINGS if language == "ja" else WESTERN_ENCODINGS


def read_table(content: bytes, sheet_index: int | None, encodings: list[str]) -> Table:
    """Read `content`. Without `sheet_index`, take the sheet that looks most like a water log."""
    if content.startswith(UNSUPPORTED_SIGNATURES):
        raise _create_unreadable_error()
    if content.startswith(ZIP_SIGNATURE):
        return _read_xlsx(content, sheet_index)
    return _read_csv(content, encodings)


def check_row_count(row_count: int, allowance: int = 0) -> None:
    max_rows = IMPORT_LIMITS["rowCount"]
    if row_count > max_rows + allowance:
        message = f"file must have at most {max_rows} rows"
        raise ApiError(413, "tooManyRows", message, {"maxRows": max_rows})


def create_size_error(limit_name: str) -> ApiError:
    max_bytes = IMPORT_LIMITS[limit_name]
    message = f"file exceeds the {limit_name} limit of {max_bytes}"
    return ApiError(413, "spreadsheetTooLarge", message, {"maxBytes": max_bytes})


def _create_unreadable_error() -> ApiError:
    return ApiError(422, "unreadableSpreadsheet", "file must be a CSV or xlsx file")


def _collect_rows(rows: Iterable[Row]) -> list[Row]:
    """Return `rows` as a list, and stop reading as soon as there are too many."""
    collected = []
    # A log repeats the same few readings, so equal cells share one string.
    texts: dict[str, str] = {}
    for row in rows:
        collected.append(Row(row.line, [texts.setdefault(cell, cell) for cell in row.cells]))
        check_row_count(len(collected), allowance=HEADER_ROW_ALLOWANCE)
    return collected


def _read_csv(content: bytes, encodings: list[str]) -> Table:
    # The library's own ranking needs more text than a short file has.
    decoded = min(
        from_bytes(content, cp_isolation=encodings, threshold=1.0),
        key=lambda match: encodings.index(match.encoding),
        default=None,
    )
    if decoded is None:
        raise _create_unreadable_error()
    text = DELIMITER_HINT_PATTERN.sub("", str(decoded))
    sample = text[:DELIMITER_SAMPLE_LENGTH]
    delimiter = max(DELIMITERS, key=lambda candidate: _score_delimiter(sample, candidate))
    rows = _collect_rows(_iterate_csv_rows(text, delimiter, strict=True))
    return Table(rows, is_delimited_text=True)


def _score_delimiter(sample: str, delimiter: str) -> tuple[bool, tuple[int, int], int]:
    rows = list(islice(_iterate_csv_rows(sample, delimiter, strict=False), HEADER_SEARCH_ROW_COUNT))
    field_count, width = score_table(rows)
    # Without a recognized header, the delimiter that occurs in most rows is taken. A comma counts
    # for half, since it may be the decimal separator.
    split_row_count = sum(len(row.cells) > 1 for row in rows) * (1 if delimiter == "," else 2)
    has_header = field_count > 1
    return has_header, (field_count, width) if has_header else (0, 0), split_row_count


def _iterate_csv_rows(text: str, delimiter: str, strict: bool) -> Iterator[Row]:
    lines = StringIO(text, newline="")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict)
    line = 1
    try:
        for cells in reader:
            if "".join(cells).strip():
                yield Row(line, cells[:MAX_COLUMN_COUNT])
            line = reader.line_num + 1
    except csv.Error as error:
        # After an unclosed quote, no later row boundary can be trusted.
        message = f"file is malformed from line {line}: {error}"
        raise ApiError(422, "malformedCsv", message, {"line": line}) from None


def _read_xlsx(content: bytes, sheet_index: int | None) -> Table:
    try:
        _check_archive_limits(content)
        with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
            sheets = workbook.worksheets[:MAX_SHEET_COUNT]
            if sheet_index is None:
                sheet_index = sheets.index(max(sheets, key=_score_sheet))
            if sheet_index >= len(sheets):
                message = f"options.sheetIndex must be below {len(sheets)}, got {sheet_index}"
                raise ApiError(422, "invalidInput", message)
            rows = _collect_rows(_iterate_sheet_rows(sheets[sheet_index], XLSX_LAST_ROW))
            return Table(rows, False, [sheet.title for sheet in sheets], sheet_index)
    except ApiError:
        raise
    except Exception as error:
        # openpyxl has no error class of its own: a damaged file raises whatever its parsers raise.
        raise _create_unreadable_error() from error


def _check_archive_limits(content: bytes) -> None:
    # ZipFile never unpacks more of a member than the size that the archive declares for it.
    with ZipFile(BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > IMPORT_LIMITS["unpackedBytes"]:
            raise create_size_error("unpackedBytes")
        # Counting rows in the XML takes a small fraction of the time that parsing them does.
        for name in fnmatch.filter(archive.namelist(), "xl/worksheets/*.xml"):
            with archive.open(name) as sheet_xml:
                check_row_count(_count_filled_rows(sheet_xml), allowance=HEADER_ROW_ALLOWANCE)


def _count_filled_rows(sheet_xml: IO[bytes]) -> int:
    row_count, unfinished_row = 0, b""
    while chunk := sheet_xml.read(XML_CHUNK_BYTES):
        finished_rows, _end_tag, unfinished_row = (unfinished_row + chunk).rpartition(b"</row>")
        row_count += len(FILLED_ROW_PATTERN.findall(finished_rows))
    return row_count


def _score_sheet(sheet: Worksheet) -> int:
    field_count, _width = score_table(list(_iterate_sheet_rows(sheet, HEADER_SEARCH_ROW_COUNT)))
    return field_count


def _iterate_sheet_rows(sheet: Worksheet, last_row: int) -> Iterator[Row]:
    # Explicit bounds override the sheet's declared size, which some writers get wrong.
    value_rows = sheet.iter_rows(max_row=last_row, max_col=MAX_COLUMN_COUNT, values_only=True)
    for line, values in enumerate(value_rows, start=1):
        if values.count(None) == len(values):
            continue
        width = max(index for index, value in enumerate(values) if value is not None) + 1
        cells = [_format_cell(value) for value in values[:width]]
        if "".join(cells).strip():
            yield Row(line, cells)


def _format_cell(value: object) -> str:
    if isinstance(value, datetime):
        return format_spreadsheet_datetime(value)
    return "" if value is None else str(value)
