"""The simulator against gunicorn, over real sockets."""

import signal
from contextlib import ExitStack, closing, contextmanager, suppress
from datetime import timedelta

import httpx
import pytest
import time_machine
from sqlalchemy import select
from websocket import (
    WebSocketBadStatusException,
    WebSocketConnectionClosedException,
    create_connection,
)

from dev.simulator.connection import SimulatedConnection
from dev.simulator.controller import ControllerFirmware
from dev.simulator.hardware import SimulatedPond
from dev.simulator.shelly import ShellyFirmware
from ikemori.core.database import db_session
from ikemori.devices.pairing import release_pond_devices
from ikemori.ponds.models import Pond
from tests.support.equipment import provision_controller
from tests.support.live_server import connect_socket, run_gunicorn
from tests.support.network import wait_until
from tests.support.records import add_pond

REPORT = '{"type": "report", "channels": {}}'


@pytest.fixture(autouse=True)
def unpair_gateways(app):
    """Unpair under the pond lock, or emptying the tables can deadlock with a closing session."""
    yield
    with app.app_context():
        release_pond_devices(db_session.scalars(select(Pond.id)).all())
        db_session.commit()


def pair_controller(keeper, channel):
    credentials = provision_controller(keeper.app, [channel])
    path = f"/ponds/{add_pond(keeper).id}/controllers"
    keeper.client.post(path, json={"code": credentials.pairing_code})
    return credentials.secret


def add_plug(keeper, channel, pond_id):
    response = keeper.client.post(f"/ponds/{pond_id}/plugs", json={"channel": channel})
    return response.json["url"].rsplit("/", 1)[-1]


def get_device(keeper, channel):
    devices = keeper.client.get("/equipment").json["ponds"][0]["devices"]
    return next(device for device in devices if device["channel"] == channel)


def open_controller_socket(base_url, secret):
    url = f"{base_url.replace('http', 'ws')}/controller"
    return closing(create_connection(url, 20, header={"Authorization": f"Bearer {secret}"}))


@contextmanager
def run_device(keeper, firmware, base_url, secret):
    connection = SimulatedConnection(firmware, base_url, secret)
    connection.start()
    try:
        [channel] = firmware.relays
        wait_until(lambda: get_device(keeper, channel)["reason"] != "notReady")
        yield firmware.relays[channel]
    finally:
        connection.stop()
        connection.join()


def run_controller(keeper, channel, base_url, pond=None):
    firmware = ControllerFirmware(pond or SimulatedPond(), [channel])
    return run_device(keeper, firmware, base_url, pair_controller(keeper, channel))


def switch_light_on(keeper):
    path = f"/devices/{get_device(keeper, 'light')['id']}/mode"
    return keeper.client.put(path, json={"mode": "on"})


def test_command_crosses_to_device_on_another_worker(keeper, settings, live_server_url):
    with run_controller(keeper, "light", live_server_url), run_gunicorn(settings) as other_url:
        httpx.put(
            f"{other_url}/devices/{get_device(keeper, 'light')['id']}/mode",
            json={"mode": "on"},
            headers={"Authorization": f"Bearer {keeper.token}"},
            timeout=30,
        ).raise_for_status()

        assert wait_until(lambda: get_device(keeper, "light")["isOn"])


def test_plug_is_switched_over_its_outbound_socket(keeper, live_server_url):
    secret = add_plug(keeper, "light", add_pond(keeper).id)

    with run_device(keeper, ShellyFirmware(SimulatedPond(), "light"), live_server_url, secret):
        switch_light_on(keeper)

        assert wait_until(lambda: get_device(keeper, "light")["isOn"])


def test_confirmed_state_reaches_app_socket(keeper, live_server_url):
    with (
        run_controller(keeper, "light", live_server_url),
        connect_socket(live_server_url, keeper.token) as socket,
    ):
        switch_light_on(keeper)

        assert wait_until(
            lambda: any(
                name == "equipmentChanged" and payload["equipment"]["devices"][0]["isOn"]
                for name, payload in socket.events
            )
        )


def test_unpaired_secret_is_refused(app, live_server_url):
    with pytest.raises(WebSocketBadStatusException, match="403"):
        open_controller_socket(live_server_url, provision_controller(app).secret)


@pytest.mark.parametrize(
    "frames",
    [["{"], ['{"type": "report", "tempC": NaN, "channels": {}}'], ["x" * 20_000], [REPORT] * 5000],
    ids=["truncated", "nan", "oversized", "flood"],
)
def test_bad_device_loses_only_its_own_connection(keeper, other_keeper, live_server_url, frames):
    with run_controller(keeper, "light", live_server_url):
        secret = pair_controller(other_keeper, "pump")
        with (
            open_controller_socket(live_server_url, secret) as socket,
            suppress(WebSocketConnectionClosedException, ConnectionError),
        ):
            for frame in frames:
                socket.send(frame)
            # A connection that stays open ends this loop with a timeout error.
            while socket.recv():
                pass

        assert switch_light_on(keeper).status_code == 200


@pytest.mark.parametrize("kill_signal", [signal.SIGTERM, signal.SIGKILL])
def test_valve_closes_at_expiry_after_server_is_gone(
    keeper, settings, live_server_url, kill_signal
):
    with run_controller(keeper, "light", live_server_url, SimulatedPond(level_pct=85)):
        pond_id = keeper.client.get("/equipment").json["ponds"][0]["pondId"]
        firmware = ShellyFirmware(SimulatedPond(), "topup")
        with ExitStack() as device_stack:
            with run_gunicorn(settings, kill_signal=kill_signal) as base_url:
                secret = add_plug(keeper, "topup", pond_id)
                valve = device_stack.enter_context(run_device(keeper, firmware, base_url, secret))
                path = f"/devices/{get_device(keeper, 'topup')['id']}"
                keeper.client.patch(path, json={"litresPerMinute": 10})
                keeper.client.put(f"{path}/mode", json={"mode": "auto"})
                wait_until(lambda: valve.is_on)
            assert valve.is_on

            with time_machine.travel(timedelta(minutes=15)):
                assert wait_until(lambda: not valve.is_on)
