"""The facts about a pond and a koi that go into the advisor's prompt."""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on

from ikemori.core.database import db_session, get_current_time
from ikemori.koi.lookups import LATEST_MEASUREMENT_ORDER
from ikemori.koi.models import HistoryEvent, Koi, Measurement
from ikemori.koi.varieties import VARIETY_NAMES
from ikemori.ponds import water_rules
from ikemori.ponds.models import Pond, PondEvent, WaterTest
from ikemori.ponds.readings import load_recent_readings
from ikemori.ponds.schemas import WaterValuesResponse
from ikemori.reference_data import load_table

MAX_HISTORY_ROWS = 5
MAX_NOTE_LENGTH = 300
# The pH toward which baking soda moves the water.
BAKING_SODA_PH = 8.3
# A filter stalls at low KH, so an older ammonia value does not show that a dose is safe.
MAX_AMMONIA_AGE = timedelta(days=2)


def describe_pond(pond: Pond, attached_test: WaterTest | None) -> dict[str, Any]:
    """Describe the water at the time of `attached_test`, or now if there is none."""
    at = attached_test.taken_at if attached_test else get_current_time()
    readings = load_recent_readings(pond.id, at)
    free_ammonia = water_rules.find_free_ammonia(readings)
    return {
        "name": pond.name,
        "timeZone": pond.time_zone,
        "volumeL": pond.volume_l,
        "stocking": _describe_stocking(pond),
        "attachedTest": _describe_test(attached_test) if attached_test else None,
        "earlierTests": _describe_earlier_tests(pond, at),
        "readings": {
            parameter: {
                "value": reading.value,
                "previousValue": reading.previous_value,
                "takenAt": reading.taken_at,
                "colour": water_rules.classify_water_value(parameter, reading.value),
            }
            for parameter, reading in readings.items()
        },
        "freeAmmoniaMgL": None if free_ammonia is None else round(free_ammonia, 4),
        "highRiskFlags": water_rules.get_risk_flags(readings),
        "isFeedingSuspended": water_rules.is_feeding_suspended(readings),
        "isBakingSodaSafe": _is_baking_soda_safe(readings, at),
        "maintenance": _describe_maintenance(pond, at),
    }


def describe_koi(koi: Koi) -> dict[str, Any]:
    measurements = db_session.scalars(
        select(Measurement)
        .where(Measurement.koi_id == koi.id)
        .order_by(*LATEST_MEASUREMENT_ORDER)
        .limit(MAX_HISTORY_ROWS)
    )
    events = db_session.scalars(
        select(HistoryEvent)
        .where(HistoryEvent.koi_id == koi.id)
        .order_by(HistoryEvent.date.desc())
        .limit(MAX_HISTORY_ROWS)
    )
    return {
        "name": koi.name,
        "variety": VARIETY_NAMES[koi.variety],
        "sex": koi.sex,
        "birthYear": koi.birth_year,
        "acquiredOn": koi.acquired_on,
        "diedOn": koi.died_on,
        "measurements": [
            {"date": row.date, "lengthCm": row.length_cm, "weightG": row.weight_g}
            for row in measurements
        ],
        "history": [
            {"date": row.date, "type": row.type, "text": _shorten_note(row.text)} for row in events
        ],
    }


def _describe_stocking(pond: Pond) -> dict[str, Any]:
    sizes = db_session.execute(
        select(Measurement.length_cm, Measurement.weight_g)
        .select_from(Koi)
        .outerjoin(Measurement, Measurement.koi_id == Koi.id)
        .where(Koi.pond_id == pond.id, Koi.status.not_in(["deceased", "transferred"]))
        .ext(distinct_on(Koi.id))
        .order_by(Koi.id, *LATEST_MEASUREMENT_ORDER)
    ).all()
    weights = [
        weight_g or water_rules.estimate_weight_g(length_cm)
        for length_cm, weight_g in sizes
        if length_cm
    ]
    stocking = water_rules.calculate_stocking(total_weight_g=sum(weights), volume_l=pond.volume_l)
    return {
        "koiCount": len(sizes),
        "unmeasuredKoiCount": len(sizes) - len(weights),
        # With no measured fish the stocking is unknown, not zero.
        "kgPer1000L": round(stocking.kg_per_1000_l, 2) if weights else None,
        "level": stocking.level if weights else None,
    }


def _describe_test(test: WaterTest) -> dict[str, Any]:
    values = WaterValuesResponse.model_validate(test).model_dump(exclude_none=True)
    return {**values, "note": _shorten_note(test.note)}


def _describe_earlier_tests(pond: Pond, at: datetime) -> list[dict[str, Any]]:
    tests = db_session.scalars(
        select(WaterTest)
        .where(WaterTest.pond_id == pond.id, WaterTest.taken_at < at)
        .order_by(WaterTest.taken_at.desc())
        .limit(MAX_HISTORY_ROWS)
    )
    return [_describe_test(test) for test in tests]


def _describe_maintenance(pond: Pond, at: datetime) -> list[dict[str, Any]]:
    events = db_session.scalars(
        select(PondEvent)
        .where(PondEvent.pond_id == pond.id, PondEvent.at <= at, PondEvent.type != "feeding")
        .order_by(PondEvent.at.desc())
        .limit(MAX_HISTORY_ROWS)
    )
    return [
        {
            "at": event.at,
            "type": event.type,
            "litres" if event.type == "waterChange" else "grams": event.amount,
            "text": _shorten_note(event.text),
        }
        for event in events
    ]


def _is_baking_soda_safe(readings: water_rules.WaterReadings, at: datetime) -> bool | None:
    """Return None if `readings` cannot tell at the time `at`."""
    if "ammoniaMgL" not in readings or "tempC" not in readings:
        return None
    free_ammonia = water_rules.calculate_free_ammonia(
        ammonia_mg_l=readings["ammoniaMgL"].value, ph=BAKING_SODA_PH, temp_c=readings["tempC"].value
    )
    limit_mg_l: float = load_table("water_bands")["freeAmmonia"]["highRiskAboveMgL"]
    if free_ammonia > limit_mg_l:
        return False
    return True if at - readings["ammoniaMgL"].taken_at <= MAX_AMMONIA_AGE else None


def _shorten_note(note: str | None) -> str | None:
    return note[:MAX_NOTE_LENGTH] if note else None
