"""Weekly schedules as cron expressions, evaluated in a pond's time zone."""

from bisect import bisect_right
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

from cronsim import CronSim

# A weekly schedule runs at least once in this time.
MAX_INTERVAL = timedelta(days=8)
MAX_CACHED_SCHEDULES = 4096


@dataclass(frozen=True)
class Occurrences:
    previous: datetime
    next: datetime


def build_cron(time: str, iso_weekdays: Iterable[int]) -> str:
    hour, minute = time.split(":")
    return f"{int(minute)} {int(hour)} * * {','.join(map(str, sorted(set(iso_weekdays))))}"


def parse_cron(cron: str) -> tuple[str, list[int]]:
    """Return the "HH:MM" time and the ISO weekdays of an expression from `build_cron`."""
    minute, hour, _day, _month, weekdays = cron.split()
    return f"{int(hour):02}:{int(minute):02}", [int(day) for day in weekdays.split(",")]


def find_occurrences(cron: str, time_zone: ZoneInfo, now: datetime) -> Occurrences:
    """Return, in UTC, the last occurrence at or before `now` and the first one after it."""
    day_start = now.astimezone(UTC).replace(hour=0, minute=0, second=0, microsecond=0)
    instants = _list_occurrences(cron, time_zone, day_start)
    next_index = bisect_right(instants, now)
    return Occurrences(instants[next_index - 1], instants[next_index])


@lru_cache(MAX_CACHED_SCHEDULES)
def _list_occurrences(cron: str, time_zone: ZoneInfo, day_start: datetime) -> list[datetime]:
    """Return the occurrences from before `day_start` to the first one after that day, in UTC.

    CronSim yields a repeated local time once, and a skipped one at the next valid minute. It
    ignores the fold of its start time, so the search starts well before `day_start`.
    """
    local_times = CronSim(cron, (day_start - MAX_INTERVAL).astimezone(time_zone))
    instants = [next(local_times).astimezone(UTC)]
    while instants[-1] < day_start + timedelta(days=1):
        instants.append(next(local_times).astimezone(UTC))
    return instants
