"""A Premium grant, two studio cards and a saved pairing with its image."""

from io import BytesIO
from uuid import uuid4

from sqlalchemy import select

from dev.model.images import draw_koi
from ikemori.accounts.models import Profile
from ikemori.billing.credits import deduct_credit, refill_credits
from ikemori.billing.plans import grant_premium
from ikemori.breeding.service import build_image_instructions, save_analysis
from ikemori.core.database import db_session
from ikemori.koi.models import Koi
from ikemori.koi.varieties import VARIETY_NAMES
from ikemori.media.images import decode_image
from ikemori.media.storage import store_image
from ikemori.studio.service import add_card


def seed_demo_data(profile: Profile) -> None:
    grant_premium(profile.id, expires_at=None)
    refill_credits(profile)
    statement = select(Koi).where(Koi.owner_id == profile.id)
    koi_by_name = {koi.name: koi for koi in db_session.scalars(statement)}

    for koi in (koi_by_name["Hana"], koi_by_name["Sumi"]):
        portrait = decode_image(BytesIO(draw_koi(f"A portrait of a {VARIETY_NAMES[koi.variety]}")))
        add_card(koi, portrait, request_id=uuid4(), is_illustration=True)
        deduct_credit(profile)

    result = save_analysis(profile.id, koi_by_name["Hana"].id, koi_by_name["Riku"].id)
    db_session.flush()
    offspring_image = decode_image(BytesIO(draw_koi(build_image_instructions(result))))
    store_image(profile.id, result.id, offspring_image)
    result.image_url = f"/media/{result.id}"
    deduct_credit(profile)
