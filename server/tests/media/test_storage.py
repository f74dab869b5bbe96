import errno
import os
from uuid import uuid4

import pytest

from ikemori.media import storage
from ikemori.media.images import DecodedImage
from tests.support.images import list_media_files, upload_image
from tests.support.sync import create_record, pull_records


@pytest.fixture
def full_disk(monkeypatch):
    """Fails writes as a full volume does: after a part of the data is in the file."""

    def write_partially(path, data):
        with path.open("wb") as file:
            file.write(data[:10])
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    monkeypatch.setattr(storage.Path, "write_bytes", write_partially)
    return monkeypatch


def test_copy_outlives_original_owner(app):
    owner_id, image_id, new_owner_id, new_image_id = (uuid4() for _ in range(4))
    with app.app_context():
        storage.store_image(owner_id, image_id, DecodedImage(b"full", b"thumbnail"))
        storage.copy_image(owner_id, image_id, new_owner_id, new_image_id)

        storage.delete_owner_images(owner_id)

        assert not storage.has_image(owner_id, image_id)
        assert storage.read_image(new_owner_id, new_image_id, "thumbnail") == b"thumbnail"


@pytest.mark.usefixtures("full_disk")
def test_full_disk_fails_upload_without_a_trace(keeper, settings):
    photo_id = create_record(keeper, "photo")

    response = upload_image(keeper, photo_id)

    assert (response.status_code, response.json["code"]) == (507, "storageUnavailable")
    assert (pull_records(keeper)[photo_id]["url"], list_media_files(settings)) == (None, [])


def test_upload_succeeds_once_disk_has_space(keeper, full_disk):
    photo_id = create_record(keeper, "photo")
    upload_image(keeper, photo_id)
    full_disk.undo()

    photo = upload_image(keeper, photo_id).json

    assert keeper.client.get(photo["url"]).status_code == 200
