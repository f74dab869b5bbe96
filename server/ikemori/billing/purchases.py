"""Records what the stores report about purchases."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update

from ikemori.accounts.revisions import lock_profiles
from ikemori.billing.models import Store, Subscription
from ikemori.billing.plans import update_plan
from ikemori.core.database import db_session, get_current_time
from ikemori.integrations.purchases import (
    GooglePlayVerifier,
    InvalidPurchaseError,
    Purchase,
    StoreUnavailableError,
)

logger = logging.getLogger(__name__)

POLL_INTERVAL = timedelta(hours=12)
# Google Play can restore a subscription that is on hold, and answers for 60 days after expiry.
POLL_PERIOD_AFTER_EXPIRY = timedelta(days=60)


def find_purchase_owner_id(store: Store, purchase_id: str | None) -> UUID | None:
    return db_session.scalar(
        select(Subscription.profile_id).where(
            Subscription.source == store, Subscription.purchase_id == purchase_id
        )
    )


def save_purchase(profile_id: UUID, store: Store, purchase: Purchase) -> None:
    """Bind `purchase` to `profile_id`, update the plan and commit."""
    [profile] = lock_profiles(profile_id)
    subscription = db_session.get(
        Subscription, (store, purchase.purchase_id), populate_existing=True
    )
    if subscription is None:
        subscription = Subscription(
            source=store, purchase_id=purchase.purchase_id, profile_id=profile_id
        )
        db_session.add(subscription)
        _apply_purchase(subscription, purchase)
    elif not _is_outdated(subscription, purchase):
        _apply_purchase(subscription, purchase)
    if subscription.is_active and purchase.replaced_purchase_id:
        _mark_replaced(subscription, purchase.replaced_purchase_id)
    update_plan(profile)
    db_session.commit()


def _is_outdated(subscription: Subscription, purchase: Purchase) -> bool:
    if subscription.source == "googlePlay":
        return subscription.is_replaced
    # An App Store receipt is a snapshot that can be sent again, also after a refund. Only a later
    # period, or the revocation of the current one, updates the subscription.
    if purchase.expires_at == subscription.expires_at:
        return not purchase.is_revoked
    return subscription.expires_at is not None and purchase.expires_at < subscription.expires_at


def _apply_purchase(subscription: Subscription, purchase: Purchase) -> None:
    now = get_current_time()
    subscription.expires_at = purchase.expires_at
    subscription.is_active = not purchase.is_revoked and purchase.expires_at > now
    if subscription.source == "googlePlay":
        subscription.next_poll_at = _calculate_next_poll_time(purchase, now)


def _calculate_next_poll_time(purchase: Purchase, now: datetime) -> datetime | None:
    if purchase.needs_acknowledgement:
        return now
    if purchase.expires_at > now:
        return min(purchase.expires_at, now + POLL_INTERVAL)
    return now + POLL_INTERVAL if now < purchase.expires_at + POLL_PERIOD_AFTER_EXPIRY else None


def _mark_replaced(successor: Subscription, replaced_purchase_id: str) -> None:
    # The row can belong to another profile, which the next expiry run then downgrades.
    db_session.execute(
        update(Subscription)
        .where(
            Subscription.source == successor.source,
            Subscription.purchase_id == replaced_purchase_id,
        )
        .values(expires_at=get_current_time(), is_replaced=True, next_poll_at=None)
    )


def acknowledge_if_needed(verifier: GooglePlayVerifier, purchase: Purchase) -> None:
    """Acknowledge a saved purchase. After a failure the next poll tries again."""
    if not purchase.needs_acknowledgement:
        return
    try:
        verifier.acknowledge_purchase(purchase.purchase_id)
    except (InvalidPurchaseError, StoreUnavailableError) as error:
        logger.warning("Acknowledging a Google Play purchase failed: %s", error)


def poll_google_play(verifier: GooglePlayVerifier) -> None:
    """Read renewals, refunds and holds for every subscription whose poll is due."""
    statement = select(Subscription.profile_id, Subscription.purchase_id).where(
        Subscription.next_poll_at <= get_current_time()
    )
    due_rows = db_session.execute(statement).all()
    db_session.commit()
    for profile_id, purchase_id in due_rows:
        try:
            purchase = verifier.verify_purchase(purchase_id)
        except InvalidPurchaseError as error:
            logger.warning("Google Play no longer knows a purchase of %s: %s", profile_id, error)
            _stop_polling(purchase_id)
        except StoreUnavailableError as error:
            logger.warning("Polling Google Play for profile %s failed: %s", profile_id, error)
        else:
            save_purchase(profile_id, "googlePlay", purchase)
            acknowledge_if_needed(verifier, purchase)


def _stop_polling(purchase_id: str) -> None:
    db_session.execute(
        update(Subscription)
        .where(Subscription.source == "googlePlay", Subscription.purchase_id == purchase_id)
        .values(next_poll_at=None)
    )
    db_session.commit()
