from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.support.sync import (
    build_create,
    build_operation,
    build_update,
    create_record,
    get_outcome,
    push_operation,
    push_operations,
)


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
    results = push_operations(keeper, invalid_operation, build_create("koi"))

    assert list(map(get_outcome, results)) == [(422, "invalidInput"), 200]


def test_invalid_operation_names_field(keeper):
    result = push_operation(keeper, build_create("pond", volumeL=12))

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
    assert push_operation(keeper, build_create(record_type, **fields))["status"] == 422


def test_transferred_water_test_is_read_only(keeper):
    result = push_operation(keeper, build_operation("delete", "transferredWaterTest", uuid4()))

    assert get_outcome(result) == (422, "readOnlyRecord")


def test_push_refuses_more_than_500_operations(keeper):
    response = keeper.client.post("/sync", json={"operations": [build_create("koi")] * 501})

    assert (response.status_code, "500" in response.json["message"]) == (422, True)


def test_water_test_needs_one_value(keeper):
    test_id = create_record(keeper, "waterTest", pondId=create_record(keeper, "pond"))

    result = push_operation(keeper, build_update("waterTest", test_id, pH=None))

    assert get_outcome(result) == (422, "waterTestEmpty")


def test_zero_counts_as_water_test_value(keeper):
    fields = {"pondId": create_record(keeper, "pond"), "pH": None, "nitriteMgL": 0}

    assert push_operation(keeper, build_create("waterTest", **fields))["status"] == 200


def test_future_time_is_clamped_to_receipt(keeper, time_machine):
    pond_id = create_record(keeper, "pond")
    time_machine.move_to(datetime(2026, 5, 1, 12, tzinfo=UTC), tick=False)

    record = push_operation(keeper, build_create("waterTest", pondId=pond_id))["record"]

    assert record["takenAt"] == "2026-05-01T12:00:00Z"


def test_future_day_is_clamped_to_latest_day_on_earth(keeper, time_machine):
    time_machine.move_to(datetime(2026, 5, 1, 12, tzinfo=UTC), tick=False)

    record = push_operation(keeper, build_create("koi", acquiredOn="2026-05-09"))["record"]

    assert record["acquiredOn"] == "2026-05-02"
