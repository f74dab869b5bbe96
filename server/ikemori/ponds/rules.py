"""Rules of pond records that involve more than one field."""

from ikemori.core.errors import ApiError
from ikemori.ponds.models import WaterTest
from ikemori.ponds.water_rules import PARAMETER_COLUMNS


def check_water_test(test: WaterTest) -> None:
    if all(getattr(test, column) is None for column in PARAMETER_COLUMNS.values()):
        raise ApiError(422, "waterTestEmpty", "A water test needs at least one value")
