"""The part of a Shelly plug's JSON-RPC that the server uses."""

import json
import time
from typing import Any

from dev.simulator.hardware import Firmware, SimulatedPond

SOURCE = "shellyplusplugs-simulated"


class ShellyFirmware(Firmware):
    def __init__(self, pond: SimulatedPond, channel: str, has_probe: bool = False) -> None:
        super().__init__(pond, [channel])
        self.relay = self.relays[channel]
        self.config: dict[str, Any] = {
            "id": 0,
            "initial_state": "off",
            "auto_on": False,
            "auto_on_delay": 60.0,
            "auto_off": False,
            "auto_off_delay": 60.0,
        }
        self._has_probe = has_probe
        self._timer_duration: float | None = None

    def handle_connect(self) -> None:
        self._send_notification("NotifyFullStatus", self._get_status())

    def handle_frame(self, frame: str) -> None:
        request = json.loads(frame)
        reply = {"id": request["id"], "src": SOURCE, "dst": request["src"]}
        was_on = self.relay.is_on
        self.outbox.append(reply | self._call_method(request["method"], request["params"]))
        if self.relay.is_on != was_on:
            self._notify_switch()

    def run_timers(self) -> None:
        self.pond.update_water(is_leaking="leak" in self.faults)
        if self.relay.expires_at is not None and time.time() >= self.relay.expires_at:
            self._set_switch(not self.relay.is_on, None)
            self._notify_switch()

    def _call_method(self, method: str, params: dict[str, Any]) -> dict[str, object]:
        if method == "Shelly.GetStatus":
            return {"result": self._get_status()}
        if method == "Switch.GetConfig":
            return {"result": self.config}
        if method == "Switch.SetConfig":
            if "configIgnored" not in self.faults:
                self.config = self.config | params["config"]
            return {"result": {"restart_required": False}}
        if method == "Switch.Set":
            was_on = self.relay.is_on
            self._set_switch(params["on"], params.get("toggle_after"))
            return {"result": {"was_on": was_on}}
        return {"error": {"code": 404, "message": f"No handler for {method}"}}

    def _set_switch(self, is_on: bool, duration: float | None) -> None:
        if duration is None and is_on and self.config["auto_off"]:
            duration = self.config["auto_off_delay"]
        self._timer_duration = None if "timerIgnored" in self.faults else duration
        self.relay.expires_at = self._timer_duration and time.time() + self._timer_duration
        self.switch_relay(self.relay, is_on)

    def _get_status(self) -> dict[str, object]:
        switch = {
            "id": 0,
            "output": self.relay.is_on,
            "apower": self.measure_power(self.relay),
            "temperature": {"tC": 41.5},
        }
        timer = {"timer_duration": self._timer_duration} if self._timer_duration else {}
        probe = {"temperature:100": {"id": 100, "tC": self.measure_temp()}}
        return {"switch:0": switch | timer, **(probe if self._has_probe else {})}

    def _notify_switch(self) -> None:
        changes = {"id": 0, "output": self.relay.is_on, "apower": self.measure_power(self.relay)}
        self._send_notification("NotifyStatus", {"switch:0": changes})

    def _send_notification(self, method: str, params: dict[str, object]) -> None:
        self.outbox.append({"src": SOURCE, "dst": "ws", "method": method, "params": params})
