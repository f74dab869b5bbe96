"""The wire format of Ikemori controllers, specified in docs/device-protocol.md."""

import json
from collections.abc import Callable
from itertools import count
from typing import Annotated, Literal

from pydantic import Field, TypeAdapter

from ikemori.devices.models import Channel
from ikemori.devices.protocol import (
    Command,
    CommandRefusal,
    ConfigReadback,
    Configure,
    GatewayEvent,
    Report,
    WireModel,
)


class Acknowledgement(WireModel):
    type: Literal["ack"]
    id: int
    channel: Channel
    error: Annotated[str, Field(max_length=100)] | None = None


ControllerFrame = Report | ConfigReadback | Acknowledgement
FRAME_PARSER: TypeAdapter[ControllerFrame] = TypeAdapter(
    Annotated[ControllerFrame, Field(discriminator="type")]
)


class ControllerAdapter:
    def __init__(self, send_frame: Callable[[str], None]) -> None:
        self._send_frame = send_frame
        self._command_ids = count(1)

    def send_configuration(self, configure: Configure) -> None:
        self._send_frame(configure.model_dump_json())

    def send_command(self, command: Command, duration_seconds: float | None) -> None:
        frame = {
            "type": "command",
            "id": next(self._command_ids),
            "channel": command.channel,
            "state": command.state,
            "durationSeconds": duration_seconds,
        }
        self._send_frame(json.dumps(frame))

    def request_status(self) -> None:
        self._send_frame(json.dumps({"type": "getReport"}))

    def parse_frame(self, frame: str | bytes) -> GatewayEvent | None:
        message = FRAME_PARSER.validate_json(frame, strict=True)
        if isinstance(message, Acknowledgement):
            return CommandRefusal(message.channel, message.error) if message.error else None
        if isinstance(message, Report):
            self._send_frame(json.dumps({"type": "heartbeat"}))
        return message
