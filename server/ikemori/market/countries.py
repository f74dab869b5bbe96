"""Country codes and their names, from the Unicode CLDR."""

from typing import Annotated

from babel import Locale
from pydantic import AfterValidator

from ikemori.core.translations import Language

# CLDR codes that name a grouping or a placeholder instead of a country.
NON_COUNTRY_CODES = {"EU", "EZ", "QO", "UN", "XA", "XB", "ZZ"}
COUNTRY_CODES = set(filter(str.isalpha, map(str, Locale("en").territories))) - NON_COUNTRY_CODES


def _check_country_code(country: str) -> str:
    if country not in COUNTRY_CODES:
        raise ValueError("country must be an ISO 3166-1 alpha-2 code")
    return country


CountryCode = Annotated[str, AfterValidator(_check_country_code)]


def get_country_name(country: str, language: Language) -> str:
    name: str = Locale(language).territories.get(country, country)
    return name


def get_country_names(language: Language) -> dict[str, str]:
    return {country: get_country_name(country, language) for country in sorted(COUNTRY_CODES)}
