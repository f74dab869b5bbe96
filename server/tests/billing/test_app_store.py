from dataclasses import replace
from datetime import UTC, datetime, timedelta

import jwt
import pytest
from cryptography.hazmat.primitives.serialization import Encoding

from dev.services import create_fake_services
from ikemori.integrations.app_store import create_app_store_verifier
from tests.support.app_store import CertificateChain, convert_to_milliseconds
from tests.support.plans import get_plan

NOW = datetime.now(UTC)
FIRST_EXPIRY = convert_to_milliseconds(NOW + timedelta(days=30))
SECOND_EXPIRY = convert_to_milliseconds(NOW + timedelta(days=60))
YESTERDAY = convert_to_milliseconds(NOW - timedelta(days=1))


@pytest.fixture
def chain(request):
    """The chain whose root the operator has configured."""
    return CertificateChain(**getattr(request, "param", {}))


@pytest.fixture
def services(chain, tmp_path, monkeypatch):
    root_path = tmp_path / "root.cer"
    root_path.write_bytes(chain.root.public_bytes(Encoding.DER))
    monkeypatch.setenv("APP_STORE_ROOT_CERTIFICATE", str(root_path))
    monkeypatch.setenv("APP_STORE_BUNDLE_ID", "test.ikemori")
    monkeypatch.setenv("APP_STORE_PRODUCT_ID", "premium")
    return replace(create_fake_services(), app_store_verifier=create_app_store_verifier())


def sign_transaction(chain, keeper, **changes):
    transaction = {
        "originalTransactionId": "2000000001",
        "bundleId": "test.ikemori",
        "productId": "premium",
        "environment": "Production",
        "expiresDate": FIRST_EXPIRY,
        "appAccountToken": str(keeper.id),
    }
    return chain.sign_payload(transaction | changes)


def verify_receipt(keeper, receipt):
    body = {"store": "appStore", "receipt": receipt}
    return keeper.client.post("/subscription/verify", json=body)


def send_notification(client, chain, receipt):
    signed_payload = chain.sign_payload({"data": {"signedTransactionInfo": receipt}})
    body = {"signedPayload": signed_payload}
    return client.post("/subscription/app-store-notifications", json=body)


def test_purchase_grants_premium_with_credits(keeper, chain):
    profile = verify_receipt(keeper, sign_transaction(chain, keeper)).json["profile"]

    assert (profile["plan"], profile["studioCredits"]) == ("premium", 20)


def test_repeated_receipt_does_not_refill_credits(create_keeper, chain):
    keeper = create_keeper(plan="premium", studio_credits=3)

    response = verify_receipt(keeper, sign_transaction(chain, keeper))

    assert response.json["profile"]["studioCredits"] == 3


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"bundleId": "test.other"}, "invalidPurchase"),
        ({"productId": "stickers"}, "invalidPurchase"),
        ({"environment": "Sandbox"}, "invalidPurchase"),
        ({"expiresDate": None}, "invalidPurchase"),
        ({"expiresDate": YESTERDAY}, "purchaseExpired"),
        ({"revocationDate": YESTERDAY}, "purchaseExpired"),
        ({"appAccountToken": None}, "purchaseOfOtherAccount"),
    ],
)
def test_unusable_transaction_grants_nothing(keeper, chain, changes, expected_code):
    response = verify_receipt(keeper, sign_transaction(chain, keeper, **changes))

    assert (response.json["code"], get_plan(keeper)) == (expected_code, "free")


def test_chain_with_own_root_is_refused(keeper):
    response = verify_receipt(keeper, sign_transaction(CertificateChain(), keeper))

    assert response.json["code"] == "invalidPurchase"


def test_own_leaf_under_genuine_intermediate_is_refused(keeper, chain):
    forged_chain = CertificateChain()
    forged_chain.intermediate = chain.intermediate

    response = verify_receipt(keeper, sign_transaction(forged_chain, keeper))

    assert response.json["code"] == "invalidPurchase"


@pytest.mark.parametrize(
    "chain",
    [
        {"leaf_oid": None},
        {"intermediate_oid": None},
        {"is_intermediate_ca": False},
        {"lifetime": timedelta(days=1)},
    ],
    indirect=True,
)
def test_defective_chain_under_configured_root_is_refused(keeper, chain):
    response = verify_receipt(keeper, sign_transaction(chain, keeper))

    assert response.json["code"] == "invalidPurchase"


def test_altered_payload_is_refused(keeper, chain):
    header, _payload, signature = sign_transaction(chain, keeper).split(".")
    payload = sign_transaction(chain, keeper, expiresDate=SECOND_EXPIRY).split(".")[1]

    response = verify_receipt(keeper, f"{header}.{payload}.{signature}")

    assert response.json["code"] == "invalidPurchase"


@pytest.mark.parametrize(
    "receipt",
    ["text", "a.b.c", "鯉", jwt.encode({}, None, "none", headers={"x5c": ["a", "b", "c"]})],
)
def test_malformed_receipt_is_refused(keeper, receipt):
    assert verify_receipt(keeper, receipt).json["code"] == "invalidPurchase"


def test_receipt_made_for_other_account_is_refused(keeper, other_keeper, chain):
    response = verify_receipt(other_keeper, sign_transaction(chain, keeper))

    assert (response.status_code, get_plan(other_keeper)) == (409, "free")


def test_claimed_purchase_is_refused_for_second_account(keeper, other_keeper, chain):
    verify_receipt(keeper, sign_transaction(chain, keeper))

    response = verify_receipt(other_keeper, sign_transaction(chain, other_keeper))

    assert (response.status_code, get_plan(other_keeper)) == (409, "free")


def test_expiry_downgrades_and_clears_credits(keeper, chain, time_machine, run_periodic_task):
    verify_receipt(keeper, sign_transaction(chain, keeper))
    time_machine.move_to(NOW + timedelta(days=31))

    run_periodic_task()

    profile = keeper.client.get("/profile").json
    assert (profile["plan"], profile["studioCredits"]) == ("free", 0)


def test_renewal_notification_extends_premium(
    client, keeper, chain, time_machine, run_periodic_task
):
    verify_receipt(keeper, sign_transaction(chain, keeper))
    send_notification(client, chain, sign_transaction(chain, keeper, expiresDate=SECOND_EXPIRY))
    time_machine.move_to(NOW + timedelta(days=31))

    run_periodic_task()

    assert get_plan(keeper) == "premium"


def test_receipt_from_before_refund_grants_nothing(client, keeper, chain):
    receipt = sign_transaction(chain, keeper)
    verify_receipt(keeper, receipt)
    send_notification(client, chain, sign_transaction(chain, keeper, revocationDate=YESTERDAY))

    response = verify_receipt(keeper, receipt)

    assert (response.json["code"], get_plan(keeper)) == ("purchaseExpired", "free")


def test_refund_of_earlier_period_keeps_premium(client, keeper, chain):
    verify_receipt(keeper, sign_transaction(chain, keeper, expiresDate=SECOND_EXPIRY))

    send_notification(client, chain, sign_transaction(chain, keeper, revocationDate=YESTERDAY))

    assert get_plan(keeper) == "premium"


def test_forged_notification_is_refused(client, keeper, chain):
    response = send_notification(client, CertificateChain(), sign_transaction(chain, keeper))

    assert response.status_code == 422
