"""A pond whose water responds to its equipment, and the relays that switch that equipment."""

import time
from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Literal

Fault = Literal[
    "offline",
    "silent",
    "malformed",
    "flooding",
    "probeFault",
    "levelFault",
    "pumpStalled",
    "relayTripped",
    "valveStuck",
    "leak",
    "configIgnored",
    "timerIgnored",
]

POWER_W = {"pump": 85, "aeration": 18, "uv": 55, "heater": 2000, "light": 24, "feeder": 6}
DEFAULT_POWER_W = 8
PROBE_RESET_TEMP_C = 85
AMBIENT_TEMP_C = 19
# Per minute. The fill rate matches a 10 L/min valve on a 12,000 L pond.
HEATING_C, COOLING_SHARE = 0.02, 0.0005
FILL_PCT, EVAPORATION_PCT, LEAK_PCT = 0.085, 0.0005, 0.5


@dataclass
class Relay:
    channel: str
    is_on: bool = False
    # `time.time()` at which the relay leaves its commanded state.
    expires_at: float | None = None


@dataclass
class SimulatedPond:
    temp_c: float = 19.4
    level_pct: float = 96
    relays: list[Relay] = field(default_factory=list)
    updated_at: float = field(default_factory=lambda: time.time())

    def update_water(self, is_leaking: bool) -> None:
        now = time.time()
        minutes, self.updated_at = (now - self.updated_at) / 60, now
        running = {relay.channel for relay in self.relays if relay.is_on}
        self.temp_c += (AMBIENT_TEMP_C - self.temp_c) * min(COOLING_SHARE * minutes, 1)
        self.temp_c += HEATING_C * minutes if "heater" in running else 0
        inflow = FILL_PCT if "topup" in running else 0
        outflow = LEAK_PCT if is_leaking else EVAPORATION_PCT
        self.level_pct = min(max(self.level_pct + (inflow - outflow) * minutes, 0), 105)


class Firmware:
    """A device without its socket: it reads frames and appends its own to `outbox`."""

    def __init__(self, pond: SimulatedPond, channels: Sequence[str]) -> None:
        self.pond = pond
        self.relays: dict[str, Relay] = {channel: Relay(channel) for channel in channels}
        pond.relays.extend(self.relays.values())
        self.faults: set[Fault] = set()
        self.outbox: list[dict[str, object]] = []

    def handle_connect(self) -> None:
        raise NotImplementedError

    def handle_disconnect(self) -> None:
        self.outbox.clear()

    def handle_frame(self, frame: str) -> None:
        raise NotImplementedError

    def run_timers(self) -> None:
        raise NotImplementedError

    def switch_relay(self, relay: Relay, is_on: bool) -> None:
        is_stuck_open = relay.channel == "topup" and "valveStuck" in self.faults
        relay.is_on = is_stuck_open or (is_on and "relayTripped" not in self.faults)

    def measure_power(self, relay: Relay) -> float:
        if not relay.is_on or (relay.channel == "pump" and "pumpStalled" in self.faults):
            return 0
        return POWER_W.get(relay.channel, DEFAULT_POWER_W)

    def measure_temp(self) -> float:
        return PROBE_RESET_TEMP_C if "probeFault" in self.faults else round(self.pond.temp_c, 2)
