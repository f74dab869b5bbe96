from flask import Response

from ikemori.accounts.authentication import create_authenticated_blueprint, get_current_profile
from ikemori.accounts.schemas import ProfileResponse
from ikemori.core.api import NO_CONTENT, NoContent, create_public_blueprint
from ikemori.core.schemas import IdPath
from ikemori.market import countries, details, search, service, storefronts
from ikemori.market.schemas import (
    CountryNames,
    CountryQuery,
    KoiListingResponse,
    ListingClosure,
    ListingDetail,
    ListingFields,
    ListingPage,
    ListingPhotoPath,
    ListingQuery,
    OwnListing,
    StorefrontPath,
    StorefrontResponse,
    StorefrontUpdate,
)
from ikemori.media.storage import IMAGE_RESPONSES, send_image

public_blueprint = create_public_blueprint("market", __name__)
blueprint = create_authenticated_blueprint("selling", __name__)


@public_blueprint.get("/listings", responses={200: ListingPage})
def search_listings(query: ListingQuery) -> ListingPage:
    """Return one page of the active listings that match every given filter."""
    return search.search_listings(query)


@public_blueprint.get("/listings/<id>", responses={200: ListingDetail})
def get_listing(path: IdPath) -> ListingDetail:
    """Return an active listing."""
    return details.describe_listing(path.id)


@public_blueprint.get("/listings/<id>/photos/<photo_id>/<size>", responses=IMAGE_RESPONSES)
def get_listing_photo(path: ListingPhotoPath) -> Response:
    """Return a photo that the seller chose for an active listing."""
    return send_image(details.get_photo_owner_id(path.id, path.photo_id), path.photo_id, path.size)


@public_blueprint.get("/storefronts/<slug>", responses={200: StorefrontResponse})
def get_storefront(path: StorefrontPath) -> StorefrontResponse:
    """Return a seller's public profile."""
    return storefronts.get_storefront(path.slug)


@public_blueprint.get("/countries", responses={200: CountryNames})
def get_country_names(query: CountryQuery) -> CountryNames:
    """Return the name of every country in one language."""
    return CountryNames(names=countries.get_country_names(query.language))


@blueprint.put("/storefront", responses={200: ProfileResponse})
def update_storefront(body: StorefrontUpdate) -> ProfileResponse:
    """Change the name and slug of the caller's storefront."""
    profile = storefronts.update_storefront(get_current_profile(), body)
    return ProfileResponse.model_validate(profile)


@blueprint.get("/koi/<id>/listing", responses={200: KoiListingResponse})
def get_koi_listing(path: IdPath) -> KoiListingResponse:
    """Return the active listing of one of the caller's koi, and defaults for a new one."""
    return service.describe_koi_listing(path.id, get_current_profile().id)


@blueprint.put("/koi/<id>/listing", responses={200: OwnListing})
def save_koi_listing(path: IdPath, body: ListingFields) -> OwnListing:
    """List a koi for sale, or change its active listing."""
    return OwnListing.model_validate(service.save_listing(path.id, get_current_profile(), body))


@blueprint.post("/listings/<id>/close", responses={204: None})
def close_listing(path: IdPath, body: ListingClosure) -> NoContent:
    """Withdraw one of the caller's listings, or mark it as sold."""
    service.close_own_listing(path.id, get_current_profile().id, body.status)
    return NO_CONTENT
