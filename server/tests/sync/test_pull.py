from concurrent.futures import ThreadPoolExecutor

import pytest

from ikemori.sync import pull
from tests.support.live_server import connect_socket
from tests.support.network import wait_until
from tests.support.statements import record_statements
from tests.support.sync import (
    build_create,
    build_delete,
    build_update,
    create_record,
    pull_changes,
    push_operations,
)


def list_record_ids(changes):
    return [change["recordId"] for change in changes]


def test_empty_account_has_no_changes(keeper):
    page = keeper.client.get("/sync").json

    assert (page["changes"], page["cursor"], page["hasMore"]) == ([], 0, False)


def test_pull_returns_only_changes_after_cursor(keeper):
    koi_id = create_record(keeper, "koi")
    create_record(keeper, "pond")
    _changes, cursor = pull_changes(keeper)

    push_operations(keeper, build_update("koi", koi_id, name="Renamed"))

    assert list_record_ids(pull_changes(keeper, cursor)[0]) == [koi_id]


def test_pull_omits_other_accounts(keeper, other_keeper):
    koi_id = create_record(keeper, "koi")
    create_record(other_keeper, "koi")
    push_operations(other_keeper, build_delete("koi", create_record(other_keeper, "koi")))

    assert list_record_ids(pull_changes(keeper)[0]) == [koi_id]


@pytest.mark.parametrize("page_size", [1, 2, 5, 6])
def test_pages_hold_every_change_once_in_revision_order(keeper, monkeypatch, page_size):
    monkeypatch.setattr(pull, "PAGE_SIZE", page_size)
    ids = [create_record(keeper, name) for name in ("koi", "pond", "photo", "koi", "photo")]
    push_operations(keeper, build_delete("pond", ids[1]))
    push_operations(keeper, build_update("koi", ids[0], name="Renamed"))

    changes, _cursor = pull_changes(keeper)

    assert list_record_ids(changes) == [*ids[2:], ids[1], ids[0]]


@pytest.mark.parametrize("cursor", ["-1", "x", "1.5", str(2**63)])
def test_invalid_cursor_is_refused(keeper, cursor):
    assert keeper.client.get(f"/sync?cursor={cursor}").status_code == 422


def test_cursor_ahead_of_server_is_answered_with_server_cursor(keeper):
    create_record(keeper, "koi")

    assert pull_changes(keeper, cursor=99) == ([], 1)


def test_pull_misses_no_write_of_concurrent_pushes(keeper):
    pond_id = create_record(keeper, "pond")
    pulled_ids, cursor = set(), 0

    with ThreadPoolExecutor(4) as pool:
        pushes = [
            pool.submit(create_record, keeper, "waterTest", pondId=pond_id) for _ in range(80)
        ]
        is_finished = False
        while not is_finished:
            is_finished = all(future.done() for future in pushes)
            changes, cursor = pull_changes(keeper, cursor)
            pulled_ids.update(list_record_ids(changes))

    assert pulled_ids == {pond_id, *(future.result() for future in pushes)}


def test_statement_count_does_not_grow_with_rows(app, keeper):
    statement_counts = []
    for photo_count in (1, 100):
        push_operations(keeper, *(build_create("photo") for _ in range(photo_count)))
        with record_statements(app) as statements:
            pull_changes(keeper)
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]


def test_push_notifies_open_sockets(keeper, live_server_url):
    with connect_socket(live_server_url, keeper.token) as socket:
        create_record(keeper, "pond")

        assert wait_until(lambda: socket.events) == [("recordsChanged", {"revision": 1})]
