"""The server's side of one gateway connection, apart from its socket."""

import logging
from collections.abc import Callable
from datetime import datetime, timedelta
from uuid import uuid4

from ikemori.core.database import db_session, get_current_time
from ikemori.core.errors import NotFoundError
from ikemori.core.realtime import emit_event
from ikemori.devices import relay, safety
from ikemori.devices.admission import hold_database_slot
from ikemori.devices.control import control_pond, send_configuration
from ikemori.devices.controller_adapter import ControllerAdapter
from ikemori.devices.models import Gateway
from ikemori.devices.pond_state import PondState, lock_pond_state
from ikemori.devices.protocol import Command, ConfigReadback, Configure, GatewayAdapter, Report
from ikemori.devices.readings import store_reading
from ikemori.devices.schemas import GatewayReading, ReadingReceivedEvent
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
        self._owner_id = gateway.owner_id
        self._adapter: GatewayAdapter = (
            ShellyAdapter(send_frame, gateway.channels[0])
            if gateway.kind == "plug"
            else ControllerAdapter(send_frame)
        )
        self._pending_pings: list[relay.Ping] = []
        # The control inputs of the latest report, and those that the latest control pass saw.
        self._reported_inputs: object = None
        self._controlled_inputs: object = None
        self._has_readback = False
        self._last_stored: tuple[str, datetime] | None = None
        self._last_level: tuple[float, datetime] | None = None

    @hold_database_slot()
    def open(self, worker_channel: str) -> None:
        """Replace any earlier connection, and discard its confirmed configuration and commands."""
        gateway = lock_pond_state(self._pond_id).get_gateway(self.gateway_id)
        relay.send_after_commit(gateway, relay.Disconnect())
        gateway.connection_id, gateway.worker_channel = self.connection_id, worker_channel
        gateway.confirmed_config = {}
        for device in gateway.devices:
            device.commanded_state = device.commanded_at = device.commanded_until = None
        send_configuration(gateway)
        db_session.commit()

    @hold_database_slot()
    def close(self) -> None:
        state, gateway = self._lock_own_gateway()
        gateway.connection_id = gateway.worker_channel = None
        control_pond(state)
        db_session.commit()

    def poll_plug(self) -> None:
        """Request a plug's status, since it sends only changes. A controller reports on a timer."""
        if isinstance(self._adapter, ShellyAdapter):
            self._adapter.request_status()

    def handle_frame(self, frame: str | bytes) -> None:
        event = self._adapter.parse_frame(frame)
        if isinstance(event, Report):
            self._handle_report(event)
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

    def _handle_report(self, report: Report) -> None:
        now = get_current_time()
        # Each command of a burst is answered with a report, and most of those are identical.
        report_key = (report.model_dump_json(exclude_unset=True), now.replace(microsecond=0))
        if report_key == self._last_stored:
            return
        reading = self._build_reading(report, now)
        # The readback follows the first report, and one control pass serves both.
        is_readback_next = self._last_stored is None and not self._has_readback
        self._reported_inputs = _get_control_inputs(report, reading)
        with hold_database_slot():
            store_reading(self.gateway_id, self.connection_id, reading, report)
            if self._reported_inputs != self._controlled_inputs and not is_readback_next:
                self._run_control_pass(lock_pond_state(self._pond_id))
            else:
                event = ReadingReceivedEvent(
                    pond_id=self._pond_id, gateway_id=self.gateway_id, reading=reading
                )
                emit_event(self._owner_id, event)
        self._last_stored = report_key

    def _build_reading(self, report: Report, now: datetime) -> GatewayReading:
        temp_c = _filter_plausible(report.temp_c, PLAUSIBLE_TEMP_C)
        level_pct = self._filter_level(report.level_pct, now)
        return GatewayReading(
            last_seen=now,
            temp_c=temp_c,
            level_pct=level_pct,
            has_temp_fault="temp_c" in report.model_fields_set and temp_c is None,
            has_level_fault="level_pct" in report.model_fields_set and level_pct is None,
            power_by_channel={
                channel: output.power_w
                for channel, output in report.channels.items()
                if output.power_w is not None
            },
        )

    def _filter_level(self, level_pct: float | None, now: datetime) -> float | None:
        level_pct = _filter_plausible(level_pct, PLAUSIBLE_LEVEL_PCT)
        if level_pct is None:
            return None
        last_pct, last_at = self._last_level or (level_pct, now)
        if now - last_at < LEVEL_STEP_PERIOD and abs(level_pct - last_pct) > MAX_LEVEL_STEP_PCT:
            return None
        self._last_level = (level_pct, now)
        return level_pct

    @hold_database_slot()
    def _store_readback(self, readback: ConfigReadback) -> None:
        state, gateway = self._lock_own_gateway()
        config: dict[str, object] = {
            channel: item.model_dump() for channel, item in readback.channels.items()
        }
        self._has_readback = True
        # An unchanged mismatch waits for the next check. Answering it now would loop.
        if config != gateway.confirmed_config or self._reported_inputs != self._controlled_inputs:
            gateway.confirmed_config = config
            self._run_control_pass(state)

    def _run_control_pass(self, state: PondState) -> None:
        control_pond(state)
        db_session.commit()
        self._controlled_inputs = self._reported_inputs

    def _lock_own_gateway(self) -> tuple[PondState, Gateway]:
        state = lock_pond_state(self._pond_id)
        gateway = state.get_gateway(self.gateway_id)
        if gateway.connection_id != self.connection_id:
            raise NotFoundError("connection", self.connection_id)
        return state, gateway


def _get_control_inputs(report: Report, reading: GatewayReading) -> object:
    """Return the values whose change needs a control pass before the next periodic check."""
    return (
        {
            channel: (output.is_on, safety.is_drawing_no_power(output.is_on, output.power_w))
            for channel, output in report.channels.items()
        },
        reading.temp_c is None,
        None if reading.level_pct is None else int(reading.level_pct),
    )


def _filter_plausible(value: float | None, bounds: tuple[float, float]) -> float | None:
    return value if value is not None and bounds[0] <= value <= bounds[1] else None
