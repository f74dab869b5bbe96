"""A seller's public page: a name, a slug and the active listings."""

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError

from ikemori.accounts.models import Profile
from ikemori.accounts.service import announce_profile_change
from ikemori.core.database import db_session
from ikemori.core.errors import ApiError, NotFoundError
from ikemori.core.settings import get_settings
from ikemori.core.translations import Language, translate_text
from ikemori.market.models import Listing
from ikemori.market.schemas import StorefrontResponse, StorefrontUpdate


def get_public_name(profile: Profile | StorefrontResponse, language: Language) -> str:
    return profile.display_name or translate_text(language, "market:unnamedKeeper")


def describe_storefront(seller: Profile) -> StorefrontResponse:
    statement = select(func.count()).where(
        Listing.seller_id == seller.id, Listing.status == "active"
    )
    return StorefrontResponse(
        slug=seller.storefront_slug,
        display_name=seller.display_name,
        created_at=seller.created_at,
        listing_count=db_session.execute(statement).scalar_one(),
        share_url=f"{get_settings().public_url}/s/{seller.storefront_slug}",
    )


def get_storefront(slug: str) -> StorefrontResponse:
    statement = select(Profile).where(Profile.storefront_slug == slug, Profile.deleted_at.is_(None))
    seller = db_session.scalar(statement)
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
