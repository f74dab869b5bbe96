"""Stores ponds, koi and their records directly, without the rules of the API."""

from datetime import UTC, date, datetime, timedelta

from ikemori.koi.models import Koi, Measurement
from ikemori.media.models import Photo
from ikemori.ponds.models import Pond, WaterTest
from tests.support.images import upload_image


def add_pond(keeper, name="Garden", volume_l=12_000, **values):
    return keeper.add_record(Pond(name=name, volume_l=volume_l, **values))


def add_water_test(keeper, pond=None, age_days=0, **values):
    taken_at = datetime.now(UTC) - timedelta(days=age_days, minutes=1)
    pond_id = (pond or add_pond(keeper)).id
    return keeper.add_record(WaterTest(pond_id=pond_id, taken_at=taken_at, **values or {"ph": 7.5}))


def add_koi(keeper, length_cm=None, **values):
    koi = keeper.add_record(Koi(**{"name": "Hana", "variety": "kohaku", **values}))
    if length_cm:
        keeper.add_record(Measurement(koi_id=koi.id, date=date(2026, 6, 1), length_cm=length_cm))
    return koi


def add_measurement(keeper, koi, age_days=0, **values):
    day = datetime.now(UTC).date() - timedelta(days=age_days)
    return keeper.add_record(Measurement(koi_id=koi.id, date=day, **values))


def add_photo(keeper, **values):
    photo = keeper.add_record(Photo(taken_at=datetime.now(UTC), **values))
    assert upload_image(keeper, str(photo.id)).status_code == 200
    return photo


def add_koi_photo(keeper, koi):
    """Return the id of a new, uploaded photo of `koi`."""
    return str(add_photo(keeper, koi_id=koi.id).id)
