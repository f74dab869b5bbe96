from datetime import date

import pytest

from ikemori.koi.models import Measurement
from ikemori.koi.varieties import VARIETY_NAMES
from ikemori.market import search
from tests.support.market import add_listing
from tests.support.records import add_koi, add_koi_photo


def test_listing_page_has_a_link_preview(keeper, client):
    koi = add_koi(keeper, length_cm=52)
    photo_id = add_koi_photo(keeper, koi)
    listing_id = add_listing(keeper, koi, photoIds=[photo_id])

    html = client.get(f"/l/{listing_id}").text

    assert 'og:title" content="Kohaku, 52 cm · €890"' in html
    assert (
        f'og:image" content="https://ikemori.test/listings/{listing_id}/photos/{photo_id}' in html
    )


def test_listing_page_links_into_the_app(keeper, client):
    listing_id = add_listing(keeper)

    assert f'href="ikemori://listings/{listing_id}"' in client.get(f"/l/{listing_id}").text


def test_listing_page_plots_growth(keeper, client):
    koi = add_koi(keeper, length_cm=52)
    keeper.add_record(Measurement(koi_id=koi.id, date=date(2025, 6, 1), length_cm=40))

    html = client.get(f"/l/{add_listing(keeper, koi)}").text

    assert '<polyline points="0.0,100.0 300.0,0.0 "/>' in html


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("de", "Niederlande"), ("nb", "Til salgs"), ("nl", "Te koop"), ("ja", "オランダ")],
)
def test_listing_page_follows_the_browser_language(keeper, client, language, expected_text):
    response = client.get(f"/l/{add_listing(keeper)}", headers={"Accept-Language": language})

    assert expected_text in response.text


@pytest.mark.parametrize("path", ["/l/{id}", "/s/garden-koi"])
def test_markup_in_names_stays_text(create_keeper, client, path):
    markup = '"><b>{x}'
    seller = create_keeper(display_name=markup, storefront_slug="garden-koi")
    koi = add_koi(seller, name=markup, breeder=markup)

    html = client.get(
        path.format(id=add_listing(seller, koi, town=markup, description=markup))
    ).text

    assert "&lt;b&gt;{x}" in html
    assert "<b>" not in html


@pytest.mark.parametrize(
    "path", ["/l/00000000-0000-4000-8000-000000000000", "/l/abc", "/s/nobody", "/s/%00"]
)
def test_unknown_address_shows_a_404_page(client, path):
    response = client.get(path)

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_empty_storefront_says_so(create_keeper, client):
    create_keeper(storefront_slug="garden-koi")

    assert "No koi for sale right now" in client.get("/s/garden-koi").text


def test_long_storefront_links_to_its_next_page(create_keeper, client, monkeypatch):
    monkeypatch.setattr(search, "PAGE_SIZE", 1)
    seller = create_keeper(storefront_slug="garden-koi")
    add_listing(seller)
    add_listing(seller)

    assert 'href="/s/garden-koi?cursor=' in client.get("/s/garden-koi").text


def test_every_variety_has_an_illustration(client):
    responses = {variety: client.head(f"/static/koi/{variety}.jpg") for variety in VARIETY_NAMES}

    assert [variety for variety, response in responses.items() if response.status_code != 200] == []
