import json

import pytest

from ikemori.devices.protocol import ChannelConfig, CommandRefusal, Configure
from ikemori.devices.shelly_adapter import ShellyAdapter

METERED_SWITCH = {"id": 0, "output": True, "apower": 61.5, "temperature": {"tC": 38.0}}


@pytest.fixture
def adapter():
    return ShellyAdapter(lambda _frame: None, "pump")


def parse_notification(adapter, params, method="NotifyFullStatus"):
    report = adapter.parse_frame(json.dumps({"src": "shelly", "method": method, "params": params}))
    return report and report.model_dump(exclude_unset=True)


def test_metered_switch_reports_power_but_not_its_own_temperature(adapter):
    report = parse_notification(adapter, {"ts": 0.9, "switch:0": METERED_SWITCH})

    assert report == {"channels": {"pump": {"isOn": True, "powerW": 61.5}}}


def test_unmetered_switch_has_unknown_power(adapter):
    report = parse_notification(adapter, {"switch:0": {"id": 0, "output": False}})

    assert report == {"channels": {"pump": {"isOn": False, "powerW": None}}}


def test_room_sensor_is_not_water_temperature(adapter):
    assert parse_notification(adapter, {"temperature:0": {"tC": 24.5}}) == {"channels": {}}


@pytest.mark.parametrize("temp_c", [12.5, None])
def test_add_on_probe_is_water_temperature(adapter, temp_c):
    report = parse_notification(adapter, {"temperature:100": {"id": 100, "tC": temp_c}})

    assert report["tempC"] == temp_c


def test_partial_status_keeps_other_values(adapter):
    parse_notification(adapter, {"switch:0": METERED_SWITCH, "temperature:100": {"tC": 12.5}})

    report = parse_notification(adapter, {"switch:0": {"id": 0, "apower": 3}}, "NotifyStatus")

    assert report == {"tempC": 12.5, "channels": {"pump": {"isOn": True, "powerW": 3}}}


def test_energy_counter_notification_keeps_output_and_power(adapter):
    parse_notification(adapter, {"switch:0": METERED_SWITCH})
    counter = {"id": 0, "aenergy": {"total": 12.5}}

    report = parse_notification(adapter, {"switch:0": counter}, "NotifyStatus")

    assert report == {"channels": {"pump": {"isOn": True, "powerW": 61.5}}}


def test_unrelated_notification_is_ignored(adapter):
    assert parse_notification(adapter, {"wifi": {"rssi": -60}}, "NotifyStatus") is None


def test_error_reply_is_a_refusal(adapter):
    adapter.request_status()

    event = adapter.parse_frame('{"id": 1, "error": {"code": 401, "message": "{}"}}')

    assert event == CommandRefusal("pump", "Shelly.GetStatus failed with 401")


def test_plug_that_switches_itself_on_is_not_confirmed(adapter):
    adapter.send_configuration(Configure(channels={"pump": ChannelConfig(fallback="on")}))
    config = {"initial_state": "on", "auto_on": True, "auto_off": False, "auto_off_delay": 60}

    assert adapter.parse_frame(json.dumps({"id": 2, "result": config})).channels == {}


@pytest.mark.parametrize(
    "frame", ["", "[]", '{"method": "NotifyStatus", "params": {"switch:0": {"output": "on"}}}']
)
def test_malformed_frame_raises_value_error(adapter, frame):
    with pytest.raises(ValueError, match="validation error"):
        adapter.parse_frame(frame)
