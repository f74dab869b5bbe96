"""Asks the model for the picture of a card. The app draws the text and the QR code."""

from io import BytesIO
from uuid import UUID

from PIL import Image, ImageOps

from ikemori.core.blocking import run_blocking
from ikemori.core.errors import ApiError
from ikemori.integrations.model_calls import request_edited_image, request_generated_image
from ikemori.integrations.prompts import render_template
from ikemori.koi.models import Koi
from ikemori.koi.varieties import VARIETY_NAMES
from ikemori.media.conversion import DecodedImage
from ikemori.media.images import decode_image
from ikemori.media.service import get_photo
from ikemori.media.storage import read_image

CANVAS_SIZE = (1024, 1024)
# A card shows a 5:6 crop of the square, so the photo must fit inside that area.
PHOTO_AREA_SIZE = (820, 960)
CANVAS_COLOR = "#1868b4"


def request_portrait(koi: Koi, photo_id: UUID | None) -> DecodedImage:
    """Return the photo on a studio backdrop, or an illustration if `photo_id` is None."""
    if photo_id is None:
        variety = VARIETY_NAMES[koi.variety]
        instructions = render_template("ikemori.studio", "studio_illustration", variety=variety)
        return decode_image(BytesIO(request_generated_image(koi.owner_id, instructions)))
    photo = _read_koi_photo(koi, photo_id)
    canvas = run_blocking(lambda: _center_on_canvas(photo))
    instructions = render_template("ikemori.studio", "studio_photo")
    return decode_image(BytesIO(request_edited_image(koi.owner_id, instructions, canvas)))


def _read_koi_photo(koi: Koi, photo_id: UUID) -> bytes:
    photo = get_photo(koi.owner_id, photo_id)
    if photo.koi_id != koi.id:
        raise ApiError(422, "photoOfOtherKoi", f"photoId {photo_id} is not a photo of {koi.id}")
    if photo.url is None:
        raise ApiError(409, "photoNotUploaded", f"photoId {photo_id} has no image yet")
    return read_image(koi.owner_id, photo_id)


def _center_on_canvas(jpeg_image: bytes) -> bytes:
    photo = ImageOps.contain(Image.open(BytesIO(jpeg_image)), PHOTO_AREA_SIZE)
    canvas = Image.new("RGB", CANVAS_SIZE, CANVAS_COLOR)
    canvas.paste(photo, ((canvas.width - photo.width) // 2, (canvas.height - photo.height) // 2))
    output = BytesIO()
    canvas.save(output, "JPEG", quality=92)
    return output.getvalue()
