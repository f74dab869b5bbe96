"""Converts an untrusted image file into upright sRGB JPEG files that carry no metadata.

It runs in a subprocess, so it imports only Pillow.
"""

from contextlib import suppress
from io import BytesIO
from typing import Literal, NamedTuple

from PIL import Image, ImageCms, ImageOps

MAX_IMAGE_PIXELS = 50_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
FULL_SIZE_EDGE_PIXELS = 2048
THUMBNAIL_EDGE_PIXELS = 480
JPEG_QUALITY = 85

ConversionError = Literal["tooManyPixels", "undecodable"]


class DecodedImage(NamedTuple):
    """One image as two JPEG files."""

    full: bytes
    thumbnail: bytes


def convert_image(path: str) -> DecodedImage | ConversionError:
    try:
        image = Image.open(path, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_IMAGE_PIXELS:
            return "tooManyPixels"
        image.thumbnail((FULL_SIZE_EDGE_PIXELS, FULL_SIZE_EDGE_PIXELS), reducing_gap=1.0)
        pixels = _copy_pixels(_convert_to_srgb(ImageOps.exif_transpose(image)))
    except Image.DecompressionBombError:
        return "tooManyPixels"
    except Exception:
        # Pillow's parsers raise OSError, ValueError, SyntaxError, struct.error and others.
        return "undecodable"
    full = _encode_jpeg(pixels)
    pixels.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    return DecodedImage(full=full, thumbnail=_encode_jpeg(pixels))


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    """Apply the embedded colour profile, such as an iPhone's Display P3, before it is dropped."""
    profile = image.info.get("icc_profile")
    if profile and image.mode in ("RGB", "RGBA"):
        # Viewers show an image with a damaged profile as sRGB.
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            ImageCms.profileToProfile(image, BytesIO(profile), srgb_profile, inPlace=True)
    return image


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
