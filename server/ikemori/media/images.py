"""Decodes untrusted image data into upright JPEG files that carry no metadata."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from ikemori.core.blocking import run_blocking
from ikemori.core.errors import ApiError

MAX_IMAGE_BYTES = 20 * 1024 * 1024
MAX_IMAGE_PIXELS = 50_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
FULL_SIZE_EDGE_PIXELS = 2048
THUMBNAIL_EDGE_PIXELS = 480
JPEG_QUALITY = 85


@dataclass(frozen=True)
class DecodedImage:
    """One image as two JPEG files."""

    full: bytes
    thumbnail: bytes


class ImageTooLargeError(ApiError):
    def __init__(self, limit_name: str, maximum: int) -> None:
        message = f"{limit_name} must be at most {maximum}"
        super().__init__(413, "imageTooLarge", message, {"limit": limit_name, "max": maximum})


def decode_image(data: bytes) -> DecodedImage:
    """Re-encode `data`, or raise 413 `imageTooLarge` or 422 `invalidImage`."""
    if len(data) > MAX_IMAGE_BYTES:
        raise ImageTooLargeError("imageBytes", MAX_IMAGE_BYTES)
    result = run_blocking(lambda: _try_decode(data))
    if isinstance(result, ApiError):
        raise result
    return result


def _try_decode(data: bytes) -> DecodedImage | ApiError:
    """Return a refusal as a value, because gevent's thread pool prints every raised error."""
    try:
        image = Image.open(BytesIO(data), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_IMAGE_PIXELS:
            return ImageTooLargeError("imagePixels", MAX_IMAGE_PIXELS)
        image.thumbnail((FULL_SIZE_EDGE_PIXELS, FULL_SIZE_EDGE_PIXELS), reducing_gap=1.0)
        pixels = _copy_pixels(ImageOps.exif_transpose(image))
    except Image.DecompressionBombError:
        return ImageTooLargeError("imagePixels", MAX_IMAGE_PIXELS)
    except Exception:
        # Pillow's parsers raise OSError, ValueError, SyntaxError, struct.error and others.
        return ApiError(422, "invalidImage", "file must be a complete JPEG, PNG or WebP image")
    full = _encode_jpeg(pixels)
    pixels.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    return DecodedImage(full=full, thumbnail=_encode_jpeg(pixels))


def _copy_pixels(image: Image.Image) -> Image.Image:
    """Draw `image` on a new white one, which inherits none of its metadata."""
    copy = Image.new("RGB", image.size, "white")
    if image.has_transparency_data:
        image = image.convert("RGBA")
        copy.paste(image, mask=image)
    else:
        copy.paste(image)
    return copy


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
