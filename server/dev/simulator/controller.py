"""A reference implementation of docs/device-protocol.md."""

import json
import time
from collections.abc import Sequence
from typing import Any

from dev.simulator.hardware import PROBE_RESET_TEMP_C, Firmware, Relay, SimulatedPond

REPORT_INTERVAL_SECONDS = 10
SERVER_TIMEOUT_SECONDS = 60
THERMOSTAT_HYSTERESIS_C = 0.5


class ControllerFirmware(Firmware):
    def __init__(self, pond: SimulatedPond, channels: Sequence[str]) -> None:
        super().__init__(pond, channels)
        self.config: dict[str, dict[str, Any]] = {
            channel: {"fallback": "on" if channel in ("pump", "aeration") else "off"}
            for channel in channels
        }
        self._is_thermostat_active = False
        self._last_server_frame_at: float | None = None
        self._reported_at = 0.0
        self._apply_fallbacks()

    def handle_connect(self) -> None:
        self._last_server_frame_at = time.time()
        self._send_report()

    def handle_disconnect(self) -> None:
        super().handle_disconnect()
        self._apply_fallbacks()

    def handle_frame(self, frame: str) -> None:
        self._last_server_frame_at = time.time()
        message = json.loads(frame)
        if message["type"] == "configure":
            if "configIgnored" not in self.faults:
                self.config |= message["channels"]
            self.outbox.append({"type": "configuration", "channels": self.config})
        elif message["type"] == "command":
            self._run_command(message)
        elif message["type"] == "getReport":
            self._send_report()

    def run_timers(self) -> None:
        now = time.time()
        self.pond.update_water(is_leaking="leak" in self.faults)
        previous_states = [relay.is_on for relay in self.relays.values()]
        if self._last_server_frame_at and now - self._last_server_frame_at > SERVER_TIMEOUT_SECONDS:
            self._apply_fallbacks()
        for relay in self.relays.values():
            if relay.expires_at is not None and now >= relay.expires_at:
                self._set_state(relay, self.config[relay.channel]["fallback"])
        self._run_thermostat()
        has_changed = previous_states != [relay.is_on for relay in self.relays.values()]
        if has_changed or now - self._reported_at >= REPORT_INTERVAL_SECONDS:
            self._send_report()

    def _run_command(self, message: dict[str, Any]) -> None:
        channel, duration = message["channel"], message["durationSeconds"]
        acknowledgement = {"type": "ack", "id": message["id"], "channel": channel}
        if channel not in self.relays:
            self.outbox.append(acknowledgement | {"error": "unknownChannel"})
            return
        max_run_seconds = self.config[channel].get("maxRunSeconds")
        if message["state"] == "on" and max_run_seconds:
            duration = min(duration or max_run_seconds, max_run_seconds)
        self._set_state(self.relays[channel], message["state"], duration)
        self._run_thermostat()
        self.outbox.append(acknowledgement)
        self._send_report()

    def _set_state(self, relay: Relay, state: str, duration: float | None = None) -> None:
        relay.expires_at = None if duration is None else time.time() + duration
        if relay.channel == "heater":
            self._is_thermostat_active = state == "thermostat"
        if state in ("on", "off"):
            self.switch_relay(relay, state == "on")

    def _apply_fallbacks(self) -> None:
        self._last_server_frame_at = None
        for relay in self.relays.values():
            self._set_state(relay, self.config[relay.channel]["fallback"])

    def _run_thermostat(self) -> None:
        if not self._is_thermostat_active:
            return
        heater, temp_c = self.relays["heater"], self.measure_temp()
        target_c = self.config["heater"].get("targetTempC")
        if target_c is None or temp_c == PROBE_RESET_TEMP_C:
            heater.is_on = False
        else:
            heater.is_on = temp_c < target_c - (0 if heater.is_on else THERMOSTAT_HYSTERESIS_C)

    def _send_report(self) -> None:
        self._reported_at = time.time()
        self.outbox.append(
            {
                "type": "report",
                "tempC": self.measure_temp(),
                "levelPct": None if "levelFault" in self.faults else round(self.pond.level_pct, 2),
                "channels": {
                    channel: {"isOn": relay.is_on, "powerW": self.measure_power(relay)}
                    for channel, relay in self.relays.items()
                },
            }
        )
