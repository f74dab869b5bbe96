from flask import Blueprint, Response

from ikemori.accounts.authentication import create_authenticated_blueprint, get_current_profile
from ikemori.core.pages import render_page
from ikemori.core.schemas import IdPath
from ikemori.media.storage import IMAGE_RESPONSES, send_image
from ikemori.transfers import queries, service
from ikemori.transfers.schemas import (
    TransferAcceptance,
    TransferContents,
    TransferDetail,
    TransferList,
    TransferRequest,
)

blueprint = create_authenticated_blueprint("transfers", __name__)
page_blueprint = Blueprint("transfer_pages", __name__)


@blueprint.get("/koi/<id>/transfer-preview", responses={200: TransferContents})
def preview_transfer(path: IdPath) -> TransferContents:
    """Count what a transfer of the koi would copy."""
    return queries.preview_transfer(path.id, get_current_profile().id)


@blueprint.post("/transfers", responses={200: TransferDetail})
def start_transfer(body: TransferRequest) -> TransferDetail:
    """Offer a koi. The answer does not reveal whether the address has an account."""
    sender = get_current_profile()
    return queries.describe_transfer(service.start_transfer(sender, body), sender)


@blueprint.get("/transfers", responses={200: TransferList})
def list_transfers() -> TransferList:
    """List the transfers from and to the caller."""
    return TransferList(transfers=queries.list_transfers(get_current_profile()))


@blueprint.get("/transfers/<id>", responses={200: TransferDetail})
def get_transfer(path: IdPath) -> TransferDetail:
    """Return one transfer and, while it is pending, what it will copy."""
    profile = get_current_profile()
    return queries.describe_transfer(queries.get_transfer(path.id, profile), profile)


@blueprint.get("/transfers/<id>/photo", responses=IMAGE_RESPONSES)
def get_transfer_photo(path: IdPath) -> Response:
    """Return the cover photo of the koi while the transfer is pending."""
    transfer = queries.get_transfer(path.id, get_current_profile())
    return send_image(transfer.from_id, queries.get_offered_photo_id(transfer))


@blueprint.post("/transfers/<id>/accept", responses={200: TransferDetail})
def accept_transfer(path: IdPath, body: TransferAcceptance) -> TransferDetail:
    """Receive the koi. Repeating the request makes no second copy."""
    recipient = get_current_profile()
    transfer = service.accept_transfer(path.id, recipient, body.pond_id)
    return queries.describe_transfer(transfer, recipient)


@blueprint.post("/transfers/<id>/decline", responses={200: TransferDetail})
def decline_transfer(path: IdPath) -> TransferDetail:
    """Refuse the koi, as the recipient."""
    recipient = get_current_profile()
    transfer = service.abort_transfer(path.id, recipient, "declined")
    return queries.describe_transfer(transfer, recipient)


@blueprint.post("/transfers/<id>/cancel", responses={200: TransferDetail})
def cancel_transfer(path: IdPath) -> TransferDetail:
    """Take the offer back, as the sender."""
    sender = get_current_profile()
    return queries.describe_transfer(service.abort_transfer(path.id, sender, "cancelled"), sender)


@page_blueprint.get("/t")
def show_invitation() -> Response:
    """The page that the recipient's email links to. It names no transfer."""
    return render_page("transfers/invitation.html")
