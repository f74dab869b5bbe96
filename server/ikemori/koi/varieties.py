"""The variety table, which the app reads too."""

from typing import Annotated

from pydantic import AfterValidator

from ikemori.reference_data import load_table

VARIETY_NAMES: dict[str, str] = {row["id"]: row["name"] for row in load_table("varieties")}


def _check_variety_id(variety_id: str) -> str:
    if variety_id not in VARIETY_NAMES:
        raise ValueError("variety must be an id from varieties.json")
    return variety_id


VarietyId = Annotated[str, AfterValidator(_check_variety_id)]
