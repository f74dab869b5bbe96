from uuid import uuid4

from tests.support.market import add_listing, put_listing
from tests.support.records import add_koi


def test_operator_removes_a_listing(app, keeper, client):
    app.test_cli_runner().invoke(args=["listings", "remove", add_listing(keeper)])

    assert client.get("/listings").json["listings"] == []


def test_removed_koi_cannot_be_listed_again(app, keeper):
    koi = add_koi(keeper)
    app.test_cli_runner().invoke(args=["listings", "remove", add_listing(keeper, koi)])

    assert put_listing(keeper, koi).json["code"] == "listingRemoved"


def test_removing_an_unknown_listing_names_it(app):
    listing_id = str(uuid4())

    result = app.test_cli_runner().invoke(args=["listings", "remove", listing_id])

    assert (result.exit_code, result.output) == (1, f"Error: Listing {listing_id} does not exist\n")


def test_removal_also_withdraws_a_later_listing_of_the_koi(app, keeper, client):
    koi = add_koi(keeper)
    reported_id = add_listing(keeper, koi)
    keeper.client.post(f"/listings/{reported_id}/close", json={"status": "withdrawn"})
    add_listing(keeper, koi)

    app.test_cli_runner().invoke(args=["listings", "remove", reported_id])

    assert client.get("/listings").json["listings"] == []
