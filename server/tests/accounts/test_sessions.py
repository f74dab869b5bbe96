import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.support.live_server import connect_socket
from tests.support.network import wait_until


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer abc.def", "Bearer é"])
def test_malformed_token_answers_401(client, authorization):
    assert client.get("/profile", headers={"Authorization": authorization}).status_code == 401


def test_sign_out_revokes_token(keeper):
    keeper.client.post("/auth/logout")

    assert keeper.client.get("/profile").json["code"] == "invalidToken"


def test_socket_refuses_malformed_token(live_server_url):
    with pytest.raises(SocketConnectionError), connect_socket(live_server_url, "abc"):
        pass


def test_sign_out_closes_socket_on_another_worker(keeper, live_server_url):
    with connect_socket(live_server_url, keeper.token) as socket:
        keeper.client.post("/auth/logout")

        assert wait_until(lambda: not socket.connected)


def test_socket_receives_only_events_of_its_account(keeper, other_keeper, live_server_url):
    with connect_socket(live_server_url, keeper.token) as socket:
        other_keeper.client.patch("/profile", json={"language": "de"})
        keeper.client.patch("/profile", json={"language": "ja"})

        events = wait_until(lambda: socket.events)

    assert [payload["profile"]["language"] for _name, payload in events] == ["ja"]
