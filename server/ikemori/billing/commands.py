"""The `flask plans` commands."""

from datetime import timedelta

import click
from flask.cli import AppGroup
from sqlalchemy import select

from ikemori.accounts.models import Profile
from ikemori.accounts.schemas import normalize_email
from ikemori.billing.plans import grant_premium, revoke_grant
from ikemori.core.database import db_session, get_current_time

MAX_GRANT_DAYS = 36_500

plans_group = AppGroup("plans", help="Grant and revoke Premium without a store.")


@plans_group.command("grant")
@click.argument("email", type=normalize_email)
@click.option("--days", type=click.IntRange(1, MAX_GRANT_DAYS), help="Default: no end.")
def grant_plan(email: str, days: int | None) -> None:
    """Give Premium to the account with the address EMAIL."""
    expires_at = get_current_time() + timedelta(days=days) if days else None
    grant_premium(_get_profile(email).id, expires_at)
    db_session.commit()
    period = f"until {expires_at:%Y-%m-%d}" if expires_at else "with no end date"
    click.echo(f"{email} has Premium {period}.")


@plans_group.command("revoke")
@click.argument("email", type=normalize_email)
def revoke_plan(email: str) -> None:
    """End the grant of the account with the address EMAIL."""
    profile = _get_profile(email)
    revoke_grant(profile.id)
    db_session.commit()
    click.echo(f"{email} is on the {profile.plan} plan.")


def _get_profile(email: str) -> Profile:
    profile = db_session.scalar(select(Profile).where(Profile.email == email))
    if profile is None:
        raise click.ClickException(f"No account has the address {email}.")
    return profile
