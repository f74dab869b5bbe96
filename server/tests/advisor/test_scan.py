from io import BytesIO

import pytest
from PIL import Image

from tests.support.images import encode_image
from tests.support.model import configure_fake_model

FISH = {
    "species": "Koi",
    "isKoi": True,
    "variety": "showa",
    "traits": ["ginrin"],
    "lengthCm": 48.5,
    "confidence": 0.8,
    "reasoning": "Black wraps the body.",
}


def scan_photo(keeper, content=None):
    form = {"file": (BytesIO(content or encode_image()), "koi.jpg")}
    return keeper.client.post("/scan", data=form)


def test_scan_returns_identified_fish(keeper):
    configure_fake_model(keeper, reply={"fish": FISH})

    assert scan_photo(keeper).json == {"fish": FISH}


def test_photo_without_fish_is_successful_result(keeper):
    response = scan_photo(keeper, encode_image(Image.new("RGB", (64, 48), "darkgreen")))

    assert (response.status_code, response.json) == (200, {"fish": None})


def test_other_species_gets_no_koi_variety(keeper):
    configure_fake_model(keeper, reply={"fish": {**FISH, "species": "Goldfish", "isKoi": False}})

    fish = scan_photo(keeper).json["fish"]

    assert (fish["variety"], fish["traits"]) == ("other", [])


@pytest.mark.parametrize(
    "changes", [{"variety": "unicorn"}, {"lengthCm": 900}, {"lengthCm": 0}, {"confidence": 87}]
)
def test_implausible_reply_is_model_failure(keeper, changes):
    configure_fake_model(keeper, reply={"fish": {**FISH, **changes}})

    assert scan_photo(keeper).json["code"] == "modelFailed"


def test_prompt_lists_variety_ids(keeper, services):
    scan_photo(keeper)

    assert "`taishoSanke`: Taisho Sanke" in services.model_client.chat_prompts[0].instructions


def test_file_that_is_no_image_is_refused_before_model_call(keeper, services):
    assert scan_photo(keeper, b"plain text").json["code"] == "invalidImage"
    assert not services.model_client.chat_prompts


def test_text_part_in_place_of_file_is_refused(keeper):
    response = keeper.client.post("/scan", data={"file": "a"}, content_type="multipart/form-data")

    assert response.status_code == 422


def test_guest_cannot_scan(client):
    assert client.post("/scan").status_code == 401
