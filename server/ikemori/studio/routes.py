from ikemori.accounts.authentication import create_authenticated_blueprint, get_current_profile
from ikemori.core.api import NO_CONTENT, NoContent
from ikemori.core.schemas import IdPath
from ikemori.studio import service
from ikemori.studio.schemas import (
    CardCodePath,
    CardLookupResponse,
    StudioCardChanges,
    StudioCardFilter,
    StudioCardList,
    StudioCardRequest,
    StudioCardResponse,
)

blueprint = create_authenticated_blueprint("studio", __name__)


@blueprint.post("/studio-card", responses={200: StudioCardResponse})
def create_studio_card(body: StudioCardRequest) -> StudioCardResponse:
    """Make a studio card for one credit."""
    return StudioCardResponse.model_validate(service.create_card(get_current_profile(), body))


@blueprint.get("/studio-cards", responses={200: StudioCardList})
def list_studio_cards(query: StudioCardFilter) -> StudioCardList:
    """Return the caller's cards, newest first."""
    cards = service.list_cards(get_current_profile().id, query.koi_id)
    return StudioCardList.model_validate({"cards": cards})


@blueprint.patch("/studio-cards/<id>", responses={200: StudioCardResponse})
def update_studio_card(path: IdPath, body: StudioCardChanges) -> StudioCardResponse:
    """Switch the card's public page on or off."""
    card = service.set_card_visibility(get_current_profile().id, path.id, body.is_public)
    return StudioCardResponse.model_validate(card)


@blueprint.delete("/studio-cards/<id>", responses={204: None})
def delete_studio_card(path: IdPath) -> NoContent:
    """Delete the card, its image and its page."""
    service.delete_card(get_current_profile().id, path.id)
    return NO_CONTENT


@blueprint.get("/studio-cards/by-code/<code>", responses={200: CardLookupResponse})
def look_up_studio_card(path: CardCodePath) -> CardLookupResponse:
    """Resolve the code in a scanned card to the caller's koi or to the public page."""
    return service.look_up_card(path.code, get_current_profile().id)
