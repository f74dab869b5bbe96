"""Push messages, delivered over the user's open sockets and by email."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from ikemori.core.mail import send_email
from ikemori.core.realtime import SocketEvent, emit_event


class PushMessageEvent(SocketEvent):
    """The app shows this event as a notification, and opens `link` when it is tapped."""

    title: str
    body: str
    link: str | None


class PushSender(Protocol):
    def send(self, user_id: UUID, title: str, body: str, link: str | None = None) -> None:
        """Deliver a message, or raise `OSError` or `RedisError` so that the caller can retry.

        `link` is a path in the app, such as `alerts/<id>`. The call waits for the network, so
        make it from a Celery task and outside a transaction.
        """


@dataclass(frozen=True)
class SocketAndEmailPushSender:
    """Sends email as well, because a phone whose app is closed holds no socket."""

    find_email_address: Callable[[UUID], str | None]

    def send(self, user_id: UUID, title: str, body: str, link: str | None = None) -> None:
        emit_event(user_id, PushMessageEvent(title=title, body=body, link=link))
        if email_address := self.find_email_address(user_id):
            send_email(email_address, title, body)
