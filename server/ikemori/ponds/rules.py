"""Rules of pond records that involve more than one field."""

from ikemori.core.errors import ApiError
from ikemori.ponds.models import WaterTest

WATER_VALUE_COLUMNS = (
    "temp_c",
    "ph",
    "ammonia_mg_l",
    "nitrite_mg_l",
    "nitrate_mg_l",
    "kh_dh",
    "gh_dh",
)


def check_water_test(test: WaterTest) -> None:
    if all(getattr(test, column) is None for column in WATER_VALUE_COLUMNS):
        raise ApiError(422, "waterTestEmpty", "A water test needs at least one value")
