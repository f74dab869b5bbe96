"""A local SMTP server that hands each message to a callback and delivers nothing."""

from collections.abc import Callable
from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


@dataclass(frozen=True)
class ReceivedEmail:
    recipient: str
    subject: str
    body: str


@dataclass
class SinkHandler:
    on_email: Callable[[ReceivedEmail], None]

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body_part = message.get_body(("plain",))
        body = body_part.get_content() if body_part else ""
        for recipient in envelope.rcpt_tos:
            self.on_email(ReceivedEmail(recipient, str(message["Subject"]), body))
        return "250 OK"


def start_smtp_sink(port: int, on_email: Callable[[ReceivedEmail], None]) -> Controller:
    controller = Controller(SinkHandler(on_email), hostname="127.0.0.1", port=port)
    controller.start()
    return controller
