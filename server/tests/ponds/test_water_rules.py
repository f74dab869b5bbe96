from datetime import UTC, datetime, timedelta

import pytest

from ikemori.ponds import water_rules
from ikemori.ponds.models import WaterTest
from tests.support.vectors import parametrize_with_vectors

NOW = datetime(2026, 6, 15, 9, tzinfo=UTC)


def get_readings(vector):
    tests = [
        WaterTest(
            taken_at=NOW - timedelta(days=test["ageDays"]),
            **{column: test.get(key) for key, column in water_rules.PARAMETER_COLUMNS.items()},
        )
        for test in vector["tests"]
    ]
    return water_rules.get_recent_readings(tests, NOW)


@parametrize_with_vectors("water_bands")
def test_value_has_color_of_its_band(vector):
    color = water_rules.classify_water_value(vector["parameter"], vector["value"])

    assert color == vector["expected"]


@parametrize_with_vectors("free_ammonia")
def test_free_ammonia_matches_published_value(vector):
    free_ammonia = water_rules.calculate_free_ammonia(
        ammonia_mg_l=vector["ammoniaMgL"], ph=vector["pH"], temp_c=vector["tempC"]
    )

    assert free_ammonia == pytest.approx(vector["expected"], abs=0.0001)


@parametrize_with_vectors("stocking")
def test_stocking_is_weight_per_1000_litres(vector):
    stocking = water_rules.calculate_stocking(
        total_weight_g=vector["totalWeightG"], volume_l=vector["volumeL"]
    )

    assert stocking == water_rules.Stocking(vector["kgPer1000L"], vector["level"])


@parametrize_with_vectors("pond_water")
def test_risk_flags_match_vector(vector):
    assert water_rules.get_risk_flags(get_readings(vector)) == vector["flags"]


@parametrize_with_vectors("pond_water")
def test_feeding_suspension_matches_vector(vector):
    assert water_rules.is_feeding_suspended(get_readings(vector)) == vector["isFeedingSuspended"]


def test_weight_is_estimated_from_length():
    assert water_rules.estimate_weight_g(40) == pytest.approx(960)
