"""Sends each alert through the push sender, and retries until that succeeds."""

import logging
from datetime import timedelta

from babel.numbers import format_decimal
from sqlalchemy import select, update

from ikemori.accounts.models import Profile
from ikemori.alerts.models import Alert
from ikemori.core.database import db_session, get_current_time
from ikemori.core.translations import translate_text
from ikemori.integrations.services import get_services
from ikemori.ponds.models import Pond

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(minutes=1)
# Bounds one run, so that an SMTP outage cannot keep a worker from the equipment checks.
MAX_RUN_DURATION = timedelta(seconds=4)


def deliver_due_alerts() -> None:
    deadline = get_current_time() + MAX_RUN_DURATION
    while get_current_time() < deadline and (claimed := _claim_due_alert()):
        alert, profile, pond_name = claimed
        values = {"pond": pond_name, "source": alert.source_name}
        values["value"] = _format_value(alert, profile)
        title = translate_text(profile.language, f"alerts:{alert.cause}Title", **values)
        body = translate_text(profile.language, f"alerts:{alert.cause}Body", **values)
        try:
            get_services().push_sender.send(profile.id, title, body, f"alerts/{alert.id}")
        except OSError:
            logger.exception("Delivery of alert %s failed and will be retried", alert.id)
            continue
        db_session.execute(update(Alert).where(Alert.id == alert.id).values(next_delivery_at=None))
        db_session.commit()


def _claim_due_alert() -> tuple[Alert, Profile, str] | None:
    """Postpone the next due alert by `RETRY_DELAY`, so that a failed or killed send is retried."""
    now = get_current_time()
    statement = (
        select(Alert, Profile, Pond.name)
        .join(Profile, Profile.id == Alert.owner_id)
        .join(Pond, Pond.id == Alert.pond_id)
        .where(Alert.next_delivery_at <= now)
        .order_by(Alert.next_delivery_at)
        .limit(1)
        .with_for_update(of=Alert, skip_locked=True)
    )
    row = db_session.execute(statement).first()
    if row is None:
        return None
    alert, profile, pond_name = row
    alert.next_delivery_at = now + RETRY_DELAY
    db_session.commit()
    return alert, profile, pond_name


def _format_value(alert: Alert, profile: Profile) -> str:
    if alert.value is None:
        return ""
    if alert.cause == "levelLow":
        value, unit = alert.value, "%"
    elif profile.temperature_unit == "fahrenheit":
        value, unit = alert.value * 9 / 5 + 32, "°F"
    else:
        value, unit = alert.value, "°C"
    return f"{format_decimal(value, '0.#', locale=profile.language)} {unit}"
