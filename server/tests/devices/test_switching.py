from datetime import UTC, datetime

import pytest

from ikemori.devices import relay


def test_command_switches_and_confirms(harness, controller):
    harness.set_mode("light", "on")

    assert harness.get_device("light")["isOn"] is True


def test_response_shows_confirmed_state_not_requested_state(harness, controller):
    devices = harness.set_mode("light", "on").json["devices"]

    assert [item["isOn"] for item in devices if item["channel"] == "light"] == [False]


def test_command_to_offline_device_is_refused_and_not_queued(harness, controller):
    harness.disconnect(controller)

    response = harness.set_mode("light", "on")
    harness.connect(controller)

    assert (response.status_code, response.json["code"]) == (409, "deviceOffline")
    assert not controller.is_on("light")


def test_command_to_device_that_lost_power_is_refused(harness, controller, monkeypatch):
    monkeypatch.setattr(relay, "PING_TIMEOUT_SECONDS", 1)
    controller.firmware.faults.add("silent")

    assert harness.set_mode("light", "on").json["code"] == "deviceOffline"


def test_pump_off_is_timed_pause_by_default(harness, controller):
    harness.set_mode("pump", "off")
    harness.advance_time(minutes=29, step_seconds=40)
    assert not controller.is_on("pump")

    harness.advance_time(minutes=1)

    assert controller.is_on("pump")


@pytest.mark.parametrize("channel", ["uv", "heater"])
def test_equipment_switches_off_while_pump_is_off(harness, controller, channel):
    harness.set_water(temp_c=10)
    harness.set_mode(channel, "on")
    assert controller.is_on(channel)

    harness.set_mode("pump", "off")

    assert not controller.is_on(channel)
    assert harness.get_device(channel)["reason"] == "pumpOff"


def test_uv_resumes_with_pump(harness, controller):
    harness.set_mode("pump", "off")

    harness.set_mode("pump", "on")

    assert controller.is_on("uv")


def test_stalled_pump_switches_uv_off(harness, controller):
    controller.firmware.faults.add("pumpStalled")

    harness.advance_time(minutes=3)

    assert not controller.is_on("uv")


def test_heater_without_thermostat_stops_at_target(harness):
    harness.water.temp_c = 10
    plug = harness.add_plug("heater", has_probe=True, hasThermostat=False)
    harness.set_mode("heater", "on")

    harness.set_water(temp_c=15.1)

    assert not plug.is_on("heater")


@pytest.mark.parametrize("has_thermostat", [True, False])
def test_heater_takes_fallback_state_when_probe_reading_is_stale(harness, has_thermostat):
    harness.water.temp_c = 10
    probe_controller = harness.add_controller("light")
    plug = harness.add_plug("heater", hasThermostat=has_thermostat)
    harness.set_mode("heater", "auto")

    harness.disconnect(probe_controller)
    harness.advance_time(minutes=15, step_seconds=100)

    assert plug.is_on("heater") == has_thermostat
    assert "heaterTempUnknown" in harness.list_alert_causes()


def test_schedule_runs_in_pond_time_zone(harness, controller):
    harness.add_schedule("light", "12:01", "on")
    harness.add_schedule("light", "23:00", "off")
    harness.set_mode("light", "auto")
    assert not controller.is_on("light")

    harness.advance_time(minutes=1)

    assert controller.is_on("light")


def test_schedule_shows_next_run_on_its_weekday(harness, controller):
    harness.add_schedule("light", "07:30", weekdays=[7, 1])

    [schedule] = harness.get_device("light")["schedules"]

    assert (schedule["time"], schedule["weekdays"]) == ("07:30", [1, 7])
    assert datetime.fromisoformat(schedule["nextRunAt"]) == datetime(2027, 6, 6, 5, 30, tzinfo=UTC)


def test_off_schedule_without_on_schedule_never_stops_pump(harness, controller):
    harness.add_schedule("pump", "11:00", "off")

    harness.set_mode("pump", "auto")

    assert controller.is_on("pump")


def test_schedule_can_be_replaced(harness, controller):
    harness.add_schedule("light", "07:30")
    [schedule] = harness.get_device("light")["schedules"]

    harness.send_request(
        "PUT", f"/schedules/{schedule['id']}", time="08:15", weekdays=[2], action="off"
    )

    assert [item["time"] for item in harness.get_device("light")["schedules"]] == ["08:15"]


def test_schedule_can_be_deleted(harness, controller):
    harness.add_schedule("light", "07:30")
    [schedule] = harness.get_device("light")["schedules"]

    harness.send_request("DELETE", f"/schedules/{schedule['id']}")

    assert harness.get_device("light")["schedules"] == []
