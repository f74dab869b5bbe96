"""The work that a connect and a report cause."""

from unittest.mock import Mock

import pytest

from ikemori.core.errors import NotFoundError
from ikemori.devices import gateway_session
from tests.support.statements import record_statements

REPORT = '{"type": "report", "channels": {}}'


def handle_frames(harness, session, *frames):
    with harness.app.app_context():
        for frame in frames:
            session.handle_frame(frame)


def test_reconnect_runs_one_control_pass(harness, controller, monkeypatch):
    control_pond = Mock(wraps=gateway_session.control_pond)
    monkeypatch.setattr(gateway_session, "control_pond", control_pond)
    harness.kill_server(controller)

    harness.connect(controller)

    assert control_pond.call_count == 1


def test_second_report_runs_control_pass_without_readback(harness, controller, monkeypatch):
    harness.disconnect(controller)
    controller.firmware.relays["topup"].is_on = True
    with monkeypatch.context() as patch:
        patch.setattr(controller.firmware, "handle_frame", Mock())
        harness.connect(controller)
    controller.frames.clear()
    harness.clock.shift(10)

    controller.firmware.run_timers()
    harness.exchange_frames()

    assert controller.list_commands("topup", "off")


def test_routine_report_costs_one_statement(harness, controller):
    handle_frames(harness, controller.session, REPORT)
    harness.clock.shift(10)

    with record_statements(harness.app) as statements:
        handle_frames(harness, controller.session, REPORT)

    assert len(statements) == 1


def test_sensor_fault_in_same_second_is_stored(harness, controller):
    faulty_report = '{"type": "report", "tempC": null, "channels": {}}'

    handle_frames(harness, controller.session, REPORT, faulty_report)

    assert harness.get_equipment()["gateways"][0]["reading"]["hasTempFault"]


def test_report_of_replaced_connection_is_refused(harness, controller):
    replaced_session = controller.session
    harness.connect(controller)

    with pytest.raises(NotFoundError):
        handle_frames(harness, replaced_session, REPORT)
