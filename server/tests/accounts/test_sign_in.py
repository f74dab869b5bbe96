import re
from datetime import UTC, datetime, timedelta

import pytest

from ikemori.accounts.models import SignInCode
from ikemori.core.database import db_session
from tests.support.network import find_free_port

EMAIL = "keeper@example.test"


def request_code(client, emails, email=EMAIL):
    client.post("/auth/code", json={"email": email})
    return re.search(r"\d{6}", emails[-1].body).group()


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_emailed_code_yields_token_of_new_free_profile(client, emails):
    token = verify_code(client, request_code(client, emails)).json["token"]

    profile = client.get("/profile", headers={"Authorization": f"Bearer {token}"}).json

    assert (profile["email"], profile["plan"]) == (EMAIL, "free")


def test_address_is_trimmed_and_compared_without_case(client, emails, create_keeper):
    keeper = create_keeper(email=EMAIL)

    response = verify_code(client, request_code(client, emails, " Keeper@Example.TEST "))

    assert response.json["profile"]["id"] == str(keeper.id)


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("no", "Innloggingskoden"), ("de", "Anmeldecode"), ("nl", "inlogcode"), ("ja", "サインイン")],
)
def test_mail_is_in_requested_language(client, emails, language, expected_text):
    client.post("/auth/code", json={"email": EMAIL, "language": language})

    assert expected_text in emails[0].body


def test_code_is_stored_hashed(app, client, emails):
    code = request_code(client, emails)

    with app.app_context():
        assert code not in db_session.get(SignInCode, EMAIL).code_hash.split("$")


def test_code_is_single_use(client, emails):
    code = request_code(client, emails)
    verify_code(client, code)

    assert verify_code(client, code).status_code == 422


def test_verify_rejects_expired_code(client, emails, time_machine):
    code = request_code(client, emails)
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=11))

    assert verify_code(client, code).json["code"] == "codeExpired"


def test_wrong_code_answers_422(client, emails):
    response = verify_code(client, get_wrong_code(request_code(client, emails)))

    assert (response.status_code, response.json["code"]) == (422, "wrongCode")


def test_five_wrong_attempts_void_code(client, emails):
    code = request_code(client, emails)
    for _ in range(5):
        verify_code(client, get_wrong_code(code))

    assert verify_code(client, code).json["code"] == "codeExpired"


def test_wrong_attempts_are_limited_per_address_across_codes(client, emails):
    for _ in range(4):
        wrong_code = get_wrong_code(request_code(client, emails))
        for _ in range(5):
            verify_code(client, wrong_code)

    assert verify_code(client, request_code(client, emails)).status_code == 429


def test_code_requests_are_limited_per_address(client):
    responses = [client.post("/auth/code", json={"email": EMAIL}) for _ in range(11)]

    assert [response.status_code for response in responses] == [204] * 10 + [429]


def test_code_requests_are_limited_per_client_ip(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "sign_in_codes_per_ip_per_hour", 1)
    client.post("/auth/code", json={"email": "first@example.test"})

    assert client.post("/auth/code", json={"email": "second@example.test"}).status_code == 429


@pytest.mark.parametrize("email", ["", "keeper", "a@b", "a@example.test\r\nBcc: b@example.test"])
def test_malformed_address_is_refused(client, email):
    assert client.post("/auth/code", json={"email": email}).status_code == 422


def test_unreachable_smtp_server_answers_503(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_port", find_free_port())

    response = client.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, response.json["code"]) == (503, "mailUnavailable")
