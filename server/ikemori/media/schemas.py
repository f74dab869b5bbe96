from datetime import datetime
from uuid import UUID

from ikemori.accounts.schemas import SyncedRecordResponse
from ikemori.core.schemas import Instant, RequestSchema


class PhotoFields(RequestSchema):
    koi_id: UUID | None = None
    test_id: UUID | None = None
    taken_at: Instant


class PhotoRecord(SyncedRecordResponse):
    koi_id: UUID | None
    test_id: UUID | None
    taken_at: datetime
    url: str | None
    thumbnail_url: str | None
