"""The server's side of one gateway connection, apart from its socket."""

import logging
from collections.abc import Callable
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import update

from ikemori.core.database import db_session, get_current_time
from ikemori.core.errors import NotFoundError
from ikemori.core.realtime import emit_event
from ikemori.devices import relay, safety
from ikemori.devices.control import control_pond
from ikemori.devices.controller_adapter import ControllerAdapter
from ikemori.devices.models import Gateway
from ikemori.devices.pond_state import PondState, describe_reading, lock_pond_state
from ikemori.devices.protocol import Command, ConfigReadback, Configure, GatewayAdapter, Report
from ikemori.devices.readings import add_reading
from ikemori.devices.schemas import ReadingReceivedEvent
from ikemori.devices.shelly_adapter import ShellyAdapter

logger = logging.getLogger(__name__)

# A DS18B20 probe reads 85 °C after a reset, and -127 °C when it is disconnected.
PLAUSIBLE_TEMP_C = (-5, 50)
PLAUSIBLE_LEVEL_PCT = (0, 120)
MAX_LEVEL_STEP_PCT = 20
LEVEL_STEP_PERIOD = timedelta(minutes=1)


class GatewaySession:
    """Raises `NotFoundError` once the gateway is removed or has a newer connection."""

    def __init__(self, gateway: Gateway, send_frame: Callable[[str], None]) -> None:
        self.connection_id = uuid4()
        self.gateway_id = gateway.id
        self._pond_id = gateway.pond_id
        self._adapter: GatewayAdapter = (
            ShellyAdapter(send_frame, gateway.channels[0])
            if gateway.kind == "plug"
            else ControllerAdapter(send_frame)
        )
        self._pending_pings: list[relay.Ping] = []
        self._control_inputs: object = None
        self._last_level: tuple[float, datetime] | None = None

    def open(self, worker_channel: str) -> None:
        """Take over from any earlier connection. Nothing that it confirmed still holds."""
        gateway = lock_pond_state(self._pond_id).get_gateway(self.gateway_id)
        relay.send_after_commit(gateway, relay.Disconnect())
        gateway.connection_id, gateway.worker_channel = self.connection_id, worker_channel
        gateway.confirmed_config = {}
        for device in gateway.devices:
            device.commanded_state = device.commanded_at = device.commanded_until = None
        db_session.commit()

    def close(self) -> None:
        state, gateway = self._lock_own_gateway()
        gateway.connection_id = gateway.worker_channel = None
        control_pond(state)
        db_session.commit()

    def poll_plug(self) -> None:
        """A plug is quiet while nothing changes. A controller reports by itself."""
        if isinstance(self._adapter, ShellyAdapter):
            self._adapter.request_status()

    def handle_frame(self, frame: str | bytes) -> None:
        event = self._adapter.parse_frame(frame)
        if isinstance(event, Report):
            self._store_report(event)
        elif isinstance(event, ConfigReadback):
            self._store_readback(event)
        elif event:
            logger.warning("Gateway %s refused a request: %r", self.gateway_id, event)
        while self._pending_pings:
            relay.answer_ping(self._pending_pings.pop())

    def handle_message(self, message: Configure | Command | relay.Ping) -> None:
        if isinstance(message, Configure):
            self._adapter.send_configuration(message)
        elif isinstance(message, relay.Ping):
            self._pending_pings.append(message)
            self._adapter.request_status()
        elif message.expires_at is None:
            self._adapter.send_command(message, None)
        elif (seconds := round((message.expires_at - get_current_time()).total_seconds(), 2)) > 0:
            self._adapter.send_command(message, seconds)

    def _store_report(self, report: Report) -> None:
        now = get_current_time()
        temp_c = _filter_plausible(report.temp_c, PLAUSIBLE_TEMP_C)
        level_pct = self._filter_level(report.level_pct, now)
        values = {
            "last_seen": now,
            "temp_c": temp_c,
            "level_pct": level_pct,
            "outputs": {name: output.model_dump() for name, output in report.channels.items()},
        }
        if "temp_c" in report.model_fields_set and temp_c is None:
            values["temp_fault_at"] = now
        if "level_pct" in report.model_fields_set and level_pct is None:
            values["level_fault_at"] = now
        gateway = db_session.scalar(
            update(Gateway)
            .where(Gateway.id == self.gateway_id, Gateway.connection_id == self.connection_id)
            .values(values)
            .returning(Gateway)
        )
        if gateway is None:
            raise NotFoundError("connection", self.connection_id)
        add_reading(gateway, now)
        db_session.commit()
        self._announce_report(gateway, report)

    def _announce_report(self, gateway: Gateway, report: Report) -> None:
        """Decide at once if the report changes an input that cannot wait for the next check."""
        control_inputs = (
            {
                channel: (output.is_on, safety.is_drawing_no_power(output.is_on, output.power_w))
                for channel, output in report.channels.items()
            },
            gateway.temp_c is None,
            None if gateway.level_pct is None else int(gateway.level_pct),
        )
        if control_inputs != self._control_inputs:
            self._control_inputs = control_inputs
            control_pond(lock_pond_state(self._pond_id))
            db_session.commit()
        else:
            event = ReadingReceivedEvent(
                pond_id=gateway.pond_id, gateway_id=gateway.id, reading=describe_reading(gateway)
            )
            emit_event(gateway.owner_id, event)

    def _filter_level(self, level_pct: float | None, now: datetime) -> float | None:
        level_pct = _filter_plausible(level_pct, PLAUSIBLE_LEVEL_PCT)
        if level_pct is None:
            return None
        last_pct, last_at = self._last_level or (level_pct, now)
        if now - last_at < LEVEL_STEP_PERIOD and abs(level_pct - last_pct) > MAX_LEVEL_STEP_PCT:
            return None
        self._last_level = (level_pct, now)
        return level_pct

    def _store_readback(self, readback: ConfigReadback) -> None:
        state, gateway = self._lock_own_gateway()
        config: dict[str, object] = {
            channel: item.model_dump() for channel, item in readback.channels.items()
        }
        # An unchanged mismatch waits for the next check. Answering it now would loop.
        if config != gateway.confirmed_config:
            gateway.confirmed_config = config
            control_pond(state)
        db_session.commit()

    def _lock_own_gateway(self) -> tuple[PondState, Gateway]:
        state = lock_pond_state(self._pond_id)
        gateway = state.get_gateway(self.gateway_id)
        if gateway.connection_id != self.connection_id:
            raise NotFoundError("connection", self.connection_id)
        return state, gateway


def _filter_plausible(value: float | None, bounds: tuple[float, float]) -> float | None:
    return value if value is not None and bounds[0] <= value <= bounds[1] else None
