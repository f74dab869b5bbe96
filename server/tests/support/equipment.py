"""Simulated hardware wired to the server's sessions without sockets, on a controlled clock."""

import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import timedelta
from uuid import UUID, uuid4

from dev.simulator.controller import ControllerFirmware
from dev.simulator.hardware import Firmware, SimulatedPond
from dev.simulator.shelly import ShellyFirmware
from ikemori.core.database import db_session, get_current_time
from ikemori.core.errors import NotFoundError
from ikemori.devices import credentials, service
from ikemori.devices.gateway_session import GatewaySession
from ikemori.devices.relay import Disconnect, Envelope
from ikemori.ponds.models import WaterTest
from tests.support.records import add_pond

BARRIER = b"barrier"
EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]


def provision_controller(app, channels=credentials.CONTROLLER_CHANNELS):
    controller = credentials.generate_credentials()
    with app.app_context():
        credentials.provision_controller(controller, channels)
        db_session.commit()
    return controller


@dataclass
class Link:
    id: UUID
    kind: str
    secret: str
    firmware: Firmware
    session: GatewaySession | None = None
    # Every frame that the server sent.
    frames: list[dict] = field(default_factory=list)

    def is_on(self, channel):
        return self.firmware.relays[channel].is_on

    def list_commands(self, channel, state):
        return [
            frame
            for frame in self.frames
            if (frame.get("channel"), frame.get("state")) == (channel, state)
        ]

    def receive_frame(self, frame):
        self.frames.append(json.loads(frame))
        if "silent" not in self.firmware.faults:
            self.firmware.handle_frame(frame)


class PondHarness:
    """One keeper's pond. Each method returns once no frame or relayed message is pending."""

    def __init__(self, keeper, clock):
        self.keeper, self.clock, self.app = keeper, clock, keeper.app
        self.pond = add_pond(keeper, time_zone="Europe/Berlin")
        self.water = SimulatedPond()
        self.links = []
        self._redis = self.app.extensions["redis"]
        self._channel = f"{self.app.extensions['settings'].redis_key_prefix}:harness:{uuid4()}"
        self.subscription = self._redis.pubsub()
        self.subscription.subscribe(self._channel)
        self.subscription.get_message(timeout=10)

    def add_controller(self, *channels, faults=()):
        channels = channels or credentials.CONTROLLER_CHANNELS
        controller = provision_controller(self.app, channels)
        self.send_request(
            "POST", f"/ponds/{self.pond.id}/controllers", code=controller.pairing_code
        )
        firmware = ControllerFirmware(self.water, channels)
        return self._add_link(controller.id, "controller", controller.secret, firmware, faults)

    def add_plug(self, channel, has_probe=False, faults=(), **body):
        address = self.send_request(
            "POST", f"/ponds/{self.pond.id}/plugs", channel=channel, **body
        ).json
        firmware = ShellyFirmware(self.water, channel, has_probe)
        secret = address["url"].rsplit("/", 1)[-1]
        return self._add_link(UUID(address["gatewayId"]), "plug", secret, firmware, faults)

    def connect(self, link):
        with self.app.app_context():
            gateway = credentials.authenticate_gateway(link.kind, link.secret)
            link.session = GatewaySession(gateway, link.receive_frame)
            link.session.open(self._channel)
        link.firmware.outbox.clear()
        link.firmware.handle_connect()
        self.exchange_frames()

    def disconnect(self, link):
        with self.app.app_context(), suppress(NotFoundError):
            link.session.close()
        self.kill_server(link)

    def kill_server(self, link):
        """Drop the connection without letting the server record it."""
        link.session = None
        link.firmware.handle_disconnect()

    def send_request(self, method, path, **body):
        with ThreadPoolExecutor(1) as executor:
            future = executor.submit(self.keeper.client.open, path, method=method, json=body)
            while not future.done():
                self._relay_messages()
                self._deliver_frames()
        self.exchange_frames()
        return future.result()

    def get_equipment(self):
        return self.keeper.client.get("/equipment").json["ponds"][0]

    def get_device(self, channel):
        return next(item for item in self.get_equipment()["devices"] if item["channel"] == channel)

    def set_mode(self, channel, mode, **body):
        return self.send_request(
            "PUT", f"/devices/{self.get_device(channel)['id']}/mode", mode=mode, **body
        )

    def update_device(self, channel, **body):
        return self.send_request("PATCH", f"/devices/{self.get_device(channel)['id']}", **body)

    def start_run(self, channel, **body):
        return self.send_request("POST", f"/devices/{self.get_device(channel)['id']}/runs", **body)

    def add_schedule(self, channel, time, action="on", weekdays=EVERY_DAY, **body):
        path = f"/devices/{self.get_device(channel)['id']}/schedules"
        return self.send_request("POST", path, time=time, action=action, weekdays=weekdays, **body)

    def add_water_test(self, age=timedelta(), **values):
        taken_at = get_current_time() - age
        self.keeper.add_record(WaterTest(pond_id=self.pond.id, taken_at=taken_at, **values))

    def list_alerts(self):
        return self.keeper.client.get("/alerts").json["alerts"]

    def list_alert_causes(self):
        return sorted(alert["cause"] for alert in self.list_alerts())

    def set_water(self, **values):
        """Change the water, and let the next report and the next check see it."""
        vars(self.water).update(values)
        self.advance_time(seconds=10)

    def advance_time(self, step_seconds=30, **duration):
        """Let time pass in steps, each with the hardware's timers and the periodic check."""
        remaining = timedelta(**duration)
        while remaining:
            step = min(remaining, timedelta(seconds=step_seconds))
            remaining -= step
            self.clock.shift(step)
            for link in self.links:
                link.firmware.run_timers()
                if link.session:
                    link.session.poll_plug()
            self.exchange_frames()
            with self.app.app_context():
                service.check_pond(self.pond.id)
            self.exchange_frames()

    def set_time(self, instant):
        """Move the clock to `instant` without simulating the interval, and run one check."""
        self.clock.move_to(instant - timedelta(seconds=1), tick=False)
        self.water.updated_at = instant.timestamp()
        for link in self.links:
            if link.session:
                link.firmware.handle_connect()
        self.advance_time(seconds=1)

    def exchange_frames(self):
        while self._relay_messages() + self._deliver_frames():
            pass

    def _add_link(self, gateway_id, kind, secret, firmware, faults):
        firmware.faults = set(faults)
        link = Link(gateway_id, kind, secret, firmware)
        self.links.append(link)
        self.connect(link)
        return link

    def _relay_messages(self):
        self._redis.publish(self._channel, BARRIER)
        message_count = 0
        while (data := self.subscription.get_message(timeout=10)["data"]) != BARRIER:
            message_count += 1
            envelope = Envelope.model_validate_json(data)
            for link in self.links:
                if link.session and link.session.connection_id == envelope.connection_id:
                    if isinstance(envelope.message, Disconnect):
                        self.disconnect(link)
                    else:
                        link.session.handle_message(envelope.message)
        return message_count

    def _deliver_frames(self):
        frame_count = 0
        for link in self.links:
            messages, link.firmware.outbox = link.firmware.outbox, []
            if link.session and "silent" not in link.firmware.faults:
                frame_count += len(messages)
                for message in messages:
                    with self.app.app_context(), suppress(NotFoundError):
                        link.session.handle_frame(json.dumps(message))
        return frame_count
