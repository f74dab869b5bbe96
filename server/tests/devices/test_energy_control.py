from datetime import UTC, datetime

import pytest

from ikemori.core.database import db_session, get_current_time
from ikemori.energy.service import store_spot_prices

AREA_CODE = "10YNO-1--------2"
SETTINGS = {
    "isEnabled": True,
    "maxPricePerKwh": 0.3,
    "currency": "EUR",
    "priceSource": "tariff",
    "tariffPeriods": [
        {"startTime": "08:00", "days": "all", "pricePerKwh": 0.4},
        {"startTime": "14:00", "days": "all", "pricePerKwh": 0.2},
    ],
    "areaCode": None,
    "exchangeRate": 1,
    "surchargePerKwh": 0,
}


@pytest.fixture
def controller(harness):
    """A controller whose heater is in auto mode, 1 °C below its target."""
    harness.water.temp_c = 14
    controller = harness.add_controller()
    harness.set_mode("heater", "auto")
    return controller


def set_energy(harness, **changes):
    return harness.send_request("PUT", f"/ponds/{harness.pond.id}/energy", **(SETTINGS | changes))


def use_spot_price(harness, eur_per_mwh, **changes):
    with harness.app.app_context():
        store_spot_prices({(AREA_CODE, get_current_time()): eur_per_mwh})
        db_session.commit()
    set_energy(harness, priceSource="area", areaCode=AREA_CODE, **changes)


def test_heater_pauses_above_price_limit(harness, controller):
    set_energy(harness)

    assert not controller.is_on("heater")


def test_price_pause_names_limit_and_end(harness, controller):
    set_energy(harness)

    heater = harness.get_device("heater")

    assert (heater["reason"], heater["reasonPriceLimit"]) == ("price", 0.3)
    assert heater["reasonUntil"] == "2027-06-02T12:00:00Z"


@pytest.mark.parametrize("channel", ["pump", "aeration"])
def test_price_never_stops_life_support(harness, controller, channel):
    harness.update_device(channel, followsPrice=True)
    harness.add_schedule(channel, "06:00", maxPricePerKwh=0.1)
    harness.set_mode(channel, "auto")

    set_energy(harness)

    assert controller.is_on(channel)


def test_heater_ignores_price_from_2_degrees_below_target(harness, controller):
    set_energy(harness)

    harness.set_water(temp_c=12.99)

    assert controller.is_on("heater")


def test_unknown_price_means_normal_schedule(harness, controller):
    set_energy(harness, priceSource="area", areaCode=AREA_CODE, maxPricePerKwh=-1)

    assert controller.is_on("heater")


@pytest.mark.parametrize(("eur_per_mwh", "expected"), [(0, False), (-5, False), (-20, True)])
def test_zero_and_negative_prices_are_compared_with_limit(
    harness, controller, eur_per_mwh, expected
):
    use_spot_price(harness, eur_per_mwh, maxPricePerKwh=-0.01)

    assert controller.is_on("heater") == expected


@pytest.mark.parametrize(("limit", "expected"), [(1.65, True), (1.64, False)])
def test_price_includes_exchange_rate_and_surcharge(harness, controller, limit, expected):
    use_spot_price(
        harness, 100, currency="NOK", exchangeRate=11.5, surchargePerKwh=0.5, maxPricePerKwh=limit
    )

    assert controller.is_on("heater") == expected


def test_schedule_can_have_its_own_price_limit(harness, controller):
    harness.add_schedule("light", "06:00", maxPricePerKwh=0.35)
    harness.set_mode("light", "auto")

    set_energy(harness, maxPricePerKwh=1)

    assert harness.get_device("light")["reason"] == "price"


def test_weekend_period_overrides_all_days(harness):
    harness.set_time(datetime(2027, 6, 5, 10, tzinfo=UTC))
    weekend = {"startTime": "08:00", "days": "weekend", "pricePerKwh": 0.1}

    slots = set_energy(harness, tariffPeriods=[weekend, *SETTINGS["tariffPeriods"]]).json["slots"]

    assert [slot["pricePerKwh"] for slot in slots if slot["isCurrent"]] == [0.1]


@pytest.mark.parametrize(
    ("day", "expected_count"), [("2027-06-03", 24), ("2027-10-31", 25), ("2028-03-26", 23)]
)
def test_chart_has_one_slot_per_hour_of_local_day(harness, day, expected_count):
    harness.set_time(datetime.fromisoformat(f"{day}T10:00Z"))

    assert len(set_energy(harness).json["slots"]) == expected_count


def test_settings_are_returned_in_the_form_in_which_they_are_sent(harness):
    assert set_energy(harness).json["settings"] == SETTINGS
