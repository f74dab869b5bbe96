"""Outgoing email over SMTP."""

import smtplib
import ssl

from flask_mail import Message

from ikemori.core.settings import Settings, get_settings

SMTP_TIMEOUT_SECONDS = 10


def send_email(recipient: str, subject: str, body: str) -> None:
    """Send a plain-text message. Raises `OSError` if the SMTP server does not accept it."""
    settings = get_settings()
    message = Message(_sanitize_subject(subject), [recipient], body, sender=settings.smtp_sender)
    # Flask-Mail's own connection has no timeout and does not verify certificates.
    with _connect_to_smtp(settings) as connection:
        if settings.smtp_security == "starttls":
            connection.starttls(context=ssl.create_default_context())
        if settings.smtp_username and settings.smtp_password:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        connection.sendmail(settings.smtp_sender, [recipient], message.as_bytes())


def _sanitize_subject(subject: str) -> str:
    """Keep user text in `subject` from adding a header.

    `=?` starts an RFC 2047 encoded word, which the email package decodes, line breaks included.
    """
    return " ".join(subject.split()).replace("=?", "= ?")


def _connect_to_smtp(settings: Settings) -> smtplib.SMTP:
    host, port = settings.smtp_host, settings.smtp_port
    if settings.smtp_security == "tls":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
