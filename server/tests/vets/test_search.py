from datetime import date

import pytest

from ikemori.core.database import db_session
from ikemori.vets.import_file import ImportedVet
from ikemori.vets.service import store_vets

KM_PER_LATITUDE_DEGREE = 111.195


def add_vets(app, positions_by_name):
    vets = [
        ImportedVet(name, name, None, None, None, lat, lng, date(2026, 5, 1))
        for name, (lat, lng) in positions_by_name.items()
    ]
    with app.app_context():
        store_vets(vets)
        db_session.commit()


def add_vets_north_of_origin(app, *distances_km):
    add_vets(app, {f"{km} km": (km / KM_PER_LATITUDE_DEGREE, 0) for km in distances_km})


def search_vets(client, **query):
    return client.get("/vets", query_string={"lat": 0, "lng": 0, **query}).json


def get_names(result):
    return [vet["name"] for vet in result["vets"]]


def test_vets_within_50_km_are_listed_nearest_first(app, client):
    add_vets_north_of_origin(app, 49.9, 3, 50.1, 20)

    assert get_names(search_vets(client)) == ["3 km", "20 km", "49.9 km"]


def test_distance_follows_surface(app, client):
    add_vets(app, {"Hamburg": (53.5511, 9.9937)})

    result = search_vets(client, lat=52.3759, lng=9.732, km=200)

    assert result["vets"][0]["distanceKm"] == pytest.approx(131.8, abs=0.2)


def test_order_holds_at_high_latitude(app, client):
    add_vets(app, {"22 km north": (70.2, 20), "15 km east": (70, 20.4)})

    assert get_names(search_vets(client, lat=70, lng=20)) == ["15 km east", "22 km north"]


def test_search_crosses_antimeridian(app, client):
    add_vets(app, {"Taveuni": (-16.8, -179.95)})

    assert get_names(search_vets(client, lat=-16.8, lng=179.95)) == ["Taveuni"]


def test_empty_result_names_distance_to_nearest_vet(app, client):
    add_vets_north_of_origin(app, 80)

    result = search_vets(client)

    assert (result["vets"], result["nearestDistanceKm"]) == ([], pytest.approx(80, abs=0.01))


def test_area_without_data_has_no_nearest_distance(app, client):
    add_vets_north_of_origin(app, 201)

    assert search_vets(client)["nearestDistanceKm"] is None


@pytest.mark.parametrize(("vet_count", "has_more"), [(50, False), (51, True)])
def test_list_ends_after_50_vets(app, client, vet_count, has_more):
    add_vets_north_of_origin(app, *range(vet_count))

    result = search_vets(client, km=100)

    assert (len(result["vets"]), result["hasMore"]) == (50, has_more)


@pytest.mark.parametrize(
    "query", [{"lat": 91}, {"lng": "east"}, {"lat": "NaN"}, {"km": 0}, {"km": 201}]
)
def test_invalid_query_is_refused(client, query):
    assert list(search_vets(client, **query)["details"]["fields"]) == list(query)
