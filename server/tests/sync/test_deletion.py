from uuid import uuid4

import pytest

from ikemori.koi.models import TransferredWaterTest
from tests.support.images import create_uploaded_photo, list_media_files
from tests.support.sync import (
    TIME,
    build_create,
    build_delete,
    build_update,
    create_record,
    pull_changes,
    pull_records,
    push_operations,
)


@pytest.fixture
def pond_id(keeper):
    return create_record(keeper, "pond")


@pytest.fixture
def koi_id(keeper):
    return create_record(keeper, "koi", name="Hana", variety="showa")


def test_deleting_pond_deletes_its_records(keeper, pond_id):
    for record_type in ("feedingPlan", "pondEvent", "reminder"):
        create_record(keeper, record_type, pondId=pond_id)
    create_record(keeper, "photo", testId=create_record(keeper, "waterTest", pondId=pond_id))

    push_operations(keeper, build_delete("pond", pond_id))

    assert list(pull_records(keeper).values()) == [None] * 6


def test_deleting_pond_keeps_its_koi_and_their_moves(keeper, pond_id):
    koi_id = create_record(keeper, "koi", pondId=pond_id)
    move = {"koiId": koi_id, "type": "move", "pondId": pond_id, "fromPondId": pond_id}
    move_id = create_record(keeper, "historyEvent", **move)
    _changes, cursor = pull_changes(keeper)

    push_operations(keeper, build_delete("pond", pond_id))

    records = {change["recordId"]: change["record"] for change in pull_changes(keeper, cursor)[0]}
    assert records[koi_id]["pondId"] is None
    assert (records[move_id]["pondId"], records[move_id]["fromPondId"]) == (None, None)


def test_deleting_pond_follows_moves_of_same_push(create_keeper):
    keeper = create_keeper(plan="premium")
    kept_id, deleted_id = create_record(keeper, "pond"), create_record(keeper, "pond")
    arriving_id = create_record(keeper, "waterTest", pondId=kept_id)
    leaving_id = create_record(keeper, "waterTest", pondId=deleted_id)
    create_record(keeper, "photo", testId=arriving_id)

    push_operations(
        keeper,
        build_update("waterTest", arriving_id, pondId=deleted_id),
        build_update("waterTest", leaving_id, pondId=kept_id),
        build_delete("pond", deleted_id),
    )

    remaining_ids = {record["id"] for record in pull_records(keeper).values() if record}
    assert remaining_ids == {kept_id, leaving_id}


def test_deleting_test_deletes_strip_photo_that_does_not_name_it(keeper, pond_id):
    photo_id = create_record(keeper, "photo")
    test_id = create_record(keeper, "waterTest", pondId=pond_id, stripPhotoId=photo_id)

    push_operations(keeper, build_delete("waterTest", test_id))

    assert pull_records(keeper)[photo_id] is None


def test_deleting_koi_deletes_its_records(keeper, koi_id):
    for record_type in ("measurement", "historyEvent", "photo"):
        create_record(keeper, record_type, koiId=koi_id)
    keeper.add_record(TransferredWaterTest(koi_id=koi_id, pond_name="Old", taken_at=TIME, ph=7))

    push_operations(keeper, build_delete("koi", koi_id))

    assert list(pull_records(keeper).values()) == [None] * 5


@pytest.mark.parametrize(
    ("own_field", "external_field"),
    [("motherId", "externalMother"), ("fatherId", "externalFather")],
)
def test_deleted_parent_becomes_external(keeper, koi_id, own_field, external_field):
    child_id = create_record(keeper, "koi", name="Fry", **{own_field: koi_id})
    lineage_id = pull_records(keeper)[koi_id]["lineageId"]

    push_operations(keeper, build_delete("koi", koi_id))

    child = pull_records(keeper)[child_id]
    expected = {"name": "Hana", "variety": "showa", "lineageId": lineage_id}
    assert (child[own_field], child[external_field]) == (None, expected)


def test_deleting_photo_clears_references_to_it(keeper, pond_id):
    photo_id = create_record(keeper, "photo")
    koi_id = create_record(keeper, "koi", coverPhotoId=photo_id)
    test_id = create_record(keeper, "waterTest", pondId=pond_id, stripPhotoId=photo_id)

    push_operations(keeper, build_delete("photo", photo_id))

    records = pull_records(keeper)
    assert (records[koi_id]["coverPhotoId"], records[test_id]["stripPhotoId"]) == (None, None)


def test_deleting_koi_removes_its_image_files(keeper, koi_id, settings):
    create_uploaded_photo(keeper, koiId=koi_id)

    push_operations(keeper, build_delete("koi", koi_id))

    assert list_media_files(settings) == []


def test_record_created_and_deleted_in_one_push_leaves_tombstones(keeper):
    koi_id = str(uuid4())

    push_operations(
        keeper,
        build_create("koi", koi_id),
        build_create("measurement", koiId=koi_id),
        build_delete("koi", koi_id),
    )

    assert list(pull_records(keeper).values()) == [None, None]
