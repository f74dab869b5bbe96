from datetime import UTC, date, datetime, timedelta

import pytest
from sqlalchemy import delete

from ikemori.accounts.models import Profile
from ikemori.accounts.revisions import save_records
from ikemori.core.database import db_session
from ikemori.koi.models import HistoryEvent, Measurement
from ikemori.media.storage import delete_owner_images
from ikemori.ponds.models import WaterTest
from tests.support.market import accept_transfer, list_records, start_transfer, transfer_koi
from tests.support.records import add_koi, add_koi_photo, add_pond
from tests.support.statements import record_statements
from tests.support.sync import (
    build_update,
    push_operation,
)


def add_test(keeper, pond, taken_at, ph):
    keeper.add_record(WaterTest(pond_id=pond.id, taken_at=datetime.fromisoformat(taken_at), ph=ph))


def list_values(keeper, record_type, field_name):
    return sorted(record[field_name] for record in list_records(keeper, record_type))


@pytest.fixture
def koi(keeper):
    """A koi with a mother, and one record of each type."""
    pond = add_pond(keeper)
    mother = add_koi(keeper, name="Beni")
    koi = add_koi(keeper, 52, pond_id=pond.id, mother_id=mother.id, acquired_on=date(2025, 1, 1))
    add_koi_photo(keeper, koi)
    add_test(keeper, pond, "2025-05-01T10:00Z", 7.5)
    keeper.add_record(HistoryEvent(koi_id=koi.id, date=date(2025, 2, 1), type="note", text="Tame"))
    return koi


def test_preview_counts_what_goes_with_the_koi(keeper, koi):
    assert keeper.client.get(f"/koi/{koi.id}/transfer-preview").json == {
        "measurementCount": 1,
        "photoCount": 1,
        "historyEventCount": 1,
        "waterTestCount": 1,
        "ancestorCount": 1,
    }


def test_copy_lives_in_the_chosen_pond_with_the_same_lineage(keeper, other_keeper, koi):
    pond = add_pond(other_keeper)

    transfer_koi(keeper, koi.id, other_keeper, pond.id)

    (copy,) = list_records(other_keeper, "koi")
    assert (copy["pondId"], copy["lineageId"]) == (str(pond.id), str(koi.lineage_id))


def test_copied_tests_do_not_enter_the_pond_of_the_recipient(keeper, other_keeper, koi):
    transfer_koi(keeper, koi.id, other_keeper, add_pond(other_keeper).id)

    assert list_records(other_keeper, "waterTest") == []


def test_handover_between_unnamed_keepers_names_nobody(keeper, other_keeper):
    transfer_koi(keeper, add_koi(keeper).id, other_keeper)

    assert list_values(other_keeper, "historyEvent", "text") == [""]


@pytest.fixture
def third_owner(keeper, create_keeper, koi):
    """Received `koi` from a second owner, who added a water test and a measurement."""
    second, third = create_keeper(display_name="Canal Koi"), create_keeper(display_name="Hill Koi")
    pond = add_pond(second, "Canal")
    add_test(second, pond, "2025-05-01T10:00Z", 6.0)
    copy_id = transfer_koi(keeper, koi.id, second, pond.id)
    add_test(second, pond, datetime.now(UTC).isoformat(), 8.0)
    second.add_record(Measurement(koi_id=copy_id, date=date(2026, 9, 1), length_cm=55))
    transfer_koi(second, copy_id, third)
    return third


@pytest.mark.parametrize(
    ("record_type", "field_name", "expected"),
    [
        ("measurement", "lengthCm", [52, 55]),
        ("transferredWaterTest", "pH", [7.5, 8.0]),
        ("historyEvent", "text", ["Canal Koi → Hill Koi", "Koi keeper → Canal Koi", "Tame"]),
    ],
)
def test_koi_passed_on_twice_keeps_its_records(third_owner, record_type, field_name, expected):
    assert list_values(third_owner, record_type, field_name) == expected


def test_koi_passed_on_twice_keeps_its_photo(third_owner):
    assert third_owner.client.get(*list_values(third_owner, "photo", "url")).status_code == 200


def test_koi_passed_on_twice_keeps_its_ancestors(third_owner):
    (copy,) = list_records(third_owner, "koi")

    assert [ancestor["name"] for ancestor in copy["ancestors"]] == ["Beni"]


def test_tests_follow_the_moves_of_the_koi(keeper, other_keeper):
    quarantine, garden = add_pond(keeper, "Quarantine"), add_pond(keeper, "Garden")
    koi = add_koi(keeper, pond_id=garden.id, acquired_on=date(2025, 3, 1))
    move = {"type": "move", "from_pond_id": quarantine.id, "pond_id": garden.id}
    keeper.add_record(HistoryEvent(koi_id=koi.id, date=date(2025, 4, 1), **move))
    for month in (2, 3, 4):
        add_test(keeper, quarantine, f"2025-0{month}-15T10:00Z", month)
        add_test(keeper, garden, f"2025-0{month}-15T10:00Z", month)

    transfer_koi(keeper, koi.id, other_keeper)

    tests = list_records(other_keeper, "transferredWaterTest")
    assert {(test["pondName"], test["pH"]) for test in tests} == {("Quarantine", 3), ("Garden", 4)}


def test_day_of_acquisition_is_read_in_the_time_zone_of_the_pond(keeper, other_keeper):
    pond = add_pond(keeper, time_zone="Asia/Tokyo")
    koi = add_koi(keeper, pond_id=pond.id, acquired_on=date(2025, 3, 1))
    add_test(keeper, pond, "2025-02-28T23:30+09:00", 6)
    add_test(keeper, pond, "2025-03-01T00:30+09:00", 7)

    transfer_koi(keeper, koi.id, other_keeper)

    assert list_values(other_keeper, "transferredWaterTest", "pH") == [7]


def test_family_tree_is_linked_by_lineage_ids(keeper, other_keeper):
    grandmother = add_koi(keeper, name="Ume")
    mother = add_koi(
        keeper, name="Beni", mother_id=grandmother.id, external_father={"name": "Taro"}
    )
    add_koi(keeper, name="Sister", mother_id=mother.id)

    transfer_koi(keeper, add_koi(keeper, mother_id=mother.id).id, other_keeper)

    (copy,) = list_records(other_keeper, "koi")
    ancestors = {item["lineageId"]: item for item in copy["ancestors"]}
    parent = ancestors.pop(copy["externalMother"]["lineageId"])
    grandparents = [ancestors.pop(parent[key]) for key in ("motherLineageId", "fatherLineageId")]
    assert [item["name"] for item in (parent, *grandparents)] == ["Beni", "Ume", "Taro"]
    assert ancestors == {}


def test_cover_photo_points_to_its_copy(keeper, other_keeper):
    koi = add_koi(keeper)
    push_operation(keeper, build_update("koi", koi.id, coverPhotoId=add_koi_photo(keeper, koi)))

    transfer_koi(keeper, koi.id, other_keeper)

    assert list_values(other_keeper, "koi", "coverPhotoId") == list_values(
        other_keeper, "photo", "id"
    )


def test_copy_survives_the_deletion_of_the_sender(app, keeper, other_keeper, koi):
    transfer_koi(keeper, koi.id, other_keeper)

    with app.app_context():
        db_session.execute(delete(Profile).where(Profile.id == keeper.id))
        db_session.commit()
        delete_owner_images(keeper.id)

    assert other_keeper.client.get(*list_values(other_keeper, "photo", "url")).status_code == 200


def count_accept_statements(sender, recipient, day_count):
    pond = add_pond(sender)
    start = datetime(2016, 1, 1, 12, tzinfo=UTC)
    koi = add_koi(sender, pond_id=pond.id, acquired_on=start.date())
    instants = [start + timedelta(days=index) for index in range(day_count)]
    with sender.app.app_context():
        tests = [WaterTest(pond_id=pond.id, taken_at=instant, ph=7.5) for instant in instants]
        lengths = [Measurement(koi_id=koi.id, date=item.date(), length_cm=50) for item in instants]
        save_records(sender.id, [*tests, *lengths])
        db_session.commit()
    transfer_id = start_transfer(sender, koi.id, recipient.email).json["id"]
    with record_statements(sender.app) as statements:
        assert accept_transfer(recipient, transfer_id).status_code == 200
    return len(statements)


def test_ten_years_take_as_many_statements_as_one_month(keeper, other_keeper):
    month_count = count_accept_statements(keeper, other_keeper, 30)

    assert count_accept_statements(keeper, other_keeper, 3653) == month_count
