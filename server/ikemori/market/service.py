"""Creating, changing and closing listings. A koi's `listed` status follows its listing."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select, update

from ikemori.accounts.models import Profile
from ikemori.accounts.revisions import lock_profiles, save_records
from ikemori.core.database import db_session, get_current_time
from ikemori.core.errors import ApiError, NotFoundError
from ikemori.koi.limits import check_koi_editable
from ikemori.koi.lookups import LATEST_LENGTH, get_own_koi, load_latest_length
from ikemori.koi.models import Koi
from ikemori.market.models import Listing, ListingStatus
from ikemori.market.schemas import KoiListingResponse, ListingFields
from ikemori.market.search import build_search_text
from ikemori.media.models import Photo

_SELECT_ACTIVE_LISTING = select(Listing).filter_by(id=bindparam("id"), status="active")
_SELECT_KOI_LISTING = select(Listing).filter_by(koi_id=bindparam("koi_id"), status="active")
_SELECT_LATEST_LISTING = (
    select(Listing)
    .filter_by(seller_id=bindparam("seller_id"))
    .order_by(Listing.created_at.desc())
    .limit(1)
)


def get_active_listing(listing_id: UUID) -> Listing:
    listing = db_session.scalar(_SELECT_ACTIVE_LISTING, {"id": listing_id})
    if listing is None:
        raise NotFoundError("Active listing", listing_id)
    return listing


def find_koi_listing(koi_id: UUID) -> Listing | None:
    return db_session.scalar(_SELECT_KOI_LISTING, {"koi_id": koi_id})


def describe_koi_listing(koi_id: UUID, seller_id: UUID) -> KoiListingResponse:
    koi = get_own_koi(koi_id, seller_id)
    latest_listing = db_session.scalar(_SELECT_LATEST_LISTING, {"seller_id": seller_id})
    return KoiListingResponse.model_validate(
        {"listing": find_koi_listing(koi.id), "defaults": latest_listing}
    )


def save_listing(koi_id: UUID, seller: Profile, fields: ListingFields) -> Listing:
    """Replace the values of the koi's active listing, or create one."""
    lock_profiles(seller.id)
    koi = get_own_koi(koi_id, seller.id)
    check_koi_editable(seller, koi_id)
    _check_photos(koi_id, fields.photo_ids)
    listing = find_koi_listing(koi_id) or _create_listing(koi)
    for field_name, value in fields.model_dump().items():
        setattr(listing, field_name, value)
    listing.photo_ids = list(dict.fromkeys(fields.photo_ids))
    _copy_koi_values(listing, koi, load_latest_length(koi_id))
    db_session.add(listing)
    db_session.commit()
    return listing


def _create_listing(koi: Koi) -> Listing:
    if koi.status != "active":
        raise ApiError(409, "koiUnavailable", f"Koi {koi.id} has status {koi.status}")
    removed = select(Listing.id).where(Listing.koi_id == koi.id, Listing.removed_at.is_not(None))
    if db_session.scalar(removed.limit(1)):
        raise ApiError(409, "listingRemoved", f"The operator removed a listing of koi {koi.id}")
    koi.status = "listed"
    save_records(koi.owner_id, [koi])
    return Listing(koi_id=koi.id, seller_id=koi.owner_id)


def _check_photos(koi_id: UUID, photo_ids: Sequence[UUID]) -> None:
    uploaded = select(Photo.id).where(Photo.koi_id == koi_id, Photo.url.is_not(None))
    if unknown_ids := set(photo_ids) - set(db_session.scalars(uploaded)):
        message = f"Photo {unknown_ids.pop()} is not an uploaded photo of koi {koi_id}"
        raise ApiError(422, "photoUnavailable", message)


def _copy_koi_values(listing: Listing, koi: Koi, length_cm: float | None) -> None:
    listing.name = koi.name
    listing.variety = koi.variety
    listing.sex = koi.sex
    listing.length_cm = length_cm
    listing.search_text = build_search_text(listing, koi)


def close_own_listing(listing_id: UUID, seller_id: UUID, status: ListingStatus) -> None:
    """Mark the listing as sold or withdrawn. One that is closed already stays as it is."""
    lock_profiles(seller_id)
    listing = db_session.scalar(select(Listing).filter_by(id=listing_id, seller_id=seller_id))
    if listing is None:
        raise NotFoundError("Listing", listing_id)
    _close_listing(listing, status)
    db_session.commit()


def remove_listing(listing_id: UUID) -> None:
    """Withdraw a listing, or a later one of the same koi, on the operator's behalf."""
    listing = db_session.get(Listing, listing_id)
    if listing is None:
        raise NotFoundError("Listing", listing_id)
    lock_profiles(listing.seller_id)
    db_session.refresh(listing)
    listing.removed_at = get_current_time()
    if listing.koi_id and (active_listing := find_koi_listing(listing.koi_id)):
        _close_listing(active_listing, "withdrawn")
    db_session.commit()


def _close_listing(listing: Listing, status: ListingStatus) -> None:
    if listing.status != "active":
        return
    listing.status = status
    koi = db_session.get_one(Koi, listing.koi_id)
    if koi.status == "listed":
        koi.status = "active"
        save_records(koi.owner_id, [koi])


def refresh_listings(seller_id: UUID) -> None:
    """Copy the current values of their koi into the active listings. The caller commits."""
    photo_ids = select(func.array_agg(Photo.id)).where(Photo.koi_id == Koi.id).scalar_subquery()
    rows = db_session.execute(
        select(Listing, Koi, LATEST_LENGTH, photo_ids)
        .join(Koi, Koi.id == Listing.koi_id)
        .where(Listing.seller_id == seller_id, Listing.status == "active")
        .execution_options(populate_existing=True)
    )
    for listing, koi, length_cm, koi_photo_ids in rows:
        _copy_koi_values(listing, koi, length_cm)
        listing.photo_ids = [item for item in listing.photo_ids if item in (koi_photo_ids or [])]


def withdraw_listings(condition: ColumnElement[bool]) -> None:
    """Withdraw the active listings that match, without changing their koi. The caller commits."""
    statement = update(Listing).where(Listing.status == "active", condition)
    db_session.execute(statement.values(status="withdrawn"))
