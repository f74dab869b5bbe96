from uuid import uuid4

from tests.support.sync import (
    build_create,
    build_delete,
    build_update,
    create_record,
    get_outcome,
    pull_records,
    push_operation,
    push_operations,
)


def test_replayed_update_returns_current_record(keeper):
    pond_id = create_record(keeper, "pond")
    first_update = build_update("pond", pond_id, name="First")
    push_operations(keeper, first_update, build_update("pond", pond_id, name="Second"))

    assert push_operation(keeper, first_update)["record"]["name"] == "Second"


def test_replay_within_one_push_changes_nothing(keeper):
    pond_id = create_record(keeper, "pond")
    first_update = build_update("pond", pond_id, name="First")

    push_operations(
        keeper, first_update, build_update("pond", pond_id, name="Second"), first_update
    )

    assert pull_records(keeper)[pond_id]["name"] == "Second"


def test_replayed_update_of_deleted_record_succeeds_with_null(keeper):
    pond_id = create_record(keeper, "pond")
    update = build_update("pond", pond_id, name="Terrace")
    push_operations(keeper, update, build_delete("pond", pond_id))

    result = push_operation(keeper, update)

    assert (result["status"], result["record"]) == (200, None)


def test_second_create_keeps_first_write(keeper):
    pond_id = create_record(keeper, "pond", name="First")

    result = push_operation(keeper, build_create("pond", pond_id, name="Second"))

    assert (result["status"], result["record"]["name"]) == (200, "First")


def test_create_does_not_resurrect_deleted_record(keeper):
    pond_id = create_record(keeper, "pond")
    push_operations(keeper, build_delete("pond", pond_id))

    result = push_operation(keeper, build_create("pond", pond_id))

    assert (result["status"], pull_records(keeper)) == (200, {pond_id: None})


def test_deleting_missing_record_succeeds(keeper):
    pond_id = uuid4()

    results = [push_operation(keeper, build_delete("pond", pond_id)) for _ in range(2)]

    assert list(map(get_outcome, results)) == [200, 200]


def test_rejected_operation_can_be_retried(keeper):
    pond_id = str(uuid4())
    create_test = build_create("waterTest", pondId=pond_id)

    results = push_operations(keeper, create_test, build_create("pond", pond_id), create_test)

    assert list(map(get_outcome, results)) == [(404, "notFound"), 200, 200]
