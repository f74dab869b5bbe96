from ikemori.accounts.authentication import create_authenticated_blueprint, get_current_profile
from ikemori.breeding import service
from ikemori.breeding.schemas import (
    BestPairList,
    OffspringImageRequest,
    PairingList,
    PairingRequest,
    PairingResponse,
)
from ikemori.core.api import NO_CONTENT, NoContent
from ikemori.core.schemas import IdPath

blueprint = create_authenticated_blueprint("breeding", __name__)


@blueprint.post("/pairing", responses={200: PairingResponse})
def create_pairing(body: PairingRequest) -> PairingResponse:
    """Analyze a female and a male, and save the result."""
    return service.create_pairing(get_current_profile(), body)


@blueprint.get("/pairings", responses={200: PairingList})
def list_pairings() -> PairingList:
    """Return the saved results, newest first."""
    return PairingList(pairings=service.list_pairings(get_current_profile().id))


@blueprint.post("/pairings/<id>/reasoning", responses={200: PairingResponse})
def add_pairing_reasoning(path: IdPath) -> PairingResponse:
    """Have the model word a saved result that has no reasoning yet."""
    return service.add_reasoning(get_current_profile(), path.id)


@blueprint.delete("/pairings/<id>", responses={204: None})
def delete_pairing(path: IdPath) -> NoContent:
    """Delete a saved result and its image."""
    service.delete_pairing(get_current_profile().id, path.id)
    return NO_CONTENT


@blueprint.post("/offspring-image", responses={200: PairingResponse})
def create_offspring_image(body: OffspringImageRequest) -> PairingResponse:
    """Illustrate the expected offspring for one credit."""
    return service.add_offspring_image(get_current_profile(), body.pairing_id)


@blueprint.get("/best-pairs", responses={200: BestPairList})
def list_best_pairs() -> BestPairList:
    """Rank the pairs of the caller's own koi. Each pair's `notes` say why."""
    return BestPairList(pairs=service.list_best_pairs(get_current_profile().id))
