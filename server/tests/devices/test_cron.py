from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from ikemori.devices.cron import Occurrences, find_occurrences

MONDAY_MIDNIGHT = "0 0 * * 1"


@pytest.mark.parametrize(
    ("time_zone", "now", "expected_previous", "expected_next"),
    [
        ("UTC", "2026-06-07T23:59:59Z", "2026-06-01T00:00Z", "2026-06-08T00:00Z"),
        ("UTC", "2026-06-08T00:00:00Z", "2026-06-08T00:00Z", "2026-06-15T00:00Z"),
        ("Asia/Tokyo", "2026-06-07T14:59:59Z", "2026-05-31T15:00Z", "2026-06-07T15:00Z"),
        ("Asia/Tokyo", "2026-06-07T15:00:00Z", "2026-06-07T15:00Z", "2026-06-14T15:00Z"),
    ],
)
def test_occurrence_becomes_previous_at_its_instant(
    time_zone, now, expected_previous, expected_next
):
    occurrences = find_occurrences(
        MONDAY_MIDNIGHT, ZoneInfo(time_zone), datetime.fromisoformat(now)
    )

    assert occurrences == Occurrences(
        datetime.fromisoformat(expected_previous), datetime.fromisoformat(expected_next)
    )
