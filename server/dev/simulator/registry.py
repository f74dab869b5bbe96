"""The devices that the simulator process runs, kept in Redis so that dev routes can edit them."""

from typing import cast
from uuid import UUID

from pydantic import BaseModel

from dev.simulator.hardware import Fault
from ikemori.core.redis import build_redis_key, get_redis
from ikemori.devices.credentials import CONTROLLER_CHANNELS, ControllerCredentials
from ikemori.devices.models import Channel, GatewayKind

DEMO_CONTROLLER = ControllerCredentials(UUID(int=1), "demo-controller-secret", "DEM0-P0ND-0001")
# Provisioned but not paired, so that pairing can be tried.
SPARE_CONTROLLER = ControllerCredentials(UUID(int=2), "spare-controller-secret", "DEM0-P0ND-0002")
DEMO_PLUG_ID, DEMO_PLUG_SECRET = UUID(int=3), "demo-plug-secret"


class SimulatedDevice(BaseModel):
    """`id` is the gateway's. Changing `temp_c` or `level_pct` sets the water to that value."""

    id: UUID
    kind: GatewayKind = "controller"
    secret: str
    channels: list[Channel] = list(CONTROLLER_CHANNELS)
    has_probe: bool = False
    faults: set[Fault] = set()
    temp_c: float = 19.4
    level_pct: float = 96


DEMO_DEVICES = [
    SimulatedDevice(id=DEMO_CONTROLLER.id, secret=DEMO_CONTROLLER.secret),
    SimulatedDevice(id=SPARE_CONTROLLER.id, secret=SPARE_CONTROLLER.secret),
    SimulatedDevice(id=DEMO_PLUG_ID, kind="plug", secret=DEMO_PLUG_SECRET, channels=["light"]),
]


def store_simulated_device(device: SimulatedDevice) -> None:
    get_redis().hset(build_redis_key("simulator"), str(device.id), device.model_dump_json())


def load_simulated_devices() -> dict[UUID, SimulatedDevice]:
    values = cast(list[bytes], get_redis().hvals(build_redis_key("simulator")))
    devices = [*DEMO_DEVICES, *map(SimulatedDevice.model_validate_json, values)]
    return {device.id: device for device in devices}
