from pathlib import Path

import pytest

from ikemori.shop import service

CATALOGUE = (Path(__file__).parent / "catalogue.csv").read_text(encoding="utf-8")
HEADER = "name,category,url,price,currency\n"


@pytest.fixture
def import_catalogue(app, tmp_path):
    def import_catalogue(text, encoding="utf-8"):
        path = tmp_path / "catalogue.csv"
        path.write_text(text, encoding=encoding)
        return app.test_cli_runner().invoke(args=["shop", "import", str(path)])

    return import_catalogue


def list_values(client, field_name, query=""):
    return [product[field_name] for product in client.get(f"/products?{query}").json["products"]]


def test_catalogue_starts_empty(client):
    assert client.get("/products").json == {"products": [], "nextCursor": None}


def test_import_stores_prices_in_file_order(import_catalogue, client):
    import_catalogue(CATALOGUE)

    assert list_values(client, "price") == [3495, 1250, 125000, None]


def test_category_filters_products(import_catalogue, client):
    import_catalogue(CATALOGUE)

    assert list_values(client, "name", "category=testKits") == ["Nitrite drop test"]


def test_cursor_continues_the_list(import_catalogue, client, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 3)
    import_catalogue(CATALOGUE)

    cursor = client.get("/products").json["nextCursor"]

    assert list_values(client, "name", f"cursor={cursor}") == ["Pond salt"]


def test_second_import_replaces_the_catalogue(import_catalogue, client):
    import_catalogue(CATALOGUE)

    import_catalogue(HEADER + "Net,equipment,https://shop.example/net,,")

    assert list_values(client, "name") == ["Net"]


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
def test_import_reads_a_spreadsheet_export(import_catalogue, client, encoding):
    rows = [
        "Price list;;;;",
        "Name;Category;URL;Price;Currency",
        ";;;;",
        "Måler;Test kits;https://shop.example/meter;€ 1.250,50;eur",
    ]

    import_catalogue("\r\n".join(rows), encoding)

    (product,) = client.get("/products").json["products"]
    assert (product["name"], product["category"], product["price"]) == ("Måler", "testKits", 125050)


def test_import_keeps_heavily_accented_text(import_catalogue, client):
    import_catalogue(CATALOGUE.replace("Wheatgerm pellets 5 kg", "Vuë Tâgé-Giçlélô"))

    assert list_values(client, "name")[0] == "Vuë Tâgé-Giçlélô"


def test_legacy_encoding_is_refused_with_the_fix(import_catalogue):
    assert "Save it as CSV UTF-8" in import_catalogue(CATALOGUE, "cp1252").output


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        (",food,https://shop.example/a,,", "line 2: name is empty"),
        ("Net,toys,https://shop.example/a,,", "line 2: category"),
        ("Net,food,javascript:void(0),,", "line 2: url"),
        ("Net,food,https://shop.example/a,cheap,EUR", "line 2: price must be an amount"),
        ("Net,food,https://shop.example/a,5,", "line 2: currency is empty"),
        ("Net,food,https://shop.example/a,12,50,EUR", "line 2: expected 5 cells, got 6"),
    ],
)
def test_faulty_row_is_named(import_catalogue, row, expected_message):
    result = import_catalogue(HEADER + row)

    assert result.exit_code == 1
    assert expected_message in result.output


@pytest.mark.parametrize("text", ["", "a,b\n1,2", HEADER + "Net,toys,https://shop.example/a,,"])
def test_faulty_file_keeps_the_catalogue(import_catalogue, client, text):
    import_catalogue(CATALOGUE)

    import_catalogue(text)

    assert len(list_values(client, "name")) == 4
