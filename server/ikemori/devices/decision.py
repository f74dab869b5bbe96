"""Decides what a channel should be doing, and why. Nothing here reads a clock or a database."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from ikemori.devices.cron import find_occurrences
from ikemori.devices.models import (
    LIFE_SUPPORT_CHANNELS,
    DecisionReason,
    Device,
    DeviceRun,
    OutputState,
    Schedule,
    TopupLock,
)
from ikemori.devices.safety import (
    MAX_FEED_RUN,
    MAX_TOPUP_RUN,
    get_channel_config,
    is_config_confirmed,
    is_gateway_online,
)
from ikemori.energy.prices import PriceCurve

MIN_FEEDING_TEMP_C = 8
PRICE_OVERRIDE_MARGIN_C = 2
HEATER_HYSTERESIS_C = 0.5
TOPUP_HYSTERESIS_PCT = 1
MIN_TOPUP_RUN = timedelta(seconds=5)
MAX_VALVE_CLOSING_TIME = timedelta(seconds=20)
# Covers the interval of the periodic check. A feed that is later than this is skipped.
FEED_GRACE_PERIOD = timedelta(seconds=90)


@dataclass(frozen=True)
class PondConditions:
    """What is known about a pond at `now`. A stale or implausible reading is None."""

    now: datetime
    time_zone: ZoneInfo
    probe_temp_c: float | None
    test_temp_c: float | None
    level_pct: float | None
    is_feeding_suspended: bool
    is_pump_off: bool
    # What the daily limit still allows, after the planned water of unfinished runs.
    topup_remaining_l: float
    prices: PriceCurve | None


@dataclass(frozen=True)
class RunRequest:
    """The keeper's "Feed now" or "Top up now"."""

    grams: float | None = None


@dataclass(frozen=True)
class Decision:
    # None leaves the output alone.
    state: OutputState | None
    reason: DecisionReason
    # The deadline of a run or pause, or the time at which the reason is expected to end.
    until: datetime | None = None
    price_limit: float | None = None
    starts_run: bool = False
    # The occurrence of the schedule that a starting feed serves.
    scheduled_at: datetime | None = None
    topup_lock: TopupLock | None = None


def decide_channel(
    device: Device,
    conditions: PondConditions,
    open_run: DeviceRun | None = None,
    request: RunRequest | None = None,
) -> Decision:
    if device.channel == "topup":
        decision = _decide_topup(device, conditions, open_run, request)
    elif device.channel == "feeder":
        decision = _decide_feeder(device, conditions, open_run, request)
    elif device.channel == "heater":
        decision = _decide_heater(device, conditions)
    else:
        decision = _decide_switch(device, conditions)
    is_ready = is_gateway_online(device.gateway, conditions.now) and is_config_confirmed(device)
    if is_ready or decision.topup_lock:
        return decision
    is_fallback = decision.state == get_channel_config(device).fallback
    return Decision(decision.state if is_fallback else None, "notReady")


def _decide_switch(device: Device, conditions: PondConditions) -> Decision:
    if device.paused_until and conditions.now < device.paused_until:
        return Decision("off", "paused", device.paused_until)
    if device.mode == "off":
        return Decision("off", "manual")
    if device.channel in ("uv", "heater") and conditions.is_pump_off:
        return Decision("off", "pumpOff")
    if device.mode == "on":
        return Decision("on", "manual")
    decision, schedule = _follow_schedules(device, conditions)
    if decision.state == "off" or device.channel in LIFE_SUPPORT_CHANNELS:
        return decision
    return _apply_price_limit(device, conditions, schedule) or decision


def _follow_schedules(
    device: Device, conditions: PondConditions
) -> tuple[Decision, Schedule | None]:
    """Return the state that the latest schedule set, and that schedule."""
    # An `off` without any `on` would stop the equipment permanently.
    if not any(schedule.action == "on" for schedule in device.schedules):
        is_on = device.channel not in ("light", "other")
        return Decision("on" if is_on else "off", "default"), None
    occurrences = {
        schedule: find_occurrences(schedule.cron, conditions.time_zone, conditions.now)
        for schedule in device.schedules
    }
    latest = max(occurrences, key=lambda item: (occurrences[item].previous, item.action == "on"))
    changes = [times.next for item, times in occurrences.items() if item.action != latest.action]
    return Decision(latest.action, "schedule", min(changes, default=None)), latest


def _apply_price_limit(
    device: Device, conditions: PondConditions, schedule: Schedule | None
) -> Decision | None:
    prices = conditions.prices
    if prices is None or not prices.settings.is_enabled:
        return None
    limit = schedule.max_price_per_kwh if schedule else None
    if limit is None and device.follows_price:
        limit = prices.settings.max_price_per_kwh
    if limit is None or not prices.is_above_limit(conditions.now, limit):
        return None
    return Decision("off", "price", prices.find_next_allowed_time(conditions.now, limit), limit)


def _decide_heater(device: Device, conditions: PondConditions) -> Decision:
    decision = _decide_switch(device, conditions)
    if device.mode == "off" or decision.reason == "pumpOff":
        return decision
    fallback = get_channel_config(device).fallback
    regulated_state: OutputState = "thermostat" if fallback == "thermostat" else "on"
    is_self_regulating = fallback != "off"
    temp_c = conditions.probe_temp_c
    if temp_c is None:
        if device.mode == "on" and device.has_thermostat:
            return Decision("on", "thermostat")
        return Decision(regulated_state if is_self_regulating else "off", "tempUnknown")
    if decision.reason == "price" and _should_override_price(device, temp_c):
        return Decision(regulated_state, "priceOverridden")
    if decision.state == "off":
        return decision
    # Heating starts below the hysteresis band and continues up to the target.
    threshold_c = device.target_temp_c - (0 if device.is_on else HEATER_HYSTERESIS_C)
    if is_self_regulating or temp_c < threshold_c:
        return Decision(regulated_state, "thermostat")
    return Decision("off", "targetReached")


def _should_override_price(device: Device, temp_c: float) -> bool:
    hysteresis_c = HEATER_HYSTERESIS_C if device.reason == "priceOverridden" else 0
    return temp_c <= device.target_temp_c - PRICE_OVERRIDE_MARGIN_C + hysteresis_c


def _decide_feeder(
    device: Device,
    conditions: PondConditions,
    open_run: DeviceRun | None,
    request: RunRequest | None,
) -> Decision:
    temp_c = conditions.test_temp_c if conditions.probe_temp_c is None else conditions.probe_temp_c
    if device.grams_per_second is None:
        return Decision("off", "needsCalibration")
    if conditions.is_feeding_suspended:
        return Decision("off", "feedingSuspended")
    if temp_c is None:
        return Decision("off", "tempUnknown")
    if temp_c < MIN_FEEDING_TEMP_C:
        return Decision("off", "tooCold")
    if open_run and conditions.now < open_run.ends_at:
        # No state, so that the command of a feed is never sent twice.
        return Decision(None, "feeding", open_run.ends_at)
    if request and request.grams:
        return _start_feed(request.grams / device.grams_per_second, conditions.now)
    if device.mode == "off":
        return Decision("off", "manual")
    upcoming = []
    for schedule in device.schedules:
        times = find_occurrences(schedule.cron, conditions.time_zone, conditions.now)
        if schedule.grams and _is_feed_due(device, schedule, times.previous, conditions.now):
            decision = _start_feed(schedule.grams / device.grams_per_second, conditions.now)
            return replace(decision, scheduled_at=times.previous)
        upcoming.append(times.next)
    return Decision("off", "schedule", min(upcoming)) if upcoming else Decision("off", "default")


def _is_feed_due(device: Device, schedule: Schedule, scheduled_at: datetime, now: datetime) -> bool:
    served_at = device.last_scheduled_feed_at
    is_served = served_at is not None and served_at >= scheduled_at
    is_recent = now - scheduled_at <= FEED_GRACE_PERIOD
    return is_recent and not is_served and schedule.updated_at <= scheduled_at


def _start_feed(duration_seconds: float, now: datetime) -> Decision:
    duration = min(timedelta(seconds=duration_seconds), MAX_FEED_RUN)
    return Decision("on", "feeding", now + duration, starts_run=True)


def _decide_topup(
    device: Device,
    conditions: PondConditions,
    open_run: DeviceRun | None,
    request: RunRequest | None,
) -> Decision:
    if _is_valve_stuck_open(device, conditions.now):
        return _lock_topup("topupValveOpen")
    if device.topup_lock:
        return _lock_topup(device.topup_lock)
    if device.litres_per_minute is None:
        return Decision("off", "needsCalibration")
    if device.mode == "off" and not open_run and not request:
        return Decision("off", "manual")
    if conditions.level_pct is None:
        return _lock_topup("topupLevelUnknown")
    if conditions.level_pct >= device.refill_below_pct + TOPUP_HYSTERESIS_PCT:
        return Decision("off", "levelReached")
    if open_run and conditions.now < open_run.ends_at:
        return Decision("on", "filling", open_run.ends_at)
    if open_run:
        is_full_length = open_run.ends_at - open_run.started_at >= MAX_TOPUP_RUN
        return _lock_topup("topupRunLimit" if is_full_length else "topupDailyLimit")
    if conditions.level_pct >= device.refill_below_pct and not request:
        return Decision("off", "levelReached")
    allowed = timedelta(minutes=conditions.topup_remaining_l / device.litres_per_minute)
    if allowed < MIN_TOPUP_RUN:
        return _lock_topup("topupDailyLimit")
    return Decision("on", "filling", conditions.now + min(allowed, MAX_TOPUP_RUN), starts_run=True)


def _is_valve_stuck_open(device: Device, now: datetime) -> bool:
    if not device.is_on or device.commanded_state != "off" or device.commanded_at is None:
        return False
    return now - device.commanded_at > MAX_VALVE_CLOSING_TIME


def _lock_topup(lock: TopupLock) -> Decision:
    return Decision("off", lock, topup_lock=lock)
