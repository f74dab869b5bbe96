from datetime import datetime
from uuid import UUID

from ikemori.alerts.models import AlertCause, AlertType
from ikemori.core.realtime import SocketEvent
from ikemori.core.schemas import ResponseSchema


class AlertResponse(ResponseSchema):
    id: UUID
    pond_id: UUID
    type: AlertType
    cause: AlertCause
    source_name: str
    value: float | None
    at: datetime
    ack_at: datetime | None
    resolved_at: datetime | None


class AlertListResponse(ResponseSchema):
    # Unacknowledged alerts first, then newest first.
    alerts: list[AlertResponse]


class AlertChangedEvent(SocketEvent):
    """An alert was raised, acknowledged or resolved."""

    alert: AlertResponse
