from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ForeignKey, Index, Text, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ikemori.core.database import Base, get_current_time

GatewayKind = Literal["controller", "plug"]
Channel = Literal["pump", "aeration", "uv", "heater", "light", "feeder", "topup", "other"]
DeviceMode = Literal["on", "off", "auto"]
# `thermostat` makes a controller regulate its heater by its own probe.
OutputState = Literal["on", "off", "thermostat"]
ScheduleAction = Literal["on", "off"]
TopupLock = Literal["topupRunLimit", "topupDailyLimit", "topupValveOpen", "topupLevelUnknown"]
DecisionReason = Literal[
    "manual",
    "default",
    "paused",
    "schedule",
    "price",
    "priceOverridden",
    "pumpOff",
    "thermostat",
    "targetReached",
    "tempUnknown",
    "tooCold",
    "feedingSuspended",
    "feeding",
    "filling",
    "levelReached",
    "needsCalibration",
    "notReady",
    "topupRunLimit",
    "topupDailyLimit",
    "topupValveOpen",
    "topupLevelUnknown",
]

LIFE_SUPPORT_CHANNELS: tuple[Channel, ...] = ("pump", "aeration")
# These channels are on only during a `DeviceRun`.
DOSING_CHANNELS: tuple[Channel, ...] = ("feeder", "topup")


class ProvisionedController(Base):
    """The credentials of a manufactured controller, paired or not."""

    __tablename__ = "provisioned_controllers"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    secret_hash: Mapped[str] = mapped_column(unique=True)
    pairing_code_hash: Mapped[str] = mapped_column(unique=True)
    channels: Mapped[list[Channel]] = mapped_column(ARRAY(Text))


class Gateway(Base):
    """A paired controller or smart plug: the hardware at the other end of one socket."""

    __tablename__ = "gateways"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    pond_id: Mapped[UUID] = mapped_column(ForeignKey("ponds.id", ondelete="CASCADE"), index=True)
    kind: Mapped[GatewayKind]
    # Null until the keeper names it. A plug goes by the name of its only device.
    name: Mapped[str | None]
    secret_hash: Mapped[str] = mapped_column(unique=True)
    channels: Mapped[list[Channel]] = mapped_column(ARRAY(Text))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The last run of the periodic check.
    checked_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # The open socket, and the Redis channel of the worker that holds it.
    connection_id: Mapped[UUID | None]
    worker_channel: Mapped[str | None]
    last_seen: Mapped[datetime | None]
    # Channel -> the `protocol.ChannelConfig` that was read back on this connection.
    confirmed_config: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    # Channel -> the latest `protocol.ChannelOutput`.
    outputs: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)

    # The values of the last report. Null if the sensor is absent or faulty.
    temp_c: Mapped[float | None]
    level_pct: Mapped[float | None]
    temp_fault_at: Mapped[datetime | None]
    level_fault_at: Mapped[datetime | None]

    devices: Mapped[list["Device"]] = relationship(
        back_populates="gateway", cascade="all, delete-orphan", passive_deletes=True
    )


class Device(Base):
    """The equipment on one channel of a gateway."""

    __tablename__ = "devices"
    __table_args__ = (UniqueConstraint("gateway_id", "channel"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    gateway_id: Mapped[UUID] = mapped_column(ForeignKey("gateways.id", ondelete="CASCADE"))
    channel: Mapped[Channel]
    # Null until the keeper names it. It then goes by the translated name of its channel.
    name: Mapped[str | None]
    mode: Mapped[DeviceMode]
    paused_until: Mapped[datetime | None]

    follows_price: Mapped[bool]
    target_temp_c: Mapped[float]
    has_thermostat: Mapped[bool]
    grams_per_second: Mapped[float | None]
    litres_per_minute: Mapped[float | None]
    refill_below_pct: Mapped[int]

    topup_lock: Mapped[TopupLock | None]
    low_power_since: Mapped[datetime | None]
    # The occurrence of a schedule that the feeder last served.
    last_scheduled_feed_at: Mapped[datetime | None]

    # The latest decision, as its tile shows it.
    reason: Mapped[DecisionReason] = mapped_column(default="notReady")
    reason_until: Mapped[datetime | None]
    reason_price_limit: Mapped[float | None]

    # The latest command on the current connection.
    commanded_state: Mapped[OutputState | None]
    commanded_at: Mapped[datetime | None]
    commanded_until: Mapped[datetime | None]

    gateway: Mapped[Gateway] = relationship(back_populates="devices")
    schedules: Mapped[list["Schedule"]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def is_on(self) -> bool | None:
        """The output state that the gateway last reported."""
        is_on: bool | None = self.gateway.outputs.get(self.channel, {}).get("isOn")
        return is_on

    @property
    def power_w(self) -> float | None:
        power_w: float | None = self.gateway.outputs.get(self.channel, {}).get("powerW")
        return power_w


class Schedule(Base):
    __tablename__ = "schedules"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), index=True
    )
    # "<minute> <hour> * * <ISO weekdays>", in the pond's time zone.
    cron: Mapped[str]
    action: Mapped[ScheduleAction]
    max_price_per_kwh: Mapped[float | None]
    grams: Mapped[float | None]
    updated_at: Mapped[datetime]


class DeviceRun(Base):
    """A feed or a top-up. It is committed before its command is sent."""

    __tablename__ = "device_runs"
    __table_args__ = (Index(None, "pond_id", "ends_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The water of a removed valve still counts toward the pond's daily limit.
    pond_id: Mapped[UUID] = mapped_column(ForeignKey("ponds.id", ondelete="CASCADE"))
    device_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("devices.id", ondelete="SET NULL"), index=True
    )
    started_at: Mapped[datetime]
    # The deadline, or the time of an earlier stop.
    ends_at: Mapped[datetime]
    is_finished: Mapped[bool]
    # Null for a feed.
    litres_per_minute: Mapped[float | None]


class ReadingColumns:
    gateway_id: Mapped[UUID] = mapped_column(
        ForeignKey("gateways.id", ondelete="CASCADE"), primary_key=True
    )
    at: Mapped[datetime] = mapped_column(primary_key=True)
    temp_c: Mapped[float | None]
    level_pct: Mapped[float | None]
    # The sum over the gateway's channels.
    power_w: Mapped[float | None]


class Reading(ReadingColumns, Base):
    __tablename__ = "readings"


class HourlyReading(ReadingColumns, Base):
    """The mean of the readings in the hour from `at`."""

    __tablename__ = "hourly_readings"


class Panel(Base):
    __tablename__ = "panels"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    device_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
