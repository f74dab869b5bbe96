import pytest


def search_cities(client, name, **query):
    return client.get("/cities", query_string={"name": name, **query}).json["cities"]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Berlin", "Berlin"),
        (" LONDON ", "London"),
        ("Ｏｓｌｏ", "Oslo"),
        ("Amsterd", "Amsterdam"),
        ("München", "Munich"),
        ("Muenchen", "Munich"),
        ("Den Haag", "The Hague"),
        ("tromso", "Tromsø"),
        ("Giessen", "Gießen"),
        ("東京", "Tokyo"),
        ("小千谷市", "Ojiya"),
        ("渋谷区", "Shibuya"),
    ],
)
def test_best_match_is_first(client, name, expected):
    assert search_cities(client, name)[0]["name"] == expected


def test_namesakes_are_ranked_by_population_with_translated_country(client):
    regions = [city["region"] for city in search_cities(client, "London", language="de")]

    assert regions[:2] == ["Vereinigtes Königreich", "Kanada"]


@pytest.mark.parametrize("name", ["zzzzqq", "|", "%", "🐟", "1"])
def test_unknown_name_finds_nothing(client, name):
    assert search_cities(client, name) == []
