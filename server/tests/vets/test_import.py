import json

import pytest

SQUARE = [[13.39, 52.49], [13.41, 52.49], [13.41, 52.51], [13.39, 52.51], [13.39, 52.49]]
POINT = {"type": "Point", "coordinates": [13.4, 52.5]}


def build_feature(geometry=POINT, **properties):
    return {"type": "Feature", "geometry": geometry, "properties": {"name": "Süd", **properties}}


def build_collection(*features):
    return {"type": "FeatureCollection", "features": features}


def build_overpass_result(*elements, **fields):
    osm3s = {"timestamp_osm_base": "2026-11-03T08:15:00Z"}
    return {"version": 0.6, "osm3s": osm3s, "elements": elements, **fields}


@pytest.fixture
def import_document(app, tmp_path):
    def import_document(document, *options):
        path = tmp_path / "vets.json"
        path.write_bytes(document if isinstance(document, bytes) else json.dumps(document).encode())
        return app.test_cli_runner().invoke(args=["vets", "import", str(path), *options])

    return import_document


def search_berlin(client):
    return client.get("/vets?lat=52.5&lng=13.4").json


@pytest.mark.parametrize(
    "document",
    [
        build_collection(build_feature()),
        build_collection(build_feature({"type": "Point", "coordinates": [13.4, 52.5, 34]})),
        build_collection(build_feature({"type": "Polygon", "coordinates": [SQUARE]})),
        build_collection(build_feature({"type": "MultiPolygon", "coordinates": [[SQUARE]]})),
        build_overpass_result(
            {"type": "node", "id": 1, "lat": 52.5, "lon": 13.4, "tags": {"name": "Süd"}}
        ),
        build_overpass_result(
            {"type": "way", "id": 1, "center": {"lat": 52.5, "lon": 13.4}, "tags": {"name": "Süd"}}
        ),
        json.dumps(build_collection(build_feature()), ensure_ascii=False).encode("utf-8-sig"),
    ],
    ids=["point", "altitude", "polygon", "multipolygon", "node", "way", "byte-order-mark"],
)
def test_each_format_yields_name_and_position(import_document, client, document):
    import_document(document)

    (vet,) = search_berlin(client)["vets"]

    assert (vet["name"], vet["distanceKm"]) == ("Süd", pytest.approx(0, abs=0.001))


@pytest.mark.parametrize(
    ("properties", "field_name", "expected"),
    [
        ({"address": "Weg 1"}, "address", "Weg 1"),
        (
            {"addr:street": "Weg", "addr:housenumber": 1, "addr:city": "Bonn"},
            "address",
            "Weg 1, Bonn",
        ),
        ({"tags": {"contact:phone": "030 23125001"}}, "phone", "030 23125001"),
        ({"phone": "+49 30 23125001; +49 30 23125002"}, "phone", "+49 30 23125001"),
        ({"phone": "n/a"}, "phone", None),
        ({"website": "www.vet.test/koi"}, "website", "https://www.vet.test/koi"),
        ({"website": "http://vet.test"}, "website", "http://vet.test"),
        ({"website": "javascript:alert(1)"}, "website", None),
        ({"name": " Süd\x00\nWest "}, "name", "Süd West"),
    ],
)
def test_details_are_normalized(import_document, client, properties, field_name, expected):
    import_document(build_collection(build_feature(**properties)))

    assert search_berlin(client)["vets"][0][field_name] == expected


@pytest.mark.parametrize(
    "feature",
    [
        build_feature(name=None),
        build_feature(name=" "),
        build_feature(None),
        build_feature(amenity="pub"),
    ],
)
def test_unusable_row_is_skipped_and_counted(import_document, feature):
    result = import_document(build_collection(build_feature(name="Nord"), feature))

    assert result.output == "Imported: 1. Skipped (no name, no position or no vet): 1.\n"


def test_second_import_adds_no_duplicate(import_document, client):
    import_document(build_collection(build_feature()))
    import_document(build_collection(build_feature(), build_feature()))

    assert len(search_berlin(client)["vets"]) == 1


def test_row_with_same_osm_id_is_updated(import_document, client):
    import_document(build_collection({**build_feature(name="Old"), "id": "node/1"}))
    import_document(build_collection({**build_feature(name="New"), "id": "node/1"}))

    assert [vet["name"] for vet in search_berlin(client)["vets"]] == ["New"]


def test_row_numbers_of_two_files_do_not_collide(import_document, client):
    import_document(build_collection({**build_feature(name="Nord"), "id": 1}))
    import_document(build_collection({**build_feature(name="Süd"), "id": 1}))

    assert len(search_berlin(client)["vets"]) == 2


def test_replace_deletes_other_vets(import_document, client):
    import_document(build_collection(build_feature(name="Closed")))
    import_document(build_collection(build_feature(name="Open")), "--replace")

    assert [vet["name"] for vet in search_berlin(client)["vets"]] == ["Open"]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [({}, "2025-02-01"), ({"timestamp": "2026-11-03T08:15:00Z"}, "2026-11-03")],
)
def test_data_date_is_timestamp_or_else_option(import_document, client, fields, expected):
    import_document(build_collection(build_feature()) | fields, "--date=2025-02-01")

    assert search_berlin(client)["dataDate"] == expected


@pytest.mark.parametrize(
    ("document", "expected_message"),
    [
        (b"name,lat,lng", "expected Overpass JSON or GeoJSON"),
        (b'{"features": [', "expected Overpass JSON or GeoJSON"),
        ('{"name": "Süd"}'.encode("cp1252"), "in UTF-8"),
        (build_collection(), "no item"),
        (build_overpass_result(remark="runtime error: Query timed out"), "incomplete result"),
        (
            build_collection(
                build_feature(), build_feature({**POINT, "coordinates": [35.6, 139.7]})
            ),
            "features.1.geometry.Point.coordinates.1: Input should be less than or equal to 90",
        ),
    ],
)
def test_invalid_file_is_refused_with_its_cause(import_document, document, expected_message):
    result = import_document(document)

    assert result.exit_code == 1
    assert expected_message in result.output


def test_invalid_file_replaces_nothing(import_document, client):
    import_document(build_collection(build_feature(name="Nord")))
    out_of_range = build_feature({**POINT, "coordinates": [35.6, 139.7]})

    import_document(build_collection(build_feature(), out_of_range), "--replace")

    assert [vet["name"] for vet in search_berlin(client)["vets"]] == ["Nord"]
