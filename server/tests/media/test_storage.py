from uuid import uuid4

from ikemori.media import storage
from ikemori.media.conversion import DecodedImage


def test_copy_outlives_original_owner(app):
    owner_id, image_id, new_owner_id, new_image_id = (uuid4() for _ in range(4))
    with app.app_context():
        storage.store_image(owner_id, image_id, DecodedImage(b"full", b"thumbnail"))
        storage.copy_image(owner_id, image_id, new_owner_id, new_image_id)

        storage.delete_owner_images(owner_id)

        assert not storage.has_image(owner_id, image_id)
        assert storage.read_image(new_owner_id, new_image_id, "thumbnail") == b"thumbnail"
