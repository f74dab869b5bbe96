"""A seller's public page: a name, a slug and the active listings."""

from sqlalchemy import bindparam, func, select
from sqlalchemy.exc import IntegrityError

from ikemori.accounts.models import Profile
from ikemori.accounts.service import announce_profile_change
from ikemori.core.database import db_session
from ikemori.core.errors import ApiError, NotFoundError
from ikemori.core.settings import get_settings
from ikemori.core.translations import Language, translate_text
from ikemori.market.models import Listing
from ikemori.market.schemas import StorefrontResponse, StorefrontUpdate

_SELECT_SELLER = select(Profile).filter_by(storefront_slug=bindparam("slug"), deleted_at=None)
_COUNT_LISTINGS = select(func.count()).where(
    Listing.seller_id == bindparam("seller_id"), Listing.status == "active"
)


def get_public_name(profile: Profile | StorefrontResponse, language: Language) -> str:
    return profile.display_name or translate_text(language, "market:unnamedKeeper")


def describe_storefront(seller: Profile) -> StorefrontResponse:
    return StorefrontResponse(
        slug=seller.storefront_slug,
        display_name=seller.display_name,
        created_at=seller.created_at,
        listing_count=db_session.execute(_COUNT_LISTINGS, {"seller_id": seller.id}).scalar_one(),
        share_url=f"{get_settings().public_url}/s/{seller.storefront_slug}",
    )


def get_storefront(slug: str) -> StorefrontResponse:
    seller = db_session.scalar(_SELECT_SELLER, {"slug": slug})
    if seller is None:
        raise NotFoundError("Storefront", slug)
    return describe_storefront(seller)


def update_storefront(seller: Profile, changes: StorefrontUpdate) -> Profile:
    seller.storefront_slug = changes.slug
    seller.display_name = changes.display_name
    announce_profile_change(seller)
    try:
        db_session.commit()
    except IntegrityError:
        raise ApiError(409, "slugTaken", f"slug {changes.slug} belongs to another seller") from None
    return seller
