from flask import Response

from ikemori.accounts.authentication import create_authenticated_blueprint, get_current_profile
from ikemori.core.schemas import IdPath
from ikemori.media import service
from ikemori.media.schemas import PhotoRecord, PhotoUploadForm
from ikemori.media.storage import IMAGE_RESPONSES, send_image
from ikemori.media.uploads import allow_image_upload

blueprint = create_authenticated_blueprint("media", __name__)
blueprint.before_request(allow_image_upload)


@blueprint.post("/media", responses={200: PhotoRecord})
def upload_photo(form: PhotoUploadForm) -> PhotoRecord:
    """Store the image of a photo record that was created through sync. Safe to repeat."""
    photo = service.upload_photo(get_current_profile().id, form.photo_id, form.file.stream)
    return PhotoRecord.model_validate(photo)


@blueprint.get("/media/<id>", responses=IMAGE_RESPONSES)
def get_image(path: IdPath) -> Response:
    """Return one of the caller's images at full size."""
    return send_image(get_current_profile().id, path.id)


@blueprint.get("/media/<id>/thumbnail", responses=IMAGE_RESPONSES)
def get_thumbnail(path: IdPath) -> Response:
    """Return the thumbnail of one of the caller's images."""
    return send_image(get_current_profile().id, path.id, "thumbnail")
