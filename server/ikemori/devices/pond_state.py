"""Loads the equipment of ponds, and describes it for the app."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import get_args
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Executable, bindparam, func, or_, select
from sqlalchemy.orm import joinedload

from ikemori.accounts.models import Profile
from ikemori.core.database import db_session, get_current_time
from ikemori.core.errors import NotFoundError
from ikemori.core.translations import Language
from ikemori.devices import safety
from ikemori.devices.cron import find_occurrences, parse_cron
from ikemori.devices.models import Channel, Device, DeviceRun, Gateway, Schedule
from ikemori.devices.schemas import (
    DeviceResponse,
    GatewayReading,
    GatewayResponse,
    PondEquipment,
    ScheduleResponse,
)
from ikemori.energy.models import EnergySettings
from ikemori.ponds.models import Pond

MAX_CHECK_AGE = timedelta(minutes=2)
# The pump comes first, because the heater and the UV depend on its decision.
CHANNEL_ORDER: tuple[Channel, ...] = get_args(Channel)

# Built once, because building these statements costs more than running them.
_LOCK_POND = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("lock_name"), 0)))
_SELECT_PONDS = (
    select(Pond, Profile.language, EnergySettings, Gateway)
    .join(Profile, Profile.id == Pond.owner_id)
    .outerjoin(EnergySettings, EnergySettings.pond_id == Pond.id)
    .outerjoin(Gateway, Gateway.pond_id == Pond.id)
    .options(joinedload(Gateway.devices).joinedload(Device.schedules))
    .order_by(Gateway.kind, Gateway.created_at)
    .execution_options(populate_existing=True)
)
_SELECT_POND_BY_ID = _SELECT_PONDS.where(Pond.id == bindparam("pond_id"))
_SELECT_PONDS_BY_OWNER = _SELECT_PONDS.where(Gateway.owner_id == bindparam("owner_id"))
_SELECT_RUNS = (
    select(DeviceRun)
    .where(DeviceRun.pond_id.in_(bindparam("pond_ids")))
    .where(or_(DeviceRun.ends_at > bindparam("window_start"), ~DeviceRun.is_finished))
    .execution_options(populate_existing=True)
)


@dataclass
class PondState:
    pond: Pond
    language: Language
    energy_settings: EnergySettings | None
    now: datetime
    # Controllers first, then oldest first.
    gateways: list[Gateway]
    # Unfinished runs, and those that count toward the daily top-up limit.
    runs: list[DeviceRun]

    @property
    def devices(self) -> list[Device]:
        devices = [device for gateway in self.gateways for device in gateway.devices]
        return sorted(devices, key=lambda device: CHANNEL_ORDER.index(device.channel))

    @property
    def probe_temp_c(self) -> float | None:
        values = (gateway.temp_c for gateway in self._list_recently_seen_gateways())
        return next((value for value in values if value is not None), None)

    @property
    def level_pct(self) -> float | None:
        values = (gateway.level_pct for gateway in self._list_recently_seen_gateways())
        return next((value for value in values if value is not None), None)

    @property
    def topup_limit_l(self) -> float:
        return self.pond.volume_l * safety.TOPUP_SHARE_OF_VOLUME

    def get_gateway(self, gateway_id: UUID) -> Gateway:
        for gateway in self.gateways:
            if gateway.id == gateway_id:
                return gateway
        raise NotFoundError("gateway", gateway_id)

    def get_device(self, device_id: UUID) -> Device:
        for device in self.devices:
            if device.id == device_id:
                return device
        raise NotFoundError("device", device_id)

    def find_open_run(self, device: Device) -> DeviceRun | None:
        runs = (run for run in self.runs if run.device_id == device.id and not run.is_finished)
        return next(runs, None)

    def _list_recently_seen_gateways(self) -> list[Gateway]:
        cutoff = self.now - safety.MAX_PROBE_AGE
        return [item for item in self.gateways if item.last_seen and item.last_seen > cutoff]


def lock_pond_state(pond_id: UUID) -> PondState:
    """Load the state of `pond_id`, and make other writers of it wait until the commit."""
    db_session.execute(_LOCK_POND, {"lock_name": str(pond_id)})
    states = _load_pond_states(_SELECT_POND_BY_ID, {"pond_id": pond_id})
    if not states:
        raise NotFoundError("pond", pond_id)
    return states[0]


def load_owner_pond_states(owner_id: UUID) -> list[PondState]:
    """Load the ponds of `owner_id` that have a gateway, without locking them."""
    return _load_pond_states(_SELECT_PONDS_BY_OWNER, {"owner_id": owner_id})


def _load_pond_states(statement: Executable, parameters: dict[str, UUID]) -> list[PondState]:
    now = get_current_time()
    states: dict[UUID, PondState] = {}
    rows = db_session.execute(statement, parameters).unique()
    for pond, language, energy_settings, gateway in rows:
        state = states.setdefault(pond.id, PondState(pond, language, energy_settings, now, [], []))
        if gateway:
            state.gateways.append(gateway)
    run_parameters = {"pond_ids": list(states), "window_start": now - safety.TOPUP_WINDOW}
    for run in db_session.scalars(_SELECT_RUNS, run_parameters):
        states[run.pond_id].runs.append(run)
    return list(states.values())


def describe_equipment(state: PondState) -> PondEquipment:
    now = state.now
    return PondEquipment(
        pond_id=state.pond.id,
        as_of=now,
        are_checks_running=all(now - item.checked_at < MAX_CHECK_AGE for item in state.gateways),
        topup_added_l=safety.sum_topup_litres(state.runs, now - safety.TOPUP_WINDOW, now),
        topup_limit_l=state.topup_limit_l,
        currency=state.energy_settings.currency if state.energy_settings else None,
        gateways=[_describe_gateway(gateway, now) for gateway in state.gateways],
        devices=[_describe_device(device, state) for device in state.devices],
    )


def describe_reading(gateway: Gateway) -> GatewayReading:
    last_seen = gateway.last_seen
    return GatewayReading(
        last_seen=last_seen,
        temp_c=gateway.temp_c,
        level_pct=gateway.level_pct,
        has_temp_fault=last_seen is not None and gateway.temp_fault_at == last_seen,
        has_level_fault=last_seen is not None and gateway.level_fault_at == last_seen,
        power_by_channel={
            channel: output["powerW"]
            for channel, output in gateway.outputs.items()
            if output["powerW"] is not None
        },
    )


def _describe_gateway(gateway: Gateway, now: datetime) -> GatewayResponse:
    return GatewayResponse(
        id=gateway.id,
        kind=gateway.kind,
        name=gateway.name,
        channels=gateway.channels,
        is_online=safety.is_gateway_online(gateway, now),
        reading=describe_reading(gateway),
    )


def _describe_device(device: Device, state: PondState) -> DeviceResponse:
    computed = {
        "has_power_fault": safety.has_power_fault(device, state.now),
        "schedules": _describe_schedules(device.schedules, state),
    }
    stored_names = DeviceResponse.model_fields.keys() - computed.keys()
    stored = {name: getattr(device, name) for name in stored_names}
    return DeviceResponse.model_validate(stored | computed)


def _describe_schedules(schedules: Sequence[Schedule], state: PondState) -> list[ScheduleResponse]:
    time_zone = ZoneInfo(state.pond.time_zone)
    responses = []
    for schedule in schedules:
        time, weekdays = parse_cron(schedule.cron)
        response = ScheduleResponse(
            id=schedule.id,
            time=time,
            weekdays=weekdays,
            action=schedule.action,
            max_price_per_kwh=schedule.max_price_per_kwh,
            grams=schedule.grams,
            next_run_at=find_occurrences(schedule.cron, time_zone, state.now).next,
        )
        responses.append(response)
    return sorted(responses, key=lambda response: (response.time, response.id))
