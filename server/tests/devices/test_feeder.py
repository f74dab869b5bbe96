from datetime import UTC, datetime, timedelta

import pytest


@pytest.fixture
def controller(harness):
    controller = harness.add_controller("feeder")
    harness.update_device("feeder", gramsPerSecond=2)
    harness.set_mode("feeder", "auto")
    return controller


def list_feed_durations(controller):
    return [command["durationSeconds"] for command in controller.list_commands("feeder", "on")]


def test_feed_duration_follows_calibration(harness, controller):
    harness.start_run("feeder", grams=50)

    assert list_feed_durations(controller) == [25]


def test_portion_beyond_longest_run_is_refused(harness, controller):
    assert harness.start_run("feeder", grams=241).json["code"] == "portionTooLarge"


def test_second_feed_is_refused_while_first_runs(harness, controller):
    harness.start_run("feeder", grams=50)

    assert harness.start_run("feeder", grams=50).json["code"] == "feeding"


def test_feed_is_not_sent_again_after_restart(harness, controller):
    harness.add_schedule("feeder", "12:01", grams=200)
    harness.advance_time(minutes=1)
    harness.kill_server(controller)

    harness.connect(controller)
    harness.advance_time(minutes=3)

    assert list_feed_durations(controller) == [100]


def test_feeder_does_not_run_below_8_degrees(harness, controller):
    harness.set_water(temp_c=7.9)

    assert harness.start_run("feeder", grams=50).json["code"] == "tooCold"


def test_scheduled_feed_is_skipped_while_feeding_is_suspended(harness, controller):
    harness.add_schedule("feeder", "12:01", grams=50)
    harness.add_water_test(nitrite_mg_l=0.8)

    harness.advance_time(minutes=2)

    assert list_feed_durations(controller) == []
    assert harness.get_device("feeder")["reason"] == "feedingSuspended"


@pytest.mark.parametrize(("age_hours", "expected_status"), [(71, 200), (73, 409)])
def test_water_test_under_3_days_old_replaces_probe(harness, age_hours, expected_status):
    harness.add_plug("feeder")
    harness.update_device("feeder", gramsPerSecond=2)
    harness.add_water_test(age=timedelta(hours=age_hours), temp_c=18)

    assert harness.start_run("feeder", grams=50).status_code == expected_status


def test_feeder_without_temperature_pauses_and_alerts(harness):
    harness.add_plug("feeder")
    harness.update_device("feeder", gramsPerSecond=2)
    harness.add_schedule("feeder", "18:00", grams=50)

    harness.set_mode("feeder", "auto")

    assert harness.get_device("feeder")["reason"] == "tempUnknown"
    assert harness.list_alert_causes() == ["feederTempUnknown"]


def test_feed_missed_in_outage_is_not_made_up(harness, controller):
    harness.add_schedule("feeder", "12:01", grams=50)
    harness.disconnect(controller)
    harness.advance_time(minutes=3)

    harness.connect(controller)

    assert list_feed_durations(controller) == []


def test_new_schedule_does_not_serve_time_that_just_passed(harness, controller):
    harness.advance_time(seconds=30)

    harness.add_schedule("feeder", "12:00", grams=50)

    assert list_feed_durations(controller) == []


def test_repeated_hour_feeds_once(harness, controller):
    harness.add_schedule("feeder", "02:30", grams=50)

    # 02:30 in Berlin, first in summer time and then in winter time.
    harness.set_time(datetime(2027, 10, 31, 0, 30, tzinfo=UTC))
    harness.set_time(datetime(2027, 10, 31, 1, 30, tzinfo=UTC))

    assert list_feed_durations(controller) == [25]


def test_skipped_hour_feeds_at_next_valid_minute(harness, controller):
    harness.add_schedule("feeder", "02:30", grams=50)
    harness.set_time(datetime(2028, 3, 26, 0, 59, 30, tzinfo=UTC))
    assert list_feed_durations(controller) == []

    # Berlin's clocks go from 02:00 to 03:00.
    harness.advance_time(seconds=30)

    assert list_feed_durations(controller) == [25]
