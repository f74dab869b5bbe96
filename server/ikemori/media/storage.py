"""Image files, stored as `<media directory>/<owner id>/<image id>.<size>.jpg`."""

import logging
import os
import shutil
from collections.abc import Iterable
from contextlib import suppress
from pathlib import Path
from typing import Literal, get_args
from uuid import UUID, uuid4

from flask import Response, send_file
from flask_openapi3.types import ResponseDict

from ikemori.core.blocking import run_blocking
from ikemori.core.database import run_after_rollback
from ikemori.core.errors import ApiError, NotFoundError
from ikemori.core.settings import get_settings
from ikemori.media.conversion import DecodedImage

ImageSize = Literal["full", "thumbnail"]
IMAGE_SIZES: tuple[ImageSize, ...] = get_args(ImageSize)
# The `responses` of a route that returns `send_image(...)`.
IMAGE_RESPONSES: ResponseDict = {
    200: {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}}
}

logger = logging.getLogger(__name__)


def store_image(owner_id: UUID, image_id: UUID, image: DecodedImage) -> None:
    """Write both sizes durably, or raise 507 `storageUnavailable` and leave no partial file."""
    full_path = _get_image_path(owner_id, image_id, "full")
    thumbnail_path = _get_image_path(owner_id, image_id, "thumbnail")
    try:
        run_blocking(lambda: _write_files({thumbnail_path: image.thumbnail, full_path: image.full}))
    except OSError as error:
        logger.error("Writing %s failed: %s", full_path, error)
        raise ApiError(507, "storageUnavailable", "The media directory is not writable") from error


def has_image(owner_id: UUID, image_id: UUID) -> bool:
    return all(_get_image_path(owner_id, image_id, size).exists() for size in IMAGE_SIZES)


def read_image(owner_id: UUID, image_id: UUID, size: ImageSize = "full") -> bytes:
    """Return the JPEG data, or raise a 404."""
    try:
        return _get_image_path(owner_id, image_id, size).read_bytes()
    except FileNotFoundError:
        raise NotFoundError("Image", image_id) from None


def send_image(owner_id: UUID, image_id: UUID, size: ImageSize = "full") -> Response:
    """Return the image as a response that shared caches must not keep, or raise a 404."""
    try:
        response = send_file(_get_image_path(owner_id, image_id, size), mimetype="image/jpeg")
    except FileNotFoundError:
        raise NotFoundError("Image", image_id) from None
    response.headers["Cache-Control"] = "private, max-age=86400"
    return response


def copy_image(owner_id: UUID, image_id: UUID, new_owner_id: UUID, new_image_id: UUID) -> None:
    """Give `new_owner_id` files that outlive the originals, unless the transaction rolls back."""
    image = DecodedImage(
        full=read_image(owner_id, image_id, "full"),
        thumbnail=read_image(owner_id, image_id, "thumbnail"),
    )
    store_image(new_owner_id, new_image_id, image)
    run_after_rollback(lambda: delete_images(new_owner_id, [new_image_id]))


def delete_images(owner_id: UUID, image_ids: Iterable[UUID]) -> None:
    for image_id in image_ids:
        for size in IMAGE_SIZES:
            _get_image_path(owner_id, image_id, size).unlink(missing_ok=True)


def delete_owner_images(owner_id: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(_get_owner_directory(owner_id))


def _get_owner_directory(owner_id: UUID) -> Path:
    return get_settings().media_directory.absolute() / str(owner_id)


def _get_image_path(owner_id: UUID, image_id: UUID, size: ImageSize) -> Path:
    return _get_owner_directory(owner_id) / f"{image_id}.{size}.jpg"


def _write_files(contents: dict[Path, bytes]) -> None:
    """Write files of one directory, renaming them into place only when all are on disk."""
    directory = next(iter(contents)).parent
    directory.mkdir(parents=True, exist_ok=True)
    temporary_paths = {path: directory / f"{uuid4()}.tmp" for path in contents}
    try:
        for path, data in contents.items():
            temporary_paths[path].write_bytes(data)
            _flush_to_disk(temporary_paths[path])
        for path, temporary_path in temporary_paths.items():
            temporary_path.replace(path)
        _flush_to_disk(directory)
    finally:
        for temporary_path in temporary_paths.values():
            temporary_path.unlink(missing_ok=True)


def _flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
