from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from sqlalchemy import select

from ikemori.core.database import db_session
from ikemori.ponds.models import Pond, WaterTest
from ikemori.ponds.spreadsheet_import.storage import BATCH_SIZE
from tests.support.live_server import connect_socket
from tests.support.network import wait_until
from tests.support.spreadsheets import build_xlsx, post_spreadsheet
from tests.support.statements import record_statements

LOG = "Date,pH\n2025-06-16,7.4\n2025-06-17 08:00,7.6\n"
SHEET_ROW = "<row><c><v>7</v></c></row>"


def list_stored_tests(app):
    with app.app_context():
        return db_session.scalars(select(WaterTest).order_by(WaterTest.revision)).all()


def build_zip(members):
    content = BytesIO()
    with ZipFile(content, "w", ZIP_DEFLATED) as archive:
        for name, member_content in members.items():
            archive.writestr(name, member_content)
    return content.getvalue()


def test_import_stores_tests_with_new_revisions(app, keeper, pond):
    post_spreadsheet(keeper, pond.id, LOG)

    stored = [(test.pond_id, test.ph, test.revision) for test in list_stored_tests(app)]
    assert stored == [(pond.id, 7.4, 2), (pond.id, 7.6, 3)]


def test_dry_run_stores_nothing(app, preview_import):
    preview_import(LOG)

    assert list_stored_tests(app) == []


def test_second_import_adds_nothing(app, keeper, pond):
    post_spreadsheet(keeper, pond.id, LOG)

    result = post_spreadsheet(keeper, pond.id, LOG).json

    assert (result["newCount"], result["duplicateCount"], len(list_stored_tests(app))) == (0, 2, 2)


def test_concurrent_imports_add_the_rows_once(app, keeper, pond):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _index: post_spreadsheet(keeper, pond.id, LOG), range(4)))

    assert len(list_stored_tests(app)) == 2


def test_extended_file_adds_only_its_new_rows(keeper, pond):
    post_spreadsheet(keeper, pond.id, LOG)

    assert post_spreadsheet(keeper, pond.id, f"{LOG}2025-06-18,7.8").json["newCount"] == 1


def test_equal_rows_of_one_file_are_both_stored(app, keeper, pond):
    post_spreadsheet(keeper, pond.id, "Date,pH\n2025-06-16,7\n2025-06-16,7")

    assert len(list_stored_tests(app)) == 2


def test_row_of_today_is_not_stored_in_the_future_or_twice(app, keeper, pond, time_machine):
    for hour in (8, 9):
        time_machine.move_to(datetime(2025, 6, 16, hour, tzinfo=UTC), tick=False)
        post_spreadsheet(keeper, pond.id, "Date,pH\n2025-06-16,7")

    assert [test.taken_at.hour for test in list_stored_tests(app)] == [8]


def test_max_tests_truncates_only_the_response(app, keeper, pond):
    result = post_spreadsheet(keeper, pond.id, LOG, maxTests=1).json

    assert (len(result["waterTests"]), len(list_stored_tests(app))) == (1, 2)


def test_rows_of_several_batches_get_consecutive_revisions(app, keeper, pond):
    row_count = BATCH_SIZE + 1

    post_spreadsheet(keeper, pond.id, "Date,pH\n" + "2025-06-16,7\n" * row_count)

    revisions = [test.revision for test in list_stored_tests(app)]
    assert revisions == list(range(revisions[0], revisions[0] + row_count))


def test_statement_count_does_not_grow_with_rows(app, keeper, pond):
    with record_statements(app) as few_statements:
        post_spreadsheet(keeper, pond.id, LOG)
    with record_statements(app) as many_statements:
        post_spreadsheet(keeper, pond.id, "Date,pH,KH\n" + "2024-01-01,7,\n2024-01-02,,5\n" * 200)

    assert len(many_statements) == len(few_statements)


def test_progress_is_sent_to_the_socket(keeper, pond, live_server_url):
    with connect_socket(live_server_url, keeper.token) as socket:
        post_spreadsheet(keeper, pond.id, "Date,pH\n" + "2025-06-16,7\n" * 3000, dryRun="true")

        wait_until(lambda: len(socket.events) == 2)

    assert sorted(payload["readRowCount"] for _name, payload in socket.events) == [2500, 3000]


def test_pond_of_another_account_answers_404(other_keeper, pond):
    assert post_spreadsheet(other_keeper, pond.id, LOG).status_code == 404


@pytest.mark.parametrize(
    ("build_content", "status", "code"),
    [
        (lambda: b"a" * (5 * 1024 * 1024 + 1), 413, "spreadsheetTooLarge"),
        (lambda: b"a" * (6 * 1024 * 1024), 413, "spreadsheetTooLarge"),
        (lambda: build_zip({"sheet.xml": bytes(51 * 1024 * 1024)}), 413, "spreadsheetTooLarge"),
        (lambda: "Date,pH\n" + "2025-06-16,7\n" * 50_001, 413, "tooManyRows"),
        (lambda: build_zip({"xl/worksheets/a.xml": SHEET_ROW * 51_000}), 413, "tooManyRows"),
        (lambda: b"", 422, "emptySpreadsheet"),
        (lambda: "Date,pH\n", 422, "emptySpreadsheet"),
        (lambda: build_xlsx(Log=[]), 422, "emptySpreadsheet"),
        (lambda: b"%PDF-1.7", 422, "unreadableSpreadsheet"),
        (lambda: build_zip({"notes.txt": "pH 7"}), 422, "unreadableSpreadsheet"),
        (lambda: build_xlsx(Log=[["Date", "pH"]])[:500], 422, "unreadableSpreadsheet"),
        (lambda: 'Date,pH,Note\n2025-06-16,7,"open\n2025-06-17,7,\n', 422, "malformedCsv"),
    ],
)
def test_unusable_file_is_refused(keeper, pond, build_content, status, code):
    response = post_spreadsheet(keeper, pond.id, build_content())

    assert (response.status_code, response.json["code"]) == (status, code)


@pytest.mark.parametrize(
    "options",
    [
        "not an object",
        {"columnMapping": {"pH": 9}},
        {"columnMapping": {"pH": 1, "khDh": 1}},
        {"columnMapping": {"salinity": 1}},
        {"units": {"pH": "ppm"}},
        {"dateOrder": "random"},
        {"year": 12},
    ],
)
def test_invalid_options_answer_422(keeper, pond, options):
    assert post_spreadsheet(keeper, pond.id, LOG, options).status_code == 422


@pytest.mark.parametrize("data", [{}, {"file": "Date,pH"}])
def test_missing_file_part_answers_422(keeper, pond, data):
    response = keeper.client.post(
        f"/ponds/{pond.id}/water-tests/import", data=data, content_type="multipart/form-data"
    )

    assert response.status_code == 422


def test_pond_beyond_the_plan_limit_answers_402(keeper, pond):
    second_pond = keeper.add_record(Pond(name="Quarantine", volume_l=1000))

    assert post_spreadsheet(keeper, second_pond.id, LOG).status_code == 402
