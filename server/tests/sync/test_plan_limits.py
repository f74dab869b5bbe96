import pytest

from ikemori.koi.models import Koi
from ikemori.ponds.models import Pond
from tests.support.sync import (
    DAY,
    TIME,
    build_create,
    build_delete,
    build_update,
    create_record,
    get_outcome,
    push_operation,
    push_operations,
)

PLAN_LIMIT = (402, "planLimit")
READ_ONLY = (402, "planReadOnly")


def create_koi(keeper, count):
    return [result["record"]["id"] for result in push_operations(keeper, *build_koi_creates(count))]


def build_koi_creates(count):
    return [build_create("koi") for _ in range(count)]


@pytest.fixture
def extra_pond_id(keeper):
    """The second pond of a free account, as a downgrade leaves it."""
    create_record(keeper, "pond")
    return str(keeper.add_record(Pond(name="Second", volume_l=500)).id)


@pytest.fixture
def extra_koi_id(keeper):
    create_koi(keeper, 10)
    return str(keeper.add_record(Koi(name="Eleventh", variety="showa")).id)


def test_second_pond_is_refused(keeper):
    create_record(keeper, "pond")

    result = push_operation(keeper, build_create("pond"))

    assert get_outcome(result) == PLAN_LIMIT
    assert result["error"]["details"] == {"limit": "pondCount"}


def test_eleventh_koi_of_one_push_is_refused(keeper):
    results = push_operations(keeper, *build_koi_creates(11))

    assert list(map(get_outcome, results)) == [200] * 10 + [PLAN_LIMIT]


def test_premium_has_no_limit(create_keeper):
    operations = [*build_koi_creates(11), build_create("pond"), build_create("pond")]

    assert set(map(get_outcome, push_operations(create_keeper(plan="premium"), *operations))) == {
        200
    }


def test_archiving_frees_slot_until_unarchiving(keeper):
    pond_id = create_record(keeper, "pond")

    results = push_operations(
        keeper,
        build_update("pond", pond_id, archivedAt=TIME),
        build_create("pond"),
        build_update("pond", pond_id, archivedAt=None),
    )

    assert list(map(get_outcome, results)) == [200, 200, PLAN_LIMIT]


def test_death_frees_slot_until_it_is_undone(keeper):
    koi_id = create_koi(keeper, 10)[0]

    results = push_operations(
        keeper,
        build_update("koi", koi_id, diedOn=DAY),
        build_create("koi"),
        build_update("koi", koi_id, diedOn=None),
    )

    assert list(map(get_outcome, results)) == [200, 200, PLAN_LIMIT]


def test_archived_pond_and_its_tests_can_be_created_at_limit(keeper):
    create_record(keeper, "pond")

    pond_id = create_record(keeper, "pond", archivedAt=TIME)

    assert push_operation(keeper, build_create("waterTest", pondId=pond_id))["status"] == 200


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"name": "Renamed"}, READ_ONLY),
        ({"archivedAt": TIME}, 200),
        ({"alertTempHighC": 26}, 200),
    ],
)
def test_update_of_pond_beyond_limit(keeper, extra_pond_id, fields, expected):
    assert (
        get_outcome(push_operation(keeper, build_update("pond", extra_pond_id, **fields)))
        == expected
    )


@pytest.mark.parametrize(
    ("fields", "expected"), [({"name": "Renamed"}, READ_ONLY), ({"diedOn": DAY}, 200)]
)
def test_update_of_koi_beyond_limit(keeper, extra_koi_id, fields, expected):
    assert (
        get_outcome(push_operation(keeper, build_update("koi", extra_koi_id, **fields))) == expected
    )


def test_children_of_records_beyond_limit_are_refused(keeper, extra_pond_id, extra_koi_id):
    results = push_operations(
        keeper,
        build_create("waterTest", pondId=extra_pond_id),
        build_create("measurement", koiId=extra_koi_id),
    )

    assert list(map(get_outcome, results)) == [READ_ONLY, READ_ONLY]


def test_records_beyond_limit_can_be_deleted(keeper, extra_pond_id, extra_koi_id):
    results = push_operations(
        keeper, build_delete("pond", extra_pond_id), build_delete("koi", extra_koi_id)
    )

    assert list(map(get_outcome, results)) == [200, 200]


def test_first_pond_stays_editable_after_downgrade(keeper):
    pond_id = create_record(keeper, "pond")
    keeper.add_record(Pond(name="Second", volume_l=500))

    assert push_operation(keeper, build_create("waterTest", pondId=pond_id))["status"] == 200
