"""Studio credits: the monthly allowance, and spending it."""

from calendar import monthrange
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select

from ikemori.accounts.models import Profile
from ikemori.accounts.revisions import lock_profiles
from ikemori.accounts.service import announce_profile_change
from ikemori.core.database import db_session, get_current_time
from ikemori.core.errors import ApiError
from ikemori.reference_data import load_table

MONTHLY_CREDITS: int = load_table("plan_limits")["premium"]["monthlyStudioCredits"]


def check_credit_balance(profile: Profile) -> None:
    """Raise a 402 if `profile` has no studio credit."""
    if profile.studio_credits < 1:
        message = f"studioCredits must be at least 1, got {profile.studio_credits}"
        raise ApiError(402, "noStudioCredits", message, {"limit": "studioCredits"})


def deduct_credit(locked_profile: Profile) -> None:
    """Take one credit, or raise a 402. The caller holds the profile's row lock and commits."""
    check_credit_balance(locked_profile)
    locked_profile.studio_credits -= 1
    announce_profile_change(locked_profile)


def calculate_next_reset_date(today: date, reset_day: int) -> date:
    """Return the first reset after `today`. In a shorter month it falls on the last day."""
    reset_date = _replace_day(today, reset_day)
    if reset_date > today:
        return reset_date
    return _replace_day(today.replace(day=1) + timedelta(days=31), reset_day)


def _replace_day(day_in_month: date, day: int) -> date:
    _first_weekday, day_count = monthrange(day_in_month.year, day_in_month.month)
    return day_in_month.replace(day=min(day, day_count))


def refill_credits(profile: Profile) -> None:
    """Set the monthly allowance, with no rollover, and the date of the next reset."""
    today = get_current_time().date()
    profile.credits_reset_day = profile.credits_reset_day or today.day
    profile.credits_reset_at = calculate_next_reset_date(today, profile.credits_reset_day)
    profile.studio_credits = MONTHLY_CREDITS


def clear_credits(profile: Profile) -> None:
    profile.credits_reset_day = None
    profile.credits_reset_at = None
    profile.studio_credits = 0


def reset_due_credits() -> None:
    """Refill every profile whose reset date has come, one transaction each."""
    today = get_current_time().date()
    statement = select(Profile.id).where(Profile.credits_reset_at <= today)
    for profile_id in db_session.scalars(statement).all():
        _reset_credits_if_due(profile_id, today)
        db_session.commit()


def _reset_credits_if_due(profile_id: UUID, today: date) -> None:
    # The date is read again under the lock, so overlapping runs refill once.
    for profile in lock_profiles(profile_id):
        if profile.credits_reset_at and profile.credits_reset_at <= today:
            refill_credits(profile)
            announce_profile_change(profile)
