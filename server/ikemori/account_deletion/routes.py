from ikemori.account_deletion import service
from ikemori.accounts.authentication import create_authenticated_blueprint, get_current_profile
from ikemori.core.api import NO_CONTENT, NoContent

blueprint = create_authenticated_blueprint("account_deletion", __name__)


@blueprint.delete("/account", responses={204: None})
def delete_account() -> NoContent:
    """Close the caller's account at once. A background job then removes its records and media."""
    service.close_account(get_current_profile())
    return NO_CONTENT
