"""Listings, threads and transfers for the tests of the market."""

from uuid import uuid4

from tests.support.records import add_koi
from tests.support.sync import pull_changes

LISTING_VALUES = {"price": 89000, "currency": "EUR", "town": "Utrecht", "country": "NL"}


def put_listing(keeper, koi, **values):
    return keeper.client.put(f"/koi/{koi.id}/listing", json=LISTING_VALUES | values)


def add_listing(keeper, koi=None, **values):
    """Return the id of a new listing."""
    return put_listing(keeper, koi or add_koi(keeper), **values).json["id"]


def open_thread(buyer, listing_id):
    return buyer.client.post(f"/listings/{listing_id}/thread").json["id"]


def send_message(keeper, thread_id, text="Is she still available?", idempotency_key=None):
    body = {"text": text, "idempotencyKey": idempotency_key or uuid4()}
    return keeper.client.post(f"/inbox/threads/{thread_id}/messages", json=body)


def start_transfer(sender, koi_id, to_email):
    return sender.client.post("/transfers", json={"koiId": koi_id, "toEmail": to_email})


def accept_transfer(recipient, transfer_id, pond_id=None):
    return recipient.client.post(f"/transfers/{transfer_id}/accept", json={"pondId": pond_id})


def transfer_koi(sender, koi_id, recipient, pond_id=None):
    """Start and accept a transfer, and return the id of the recipient's koi."""
    transfer_id = start_transfer(sender, koi_id, recipient.email).json["id"]
    return accept_transfer(recipient, transfer_id, pond_id).json["ownKoiId"]


def list_records(keeper, record_type):
    changes, _cursor = pull_changes(keeper)
    records = [change["record"] for change in changes if change["recordType"] == record_type]
    return [record for record in records if record]


def get_koi_status(keeper):
    (koi,) = list_records(keeper, "koi")
    return koi["status"]
