from datetime import UTC, datetime

import pytest

from tests.support.market import add_listing


def put_storefront(keeper, slug):
    return keeper.client.put("/storefront", json={"slug": slug, "displayName": "Garden Koi"})


def test_storefront_is_found_under_its_new_slug(keeper, client):
    add_listing(keeper)

    put_storefront(keeper, "garden-koi")

    storefront = client.get("/storefronts/garden-koi").json
    assert (storefront["listingCount"], storefront["shareUrl"]) == (
        1,
        "https://ikemori.test/s/garden-koi",
    )


def test_slug_of_another_seller_is_refused(keeper, other_keeper):
    put_storefront(other_keeper, "garden-koi")

    assert put_storefront(keeper, "garden-koi").json["code"] == "slugTaken"


@pytest.mark.parametrize("slug", ["ab", "Garden", "a/b", "-koi", "koi\n", "x" * 41])
def test_malformed_slug_answers_422(keeper, slug):
    assert put_storefront(keeper, slug).status_code == 422


def test_deleted_account_has_no_storefront(create_keeper, client):
    create_keeper(storefront_slug="garden-koi", deleted_at=datetime.now(UTC))

    assert client.get("/storefronts/garden-koi").status_code == 404
