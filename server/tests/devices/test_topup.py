import pytest
from sqlalchemy import func, select

from ikemori.devices.models import DeviceRun


@pytest.fixture
def controller(harness):
    """A controller that refills below 90 % through a 10 L/min valve."""
    controller = harness.add_controller("topup")
    harness.update_device("topup", litresPerMinute=10)
    harness.set_mode("topup", "auto")
    return controller


def test_valve_opens_below_refill_level(harness, controller):
    harness.set_water(level_pct=89.9)

    assert controller.is_on("topup")


def test_valve_closes_when_level_is_reached(harness, controller):
    harness.set_water(level_pct=89.9)

    harness.set_water(level_pct=91.1)

    assert not controller.is_on("topup")
    assert harness.list_alerts() == []


def test_opening_command_carries_expiry(harness, controller):
    harness.set_water(level_pct=85)

    assert [item["durationSeconds"] for item in controller.list_commands("topup", "on")] == [900]


def test_closing_command_of_plug_carries_no_timer(harness):
    harness.add_controller("light")
    plug = harness.add_plug("topup")
    harness.update_device("topup", litresPerMinute=10)
    harness.set_mode("topup", "auto")
    harness.set_water(level_pct=85)

    harness.set_water(level_pct=92)

    switched = [frame["params"] for frame in plug.frames if frame["method"] == "Switch.Set"]
    assert switched[-2:] == [{"id": 0, "on": True, "toggle_after": 900}, {"id": 0, "on": False}]


def test_valve_on_plug_closes_at_expiry_after_server_is_killed(harness):
    harness.add_controller("light")
    plug = harness.add_plug("topup")
    harness.update_device("topup", litresPerMinute=100)
    harness.set_mode("topup", "auto")
    harness.set_water(level_pct=85)
    harness.kill_server(plug)
    harness.advance_time(minutes=5, step_seconds=300)
    assert plug.is_on("topup")

    harness.advance_time(minutes=1)

    assert not plug.is_on("topup")


def test_run_is_committed_before_command_is_published(harness, controller, app, monkeypatch):
    redis, run_counts = app.extensions["redis"], []
    publish = redis.publish

    def count_runs_and_publish(channel, data):
        if '"state":"on"' in str(data):
            with app.extensions["engine"].connect() as connection:
                run_counts.append(connection.scalar(select(func.count(DeviceRun.id))))
        return publish(channel, data)

    monkeypatch.setattr(redis, "publish", count_runs_and_publish)

    harness.set_water(level_pct=85)

    assert run_counts == [1]


def test_only_remaining_time_is_sent_after_restart(harness, controller):
    harness.set_water(level_pct=85)
    harness.kill_server(controller)
    harness.clock.shift(240)

    harness.connect(controller)

    assert controller.list_commands("topup", "on")[-1]["durationSeconds"] == 660


def test_run_stops_and_alerts_after_15_minutes(harness, controller):
    harness.set_water(level_pct=85)

    harness.advance_time(minutes=15)

    assert not controller.is_on("topup")
    assert [(item["type"], item["cause"]) for item in harness.list_alerts()] == [
        ("topupLimit", "topupRunLimit")
    ]


def test_at_most_5_percent_of_volume_is_added_in_24_hours(harness, controller):
    harness.update_device("topup", litresPerMinute=100)
    harness.set_water(level_pct=85)
    harness.advance_time(minutes=4)
    harness.set_water(level_pct=92)

    harness.set_water(level_pct=85)
    harness.advance_time(minutes=4)

    assert harness.get_equipment()["topupAddedL"] == pytest.approx(600)
    assert not controller.is_on("topup")


def test_daily_limit_raises_alert(harness, controller):
    harness.update_device("topup", litresPerMinute=300)

    harness.set_water(level_pct=85)
    harness.advance_time(minutes=2)

    assert harness.list_alert_causes() == ["topupDailyLimit"]


def test_daily_limit_cannot_be_lifted_by_re_enabling(harness, controller):
    harness.update_device("topup", litresPerMinute=300)
    harness.set_water(level_pct=85)
    harness.advance_time(minutes=2)

    response = harness.set_mode("topup", "auto")

    assert (response.status_code, response.json["code"]) == (409, "topupDailyLimit")


def test_daily_limit_survives_removing_and_adding_the_valve(harness, controller):
    harness.update_device("topup", litresPerMinute=300)
    harness.set_water(level_pct=85)
    harness.advance_time(minutes=2)
    harness.send_request("DELETE", f"/devices/{harness.get_device('topup')['id']}")

    response = harness.send_request("POST", f"/gateways/{controller.id}/devices", channel="topup")

    assert response.json["topupAddedL"] == pytest.approx(600)


def test_faulty_level_sensor_closes_valve_and_alerts(harness, controller):
    harness.set_water(level_pct=85)

    controller.firmware.faults.add("levelFault")
    harness.advance_time(seconds=10)

    assert not controller.is_on("topup")
    assert harness.list_alert_causes() == ["topupLevelUnknown"]


def test_sudden_level_drop_is_implausible(harness, controller):
    harness.set_water(level_pct=0)

    assert controller.list_commands("topup", "on") == []
    assert harness.list_alert_causes() == ["topupLevelUnknown"]


def test_stale_level_locks_valve(harness):
    level_controller = harness.add_controller("light")
    harness.add_plug("topup")
    harness.update_device("topup", litresPerMinute=10)
    harness.set_mode("topup", "auto")

    harness.disconnect(level_controller)
    harness.advance_time(minutes=15, step_seconds=100)

    assert harness.get_device("topup")["reason"] == "topupLevelUnknown"


def test_only_keeper_re_enables_locked_valve(harness, controller):
    controller.firmware.faults.add("levelFault")
    harness.advance_time(seconds=10)
    controller.firmware.faults.clear()
    harness.set_water(level_pct=85)
    assert not controller.is_on("topup")

    harness.set_mode("topup", "auto")

    assert controller.is_on("topup")


def test_valve_that_does_not_close_raises_alert(harness, controller):
    harness.set_water(level_pct=89)
    controller.firmware.faults.add("valveStuck")

    harness.set_water(level_pct=92)
    harness.advance_time(seconds=30)

    assert harness.list_alert_causes() == ["topupValveOpen"]


def test_frequent_reports_do_not_hide_valve_that_does_not_close(harness, controller):
    harness.set_water(level_pct=89)
    controller.firmware.faults.add("valveStuck")

    for level_pct in (92.1, 91.9, 92.1, 91.9):
        harness.set_water(level_pct=level_pct)

    assert harness.list_alert_causes() == ["topupValveOpen"]


def test_switching_off_ends_run(harness, controller):
    harness.set_water(level_pct=85)

    harness.set_mode("topup", "off")

    assert not controller.is_on("topup")


def test_top_up_now_fills_while_automation_is_off(harness, controller):
    harness.set_mode("topup", "off")
    harness.set_water(level_pct=85)

    harness.start_run("topup")
    harness.advance_time(minutes=1)

    assert controller.is_on("topup")


def test_automation_needs_flow_rate(harness):
    harness.add_controller("topup")

    assert harness.set_mode("topup", "auto").json["code"] == "needsCalibration"
