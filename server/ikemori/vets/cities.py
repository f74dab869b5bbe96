"""City search by the start of a name."""

import json
import re
from collections.abc import Mapping
from functools import cache
from threading import Lock

from babel import Locale

from ikemori.core.blocking import run_in_subprocess
from ikemori.core.translations import Language
from ikemori.vets.city_index import (
    INDEX_KEY_LENGTH,
    CityIndex,
    CityLine,
    build_city_index,
    fold_name,
)
from ikemori.vets.schemas import CityResponse

MAX_LISTED_CITIES = 8
JAPANESE_SUFFIX_PATTERN = re.compile("(?<=.)[市町村区]$")

_index_lock = Lock()


def search_cities(name: str, language: Language) -> list[CityResponse]:
    """Return exact matches of `name`, then prefix matches, each by descending population."""
    query = fold_name(name)
    lines = _find_cities(query) or _find_cities(JAPANESE_SUFFIX_PATTERN.sub("", query))
    country_names = Locale.parse(language).territories
    return [_describe_city(line, country_names) for line in lines]


def _find_cities(query: str) -> list[CityLine]:
    prefix, exact_name = f"|{query}".encode(), f"|{query}|".encode()
    candidates = get_city_index().get(query[:INDEX_KEY_LENGTH], [])
    matches = [line for line in candidates if prefix in line]
    # The sort is stable, so the population order holds within each rank.
    matches.sort(key=lambda line: (exact_name in line, line.startswith(prefix)), reverse=True)
    return matches[:MAX_LISTED_CITIES]


def _describe_city(line: CityLine, country_names: Mapping[str, str]) -> CityResponse:
    _names, values_json = line.split(b"\t")
    city_id, name, country_code, admin_code, lat, lng = json.loads(values_json)
    country_name = country_names.get(country_code, "")
    # Only in the United States is the GeoNames admin code an abbreviation that people know.
    region = f"{admin_code}, {country_name}" if country_code == "US" else country_name
    return CityResponse(id=city_id, name=name, region=region, lat=lat, lng=lng)


def get_city_index() -> CityIndex:
    # The lock keeps concurrent first searches from each building the index.
    with _index_lock:
        return _load_index()


@cache
def _load_index() -> CityIndex:
    # Parsing the list takes 130 MB, which Python does not return to the operating system.
    return run_in_subprocess(build_city_index)
