"""Clients that keep writing through an outage, retrying as the app does."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass, field
from threading import Event
from uuid import uuid4

import httpx

from tests.support.images import encode_image
from tests.support.network import wait_until
from tests.support.sync import build_create

RECOVERY_TIMEOUT_SECONDS = 120
RECORD_WRITER_COUNT = 3
RETRIED_STATUSES = (503, 507)
HTTP_CLIENT = httpx.Client(timeout=30)


class RetryingClient:
    """A new Premium account with two studio credits."""

    def __init__(self, base_url):
        self.base_url = base_url
        self.email = f"{uuid4().hex}@example.test"
        self.token = "none"
        self.retried_statuses = set()
        profile = {"email": self.email, "display_name": "Koi", "plan": "premium"}
        self.token = self.call_api("POST", "/dev/sessions", profile | {"studio_credits": 2})[
            "token"
        ]

    def send_request(self, method, path, **options):
        """Repeat the request until the server gives a final answer, and return that."""
        return wait_until(
            lambda: self._try_request(method, path, options), RECOVERY_TIMEOUT_SECONDS
        )

    def call_api(self, method, path, body=None, **options):
        """Return the body of the acknowledgement."""
        response = self.send_request(method, path, json=body, **options)
        assert response.is_success, f"{method} {path}: {response.status_code} {response.text}"
        return response.json()

    def create_records(self, *operations):
        results = self.call_api("POST", "/sync", {"operations": operations})["results"]
        return [result["record"]["id"] for result in results]

    def list_record_ids(self):
        record_ids, page = set(), {"cursor": 0, "hasMore": True}
        while page["hasMore"]:
            page = self.call_api("GET", f"/sync?cursor={page['cursor']}")
            record_ids.update(change["recordId"] for change in page["changes"])
        return record_ids

    def _try_request(self, method, path, options):
        headers = {"Authorization": f"Bearer {self.token}"}
        try:
            response = HTTP_CLIENT.request(method, self.base_url + path, headers=headers, **options)
        except httpx.TransportError:
            return None
        if response.status_code in RETRIED_STATUSES:
            self.retried_statuses.add(response.status_code)
            return None
        return response


@dataclass
class Load:
    writer: RetryingClient
    acknowledged_ids: list[str] = field(default_factory=list)
    uploaded_urls: list[str] = field(default_factory=list)
    # Each buys exactly one studio card, with a request that is sent at least twice.
    buyers: list[RetryingClient] = field(default_factory=list)
    futures: list = field(default_factory=list)
    should_stop: Event = field(default_factory=Event)

    def write_records(self):
        while not self.should_stop.is_set():
            operations = [build_create("koi") for _ in range(5)]
            self.acknowledged_ids.extend(self.writer.create_records(*operations))

    def upload_photos(self):
        files = {"file": encode_image()}
        while not self.should_stop.is_set():
            [photo_id] = self.writer.create_records(build_create("photo"))
            self.acknowledged_ids.append(photo_id)
            photo = self.writer.call_api("POST", "/media", data={"photoId": photo_id}, files=files)
            self.uploaded_urls.append(photo["url"])

    def buy_cards(self):
        while not self.should_stop.is_set():
            buyer = RetryingClient(self.writer.base_url)
            self.buyers.append(buyer)
            [koi_id] = buyer.create_records(build_create("koi"))
            request = {"requestId": str(uuid4()), "koiId": koi_id}
            for _ in range(2):
                buyer.call_api("POST", "/studio-card", request)

    def wait_for_progress(self):
        """Wait for the acknowledgement of writes, an upload and a purchase that begin later."""
        minimum_lengths = [
            (self.acknowledged_ids, len(self.acknowledged_ids) + 30),
            (self.uploaded_urls, len(self.uploaded_urls) + 2),
            (self.buyers, len(self.buyers) + 2),
        ]
        self.wait_until(lambda: all(len(items) >= length for items, length in minimum_lengths))

    def wait_until(self, condition):
        """Like `wait_until`, but raises at once the error that has ended a client."""

        def check_condition():
            for future in self.futures:
                if future.done():
                    future.result()
            return condition()

        wait_until(check_condition, RECOVERY_TIMEOUT_SECONDS)


@contextmanager
def run_load(base_url):
    load = Load(RetryingClient(base_url))
    tasks = [load.buy_cards, load.upload_photos] + [load.write_records] * RECORD_WRITER_COUNT
    with ThreadPoolExecutor(len(tasks)) as pool:
        load.futures = [pool.submit(task) for task in tasks]
        try:
            yield load
        finally:
            load.should_stop.set()
    for future in load.futures:
        future.result()
