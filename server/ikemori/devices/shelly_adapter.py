"""The JSON-RPC of Shelly Gen2 and later, on the device's outbound WebSocket."""

import json
from collections.abc import Callable
from itertools import count
from typing import Any

from pydantic import BaseModel, ConfigDict, Field

from ikemori.devices.models import Channel
from ikemori.devices.protocol import (
    ChannelConfig,
    ChannelOutput,
    Command,
    CommandRefusal,
    ConfigReadback,
    Configure,
    FallbackState,
    GatewayEvent,
    PowerW,
    Report,
)

INITIAL_STATE_BY_FALLBACK: dict[FallbackState, str] = {
    "on": "on",
    "off": "off",
    "keep": "restore_last",
}
FALLBACK_BY_INITIAL_STATE = {state: name for name, state in INITIAL_STATE_BY_FALLBACK.items()}
MAX_PENDING_REQUESTS = 100


class ShellyModel(BaseModel):
    model_config = ConfigDict(allow_inf_nan=False, strict=True)


class RpcError(ShellyModel):
    code: int


class RpcFrame(ShellyModel):
    id: int | None = None
    method: str | None = None
    params: dict[str, Any] = {}
    result: dict[str, Any] | None = None
    error: RpcError | None = None


class SwitchStatus(ShellyModel):
    output: bool | None = None
    apower: PowerW | None = None
    timer_duration: float | None = None


class ProbeStatus(ShellyModel):
    temp_c: float | None = Field(default=None, alias="tC")


class DeviceStatus(ShellyModel):
    switch: SwitchStatus | None = Field(default=None, alias="switch:0")
    # Add-on probes start at 100. `temperature:0` and the switch's own sensor are not in the water.
    probe: ProbeStatus | None = Field(default=None, alias="temperature:100")


class SwitchConfig(ShellyModel):
    initial_state: str
    auto_on: bool
    auto_off: bool
    auto_off_delay: float


class ShellyAdapter:
    def __init__(self, send_frame: Callable[[str], None], channel: Channel) -> None:
        self._send_frame = send_frame
        self._channel = channel
        self._request_ids = count(1)
        self._pending_methods: dict[int, str] = {}
        # Notifications are partial, so each is merged into the last full status.
        self._status: dict[str, Any] = {}
        # The status request that follows the latest timed command, and the state it set.
        self._timer_check: tuple[int, bool] | None = None

    def send_configuration(self, configure: Configure) -> None:
        config = configure.channels[self._channel]
        values: dict[str, object] = {
            "initial_state": INITIAL_STATE_BY_FALLBACK[config.fallback],
            "auto_on": False,
            "auto_off": config.max_run_seconds is not None,
        }
        if config.max_run_seconds is not None:
            values["auto_off_delay"] = config.max_run_seconds
        self._send_request("Switch.SetConfig", id=0, config=values)
        self._send_request("Switch.GetConfig", id=0)

    def send_command(self, command: Command, duration_seconds: float | None) -> None:
        is_on = command.state == "on"
        # `toggle_after` reverts in either direction. A command has a duration only when it
        # departs from the fallback state, so one that closes a valve never carries it.
        timer = {} if duration_seconds is None else {"toggle_after": duration_seconds}
        self._send_request("Switch.Set", id=0, on=is_on, **timer)
        request_id = self._send_request("Shelly.GetStatus")
        self._timer_check = (request_id, is_on) if timer else None

    def request_status(self) -> None:
        self._send_request("Shelly.GetStatus")

    def parse_frame(self, frame: str | bytes) -> GatewayEvent | None:
        message = RpcFrame.model_validate_json(frame)
        if message.method == "NotifyFullStatus":
            return self._replace_status(message.params)
        if message.method == "NotifyStatus":
            return self._merge_status(message.params)
        method = None if message.id is None else self._pending_methods.pop(message.id, None)
        if method is None:
            return None
        if message.error:
            return CommandRefusal(self._channel, f"{method} failed with {message.error.code}")
        if method == "Switch.GetConfig":
            return self._read_configuration(SwitchConfig.model_validate(message.result))
        if method == "Shelly.GetStatus":
            report = self._replace_status(message.result or {})
            self._revert_command_without_timer(message.id)
            return report
        return None

    def _send_request(self, method: str, **params: object) -> int:
        if len(self._pending_methods) >= MAX_PENDING_REQUESTS:
            raise ValueError(f"the plug left {MAX_PENDING_REQUESTS} requests unanswered")
        request_id = next(self._request_ids)
        self._pending_methods[request_id] = method
        request = {"id": request_id, "src": "ikemori", "method": method, "params": params}
        self._send_frame(json.dumps(request))
        return request_id

    def _replace_status(self, status: dict[str, Any]) -> Report:
        self._status = DeviceStatus.model_validate(status).model_dump(
            by_alias=True, exclude_unset=True
        )
        return self._build_report()

    def _merge_status(self, changes: dict[str, Any]) -> Report | None:
        components = DeviceStatus.model_validate(changes).model_dump(
            by_alias=True, exclude_unset=True
        )
        for name, values in components.items():
            # `values` is None for a removed component, and empty if only ignored keys changed.
            previous_values = self._status.get(name) or {}
            self._status[name] = None if values is None else previous_values | values
        return self._build_report() if components else None

    def _build_report(self) -> Report:
        status = DeviceStatus.model_validate(self._status)
        report = Report(channels={})
        if status.switch and status.switch.output is not None:
            output = ChannelOutput(is_on=status.switch.output, power_w=status.switch.apower)
            report.channels[self._channel] = output
        if status.probe:
            report.temp_c = status.probe.temp_c
        return report

    def _read_configuration(self, config: SwitchConfig) -> ConfigReadback:
        fallback = FALLBACK_BY_INITIAL_STATE.get(config.initial_state)
        if fallback is None or config.auto_on:
            return ConfigReadback(channels={})
        max_run_seconds = round(config.auto_off_delay) if config.auto_off else None
        stored = ChannelConfig(fallback=fallback, max_run_seconds=max_run_seconds)
        return ConfigReadback(channels={self._channel: stored})

    def _revert_command_without_timer(self, request_id: int | None) -> None:
        """Undo a timed command whose timer is not running, because it would never expire."""
        if self._timer_check is None or self._timer_check[0] != request_id:
            return
        is_on = self._timer_check[1]
        switch = DeviceStatus.model_validate(self._status).switch
        if switch and switch.output == is_on and switch.timer_duration is None:
            self._send_request("Switch.Set", id=0, on=not is_on)
