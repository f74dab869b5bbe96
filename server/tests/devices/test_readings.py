from datetime import timedelta

from sqlalchemy import func, select

from ikemori.core.database import db_session
from ikemori.devices.models import HourlyReading, Reading
from ikemori.devices.readings import downsample_readings


def get_points(rig, history_range):
    return rig.keeper.client.get(f"/ponds/{rig.pond.id}/readings?range={history_range}").json[
        "points"
    ]


def downsample_after(rig, **duration):
    """Downsample at a later time, and return the raw and the hourly row count."""
    rig.clock.shift(timedelta(**duration))
    with rig.app.app_context():
        downsample_readings()
        return [
            db_session.scalar(select(func.count()).select_from(model))
            for model in (Reading, HourlyReading)
        ]


def test_history_sums_power_over_gateways(rig):
    rig.add_controller("pump")
    rig.add_plug("aeration")
    rig.advance_time(minutes=15, step_seconds=900)

    assert get_points(rig, "day")[-1]["powerW"] == 85 + 18


def test_recent_readings_are_kept(rig, controller):
    rig.advance_time(minutes=1)

    assert downsample_after(rig, hours=23) == [3, 0]


def test_old_readings_become_one_row_per_hour(rig, controller):
    rig.advance_time(minutes=1)

    assert downsample_after(rig, hours=26) == [0, 1]


def test_downsampling_keeps_history(rig, controller):
    rig.set_water(temp_c=21)
    expected = get_points(rig, "week")

    downsample_after(rig, hours=26)

    assert get_points(rig, "week") == expected


def test_readings_are_deleted_after_a_year(rig, controller):
    assert downsample_after(rig, days=367) == [0, 0]
