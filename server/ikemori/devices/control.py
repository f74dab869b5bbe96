"""Applies the decisions for a pond: records runs, sends commands and updates alerts."""

from dataclasses import replace
from datetime import datetime, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from ikemori.alerts.service import update_alerts
from ikemori.core.database import db_session
from ikemori.core.realtime import emit_event_after_commit
from ikemori.devices import safety
from ikemori.devices.alert_conditions import list_alert_conditions
from ikemori.devices.decision import Decision, PondConditions, RunRequest, decide_channel
from ikemori.devices.models import (
    DOSING_CHANNELS,
    LIFE_SUPPORT_CHANNELS,
    Device,
    DeviceRun,
    Gateway,
)
from ikemori.devices.pond_state import PondState, describe_equipment
from ikemori.devices.protocol import Command, Configure
from ikemori.devices.relay import send_after_commit
from ikemori.devices.schemas import EquipmentChangedEvent, PondEquipment
from ikemori.energy.prices import load_price_curve
from ikemori.ponds.readings import load_recent_readings
from ikemori.ponds.water_rules import (
    is_feeding_suspended,
)

MAX_FEEDING_TEST_AGE = timedelta(days=3)
# A command that the reported state contradicts is repeated after this time.
RESEND_DELAY = timedelta(seconds=5)


def control_pond(
    state: PondState, run_requests: dict[UUID, RunRequest] | None = None
) -> PondEquipment:
    """Bring the equipment of the locked `state` in line with its decisions.

    Nothing is sent until the caller commits. `run_requests` is keyed by device id.
    """
    _send_unconfirmed_configurations(state)
    conditions = _load_conditions(state)
    for device in state.devices:
        _track_low_power(device, state.now)
        if device.channel == "topup":
            conditions = replace(conditions, topup_remaining_l=_get_topup_remaining_l(state))
        request = (run_requests or {}).get(device.id)
        decision = decide_channel(device, conditions, state.find_open_run(device), request)
        _record_decision(device, decision, state)
        _send_command(device, decision, state.now)
        if device.channel == "pump" and _is_pump_off(device, decision, state.now):
            conditions = replace(conditions, is_pump_off=True)
    update_alerts(state.pond, list_alert_conditions(state), state.now)
    equipment = describe_equipment(state)
    emit_event_after_commit(state.pond.owner_id, EquipmentChangedEvent(equipment=equipment))
    return equipment


def finish_open_run(device: Device, state: PondState) -> None:
    if run := state.find_open_run(device):
        run.is_finished = True
        # An unreachable valve may stay open until its deadline, so all of that water counts.
        if safety.is_gateway_online(device.gateway, state.now):
            run.ends_at = min(run.ends_at, state.now)


def send_configuration(gateway: Gateway) -> None:
    channels = {device.channel: safety.get_channel_config(device) for device in gateway.devices}
    send_after_commit(gateway, Configure(channels=channels))


def _send_unconfirmed_configurations(state: PondState) -> None:
    for gateway in state.gateways:
        if not all(safety.is_config_confirmed(device) for device in gateway.devices):
            send_configuration(gateway)


def _load_conditions(state: PondState) -> PondConditions:
    time_zone = ZoneInfo(state.pond.time_zone)
    energy_settings = state.energy_settings
    has_feeder = any(device.grams_per_second for device in state.devices)
    readings = load_recent_readings(state.pond.id, state.now) if has_feeder else {}
    test_temp = readings.get("tempC")
    is_test_recent = test_temp and state.now - test_temp.taken_at < MAX_FEEDING_TEST_AGE
    return PondConditions(
        now=state.now,
        time_zone=time_zone,
        probe_temp_c=state.probe_temp_c,
        test_temp_c=test_temp.value if test_temp and is_test_recent else None,
        level_pct=state.level_pct,
        is_feeding_suspended=is_feeding_suspended(readings),
        is_pump_off=False,
        topup_remaining_l=0,
        prices=load_price_curve(energy_settings, time_zone, state.now) if energy_settings else None,
    )


def _get_topup_remaining_l(state: PondState) -> float:
    start, end = state.now - safety.TOPUP_WINDOW, state.now + safety.MAX_TOPUP_RUN
    return state.topup_limit_l - safety.sum_topup_litres(state.runs, start, end)


def _track_low_power(device: Device, now: datetime) -> None:
    if device.channel in LIFE_SUPPORT_CHANNELS and safety.is_gateway_online(device.gateway, now):
        # A relay with overload protection refuses the command and keeps reporting off.
        is_tripped = device.commanded_state == "on" and device.is_on is False
        is_low = is_tripped or safety.is_drawing_no_power(device.is_on, device.power_w)
        low_power_since = (device.low_power_since or now) if is_low else None
        _set_changed_fields(device, low_power_since=low_power_since)


def _is_pump_off(pump: Device, decision: Decision, now: datetime) -> bool:
    return decision.state == "off" or pump.is_on is False or safety.has_power_fault(pump, now)


def _set_changed_fields(device: Device, **values: object) -> None:
    """Skip equal values, because any assignment makes the next flush process the row."""
    for field_name, value in values.items():
        if getattr(device, field_name) != value:
            setattr(device, field_name, value)


def _record_decision(device: Device, decision: Decision, state: PondState) -> None:
    _set_changed_fields(
        device,
        reason=decision.reason,
        reason_until=decision.until,
        reason_price_limit=decision.price_limit,
        topup_lock=decision.topup_lock,
        last_scheduled_feed_at=decision.scheduled_at or device.last_scheduled_feed_at,
    )
    if decision.state == "off" or decision.starts_run:
        finish_open_run(device, state)
    if decision.starts_run:
        run = DeviceRun(
            id=uuid4(),
            pond_id=state.pond.id,
            device_id=device.id,
            started_at=state.now,
            ends_at=decision.until,
            is_finished=False,
            litres_per_minute=device.litres_per_minute if device.channel == "topup" else None,
        )
        db_session.add(run)
        state.runs.append(run)


def _send_command(device: Device, decision: Decision, now: datetime) -> None:
    if decision.state is None or not safety.is_gateway_online(device.gateway, now):
        return
    command = Command(
        channel=device.channel,
        state=decision.state,
        expires_at=_get_expiry(device, decision, now),
    )
    if decision.starts_run or _is_command_needed(device, command, now):
        # Repeating the closing command must not restart the time that a valve has to close.
        if not (device.channel == "topup" and command.state == device.commanded_state == "off"):
            device.commanded_at = now
        device.commanded_state = command.state
        device.commanded_until = command.expires_at
        send_after_commit(device.gateway, command)


def _get_expiry(device: Device, decision: Decision, now: datetime) -> datetime | None:
    if safety.get_channel_config(device).fallback in ("keep", decision.state):
        return None
    if device.channel in DOSING_CHANNELS:
        return decision.until
    lease_end = now + safety.LEASE_DURATION
    pause_end = decision.until if decision.reason == "paused" else None
    return min(lease_end, pause_end or lease_end)


def _is_command_needed(device: Device, command: Command, now: datetime) -> bool:
    if command.state != device.commanded_state or device.commanded_at is None:
        return True
    is_contradicted = command.state != "thermostat" and device.is_on != (command.state == "on")
    if is_contradicted and now - device.commanded_at >= RESEND_DELAY:
        return True
    sent_expiry, expiry = device.commanded_until, command.expires_at
    if sent_expiry is None or expiry is None or expiry <= sent_expiry:
        return expiry != sent_expiry
    return sent_expiry - now < safety.LEASE_DURATION / 2
