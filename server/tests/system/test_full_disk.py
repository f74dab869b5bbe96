import errno
import os
from contextlib import contextmanager
from itertools import count
from pathlib import Path
from unittest.mock import patch
from uuid import uuid4

from tests.support.images import create_uploaded_photo, list_media_files, upload_image
from tests.support.market import accept_transfer, start_transfer
from tests.support.plans import get_credits
from tests.support.sync import create_record, pull_records


@contextmanager
def fill_disk(free_file_count=0):
    """Fail writes as a full volume does: after a part of the data is in the file."""
    write_bytes, write_indexes = Path.write_bytes, count()

    def write_partially(path, data):
        if next(write_indexes) < free_file_count:
            return write_bytes(path, data)
        with path.open("wb") as file:
            file.write(data[:10])
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    with patch.object(Path, "write_bytes", write_partially):
        yield


def test_upload_fails_without_a_trace(keeper, settings):
    photo_id = create_record(keeper, "photo")

    with fill_disk():
        response = upload_image(keeper, photo_id)

    assert (response.status_code, response.json["code"]) == (507, "storageUnavailable")
    assert (pull_records(keeper)[photo_id]["url"], list_media_files(settings)) == (None, [])


def test_upload_succeeds_once_disk_has_space(keeper):
    photo_id = create_record(keeper, "photo")
    with fill_disk():
        upload_image(keeper, photo_id)

    photo = upload_image(keeper, photo_id).json

    assert keeper.client.get(photo["url"]).status_code == 200


def test_studio_card_that_cannot_be_stored_costs_no_credit(create_keeper):
    keeper = create_keeper(plan="premium", studio_credits=1)
    request = {"requestId": uuid4(), "koiId": create_record(keeper, "koi")}

    with fill_disk():
        response = keeper.client.post("/studio-card", json=request)

    assert (response.status_code, get_credits(keeper)) == (507, 1)


def test_transfer_whose_photos_cannot_be_copied_can_be_accepted_later(keeper, other_keeper):
    koi_id = create_record(keeper, "koi")
    create_uploaded_photo(keeper, koiId=koi_id)
    transfer_id = start_transfer(keeper, koi_id, other_keeper.email).json["id"]

    with fill_disk():
        response = accept_transfer(other_keeper, transfer_id)

    assert (response.status_code, pull_records(other_keeper)) == (507, {})
    assert accept_transfer(other_keeper, transfer_id).status_code == 200


def test_transfer_that_fills_the_disk_midway_leaves_no_copies(keeper, other_keeper, settings):
    koi_id = create_record(keeper, "koi")
    create_uploaded_photo(keeper, koiId=koi_id)
    create_uploaded_photo(keeper, koiId=koi_id)
    transfer_id = start_transfer(keeper, koi_id, other_keeper.email).json["id"]
    original_files = list_media_files(settings)

    with fill_disk(free_file_count=2):
        response = accept_transfer(other_keeper, transfer_id)

    assert (response.status_code, list_media_files(settings)) == (507, original_files)
