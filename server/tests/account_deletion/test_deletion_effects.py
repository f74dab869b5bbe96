"""What other people see after an account is deleted."""

import pytest

from tests.support.market import (
    accept_transfer,
    add_listing,
    get_koi_status,
    list_records,
    open_thread,
    send_message,
    start_transfer,
    transfer_koi,
)
from tests.support.records import add_koi, add_koi_photo
from tests.support.sync import pull_records


def test_listing_leaves_the_market_at_once(client, keeper):
    add_listing(keeper)

    keeper.client.delete("/account")

    assert client.get("/listings").json["listings"] == []


@pytest.mark.parametrize("path", ["/listings/{listing_id}", "/l/{listing_id}", "/s/{slug}"])
def test_public_market_page_is_gone_at_once(client, keeper, path):
    slug = keeper.client.get("/profile").json["storefrontSlug"]
    url = path.format(listing_id=add_listing(keeper), slug=slug)
    status_before = client.get(url).status_code

    keeper.client.delete("/account")

    assert (status_before, client.get(url).status_code) == (200, 404)


def test_thread_leaves_the_other_inbox_at_once(keeper, other_keeper):
    thread_id = open_thread(keeper, add_listing(other_keeper))
    send_message(keeper, thread_id)

    keeper.client.delete("/account")

    assert other_keeper.client.get("/inbox/threads").json["threads"] == []
    assert send_message(other_keeper, thread_id).status_code == 404


def test_pending_transfer_from_a_deleted_account_cannot_be_accepted(keeper, other_keeper):
    transfer_id = start_transfer(keeper, add_koi(keeper).id, other_keeper.email).json["id"]

    keeper.client.delete("/account")
    accept_transfer(other_keeper, transfer_id)

    assert list_records(other_keeper, "koi") == []


def test_pending_transfer_to_a_deleted_account_releases_the_koi(keeper, other_keeper):
    start_transfer(other_keeper, add_koi(other_keeper).id, keeper.email)

    keeper.client.delete("/account")

    assert get_koi_status(other_keeper) == "active"


def test_transferred_koi_keeps_its_records_when_the_sender_is_purged(
    keeper, other_keeper, run_purge
):
    mother = add_koi(keeper, sex="f")
    koi = add_koi(keeper, length_cm=42, mother_id=mother.id)
    add_koi_photo(keeper, koi)
    transfer_koi(keeper, koi.id, other_keeper)
    expected_records = pull_records(other_keeper)

    keeper.client.delete("/account")
    run_purge()

    assert pull_records(other_keeper) == expected_records


def test_transferred_koi_keeps_its_photo_when_the_sender_is_purged(keeper, other_keeper, run_purge):
    koi = add_koi(keeper)
    add_koi_photo(keeper, koi)
    transfer_koi(keeper, koi.id, other_keeper)

    keeper.client.delete("/account")
    run_purge()

    [photo] = list_records(other_keeper, "photo")
    assert other_keeper.client.get(photo["url"]).status_code == 200
