"""What a route needs to receive an image as a multipart form."""

from typing import Annotated

from flask import request
from pydantic import InstanceOf, WithJsonSchema
from werkzeug.datastructures import FileStorage

from ikemori.media.images import MAX_IMAGE_BYTES, ImageTooLargeError

# Leaves room for the multipart framing and the form's other fields.
MAX_UPLOAD_BYTES = MAX_IMAGE_BYTES + 64 * 1024

# A form field that refuses a text part with 422.
UploadedFile = Annotated[
    InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})
]


def allow_image_upload() -> None:
    """Raise the body limit to that of an image. Register it with `blueprint.before_request`."""
    if request.mimetype != "multipart/form-data":
        return
    if (request.content_length or 0) > MAX_UPLOAD_BYTES:
        raise ImageTooLargeError("imageBytes", MAX_IMAGE_BYTES)
    request.max_content_length = MAX_UPLOAD_BYTES
