from datetime import UTC, datetime

import pytest

from tests.support.equipment import PondHarness

# Wednesday, 12:00 in the pond's time zone.
START = datetime(2027, 6, 2, 10, tzinfo=UTC)


@pytest.fixture
def harness(keeper, time_machine):
    time_machine.move_to(START, tick=False)
    harness = PondHarness(keeper, time_machine)
    yield harness
    harness.subscription.close()


@pytest.fixture
def controller(harness):
    return harness.add_controller()
