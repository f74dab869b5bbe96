from ikemori.accounts.email_addresses import find_email_address
from ikemori.core.database import get_current_time
from ikemori.integrations.push import SocketAndEmailPushSender
from tests.support.live_server import connect_socket
from tests.support.network import wait_until


def send_push(app, user_id):
    with app.app_context():
        SocketAndEmailPushSender(find_email_address).send(user_id, "Title", "Body", "alerts/1")


def test_push_reaches_open_socket(app, keeper, live_server_url):
    with connect_socket(live_server_url, keeper.token) as socket:
        send_push(app, keeper.id)

        events = wait_until(lambda: socket.events)

    assert events == [("pushMessage", {"title": "Title", "body": "Body", "link": "alerts/1"})]


def test_push_is_sent_by_email(app, keeper, emails):
    send_push(app, keeper.id)

    assert [(email.recipient, email.subject) for email in emails] == [(keeper.email, "Title")]


def test_deleted_account_receives_no_email(app, create_keeper, emails):
    send_push(app, create_keeper(deleted_at=get_current_time()).id)

    assert emails == []
