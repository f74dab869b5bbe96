from celery import shared_task

from ikemori.billing import credits, plans, purchases
from ikemori.integrations.services import get_services


@shared_task
def update_subscriptions() -> None:
    """Read renewals first, so that a renewed subscription is not expired, then reset credits."""
    if verifier := get_services().google_play_verifier:
        purchases.poll_google_play(verifier)
    plans.expire_subscriptions()
    credits.reset_due_credits()
