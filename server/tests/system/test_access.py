"""Sends every OpenAPI operation as a guest, as another keeper and with a revoked session."""

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError
from sqlalchemy import select

from dev.api_examples.requests import list_example_requests
from dev.api_examples.resources import PRIVATE_POND_NAME, ExampleAccount
from ikemori.core.database import Base
from tests.support.live_server import connect_socket
from tests.support.network import wait_until

PUBLIC_OPERATION_IDS = {
    "check_health",
    "get_country_names",
    "get_listing",
    "get_listing_photo",
    "get_storefront",
    "list_products",
    "receive_app_store_notification",
    "request_code",
    "search_cities",
    "search_listings",
    "search_vets",
    "verify_code",
}
# Knowing one of these gives no access to anything private.
PUBLIC_RESOURCES = {"cardCode", "pairingCode", "sellerListing", "slug"}
SESSION_ENDING_OPERATION_IDS = {"delete_account", "sign_out"}


@pytest.fixture
def owner(app):
    return ExampleAccount(app).add_all_resources()


@pytest.fixture
def other_account(app):
    return ExampleAccount(app).add_all_resources()


@pytest.fixture
def private_requests(app):
    """Ordered so that no request removes a resource that a later one names."""
    requests = [item for item in list_example_requests(app).values() if not item.is_public]

    def get_rank(request):
        is_final = request.operation_id in SESSION_ENDING_OPERATION_IDS
        is_removal = request.method == "DELETE" or request.path.endswith(("/cancel", "/close"))
        return is_final, is_removal, "{gateway}" in request.path or "{device}" in request.path

    return sorted(requests, key=lambda request: (*get_rank(request), request.method != "GET"))


def read_all_rows(app):
    with app.extensions["engine"].connect() as connection:
        return {
            table.name: sorted(map(repr, connection.execute(select(table))))
            for table in Base.metadata.sorted_tables
        }


def list_private_values(account):
    names = ["email", "pond", "waterTest", "device", "advisorThread", "inboxThread", "transfer"]
    return [account.resources[name] for name in names]


def send_with_each_foreign_id(requests, sender, owner):
    """Yield the responses to `sender`'s requests, each with one id replaced by `owner`'s."""
    for request in requests:
        for name in sorted(set(request.list_placeholders()) - PUBLIC_RESOURCES):
            resources = sender.resources | {name: owner.resources[name]}
            yield request, name, request.send(sender.client, resources)


def test_only_listed_operations_are_public(app):
    requests = list_example_requests(app).values()

    assert {item.operation_id for item in requests if item.is_public} == PUBLIC_OPERATION_IDS


def test_owner_reaches_every_resource(owner, private_requests):
    """Shows that the refusals in the other tests are not caused by invalid examples."""
    responses = {
        item.operation_id: item.send(owner.client, owner.resources)
        for item in private_requests
        if item.operation_id not in SESSION_ENDING_OPERATION_IDS
    }

    errors = {name: item.json for name, item in responses.items() if item.status_code >= 400}
    invalid_codes = ("invalidToken", "invalidInput", "notFound")
    assert {name: error for name, error in errors.items() if error["code"] in invalid_codes} == {}


def test_guest_is_refused(client, owner, private_requests):
    responses = {item.operation_id: item.send(client, owner.resources) for item in private_requests}

    assert [name for name, response in responses.items() if response.status_code != 401] == []


def test_revoked_token_is_refused(owner, private_requests):
    owner.call_operation("sign_out")

    responses = {
        item.operation_id: item.send(owner.client, owner.resources) for item in private_requests
    }

    assert [name for name, response in responses.items() if response.status_code != 401] == []


def test_id_of_another_keeper_is_not_found(owner, other_account, private_requests):
    statuses = {
        (request.operation_id, name): response.status_code
        for request, name, response in send_with_each_foreign_id(
            private_requests, other_account, owner
        )
    }

    # An unknown id gets these answers too: an empty list, and "not a photo of this koi".
    expected = {("list_studio_cards", "koi"): 200, ("save_koi_listing", "photo"): 422}
    assert {key: status for key, status in statuses.items() if status != 404} == expected


def test_id_of_another_keeper_changes_no_row(app, owner, other_account, private_requests):
    expected_rows = read_all_rows(app)

    list(send_with_each_foreign_id(private_requests, other_account, owner))

    assert read_all_rows(app) == expected_rows


def test_no_response_to_another_keeper_holds_private_values(owner, other_account, private_requests):
    reads = [request for request in private_requests if request.method == "GET"]

    responses = [request.send(other_account.client, other_account.resources) for request in reads]
    responses += [item.send(other_account.client, owner.resources) for item in reads]

    content = b"".join(response.data for response in responses if response.status_code == 200)
    assert [value for value in list_private_values(owner) if value.encode() in content] == []


def test_no_public_response_holds_private_values(app, client, owner):
    requests = list_example_requests(app).values()
    reads = [request for request in requests if request.is_public and request.method == "GET"]
    pages = ["/l/{listing}", "/s/{slug}", "/cards/{cardCode}"]
    owner.call_operation("update_studio_card")

    responses = [request.send(client, owner.resources) for request in reads]
    responses += [client.get(page.format(**owner.resources)) for page in pages]

    content = b"".join(response.data for response in responses)
    private_values = [*list_private_values(owner), PRIVATE_POND_NAME]
    assert {response.status_code for response in responses} == {200, 204}
    assert [value for value in private_values if value.encode() in content] == []


def test_socket_of_another_keeper_receives_no_event(app, live_server_url, private_requests):
    other_account = ExampleAccount(app)
    with connect_socket(live_server_url, other_account.token) as socket:
        owner = ExampleAccount(app).add_all_resources()
        for request in private_requests:
            request.send(owner.client, owner.resources)

        # Events arrive in order, so any leaked one would precede this one.
        other_account.call_operation("update_profile")

        assert [name for name, _payload in wait_until(lambda: socket.events)] == ["profileChanged"]


def test_socket_refuses_revoked_token(keeper, live_server_url):
    keeper.client.post("/auth/logout")

    with pytest.raises(SocketConnectionError), connect_socket(live_server_url, keeper.token):
        pass
