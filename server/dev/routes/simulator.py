"""Creates simulated devices and injects faults. Bodies use the fields of `SimulatedDevice`."""

from datetime import timedelta
from uuid import UUID

from flask import Blueprint, abort, request

from dev.simulator.registry import SimulatedDevice, load_simulated_devices, store_simulated_device
from ikemori.core.api import NO_CONTENT, NoContent
from ikemori.core.database import db_session, get_current_time
from ikemori.devices.credentials import (
    authenticate_gateway,
    generate_credentials,
    provision_controller,
)
from ikemori.devices.models import Gateway

blueprint = Blueprint("simulator", __name__, url_prefix="/simulator")


@blueprint.post("/controllers")
def create_controller() -> dict[str, str]:
    """Provision a controller that connects as soon as it is paired."""
    credentials = generate_credentials()
    values = {"id": credentials.id, "secret": credentials.secret}
    device = SimulatedDevice.model_validate((request.get_json(silent=True) or {}) | values)
    provision_controller(credentials, device.channels)
    db_session.commit()
    store_simulated_device(device)
    return {"id": str(credentials.id), "pairingCode": credentials.pairing_code}


@blueprint.post("/plugs")
def create_plug() -> dict[str, str]:
    """Connect a plug to `url`, the address that the app shows during set-up."""
    values = request.get_json()
    secret = values.pop("url").rsplit("/", 1)[-1]
    gateway = authenticate_gateway("plug", secret)
    values |= {"id": gateway.id, "kind": "plug", "secret": secret, "channels": gateway.channels}
    store_simulated_device(SimulatedDevice.model_validate(values))
    return {"id": str(gateway.id)}


@blueprint.patch("/devices/<uuid:gateway_id>")
def update_device(gateway_id: UUID) -> NoContent:
    """Set `faults`, `temp_c` or `level_pct`."""
    device = load_simulated_devices().get(gateway_id) or abort(404)
    store_simulated_device(SimulatedDevice.model_validate(dict(device) | request.get_json()))
    return NO_CONTENT


@blueprint.post("/devices/<uuid:gateway_id>/backdate")
def backdate_last_seen(gateway_id: UUID) -> NoContent:
    """Set `lastSeen` to `minutes` ago."""
    gateway = db_session.get(Gateway, gateway_id) or abort(404)
    gateway.last_seen = get_current_time() - timedelta(minutes=request.get_json()["minutes"])
    db_session.commit()
    return NO_CONTENT
