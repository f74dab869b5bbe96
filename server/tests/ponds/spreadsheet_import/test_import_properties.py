import csv
from contextlib import suppress
from datetime import UTC, date, datetime
from io import StringIO
from zoneinfo import ZoneInfo

from hypothesis import given, settings
from hypothesis import strategies as st

from ikemori.core.errors import ApiError
from ikemori.ponds.spreadsheet_import.files import get_encodings, read_table
from ikemori.ponds.spreadsheet_import.reader import ParsedRow, TableReader
from ikemori.ponds.spreadsheet_import.schemas import ImportOptions
from ikemori.ponds.spreadsheet_import.values import parse_value

NOW = datetime(2027, 1, 1, tzinfo=UTC)
seeded = settings(derandomize=True, deadline=None, database=None)
days = st.dates(date(1990, 1, 1), date(2026, 12, 30))
cell_fragments = st.sampled_from(
    [*"0123456789./-,:+ T", "2025", "0001", "9999", "31", "jun", "pm", "年", "°F", "²", "٣", "e"]
)
cells = st.lists(cell_fragments, max_size=12).map("".join) | st.text(st.characters(codec="utf-8"))


def read_content(content, **options):
    table = read_table(content, None, get_encodings("en"))
    reader = TableReader(table, ImportOptions(**options), "en", NOW, ZoneInfo("UTC"))
    return reader.read_rows(reader.rows)


def build_csv(rows, delimiter=","):
    text = StringIO()
    csv.writer(text, delimiter=delimiter, quoting=csv.QUOTE_ALL).writerows(rows)
    return text.getvalue().encode("utf-8-sig")


@seeded
@given(st.floats(0, 50), st.sampled_from(".,"))
def test_written_number_is_read_back_exactly(number, separator):
    assert parse_value("nitriteMgL", repr(number).replace(".", separator), "mgL") == number


@seeded
@given(st.lists(days, min_size=1), st.sampled_from(["%d/%m/%Y", "%m/%d/%y", "%d %b %Y", "%F"]))
def test_date_is_read_correctly_or_reported(expected_days, date_format):
    rows = [[day.strftime(date_format), "7"] for day in expected_days]

    results = read_content(build_csv([["Date", "pH"], *rows]))

    for result, expected_day in zip(results, expected_days, strict=True):
        if isinstance(result, ParsedRow):
            assert result.day == expected_day
        else:
            assert result.code == "ambiguousDate"


@seeded
@given(st.lists(st.lists(cells, min_size=4, max_size=4)), st.sampled_from(",;\t"))
def test_every_row_gives_a_test_or_an_error(rows, delimiter):
    header = ["Date", "Time", "Temp", "Note"]
    data_rows = [["2025-06-16", "", "18", ""], *(row for row in rows if "".join(row).strip())]

    assert len(read_content(build_csv([header, *data_rows], delimiter))) == len(data_rows)


@seeded
@given(st.sampled_from([b"", b"PK\x03\x04", b"\xff\xfe", b"Date,pH\n"]), st.binary())
def test_arbitrary_bytes_are_read_or_refused(prefix, content):
    with suppress(ApiError):
        assert read_content(prefix + content)
