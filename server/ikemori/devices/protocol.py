"""The messages between the server and a gateway, independent of the gateway's wire format."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Literal, Protocol

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from ikemori.devices.models import Channel, OutputState

# `keep` leaves the output as it is.
FallbackState = Literal["on", "off", "thermostat", "keep"]
PowerW = Annotated[float, Field(ge=-100_000, le=100_000)]


class WireModel(BaseModel):
    """camelCase on the wire. Unknown fields are ignored, so that firmware can add its own."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
    )


class ChannelConfig(WireModel):
    """What a channel does at power-on, without the server, and when a command expires."""

    fallback: FallbackState
    max_run_seconds: int | None = None
    target_temp_c: float | None = None


class ChannelOutput(WireModel):
    is_on: bool
    power_w: PowerW | None = None


class Report(WireModel):
    """An absent sensor field means no sensor. A null one means a faulty sensor."""

    type: Literal["report"] = "report"
    temp_c: float | None = None
    level_pct: float | None = None
    channels: dict[Channel, ChannelOutput]


class ConfigReadback(WireModel):
    type: Literal["configuration"] = "configuration"
    channels: dict[Channel, ChannelConfig]


class Configure(WireModel):
    type: Literal["configure"] = "configure"
    channels: dict[Channel, ChannelConfig]


class Command(WireModel):
    type: Literal["command"] = "command"
    channel: Channel
    state: OutputState
    # When the gateway must return to the channel's fallback state by itself.
    expires_at: datetime | None = None


@dataclass(frozen=True)
class CommandRefusal:
    channel: Channel
    error: str


GatewayEvent = Report | ConfigReadback | CommandRefusal


class GatewayAdapter(Protocol):
    """Translates between these messages and the frames of one kind of hardware."""

    def send_configuration(self, configure: Configure) -> None: ...

    def send_command(self, command: Command, duration_seconds: float | None) -> None: ...

    def request_status(self) -> None:
        """Send a frame that makes the hardware answer with its state."""

    def parse_frame(self, frame: str | bytes) -> GatewayEvent | None:
        """Return the event in `frame`, if any. Raises `ValueError` for a malformed frame."""
