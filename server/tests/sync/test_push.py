from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.support.statements import record_statements
from tests.support.sync import (
    REQUIRED_FIELDS,
    build_create,
    build_delete,
    build_operation,
    build_update,
    create_record,
    get_outcome,
    pull_changes,
    pull_records,
    push,
    push_one,
)

KOI_CHILD_TYPES = ["measurement", "historyEvent", "photo"]


@pytest.mark.parametrize("record_type", REQUIRED_FIELDS)
def test_create_returns_record_that_pull_returns(keeper, record_type):
    if record_type in KOI_CHILD_TYPES:
        references = {"koiId": create_record(keeper, "koi")}
    else:
        references = {} if record_type == "pond" else {"pondId": create_record(keeper, "pond")}

    record = push_one(keeper, build_create(record_type, **references))["record"]

    assert record.items() >= (REQUIRED_FIELDS[record_type] | references).items()
    assert pull_records(keeper)[record["id"]] == record


def test_operation_can_name_record_created_earlier_in_same_push(keeper):
    koi_id, mother_id, photo_id = (str(uuid4()) for _ in range(3))

    push(
        keeper,
        build_create("koi", koi_id),
        build_create("koi", mother_id),
        build_create("photo", photo_id, koiId=koi_id),
        build_update("koi", koi_id, motherId=mother_id, coverPhotoId=photo_id),
    )

    koi = pull_records(keeper)[koi_id]
    assert (koi["motherId"], koi["coverPhotoId"]) == (mother_id, photo_id)


@pytest.mark.parametrize(
    "invalid_operation",
    [
        None,
        "text",
        {},
        build_create("pond") | {"id": 7},
        build_create("pond") | {"action": "merge"},
        build_create("pond") | {"recordType": "profile"},
        build_create("pond") | {"fields": None},
        build_create("pond", volumeL=99),
        build_create("pond", volumeL="12000"),
        build_create("pond", volumeL=10**400),
        build_create("pond", lat=True),
        build_create("pond", name="a\0"),
        build_create("pond", name="a" * 101),
        build_create("pond", timeZone="Mars/Olympus"),
        build_create("pond", archivedAt="0001-01-01T00:00:00+14:00"),
        build_create("koi", variety="goldfish"),
        build_update("koi", uuid4(), name=None),
    ],
)
def test_invalid_operation_fails_alone(keeper, invalid_operation):
    results = push(keeper, invalid_operation, build_create("koi"))

    assert list(map(get_outcome, results)) == [(422, "invalidInput"), 200]


def test_invalid_operation_names_field(keeper):
    result = push_one(keeper, build_create("pond", volumeL=12))

    assert result["error"]["details"] == {"fields": {"volumeL": "greater_than_equal"}}


@pytest.mark.parametrize(
    ("record_type", "fields"),
    [
        ("pond", {"ownerId": str(uuid4())}),
        ("pond", {"createdAt": "2020-01-01T00:00:00Z"}),
        ("pond", {"controllerId": str(uuid4())}),
        ("koi", {"status": "listed"}),
        ("koi", {"lineageId": str(uuid4())}),
        ("photo", {"url": "/media/other"}),
    ],
)
def test_server_owned_field_is_refused(keeper, record_type, fields):
    assert push_one(keeper, build_create(record_type, **fields))["status"] == 422


def test_transferred_water_test_is_read_only(keeper):
    result = push_one(keeper, build_operation("delete", "transferredWaterTest", uuid4()))

    assert get_outcome(result) == (422, "readOnlyRecord")


def test_push_refuses_more_than_500_operations(keeper):
    response = keeper.client.post("/sync", json={"operations": [build_create("koi")] * 501})

    assert (response.status_code, "500" in response.json["message"]) == (422, True)


def test_updates_of_different_fields_both_survive(keeper):
    pond_id = create_record(keeper, "pond")

    push(keeper, build_update("pond", pond_id, name="Terrace"))
    pond = push_one(keeper, build_update("pond", pond_id, volumeL=500))["record"]

    assert (pond["name"], pond["volumeL"]) == ("Terrace", 500)


def test_replayed_update_returns_current_record(keeper):
    pond_id = create_record(keeper, "pond")
    first_update = build_update("pond", pond_id, name="First")
    push(keeper, first_update, build_update("pond", pond_id, name="Second"))

    assert push_one(keeper, first_update)["record"]["name"] == "Second"


def test_replay_within_one_push_changes_nothing(keeper):
    pond_id = create_record(keeper, "pond")
    first_update = build_update("pond", pond_id, name="First")

    push(keeper, first_update, build_update("pond", pond_id, name="Second"), first_update)

    assert pull_records(keeper)[pond_id]["name"] == "Second"


def test_replayed_update_of_deleted_record_succeeds_with_null(keeper):
    pond_id = create_record(keeper, "pond")
    update = build_update("pond", pond_id, name="Terrace")
    push(keeper, update, build_delete("pond", pond_id))

    result = push_one(keeper, update)

    assert (result["status"], result["record"]) == (200, None)


def test_second_create_keeps_first_write(keeper):
    pond_id = create_record(keeper, "pond", name="First")

    result = push_one(keeper, build_create("pond", pond_id, name="Second"))

    assert (result["status"], result["record"]["name"]) == (200, "First")


def test_create_does_not_resurrect_deleted_record(keeper):
    pond_id = create_record(keeper, "pond")
    push(keeper, build_delete("pond", pond_id))

    result = push_one(keeper, build_create("pond", pond_id))

    assert (result["status"], pull_records(keeper)) == (200, {pond_id: None})


def test_update_of_deleted_record_fails(keeper):
    pond_id = create_record(keeper, "pond")

    results = push(keeper, build_delete("pond", pond_id), build_update("pond", pond_id, name="A"))

    assert get_outcome(results[1]) == (404, "notFound")


def test_deleting_missing_record_succeeds(keeper):
    pond_id = uuid4()

    results = [push_one(keeper, build_delete("pond", pond_id)) for _ in range(2)]

    assert list(map(get_outcome, results)) == [200, 200]


def test_records_of_different_types_can_share_an_id(keeper):
    pond_id = create_record(keeper, "pond")
    push(keeper, build_create("feedingPlan", pond_id, pondId=pond_id))

    push(keeper, build_delete("pond", pond_id))

    changes, _cursor = pull_changes(keeper)
    assert {change["recordType"] for change in changes} == {"pond", "feedingPlan"}


def test_rejected_operation_can_be_retried(keeper):
    pond_id = str(uuid4())
    create_test = build_create("waterTest", pondId=pond_id)

    results = push(keeper, create_test, build_create("pond", pond_id), create_test)

    assert list(map(get_outcome, results)) == [(404, "notFound"), 200, 200]


@pytest.mark.parametrize("build", [build_create, build_update, build_delete])
def test_record_of_another_account_is_not_found(keeper, other_keeper, build):
    pond_id = create_record(other_keeper, "pond")
    expected_records = pull_records(other_keeper)

    result = push_one(keeper, build("pond", pond_id))

    assert (get_outcome(result), result["record"]) == ((404, "notFound"), None)
    assert pull_records(other_keeper) == expected_records


@pytest.mark.parametrize(
    ("record_type", "field", "target_type"),
    [
        ("waterTest", "pondId", "pond"),
        ("feedingPlan", "pondId", "pond"),
        ("pondEvent", "pondId", "pond"),
        ("reminder", "pondId", "pond"),
        ("koi", "pondId", "pond"),
        ("koi", "motherId", "koi"),
        ("koi", "fatherId", "koi"),
        ("koi", "coverPhotoId", "photo"),
        ("measurement", "koiId", "koi"),
        ("historyEvent", "koiId", "koi"),
        ("photo", "koiId", "koi"),
    ],
)
def test_reference_to_another_account_is_not_found(
    keeper, other_keeper, record_type, field, target_type
):
    target_id = create_record(other_keeper, target_type)

    result = push_one(keeper, build_create(record_type, **{field: target_id}))

    assert (result["status"], result["error"]["details"]) == (404, {"field": field})


def test_water_test_needs_one_value(keeper):
    test_id = create_record(keeper, "waterTest", pondId=create_record(keeper, "pond"))

    result = push_one(keeper, build_update("waterTest", test_id, pH=None))

    assert get_outcome(result) == (422, "waterTestEmpty")


def test_zero_counts_as_water_test_value(keeper):
    fields = {"pondId": create_record(keeper, "pond"), "pH": None, "nitriteMgL": 0}

    assert push_one(keeper, build_create("waterTest", **fields))["status"] == 200


def test_future_time_is_clamped_to_receipt(keeper, time_machine):
    pond_id = create_record(keeper, "pond")
    time_machine.move_to(datetime(2026, 5, 1, 12, tzinfo=UTC), tick=False)

    record = push_one(keeper, build_create("waterTest", pondId=pond_id))["record"]

    assert record["takenAt"] == "2026-05-01T12:00:00Z"


def test_future_day_is_clamped_to_latest_day_on_earth(keeper, time_machine):
    time_machine.move_to(datetime(2026, 5, 1, 12, tzinfo=UTC), tick=False)

    record = push_one(keeper, build_create("koi", acquiredOn="2026-05-09"))["record"]

    assert record["acquiredOn"] == "2026-05-02"


def test_concurrent_pushes_respect_pond_limit(keeper):
    with ThreadPoolExecutor(4) as pool:
        results = list(pool.map(lambda _: push_one(keeper, build_create("pond")), range(4)))

    assert sorted(result["status"] for result in results) == [200, 402, 402, 402]


def build_mixed_operations(keeper, group_count):
    """Return creates, updates and cascading deletes over `group_count` stored groups."""
    operations = []
    for _ in range(group_count):
        pond_id, test_id, koi_id, child_id = (str(uuid4()) for _ in range(4))
        push(
            keeper,
            build_create("pond", pond_id),
            build_create("waterTest", test_id, pondId=pond_id),
            build_create("photo", testId=test_id),
            build_create("koi", koi_id, pondId=pond_id),
            build_create("koi", child_id, motherId=koi_id),
            build_create("measurement", koiId=koi_id),
        )
        operations += [
            build_update("waterTest", test_id, pH=8),
            build_create("koi", fatherId=child_id),
            build_update("koi", child_id, birthYear=2020),
            build_delete("pond", pond_id),
            build_delete("koi", koi_id),
        ]
    return operations


def test_statement_count_does_not_grow_with_operations(app, create_keeper):
    statement_counts = []
    for group_count in (2, 10):
        keeper = create_keeper(plan="premium")
        operations = build_mixed_operations(keeper, group_count)
        with record_statements(app) as statements:
            assert set(map(get_outcome, push(keeper, *operations))) == {200}
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
