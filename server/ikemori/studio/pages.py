"""The public page that a card's QR code opens."""

from io import BytesIO

import segno
from babel.numbers import format_decimal
from flask import Blueprint, Response

from ikemori.core.errors import NotFoundError
from ikemori.core.pages import get_page_language, render_missing_page, render_page
from ikemori.koi.varieties import get_variety_name
from ikemori.media.storage import send_image
from ikemori.studio.codes import build_page_url
from ikemori.studio.models import StudioCard
from ikemori.studio.service import find_public_card

blueprint = Blueprint("card_pages", __name__, url_prefix="/cards/<code>")


@blueprint.get("")
def show_card(code: str) -> Response:
    card = find_public_card(code)
    if card is None:
        return render_missing_page("studio:missingTitle", "studio:missingText")
    language = get_page_language()
    return render_page(
        "studio/card.html",
        card=card,
        variety_name=get_variety_name(card.variety, language),
        length=card.length_cm and format_decimal(card.length_cm, "0.#", locale=language),
    )


@blueprint.get("/image.jpg")
def send_card_image(code: str) -> Response:
    card = _get_public_card(code)
    response = send_image(card.owner_id, card.id)
    response.headers["Cache-Control"] = "no-cache"
    return response


@blueprint.get("/qr.svg")
def send_qr_code(code: str) -> Response:
    qr_code = segno.make(build_page_url(_get_public_card(code).code), error="m")
    output = BytesIO()
    qr_code.save(output, kind="svg", dark="#0a2c47", light="#fff", omitsize=True, border=2)
    return Response(output.getvalue(), mimetype="image/svg+xml")


def _get_public_card(code: str) -> StudioCard:
    card = find_public_card(code)
    if card is None:
        raise NotFoundError("Studio card", code)
    return card
