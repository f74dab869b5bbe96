"""What the public sees of one listing."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from ikemori.accounts.models import Profile
from ikemori.core.database import db_session
from ikemori.core.errors import NotFoundError
from ikemori.core.settings import get_settings
from ikemori.koi.lookups import LATEST_MEASUREMENT_ORDER
from ikemori.koi.models import Koi, Measurement
from ikemori.market.models import Listing
from ikemori.market.schemas import ListingDetail, ListingMeasurement, ListingParent
from ikemori.market.search import build_photo_url, build_summary_values
from ikemori.market.service import get_active_listing
from ikemori.market.storefronts import describe_storefront

_SELECT_LISTING = (
    select(Listing, Koi, Profile)
    .join(Koi, Koi.id == Listing.koi_id)
    .join(Profile, Profile.id == Listing.seller_id)
    .where(Listing.id == bindparam("id"), Listing.status == "active", Profile.deleted_at.is_(None))
)
_SELECT_MEASUREMENTS = (
    select(*(getattr(Measurement, name) for name in ListingMeasurement.model_fields))
    .where(Measurement.koi_id == bindparam("koi_id"))
    .order_by(*LATEST_MEASUREMENT_ORDER)
)


def describe_listing(listing_id: UUID) -> ListingDetail:
    row = db_session.execute(_SELECT_LISTING, {"id": listing_id}).one_or_none()
    if row is None:
        raise NotFoundError("Active listing", listing_id)
    listing, koi, seller = row
    return ListingDetail(
        **build_summary_values(listing),
        description=listing.description,
        created_at=listing.created_at,
        koi_id=koi.id,
        is_reserved=koi.status == "transferPending",
        traits=koi.traits,
        birth_year=koi.birth_year,
        breeder=koi.breeder,
        photo_urls=[build_photo_url(listing.id, item, "full") for item in listing.photo_ids],
        measurements=_load_measurements(koi.id),
        mother=_describe_parent(koi.mother_id, koi.external_mother),
        father=_describe_parent(koi.father_id, koi.external_father),
        seller=describe_storefront(seller),
        share_url=f"{get_settings().public_url}/l/{listing.id}",
    )


def _load_measurements(koi_id: UUID) -> list[ListingMeasurement]:
    """Return the measurements of `koi_id`, oldest first."""
    rows = db_session.execute(_SELECT_MEASUREMENTS, {"koi_id": koi_id}).all()
    return [ListingMeasurement.model_validate(row) for row in reversed(rows)]


def _describe_parent(
    parent_id: UUID | None, external_parent: dict[str, Any] | None
) -> ListingParent | None:
    parent = db_session.get(Koi, parent_id) if parent_id else external_parent
    return ListingParent.model_validate(parent) if parent else None


def get_photo_owner_id(listing_id: UUID, photo_id: UUID) -> UUID:
    """Return the seller's id, or raise a 404 unless the active listing shows the photo."""
    listing = get_active_listing(listing_id)
    if photo_id not in listing.photo_ids:
        raise NotFoundError("Photo", photo_id)
    return listing.seller_id
