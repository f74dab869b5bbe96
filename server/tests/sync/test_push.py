from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.statements import record_statements
from tests.support.sync import (
    REQUIRED_FIELDS,
    build_create,
    build_delete,
    build_update,
    create_record,
    get_outcome,
    pull_changes,
    pull_records,
    push_operation,
    push_operations,
)

KOI_CHILD_TYPES = ["measurement", "historyEvent", "photo"]


@pytest.mark.parametrize("record_type", REQUIRED_FIELDS)
def test_create_returns_record_that_pull_returns(keeper, record_type):
    if record_type in KOI_CHILD_TYPES:
        references = {"koiId": create_record(keeper, "koi")}
    else:
        references = {} if record_type == "pond" else {"pondId": create_record(keeper, "pond")}

    record = push_operation(keeper, build_create(record_type, **references))["record"]

    assert record.items() >= (REQUIRED_FIELDS[record_type] | references).items()
    assert pull_records(keeper)[record["id"]] == record


def test_operation_can_name_record_created_earlier_in_same_push(keeper):
    koi_id, mother_id, photo_id = (str(uuid4()) for _ in range(3))

    push_operations(
        keeper,
        build_create("koi", koi_id),
        build_create("koi", mother_id),
        build_create("photo", photo_id, koiId=koi_id),
        build_update("koi", koi_id, motherId=mother_id, coverPhotoId=photo_id),
    )

    koi = pull_records(keeper)[koi_id]
    assert (koi["motherId"], koi["coverPhotoId"]) == (mother_id, photo_id)


def test_updates_of_different_fields_both_survive(keeper):
    pond_id = create_record(keeper, "pond")

    push_operations(keeper, build_update("pond", pond_id, name="Terrace"))
    pond = push_operation(keeper, build_update("pond", pond_id, volumeL=500))["record"]

    assert (pond["name"], pond["volumeL"]) == ("Terrace", 500)


def test_update_of_deleted_record_fails(keeper):
    pond_id = create_record(keeper, "pond")

    results = push_operations(
        keeper, build_delete("pond", pond_id), build_update("pond", pond_id, name="A")
    )

    assert get_outcome(results[1]) == (404, "notFound")


def test_records_of_different_types_can_share_an_id(keeper):
    pond_id = create_record(keeper, "pond")
    push_operations(keeper, build_create("feedingPlan", pond_id, pondId=pond_id))

    push_operations(keeper, build_delete("pond", pond_id))

    changes, _cursor = pull_changes(keeper)
    assert {change["recordType"] for change in changes} == {"pond", "feedingPlan"}


@pytest.mark.parametrize("build", [build_create, build_update, build_delete])
def test_record_of_another_account_is_not_found(keeper, other_keeper, build):
    pond_id = create_record(other_keeper, "pond")
    expected_records = pull_records(other_keeper)

    result = push_operation(keeper, build("pond", pond_id))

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

    result = push_operation(keeper, build_create(record_type, **{field: target_id}))

    assert (result["status"], result["error"]["details"]) == (404, {"field": field})


def test_concurrent_pushes_respect_pond_limit(keeper):
    with ThreadPoolExecutor(4) as pool:
        results = list(pool.map(lambda _: push_operation(keeper, build_create("pond")), range(4)))

    assert sorted(result["status"] for result in results) == [200, 402, 402, 402]


def build_mixed_operations(keeper, group_count):
    """Return creates, updates and cascading deletes over `group_count` stored groups."""
    operations = []
    for _ in range(group_count):
        pond_id, test_id, koi_id, child_id = (str(uuid4()) for _ in range(4))
        push_operations(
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
            assert set(map(get_outcome, push_operations(keeper, *operations))) == {200}
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
