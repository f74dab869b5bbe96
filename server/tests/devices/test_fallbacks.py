"""What equipment does without the server, and before its power-on state is confirmed."""

from uuid import uuid4

import pytest


@pytest.mark.parametrize("channel", ["pump", "aeration"])
def test_controller_runs_life_support_without_server(harness, controller, channel):
    harness.set_mode(channel, "off", pauseMinutes=None)
    assert not controller.is_on(channel)

    harness.kill_server(controller)

    assert controller.is_on(channel)


@pytest.mark.parametrize("channel", ["pump", "aeration"])
def test_plug_runs_life_support_without_server(harness, channel):
    plug = harness.add_plug(channel)
    harness.set_mode(channel, "off", pauseMinutes=None)
    assert not plug.is_on(channel)

    harness.kill_server(plug)
    harness.advance_time(minutes=10, step_seconds=600)

    assert plug.is_on(channel)


def test_pump_stays_off_while_server_renews_the_command(harness):
    plug = harness.add_plug("pump")
    harness.set_mode("pump", "off", pauseMinutes=None)
    plug.frames.clear()

    harness.advance_time(minutes=20, step_seconds=120)

    switched = [frame["params"] for frame in plug.frames if frame["method"] == "Switch.Set"]
    assert switched == [{"id": 0, "on": False, "toggle_after": 600}] * 3


def test_feeder_stops_without_server(harness, controller):
    harness.update_device("feeder", gramsPerSecond=1)
    harness.start_run("feeder", grams=60)
    assert controller.is_on("feeder")

    harness.kill_server(controller)

    assert not controller.is_on("feeder")


def test_controller_keeps_thermostat_without_server(harness, controller):
    harness.update_device("heater", targetTempC=15)
    harness.set_mode("heater", "auto")
    harness.kill_server(controller)

    harness.set_water(temp_c=12)

    assert controller.is_on("heater")


def test_heater_that_keeper_switched_off_stays_off_without_server(harness, controller):
    harness.kill_server(controller)

    harness.set_water(temp_c=5)

    assert not controller.is_on("heater")


@pytest.mark.parametrize("has_thermostat", [True, False])
def test_heater_on_plug_stays_on_without_server_only_with_thermostat(harness, has_thermostat):
    harness.water.temp_c = 10
    plug = harness.add_plug("heater", has_probe=True, hasThermostat=has_thermostat)
    harness.set_mode("heater", "auto")
    assert plug.is_on("heater")

    harness.kill_server(plug)
    harness.advance_time(minutes=10, step_seconds=600)

    assert plug.is_on("heater") == has_thermostat


def test_heater_plug_setup_requires_thermostat_answer(harness):
    response = harness.send_request("POST", f"/ponds/{harness.pond.id}/plugs", channel="heater")

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("channel", "expected"),
    [
        ("pump", {"initial_state": "on", "auto_off": False}),
        ("topup", {"initial_state": "off", "auto_off": True, "auto_off_delay": 900}),
        ("feeder", {"initial_state": "off", "auto_off": True, "auto_off_delay": 120}),
        ("light", {"initial_state": "restore_last", "auto_off": False}),
    ],
)
def test_plug_receives_power_on_state(harness, channel, expected):
    plug = harness.add_plug(channel)

    assert expected.items() <= plug.firmware.config.items()


def test_power_on_state_is_written_again_on_every_connect(harness):
    plug = harness.add_plug("pump")
    harness.disconnect(plug)
    plug.firmware.config["initial_state"] = "off"

    harness.connect(plug)

    assert plug.firmware.config["initial_state"] == "on"


def test_nothing_is_automated_until_power_on_state_is_confirmed(harness):
    controller = harness.add_controller(faults=["configIgnored"])
    harness.update_device("topup", litresPerMinute=10)
    harness.set_mode("topup", "auto")

    harness.set_water(level_pct=85)

    assert not controller.is_on("topup")
    assert harness.get_device("topup")["reason"] == "notReady"


def test_plug_whose_timer_does_not_run_is_switched_off_again(harness):
    harness.add_controller("light")
    plug = harness.add_plug("feeder", faults=["timerIgnored"])
    harness.update_device("feeder", gramsPerSecond=1)

    harness.start_run("feeder", grams=60)

    switched = [frame["params"]["on"] for frame in plug.frames if frame["method"] == "Switch.Set"]
    assert switched[-2:] == [True, False]


def remove_device(harness):
    harness.send_request("DELETE", f"/devices/{harness.get_device('pump')['id']}")


def delete_account(harness):
    harness.send_request("DELETE", "/account")


def delete_pond(harness):
    operation = {"id": str(uuid4()), "action": "delete", "recordType": "pond"}
    harness.send_request(
        "POST", "/sync", operations=[operation | {"recordId": str(harness.pond.id)}]
    )


@pytest.mark.parametrize("remove", [remove_device, delete_pond, delete_account])
def test_removal_first_sets_fallback_state(harness, remove):
    plug = harness.add_plug("pump")
    harness.set_mode("pump", "off")

    remove(harness)

    assert plug.is_on("pump")
    assert plug.session is None
