from datetime import UTC, datetime

import pytest

from ikemori.accounts.models import Profile
from ikemori.core.database import db_session
from ikemori.koi.models import Koi
from tests.support.market import transfer_koi


def switch_page_off(keeper, card):
    return keeper.client.patch(f"/studio-cards/{card['id']}", json={"isPublic": False})


def mark_account_deleted(keeper):
    with keeper.app.app_context():
        db_session.get(Profile, keeper.id).deleted_at = datetime.now(UTC)
        db_session.commit()


def look_up_card(keeper, card):
    return keeper.client.get(f"/studio-cards/by-code/{card['code']}")


def test_qr_payload_opens_page_for_guest(client, card):
    page = client.get(card["qrPayload"]).text

    assert "<h1>Sumi</h1>" in page
    assert "Showa · male" in page


def test_page_shows_nothing_beyond_card(client, keeper, koi, card):
    page = client.get(card["qrPayload"]).text

    private_values = [keeper.email, str(keeper.id), str(koi.id), koi.breeder]
    assert [value for value in private_values if value in page] == []


def test_koi_name_stays_text(client, keeper, request_card):
    koi = keeper.add_record(Koi(name='"><b>{{ 7 * 7 }}</b>', variety="kohaku"))

    page = client.get(request_card(koiId=koi.id).json["qrPayload"]).text

    assert "<b>" not in page
    assert "<h1>&#34;&gt;&lt;b&gt;{{ 7 * 7 }}&lt;/b&gt;</h1>" in page


@pytest.mark.parametrize("suffix", ["", "/image.jpg", "/qr.svg"])
def test_owner_can_switch_page_off(client, keeper, card, suffix):
    with client.get(card["qrPayload"] + suffix) as response:
        status_before = response.status_code

    switch_page_off(keeper, card)

    assert (status_before, client.get(card["qrPayload"] + suffix).status_code) == (200, 404)


def test_page_of_deleted_account_is_gone(client, keeper, card):
    mark_account_deleted(keeper)

    assert client.get(card["qrPayload"]).status_code == 404


@pytest.mark.parametrize("code", ["AAAA-AAAA", "%00", "鯉"])
def test_unknown_code_gives_missing_page(client, code):
    response = client.get(f"/cards/{code}")

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_owner_finds_koi_by_code_while_page_is_off(keeper, koi, card):
    switch_page_off(keeper, card)

    assert look_up_card(keeper, card).json["koiId"] == str(koi.id)


def test_other_keeper_gets_page_and_no_koi(other_keeper, card):
    lookup = look_up_card(other_keeper, card).json

    assert (lookup["koiId"], lookup["pageUrl"]) == (None, card["qrPayload"])


def test_other_keeper_finds_nothing_while_page_is_off(keeper, other_keeper, card):
    switch_page_off(keeper, card)

    assert look_up_card(other_keeper, card).status_code == 404


@pytest.fixture
def received_koi_id(keeper, other_keeper, koi, card, eager_tasks):
    return transfer_koi(keeper, koi.id, other_keeper)


def test_code_finds_koi_of_recipient_after_transfer(other_keeper, card, received_koi_id):
    assert look_up_card(other_keeper, card).json["koiId"] == received_koi_id


def test_page_outlives_account_of_sender(client, keeper, card, received_koi_id):
    mark_account_deleted(keeper)

    with client.get(f"{card['qrPayload']}/image.jpg") as response:
        assert response.status_code == 200


def test_recipient_controls_page_after_transfer(client, other_keeper, card, received_koi_id):
    [received_card] = other_keeper.client.get("/studio-cards").json["cards"]

    switch_page_off(other_keeper, received_card)

    assert client.get(card["qrPayload"]).status_code == 404


def test_sender_no_longer_controls_page_after_transfer(keeper, card, received_koi_id):
    assert switch_page_off(keeper, card).json["code"] == "koiTransferred"
