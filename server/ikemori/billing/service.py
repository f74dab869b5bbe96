from collections.abc import Iterator
from contextlib import contextmanager
from typing import TypeVar
from uuid import UUID

from ikemori.accounts.models import Profile
from ikemori.billing.models import Store
from ikemori.billing.plans import find_active_subscription
from ikemori.billing.purchases import acknowledge_if_needed, find_purchase_owner_id, save_purchase
from ikemori.billing.schemas import SubscriptionResponse
from ikemori.core.database import db_session, get_current_time
from ikemori.core.errors import ApiError
from ikemori.core.rate_limits import consume_rate_limit
from ikemori.integrations.purchases import InvalidPurchaseError, Purchase, StoreUnavailableError
from ikemori.integrations.services import get_services

Verifier = TypeVar("Verifier")

VERIFICATION_RATE = "30/hour"


def get_subscription_status(profile: Profile) -> SubscriptionResponse:
    values = {"profile": profile, "subscription": find_active_subscription(profile.id)}
    return SubscriptionResponse.model_validate(values)


def claim_purchase(profile: Profile, store: Store, receipt: str) -> SubscriptionResponse:
    """Verify `receipt` with `store`, and give `profile` Premium while the purchase lasts."""
    consume_rate_limit(VERIFICATION_RATE, "purchaseVerifications", profile.id)
    services = get_services()
    google_play = services.google_play_verifier
    verifier = _require_verifier(
        services.app_store_verifier if store == "appStore" else google_play
    )
    # Ends the transaction of the authentication query before the network call.
    db_session.commit()
    with _convert_store_errors():
        purchase = verifier.verify_purchase(receipt)
    _check_purchase_owner(profile.id, store, purchase)
    has_ended = purchase.is_revoked or purchase.expires_at <= get_current_time()
    # An ended purchase is saved too, so that an older receipt cannot undo a refund.
    save_purchase(profile.id, store, purchase)
    if google_play:
        acknowledge_if_needed(google_play, purchase)
    if has_ended or profile.plan != "premium":
        message = f"purchase is revoked or expired; expiry is {purchase.expires_at.isoformat()}"
        raise ApiError(422, "purchaseExpired", message)
    return get_subscription_status(profile)


def apply_app_store_notification(signed_payload: str) -> None:
    """Apply a renewal or refund to the account that claimed the purchase, if one has."""
    verifier = _require_verifier(get_services().app_store_verifier)
    with _convert_store_errors():
        purchase = verifier.verify_notification(signed_payload)
    if purchase and (owner_id := find_purchase_owner_id("appStore", purchase.purchase_id)):
        save_purchase(owner_id, "appStore", purchase)


def _check_purchase_owner(profile_id: UUID, store: Store, purchase: Purchase) -> None:
    # A purchase made in the store's own subscription page has no account token, but is linked to
    # the one that it replaces.
    owner = (
        find_purchase_owner_id(store, purchase.purchase_id)
        or purchase.account_token
        or find_purchase_owner_id(store, purchase.replaced_purchase_id)
    )
    if str(owner).lower() != str(profile_id):
        message = f"purchase was not made for profile {profile_id}"
        raise ApiError(409, "purchaseOfOtherAccount", message)


def _require_verifier(verifier: Verifier | None) -> Verifier:
    if verifier is None:
        raise ApiError(503, "storeUnavailable", "no verifier is configured for this store")
    return verifier


@contextmanager
def _convert_store_errors() -> Iterator[None]:
    try:
        yield
    except InvalidPurchaseError as error:
        raise ApiError(422, "invalidPurchase", str(error)) from error
    except StoreUnavailableError as error:
        raise ApiError(503, "storeUnavailable", str(error)) from error
