"""What a keeper does with paired equipment. Each change takes effect in the same transaction."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from ikemori.core.database import db_session
from ikemori.core.errors import ApiError, NotFoundError
from ikemori.devices import pairing, safety
from ikemori.devices.control import control_pond, finish_open_run
from ikemori.devices.cron import build_cron
from ikemori.devices.decision import RunRequest
from ikemori.devices.models import (
    DOSING_CHANNELS,
    LIFE_SUPPORT_CHANNELS,
    Channel,
    Device,
    Gateway,
    Schedule,
)
from ikemori.devices.ownership import get_own_device, get_own_gateway, get_own_pond
from ikemori.devices.pond_state import (
    PondState,
    describe_equipment,
    load_owner_pond_states,
    lock_pond_state,
)
from ikemori.devices.relay import check_reachable
from ikemori.devices.schemas import DeviceModeRequest, DeviceUpdate, PondEquipment, ScheduleFields
from ikemori.energy.schemas import EnergyResponse, EnergySettingsFields
from ikemori.energy.service import get_energy, store_energy_settings

MAX_SCHEDULES_PER_DEVICE = 24


def list_equipment(owner_id: UUID) -> list[PondEquipment]:
    return [describe_equipment(state) for state in load_owner_pond_states(owner_id)]


def check_pond(pond_id: UUID) -> None:
    """Run the periodic check: schedules, prices, lease renewals and alerts."""
    state = lock_pond_state(pond_id)
    for gateway in state.gateways:
        gateway.checked_at = state.now
    _commit_change(state)


def set_device_mode(owner_id: UUID, device_id: UUID, request: DeviceModeRequest) -> PondEquipment:
    state, device = _lock_reachable_device(owner_id, device_id)
    if device.channel in DOSING_CHANNELS:
        if request.mode == "on":
            message = f"mode must be off or auto for a {device.channel}; start a run instead"
            raise ApiError(422, "invalidInput", message)
        device.topup_lock = None
        if request.mode == "off":
            finish_open_run(device, state)
    if request.mode == "off" and device.channel in LIFE_SUPPORT_CHANNELS and request.pause_minutes:
        device.paused_until = state.now + timedelta(minutes=request.pause_minutes)
        device.mode = "on" if device.mode == "off" else device.mode
    else:
        device.paused_until = None
        device.mode = request.mode
    equipment = control_pond(state)
    if request.mode == "auto" and (device.topup_lock or device.reason == "needsCalibration"):
        raise ApiError(409, device.reason, f"device {device_id} cannot run: {device.reason}")
    db_session.commit()
    return equipment


def start_device_run(owner_id: UUID, device_id: UUID, grams: float | None) -> PondEquipment:
    """Feed or top up now, under the same rules as automation."""
    state, device = _lock_reachable_device(owner_id, device_id)
    if device.channel not in DOSING_CHANNELS:
        raise ApiError(422, "invalidInput", f"channel {device.channel} has no runs")
    if device.channel == "feeder":
        _check_portion(device, grams)
    previous_run = state.find_open_run(device)
    equipment = control_pond(state, {device.id: RunRequest(grams)})
    if state.find_open_run(device) in (None, previous_run):
        raise ApiError(409, device.reason, f"device {device_id} cannot run: {device.reason}")
    db_session.commit()
    return equipment


def update_device(owner_id: UUID, device_id: UUID, changes: DeviceUpdate) -> PondEquipment:
    state, device = _lock_device(owner_id, device_id)
    for field_name, value in changes.model_dump(exclude_unset=True).items():
        setattr(device, field_name, value)
    return _commit_change(state)


def remove_device(owner_id: UUID, device_id: UUID) -> PondEquipment:
    """Remove a plug, or stop using one channel of a controller."""
    gateway = get_own_device(owner_id, device_id).gateway
    if gateway.kind == "plug":
        return pairing.remove_gateway(owner_id, gateway.id)
    state, device = _lock_device(owner_id, device_id)
    pairing.send_fallback_state(device)
    finish_open_run(device, state)
    db_session.flush()
    device.gateway.devices.remove(device)
    return _commit_change(state)


def add_channel(owner_id: UUID, gateway_id: UUID, channel: Channel) -> PondEquipment:
    """Use a channel of a controller again. A repeat changes nothing."""
    state, gateway = _lock_gateway(owner_id, gateway_id)
    if channel not in gateway.channels:
        raise ApiError(422, "invalidInput", f"channel must be in {gateway.channels}, got {channel}")
    if all(device.channel != channel for device in gateway.devices):
        gateway.devices.append(pairing.create_device(channel))
    return _commit_change(state)


def rename_gateway(owner_id: UUID, gateway_id: UUID, name: str | None) -> PondEquipment:
    state, gateway = _lock_gateway(owner_id, gateway_id)
    gateway.name = name
    return _commit_change(state)


def add_schedule(owner_id: UUID, device_id: UUID, fields: ScheduleFields) -> PondEquipment:
    state, device = _lock_device(owner_id, device_id)
    if len(device.schedules) >= MAX_SCHEDULES_PER_DEVICE:
        message = f"A device has at most {MAX_SCHEDULES_PER_DEVICE} schedules"
        raise ApiError(422, "tooManySchedules", message)
    schedule = Schedule(id=uuid4())
    _fill_schedule(schedule, fields, device, state)
    device.schedules.append(schedule)
    return _commit_change(state)


def replace_schedule(owner_id: UUID, schedule_id: UUID, fields: ScheduleFields) -> PondEquipment:
    state, device, schedule = _lock_schedule(owner_id, schedule_id)
    _fill_schedule(schedule, fields, device, state)
    return _commit_change(state)


def delete_schedule(owner_id: UUID, schedule_id: UUID) -> PondEquipment:
    state, device, schedule = _lock_schedule(owner_id, schedule_id)
    device.schedules.remove(schedule)
    return _commit_change(state)


def set_energy_settings(
    owner_id: UUID, pond_id: UUID, fields: EnergySettingsFields
) -> EnergyResponse:
    pond = get_own_pond(owner_id, pond_id)
    store_energy_settings(pond_id, fields)
    _commit_change(lock_pond_state(pond_id))
    return get_energy(pond)


def _fill_schedule(
    schedule: Schedule, fields: ScheduleFields, device: Device, state: PondState
) -> None:
    if device.channel == "topup" or (device.channel == "feeder" and fields.action == "off"):
        message = f"channel {device.channel} takes no schedule with action {fields.action}"
        raise ApiError(422, "invalidInput", message)
    if device.channel == "feeder":
        _check_portion(device, fields.grams)
    schedule.cron = build_cron(fields.time, fields.weekdays)
    schedule.action = fields.action
    schedule.max_price_per_kwh = fields.max_price_per_kwh
    schedule.grams = fields.grams
    schedule.updated_at = state.now


def _check_portion(feeder: Device, grams: float | None) -> None:
    if grams is None:
        raise ApiError(422, "invalidInput", "grams is required for a feeder")
    if feeder.grams_per_second is None:
        raise ApiError(409, "needsCalibration", f"feeder {feeder.id} has no gramsPerSecond")
    max_grams = feeder.grams_per_second * safety.MAX_FEED_RUN.seconds
    if grams > max_grams:
        raise ApiError(422, "portionTooLarge", f"grams must be at most {max_grams}, got {grams}")


def _commit_change(state: PondState) -> PondEquipment:
    db_session.flush()
    equipment = control_pond(state)
    db_session.commit()
    return equipment


def _lock_gateway(owner_id: UUID, gateway_id: UUID) -> tuple[PondState, Gateway]:
    state = lock_pond_state(get_own_gateway(owner_id, gateway_id).pond_id)
    return state, state.get_gateway(gateway_id)


def _lock_device(owner_id: UUID, device_id: UUID) -> tuple[PondState, Device]:
    state = lock_pond_state(get_own_device(owner_id, device_id).gateway.pond_id)
    return state, state.get_device(device_id)


def _lock_reachable_device(owner_id: UUID, device_id: UUID) -> tuple[PondState, Device]:
    gateway = get_own_device(owner_id, device_id).gateway
    # The transaction must not stay open while the hardware answers.
    db_session.commit()
    check_reachable(gateway)
    state = lock_pond_state(gateway.pond_id)
    return state, state.get_device(device_id)


def _lock_schedule(owner_id: UUID, schedule_id: UUID) -> tuple[PondState, Device, Schedule]:
    statement = select(Schedule.device_id).join(Device).join(Gateway)
    device_id = db_session.scalar(
        statement.where(Schedule.id == schedule_id, Gateway.owner_id == owner_id)
    )
    if device_id:
        state, device = _lock_device(owner_id, device_id)
        for schedule in device.schedules:
            if schedule.id == schedule_id:
                return state, device, schedule
    raise NotFoundError("schedule", schedule_id)
