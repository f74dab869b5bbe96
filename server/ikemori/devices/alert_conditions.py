"""The conditions that raise and resolve a pond's alerts."""

from collections.abc import Iterator
from datetime import datetime, timedelta

from ikemori.alerts.service import AlertCondition
from ikemori.core.translations import Language, translate_text
from ikemori.devices import safety
from ikemori.devices.models import LIFE_SUPPORT_CHANNELS, Device, Gateway
from ikemori.devices.pond_state import PondState

MAX_SILENCE = timedelta(minutes=5)
TEMP_HYSTERESIS_C = 1
LEVEL_HYSTERESIS_PCT = 3
# A sensor must read plausibly for this long before its episode ends.
SENSOR_RECOVERY_TIME = timedelta(minutes=10)


def list_alert_conditions(state: PondState) -> list[AlertCondition]:
    if not state.gateways:
        return []
    conditions = list(_check_water(state))
    for gateway in state.gateways:
        conditions += _check_gateway(gateway, state, _get_gateway_name(gateway, state.language))
    for device in state.devices:
        conditions += _check_device(device, state, _get_device_name(device, state.language))
    return conditions


def _get_device_name(device: Device, language: Language) -> str:
    return device.name or translate_text(language, f"devices:{device.channel}")


def _get_gateway_name(gateway: Gateway, language: Language) -> str:
    if gateway.kind == "plug":
        return _get_device_name(gateway.devices[0], language)
    return gateway.name or translate_text(language, "devices:controller")


def _apply_hysteresis(excess: float | None, hysteresis: float) -> bool | None:
    """Return True past the threshold, False once `hysteresis` back inside it, else None."""
    if excess is None or -hysteresis < excess <= 0:
        return None
    return excess > 0


def _check_water(state: PondState) -> Iterator[AlertCondition]:
    pond, temp_c, level_pct = state.pond, state.probe_temp_c, state.level_pct
    heat_excess = None if temp_c is None else temp_c - pond.alert_temp_high_c
    cold_excess = None if temp_c is None else pond.alert_temp_low_c - temp_c
    level_deficit = None if level_pct is None else pond.alert_level_low_pct - level_pct
    is_hot = _apply_hysteresis(heat_excess, TEMP_HYSTERESIS_C)
    is_cold = _apply_hysteresis(cold_excess, TEMP_HYSTERESIS_C)
    is_low = _apply_hysteresis(level_deficit, LEVEL_HYSTERESIS_PCT)
    yield AlertCondition("tempHigh", pond.id, pond.name, is_hot, temp_c)
    yield AlertCondition("tempLow", pond.id, pond.name, is_cold, temp_c)
    yield AlertCondition("levelLow", pond.id, pond.name, is_low, level_pct)


def _is_recent_fault(fault_at: datetime | None, now: datetime) -> bool:
    return fault_at is not None and now - fault_at < SENSOR_RECOVERY_TIME


def _check_gateway(gateway: Gateway, state: PondState, name: str) -> Iterator[AlertCondition]:
    now = state.now
    # A gateway that has never connected is still being set up.
    is_silent = gateway.last_seen is not None and now - gateway.last_seen > MAX_SILENCE
    yield AlertCondition("deviceOffline", gateway.id, name, is_silent)

    is_online = safety.is_gateway_online(gateway, now)
    has_temp_fault = _is_recent_fault(gateway.temp_fault_at, now) if is_online else None
    yield AlertCondition("tempProbeFault", gateway.id, name, has_temp_fault)
    # The alert of a top-up that this fault locked already reports it.
    is_reported = any(device.topup_lock == "topupLevelUnknown" for device in state.devices)
    is_checked = is_online and not is_reported
    has_level_fault = _is_recent_fault(gateway.level_fault_at, now) if is_checked else None
    yield AlertCondition("levelSensorFault", gateway.id, name, has_level_fault)


def _check_device(device: Device, state: PondState, name: str) -> Iterator[AlertCondition]:
    # While a gateway is offline its own alert stands for all of its channels.
    is_online = safety.is_gateway_online(device.gateway, state.now)
    if device.topup_lock:
        yield AlertCondition(device.topup_lock, device.id, name, is_online or None)
    if device.channel in LIFE_SUPPORT_CHANNELS:
        is_faulty = safety.has_power_fault(device, state.now) if is_online else None
        yield AlertCondition("pumpFault", device.id, name, is_faulty)
    is_heating = device.channel == "heater" and device.mode != "off"
    is_feeding = device.channel == "feeder" and device.mode == "auto" and device.schedules
    if is_heating or is_feeding:
        # The alert of a faulty probe already says that automation has lost its reading.
        is_reported = any(
            _is_recent_fault(gateway.temp_fault_at, state.now) for gateway in state.gateways
        )
        is_checked = device.reason != "notReady" and not is_reported
        yield AlertCondition(
            "heaterTempUnknown" if is_heating else "feederTempUnknown",
            device.id,
            name,
            device.reason == "tempUnknown" if is_checked else None,
        )
