"""Complaints that keepers file for the operator."""

from uuid import UUID

from ikemori.core.database import db_session
from ikemori.core.rate_limits import consume_rate_limit
from ikemori.inbox.models import Report
from ikemori.inbox.schemas import ReportRequest
from ikemori.inbox.threads import get_thread
from ikemori.market.service import get_active_listing

REPORTS_PER_ACCOUNT = "30/day"


def report_listing(listing_id: UUID, reporter_id: UUID, request: ReportRequest) -> None:
    seller_id = get_active_listing(listing_id).seller_id
    _save_report(reporter_id, request, reported_id=seller_id, listing_id=listing_id)


def report_thread(thread_id: UUID, reporter_id: UUID, request: ReportRequest) -> None:
    thread = get_thread(thread_id, reporter_id)
    _save_report(
        reporter_id,
        request,
        reported_id=thread.get_other_id(reporter_id),
        listing_id=thread.listing_id,
        thread_id=thread_id,
    )


def _save_report(reporter_id: UUID, request: ReportRequest, **subject_ids: UUID) -> None:
    consume_rate_limit(REPORTS_PER_ACCOUNT, "reports", reporter_id)
    db_session.add(Report(reporter_id=reporter_id, **request.model_dump(), **subject_ids))
    db_session.commit()
