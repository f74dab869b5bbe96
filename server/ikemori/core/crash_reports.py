"""Sentry reporting, limited to exception types and stack traces."""

import sentry_sdk
from sentry_sdk.types import Event, Hint


def remove_personal_data(event: Event, _hint: Hint) -> Event:
    """Drop the parts of `event` that can quote a request, a record or an address."""
    event.pop("request", None)
    event.pop("user", None)
    event.pop("extra", None)
    if log_entry := event.get("logentry"):
        event["logentry"] = {"message": log_entry.get("message")}
    for exception in event.get("exception", {}).get("values", []):
        exception.pop("value", None)
    return event


def init_crash_reports(sentry_dsn: str | None) -> None:
    if sentry_dsn:
        sentry_sdk.init(
            sentry_dsn,
            data_collection={"user_info": False, "stack_frame_variables": False},
            max_breadcrumbs=0,
            before_send=remove_personal_data,
        )
