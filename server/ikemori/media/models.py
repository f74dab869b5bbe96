from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ikemori.accounts.models import SyncedRecord, create_revision_index


class Photo(SyncedRecord):
    """A photo of a koi or a test strip, or an advisor attachment when it names neither."""

    __tablename__ = "photos"
    __table_args__ = (create_revision_index(),)

    koi_id: Mapped[UUID | None] = mapped_column(ForeignKey("koi.id"), index=True)
    test_id: Mapped[UUID | None] = mapped_column(ForeignKey("water_tests.id"), index=True)
    taken_at: Mapped[datetime]
    # Paths relative to the API's address. Both are null until the image is uploaded.
    url: Mapped[str | None]
    thumbnail_url: Mapped[str | None]
