import pytest

from tests.support.market import add_listing, open_thread, send_message


def set_block(keeper, thread_id, is_blocked):
    keeper.client.put(f"/inbox/threads/{thread_id}/block", json={"isBlocked": is_blocked})


def run_reports_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["reports", *arguments]).output


def test_block_stops_messages_in_both_directions(seller, buyer, thread_id):
    set_block(seller, thread_id, True)

    codes = [send_message(keeper, thread_id).json["code"] for keeper in (seller, buyer)]

    assert codes == ["threadBlocked", "threadBlocked"]


def test_block_covers_other_listings(seller, buyer, thread_id):
    set_block(seller, thread_id, True)

    assert send_message(buyer, open_thread(buyer, add_listing(seller))).status_code == 403


def test_only_the_blocker_can_unblock(seller, buyer, thread_id):
    set_block(seller, thread_id, True)

    set_block(buyer, thread_id, False)

    assert send_message(buyer, thread_id).status_code == 403


def test_unblock_restores_messages(seller, buyer, thread_id):
    set_block(seller, thread_id, True)

    set_block(seller, thread_id, False)

    assert send_message(buyer, thread_id).status_code == 200


def test_reported_listing_is_listed_for_the_operator(app, seller, buyer, listing_id):
    buyer.client.post(f"/listings/{listing_id}/report", json={"reason": "scam", "text": "\x1b[2J"})

    output = run_reports_command(app, "list")

    assert f"scam  {seller.email}  listing {listing_id} (active)  '\\x1b[2J'" in output


@pytest.fixture
def report_id(app, seller, buyer, thread_id):
    send_message(buyer, thread_id, "Pay by gift card")
    seller.client.post(f"/inbox/threads/{thread_id}/report", json={"reason": "scam"})
    return run_reports_command(app, "list").split()[0]


def test_operator_reads_a_reported_thread(app, report_id):
    assert "reported: 'Pay by gift card'" in run_reports_command(app, "show", report_id)


def test_resolved_report_leaves_the_list(app, report_id):
    run_reports_command(app, "resolve", report_id)

    assert run_reports_command(app, "list") == "Unresolved reports: 0\n"
