from ikemori.accounts.authentication import create_authenticated_blueprint, get_current_profile
from ikemori.core.api import NO_CONTENT, NoContent
from ikemori.core.rate_limits import consume_rate_limit
from ikemori.core.schemas import IdPath
from ikemori.devices import pairing, panels, readings, service
from ikemori.devices.ownership import get_own_pond
from ikemori.devices.schemas import (
    ChannelRequest,
    ControllerPairingRequest,
    DeviceModeRequest,
    DeviceRunRequest,
    DeviceUpdate,
    EquipmentListResponse,
    GatewayUpdate,
    PanelFields,
    PanelListResponse,
    PanelResponse,
    PlugAddressResponse,
    PlugRequest,
    PondEquipment,
    ReadingHistoryQuery,
    ReadingHistoryResponse,
    ScheduleFields,
)
from ikemori.energy.schemas import EnergyResponse, EnergySettingsFields
from ikemori.energy.service import get_energy

blueprint = create_authenticated_blueprint("devices", __name__)

PAIRING_RATE = "30/hour"


@blueprint.get("/equipment", responses={200: EquipmentListResponse})
def list_equipment() -> EquipmentListResponse:
    """Return the gateways, devices and live readings of the caller's ponds."""
    return EquipmentListResponse(ponds=service.list_equipment(get_current_profile().id))


@blueprint.post("/ponds/<id>/controllers", responses={200: PondEquipment})
def pair_controller(path: IdPath, body: ControllerPairingRequest) -> PondEquipment:
    """Pair the controller that has this code with a pond."""
    consume_rate_limit(PAIRING_RATE, "pairingAttempts", get_current_profile().id)
    return pairing.pair_controller(get_current_profile().id, path.id, body.code)


@blueprint.post("/ponds/<id>/plugs", responses={200: PlugAddressResponse})
def add_plug(path: IdPath, body: PlugRequest) -> PlugAddressResponse:
    """Add a smart plug, and return the address that it must connect to."""
    return pairing.add_plug(get_current_profile().id, path.id, body)


@blueprint.get("/ponds/<id>/readings", responses={200: ReadingHistoryResponse})
def get_reading_history(path: IdPath, query: ReadingHistoryQuery) -> ReadingHistoryResponse:
    """Return a pond's temperature, level and power over time."""
    pond = get_own_pond(get_current_profile().id, path.id)
    return readings.get_reading_history(pond.id, query.range)


@blueprint.get("/ponds/<id>/energy", responses={200: EnergyResponse})
def get_pond_energy(path: IdPath) -> EnergyResponse:
    """Return a pond's energy settings and today's prices."""
    return get_energy(get_own_pond(get_current_profile().id, path.id))


@blueprint.put("/ponds/<id>/energy", responses={200: EnergyResponse})
def set_pond_energy(path: IdPath, body: EnergySettingsFields) -> EnergyResponse:
    """Replace a pond's price limit and tariff."""
    return service.set_energy_settings(get_current_profile().id, path.id, body)


@blueprint.patch("/gateways/<id>", responses={200: PondEquipment})
def rename_gateway(path: IdPath, body: GatewayUpdate) -> PondEquipment:
    """Rename a controller."""
    return service.rename_gateway(get_current_profile().id, path.id, body.name)


@blueprint.delete("/gateways/<id>", responses={200: PondEquipment})
def remove_gateway(path: IdPath) -> PondEquipment:
    """Set the fallback states of a controller or plug, and unpair it."""
    return pairing.remove_gateway(get_current_profile().id, path.id)


@blueprint.post("/gateways/<id>/address", responses={200: PlugAddressResponse})
def renew_plug_address(path: IdPath) -> PlugAddressResponse:
    """Give a plug a new address, and revoke the old one."""
    return pairing.renew_plug_address(get_current_profile().id, path.id)


@blueprint.post("/gateways/<id>/devices", responses={200: PondEquipment})
def add_channel(path: IdPath, body: ChannelRequest) -> PondEquipment:
    """Use a removed channel of a controller again."""
    return service.add_channel(get_current_profile().id, path.id, body.channel)


@blueprint.patch("/devices/<id>", responses={200: PondEquipment})
def update_device(path: IdPath, body: DeviceUpdate) -> PondEquipment:
    """Change the name, target or calibration of a device."""
    return service.update_device(get_current_profile().id, path.id, body)


@blueprint.delete("/devices/<id>", responses={200: PondEquipment})
def remove_device(path: IdPath) -> PondEquipment:
    """Set the fallback state of a device, and remove it."""
    return service.remove_device(get_current_profile().id, path.id)


@blueprint.put("/devices/<id>/mode", responses={200: PondEquipment})
def set_device_mode(path: IdPath, body: DeviceModeRequest) -> PondEquipment:
    """Switch a device. Answers 409 `deviceOffline`, and stores nothing, if it does not respond."""
    return service.set_device_mode(get_current_profile().id, path.id, body)


@blueprint.post("/devices/<id>/runs", responses={200: PondEquipment})
def start_device_run(path: IdPath, body: DeviceRunRequest) -> PondEquipment:
    """Feed or top up now. A refusal is a 409 whose code is the reason of the decision."""
    return service.start_device_run(get_current_profile().id, path.id, body.grams)


@blueprint.post("/devices/<id>/schedules", responses={200: PondEquipment})
def add_schedule(path: IdPath, body: ScheduleFields) -> PondEquipment:
    """Add a schedule, which applies while the device is in auto mode."""
    return service.add_schedule(get_current_profile().id, path.id, body)


@blueprint.put("/schedules/<id>", responses={200: PondEquipment})
def replace_schedule(path: IdPath, body: ScheduleFields) -> PondEquipment:
    """Replace a schedule."""
    return service.replace_schedule(get_current_profile().id, path.id, body)


@blueprint.delete("/schedules/<id>", responses={200: PondEquipment})
def delete_schedule(path: IdPath) -> PondEquipment:
    """Delete a schedule."""
    return service.delete_schedule(get_current_profile().id, path.id)


@blueprint.get("/panels", responses={200: PanelListResponse})
def list_panels() -> PanelListResponse:
    """Return the caller's control panels."""
    own_panels = panels.list_panels(get_current_profile().id)
    return PanelListResponse.model_validate({"panels": own_panels})


@blueprint.post("/panels", responses={200: PanelResponse})
def create_panel(body: PanelFields) -> PanelResponse:
    """Create a control panel. Answers 402 on the free plan."""
    return PanelResponse.model_validate(panels.create_panel(get_current_profile(), body))


@blueprint.put("/panels/<id>", responses={200: PanelResponse})
def replace_panel(path: IdPath, body: PanelFields) -> PanelResponse:
    """Replace the name and tiles of a control panel. Answers 402 on the free plan."""
    return PanelResponse.model_validate(panels.replace_panel(get_current_profile(), path.id, body))


@blueprint.delete("/panels/<id>", responses={204: None})
def delete_panel(path: IdPath) -> NoContent:
    """Delete a control panel."""
    panels.delete_panel(get_current_profile().id, path.id)
    return NO_CONTENT
