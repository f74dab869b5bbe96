"""A simulated controller and plug on "Garden", with a month of readings and a tariff."""

import math
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import insert, select

from dev.simulator.registry import DEMO_CONTROLLER, DEMO_PLUG_ID, DEMO_PLUG_SECRET, SPARE_CONTROLLER
from ikemori.accounts.models import Profile
from ikemori.accounts.revisions import save_records
from ikemori.core.database import db_session, get_current_time
from ikemori.devices.credentials import CONTROLLER_CHANNELS, hash_secret, provision_controller
from ikemori.devices.cron import build_cron
from ikemori.devices.models import Gateway, HourlyReading, Panel, Reading, Schedule, ScheduleAction
from ikemori.devices.pairing import create_controller_gateway, create_device
from ikemori.energy.schemas import EnergySettingsFields
from ikemori.energy.service import store_energy_settings
from ikemori.ponds.models import Pond

TARIFF = {"00:00": 0.16, "06:00": 0.24, "07:00": 0.33, "10:00": 0.19, "16:00": 0.36, "21:00": 0.22}


def build_daily_schedule(time: str, action: ScheduleAction, grams: float | None = None) -> Schedule:
    cron = build_cron(time, range(1, 8))
    return Schedule(cron=cron, action=action, grams=grams, updated_at=get_current_time())


def build_controller() -> Gateway:
    channels = [channel for channel in CONTROLLER_CHANNELS if channel != "light"]
    gateway = create_controller_gateway(provision_controller(DEMO_CONTROLLER, channels))
    _pump, _aeration, _uv, heater, feeder, topup = gateway.devices
    heater.mode = feeder.mode = topup.mode = "auto"
    heater.target_temp_c = 19
    feeder.grams_per_second = 12
    feeder.schedules = [
        build_daily_schedule(time, "on", 120) for time in ("08:00", "13:00", "18:00")
    ]
    topup.litres_per_minute = 10
    # Automation waits for a level reading that is under 15 minutes old.
    gateway.last_seen, gateway.temp_c, gateway.level_pct = get_current_time(), 19.4, 96
    return gateway


def build_plug() -> Gateway:
    light = create_device("light")
    light.mode = "auto"
    light.schedules = [build_daily_schedule("19:00", "on"), build_daily_schedule("23:00", "off")]
    secret_hash = hash_secret(DEMO_PLUG_SECRET)
    return Gateway(
        id=DEMO_PLUG_ID, kind="plug", secret_hash=secret_hash, channels=["light"], devices=[light]
    )


def build_reading_row(gateway_id: UUID, now: datetime, age_hours: float) -> dict[str, object]:
    temp_c = 19.4 - age_hours / 400 - 0.6 * math.sin(age_hours / 24 * 2 * math.pi)
    return {
        "gateway_id": gateway_id,
        "at": now - timedelta(hours=age_hours),
        "temp_c": temp_c,
        "level_pct": 96 + (age_hours % 120) / 40,
        "power_w": 158 + (2000 if 3 <= age_hours % 24 < 5 else 0),
    }


def seed_demo_data(profile: Profile) -> None:
    pond = db_session.scalars(select(Pond).filter_by(owner_id=profile.id, name="Garden")).one()
    provision_controller(SPARE_CONTROLLER)
    controller, plug = build_controller(), build_plug()
    for gateway in (controller, plug):
        gateway.owner_id, gateway.pond_id = profile.id, pond.id
        db_session.add(gateway)
    pond.controller_id = controller.id
    save_records(profile.id, [pond])
    device_ids = [controller.devices[0].id, controller.devices[4].id, plug.devices[0].id]
    db_session.add(Panel(owner_id=profile.id, name="Evening round", device_ids=device_ids))
    db_session.flush()

    now = get_current_time()
    recent_rows = [build_reading_row(controller.id, now, index / 4) for index in range(1, 97)]
    hourly_rows = [build_reading_row(controller.id, now, hours) for hours in range(25, 720)]
    db_session.execute(insert(Reading), recent_rows)
    db_session.execute(insert(HourlyReading), hourly_rows)
    settings = {
        "isEnabled": True,
        "maxPricePerKwh": 0.25,
        "currency": "EUR",
        "priceSource": "tariff",
        "tariffPeriods": [
            {"startTime": time, "days": "all", "pricePerKwh": price}
            for time, price in TARIFF.items()
        ],
        "areaCode": None,
        "exchangeRate": 1,
        "surchargePerKwh": 0,
    }
    store_energy_settings(pond.id, EnergySettingsFields.model_validate(settings))
