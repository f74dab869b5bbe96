from ikemori.accounts.authentication import create_authenticated_blueprint, get_current_profile
from ikemori.core.api import NO_CONTENT, NoContent
from ikemori.core.schemas import IdPath
from ikemori.inbox import reports, service, threads
from ikemori.inbox.schemas import (
    InboxBlockRequest,
    InboxMessagePage,
    InboxMessageQuery,
    InboxMessageRequest,
    InboxMessageResponse,
    InboxReadRequest,
    InboxThreadPage,
    InboxThreadQuery,
    InboxThreadResponse,
    InboxUnreadResponse,
    ReportRequest,
)

blueprint = create_authenticated_blueprint("inbox", __name__)


@blueprint.post("/listings/<id>/thread", responses={200: InboxThreadResponse})
def open_inbox_thread(path: IdPath) -> InboxThreadResponse:
    """Return the caller's thread about a listing, creating it if absent."""
    return threads.open_thread(path.id, get_current_profile().id)


@blueprint.get("/inbox/threads", responses={200: InboxThreadPage})
def list_inbox_threads(query: InboxThreadQuery) -> InboxThreadPage:
    """List the caller's threads, latest message first."""
    return threads.list_threads(get_current_profile().id, query.cursor)


@blueprint.get("/inbox/unread", responses={200: InboxUnreadResponse})
def count_unread_messages() -> InboxUnreadResponse:
    """Count the unread messages of all threads."""
    return InboxUnreadResponse(unread_count=threads.count_unread_messages(get_current_profile().id))


@blueprint.get("/inbox/threads/<id>", responses={200: InboxThreadResponse})
def get_inbox_thread(path: IdPath) -> InboxThreadResponse:
    """Return one thread."""
    return threads.describe_thread(path.id, get_current_profile().id)


@blueprint.get("/inbox/threads/<id>/messages", responses={200: InboxMessagePage})
def list_inbox_messages(path: IdPath, query: InboxMessageQuery) -> InboxMessagePage:
    """Return the latest messages, or those before a message number."""
    messages = service.list_messages(path.id, get_current_profile().id, query.before)
    return InboxMessagePage.model_validate({"messages": messages})


@blueprint.post("/inbox/threads/<id>/messages", responses={200: InboxMessageResponse})
def send_inbox_message(path: IdPath, body: InboxMessageRequest) -> InboxMessageResponse:
    """Send a message. Repeating the request sends nothing more."""
    message = service.send_message(path.id, get_current_profile().id, body)
    return InboxMessageResponse.model_validate(message)


@blueprint.post("/inbox/threads/<id>/read", responses={204: None})
def mark_inbox_thread_read(path: IdPath, body: InboxReadRequest) -> NoContent:
    """Mark the messages up to a number as read."""
    service.mark_thread_read(path.id, get_current_profile().id, body.number)
    return NO_CONTENT


@blueprint.put("/inbox/threads/<id>/block", responses={204: None})
def set_inbox_block(path: IdPath, body: InboxBlockRequest) -> NoContent:
    """Block or unblock the other keeper."""
    service.set_block(path.id, get_current_profile().id, body.is_blocked)
    return NO_CONTENT


@blueprint.post("/inbox/threads/<id>/report", responses={204: None})
def report_inbox_thread(path: IdPath, body: ReportRequest) -> NoContent:
    """Report the other keeper, which lets the operator read the thread."""
    reports.report_thread(path.id, get_current_profile().id, body)
    return NO_CONTENT


@blueprint.post("/listings/<id>/report", responses={204: None})
def report_listing(path: IdPath, body: ReportRequest) -> NoContent:
    """Report a listing to the operator."""
    reports.report_listing(path.id, get_current_profile().id, body)
    return NO_CONTENT
