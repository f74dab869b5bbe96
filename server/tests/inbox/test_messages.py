from uuid import uuid4

import pytest

from dev.push import list_pushes
from ikemori.inbox import service, threads
from ikemori.inbox.tasks import push_unread_message
from tests.support.live_server import connect_socket
from tests.support.market import add_listing, open_thread, send_message
from tests.support.network import wait_until
from tests.support.statements import record_statements


def list_threads(keeper):
    return keeper.client.get("/inbox/threads").json["threads"]


def list_texts(keeper, thread_id, query=""):
    page = keeper.client.get(f"/inbox/threads/{thread_id}/messages?{query}").json
    return [message["text"] for message in page["messages"]]


def count_unread(keeper):
    return keeper.client.get("/inbox/unread").json["unreadCount"]


def mark_read(keeper, thread_id, number):
    keeper.client.post(f"/inbox/threads/{thread_id}/read", json={"number": number})


def test_buyer_has_one_thread_per_listing(buyer, listing_id):
    assert open_thread(buyer, listing_id) == open_thread(buyer, listing_id)


def test_seller_cannot_open_a_thread_on_own_listing(seller, listing_id):
    assert seller.client.post(f"/listings/{listing_id}/thread").json["code"] == "ownListing"


@pytest.mark.usefixtures("thread_id")
def test_thread_without_messages_is_not_listed(seller):
    assert list_threads(seller) == []


def test_message_appears_in_the_inbox_of_the_seller(seller, buyer, thread_id):
    send_message(buyer, thread_id, "Hello")

    (thread,) = list_threads(seller)

    assert (thread["otherName"], thread["lastMessage"]["text"]) == ("Canal Koi", "Hello")


def test_thread_shows_no_email_address(seller, buyer, thread_id):
    send_message(buyer, thread_id)

    assert "@" not in seller.client.get("/inbox/threads").text


def test_repeated_request_sends_one_message(buyer, thread_id):
    idempotency_key = uuid4()

    send_message(buyer, thread_id, "Hello", idempotency_key)
    send_message(buyer, thread_id, "Hello", idempotency_key)

    assert list_texts(buyer, thread_id) == ["Hello"]


@pytest.mark.parametrize("text", ["", "  ", "a\x00", "x" * 4001])
def test_invalid_text_answers_422(buyer, thread_id, text):
    assert send_message(buyer, thread_id, text).status_code == 422


@pytest.mark.parametrize("path", ["", "/messages"])
def test_third_party_cannot_read_a_thread(keeper, thread_id, path):
    assert keeper.client.get(f"/inbox/threads/{thread_id}{path}").status_code == 404


def test_third_party_cannot_write_to_a_thread(keeper, thread_id):
    assert send_message(keeper, thread_id).status_code == 404


def test_reading_lowers_the_unread_count(seller, buyer, thread_id):
    for _ in range(3):
        send_message(buyer, thread_id)

    mark_read(seller, thread_id, 2)

    assert (count_unread(seller), count_unread(buyer)) == (1, 0)


def test_older_messages_are_paged(buyer, thread_id):
    for text in "abc":
        send_message(buyer, thread_id, text)

    assert list_texts(buyer, thread_id, "before=3") == ["b", "a"]


def test_older_threads_are_paged(seller, buyer, thread_id, monkeypatch):
    monkeypatch.setattr(threads, "PAGE_SIZE", 1)
    send_message(buyer, thread_id)
    send_message(buyer, open_thread(buyer, add_listing(seller)))

    cursor = seller.client.get("/inbox/threads").json["nextCursor"]

    page = seller.client.get("/inbox/threads", query_string={"cursor": cursor}).json
    assert [thread["id"] for thread in page["threads"]] == [thread_id]


def test_inbox_statements_do_not_grow_with_threads(app, seller, buyer):
    statement_counts = []
    for _ in range(3):
        send_message(buyer, open_thread(buyer, add_listing(seller)))
        with record_statements(app) as statements:
            list_threads(seller)
        statement_counts.append(len(statements))

    assert statement_counts == [2, 2, 2]


def test_conversation_continues_after_the_sale(seller, buyer, listing_id, thread_id):
    seller.client.post(f"/listings/{listing_id}/close", json={"status": "sold"})

    assert send_message(buyer, thread_id).status_code == 200


def test_messages_are_rate_limited(buyer, thread_id, monkeypatch):
    monkeypatch.setattr(service, "MESSAGES_PER_ACCOUNT", "1/hour")
    send_message(buyer, thread_id)

    assert send_message(buyer, thread_id).status_code == 429


def test_message_arrives_over_the_socket(seller, buyer, thread_id, live_server_url):
    with connect_socket(live_server_url, seller.token) as socket:
        send_message(buyer, thread_id, "Hello")

        payload = wait_until(lambda: dict(socket.events).get("inboxMessage"))

    assert payload["message"]["text"] == "Hello"


@pytest.mark.usefixtures("eager_tasks")
def test_only_the_first_unread_message_is_pushed(app, seller, buyer, thread_id):
    send_message(buyer, thread_id, "Hello")
    send_message(buyer, thread_id, "Anyone there?")

    with app.app_context():
        assert list_pushes(seller.id) == [
            {"title": "Canal Koi wrote about Hana", "body": "Hello", "link": f"inbox/{thread_id}"}
        ]


def test_message_read_within_the_delay_is_not_pushed(app, seller, buyer, thread_id):
    send_message(buyer, thread_id)
    mark_read(seller, thread_id, 1)

    with app.app_context():
        push_unread_message.run(thread_id, 1)

        assert list_pushes(seller.id) == []


def test_message_left_unread_behind_a_read_one_is_pushed(request, app, seller, buyer, thread_id):
    send_message(buyer, thread_id, "Hello")
    send_message(buyer, thread_id, "Anyone there?")
    request.getfixturevalue("eager_tasks")

    mark_read(seller, thread_id, 1)

    with app.app_context():
        assert [push["body"] for push in list_pushes(seller.id)] == ["Anyone there?"]
