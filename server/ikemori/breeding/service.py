from contextlib import suppress
from io import BytesIO
from uuid import UUID

from sqlalchemy import bindparam, select

from ikemori.accounts.models import Profile
from ikemori.accounts.revisions import lock_profiles
from ikemori.billing.credits import check_credit_balance, deduct_credit
from ikemori.breeding.analysis import analyze_pair
from ikemori.breeding.models import PairingResult
from ikemori.breeding.ranking import rank_best_pairs
from ikemori.breeding.schemas import PairingAnalysis, PairingRequest, PairingResponse
from ikemori.breeding.stock import Candidate, Stock, load_stock
from ikemori.core.blocking import run_blocking
from ikemori.core.database import db_session, run_after_commit
from ikemori.core.errors import ApiError, NotFoundError
from ikemori.integrations.model import ModelError, ModelReply, ReplyText
from ikemori.integrations.model_calls import request_generated_image, request_reply
from ikemori.integrations.prompts import build_chat_prompt, render_template
from ikemori.koi.models import Sex
from ikemori.media.images import decode_image
from ikemori.media.storage import delete_images, store_image

_SELECT_RESULTS = (
    select(PairingResult)
    .filter_by(owner_id=bindparam("owner_id"))
    .order_by(PairingResult.created_at.desc())
)


class PairingReply(ModelReply):
    reasoning: ReplyText


def create_pairing(profile: Profile, request: PairingRequest) -> PairingResponse:
    """Analyze and save a pair. If the model fails, the result has no `reasoning`."""
    result = save_analysis(profile.id, request.female_id, request.male_id)
    db_session.commit()
    if not request.defer_reasoning:
        with suppress(ModelError):
            return add_reasoning(profile, result.id)
    return _build_response(result)


def save_analysis(owner_id: UUID, female_id: UUID, male_id: UUID) -> PairingResult:
    """Return the saved result with an equal analysis, or add one. The caller commits."""
    stock = load_stock(owner_id)
    female, male = _get_candidate(stock, female_id, "f"), _get_candidate(stock, male_id, "m")
    analysis = analyze_pair(stock, female, male).model_dump(mode="json")
    lock_profiles(owner_id)
    statement = select(PairingResult).filter_by(owner_id=owner_id, analysis=analysis)
    result = db_session.scalar(statement) or PairingResult(owner_id=owner_id, analysis=analysis)
    db_session.add(result)
    return result


def add_reasoning(profile: Profile, pairing_id: UUID) -> PairingResponse:
    """Have the model word the saved analysis, unless it already has."""
    result = _get_own_result(profile.id, pairing_id)
    if result.reasoning is None:
        prompt = build_chat_prompt("ikemori.breeding", "pairing", profile.language, result.analysis)
        reply = request_reply(profile.id, prompt, PairingReply)
        result = _lock_own_result(profile.id, pairing_id)
        result.reasoning = reply.reasoning
        db_session.commit()
    return _build_response(result)


def add_offspring_image(profile: Profile, pairing_id: UUID) -> PairingResponse:
    """Illustrate the offspring for one credit, which is taken when the image is stored."""
    result = _get_own_result(profile.id, pairing_id)
    if result.image_url:
        return _build_response(result)
    check_credit_balance(profile)
    image_data = request_generated_image(profile.id, build_image_instructions(result))
    image = decode_image(BytesIO(image_data))

    # The balance and the result may both have changed during the model call.
    result = _lock_own_result(profile.id, pairing_id)
    if result.image_url is None:
        deduct_credit(profile)
        store_image(profile.id, result.id, image)
        result.image_url = f"/media/{result.id}"
    db_session.commit()
    return _build_response(result)


def build_image_instructions(result: PairingResult) -> str:
    varieties = PairingAnalysis.model_validate(result.analysis).varieties
    proportions = ", ".join(f"{item.name} {item.pct:g} %" for item in varieties)
    return render_template("ikemori.breeding", "offspring_image", varieties=proportions)


def list_pairings(owner_id: UUID) -> list[PairingResponse]:
    results = db_session.scalars(_SELECT_RESULTS, {"owner_id": owner_id})
    return [_build_response(result) for result in results]


def delete_pairing(owner_id: UUID, pairing_id: UUID) -> None:
    db_session.delete(_lock_own_result(owner_id, pairing_id))
    run_after_commit(lambda: delete_images(owner_id, [pairing_id]))
    db_session.commit()


def list_best_pairs(owner_id: UUID) -> list[PairingAnalysis]:
    stock = load_stock(owner_id)
    return run_blocking(lambda: rank_best_pairs(stock))


def _get_candidate(stock: Stock, koi_id: UUID, sex: Sex) -> Candidate:
    candidate = stock.candidates.get(koi_id)
    if candidate is None:
        raise NotFoundError("Living, kept koi", koi_id)
    if candidate.sex != sex:
        raise ApiError(422, "parentSex", f"sex of koi {koi_id} must be {sex}, got {candidate.sex}")
    return candidate


def _get_own_result(owner_id: UUID, pairing_id: UUID) -> PairingResult:
    statement = select(PairingResult).filter_by(id=pairing_id, owner_id=owner_id)
    result = db_session.scalar(statement.execution_options(populate_existing=True))
    if result is None:
        raise NotFoundError("Pairing", pairing_id)
    return result


def _lock_own_result(owner_id: UUID, pairing_id: UUID) -> PairingResult:
    lock_profiles(owner_id)
    return _get_own_result(owner_id, pairing_id)


def _build_response(result: PairingResult) -> PairingResponse:
    return PairingResponse(
        id=result.id,
        female_id=result.analysis["female"]["koiId"],
        male_id=result.analysis["male"]["koiId"],
        reasoning=result.reasoning,
        image_url=result.image_url,
        created_at=result.created_at,
        **result.analysis,
    )
