from datetime import date, datetime

import pytest

from ikemori.ponds.models import PondEvent
from tests.support.market import list_records, transfer_koi
from tests.support.records import add_koi, add_pond


@pytest.fixture
def koi(keeper):
    pond = add_pond(keeper, time_zone="Asia/Tokyo")
    return add_koi(keeper, pond_id=pond.id, acquired_on=date(2025, 3, 1))


def add_pond_event(keeper, koi, at, event_type="treatment", text=None):
    instant = datetime.fromisoformat(at)
    keeper.add_record(PondEvent(pond_id=koi.pond_id, at=instant, type=event_type, text=text))


def list_treatments(keeper):
    events = list_records(keeper, "historyEvent")
    return [(event["date"], event["text"]) for event in events if event["type"] == "treatment"]


@pytest.mark.parametrize(
    ("text", "expected_text"), [("Against flukes", "Garden: Against flukes"), (None, "Garden")]
)
def test_treatment_becomes_history_of_the_copy(keeper, other_keeper, koi, text, expected_text):
    add_pond_event(keeper, koi, "2025-03-01T00:30+09:00", text=text)

    transfer_koi(keeper, koi.id, other_keeper)

    assert list_treatments(other_keeper) == [("2025-03-01", expected_text)]


def test_treatment_before_the_stay_is_not_copied(keeper, other_keeper, koi):
    add_pond_event(keeper, koi, "2025-02-28T23:30+09:00")

    transfer_koi(keeper, koi.id, other_keeper)

    assert list_treatments(other_keeper) == []


@pytest.mark.parametrize(("event_type", "expected_count"), [("treatment", 1), ("note", 0)])
def test_preview_counts_only_treatments(keeper, koi, event_type, expected_count):
    add_pond_event(keeper, koi, "2025-06-01T10:00Z", event_type)

    preview = keeper.client.get(f"/koi/{koi.id}/transfer-preview").json

    assert preview["historyEventCount"] == expected_count
