from datetime import UTC, date, datetime

import pytest

from ikemori.koi.models import Koi, Measurement


@pytest.fixture
def keeper(create_keeper):
    return create_keeper(plan="premium", studio_credits=1)


@pytest.fixture
def add_koi(keeper):
    """Add a Kohaku that is old and long enough to breed, unless the arguments say otherwise."""

    def add_koi(sex, age_years=6, length_cm=60, **values):
        values = {"name": "Hana" if sex == "f" else "Taro", "variety": "kohaku", **values}
        birth_year = datetime.now(UTC).year - age_years
        koi = keeper.add_record(Koi(sex=sex, birth_year=birth_year, **values))
        keeper.add_record(Measurement(koi_id=koi.id, date=date(2026, 6, 1), length_cm=length_cm))
        return koi

    return add_koi


@pytest.fixture
def request_pairing(keeper):
    def request_pairing(female, male, **options):
        body = {"femaleId": female.id, "maleId": male.id, **options}
        return keeper.client.post("/pairing", json=body)

    return request_pairing


@pytest.fixture
def pairing(add_koi, request_pairing):
    return request_pairing(add_koi("f"), add_koi("m"), deferReasoning=True).json
