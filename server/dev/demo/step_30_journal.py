"""Journal entries for the last months, and reminders of which some are due today."""

from datetime import timedelta

from sqlalchemy import select

from ikemori.accounts.models import Profile
from ikemori.accounts.revisions import save_records
from ikemori.core.database import db_session, get_current_time
from ikemori.ponds.models import Pond, PondEvent, PondEventType, Reminder, ReminderType

# Pond name, days before now, type, amount and text.
DEMO_EVENTS: list[tuple[str, float, PondEventType, float | None, str | None]] = [
    *[("Garden", days + 0.1, "waterChange", 1_200, None) for days in range(14, 190, 14)],
    *[("Garden", days + 0.05, "filterCleaning", None, None) for days in range(9, 190, 28)],
    *[("Garden", days, "feeding", 128, None) for days in (0, 0.85, 1, 1.15)],
    ("Garden", 5.3, "note", None, "A heron on the fence at dawn. The net is back on."),
    ("Garden", 40, "treatment", None, "Flukes confirmed by a scrape. Treated as the vet advised."),
    ("Garden", 58, "waterChange", 3_600, "For the nitrite peak."),
    ("Garden", 58, "salt", 12_000, "To 0.1 % against nitrite."),
    ("Garden", 80, "uvLamp", None, None),
    ("Quarantine", 6, "salt", 2_000, None),
    ("Quarantine", 7, "salt", 2_000, None),
    ("Quarantine", 8, "salt", 2_000, None),
    ("Quarantine", 12, "waterChange", 400, None),
]

# Pond name, title, type, days until due and interval in days.
DEMO_REMINDERS: list[tuple[str, str, ReminderType, int, int | None]] = [
    ("Quarantine", "Retest the water", "waterTest", 0, None),
    ("Garden", "Change water", "waterChange", 0, 14),
    ("Garden", "Test the water", "waterTest", 5, 7),
    ("Garden", "Clean the filter", "filterCleaning", 19, 28),
    ("Garden", "Replace the UV lamp", "uvLamp", 285, 365),
]


def seed_demo_data(profile: Profile) -> None:
    now = get_current_time()
    morning = now.replace(hour=8, minute=0, second=0, microsecond=0)
    statement = select(Pond).where(Pond.owner_id == profile.id)
    pond_ids = {pond.name: pond.id for pond in db_session.scalars(statement)}
    events = [
        PondEvent(
            pond_id=pond_ids[pond_name],
            at=now - timedelta(days=age_days),
            type=event_type,
            amount=amount,
            text=text,
        )
        for pond_name, age_days, event_type, amount, text in DEMO_EVENTS
    ]
    reminders = [
        Reminder(
            pond_id=pond_ids[pond_name],
            title=title,
            type=reminder_type,
            due_at=morning + timedelta(days=due_days),
            interval_days=interval_days,
        )
        for pond_name, title, reminder_type, due_days, interval_days in DEMO_REMINDERS
    ]
    save_records(profile.id, [*events, *reminders])
