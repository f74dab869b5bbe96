from ikemori.accounts.authentication import create_authenticated_blueprint, get_current_profile
from ikemori.advisor import scan, service
from ikemori.advisor.schemas import (
    AdvisorConversation,
    AdvisorExchange,
    AdvisorQuestion,
    AdvisorThreadList,
    ScanForm,
    ScanResponse,
)
from ikemori.core.api import NO_CONTENT, NoContent
from ikemori.core.schemas import IdPath
from ikemori.media.uploads import allow_image_upload

blueprint = create_authenticated_blueprint("advisor", __name__)
scan_blueprint = create_authenticated_blueprint("scan", __name__)
scan_blueprint.before_request(allow_image_upload)


@blueprint.post("/advisor/messages", responses={200: AdvisorExchange})
def ask_advisor(body: AdvisorQuestion) -> AdvisorExchange:
    """Answer a question, creating its thread if that is new. Safe to repeat."""
    return service.answer_question(get_current_profile(), body)


@blueprint.get("/advisor/messages/<id>", responses={200: AdvisorExchange})
def get_advisor_exchange(path: IdPath) -> AdvisorExchange:
    """Return a question and its answer by the id of either, such as a test's `advisorReadId`."""
    return service.get_exchange(get_current_profile().id, path.id)


@blueprint.get("/advisor/threads", responses={200: AdvisorThreadList})
def list_advisor_threads() -> AdvisorThreadList:
    """List the caller's threads, most recently answered first."""
    return service.list_threads(get_current_profile().id)


@blueprint.get("/advisor/threads/<id>", responses={200: AdvisorConversation})
def get_advisor_conversation(path: IdPath) -> AdvisorConversation:
    """Return a thread with its messages, oldest first."""
    return service.get_conversation(get_current_profile().id, path.id)


@blueprint.delete("/advisor/threads/<id>", responses={204: None})
def delete_advisor_thread(path: IdPath) -> NoContent:
    """Delete a thread and the photos that were taken only for it."""
    service.delete_thread(get_current_profile().id, path.id)
    return NO_CONTENT


@scan_blueprint.post("/scan", responses={200: ScanResponse})
def scan_photo(form: ScanForm) -> ScanResponse:
    """Identify the species, variety and size of the fish in a photo."""
    profile = get_current_profile()
    return scan.scan_photo(profile, form.file.stream, form.language or profile.language)
