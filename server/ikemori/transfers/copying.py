"""Copies a koi to another account, in a number of statements that no history changes."""

from datetime import date
from typing import Any
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import Subquery, bindparam, func, insert, literal, select

from ikemori.accounts.models import Profile, SyncedRecord
from ikemori.accounts.revisions import reserve_revisions, save_records
from ikemori.core.database import db_session, get_current_time
from ikemori.koi.models import HistoryEvent, Koi, Measurement, TransferredWaterTest
from ikemori.koi.schemas import Ancestor, ExternalParent
from ikemori.market.storefronts import get_public_name
from ikemori.media.models import Photo
from ikemori.media.service import set_photo_urls
from ikemori.media.storage import copy_image, has_image
from ikemori.ponds.models import Pond
from ikemori.transfers.ancestry import build_ancestry_snapshot
from ikemori.transfers.pond_periods import load_history_parameters
from ikemori.transfers.pond_records import (
    SELECT_TREATMENTS,
    build_treatment_events,
    select_water_tests,
)
from ikemori.transfers.schemas import TransferContents

COPIED_KOI_FIELDS = ("name", "variety", "traits", "sex", "birth_year", "breeder", "lineage_id")

# Record type -> the values that are copied. Moves lose their pond ids.
_HISTORY_ROWS: dict[type[SyncedRecord], Subquery] = {
    Measurement: select(
        Measurement.date,
        Measurement.length_cm,
        Measurement.weight_g,
        Measurement.method,
        Measurement.created_at,
    )
    .where(Measurement.koi_id == bindparam("source_koi_id"))
    .subquery(),
    HistoryEvent: select(
        HistoryEvent.date, HistoryEvent.type, HistoryEvent.text, HistoryEvent.created_at
    )
    .where(HistoryEvent.koi_id == bindparam("source_koi_id"))
    .subquery(),
    TransferredWaterTest: select_water_tests().subquery(),
}
_COUNT_HISTORY = select(
    *(select(func.count()).select_from(rows).scalar_subquery() for rows in _HISTORY_ROWS.values())
)
_COUNT_CONTENTS = _COUNT_HISTORY.add_columns(
    select(func.count()).select_from(SELECT_TREATMENTS.subquery()).scalar_subquery()
)
_SELECT_PHOTOS = select(Photo).where(Photo.koi_id == bindparam("koi_id"), Photo.url.is_not(None))


def count_contents(koi: Koi) -> TransferContents:
    row_counts = db_session.execute(_COUNT_CONTENTS, load_history_parameters(koi)).one()
    measurement_count, history_event_count, water_test_count, treatment_count = row_counts
    return TransferContents(
        measurement_count=measurement_count,
        history_event_count=history_event_count + treatment_count,
        water_test_count=water_test_count,
        photo_count=len(_list_stored_photos(koi)),
        ancestor_count=len(build_ancestry_snapshot(koi).ancestors),
    )


def copy_koi(koi: Koi, recipient: Profile, pond: Pond | None) -> Koi:
    """Add a copy of `koi` and its history to `recipient`. The caller holds both profile locks."""
    today = get_current_time().astimezone(ZoneInfo(pond.time_zone if pond else "UTC")).date()
    ancestry = build_ancestry_snapshot(koi)
    photo_copies = {
        photo.id: _copy_photo(photo, recipient.id) for photo in _list_stored_photos(koi)
    }
    cover_photo = photo_copies.get(koi.cover_photo_id) if koi.cover_photo_id else None
    copy = Koi(
        **{field_name: getattr(koi, field_name) for field_name in COPIED_KOI_FIELDS},
        pond_id=pond.id if pond else None,
        acquired_on=today,
        cover_photo_id=cover_photo.id if cover_photo else None,
        external_mother=_build_external_parent(ancestry.mother),
        external_father=_build_external_parent(ancestry.father),
        ancestors=[ancestor.model_dump(mode="json") for ancestor in ancestry.ancestors],
    )
    save_records(recipient.id, [copy])
    db_session.flush()

    for photo in photo_copies.values():
        photo.koi_id = copy.id
    save_records(recipient.id, list(photo_copies.values()))
    _copy_history(koi, copy)
    _add_transfer_events(koi, copy, today)
    return copy


def _copy_history(original: Koi, copy: Koi) -> None:
    parameters = load_history_parameters(original)
    row_counts = db_session.execute(_COUNT_HISTORY, parameters).one()
    for (model, source), row_count in zip(_HISTORY_ROWS.items(), row_counts, strict=True):
        revisions = reserve_revisions(copy.owner_id, row_count)
        rows = select(
            func.gen_random_uuid().label("id"),
            literal(copy.owner_id).label("owner_id"),
            literal(copy.id).label("koi_id"),
            (func.row_number().over() + (revisions.start - 1)).label("revision"),
            *source.c,
        ).params(parameters)
        db_session.execute(insert(model).from_select(list(rows.selected_columns.keys()), rows))
    save_records(copy.owner_id, build_treatment_events(copy.id, parameters))


def _list_stored_photos(koi: Koi) -> list[Photo]:
    photos = db_session.scalars(_SELECT_PHOTOS, {"koi_id": koi.id})
    return [photo for photo in photos if has_image(koi.owner_id, photo.id)]


def _copy_photo(photo: Photo, recipient_id: UUID) -> Photo:
    copy = Photo(id=uuid4(), taken_at=photo.taken_at, created_at=photo.created_at)
    copy_image(photo.owner_id, photo.id, recipient_id, copy.id)
    set_photo_urls(copy)
    return copy


def _build_external_parent(parent: Ancestor | None) -> dict[str, Any] | None:
    return ExternalParent.model_validate(parent).model_dump(mode="json") if parent else None


def _add_transfer_events(original: Koi, copy: Koi, day: date) -> None:
    """Record the handover as "sender → recipient" in the history of both koi."""
    owners = [db_session.get_one(Profile, koi.owner_id) for koi in (original, copy)]
    has_named_owner = any(owner.display_name for owner in owners)
    for koi, owner in zip((original, copy), owners, strict=True):
        names = [get_public_name(profile, owner.language) for profile in owners]
        text = " → ".join(names) if has_named_owner else ""
        save_records(owner.id, [HistoryEvent(koi_id=koi.id, date=day, type="transfer", text=text)])
