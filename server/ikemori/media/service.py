from typing import IO
from uuid import UUID

from sqlalchemy import select

from ikemori.accounts.revisions import lock_profiles, save_records
from ikemori.core.database import db_session
from ikemori.core.errors import NotFoundError
from ikemori.media.images import decode_image
from ikemori.media.models import Photo
from ikemori.media.storage import has_image, store_image


def get_photo(owner_id: UUID, photo_id: UUID) -> Photo:
    """Return the current row of the photo, or raise a 404."""
    statement = select(Photo).where(Photo.id == photo_id, Photo.owner_id == owner_id)
    photo = db_session.scalar(statement.execution_options(populate_existing=True))
    if photo is None:
        raise NotFoundError("Photo", photo_id)
    return photo


def set_photo_urls(photo: Photo) -> None:
    """Mark `photo`, whose `id` must be set, as having stored image files."""
    photo.url = f"/media/{photo.id}"
    photo.thumbnail_url = f"/media/{photo.id}/thumbnail"


def upload_photo(owner_id: UUID, photo_id: UUID, file: IO[bytes]) -> Photo:
    """Store `file` as the image of a synced photo record. A repeated upload changes nothing."""
    photo = get_photo(owner_id, photo_id)
    if photo.url and has_image(owner_id, photo_id):
        return photo
    # Returns the connection to the pool while the image is decoded.
    db_session.commit()
    image = decode_image(file)

    # The lock keeps a concurrent deletion of the record from leaving the files behind.
    lock_profiles(owner_id)
    photo = get_photo(owner_id, photo_id)
    store_image(owner_id, photo_id, image)
    set_photo_urls(photo)
    save_records(owner_id, [photo])
    db_session.commit()
    return photo
