from datetime import timedelta
from uuid import uuid4

import pytest

from ikemori.devices import tasks


@pytest.mark.parametrize(
    ("water", "expected"),
    [
        ({"temp_c": 27.9}, []),
        ({"temp_c": 28.1}, ["tempHigh"]),
        ({"temp_c": 4.1}, []),
        ({"temp_c": 3.9}, ["tempLow"]),
        ({"level_pct": 80.1}, []),
        ({"level_pct": 79.9}, ["levelLow"]),
    ],
)
def test_default_thresholds(harness, controller, water, expected):
    harness.set_water(**water)

    assert harness.list_alert_causes() == expected


def test_threshold_is_adjustable_per_pond(harness, controller):
    harness.pond.alert_temp_high_c = 24
    harness.keeper.add_record(harness.pond)

    harness.set_water(temp_c=25)

    assert harness.list_alert_causes() == ["tempHigh"]


def test_hovering_at_threshold_is_one_episode(harness, controller):
    for temp_c in (28.2, 27.8, 28.2):
        harness.set_water(temp_c=temp_c)

    assert harness.list_alert_causes() == ["tempHigh"]


def test_recovery_past_hysteresis_allows_new_episode(harness, controller):
    for temp_c in (28.2, 26.9, 28.2):
        harness.set_water(temp_c=temp_c)

    assert [alert["resolvedAt"] is None for alert in harness.list_alerts()] == [True, False]


def test_pump_without_power_alerts_after_2_minutes(harness, controller):
    controller.firmware.faults.add("pumpStalled")
    harness.advance_time(minutes=2)
    assert harness.list_alerts() == []

    harness.advance_time(seconds=30)

    assert harness.list_alert_causes() == ["pumpFault"]


def test_pump_whose_relay_stays_off_alerts(harness):
    plug = harness.add_plug("pump")
    plug.firmware.faults.add("relayTripped")
    plug.firmware.relay.is_on = False

    harness.advance_time(minutes=3)

    assert harness.list_alert_causes() == ["pumpFault"]


def test_paused_pump_raises_no_alert(harness, controller):
    harness.set_mode("pump", "off", pauseMinutes=3)

    harness.advance_time(minutes=6)

    assert harness.list_alerts() == []


def test_silent_controller_raises_one_alert_after_5_minutes(harness, controller):
    harness.set_mode("heater", "auto")
    harness.update_device("topup", litresPerMinute=10)
    harness.set_mode("topup", "auto")
    controller.firmware.faults.add("silent")
    harness.advance_time(minutes=5, step_seconds=300)
    assert harness.list_alerts() == []

    harness.advance_time(minutes=20, step_seconds=300)

    assert harness.list_alert_causes() == ["deviceOffline"]


def test_reconnect_resolves_offline_alert(harness, controller):
    harness.disconnect(controller)
    harness.advance_time(minutes=6, step_seconds=360)

    harness.connect(controller)

    assert [alert["resolvedAt"] is not None for alert in harness.list_alerts()] == [True]


@pytest.mark.parametrize("kind", ["controller", "plug"])
def test_85_degrees_is_a_fault_not_a_temperature(harness, kind):
    link = (
        harness.add_controller() if kind == "controller" else harness.add_plug("uv", has_probe=True)
    )
    link.firmware.faults.add("probeFault")

    harness.advance_time(seconds=10)

    reading = harness.get_equipment()["gateways"][0]["reading"]
    assert (reading["tempC"], reading["hasTempFault"]) == (None, True)
    assert harness.list_alert_causes() == ["tempProbeFault"]


def test_stopped_checks_are_reported(harness, controller):
    harness.advance_time(seconds=30)
    assert harness.get_equipment()["areChecksRunning"]

    harness.clock.shift(timedelta(minutes=3))

    assert not harness.get_equipment()["areChecksRunning"]


def test_check_runs_every_30_seconds(app):
    schedule = app.extensions["celery"].conf.beat_schedule

    assert schedule[tasks.check_equipment.name]["schedule"] == timedelta(seconds=30)


def test_deleted_pond_does_not_stop_check_of_next_pond(harness, controller):
    harness.disconnect(controller)
    harness.clock.shift(timedelta(minutes=6))

    with harness.app.app_context():
        tasks.check_ponds.run([str(uuid4()), str(harness.pond.id)])

    assert harness.list_alert_causes() == ["deviceOffline"]
