from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ikemori.core.database import Base

AlertType = Literal[
    "tempHigh", "tempLow", "levelLow", "deviceOffline", "pumpFault", "topupLimit", "sensorFault"
]
# Finer than the type. It selects the message and identifies an episode.
AlertCause = Literal[
    "tempHigh",
    "tempLow",
    "levelLow",
    "deviceOffline",
    "pumpFault",
    "topupRunLimit",
    "topupDailyLimit",
    "topupValveOpen",
    "topupLevelUnknown",
    "tempProbeFault",
    "levelSensorFault",
    "heaterTempUnknown",
    "feederTempUnknown",
]
TYPE_BY_CAUSE: dict[AlertCause, AlertType] = {
    "tempHigh": "tempHigh",
    "tempLow": "tempLow",
    "levelLow": "levelLow",
    "deviceOffline": "deviceOffline",
    "pumpFault": "pumpFault",
    "topupRunLimit": "topupLimit",
    "topupDailyLimit": "topupLimit",
    "topupValveOpen": "topupLimit",
    "topupLevelUnknown": "sensorFault",
    "tempProbeFault": "sensorFault",
    "levelSensorFault": "sensorFault",
    "heaterTempUnknown": "sensorFault",
    "feederTempUnknown": "sensorFault",
}


class Alert(Base):
    """One episode of a condition, from `at` until `resolved_at`."""

    __tablename__ = "alerts"
    __table_args__ = (
        Index(None, "owner_id", "at"),
        Index(
            None,
            "pond_id",
            "cause",
            "source_id",
            unique=True,
            postgresql_where=text("resolved_at IS NULL"),
        ),
        Index(None, "next_delivery_at", postgresql_where=text("next_delivery_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    pond_id: Mapped[UUID] = mapped_column(ForeignKey("ponds.id", ondelete="CASCADE"), index=True)
    cause: Mapped[AlertCause]
    # The pond, gateway or device in that condition. The alert outlives a removed device.
    source_id: Mapped[UUID]
    source_name: Mapped[str]
    # The reading that raised the alert, in °C or percent.
    value: Mapped[float | None]
    at: Mapped[datetime]
    ack_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]
    # Null once the push is delivered or the alert is acknowledged.
    next_delivery_at: Mapped[datetime | None]

    @property
    def type(self) -> AlertType:
        return TYPE_BY_CAUSE[self.cause]
