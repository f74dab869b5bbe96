from datetime import UTC, datetime, timedelta
from uuid import uuid4

from ikemori.koi.models import Koi, Measurement
from ikemori.media.models import Photo
from ikemori.ponds.models import Pond, WaterTest
from tests.support.images import upload_image

REPLY = {
    "topic": "Water check",
    "headline": "Your pH is crashing",
    "text": "KH is too low.",
    "steps": ["Add air."],
    "followUpQuestions": ["When do I retest?"],
    "needsVet": False,
}


def ask_advisor(keeper, **fields):
    body = {"id": uuid4(), "threadId": uuid4(), "text": "Is my water fine?", **fields}
    return keeper.client.post("/advisor/messages", json=body)


def add_pond(keeper, name="Garden", volume_l=2000):
    return keeper.add_record(Pond(name=name, volume_l=volume_l))


def add_water_test(keeper, pond=None, age_days=0, **values):
    taken_at = datetime.now(UTC) - timedelta(days=age_days, minutes=1)
    pond_id = (pond or add_pond(keeper)).id
    return keeper.add_record(WaterTest(pond_id=pond_id, taken_at=taken_at, **values or {"ph": 7.5}))


def add_koi(keeper, **values):
    return keeper.add_record(Koi(**{"name": "Momiji", "variety": "kohaku", **values}))


def add_measurement(keeper, koi, age_days=0, **values):
    date = datetime.now(UTC).date() - timedelta(days=age_days)
    return keeper.add_record(Measurement(koi_id=koi.id, date=date, **values))


def add_photo(keeper, **values):
    photo = keeper.add_record(Photo(taken_at=datetime.now(UTC), **values))
    assert upload_image(keeper, str(photo.id)).status_code == 200
    return photo
