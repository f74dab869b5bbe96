"""`flask reports`. User text is printed with `repr`, which escapes terminal control codes."""

from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import select

from ikemori.accounts.models import Profile
from ikemori.core.database import db_session, get_current_time
from ikemori.inbox.models import InboxMessage, Report
from ikemori.market.models import Listing

reports_group = AppGroup("reports", help="Review what keepers have reported.")


@reports_group.command("list")
def list_reports() -> None:
    """Print the unresolved reports, oldest first."""
    statement = (
        select(Report, Profile.email, Listing.status)
        .join(Profile, Profile.id == Report.reported_id)
        .join(Listing, Listing.id == Report.listing_id)
        .where(Report.resolved_at.is_(None))
        .order_by(Report.created_at)
    )
    rows = db_session.execute(statement).all()
    for report, reported_email, listing_status in rows:
        click.echo(
            f"{report.id}  {report.created_at:%Y-%m-%d}  {report.reason}  {reported_email}  "
            f"listing {report.listing_id} ({listing_status})  {report.text!r}"
        )
    click.echo(f"Unresolved reports: {len(rows)}")


@reports_group.command("show")
@click.argument("report_id", type=click.UUID)
def show_report(report_id: UUID) -> None:
    """Print the listing text of a report and, if a thread was reported, its messages."""
    report = _get_report(report_id)
    listing = db_session.get_one(Listing, report.listing_id)
    click.echo(f"listing: {listing.name!r}, {listing.town!r}, {listing.description!r}")
    statement = select(InboxMessage).where(InboxMessage.thread_id == report.thread_id)
    for message in db_session.scalars(statement.order_by(InboxMessage.number)):
        role = "reporter" if message.sender_id == report.reporter_id else "reported"
        click.echo(f"{message.created_at:%Y-%m-%d %H:%M}  {role}: {message.text!r}")


@reports_group.command("resolve")
@click.argument("report_id", type=click.UUID)
def resolve_report(report_id: UUID) -> None:
    """Take a report off the list."""
    _get_report(report_id).resolved_at = get_current_time()
    db_session.commit()
    click.echo(f"Resolved report {report_id}")


def _get_report(report_id: UUID) -> Report:
    report = db_session.get(Report, report_id)
    if report is None:
        raise click.ClickException(f"Report {report_id} does not exist")
    return report
