import pytest


@pytest.mark.parametrize(
    "body",
    ["", "{", "[]", '"text"', '{"email": "\\ud800"}', "[" * 100_000],
    ids=lambda body: body[:20],
)
def test_malformed_json_answers_422(client, body):
    response = client.post("/auth/code", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (422, "invalidInput")


def test_json_body_over_limit_answers_413(client):
    response = client.post("/auth/code", json={"email": "a" * 3_000_000})

    assert (response.status_code, response.json["details"]["max"]) == (413, 2 * 1024 * 1024)


def test_unknown_route_answers_in_error_format(client):
    assert client.get("/missing").json["code"] == "notFound"
