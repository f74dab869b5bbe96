from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from ikemori.ponds.models import Pond
from ikemori.transfers import service
from ikemori.transfers.closing import expire_transfers
from tests.support.market import (
    accept_transfer,
    add_listing,
    get_koi_status,
    list_records,
    open_thread,
    start_transfer,
)
from tests.support.records import add_koi, add_koi_photo
from tests.support.sync import (
    build_create,
    build_operation,
    push_operation,
)


@pytest.fixture
def sender(create_keeper):
    return create_keeper(display_name="Garden Koi")


@pytest.fixture
def recipient(create_keeper):
    return create_keeper(display_name="Canal Koi")


@pytest.fixture
def koi(sender):
    return add_koi(sender)


@pytest.fixture
def transfer_id(sender, recipient, koi):
    return start_transfer(sender, koi.id, recipient.email).json["id"]


def list_statuses(keeper):
    return [transfer["status"] for transfer in keeper.client.get("/transfers").json["transfers"]]


@pytest.mark.usefixtures("transfer_id")
def test_started_transfer_is_pending_on_both_sides(sender, recipient):
    assert list_statuses(sender) == list_statuses(recipient) == ["pending"]
    assert get_koi_status(sender) == "transferPending"


def test_transfer_to_oneself_is_refused(sender, koi):
    response = start_transfer(sender, koi.id, f" {sender.email.upper()} ")

    assert response.json["code"] == "transferToSelf"


def test_koi_of_another_account_cannot_be_transferred(koi, keeper, recipient):
    assert start_transfer(keeper, koi.id, recipient.email).status_code == 404


def test_repeated_start_returns_the_pending_transfer(sender, recipient, koi, transfer_id):
    assert start_transfer(sender, koi.id, recipient.email).json["id"] == transfer_id


@pytest.mark.usefixtures("transfer_id")
def test_koi_cannot_be_offered_to_two_recipients(sender, keeper, koi):
    assert start_transfer(sender, koi.id, keeper.email).json["code"] == "koiUnavailable"


def test_answer_does_not_reveal_an_account(sender, recipient):
    emails = [recipient.email, "nobody@example.test"]

    known, unknown = (start_transfer(sender, add_koi(sender).id, email).json for email in emails)

    differing_fields = {name for name in known if known[name] != unknown[name]}
    assert differing_fields == {"id", "ownKoiId", "toEmail", "createdAt", "expiresAt"}


def test_transfer_waits_for_a_new_account(sender, koi, create_keeper):
    start_transfer(sender, koi.id, "New@Example.test")

    assert list_statuses(create_keeper(email="new@example.test")) == ["pending"]


@pytest.mark.usefixtures("eager_tasks")
def test_recipient_gets_an_email(sender, emails):
    start_transfer(sender, add_koi(sender, name="Hana\nBcc: {url}").id, "new@example.test")

    assert [(email.recipient, email.subject) for email in emails] == [
        ("new@example.test", "Garden Koi is handing Hana Bcc: {url} over to you")
    ]


def test_transfers_are_rate_limited(sender, recipient, monkeypatch):
    monkeypatch.setattr(service, "TRANSFERS_PER_ACCOUNT", "1/day")
    start_transfer(sender, add_koi(sender).id, recipient.email)

    assert start_transfer(sender, add_koi(sender).id, recipient.email).status_code == 429


def test_transfer_from_a_thread_hides_the_address(sender, recipient, koi):
    thread_id = open_thread(recipient, add_listing(sender, koi))

    response = sender.client.post("/transfers", json={"koiId": koi.id, "threadId": thread_id})

    assert (response.json["otherName"], response.json["toEmail"]) == ("Canal Koi", None)
    assert list_statuses(recipient) == ["pending"]


def test_thread_about_another_koi_is_refused(sender, recipient, koi):
    thread_id = open_thread(recipient, add_listing(sender))

    response = sender.client.post("/transfers", json={"koiId": koi.id, "threadId": thread_id})

    assert response.status_code == 422


@pytest.mark.usefixtures("eager_tasks")
def test_blocked_sender_does_not_reach_the_recipient(sender, recipient, koi, emails):
    thread_id = open_thread(recipient, add_listing(sender, koi))
    recipient.client.put(f"/inbox/threads/{thread_id}/block", json={"isBlocked": True})

    start_transfer(sender, koi.id, recipient.email)

    assert (list_statuses(recipient), emails) == ([], [])


def test_recipient_sees_the_photo_only_while_pending(sender, recipient, koi, transfer_id):
    add_koi_photo(sender, koi)
    photo_url = recipient.client.get(f"/transfers/{transfer_id}").json["photoUrl"]
    assert recipient.client.get(photo_url).status_code == 200

    sender.client.post(f"/transfers/{transfer_id}/cancel")

    assert recipient.client.get(photo_url).status_code == 404


@pytest.mark.parametrize(
    ("role", "action"),
    [("sender", "accept"), ("sender", "decline"), ("recipient", "cancel"), ("keeper", "accept")],
)
def test_action_of_the_wrong_party_answers_404(request, transfer_id, role, action):
    client = request.getfixturevalue(role).client

    assert client.post(f"/transfers/{transfer_id}/{action}", json={}).status_code == 404


@pytest.mark.parametrize(("role", "action"), [("sender", "cancel"), ("recipient", "decline")])
def test_aborted_transfer_returns_the_koi_to_the_market(
    request, sender, recipient, koi, role, action
):
    add_listing(sender, koi)
    transfer_id = start_transfer(sender, koi.id, recipient.email).json["id"]

    request.getfixturevalue(role).client.post(f"/transfers/{transfer_id}/{action}")

    assert get_koi_status(sender) == "listed"
    assert accept_transfer(recipient, transfer_id).json["code"] == "transferClosed"


def test_accepting_marks_the_listing_as_sold(sender, recipient, koi):
    thread_id = open_thread(recipient, add_listing(sender, koi))

    accept_transfer(recipient, start_transfer(sender, koi.id, recipient.email).json["id"])

    assert sender.client.get(f"/inbox/threads/{thread_id}").json["listing"]["status"] == "sold"


def test_accepting_at_the_free_limit_stays_pending(recipient, transfer_id):
    for _ in range(10):
        add_koi(recipient)

    assert accept_transfer(recipient, transfer_id).status_code == 402
    assert list_statuses(recipient) == ["pending"]


def test_pond_of_another_account_is_refused(sender, recipient, transfer_id):
    pond = sender.add_record(Pond(name="Garden", volume_l=9000))

    assert accept_transfer(recipient, transfer_id, pond.id).status_code == 404


def test_concurrent_accepts_make_one_copy(recipient, transfer_id):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(accept_transfer, [recipient] * 4, [transfer_id] * 4))

    (copy,) = list_records(recipient, "koi")
    assert {response.json["ownKoiId"] for response in responses} == {copy["id"]}


@pytest.mark.parametrize("_attempt", range(5))
def test_accept_racing_cancel_has_one_outcome(sender, recipient, transfer_id, _attempt):
    with ThreadPoolExecutor() as executor:
        accept = executor.submit(accept_transfer, recipient, transfer_id)
        cancel = executor.submit(sender.client.post, f"/transfers/{transfer_id}/cancel")

    status_codes = (accept.result().status_code, cancel.result().status_code)
    outcome = (*status_codes, len(list_records(recipient, "koi")), get_koi_status(sender))
    assert outcome in [(200, 409, 1, "transferred"), (409, 200, 0, "active")]


def test_edit_that_arrives_after_the_accept_fails(sender, recipient, koi, transfer_id):
    accept_transfer(recipient, transfer_id)

    result = push_operation(
        sender, build_create("measurement", uuid4(), koiId=koi.id, date="2026-06-01", lengthCm=50)
    )

    assert result["error"]["code"] == "koiTransferred"


@pytest.mark.usefixtures("transfer_id")
@pytest.mark.parametrize(
    ("action", "fields"), [("update", {"diedOn": "2026-06-01"}), ("delete", {})]
)
def test_death_or_deletion_cancels_the_transfer(sender, recipient, koi, action, fields):
    push_operation(sender, build_operation(action, "koi", koi.id, fields))

    assert list_statuses(recipient) == ["cancelled"]


def test_expired_transfer_cannot_be_accepted(recipient, transfer_id, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=30, seconds=1))

    assert accept_transfer(recipient, transfer_id).json["details"] == {"status": "expired"}


@pytest.mark.usefixtures("transfer_id")
@pytest.mark.parametrize(("days", "expected_status"), [(29, "transferPending"), (31, "active")])
def test_expiry_releases_the_koi_after_30_days(app, sender, time_machine, days, expected_status):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=days))

    with app.app_context():
        expire_transfers()

    assert get_koi_status(sender) == expected_status


@pytest.mark.usefixtures("transfer_id")
def test_deleting_the_sender_cancels_the_transfer(sender, recipient):
    sender.client.delete("/account")

    assert list_statuses(recipient) == ["cancelled"]


@pytest.mark.usefixtures("transfer_id")
def test_deleting_the_recipient_erases_the_transfer(sender, recipient):
    recipient.client.delete("/account")

    assert list_statuses(sender) == []
