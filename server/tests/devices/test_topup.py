import pytest
from sqlalchemy import func, select

from ikemori.devices.models import DeviceRun


@pytest.fixture
def controller(rig):
    """A controller that refills below 90 % through a 10 L/min valve."""
    controller = rig.add_controller("topup")
    rig.update_device("topup", litresPerMinute=10)
    rig.set_mode("topup", "auto")
    return controller


def test_valve_opens_below_refill_level(rig, controller):
    rig.set_water(level_pct=89.9)

    assert controller.is_on("topup")


def test_valve_closes_when_level_is_reached(rig, controller):
    rig.set_water(level_pct=89.9)

    rig.set_water(level_pct=91.1)

    assert not controller.is_on("topup")
    assert rig.list_alerts() == []


def test_opening_command_carries_expiry(rig, controller):
    rig.set_water(level_pct=85)

    assert [item["durationSeconds"] for item in controller.list_commands("topup", "on")] == [900]


def test_closing_command_of_plug_carries_no_timer(rig):
    rig.add_controller("light")
    plug = rig.add_plug("topup")
    rig.update_device("topup", litresPerMinute=10)
    rig.set_mode("topup", "auto")
    rig.set_water(level_pct=85)

    rig.set_water(level_pct=92)

    switched = [frame["params"] for frame in plug.frames if frame["method"] == "Switch.Set"]
    assert switched[-2:] == [{"id": 0, "on": True, "toggle_after": 900}, {"id": 0, "on": False}]


def test_valve_on_plug_closes_at_expiry_after_server_is_killed(rig):
    rig.add_controller("light")
    plug = rig.add_plug("topup")
    rig.update_device("topup", litresPerMinute=100)
    rig.set_mode("topup", "auto")
    rig.set_water(level_pct=85)
    rig.kill_server(plug)
    rig.advance_time(minutes=5, step_seconds=300)
    assert plug.is_on("topup")

    rig.advance_time(minutes=1)

    assert not plug.is_on("topup")


def test_run_is_committed_before_command_is_published(rig, controller, app, monkeypatch):
    redis, run_counts = app.extensions["redis"], []
    publish = redis.publish

    def count_runs_and_publish(channel, data):
        if '"state":"on"' in str(data):
            with app.extensions["engine"].connect() as connection:
                run_counts.append(connection.scalar(select(func.count(DeviceRun.id))))
        return publish(channel, data)

    monkeypatch.setattr(redis, "publish", count_runs_and_publish)

    rig.set_water(level_pct=85)

    assert run_counts == [1]


def test_only_remaining_time_is_sent_after_restart(rig, controller):
    rig.set_water(level_pct=85)
    rig.kill_server(controller)
    rig.clock.shift(240)

    rig.connect(controller)

    assert controller.list_commands("topup", "on")[-1]["durationSeconds"] == 660


def test_run_stops_and_alerts_after_15_minutes(rig, controller):
    rig.set_water(level_pct=85)

    rig.advance_time(minutes=15)

    assert not controller.is_on("topup")
    assert [(item["type"], item["cause"]) for item in rig.list_alerts()] == [
        ("topupLimit", "topupRunLimit")
    ]


def test_at_most_5_percent_of_volume_is_added_in_24_hours(rig, controller):
    rig.update_device("topup", litresPerMinute=100)
    rig.set_water(level_pct=85)
    rig.advance_time(minutes=4)
    rig.set_water(level_pct=92)

    rig.set_water(level_pct=85)
    rig.advance_time(minutes=4)

    assert rig.get_equipment()["topupAddedL"] == pytest.approx(600)
    assert not controller.is_on("topup")


def test_daily_limit_raises_alert(rig, controller):
    rig.update_device("topup", litresPerMinute=300)

    rig.set_water(level_pct=85)
    rig.advance_time(minutes=2)

    assert rig.list_alert_causes() == ["topupDailyLimit"]


def test_daily_limit_cannot_be_lifted_by_re_enabling(rig, controller):
    rig.update_device("topup", litresPerMinute=300)
    rig.set_water(level_pct=85)
    rig.advance_time(minutes=2)

    response = rig.set_mode("topup", "auto")

    assert (response.status_code, response.json["code"]) == (409, "topupDailyLimit")


def test_daily_limit_survives_removing_and_adding_the_valve(rig, controller):
    rig.update_device("topup", litresPerMinute=300)
    rig.set_water(level_pct=85)
    rig.advance_time(minutes=2)
    rig.send_request("DELETE", f"/devices/{rig.get_device('topup')['id']}")

    response = rig.send_request("POST", f"/gateways/{controller.id}/devices", channel="topup")

    assert response.json["topupAddedL"] == pytest.approx(600)


def test_faulty_level_sensor_closes_valve_and_alerts(rig, controller):
    rig.set_water(level_pct=85)

    controller.firmware.faults.add("levelFault")
    rig.advance_time(seconds=10)

    assert not controller.is_on("topup")
    assert rig.list_alert_causes() == ["topupLevelUnknown"]


def test_sudden_level_drop_is_implausible(rig, controller):
    rig.set_water(level_pct=0)

    assert controller.list_commands("topup", "on") == []
    assert rig.list_alert_causes() == ["topupLevelUnknown"]


def test_stale_level_locks_valve(rig):
    level_controller = rig.add_controller("light")
    rig.add_plug("topup")
    rig.update_device("topup", litresPerMinute=10)
    rig.set_mode("topup", "auto")

    rig.disconnect(level_controller)
    rig.advance_time(minutes=15, step_seconds=100)

    assert rig.get_device("topup")["reason"] == "topupLevelUnknown"


def test_only_keeper_re_enables_locked_valve(rig, controller):
    controller.firmware.faults.add("levelFault")
    rig.advance_time(seconds=10)
    controller.firmware.faults.clear()
    rig.set_water(level_pct=85)
    assert not controller.is_on("topup")

    rig.set_mode("topup", "auto")

    assert controller.is_on("topup")


def test_valve_that_does_not_close_raises_alert(rig, controller):
    rig.set_water(level_pct=89)
    controller.firmware.faults.add("valveStuck")

    rig.set_water(level_pct=92)
    rig.advance_time(seconds=30)

    assert rig.list_alert_causes() == ["topupValveOpen"]


def test_frequent_reports_do_not_hide_valve_that_does_not_close(rig, controller):
    rig.set_water(level_pct=89)
    controller.firmware.faults.add("valveStuck")

    for level_pct in (92.1, 91.9, 92.1, 91.9):
        rig.set_water(level_pct=level_pct)

    assert rig.list_alert_causes() == ["topupValveOpen"]


def test_switching_off_ends_run(rig, controller):
    rig.set_water(level_pct=85)

    rig.set_mode("topup", "off")

    assert not controller.is_on("topup")


def test_top_up_now_fills_while_automation_is_off(rig, controller):
    rig.set_mode("topup", "off")
    rig.set_water(level_pct=85)

    rig.start_run("topup")
    rig.advance_time(minutes=1)

    assert controller.is_on("topup")


def test_automation_needs_flow_rate(rig):
    rig.add_controller("topup")

    assert rig.set_mode("topup", "auto").json["code"] == "needsCalibration"
