import pytest

from ikemori.market import search
from tests.support.market import add_listing
from tests.support.records import add_koi
from tests.support.statements import record_statements


@pytest.fixture
def market(keeper, create_keeper):
    """Four listings, oldest first: Hana, Sumi, Kin and Yuki."""
    add_listing(keeper, add_koi(keeper, 52, name="Hana", sex="f"), price=89000)
    sumi = add_koi(keeper, 38, name="Sumi", variety="showa", sex="m")
    add_listing(keeper, sumi, price=46000, town="Münster", country="DE")
    kin = add_koi(keeper, 64, name="Kin", variety="chagoi")
    add_listing(keeper, kin, price=50000, currency="JPY", description="100% tame, Tromsø")
    seller = create_keeper(storefront_slug="snow-koi")
    add_listing(seller, add_koi(seller, name="Yuki"), price=46000)


def list_names(client, query):
    return [item["name"] for item in client.get(f"/listings?{query}").json["listings"]]


@pytest.mark.usefixtures("market")
@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("", ["Yuki", "Kin", "Sumi", "Hana"]),
        ("variety=showa", ["Sumi"]),
        ("sex=f", ["Hana"]),
        ("country=DE", ["Sumi"]),
        ("minLengthCm=52", ["Kin", "Hana"]),
        ("maxLengthCm=52", ["Sumi", "Hana"]),
        ("currency=EUR&minPrice=47000", ["Hana"]),
        ("currency=EUR&maxPrice=50000", ["Yuki", "Sumi"]),
        ("storefront=snow-koi", ["Yuki"]),
        ("search=MUNSTER", ["Sumi"]),
        ("search=tromso", ["Kin"]),
        ("search=紅白", ["Yuki", "Hana"]),
        ("search=utrecht hana", ["Hana"]),
        ("search=%25", ["Kin"]),
        ("sort=longest", ["Kin", "Hana", "Sumi", "Yuki"]),
        ("sort=highestPrice&currency=EUR&variety=kohaku", ["Hana", "Yuki"]),
        ("sort=lowestPrice&currency=EUR&variety=kohaku", ["Yuki", "Hana"]),
    ],
)
def test_query_selects_and_orders_listings(client, query, expected_names):
    assert list_names(client, query) == expected_names


@pytest.mark.usefixtures("market")
@pytest.mark.parametrize("sort", search.SORT_ORDERS)
def test_pages_hold_each_listing_once(client, monkeypatch, sort):
    query = {"sort": sort, "currency": "EUR"}
    expected_listings = client.get("/listings", query_string=query).json["listings"]
    monkeypatch.setattr(search, "PAGE_SIZE", 1)

    pages = [client.get("/listings", query_string=query).json]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(client.get("/listings", query_string=query | {"cursor": cursor}).json)

    assert [page["listings"][0] for page in pages] == expected_listings


@pytest.mark.parametrize(
    "query", ["cursor=abc", "minPrice=5", "sort=lowestPrice", "search=%00", "minLengthCm=nan"]
)
def test_invalid_query_answers_422(client, query):
    assert client.get(f"/listings?{query}").status_code == 422


@pytest.mark.usefixtures("market")
def test_page_takes_one_statement(app, client):
    with record_statements(app) as statements:
        client.get("/listings")

    assert len(statements) == 1


def test_country_names_follow_the_language(client):
    assert client.get("/countries?language=no").json["names"]["DE"] == "Tyskland"
