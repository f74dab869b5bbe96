"""Runs every registered device against the development server: `python -m dev.simulator`."""

import time
from contextlib import suppress
from uuid import UUID

from flask import Flask

from dev.settings import DevelopmentSettings
from dev.simulator.connection import SimulatedConnection
from dev.simulator.controller import ControllerFirmware
from dev.simulator.hardware import Firmware, SimulatedPond
from dev.simulator.registry import SimulatedDevice, load_simulated_devices
from dev.simulator.shelly import ShellyFirmware
from ikemori.core.redis import init_redis

POLL_INTERVAL_SECONDS = 0.3


def start_device(device: SimulatedDevice, base_url: str) -> Firmware:
    pond = SimulatedPond(device.temp_c, device.level_pct)
    firmware = (
        ShellyFirmware(pond, device.channels[0], device.has_probe)
        if device.kind == "plug"
        else ControllerFirmware(pond, device.channels)
    )
    SimulatedConnection(firmware, base_url, device.secret).start()
    return firmware


def run_devices(base_url: str) -> None:
    running: dict[UUID, tuple[SimulatedDevice, Firmware]] = {}
    while True:
        for device in load_simulated_devices().values():
            previous, firmware = running.get(device.id) or (device, start_device(device, base_url))
            firmware.faults = device.faults
            if device.temp_c != previous.temp_c:
                firmware.pond.temp_c = device.temp_c
            if device.level_pct != previous.level_pct:
                firmware.pond.level_pct = device.level_pct
            running[device.id] = (device, firmware)
        time.sleep(POLL_INTERVAL_SECONDS)


def main() -> None:
    settings = DevelopmentSettings()
    app = Flask(__name__)
    app.extensions["settings"] = settings
    init_redis(app, settings.redis_url)
    host = "127.0.0.1" if settings.host == "0.0.0.0" else settings.host
    with app.app_context(), suppress(KeyboardInterrupt):
        run_devices(f"http://{host}:{settings.port}")


if __name__ == "__main__":
    main()
