"""Weekly schedules as cron expressions, evaluated in a pond's time zone."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from cronsim import CronSim

# A weekly schedule has run at least once in this time.
LOOKBACK = timedelta(days=8)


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
    """Return, in UTC, the last occurrence at or before `now` and the first one after it.

    CronSim yields a repeated local time once, and a skipped one at the next valid minute. It
    ignores the fold of its start time, so the search starts well before `now`.
    """
    local_times = CronSim(cron, (now - LOOKBACK).astimezone(time_zone))
    previous = next(local_times).astimezone(UTC)
    while (upcoming := next(local_times).astimezone(UTC)) <= now:
        previous = upcoming
    return Occurrences(previous, upcoming)
