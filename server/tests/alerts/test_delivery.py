from datetime import timedelta
from typing import get_args
from unittest.mock import Mock

import pytest

from dev.push import list_pushes
from ikemori.alerts.delivery import deliver_due_alerts
from ikemori.alerts.models import AlertCause
from ikemori.alerts.service import AlertCondition, update_alerts
from ikemori.core.database import db_session, get_current_time
from tests.support.records import add_pond


def raise_alert(keeper, cause="tempHigh"):
    pond = add_pond(keeper)
    with keeper.app.app_context():
        condition = AlertCondition(cause, pond.id, "Pump", is_active=True, value=29.5)
        update_alerts(pond, [condition], get_current_time())
        db_session.commit()
    return keeper.client.get("/alerts").json["alerts"][0]["id"]


def deliver_alerts(keeper):
    with keeper.app.app_context():
        deliver_due_alerts()
        return list_pushes(keeper.id)


def test_push_is_in_keeper_language_and_links_to_alert(create_keeper):
    keeper = create_keeper(language="de")
    alert_id = raise_alert(keeper)

    [push] = deliver_alerts(keeper)

    assert (push["title"], push["link"]) == ("Garden: Wasser zu warm", f"alerts/{alert_id}")
    assert "29,5 °C" in push["body"]


def test_push_uses_keeper_temperature_unit(create_keeper):
    keeper = create_keeper(temperature_unit="fahrenheit")
    raise_alert(keeper)

    assert "85.1 °F" in deliver_alerts(keeper)[0]["body"]


@pytest.mark.parametrize("cause", get_args(AlertCause))
def test_every_cause_has_a_message(keeper, cause):
    raise_alert(keeper, cause)

    assert deliver_alerts(keeper)[0]["title"].startswith("Garden: ")


def test_delivered_alert_is_not_sent_again(keeper, time_machine):
    raise_alert(keeper)
    deliver_alerts(keeper)
    time_machine.move_to(get_current_time() + timedelta(minutes=2))

    assert len(deliver_alerts(keeper)) == 1


@pytest.fixture
def undelivered_alert_id(keeper, services, monkeypatch, time_machine):
    """An alert whose first delivery failed, and whose retry is due."""
    alert_id = raise_alert(keeper)
    with monkeypatch.context() as patch:
        patch.setattr(services.push_sender, "send", Mock(side_effect=OSError("SMTP is down")))
        assert deliver_alerts(keeper) == []
    time_machine.move_to(get_current_time() + timedelta(minutes=2))
    return alert_id


@pytest.mark.usefixtures("undelivered_alert_id")
def test_failed_delivery_is_retried(keeper):
    assert len(deliver_alerts(keeper)) == 1


def test_acknowledged_alert_is_not_retried(keeper, undelivered_alert_id):
    keeper.client.post(f"/alerts/{undelivered_alert_id}/acknowledge")

    assert deliver_alerts(keeper) == []


def test_acknowledge_records_time(keeper):
    keeper.client.post(f"/alerts/{raise_alert(keeper)}/acknowledge")

    assert keeper.client.get("/alerts").json["alerts"][0]["ackAt"] is not None


def test_other_keeper_cannot_acknowledge(keeper, other_keeper):
    response = other_keeper.client.post(f"/alerts/{raise_alert(keeper)}/acknowledge")

    assert response.status_code == 404
