"""The limits that protect the fish, and the state of each channel without the server."""

from collections.abc import Iterable
from datetime import datetime, timedelta

from ikemori.devices.models import LIFE_SUPPORT_CHANNELS, Device, DeviceRun, Gateway
from ikemori.devices.protocol import ChannelConfig

MAX_TOPUP_RUN = timedelta(minutes=15)
MAX_FEED_RUN = timedelta(minutes=2)
TOPUP_WINDOW = timedelta(hours=24)
TOPUP_SHARE_OF_VOLUME = 0.05
# A command that departs from the fallback state expires after this time, unless it is renewed.
LEASE_DURATION = timedelta(minutes=10)
MAX_PROBE_AGE = timedelta(minutes=15)
MIN_RUNNING_POWER_W = 2
POWER_FAULT_DELAY = timedelta(minutes=2)
# Controllers report every 10 s, and plugs are polled every 60 s.
ONLINE_TIMEOUT_BY_KIND = {"controller": timedelta(seconds=45), "plug": timedelta(seconds=150)}


def get_channel_config(device: Device) -> ChannelConfig:
    if device.channel in LIFE_SUPPORT_CHANNELS:
        return ChannelConfig(fallback="on")
    if device.channel == "topup":
        return ChannelConfig(fallback="off", max_run_seconds=MAX_TOPUP_RUN.seconds)
    if device.channel == "feeder":
        return ChannelConfig(fallback="off", max_run_seconds=MAX_FEED_RUN.seconds)
    if device.channel == "heater":
        return _get_heater_config(device)
    return ChannelConfig(fallback="keep")


def _get_heater_config(device: Device) -> ChannelConfig:
    if device.gateway.kind == "plug" and not device.has_thermostat:
        return ChannelConfig(fallback="off", max_run_seconds=LEASE_DURATION.seconds)
    # A heater that the keeper switched off may be dry, so an outage must not start it.
    if device.mode == "off":
        return ChannelConfig(fallback="off")
    if device.gateway.kind == "plug":
        return ChannelConfig(fallback="on")
    return ChannelConfig(fallback="thermostat", target_temp_c=device.target_temp_c)


def is_config_confirmed(device: Device) -> bool:
    confirmed = device.gateway.confirmed_config.get(device.channel)
    return confirmed == get_channel_config(device).model_dump()


def is_gateway_online(gateway: Gateway, now: datetime) -> bool:
    if gateway.connection_id is None or gateway.last_seen is None:
        return False
    return now - gateway.last_seen < ONLINE_TIMEOUT_BY_KIND[gateway.kind]


def is_drawing_no_power(is_on: bool | None, power_w: float | None) -> bool:
    return bool(is_on) and power_w is not None and power_w < MIN_RUNNING_POWER_W


def has_power_fault(device: Device, now: datetime) -> bool:
    return device.low_power_since is not None and now - device.low_power_since >= POWER_FAULT_DELAY


def sum_topup_litres(runs: Iterable[DeviceRun], start: datetime, end: datetime) -> float:
    """Return the water that `runs` add between `start` and `end`, by their flow rates."""
    litres = 0.0
    for run in runs:
        overlap = min(run.ends_at, end) - max(run.started_at, start)
        litres += max(overlap.total_seconds(), 0) / 60 * (run.litres_per_minute or 0)
    return litres
