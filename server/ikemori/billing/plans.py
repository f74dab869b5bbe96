"""Keeps a profile's plan in step with its subscriptions."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select, update

from ikemori.accounts.models import Profile
from ikemori.accounts.revisions import lock_profiles
from ikemori.accounts.service import announce_profile_change
from ikemori.billing.credits import clear_credits, refill_credits
from ikemori.billing.models import Subscription
from ikemori.core.database import db_session, get_current_time

_SELECT_ACTIVE_SUBSCRIPTION = (
    select(Subscription)
    .where(Subscription.profile_id == bindparam("profile_id"), Subscription.is_active)
    .order_by(Subscription.expires_at.desc().nulls_first())
    .limit(1)
)


def find_active_subscription(profile_id: UUID) -> Subscription | None:
    """Return the active subscription of `profile_id` that lasts longest."""
    return db_session.scalar(_SELECT_ACTIVE_SUBSCRIPTION, {"profile_id": profile_id})


def update_plan(locked_profile: Profile) -> None:
    """Upgrade or downgrade after a subscription changed. The caller commits."""
    has_subscription = find_active_subscription(locked_profile.id) is not None
    if has_subscription == (locked_profile.plan == "premium"):
        return
    if has_subscription:
        locked_profile.plan = "premium"
        refill_credits(locked_profile)
    else:
        locked_profile.plan = "free"
        clear_credits(locked_profile)
    announce_profile_change(locked_profile)


def grant_premium(profile_id: UUID, expires_at: datetime | None) -> None:
    """Give Premium until `expires_at`, in place of any earlier grant. The caller commits."""
    _save_grant(profile_id, expires_at, is_active=True)


def revoke_grant(profile_id: UUID) -> None:
    """End the operator's grant; a store subscription stays. The caller commits."""
    _save_grant(profile_id, get_current_time(), is_active=False)


def _save_grant(profile_id: UUID, expires_at: datetime | None, is_active: bool) -> None:
    [profile] = lock_profiles(profile_id)
    grant = Subscription(
        source="operator",
        purchase_id=str(profile_id),
        profile_id=profile_id,
        expires_at=expires_at,
        is_active=is_active,
    )
    db_session.merge(grant)
    update_plan(profile)


def expire_subscriptions() -> None:
    """Deactivate every subscription past its expiry, one transaction per profile."""
    is_expired = Subscription.is_active & (Subscription.expires_at <= get_current_time())
    statement = select(Subscription.profile_id).where(is_expired).distinct()
    for profile_id in db_session.scalars(statement).all():
        for profile in lock_profiles(profile_id):
            db_session.execute(
                update(Subscription)
                .where(Subscription.profile_id == profile_id, is_expired)
                .values(is_active=False)
            )
            update_plan(profile)
        db_session.commit()
