from datetime import timedelta

from sqlalchemy import func, select

from ikemori.core.database import db_session
from ikemori.devices.models import HourlyReading, Reading
from ikemori.devices.readings import downsample_readings


def get_points(harness, history_range):
    return harness.keeper.client.get(
        f"/ponds/{harness.pond.id}/readings?range={history_range}"
    ).json["points"]


def downsample_after(harness, **duration):
    """Downsample at a later time, and return the raw and the hourly row count."""
    harness.clock.shift(timedelta(**duration))
    with harness.app.app_context():
        downsample_readings()
        return [
            db_session.scalar(select(func.count()).select_from(model))
            for model in (Reading, HourlyReading)
        ]


def test_history_sums_power_over_gateways(harness):
    harness.add_controller("pump")
    harness.add_plug("aeration")
    harness.advance_time(minutes=15, step_seconds=900)

    assert get_points(harness, "day")[-1]["powerW"] == 85 + 18


def test_recent_readings_are_kept(harness, controller):
    harness.advance_time(minutes=1)

    assert downsample_after(harness, hours=23) == [3, 0]


def test_old_readings_become_one_row_per_hour(harness, controller):
    harness.advance_time(minutes=1)

    assert downsample_after(harness, hours=26) == [0, 1]


def test_downsampling_keeps_history(harness, controller):
    harness.set_water(temp_c=21)
    expected = get_points(harness, "week")

    downsample_after(harness, hours=26)

    assert get_points(harness, "week") == expected


def test_readings_are_deleted_after_a_year(harness, controller):
    assert downsample_after(harness, days=367) == [0, 0]
