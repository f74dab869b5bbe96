from flask import request

from ikemori.accounts.authentication import create_authenticated_blueprint, get_current_profile
from ikemori.core.schemas import IdPath
from ikemori.ponds.spreadsheet_import import service
from ikemori.ponds.spreadsheet_import.files import IMPORT_LIMITS, create_size_error
from ikemori.ponds.spreadsheet_import.schemas import ImportForm, ImportQuery, ImportResponse

# Room for the multipart boundaries and the options field.
MAX_BODY_BYTES = IMPORT_LIMITS["fileBytes"] + 64 * 1024

blueprint = create_authenticated_blueprint("water_test_import", __name__)


@blueprint.before_request
def limit_body_size() -> None:
    request.max_content_length = MAX_BODY_BYTES
    if (request.content_length or 0) > MAX_BODY_BYTES:
        raise create_size_error("fileBytes")


@blueprint.post("/ponds/<uuid:id>/water-tests/import", responses={200: ImportResponse})
def import_water_tests(path: IdPath, query: ImportQuery, form: ImportForm) -> ImportResponse:
    """Import water tests from a CSV or xlsx file. With `dryRun`, store nothing."""
    profile = get_current_profile()
    return service.import_water_tests(profile, path.id, form.file.stream, form.options, query)
