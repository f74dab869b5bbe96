"""Clients that keep writing through an outage, retrying as the app does."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass, field
from threading import Event
from uuid import uuid4

import httpx

from tests.support.network import wait_until
from tests.support.sync import build_create

RECOVERY_TIMEOUT_SECONDS = 120
RECORD_WRITER_COUNT = 3
HTTP_CLIENT = httpx.Client(timeout=30)


class RetryingClient:
    """A new Premium account with two studio credits."""

    def __init__(self, base_url):
        self.base_url = base_url
        self.email = f"{uuid4().hex}@example.test"
        self.token = "none"
        profile = {"email": self.email, "display_name": "Koi", "plan": "premium"}
        self.token = self.call("POST", "/dev/sessions", profile | {"studio_credits": 2})["token"]

    def call(self, method, path, body=None):
        """Repeat the request until the server acknowledges it, and return the answer's body."""
        response = wait_until(lambda: self._try_call(method, path, body), RECOVERY_TIMEOUT_SECONDS)
        assert response.is_success, f"{method} {path}: {response.status_code} {response.text}"
        return response.json()

    def create_records(self, *operations):
        results = self.call("POST", "/sync", {"operations": operations})["results"]
        return [result["record"]["id"] for result in results]

    def list_record_ids(self):
        record_ids, page = set(), {"cursor": 0, "hasMore": True}
        while page["hasMore"]:
            page = self.call("GET", f"/sync?cursor={page['cursor']}")
            record_ids.update(change["recordId"] for change in page["changes"])
        return record_ids

    def _try_call(self, method, path, body):
        headers = {"Authorization": f"Bearer {self.token}"}
        try:
            response = HTTP_CLIENT.request(method, self.base_url + path, json=body, headers=headers)
        except httpx.TransportError:
            return None
        return None if response.status_code == 503 else response


@dataclass
class Load:
    writer: RetryingClient
    acknowledged_ids: list[str] = field(default_factory=list)
    # Each has bought exactly one studio card, with a request that was sent at least twice.
    buyers: list[RetryingClient] = field(default_factory=list)
    futures: list = field(default_factory=list)
    should_stop: Event = field(default_factory=Event)

    def write_records(self):
        while not self.should_stop.is_set():
            operations = [build_create("koi") for _ in range(5)]
            self.acknowledged_ids.extend(self.writer.create_records(*operations))

    def buy_cards(self):
        while not self.should_stop.is_set():
            buyer = RetryingClient(self.writer.base_url)
            [koi_id] = buyer.create_records(build_create("koi"))
            request = {"requestId": str(uuid4()), "koiId": koi_id}
            for _ in range(2):
                buyer.call("POST", "/studio-card", request)
            self.buyers.append(buyer)

    def wait_for_progress(self):
        """Wait until writes and a purchase that began after this call are acknowledged."""
        id_count, buyer_count = len(self.acknowledged_ids), len(self.buyers)

        def has_progressed():
            for future in self.futures:
                if future.done():
                    future.result()
            return len(self.acknowledged_ids) > id_count + 30 and len(self.buyers) > buyer_count + 1

        wait_until(has_progressed, RECOVERY_TIMEOUT_SECONDS)


@contextmanager
def run_load(base_url):
    load = Load(RetryingClient(base_url))
    tasks = [load.buy_cards] + [load.write_records] * RECORD_WRITER_COUNT
    with ThreadPoolExecutor(len(tasks)) as pool:
        load.futures = [pool.submit(task) for task in tasks]
        try:
            yield load
        finally:
            load.should_stop.set()
    for future in load.futures:
        future.result()
