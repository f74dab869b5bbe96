from ikemori.account_export import service
from ikemori.account_export.schemas import AccountExportResponse
from ikemori.accounts.authentication import create_authenticated_blueprint, get_current_profile

blueprint = create_authenticated_blueprint("account_export", __name__)


@blueprint.get("/account/export", responses={200: AccountExportResponse})
def export_server_records() -> AccountExportResponse:
    """Return the caller's records that do not sync, such as advisor threads and listings."""
    return service.export_server_records(get_current_profile().id)
