from datetime import UTC, datetime

import pytest

from tests.support.equipment import PondRig

# Wednesday, 12:00 in the pond's time zone.
START = datetime(2027, 6, 2, 10, tzinfo=UTC)


@pytest.fixture
def rig(keeper, time_machine):
    time_machine.move_to(START, tick=False)
    rig = PondRig(keeper, time_machine)
    yield rig
    rig.subscription.close()


@pytest.fixture
def controller(rig):
    return rig.add_controller()
