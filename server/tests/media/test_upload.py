from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image, ImageCms

from ikemori.media.images import MAX_IMAGE_BYTES
from tests.support.images import (
    create_uploaded_photo,
    encode_image,
    list_media_files,
    upload_image,
)
from tests.support.sync import create_record, pull_changes


@pytest.fixture
def photo_id(keeper):
    return create_record(keeper, "photo")


def download_image(keeper, url):
    return Image.open(BytesIO(keeper.client.get(url).data))


def test_upload_reaches_other_phones(keeper, photo_id):
    _changes, cursor = pull_changes(keeper)

    photo = upload_image(keeper, photo_id).json

    assert photo["url"] == f"/media/{photo_id}"
    assert [change["record"] for change in pull_changes(keeper, cursor)[0]] == [photo]


def test_upload_stores_full_size_and_thumbnail(keeper):
    photo = create_uploaded_photo(keeper, encode_image(Image.new("RGB", (4096, 2048))))

    sizes = [download_image(keeper, photo[field]).size for field in ("url", "thumbnailUrl")]

    assert sizes == [(2048, 1024), (480, 240)]


def test_orientation_is_applied(keeper):
    image = Image.new("RGB", (64, 32), "black")
    image.paste("white", (0, 0, 32, 32))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = create_uploaded_photo(keeper, encode_image(image, exif=exif))

    stored = download_image(keeper, photo["url"]).convert("1", dither=None)
    assert (stored.size, stored.getpixel((16, 8)), stored.getpixel((16, 56))) == ((32, 64), 255, 0)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_metadata_is_dropped(keeper, settings, image_format):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "secret"
    data = encode_image(None, image_format, exif=exif.tobytes(), comment="secret", xmp=b"secret")
    assert b"secret" in data

    create_uploaded_photo(keeper, data)

    assert [b"secret" in path.read_bytes() for path in list_media_files(settings)] == [False] * 2


def build_profile_with_red_and_green_swapped():
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return (
        srgb_profile.replace(b"rXYZ", b"temp").replace(b"gXYZ", b"rXYZ").replace(b"temp", b"gXYZ")
    )


@pytest.mark.parametrize(
    ("profile", "expected_pixel"),
    [(build_profile_with_red_and_green_swapped(), (0, 255, 0)), (b"damaged", (255, 0, 0))],
    ids=["valid", "damaged"],
)
def test_colour_profile_is_applied_if_valid(keeper, profile, expected_pixel):
    data = encode_image(Image.new("RGB", (8, 8), "red"), icc_profile=profile)

    photo = create_uploaded_photo(keeper, data)

    pixel = download_image(keeper, photo["url"]).getpixel((0, 0))
    assert pixel == pytest.approx(expected_pixel, abs=10)


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("RGBA", "PNG"), ("P", "PNG"), ("LA", "PNG"), ("1", "PNG"), ("L", "JPEG"), ("CMYK", "JPEG")],
)
def test_every_colour_mode_is_stored_as_rgb(keeper, mode, image_format):
    photo = create_uploaded_photo(keeper, encode_image(Image.new(mode, (8, 8)), image_format))

    assert download_image(keeper, photo["url"]).mode == "RGB"


def test_repeated_upload_keeps_first_image(keeper):
    photo = create_uploaded_photo(keeper, encode_image(Image.new("RGB", (10, 10))))

    response = upload_image(keeper, photo["id"], encode_image(Image.new("RGB", (20, 20))))

    assert (response.json, download_image(keeper, photo["url"]).size) == (photo, (10, 10))


@pytest.mark.parametrize(
    "data",
    [b"", b"not an image", encode_image()[:-40], encode_image(None, "TIFF"), b"<svg/>"],
    ids=["empty", "text", "truncated", "tiff", "svg"],
)
def test_file_that_is_no_image_is_refused(keeper, photo_id, data):
    response = upload_image(keeper, photo_id, data)

    assert (response.status_code, response.json["code"]) == (422, "invalidImage")


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
def test_file_over_size_limit_is_refused(keeper, photo_id, excess_bytes):
    response = upload_image(keeper, photo_id, bytes(MAX_IMAGE_BYTES + excess_bytes))

    assert (response.status_code, response.json["details"]["limit"]) == (413, "imageBytes")


def test_file_over_json_size_limit_is_accepted(keeper, photo_id):
    assert upload_image(keeper, photo_id, encode_image() + bytes(5_000_000)).status_code == 200


@pytest.mark.parametrize("edge_pixels", [7100, 14_000])
def test_image_over_pixel_limit_is_refused(keeper, photo_id, edge_pixels):
    data = encode_image(Image.new("1", (edge_pixels, edge_pixels)), "PNG")

    response = upload_image(keeper, photo_id, data)

    assert (response.status_code, response.json["details"]["limit"]) == (413, "imagePixels")


def test_text_part_in_place_of_file_is_refused(keeper, photo_id):
    form = {"photoId": photo_id, "file": "text"}

    response = keeper.client.post("/media", data=form, content_type="multipart/form-data")

    assert response.status_code == 422


def test_upload_needs_photo_record(keeper):
    assert upload_image(keeper, str(uuid4())).status_code == 404


def test_upload_to_photo_of_another_account_is_not_found(other_keeper, photo_id):
    assert upload_image(other_keeper, photo_id).status_code == 404


def test_image_of_another_account_is_not_found(keeper, other_keeper):
    photo = create_uploaded_photo(keeper)

    assert other_keeper.client.get(photo["url"]).status_code == 404
