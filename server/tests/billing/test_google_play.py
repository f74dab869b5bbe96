import json
from dataclasses import replace
from datetime import UTC, datetime, timedelta

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pytest_httpserver import HTTPServer
from werkzeug import Response

from dev.services import create_fake_services
from ikemori.integrations.google_play import PlayDeveloperApiVerifier, ServiceAccount
from tests.support.plans import get_plan

NOW = datetime.now(UTC)
PURCHASES_PATH = "/androidpublisher/v3/applications/test.ikemori/purchases"
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
PUBLIC_KEY = jwt.Key.load(PRIVATE_KEY.public_key(), "RS256")
AUTHORIZATION = {"Authorization": "Bearer access-token"}


class MockGooglePlay:
    """The token endpoint and the two purchase methods, on a loopback port."""

    def __init__(self, server):
        self.server = server
        self.acknowledged_tokens = []
        self.acknowledgement_status = 200
        self._purchases = {}
        server.expect_request("/token", "POST").respond_with_handler(self._issue_access_token)

    def set_purchase(self, token, keeper, state="ACTIVE", days=30, product_id="premium", **fields):
        expiry_time = (NOW + timedelta(days=days)).strftime("%Y-%m-%dT%H:%M:%S.%f000Z")
        self._purchases[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [{"productId": product_id, "expiryTime": expiry_time}],
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(keeper.id)},
            **fields,
        }
        self.server.expect_request(
            f"{PURCHASES_PATH}/subscriptionsv2/tokens/{token}", "GET", headers=AUTHORIZATION
        ).respond_with_handler(lambda _request: Response(json.dumps(self._purchases[token])))
        self.server.expect_request(
            f"{PURCHASES_PATH}/subscriptions/premium/tokens/{token}:acknowledge",
            "POST",
            headers=AUTHORIZATION,
        ).respond_with_handler(lambda _request: self._acknowledge_purchase(token))

    def _issue_access_token(self, request):
        assert request.form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
        assertion = request.form["assertion"]
        claims = jwt.decode(assertion, PUBLIC_KEY, ["RS256"], audience=request.url)
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        return Response(json.dumps({"access_token": "access-token", "expires_in": 3600}))

    def _acknowledge_purchase(self, token):
        if self.acknowledgement_status == 200:
            self.acknowledged_tokens.append(token)
            self._purchases[token]["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return Response(status=self.acknowledgement_status)


@pytest.fixture
def store():
    with HTTPServer("127.0.0.1") as server:
        yield MockGooglePlay(server)


@pytest.fixture
def services(store):
    account = ServiceAccount(
        client_email="billing@example.test",
        private_key=PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()),
        token_uri=store.server.url_for("/token"),
    )
    api_url = store.server.url_for("").rstrip("/")
    verifier = PlayDeveloperApiVerifier(api_url, account, "test.ikemori", "premium")
    return replace(create_fake_services(), google_play_verifier=verifier)


def verify_token(keeper, token):
    body = {"store": "googlePlay", "receipt": token}
    return keeper.client.post("/subscription/verify", json=body)


@pytest.mark.parametrize(
    ("state", "days", "expected_plan"),
    [
        ("ACTIVE", 30, "premium"),
        ("IN_GRACE_PERIOD", 3, "premium"),
        ("CANCELED", 3, "premium"),
        ("CANCELED", -1, "free"),
        ("PENDING", 30, "free"),
        ("PAUSED", 30, "free"),
        ("ON_HOLD", 30, "free"),
        ("EXPIRED", -1, "free"),
    ],
)
def test_state_and_expiry_decide_plan(store, keeper, state, days, expected_plan):
    store.set_purchase("token-1", keeper, state, days)

    verify_token(keeper, "token-1")

    assert get_plan(keeper) == expected_plan


def test_purchase_is_acknowledged_once(store, keeper):
    store.set_purchase("token-1", keeper)

    verify_token(keeper, "token-1")
    verify_token(keeper, "token-1")

    assert store.acknowledged_tokens == ["token-1"]


def test_failed_acknowledgement_is_retried(store, keeper, run_periodic_task):
    store.set_purchase("token-1", keeper)
    store.acknowledgement_status = 503
    verify_token(keeper, "token-1")
    store.acknowledgement_status = 200

    run_periodic_task()

    assert store.acknowledged_tokens == ["token-1"]


def test_other_product_is_refused(store, keeper):
    store.set_purchase("token-1", keeper, product_id="stickers")

    assert verify_token(keeper, "token-1").json["code"] == "invalidPurchase"


@pytest.mark.parametrize(
    ("status", "body", "expected_code"),
    [
        (400, "{}", "invalidPurchase"),
        (410, "{}", "invalidPurchase"),
        (401, "{}", "storeUnavailable"),
        (503, "", "storeUnavailable"),
        (200, "<html>", "storeUnavailable"),
    ],
)
def test_failed_lookup_grants_nothing(store, keeper, status, body, expected_code):
    path = f"{PURCHASES_PATH}/subscriptionsv2/tokens/token-1"
    store.server.expect_request(path).respond_with_data(body, status)

    response = verify_token(keeper, "token-1")

    assert (response.json["code"], get_plan(keeper)) == (expected_code, "free")


@pytest.mark.parametrize("token", ["..", "a/b", "a?b", "a b"])
def test_token_that_is_not_one_path_segment_is_not_sent(store, keeper, token):
    response = verify_token(keeper, token)

    assert (response.json["code"], store.server.log) == ("invalidPurchase", [])


def test_claimed_token_is_refused_for_second_account(store, keeper, other_keeper):
    store.set_purchase("token-1", keeper)
    verify_token(keeper, "token-1")

    response = verify_token(other_keeper, "token-1")

    assert (response.status_code, get_plan(other_keeper)) == (409, "free")


def test_linked_token_passes_account_to_its_successor(store, keeper):
    store.set_purchase("token-1", keeper)
    verify_token(keeper, "token-1")
    store.set_purchase(
        "token-2", keeper, linkedPurchaseToken="token-1", externalAccountIdentifiers={}
    )

    assert verify_token(keeper, "token-2").status_code == 200


def test_replaced_token_no_longer_counts(store, keeper):
    store.set_purchase("token-1", keeper, days=300)
    verify_token(keeper, "token-1")
    store.set_purchase("token-2", keeper, days=30, linkedPurchaseToken="token-1")
    expected_subscription = verify_token(keeper, "token-2").json["subscription"]

    response = verify_token(keeper, "token-1")

    assert response.json["subscription"] == expected_subscription
    assert datetime.fromisoformat(expected_subscription["expiresAt"]) == NOW + timedelta(days=30)


def test_account_of_replaced_token_is_downgraded(store, keeper, other_keeper, run_periodic_task):
    store.set_purchase("token-1", keeper)
    verify_token(keeper, "token-1")
    store.set_purchase("token-2", other_keeper, linkedPurchaseToken="token-1")
    verify_token(other_keeper, "token-2")

    run_periodic_task()

    assert (get_plan(keeper), get_plan(other_keeper)) == ("free", "premium")


def test_poll_reads_renewal_before_expiry_downgrades(
    store, keeper, time_machine, run_periodic_task
):
    store.set_purchase("token-1", keeper)
    verify_token(keeper, "token-1")
    store.set_purchase("token-1", keeper, days=60)
    time_machine.move_to(NOW + timedelta(days=31))

    run_periodic_task()

    assert get_plan(keeper) == "premium"


def test_poll_reads_refund(store, keeper, time_machine, run_periodic_task):
    store.set_purchase("token-1", keeper)
    verify_token(keeper, "token-1")
    store.set_purchase("token-1", keeper, "EXPIRED", days=0)
    time_machine.move_to(NOW + timedelta(days=1))

    run_periodic_task()

    assert get_plan(keeper) == "free"
