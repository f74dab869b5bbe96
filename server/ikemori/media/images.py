"""Decodes an image within the size limits, outside the web worker."""

import shutil
from functools import partial
from tempfile import NamedTemporaryFile
from typing import IO

from ikemori.core.blocking import run_in_subprocess
from ikemori.core.errors import ApiError
from ikemori.media.conversion import MAX_IMAGE_PIXELS, DecodedImage, convert_image

MAX_IMAGE_BYTES = 20 * 1024 * 1024


class ImageTooLargeError(ApiError):
    def __init__(self, limit_name: str, maximum: int) -> None:
        message = f"{limit_name} must be at most {maximum}"
        super().__init__(413, "imageTooLarge", message, {"limit": limit_name, "max": maximum})


def decode_image(file: IO[bytes]) -> DecodedImage:
    """Re-encode `file`, or raise 413 `imageTooLarge` or 422 `invalidImage`."""
    with NamedTemporaryFile() as copy:
        shutil.copyfileobj(file, copy)
        copy.flush()
        if copy.tell() > MAX_IMAGE_BYTES:
            raise ImageTooLargeError("imageBytes", MAX_IMAGE_BYTES)
        # A PNG or WebP image cannot be decoded at a reduced size: 50 megapixels take over 200 MB.
        result = run_in_subprocess(partial(convert_image, copy.name))
    if result == "tooManyPixels":
        raise ImageTooLargeError("imagePixels", MAX_IMAGE_PIXELS)
    if result == "undecodable":
        raise ApiError(422, "invalidImage", "file must be a complete JPEG, PNG or WebP image")
    return result
