"""The keeper's records that a question refers to."""

from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from ikemori.accounts.models import SyncedRecord
from ikemori.advisor.schemas import AdvisorQuestion
from ikemori.core.database import db_session
from ikemori.core.errors import NotFoundError
from ikemori.koi.models import Koi
from ikemori.media.models import Photo
from ikemori.ponds.models import WaterTest

Record = TypeVar("Record", bound=SyncedRecord)


@dataclass(frozen=True)
class Attachments:
    photo: Photo | None
    koi: Koi | None
    water_test: WaterTest | None


def load_attachments(owner_id: UUID, question: AdvisorQuestion) -> Attachments:
    """Return the current rows, or raise a 404 if one is missing or belongs to another account."""
    return Attachments(
        photo=load_record(Photo, owner_id, question.photo_id),
        koi=load_record(Koi, owner_id, question.koi_id),
        water_test=load_record(WaterTest, owner_id, question.water_test_id),
    )


def load_record(model: type[Record], owner_id: UUID, record_id: UUID | None) -> Record | None:
    """Return None for a `record_id` of None, and raise a 404 for one that `owner_id` lacks."""
    if record_id is None:
        return None
    statement = select(model).where(model.id == record_id, model.owner_id == owner_id)
    record = db_session.scalar(statement.execution_options(populate_existing=True))
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record
