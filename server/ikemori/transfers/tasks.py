from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from ikemori.accounts.models import Profile
from ikemori.core.database import db_session
from ikemori.core.mail import send_email
from ikemori.core.settings import get_settings
from ikemori.core.translations import translate_text
from ikemori.inbox.threads import has_blocked
from ikemori.koi.varieties import get_variety_name
from ikemori.market.storefronts import get_public_name
from ikemori.transfers import closing
from ikemori.transfers.models import Transfer


@shared_task(autoretry_for=(OSError,), retry_backoff=True, max_retries=12)
def notify_recipient(transfer_id: UUID) -> None:
    """Email the recipient of a pending transfer, who may have no account yet."""
    transfer = db_session.get(Transfer, transfer_id)
    if transfer is None or transfer.status != "pending":
        return
    sender = db_session.get_one(Profile, transfer.from_id)
    recipient = db_session.scalar(select(Profile).where(Profile.email == transfer.to_email))
    if recipient and db_session.scalar(select(has_blocked(recipient.id, sender.id))):
        return
    db_session.close()
    language = (recipient or sender).language
    values = {
        "sender": get_public_name(sender, language),
        "koi": transfer.koi_name,
        "variety": get_variety_name(transfer.variety, language),
        "days": (transfer.expires_at - transfer.created_at).days,
        "url": f"{get_settings().public_url}/t",
    }
    subject = translate_text(language, "market:transferSubject", **values)
    send_email(
        transfer.to_email, subject, translate_text(language, "market:transferBody", **values)
    )


@shared_task
def expire_transfers() -> None:
    closing.expire_transfers()
