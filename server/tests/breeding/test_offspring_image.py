import pytest

from tests.support.model import configure_fake_model
from tests.support.plans import get_credits


def request_image(keeper, pairing):
    return keeper.client.post("/offspring-image", json={"pairingId": pairing["id"]})


def test_image_costs_one_credit(keeper, pairing):
    image_url = request_image(keeper, pairing).json["imageUrl"]

    with keeper.client.get(image_url) as image:
        assert (image.mimetype, get_credits(keeper)) == ("image/jpeg", 0)


def test_repeated_request_needs_no_second_credit(keeper, pairing):
    first_response = request_image(keeper, pairing)

    assert request_image(keeper, pairing).json == first_response.json


def test_instructions_name_varieties_and_no_koi(services, keeper, pairing):
    request_image(keeper, pairing)

    instructions = services.model_client.image_instructions[-1]
    assert "Kohaku 45 %" in instructions
    assert "Hana" not in instructions


@pytest.mark.parametrize("outcome", ["timeout", "refusal", "nonsense"])
def test_model_failure_costs_no_credit(keeper, pairing, outcome):
    configure_fake_model(keeper, outcome=outcome)

    response = request_image(keeper, pairing)

    assert (response.status_code >= 502, get_credits(keeper)) == (True, 1)


def test_second_image_needs_credit(keeper, pairing, add_koi, request_pairing):
    request_image(keeper, pairing)
    second_pairing = request_pairing(add_koi("f"), add_koi("m")).json

    assert request_image(keeper, second_pairing).status_code == 402


def test_pairing_of_other_keeper_is_not_found(create_keeper, pairing):
    other_keeper = create_keeper(plan="premium", studio_credits=1)

    assert request_image(other_keeper, pairing).status_code == 404
