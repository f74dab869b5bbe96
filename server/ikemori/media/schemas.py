from datetime import datetime
from uuid import UUID

from ikemori.accounts.schemas import SyncedRecordResponse
from ikemori.core.schemas import PastInstant, QuerySchema, RequestSchema
from ikemori.media.uploads import UploadedFile


class PhotoFields(RequestSchema):
    koi_id: UUID | None = None
    test_id: UUID | None = None
    taken_at: PastInstant


class PhotoRecord(SyncedRecordResponse):
    koi_id: UUID | None
    test_id: UUID | None
    taken_at: datetime
    url: str | None
    thumbnail_url: str | None


class PhotoUploadForm(QuerySchema):
    photo_id: UUID
    file: UploadedFile
