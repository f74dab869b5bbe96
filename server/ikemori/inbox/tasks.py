from uuid import UUID

from celery import shared_task
from redis import RedisError

from ikemori.accounts.models import Profile
from ikemori.core.database import db_session
from ikemori.core.translations import translate_text
from ikemori.inbox.models import InboxMessage, InboxThread
from ikemori.integrations.services import get_services
from ikemori.market.models import Listing
from ikemori.market.storefronts import get_public_name

MAX_PUSH_BODY_LENGTH = 300


@shared_task(autoretry_for=(OSError, RedisError), retry_backoff=True, max_retries=12)
def push_unread_message(thread_id: UUID, number: int) -> None:
    """Push a message to its recipient, unless it has been read or deleted."""
    message = db_session.get(InboxMessage, (thread_id, number))
    if message is None:
        return
    thread = db_session.get_one(InboxThread, thread_id)
    recipient = db_session.get_one(Profile, thread.get_other_id(message.sender_id))
    if thread.get_read_count(recipient.id) >= number:
        return
    title = translate_text(
        recipient.language,
        "market:messagePushTitle",
        sender=get_public_name(db_session.get_one(Profile, message.sender_id), recipient.language),
        koi=db_session.get_one(Listing, thread.listing_id).name,
    )
    db_session.close()
    body = message.text[:MAX_PUSH_BODY_LENGTH]
    get_services().push_sender.send(recipient.id, title, body, f"inbox/{thread_id}")
