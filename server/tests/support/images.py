"""Builds and uploads images."""

from io import BytesIO

from PIL import Image

from tests.support.sync import create_record


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 48), "red")).save(output, image_format, **options)
    return output.getvalue()


def upload_image(keeper, photo_id, data=None):
    file = (BytesIO(encode_image() if data is None else data), "photo.jpg")
    return keeper.client.post("/media", data={"photoId": photo_id, "file": file})


def create_uploaded_photo(keeper, data=None, **fields):
    """Create a photo record, upload its image and return the record."""
    response = upload_image(keeper, create_record(keeper, "photo", **fields), data)
    assert response.status_code == 200, response.text
    return response.json


def list_media_files(settings):
    return [path for path in settings.media_directory.rglob("*") if path.is_file()]
