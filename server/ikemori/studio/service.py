import re
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select

from ikemori.accounts.models import Profile
from ikemori.accounts.revisions import lock_profiles
from ikemori.billing.credits import check_credit_balance, deduct_credit
from ikemori.core.database import db_session, run_after_commit
from ikemori.core.errors import ApiError, NotFoundError
from ikemori.koi.lookups import get_own_koi, load_latest_length
from ikemori.koi.models import Koi
from ikemori.media.conversion import DecodedImage
from ikemori.media.storage import copy_image, delete_images, has_image, store_image
from ikemori.studio.codes import CODE_PATTERN, build_page_url, generate_code
from ikemori.studio.models import StudioCard
from ikemori.studio.portraits import request_portrait
from ikemori.studio.schemas import CardLookupResponse, StudioCardRequest

_SELECT_CARDS = (
    select(StudioCard)
    .filter_by(owner_id=bindparam("owner_id"))
    .order_by(StudioCard.created_at.desc())
)
_SELECT_KOI_CARDS = _SELECT_CARDS.filter_by(koi_id=bindparam("koi_id"))
_SELECT_CARD_BY_CODE = (
    select(StudioCard)
    .join(Profile)
    .where(StudioCard.code == bindparam("code"))
    .where(~StudioCard.is_transferred, Profile.deleted_at.is_(None))
)
# A koi that left and came back has two records, of which the newer is the kept one.
_SELECT_KOI_ID_BY_LINEAGE = (
    select(Koi.id)
    .filter_by(owner_id=bindparam("owner_id"), lineage_id=bindparam("lineage_id"))
    .order_by(Koi.created_at.desc())
    .limit(1)
)


def create_card(profile: Profile, request: StudioCardRequest) -> StudioCard:
    """Make a card for one credit, which is taken in the transaction that stores the card."""
    if existing_card := _find_card_by_request(profile.id, request.request_id):
        return existing_card
    koi = _get_kept_koi(request.koi_id, profile.id)
    check_credit_balance(profile)
    portrait = request_portrait(koi, request.photo_id)

    # The balance, the koi and the key may all have changed during the model call.
    lock_profiles(profile.id)
    card = _find_card_by_request(profile.id, request.request_id)
    if card is None:
        koi = _get_kept_koi(request.koi_id, profile.id)
        deduct_credit(profile)
        card = add_card(koi, portrait, request.request_id, is_illustration=not request.photo_id)
    db_session.commit()
    return card


def add_card(
    koi: Koi, portrait: DecodedImage, request_id: UUID, is_illustration: bool
) -> StudioCard:
    """Store a card with the current values of `koi`. The caller commits."""
    card = StudioCard(
        id=uuid4(),
        owner_id=koi.owner_id,
        request_id=request_id,
        koi_id=koi.id,
        lineage_id=koi.lineage_id,
        code=_generate_unused_code(),
        name=koi.name,
        variety=koi.variety,
        sex=koi.sex,
        birth_year=koi.birth_year,
        length_cm=load_latest_length(koi.id),
        is_illustration=is_illustration,
    )
    store_image(koi.owner_id, card.id, portrait)
    db_session.add(card)
    return card


def list_cards(owner_id: UUID, koi_id: UUID | None) -> Sequence[StudioCard]:
    statement = _SELECT_KOI_CARDS if koi_id else _SELECT_CARDS
    return db_session.scalars(statement, {"owner_id": owner_id, "koi_id": koi_id}).all()


def set_card_visibility(owner_id: UUID, card_id: UUID, is_public: bool) -> StudioCard:
    card = _lock_own_card(owner_id, card_id)
    if card.is_transferred:
        raise ApiError(409, "koiTransferred", f"The page of card {card_id} has a new owner")
    card.is_public = is_public
    db_session.commit()
    return card


def delete_card(owner_id: UUID, card_id: UUID) -> None:
    db_session.delete(_lock_own_card(owner_id, card_id))
    run_after_commit(lambda: delete_images(owner_id, [card_id]))
    db_session.commit()


def transfer_cards(original: Koi, copy: Koi) -> None:
    """Give the owner of `copy` the cards of `original` and their pages. The caller commits."""
    cards = [card for card in list_cards(original.owner_id, original.id) if not card.is_transferred]
    for card in cards:
        card.is_transferred = True
    # Releases the codes in the unique index before the copies take them.
    db_session.flush()
    for card in cards:
        values = {column.key: getattr(card, column.key) for column in StudioCard.__table__.columns}
        new_values = {"id": uuid4(), "request_id": uuid4(), "is_transferred": False}
        card_copy = StudioCard(
            **values | new_values | {"owner_id": copy.owner_id, "koi_id": copy.id}
        )
        if has_image(card.owner_id, card.id):
            copy_image(card.owner_id, card.id, copy.owner_id, card_copy.id)
        db_session.add(card_copy)


def find_public_card(code: str) -> StudioCard | None:
    card = _find_card_by_code(code) if re.fullmatch(CODE_PATTERN, code) else None
    return card if card and card.is_public else None


def look_up_card(code: str, profile_id: UUID) -> CardLookupResponse:
    """Resolve a scanned code. A card whose page is off resolves only for a keeper of the koi."""
    card = _find_card_by_code(code)
    koi_id = _find_koi_id_by_lineage(profile_id, card.lineage_id) if card else None
    if card is None or not (card.is_public or koi_id):
        raise NotFoundError("Studio card", code)
    return CardLookupResponse(
        koi_id=koi_id, name=card.name, variety=card.variety, page_url=build_page_url(code)
    )


def _find_koi_id_by_lineage(owner_id: UUID, lineage_id: UUID) -> UUID | None:
    parameters = {"owner_id": owner_id, "lineage_id": lineage_id}
    return db_session.scalar(_SELECT_KOI_ID_BY_LINEAGE, parameters)


def _find_card_by_code(code: str) -> StudioCard | None:
    return db_session.scalar(_SELECT_CARD_BY_CODE, {"code": code})


def _find_card_by_request(owner_id: UUID, request_id: UUID) -> StudioCard | None:
    return db_session.scalar(select(StudioCard).filter_by(owner_id=owner_id, request_id=request_id))


def _generate_unused_code() -> str:
    while True:
        code = generate_code()
        if _find_card_by_code(code) is None:
            return code


def _get_kept_koi(koi_id: UUID, owner_id: UUID) -> Koi:
    koi = get_own_koi(koi_id, owner_id)
    if koi.status == "transferred":
        raise ApiError(409, "koiTransferred", f"Koi {koi_id} has a new owner")
    return koi


def _lock_own_card(owner_id: UUID, card_id: UUID) -> StudioCard:
    # The profile's lock orders this change with a transfer that copies the card.
    lock_profiles(owner_id)
    card = db_session.scalar(select(StudioCard).filter_by(id=card_id, owner_id=owner_id))
    if card is None:
        raise NotFoundError("Studio card", card_id)
    return card
