import pytest

from ikemori.ponds.models import Pond
from tests.support.spreadsheets import build_xlsx, post_spreadsheet


def build_log(*dates):
    return "Date;pH\n" + "".join(f"{text};7\n" for text in dates)


def list_days(result):
    return [test["takenAt"][:10] for test in result["waterTests"]]


def list_errors(result):
    return [(error["line"], error["code"]) for error in result["rowErrors"]]


@pytest.mark.parametrize(
    "text",
    [
        "2025/6/16",
        "20250616",
        "16.06.2025",
        "6/16/25",
        "16-Jun-25",
        "Monday, June 16th, 2025",
        "16. Juni 2025",
        "ma 16 jun. 2025",
        "2025年6月16日(月)",
        "２０２５／０６／１６",
        "45824",
    ],
)
def test_date_spellings_are_read(preview_import, text):
    assert list_days(preview_import(build_log(text))) == ["2025-06-16"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2025-06-16T16:39:38", "2025-06-16T16:39:38Z"),
        ("2025-06-16T16:39:38.120+02:00", "2025-06-16T14:39:38.120000Z"),
        ("6/16/2025 4:39 PM", "2025-06-16T16:39:00Z"),
        ("6/16/2025 12:05 AM", "2025-06-16T00:05:00Z"),
        ("2025年6月16日 午後4時39分", "2025-06-16T16:39:00Z"),
        ("45824.75", "2025-06-16T18:00:00Z"),
    ],
)
def test_time_in_the_date_cell_is_read(preview_import, text, expected):
    assert preview_import(build_log(text))["waterTests"][0]["takenAt"] == expected


@pytest.mark.parametrize("text", ["16:00", "kl. 16.00", "4 pm", "16時", "18:00:00+02:00"])
def test_time_column_is_read(preview_import, text):
    [test] = preview_import(f"Date;Time;pH\n2025-06-16;{text};7")["waterTests"]

    assert test["takenAt"] == "2025-06-16T16:00:00Z"


def test_time_without_an_offset_is_in_the_time_zone_of_the_pond(keeper):
    pond = keeper.add_record(Pond(name="Garden", volume_l=12_000, time_zone="Asia/Tokyo"))

    response = post_spreadsheet(keeper, pond.id, build_log("2025-06-16 08:00"))

    assert response.json["waterTests"][0]["takenAt"] == "2025-06-15T23:00:00Z"


def test_one_unambiguous_date_sets_the_order_of_the_column(preview_import):
    assert list_days(preview_import(build_log("3/4/24", "3/13/24"))) == ["2024-03-04", "2024-03-13"]


def test_ambiguous_date_is_a_row_error(preview_import):
    assert list_errors(preview_import(build_log("03/04/2024"))) == [(2, "ambiguousDate")]


def test_conflicting_orders_leave_ambiguous_dates_unread(preview_import):
    result = preview_import(build_log("13/03/2024", "03/14/2024", "03/04/2024"))

    assert list_errors(result) == [(4, "ambiguousDate")]


def test_short_year_may_come_first_for_a_japanese_keeper(keeper, preview_import):
    keeper.client.patch("/profile", json={"language": "ja"})

    assert list_errors(preview_import(build_log("25/06/16"))) == [(2, "ambiguousDate")]


@pytest.mark.parametrize(
    ("order", "expected"),
    [("dayFirst", "2005-04-03"), ("monthFirst", "2005-03-04"), ("yearFirst", "2003-04-05")],
)
def test_date_order_option_resolves_an_ambiguous_date(preview_import, order, expected):
    assert list_days(preview_import(build_log("03/04/05"), dateOrder=order)) == [expected]


def test_date_without_a_year_is_a_row_error(preview_import):
    assert list_errors(preview_import(build_log("16 June"))) == [(2, "missingYear")]


def test_year_option_completes_only_dates_without_a_year(preview_import):
    result = preview_import(build_log("16 June", "17 June 2023"), year=2024)

    assert list_days(result) == ["2024-06-16", "2023-06-17"]


def test_all_open_questions_are_listed_at_once(preview_import):
    assert preview_import("Date;Temp\n3/4;41\n5/6;58")["questions"] == [
        {"option": "dateOrder", "field": "takenAt", "example": "3/4"},
        {"option": "year", "field": "takenAt", "example": "3/4"},
        {"option": "units", "field": "tempC", "example": "41"},
    ]


def test_unrecognized_headers_raise_column_questions(preview_import):
    questions = preview_import("Fecha;Acidez\n2025-06-16;7")["questions"]

    assert [(item["option"], item["field"]) for item in questions] == [
        ("columnMapping", "takenAt"),
        ("columnMapping", None),
    ]


def test_fahrenheit_without_a_unit_is_not_read_as_celsius(preview_import):
    result = preview_import("Date;Temp\n2025-01-16;41\n2025-04-16;58")

    assert list_errors(result) == [(2, "ambiguousUnit"), (3, "ambiguousUnit")]


@pytest.mark.parametrize(
    ("header", "field"),
    [("Nitrat nå", "nitrateMgL"), ("Nitrit (grün)", "nitriteMgL"), ("Temp før fôring", "tempC")],
)
def test_letter_of_an_accented_word_is_not_a_unit(preview_import, header, field):
    content = f"Dato;{header}\n2025-06-16;10".encode("utf-8-sig")

    assert preview_import(content)["waterTests"][0][field] == 10


def test_units_option_resolves_an_ambiguous_unit(preview_import):
    result = preview_import("Date;Temp\n2025-01-16;41", units={"tempC": "fahrenheit"})

    assert (result["waterTests"][0]["tempC"], result["questions"]) == (5, [])


@pytest.mark.parametrize("cell", ["", " ", "-", "n/a"])
def test_blank_cell_is_null(preview_import, cell):
    assert (
        preview_import(f"Date,pH,NO2\n2025-06-16,7,{cell}")["waterTests"][0]["nitriteMgL"] is None
    )


@pytest.mark.parametrize(
    ("row", "code"),
    [
        (",7,0", "missingDate"),
        ("Total,7,0", "invalidDate"),
        ("2025-02-30,7,0", "invalidDate"),
        ("2025-06-16 25:00,7,0", "invalidDate"),
        ("2199-01-01,7,0", "futureDate"),
        ("2025-06-16,7,<0.1", "invalidNumber"),
        ("2025-06-16,7,0-0.25", "invalidNumber"),
        ("2025-06-16,NaN,0", "invalidNumber"),
        ("2025-06-16,#DIV/0!,0", "invalidNumber"),
        ("2025-06-16,74,0", "outOfRange"),
        ("2025-06-16,1e999,0", "outOfRange"),
        ("2025-06-16,,", "noValues"),
        ("2025-06-16,7,4,0", "tooManyCells"),
    ],
)
def test_unreadable_row_is_named_and_the_others_are_read(preview_import, row, code):
    result = preview_import(f"Date,pH,NO2\n2025-06-15,7,0\n{row}\n2025-06-17,7,0")

    assert (list_errors(result), len(result["waterTests"])) == ([(3, code)], 2)


def test_error_line_counts_blank_lines_and_line_breaks_in_cells(preview_import):
    result = preview_import('Log\n\nDate,pH,Note\n2025-06-15,7,"two\nlines"\n2025-06-16,high,')

    assert list_errors(result) == [(6, "invalidNumber")]


def test_error_line_of_a_sheet_is_its_row_number(preview_import):
    content = build_xlsx(Log=[[], ["Date", "pH"], [], ["2025-06-16", "high"]])

    assert list_errors(preview_import(content)) == [(4, "invalidNumber")]


def test_long_note_is_a_row_error(preview_import):
    assert list_errors(preview_import(f"Date,pH,Note\n2025-06-16,7,{'a' * 4001}")) == [
        (2, "noteTooLong")
    ]


@pytest.mark.parametrize(
    ("cell", "expected"), [("'=1+1", "=1+1"), ("''=1", "'=1"), ("'tis fine", "'tis fine")]
)
def test_formula_guard_of_an_exported_note_is_removed(preview_import, cell, expected):
    assert preview_import(f"Date,pH,Note\n2025-06-16,7,{cell}")["waterTests"][0]["note"] == expected
