from ikemori.accounts.authentication import create_authenticated_blueprint, get_current_profile
from ikemori.billing import service
from ikemori.billing.schemas import AppStoreNotification, PurchaseReceipt, SubscriptionResponse
from ikemori.core.api import NO_CONTENT, NoContent, create_public_blueprint

blueprint = create_authenticated_blueprint("subscription", __name__)
public_blueprint = create_public_blueprint("store_notifications", __name__)


@blueprint.get("/subscription", responses={200: SubscriptionResponse})
def get_subscription() -> SubscriptionResponse:
    """Return the caller's plan, credits and active subscription."""
    return service.get_subscription_status(get_current_profile())


@blueprint.post("/subscription/verify", responses={200: SubscriptionResponse})
def verify_subscription(body: PurchaseReceipt) -> SubscriptionResponse:
    """Verify a purchase with its store and grant Premium."""
    return service.claim_purchase(get_current_profile(), body.store, body.receipt)


@public_blueprint.post("/subscription/app-store-notifications", responses={204: None})
def receive_app_store_notification(body: AppStoreNotification) -> NoContent:
    """Receive an App Store Server Notification (version 2). Its signature authenticates it."""
    service.apply_app_store_notification(body.signed_payload)
    return NO_CONTENT
