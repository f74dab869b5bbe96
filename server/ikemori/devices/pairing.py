"""Adds gateways to a pond, and removes them."""

import secrets
from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy import select

from ikemori.accounts.revisions import lock_profiles, save_records
from ikemori.core.database import db_session
from ikemori.core.errors import ApiError
from ikemori.core.settings import get_settings
from ikemori.devices.control import control_pond
from ikemori.devices.credentials import hash_pairing_code, hash_secret
from ikemori.devices.models import (
    Channel,
    Device,
    DeviceMode,
    Gateway,
    ProvisionedController,
)
from ikemori.devices.ownership import get_own_gateway, get_own_pond
from ikemori.devices.pond_state import PondState, lock_pond_state
from ikemori.devices.protocol import Command
from ikemori.devices.relay import Disconnect, send_after_commit
from ikemori.devices.safety import get_channel_config
from ikemori.devices.schemas import DeviceUpdate, PlugAddressResponse, PlugRequest, PondEquipment

MAX_GATEWAYS_PER_POND = 30
INITIAL_MODES: dict[Channel, DeviceMode] = {"pump": "on", "aeration": "on", "uv": "on"}


def create_controller_gateway(controller: ProvisionedController) -> Gateway:
    return Gateway(
        id=controller.id,
        kind="controller",
        secret_hash=controller.secret_hash,
        channels=controller.channels,
        devices=[create_device(channel) for channel in controller.channels],
    )


def create_device(channel: Channel) -> Device:
    """Return a device that keeps water moving, and neither heats nor doses."""
    settings = DeviceUpdate().model_dump() | {"follows_price": channel == "heater"}
    mode = INITIAL_MODES.get(channel, "off")
    return Device(id=uuid4(), channel=channel, mode=mode, schedules=[], **settings)


def pair_controller(owner_id: UUID, pond_id: UUID, code: str) -> PondEquipment:
    lock_profiles(owner_id)
    state = lock_pond_state(get_own_pond(owner_id, pond_id).id)
    statement = select(ProvisionedController).filter_by(pairing_code_hash=hash_pairing_code(code))
    # The row lock serializes two keepers who claim the same controller.
    controller = db_session.scalar(statement.with_for_update())
    if controller is None:
        raise ApiError(422, "pairingCodeUnknown", "code matches no provisioned controller")
    if paired := db_session.get(Gateway, controller.id):
        error_code = "controllerAlreadyYours" if paired.owner_id == owner_id else "controllerTaken"
        raise ApiError(409, error_code, "The controller is paired until it is removed")
    return _add_gateway(state, create_controller_gateway(controller))


def add_plug(owner_id: UUID, pond_id: UUID, request: PlugRequest) -> PlugAddressResponse:
    if request.channel == "heater" and request.has_thermostat is None:
        raise ApiError(422, "invalidInput", "hasThermostat is required when channel is heater")
    lock_profiles(owner_id)
    state = lock_pond_state(get_own_pond(owner_id, pond_id).id)
    device = create_device(request.channel)
    device.name = request.name
    device.has_thermostat = bool(request.has_thermostat)
    gateway = Gateway(id=uuid4(), kind="plug", channels=[request.channel], devices=[device])
    address = _assign_plug_address(gateway)
    _add_gateway(state, gateway)
    return address


def renew_plug_address(owner_id: UUID, gateway_id: UUID) -> PlugAddressResponse:
    """Replace a lost or leaked address. The old one stops working."""
    state = lock_pond_state(get_own_gateway(owner_id, gateway_id).pond_id)
    gateway = state.get_gateway(gateway_id)
    if gateway.kind != "plug":
        raise ApiError(422, "invalidInput", f"gateway {gateway_id} is not a plug")
    _disconnect_safely(gateway)
    gateway.connection_id = gateway.worker_channel = None
    address = _assign_plug_address(gateway)
    control_pond(state)
    db_session.commit()
    return address


def _assign_plug_address(gateway: Gateway) -> PlugAddressResponse:
    secret = secrets.token_urlsafe(18)
    gateway.secret_hash = hash_secret(secret)
    base_url = get_settings().public_url.replace("http", "ws", 1)
    return PlugAddressResponse(gateway_id=gateway.id, url=f"{base_url}/plug/{secret}")


def _add_gateway(state: PondState, gateway: Gateway) -> PondEquipment:
    if len(state.gateways) >= MAX_GATEWAYS_PER_POND:
        message = f"A pond has at most {MAX_GATEWAYS_PER_POND} controllers and plugs"
        raise ApiError(422, "tooManyDevices", message)
    gateway.owner_id, gateway.pond_id = state.pond.owner_id, state.pond.id
    db_session.add(gateway)
    return _commit_gateway_change(state.pond.id)


def remove_gateway(owner_id: UUID, gateway_id: UUID) -> PondEquipment:
    lock_profiles(owner_id)
    state = lock_pond_state(get_own_gateway(owner_id, gateway_id).pond_id)
    gateway = state.get_gateway(gateway_id)
    _disconnect_safely(gateway)
    db_session.delete(gateway)
    return _commit_gateway_change(state.pond.id)


def _commit_gateway_change(pond_id: UUID) -> PondEquipment:
    db_session.flush()
    state = lock_pond_state(pond_id)
    controller_id = next((item.id for item in state.gateways if item.kind == "controller"), None)
    if state.pond.controller_id != controller_id:
        state.pond.controller_id = controller_id
        save_records(state.pond.owner_id, [state.pond])
    equipment = control_pond(state)
    db_session.commit()
    return equipment


def release_pond_devices(pond_ids: Collection[UUID]) -> None:
    """Unpair the gateways of `pond_ids`, and set their fallback states once the caller commits."""
    paired_pond_ids = select(Gateway.pond_id).where(Gateway.pond_id.in_(pond_ids))
    for pond_id in sorted(set(db_session.scalars(paired_pond_ids))):
        for gateway in lock_pond_state(pond_id).gateways:
            _disconnect_safely(gateway)
            db_session.delete(gateway)


def release_account_devices(owner_id: UUID) -> None:
    """Call `release_pond_devices` for every pond of `owner_id`."""
    statement = select(Gateway.pond_id).where(Gateway.owner_id == owner_id)
    release_pond_devices(set(db_session.scalars(statement)))


def send_fallback_state(device: Device) -> None:
    fallback = get_channel_config(device).fallback
    if fallback != "keep":
        send_after_commit(device.gateway, Command(channel=device.channel, state=fallback))


def _disconnect_safely(gateway: Gateway) -> None:
    for device in gateway.devices:
        send_fallback_state(device)
    send_after_commit(gateway, Disconnect())
