from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select

from ikemori.alerts.models import Alert, AlertCause
from ikemori.alerts.schemas import AlertChangedEvent, AlertResponse
from ikemori.core.database import db_session, get_current_time
from ikemori.core.errors import NotFoundError
from ikemori.core.realtime import emit_event_after_commit
from ikemori.ponds.models import Pond

MAX_LISTED_ALERTS = 200

_SELECT_ALERTS = (
    select(Alert)
    .filter_by(owner_id=bindparam("owner_id"))
    .order_by(Alert.ack_at.is_not(None), Alert.at.desc())
    .limit(MAX_LISTED_ALERTS)
)
_SELECT_OPEN_ALERTS = select(Alert).filter_by(pond_id=bindparam("pond_id"), resolved_at=None)


@dataclass(frozen=True)
class AlertCondition:
    cause: AlertCause
    source_id: UUID
    source_name: str
    # True raises an alert and False resolves it. None keeps the current state (hysteresis).
    is_active: bool | None
    value: float | None = None


def update_alerts(pond: Pond, conditions: Sequence[AlertCondition], now: datetime) -> None:
    """Raise and resolve the alerts of `pond`. An open alert without a condition is resolved.

    The caller serializes calls for one pond, and commits.
    """
    alerts = db_session.scalars(_SELECT_OPEN_ALERTS, {"pond_id": pond.id})
    open_alerts = {(alert.cause, alert.source_id): alert for alert in alerts}
    states = {(item.cause, item.source_id): item.is_active for item in conditions}
    for key, alert in open_alerts.items():
        if states.get(key, False) is False:
            alert.resolved_at = now
            _announce_alert(alert)
    for condition in conditions:
        if condition.is_active and (condition.cause, condition.source_id) not in open_alerts:
            _raise_alert(pond, condition, now)


def _raise_alert(pond: Pond, condition: AlertCondition, now: datetime) -> None:
    alert = Alert(
        id=uuid4(),
        owner_id=pond.owner_id,
        pond_id=pond.id,
        cause=condition.cause,
        source_id=condition.source_id,
        source_name=condition.source_name,
        value=condition.value,
        at=now,
        next_delivery_at=now,
    )
    db_session.add(alert)
    _announce_alert(alert)


def _announce_alert(alert: Alert) -> None:
    event = AlertChangedEvent(alert=AlertResponse.model_validate(alert))
    emit_event_after_commit(alert.owner_id, event)


def list_alerts(owner_id: UUID) -> Sequence[Alert]:
    return db_session.scalars(_SELECT_ALERTS, {"owner_id": owner_id}).all()


def acknowledge_alert(owner_id: UUID, alert_id: UUID) -> Alert:
    statement = select(Alert).where(Alert.id == alert_id, Alert.owner_id == owner_id)
    alert = db_session.scalar(statement.with_for_update())
    if alert is None:
        raise NotFoundError("alert", alert_id)
    alert.ack_at = alert.ack_at or get_current_time()
    # While the email keeps failing, each retry would notify the phone again.
    alert.next_delivery_at = None
    _announce_alert(alert)
    db_session.commit()
    return alert
