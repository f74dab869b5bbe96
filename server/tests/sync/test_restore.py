"""The records that phones return after a restore. Each test's data at the start is the backup."""

from io import BytesIO
from uuid import uuid4

import pytest

from ikemori.media.images import decode_image
from ikemori.media.storage import store_image
from ikemori.ponds.models import Pond
from tests.support.images import encode_image
from tests.support.sync import (
    build_create,
    build_delete,
    build_update,
    create_record,
    get_outcome,
    pull_changes,
    pull_records,
    push_operation,
)

OLDER = {"revision": 100}
NEWER = {"revision": 200}


@pytest.fixture
def rotate_epoch(app):
    return lambda: app.test_cli_runner().invoke(args=["rotate-sync-epoch"])


@pytest.fixture
def koi_id(keeper, rotate_epoch):
    """A koi in a backup that has been restored."""
    koi_id = create_record(keeper, "koi", name="Backup")
    rotate_epoch()
    return koi_id


def test_each_rotation_gives_a_new_epoch(keeper, rotate_epoch):
    epochs = {keeper.client.get("/sync").json["epoch"]}
    for _ in range(2):
        rotate_epoch()
        epochs.add(keeper.client.get("/sync").json["epoch"])

    assert len(epochs) == 3


@pytest.mark.usefixtures("koi_id")
def test_pull_names_last_revision_of_backup(keeper):
    create_record(keeper, "pond")

    assert keeper.client.get("/sync").json["backupRevision"] == 1


def test_push_under_previous_epoch_is_refused(keeper, rotate_epoch):
    query = {"epoch": keeper.client.get("/sync").json["epoch"]}
    rotate_epoch()

    body = {"operations": [build_create("pond")]}
    response = keeper.client.post("/sync", query_string=query, json=body)

    assert (response.status_code, response.json["code"]) == (409, "epochChanged")
    assert pull_records(keeper) == {}


def test_push_names_revision_that_pull_gives_its_record(keeper):
    response = keeper.client.post("/sync", json={"operations": [build_create("pond")]})

    [change], _cursor = pull_changes(keeper)
    assert response.json["revision"] == change["revision"]


@pytest.mark.parametrize("order", [1, -1])
def test_newer_copy_wins_in_either_order(keeper, koi_id, order):
    older = build_update("koi", koi_id, name="Older") | OLDER
    newer = build_update("koi", koi_id, name="Backup") | NEWER

    for operation in [older, newer][::order]:
        push_operation(keeper, operation)

    assert pull_records(keeper)[koi_id]["name"] == "Backup"


@pytest.mark.parametrize("order", [1, -1])
def test_edit_after_restore_merges_with_returned_copy_in_either_order(keeper, koi_id, order):
    edit = build_update("koi", koi_id, name="Edited")
    returned = build_update("koi", koi_id, name="Returned", breeder="Sakai") | NEWER

    for operation in [edit, returned][::order]:
        push_operation(keeper, operation)

    koi = pull_records(keeper)[koi_id]
    assert (koi["name"], koi["breeder"]) == ("Edited", "Sakai")


def test_returned_external_parent_does_not_replace_parent_set_after_restore(keeper, koi_id):
    mother_id = create_record(keeper, "koi")
    push_operation(keeper, build_update("koi", koi_id, motherId=mother_id))

    push_operation(keeper, build_update("koi", koi_id, externalMother={"name": "Beni"}) | NEWER)

    assert pull_records(keeper)[koi_id]["motherId"] == mother_id


@pytest.mark.usefixtures("koi_id")
def test_newer_create_updates_only_its_given_fields(keeper):
    pond_id = str(uuid4())
    push_operation(keeper, build_create("pond", pond_id, name="Older", feedingPct=50) | OLDER)

    pond = push_operation(keeper, build_create("pond", pond_id, name="Newer") | NEWER)["record"]

    assert (pond["name"], pond["feedingPct"]) == ("Newer", 50)


def test_returned_update_leaves_deleted_record_deleted(keeper, koi_id):
    push_operation(keeper, build_delete("koi", koi_id))

    result = push_operation(keeper, build_update("koi", koi_id, name="Returned") | NEWER)

    assert (result["status"], result["record"]) == (200, None)


def test_returned_link_to_deleted_record_is_dropped(keeper, koi_id):
    pond_id = str(uuid4())
    push_operation(keeper, build_delete("pond", pond_id))

    update = build_update("koi", koi_id, name="Returned", pondId=pond_id) | NEWER
    koi = push_operation(keeper, update)["record"]

    assert (koi["name"], koi["pondId"]) == ("Returned", None)


def test_returned_record_of_deleted_koi_is_deleted(keeper, koi_id):
    push_operation(keeper, build_delete("koi", koi_id))
    create = build_create("measurement", koiId=koi_id) | NEWER

    push_operation(keeper, create)

    assert pull_records(keeper)[create["recordId"]] is None


@pytest.mark.parametrize(("name", "expected"), [("Second", 200), ("Changed", 402)])
def test_read_only_pond_refuses_only_a_changed_copy(keeper, rotate_epoch, name, expected):
    create_record(keeper, "pond")
    pond_id = keeper.add_record(Pond(name="Second", volume_l=500)).id
    rotate_epoch()

    result = push_operation(keeper, build_update("pond", pond_id, name=name) | NEWER)

    assert result["status"] == expected


def test_edit_in_second_backup_yields_to_its_returned_successor(keeper, koi_id, rotate_epoch):
    push_operation(keeper, build_update("koi", koi_id, name="Second backup"))
    _changes, cursor = pull_changes(keeper)
    rotate_epoch()

    update = build_update("koi", koi_id, name="Returned") | {"revision": cursor + 1}

    assert push_operation(keeper, update)["record"]["name"] == "Returned"


@pytest.mark.parametrize("has_files", [True, False])
def test_returned_photo_has_url_if_its_files_survived(app, keeper, koi_id, has_files):
    photo_id = uuid4()
    if has_files:
        with app.app_context():
            store_image(keeper.id, photo_id, decode_image(BytesIO(encode_image())))

    photo = push_operation(keeper, build_create("photo", photo_id, koiId=koi_id) | NEWER)["record"]

    assert (photo["url"] is not None) == has_files


@pytest.mark.parametrize("revision", [-1, 2**63, "7"])
def test_invalid_revision_is_refused(keeper, koi_id, revision):
    update = build_update("koi", koi_id, name="Returned") | {"revision": revision}

    assert get_outcome(push_operation(keeper, update)) == (422, "invalidInput")
