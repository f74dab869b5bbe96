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
def controller(rig):
    """A controller whose heater is in auto mode, 1 °C below its target."""
    rig.water.temp_c = 14
    controller = rig.add_controller()
    rig.set_mode("heater", "auto")
    return controller


def set_energy(rig, **changes):
    return rig.send_request("PUT", f"/ponds/{rig.pond.id}/energy", **(SETTINGS | changes))


def use_spot_price(rig, eur_per_mwh, **changes):
    with rig.app.app_context():
        store_spot_prices({(AREA_CODE, get_current_time()): eur_per_mwh})
        db_session.commit()
    set_energy(rig, priceSource="area", areaCode=AREA_CODE, **changes)


def test_heater_pauses_above_price_limit(rig, controller):
    set_energy(rig)

    assert not controller.is_on("heater")


def test_price_pause_names_limit_and_end(rig, controller):
    set_energy(rig)

    heater = rig.get_device("heater")

    assert (heater["reason"], heater["reasonPriceLimit"]) == ("price", 0.3)
    assert heater["reasonUntil"] == "2027-06-02T12:00:00Z"


@pytest.mark.parametrize("channel", ["pump", "aeration"])
def test_price_never_stops_life_support(rig, controller, channel):
    rig.update_device(channel, followsPrice=True)
    rig.add_schedule(channel, "06:00", maxPricePerKwh=0.1)
    rig.set_mode(channel, "auto")

    set_energy(rig)

    assert controller.is_on(channel)


def test_heater_ignores_price_from_2_degrees_below_target(rig, controller):
    set_energy(rig)

    rig.set_water(temp_c=12.99)

    assert controller.is_on("heater")


def test_unknown_price_means_normal_schedule(rig, controller):
    set_energy(rig, priceSource="area", areaCode=AREA_CODE, maxPricePerKwh=-1)

    assert controller.is_on("heater")


@pytest.mark.parametrize(("eur_per_mwh", "expected"), [(0, False), (-5, False), (-20, True)])
def test_zero_and_negative_prices_are_compared_with_limit(rig, controller, eur_per_mwh, expected):
    use_spot_price(rig, eur_per_mwh, maxPricePerKwh=-0.01)

    assert controller.is_on("heater") == expected


@pytest.mark.parametrize(("limit", "expected"), [(1.65, True), (1.64, False)])
def test_price_includes_exchange_rate_and_surcharge(rig, controller, limit, expected):
    use_spot_price(
        rig, 100, currency="NOK", exchangeRate=11.5, surchargePerKwh=0.5, maxPricePerKwh=limit
    )

    assert controller.is_on("heater") == expected


def test_schedule_can_have_its_own_price_limit(rig, controller):
    rig.add_schedule("light", "06:00", maxPricePerKwh=0.35)
    rig.set_mode("light", "auto")

    set_energy(rig, maxPricePerKwh=1)

    assert rig.get_device("light")["reason"] == "price"


def test_weekend_period_overrides_all_days(rig):
    rig.jump_to(datetime(2027, 6, 5, 10, tzinfo=UTC))
    weekend = {"startTime": "08:00", "days": "weekend", "pricePerKwh": 0.1}

    slots = set_energy(rig, tariffPeriods=[weekend, *SETTINGS["tariffPeriods"]]).json["slots"]

    assert [slot["pricePerKwh"] for slot in slots if slot["isCurrent"]] == [0.1]


@pytest.mark.parametrize(
    ("day", "expected_count"), [("2027-06-03", 24), ("2027-10-31", 25), ("2028-03-26", 23)]
)
def test_chart_has_one_slot_per_hour_of_local_day(rig, day, expected_count):
    rig.jump_to(datetime.fromisoformat(f"{day}T10:00Z"))

    assert len(set_energy(rig).json["slots"]) == expected_count


def test_settings_are_returned_in_the_form_in_which_they_are_sent(rig):
    assert set_energy(rig).json["settings"] == SETTINGS
