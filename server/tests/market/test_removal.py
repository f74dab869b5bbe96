from tests.support.market import add_koi, add_listing


def test_removal_also_withdraws_a_later_listing_of_the_koi(app, keeper, client):
    koi = add_koi(keeper)
    reported_id = add_listing(keeper, koi)
    keeper.client.post(f"/listings/{reported_id}/close", json={"status": "withdrawn"})
    add_listing(keeper, koi)

    app.test_cli_runner().invoke(args=["listings", "remove", reported_id])

    assert client.get("/listings").json["listings"] == []
