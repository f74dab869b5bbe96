"""The variety table, which the app reads too."""

from typing import Annotated

from pydantic import AfterValidator

from ikemori.core.translations import Language
from ikemori.reference_data import load_table

VARIETY_NAMES: dict[str, str] = {row["id"]: row["name"] for row in load_table("varieties")}
JAPANESE_VARIETY_NAMES: dict[str, str] = {
    row["id"]: row["japaneseName"] for row in load_table("varieties")
}


def get_variety_name(variety_id: str, language: Language) -> str:
    return (JAPANESE_VARIETY_NAMES if language == "ja" else VARIETY_NAMES)[variety_id]


def _check_variety_id(variety_id: str) -> str:
    if variety_id not in VARIETY_NAMES:
        raise ValueError("variety must be an id from varieties.json")
    return variety_id


VarietyId = Annotated[str, AfterValidator(_check_variety_id)]
