import pytest

from ikemori.koi.models import HistoryEvent, Koi, Measurement
from tests.support.sync import (
    DAY,
    build_create,
    build_delete,
    build_update,
    create_record,
    get_outcome,
    push_operation,
    push_operations,
)


@pytest.fixture
def transferred_koi_id(keeper):
    return str(keeper.add_record(Koi(name="Sold", variety="showa", status="transferred")).id)


def update_koi(keeper, koi_id, **fields):
    return push_operation(keeper, build_update("koi", koi_id, **fields))


def test_date_of_death_drives_status(keeper):
    koi_id = create_record(keeper, "koi")

    results = [update_koi(keeper, koi_id, diedOn=died_on) for died_on in (DAY, None)]

    assert [result["record"]["status"] for result in results] == ["deceased", "active"]


def test_null_date_of_death_keeps_listed_status(keeper):
    koi = keeper.add_record(Koi(name="Hana", variety="showa", status="listed"))

    assert update_koi(keeper, koi.id, diedOn=None)["record"]["status"] == "listed"


def test_own_mother_replaces_external_mother(keeper):
    koi_id = create_record(keeper, "koi", externalMother={"name": "Beni"})

    result = update_koi(keeper, koi_id, motherId=create_record(keeper, "koi"))

    assert result["record"]["externalMother"] is None


def test_external_father_replaces_own_father(keeper):
    koi_id = create_record(keeper, "koi", fatherId=create_record(keeper, "koi"))

    koi = update_koi(keeper, koi_id, externalFather={"name": "Taro"})["record"]

    assert (koi["fatherId"], koi["externalFather"]["name"]) == (None, "Taro")


def test_own_and_external_mother_together_are_refused(keeper):
    parents = {"motherId": create_record(keeper, "koi"), "externalMother": {"name": "Beni"}}

    assert get_outcome(push_operation(keeper, build_create("koi", **parents))) == (
        422,
        "invalidInput",
    )


def test_cycle_through_stored_generations_is_refused(keeper):
    founder_id = descendant_id = create_record(keeper, "koi")
    for _ in range(4):
        descendant_id = create_record(keeper, "koi", motherId=descendant_id)

    result = update_koi(keeper, founder_id, fatherId=descendant_id)

    assert get_outcome(result) == (422, "parentCycle")


@pytest.mark.parametrize(
    ("fields", "code"), [({"sex": "m"}, "parentSex"), ({"birthYear": 2023}, "parentTooYoung")]
)
def test_edit_of_parent_is_checked_against_offspring(keeper, fields, code):
    mother_id = create_record(keeper, "koi", sex="f", birthYear=2018)
    create_record(keeper, "koi", motherId=mother_id, birthYear=2022)

    assert get_outcome(update_koi(keeper, mother_id, **fields)) == (422, code)


def test_refused_update_leaves_no_trace_in_later_operation(keeper):
    koi_id = create_record(keeper, "koi", name="Hana")

    results = push_operations(
        keeper,
        build_update("koi", koi_id, name="Lost", motherId=koi_id),
        build_update("koi", koi_id, sex="f"),
    )

    assert (results[1]["record"]["name"], results[1]["record"]["motherId"]) == ("Hana", None)


def test_transferred_koi_and_its_children_are_read_only(keeper, transferred_koi_id):
    measurement = keeper.add_record(Measurement(koi_id=transferred_koi_id, date=DAY, length_cm=40))

    results = push_operations(
        keeper,
        build_update("koi", transferred_koi_id, name="Renamed"),
        build_update("koi", transferred_koi_id, diedOn=DAY),
        build_create("photo", koiId=transferred_koi_id),
        build_update("measurement", measurement.id, lengthCm=41),
        build_update("measurement", measurement.id, koiId=create_record(keeper, "koi")),
        build_delete("measurement", measurement.id),
    )

    assert set(map(get_outcome, results)) == {(409, "koiTransferred")}


def test_sender_can_delete_transferred_koi(keeper, transferred_koi_id):
    keeper.add_record(HistoryEvent(koi_id=transferred_koi_id, date=DAY, type="transfer"))

    assert push_operation(keeper, build_delete("koi", transferred_koi_id))["status"] == 200


def test_transfer_events_are_server_owned(keeper):
    koi_id = create_record(keeper, "koi")
    note_id = create_record(keeper, "historyEvent", koiId=koi_id)
    transfer = keeper.add_record(HistoryEvent(koi_id=koi_id, date=DAY, type="transfer"))

    results = push_operations(
        keeper,
        build_create("historyEvent", koiId=koi_id, type="transfer"),
        build_update("historyEvent", note_id, type="transfer"),
        build_update("historyEvent", transfer.id, type="note"),
        build_delete("historyEvent", transfer.id),
    )

    assert set(map(get_outcome, results)) == {(422, "readOnlyRecord")}
