"""The limits on the concurrent work of gateway sockets."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager

from ikemori.devices import admission, sockets
from ikemori.devices.admission import FifoSemaphore, database_slots, handshake_slots
from ikemori.devices.credentials import authenticate_gateway
from ikemori.devices.gateway_session import GatewaySession
from ikemori.devices.pond_state import lock_pond_state
from tests.support.network import wait_until

REPORT = '{"type": "report", "tempC": 23, "channels": {}}'
# More than the engine's pool holds.
SOCKET_COUNT = 25


@contextmanager
def hold_slots(semaphore, slot_count):
    with ExitStack() as stack:
        for _ in range(slot_count):
            semaphore.acquire()
            stack.callback(semaphore.release)
        yield


def run_in_app_context(app, function, *arguments):
    with app.app_context():
        return function(*arguments)


def test_released_slot_goes_to_earliest_waiter():
    semaphore, order = FifoSemaphore(1), []

    def record_acquisition(name):
        with hold_slots(semaphore, 1):
            order.append(name)

    with ThreadPoolExecutor(2) as executor:
        with hold_slots(semaphore, 1):
            executor.submit(record_acquisition, "first")
            wait_until(lambda: semaphore.waiter_count == 1)
            executor.submit(record_acquisition, "second")
            wait_until(lambda: semaphore.waiter_count == 2)
        record_acquisition("third")

    assert order == ["first", "second", "third"]


def test_timed_out_waiter_consumes_no_slot():
    semaphore = FifoSemaphore(1)
    with hold_slots(semaphore, 1):
        assert not semaphore.acquire(timeout_seconds=0)

    assert semaphore.acquire(timeout_seconds=0)


def test_http_request_succeeds_while_sockets_wait_for_database(harness, controller):
    with ThreadPoolExecutor(SOCKET_COUNT) as executor, harness.app.app_context():
        gateway = authenticate_gateway("controller", controller.secret)
        # Every `open` blocks on this lock and keeps its database connection.
        lock_pond_state(harness.pond.id)
        for _ in range(SOCKET_COUNT):
            session = GatewaySession(gateway, controller.receive_frame)
            executor.submit(run_in_app_context, harness.app, session.open, "worker")
        expected_count = SOCKET_COUNT - admission.MAX_DATABASE_SESSIONS
        wait_until(lambda: database_slots.waiter_count == expected_count)

        response = harness.keeper.client.get("/equipment")

    assert response.status_code == 200


def test_report_is_stored_after_waiting_for_database_slot(harness, controller):
    with (
        ThreadPoolExecutor(1) as executor,
        hold_slots(database_slots, admission.MAX_DATABASE_SESSIONS),
    ):
        executor.submit(run_in_app_context, harness.app, controller.session.handle_frame, REPORT)
        wait_until(lambda: database_slots.waiter_count == 1)

    assert harness.get_equipment()["gateways"][0]["reading"]["tempC"] == 23


def test_report_is_stored_while_handshake_slots_are_taken(harness, controller):
    with hold_slots(handshake_slots, admission.MAX_HANDSHAKES):
        run_in_app_context(harness.app, controller.session.handle_frame, REPORT)

    assert harness.get_equipment()["gateways"][0]["reading"]["tempC"] == 23


def test_handshake_is_refused_when_no_slot_becomes_free(app, monkeypatch):
    monkeypatch.setattr(sockets, "HANDSHAKE_WAIT_TIMEOUT_SECONDS", 0)

    with hold_slots(handshake_slots, admission.MAX_HANDSHAKES):
        response = app.test_client().get("ws://localhost/controller")

    assert response.status_code == 503


def test_refused_handshake_releases_its_slots(app):
    attempt_count = admission.MAX_DATABASE_SESSIONS + 1

    responses = [app.test_client().get("ws://localhost/controller") for _ in range(attempt_count)]

    assert {response.status_code for response in responses} == {403}
