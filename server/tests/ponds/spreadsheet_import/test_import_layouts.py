from datetime import date, datetime, time

import pytest

from tests.support.spreadsheets import build_xlsx

EXPECTED_TEST = {
    "takenAt": "2025-06-16T12:00:00Z",
    "tempC": 18.5,
    "pH": 7.4,
    "ammoniaMgL": 0.25,
    "nitriteMgL": 0.1,
    "nitrateMgL": 20,
    "khDh": 6,
    "ghDh": 9,
    "note": "clear",
}
ENGLISH_HEADER = "Date,Temperature,pH,Ammonia,Nitrite,Nitrate,KH,GH,Notes"
DATA_ROW = "2025-06-16,18.5,7.4,0.25,0.1,20,6,9,clear"
LOG = f"{ENGLISH_HEADER}\n{DATA_ROW}\n"


@pytest.mark.parametrize(
    "header",
    [
        ENGLISH_HEADER,
        "Dato,Vanntemperatur,pH-verdi,Ammoniakk,Nitritt,Nitrat,Karbonathardhet,Totalhardhet,Merknad",
        "Datum,Wassertemperatur,pH-Wert,Ammonium,Nitrit,Nitrat,Karbonathärte,Gesamthärte,Bemerkung",
        "Datum,Temperatuur,Zuurgraad,Ammoniak,Nitriet,Nitraat,Carbonaathardheid,Hardheid,Opmerking",
        "日付,水温(℃),ｐＨ,アンモニア,亜硝酸塩,硝酸塩,炭酸塩硬度,総硬度,備考",
        "DATE,Temp °C,PH,NH₃/NH₄⁺,NO2 (ppm),NO3 mg/l,dKH,°dGH,comment",
        "takenAt,tempC,pH,ammoniaMgL,nitriteMgL,nitrateMgL,khDh,ghDh,note",
        "Taken At,Temp C,P H,Ammonia Mg L,Nitrite Mg L,Nitrate Mg L,D Kh,D Gh,Note",
    ],
)
def test_headers_are_recognized(preview_import, header):
    assert preview_import(f"{header}\n{DATA_ROW}")["waterTests"] == [EXPECTED_TEST]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(LOG.replace(",", ";").replace(".", ","), id="semicolons and decimal commas"),
        pytest.param(LOG.replace(",", "\t"), id="tabs"),
        pytest.param(LOG.replace(",", ", "), id="space after the delimiter"),
        pytest.param(LOG.replace("\n", "\r"), id="CR line ends"),
        pytest.param(LOG.replace("\n", ",\n"), id="trailing delimiter"),
        pytest.param(f"{ENGLISH_HEADER}\n{DATA_ROW},", id="trailing delimiter on data only"),
        pytest.param(f"sep=;\n{LOG.replace(',', ';')}", id="delimiter hint"),
        pytest.param(f"pH and KH log, garden\nExported,2025-07-01\n\n{LOG}", id="title"),
        pytest.param(f"Volume,12000\n{LOG}", id="details above the header"),
        pytest.param(f"{ENGLISH_HEADER}\n\n,,,\n  \n{DATA_ROW}\n\n", id="empty rows"),
        pytest.param(f"{LOG}{ENGLISH_HEADER}\n", id="repeated header"),
    ],
)
def test_layout_does_not_change_the_result(preview_import, content):
    result = preview_import(content)

    assert (result["waterTests"], result["rowErrors"]) == ([EXPECTED_TEST], [])


@pytest.mark.parametrize(
    ("encoding", "header", "note"),
    [
        ("utf-8-sig", "Date;Temp (°F);Note", "grün 緑"),
        ("utf-16", "Date;Temp (°F);Note", "grün 緑"),
        ("cp1252", "Date;Temp (°F);Note", "clear"),
        ("cp1252", "Datum;Temperatur (°F);Bemerkung", "Wasser grün, Fütterung"),
        ("cp1252", "Dato;Temperatur (°F);Merknad", "Grønt vann på lørdag"),
        ("cp932", "日付;水温(°F);備考", "水換えをした"),
    ],
)
def test_excel_encodings_are_decoded(preview_import, encoding, header, note):
    [test] = preview_import(f"{header}\r\n2025-06-16;68;{note}\r\n".encode(encoding))["waterTests"]

    assert (test["tempC"], test["note"]) == (20, note)


@pytest.mark.parametrize(
    ("language", "encoding", "note"),
    [
        ("no", "cp1252", "Blåbær"),
        ("nl", "cp1252", "één keer"),
        ("de", "cp1252", "Ä"),
        ("nl", "utf-8", "€5"),
        ("ja", "utf-8", "薬浴"),
        ("ja", "cp932", "塩0.5%"),
    ],
)
def test_short_file_is_decoded_by_language_of_account(
    keeper, preview_import, language, encoding, note
):
    keeper.client.patch("/profile", json={"language": language})

    [test] = preview_import(f"Date,pH,Note\r\n2025-06-16,7.5,{note}\r\n".encode(encoding))[
        "waterTests"
    ]

    assert test["note"] == note


@pytest.mark.parametrize(
    ("header", "cell", "field", "expected"),
    [
        ("Temp (°F)", "68", "tempC", 20),
        ("temp_f", "41", "tempC", 5),
        ("Temperature", "68 °F", "tempC", 20),
        ("KH (ppm)", "107.088", "khDh", 6),
        ("GH mg/L CaCO3", "178.48", "ghDh", 10),
        ("Alkalinity (meq/L)", "2", "khDh", 5.608),
        ("Nitrite (ppm)", "0.25", "nitriteMgL", 0.25),
        ("Nitrite (ppb)", "40", "nitriteMgL", 0.04),
        ("NO3-N (mg/l)", "10", "nitrateMgL", 44.2664),
    ],
)
def test_units_are_converted(preview_import, header, cell, field, expected):
    assert preview_import(f"Date,{header}\n2025-06-16,{cell}")["waterTests"][0][field] == expected


def test_unit_row_below_the_header_sets_the_units(preview_import):
    result = preview_import("Date,Temp\n,°F\n2025-06-16,41")

    assert (result["waterTests"][0]["tempC"], result["rowErrors"]) == (5, [])


def test_air_temperature_is_not_taken_for_water_temperature(preview_import):
    assert (
        preview_import("Date,Air temp,Water temp\n2025-06-16,28,18")["waterTests"][0]["tempC"] == 18
    )


def test_columns_are_described(preview_import):
    assert preview_import("Date,Temp °F,Weather\n2025-06-16,68,sun")["columns"][1:] == [
        {
            "index": 1,
            "header": "Temp °F",
            "sample": "68",
            "field": "tempC",
            "unit": "fahrenheit",
            "unitChoices": ["celsius", "fahrenheit"],
        },
        {
            "index": 2,
            "header": "Weather",
            "sample": "sun",
            "field": None,
            "unit": None,
            "unitChoices": [],
        },
    ]


def test_column_mapping_overrides_detection(preview_import):
    content = "Date,pH,Probe\n2025-06-16,7,7.42"

    assert preview_import(content, columnMapping={"pH": 2})["waterTests"][0]["pH"] == 7.42


def test_column_mapping_leaves_a_field_out(preview_import):
    assert preview_import(LOG, columnMapping={"khDh": None})["waterTests"][0]["khDh"] is None


def test_file_without_a_header_keeps_its_first_row(preview_import):
    result = preview_import("2025-06-16;7,4\n2025-06-17;7,6", columnMapping={"takenAt": 0, "pH": 1})

    assert [test["pH"] for test in result["waterTests"]] == [7.4, 7.6]


def test_xlsx_dates_times_and_numbers_are_read(preview_import):
    rows = [
        ["Garden pond"],
        [],
        ["Date", "Time", "pH"],
        [date(2025, 6, 16), None, 7.4],
        [date(2025, 6, 17), time(8, 30), 8],
        [datetime.fromisoformat("2025-06-18T19:05"), None, "7,6"],
    ]

    tests = preview_import(build_xlsx(Log=rows))["waterTests"]

    assert [(test["takenAt"], test["pH"]) for test in tests] == [
        ("2025-06-16T12:00:00Z", 7.4),
        ("2025-06-17T08:30:00Z", 8),
        ("2025-06-18T19:05:00Z", 7.6),
    ]


def test_xlsx_sheet_with_water_headers_is_chosen(preview_import):
    result = preview_import(
        build_xlsx(Cover=[["My koi"]], Log=[["Date", "pH"], ["2025-06-16", 7.4]])
    )

    assert (result["sheetNames"], result["sheetIndex"]) == (["Cover", "Log"], 1)


def test_sheet_index_selects_another_sheet(preview_import):
    content = build_xlsx(
        Old=[["Date", "pH"], ["2024-06-16", 7]], New=[["Date", "pH"], ["2025-06-16", 8]]
    )

    assert preview_import(content, sheetIndex=1)["waterTests"][0]["pH"] == 8
