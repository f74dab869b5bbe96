from uuid import uuid4

import pytest

from ikemori.koi.models import Koi


@pytest.fixture
def keeper(create_keeper):
    return create_keeper(plan="premium", studio_credits=1)


@pytest.fixture
def koi(keeper):
    return keeper.add_record(
        Koi(name="Sumi", variety="showa", sex="m", birth_year=2022, breeder="Private Farm")
    )


@pytest.fixture
def request_card(keeper, koi):
    def request_card(**changes):
        body = {"requestId": uuid4(), "koiId": koi.id, **changes}
        return keeper.client.post("/studio-card", json=body)

    return request_card


@pytest.fixture
def card(request_card):
    return request_card().json
