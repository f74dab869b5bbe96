from datetime import date
from uuid import uuid4

import pytest

from ikemori.koi.models import HistoryEvent, Measurement
from ikemori.ponds.models import Pond
from tests.support.market import add_listing, get_koi_status, put_listing
from tests.support.records import add_koi, add_koi_photo
from tests.support.sync import (
    build_create,
    build_delete,
    build_operation,
    build_update,
    push_operation,
)


def test_listing_marks_koi_as_listed(keeper):
    add_listing(keeper)

    assert get_koi_status(keeper) == "listed"


def test_second_save_changes_the_active_listing(keeper, client):
    koi = add_koi(keeper)
    add_listing(keeper, koi, price=100)
    add_listing(keeper, koi, price=200)

    assert [item["price"] for item in client.get("/listings").json["listings"]] == [200]


@pytest.mark.parametrize(
    "values",
    [{"price": -1}, {"price": 10**19}, {"currency": "XXX"}, {"country": "EU"}, {"town": " "}],
)
def test_invalid_listing_answers_422(keeper, values):
    assert put_listing(keeper, add_koi(keeper), **values).status_code == 422


def test_koi_of_another_account_cannot_be_listed(keeper, other_keeper):
    assert put_listing(keeper, add_koi(other_keeper)).status_code == 404


@pytest.mark.parametrize("status", ["deceased", "transferred", "transferPending"])
def test_unavailable_koi_cannot_be_listed(keeper, status):
    assert put_listing(keeper, add_koi(keeper, status=status)).json["code"] == "koiUnavailable"


def test_koi_beyond_the_free_limit_cannot_be_listed(keeper):
    all_koi = [add_koi(keeper) for _ in range(11)]

    assert put_listing(keeper, all_koi[-1]).status_code == 402


def test_photo_of_another_koi_cannot_be_shown(keeper):
    photo_id = add_koi_photo(keeper, add_koi(keeper))

    response = put_listing(keeper, add_koi(keeper), photoIds=[photo_id])

    assert response.json["code"] == "photoUnavailable"


@pytest.mark.parametrize("status", ["sold", "withdrawn"])
def test_closed_listing_leaves_the_market(keeper, client, status):
    listing_id = add_listing(keeper)

    keeper.client.post(f"/listings/{listing_id}/close", json={"status": status})

    assert client.get("/listings").json["listings"] == []
    assert client.get(f"/listings/{listing_id}").status_code == 404


@pytest.mark.parametrize("status", ["sold", "withdrawn"])
def test_closed_listing_releases_the_koi(keeper, status):
    keeper.client.post(f"/listings/{add_listing(keeper)}/close", json={"status": status})

    assert get_koi_status(keeper) == "active"


def test_only_the_seller_can_close_a_listing(keeper, other_keeper):
    listing_id = add_listing(keeper)

    response = other_keeper.client.post(f"/listings/{listing_id}/close", json={"status": "sold"})

    assert response.status_code == 404


def test_new_listing_defaults_to_the_latest_location(keeper):
    add_listing(keeper, town="Bergen", country="NO", currency="NOK")

    response = keeper.client.get(f"/koi/{add_koi(keeper).id}/listing")

    assert response.json == {
        "listing": None,
        "defaults": {"town": "Bergen", "country": "NO", "currency": "NOK"},
    }


def test_detail_names_own_and_external_parents(keeper, client):
    mother = add_koi(keeper, name="Beni")
    koi = add_koi(keeper, mother_id=mother.id, external_father={"name": "Taro", "variety": "showa"})

    detail = client.get(f"/listings/{add_listing(keeper, koi)}").json

    assert detail["mother"] == {"name": "Beni", "variety": "kohaku"}
    assert detail["father"] == {"name": "Taro", "variety": "showa"}


def test_estimate_does_not_outrank_a_measurement_of_the_same_day(keeper, client):
    koi = add_koi(keeper, length_cm=52)
    keeper.add_record(Measurement(koi_id=koi.id, date=date(2026, 6, 1), length_cm=60, method="ai"))

    assert client.get(f"/listings/{add_listing(keeper, koi)}").json["lengthCm"] == 52


@pytest.mark.parametrize("path", ["/listings", "/listings/{id}", "/l/{id}", "/s/garden-koi"])
def test_nothing_public_shows_private_values(create_keeper, client, path):
    seller = create_keeper(storefront_slug="garden-koi")
    pond = seller.add_record(Pond(name="Secret pond", volume_l=9000, lat=52.0907, lng=5.1214))
    koi = add_koi(seller, pond_id=pond.id)
    seller.add_record(
        HistoryEvent(koi_id=koi.id, date=date(2026, 1, 1), type="note", text="Secret")
    )

    text = client.get(path.format(id=add_listing(seller, koi))).text

    assert "Utrecht" in text
    assert not [value for value in (seller.email, "Secret", "52.0907") if value in text]


def test_guest_can_load_only_the_chosen_photos(keeper, client):
    koi = add_koi(keeper)
    photo_ids = [add_koi_photo(keeper, koi), add_koi_photo(keeper, koi)]
    listing_id = add_listing(keeper, koi, photoIds=photo_ids[:1])

    responses = [client.get(f"/listings/{listing_id}/photos/{item}/full") for item in photo_ids]

    assert [response.status_code for response in responses] == [200, 404]


def test_photo_is_private_again_after_withdrawal(keeper, client):
    koi = add_koi(keeper)
    listing_id = add_listing(keeper, koi, photoIds=[add_koi_photo(keeper, koi)])
    thumbnail_url = client.get(f"/listings/{listing_id}").json["thumbnailUrl"]

    keeper.client.post(f"/listings/{listing_id}/close", json={"status": "withdrawn"})

    assert client.get(thumbnail_url).status_code == 404


@pytest.mark.parametrize(
    ("action", "fields"), [("update", {"diedOn": "2026-06-01"}), ("delete", {})]
)
def test_death_or_deletion_withdraws_the_listing(keeper, client, action, fields):
    koi = add_koi(keeper)
    add_listing(keeper, koi)

    push_operation(keeper, build_operation(action, "koi", koi.id, fields))

    assert client.get("/listings").json["listings"] == []


def test_synced_edit_updates_the_listing(keeper, client):
    koi = add_koi(keeper)
    add_listing(keeper, koi)

    push_operation(keeper, build_update("koi", koi.id, variety="showa"))

    assert len(client.get("/listings?variety=showa&search=showa").json["listings"]) == 1


def test_synced_measurement_updates_the_listed_length(keeper, client):
    koi = add_koi(keeper, length_cm=40)
    add_listing(keeper, koi)

    push_operation(
        keeper, build_create("measurement", uuid4(), koiId=koi.id, date="2026-09-01", lengthCm=45)
    )

    assert client.get("/listings").json["listings"][0]["lengthCm"] == 45


def test_deleted_photo_leaves_the_listing(keeper, client):
    koi = add_koi(keeper)
    photo_id = add_koi_photo(keeper, koi)
    add_listing(keeper, koi, photoIds=[photo_id])

    push_operation(keeper, build_delete("photo", photo_id))

    assert client.get("/listings").json["listings"][0]["thumbnailUrl"] is None
