from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, date, datetime
from threading import Barrier
from uuid import uuid4

import pytest

from ikemori.koi.models import Koi, Measurement
from ikemori.media.models import Photo
from tests.support.model import configure_fake_model
from tests.support.plans import get_credits
from tests.support.records import add_koi_photo


def list_cards(keeper, **query):
    return keeper.client.get("/studio-cards", query_string=query).json["cards"]


@pytest.fixture
def request_cards_concurrently(services, request_card, monkeypatch):
    """Send two requests that have both passed the balance check when the model answers."""
    barrier = Barrier(2, timeout=20)
    generate_image = services.model_client.generate_image

    def generate_image_at_barrier(instructions):
        barrier.wait()
        return generate_image(instructions)

    def request_cards_concurrently(*request_ids):
        with ThreadPoolExecutor(2) as executor:
            return list(executor.map(lambda key: request_card(requestId=key), request_ids))

    monkeypatch.setattr(services.model_client, "generate_image", generate_image_at_barrier)
    return request_cards_concurrently


def test_card_costs_one_credit(keeper, card):
    with keeper.client.get(card["imageUrl"]) as image:
        assert (image.mimetype, get_credits(keeper)) == ("image/jpeg", 0)


def test_card_without_credit_is_refused_before_model_call(services, card, request_card):
    response = request_card()

    assert (response.status_code, len(services.model_client.image_instructions)) == (402, 1)


def test_card_from_photo_asks_for_backdrop_only(services, keeper, koi, request_card):
    card = request_card(photoId=add_koi_photo(keeper, koi)).json

    assert card["isIllustration"] is False
    assert "Replace only the background" in services.model_client.image_instructions[-1]


def test_card_without_photo_is_labelled_as_illustration(card):
    assert card["isIllustration"] is True


def test_measured_length_outranks_ai_estimate_of_same_day(keeper, koi, request_card):
    for day, length_cm, method in [(1, 50, "manual"), (2, 54, "photo"), (2, 60, "ai")]:
        keeper.add_record(
            Measurement(koi_id=koi.id, date=date(2026, 6, day), length_cm=length_cm, method=method)
        )

    assert request_card().json["lengthCm"] == 54


@pytest.mark.parametrize(
    ("outcome", "expected_code"),
    [
        ("timeout", "modelTimeout"),
        ("refusal", "modelFailed"),
        ("nonsense", "modelFailed"),
        ("unavailable", "modelUnavailable"),
    ],
)
def test_model_failure_costs_no_credit(keeper, request_card, outcome, expected_code):
    configure_fake_model(keeper, outcome=outcome)

    response = request_card()

    assert (response.json["code"], get_credits(keeper)) == (expected_code, 1)


def test_retry_with_same_key_returns_same_card(request_card):
    request_id = uuid4()
    first_card = request_card(requestId=request_id).json

    assert request_card(requestId=request_id).json["id"] == first_card["id"]


def test_two_requests_for_last_credit_give_one_card(keeper, request_cards_concurrently):
    responses = request_cards_concurrently(uuid4(), uuid4())

    assert sorted(response.status_code for response in responses) == [200, 402]
    assert (len(list_cards(keeper)), get_credits(keeper)) == (1, 0)


def test_concurrent_requests_with_one_key_share_card(request_cards_concurrently):
    request_id = uuid4()

    first_response, second_response = request_cards_concurrently(request_id, request_id)

    assert first_response.json["id"] == second_response.json["id"]


def test_koi_of_other_keeper_is_refused(other_keeper, request_card):
    other_koi = other_keeper.add_record(Koi(name="Hana", variety="kohaku"))

    assert request_card(koiId=other_koi.id).status_code == 404


def test_photo_of_other_keeper_is_refused(other_keeper, request_card):
    other_koi = other_keeper.add_record(Koi(name="Hana", variety="kohaku"))

    assert request_card(photoId=add_koi_photo(other_keeper, other_koi)).status_code == 404


def test_photo_of_other_koi_is_refused(keeper, request_card):
    photo_id = add_koi_photo(keeper, keeper.add_record(Koi(name="Hana", variety="kohaku")))

    assert request_card(photoId=photo_id).json["code"] == "photoOfOtherKoi"


def test_photo_awaiting_upload_is_refused(keeper, koi, request_card):
    photo = keeper.add_record(Photo(koi_id=koi.id, taken_at=datetime.now(UTC)))

    assert request_card(photoId=photo.id).json["code"] == "photoNotUploaded"


def test_card_outlives_its_koi(keeper, koi, card):
    operation = {"id": uuid4(), "action": "delete", "recordType": "koi", "recordId": koi.id}

    keeper.client.post("/sync", json={"operations": [operation]})

    assert list_cards(keeper) == [card | {"koiId": None}]


def test_list_holds_only_own_cards(other_keeper, card):
    assert list_cards(other_keeper) == []


def test_deleting_card_removes_its_image(keeper, card):
    keeper.client.delete(f"/studio-cards/{card['id']}")

    assert keeper.client.get(card["imageUrl"]).status_code == 404


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_card_of_other_keeper_cannot_be_changed(other_keeper, card, method):
    path = f"/studio-cards/{card['id']}"

    response = other_keeper.client.open(path, method=method, json={"isPublic": False})

    assert response.status_code == 404
