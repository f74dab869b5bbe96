"""The water rules that the server needs. `lib/rules/` passes the same test vectors."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal

from ikemori.ponds.models import WaterValueColumns
from ikemori.reference_data import load_table

WaterParameter = Literal["tempC", "pH", "ammoniaMgL", "nitriteMgL", "nitrateMgL", "khDh", "ghDh"]
WaterColor = Literal["green", "amber", "red"]
RiskFlag = Literal["freeAmmoniaHigh", "nitriteTooHigh", "phFalling", "khTooLow", "nitriteWarm"]
StockingLevel = Literal["normal", "heavy", "overstocked"]

_TABLE = load_table("water_bands")
RECENT_PERIOD = timedelta(days=_TABLE["recentDays"])
PARAMETER_COLUMNS: dict[WaterParameter, str] = {
    "tempC": "temp_c",
    "pH": "ph",
    "ammoniaMgL": "ammonia_mg_l",
    "nitriteMgL": "nitrite_mg_l",
    "nitrateMgL": "nitrate_mg_l",
    "khDh": "kh_dh",
    "ghDh": "gh_dh",
}


@dataclass
class WaterReading:
    value: float
    taken_at: datetime
    previous_value: float | None = None


@dataclass(frozen=True)
class Stocking:
    kg_per_1000_l: float
    level: StockingLevel


WaterReadings = Mapping[WaterParameter, WaterReading]


def classify_water_value(parameter: WaterParameter, value: float) -> WaterColor:
    band = _TABLE["bands"][parameter]
    if band["amberMin"] is not None and value < band["amberMin"]:
        return "red"
    if band["amberMax"] is not None and value > band["amberMax"]:
        return "red"
    if band["greenMin"] is not None and value < band["greenMin"]:
        return "amber"
    if band["greenMax"] is None or value < band["greenMax"]:
        return "green"
    return "green" if value == band["greenMax"] and band["isGreenMaxInclusive"] else "amber"


def get_recent_readings(tests: Iterable[WaterValueColumns], now: datetime) -> WaterReadings:
    """Return each parameter's latest value from the 14 days before `now`.

    `tests` is sorted newest first. A previous value counts if it is at most 14 days older.
    """
    readings: dict[WaterParameter, WaterReading] = {}
    for test in tests:
        for parameter, column_name in PARAMETER_COLUMNS.items():
            value = getattr(test, column_name)
            reading = readings.get(parameter)
            if value is None:
                continue
            if reading is None:
                if now - test.taken_at <= RECENT_PERIOD:
                    readings[parameter] = WaterReading(value, test.taken_at)
            elif (
                reading.previous_value is None and reading.taken_at - test.taken_at <= RECENT_PERIOD
            ):
                reading.previous_value = value
    return readings


def _classify_reading(readings: WaterReadings, parameter: WaterParameter) -> WaterColor | None:
    reading = readings.get(parameter)
    return classify_water_value(parameter, reading.value) if reading else None


def calculate_free_ammonia(*, ammonia_mg_l: float, ph: float, temp_c: float) -> float:
    """Return un-ionised ammonia in mg/L for total `ammonia_mg_l` (Emerson et al. 1975)."""
    pka = 0.09018 + 2729.92 / (temp_c + 273.15)
    return float(ammonia_mg_l / (1 + 10 ** (pka - ph)))


def find_free_ammonia(readings: WaterReadings) -> float | None:
    """Return None unless `readings` has ammonia, pH and temperature."""
    if not {"ammoniaMgL", "pH", "tempC"} <= readings.keys():
        return None
    return calculate_free_ammonia(
        ammonia_mg_l=readings["ammoniaMgL"].value,
        ph=readings["pH"].value,
        temp_c=readings["tempC"].value,
    )


def _is_free_ammonia_high_risk(readings: WaterReadings) -> bool:
    limit_mg_l: float = _TABLE["freeAmmonia"]["highRiskAboveMgL"]
    return (find_free_ammonia(readings) or 0) > limit_mg_l


def get_risk_flags(readings: WaterReadings) -> list[RiskFlag]:
    """Return the high-risk flags of `readings`, most urgent first."""
    limits = _TABLE["riskFlags"]
    nitrite_color = _classify_reading(readings, "nitriteMgL")
    kh_color = _classify_reading(readings, "khDh")
    ph = readings.get("pH")
    # Without rounding, 7.6 - 7.4 is less than 0.2.
    ph_drop = round(ph.previous_value - ph.value, 6) if ph and ph.previous_value is not None else 0
    is_warm = "tempC" in readings and readings["tempC"].value > limits["warmAboveTempC"]
    is_raised: dict[RiskFlag, bool] = {
        "freeAmmoniaHigh": _is_free_ammonia_high_risk(readings),
        "nitriteTooHigh": nitrite_color == "red",
        "phFalling": kh_color in ("amber", "red") and ph_drop >= limits["minPhDrop"],
        "khTooLow": kh_color == "red",
        "nitriteWarm": nitrite_color in ("amber", "red") and is_warm,
    }
    return [flag for flag, raised in is_raised.items() if raised]


def is_feeding_suspended(readings: WaterReadings) -> bool:
    """Return True while recent ammonia or nitrite is red, or free ammonia is high risk."""
    return (
        _classify_reading(readings, "ammoniaMgL") == "red"
        or _classify_reading(readings, "nitriteMgL") == "red"
        or _is_free_ammonia_high_risk(readings)
    )


def estimate_weight_g(length_cm: float) -> float:
    return float(_TABLE["stocking"]["gramsPerCubicCm"] * length_cm**3)


def calculate_stocking(*, total_weight_g: float, volume_l: float) -> Stocking:
    limits = _TABLE["stocking"]
    # Grams per litre equals kilograms per 1,000 litres.
    kg_per_1000_l = total_weight_g / volume_l
    if kg_per_1000_l <= limits["normalMaxKgPer1000L"]:
        return Stocking(kg_per_1000_l, "normal")
    if kg_per_1000_l <= limits["heavyMaxKgPer1000L"]:
        return Stocking(kg_per_1000_l, "heavy")
    return Stocking(kg_per_1000_l, "overstocked")
