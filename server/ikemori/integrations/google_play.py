"""Reads and acknowledges subscriptions through the Google Play Developer API."""

import re
from datetime import datetime, timedelta

import httpx
import jwt
from pydantic import AwareDatetime, BaseModel, FilePath, SecretStr, ValidationError
from pydantic_settings import BaseSettings

from ikemori.core.database import get_current_time
from ikemori.core.settings import load_settings
from ikemori.integrations.purchases import (
    InvalidPurchaseError,
    Purchase,
    StorePayload,
    StoreUnavailableError,
)

API_URL = "https://androidpublisher.googleapis.com"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 10
ASSERTION_LIFETIME = timedelta(minutes=10)
ACCESS_TOKEN_EXPIRY_MARGIN = timedelta(minutes=1)
# A purchase token becomes a path segment, so it cannot hold a separator or be a dot segment.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
UNKNOWN_TOKEN_STATUSES = {400, 404, 410}
ENTITLED_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}


class GooglePlaySettings(BaseSettings):
    google_play_service_account_file: FilePath | None = None
    google_play_package_name: str | None = None
    google_play_product_id: str | None = None


class ServiceAccount(BaseModel):
    """The JSON key file of a Google Cloud service account."""

    client_email: str
    private_key: SecretStr
    token_uri: str


class AccessToken(BaseModel):
    access_token: str
    expires_in: int


class LineItem(StorePayload):
    product_id: str
    # Absent while the first payment is pending.
    expiry_time: AwareDatetime | None = None


class AccountIdentifiers(StorePayload):
    obfuscated_external_account_id: str | None = None


class SubscriptionPurchase(StorePayload):
    subscription_state: str
    line_items: list[LineItem]
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class PlayDeveloperApiVerifier:
    def __init__(
        self, api_url: str, service_account: ServiceAccount, package_name: str, product_id: str
    ) -> None:
        self._purchases_url = f"{api_url}/androidpublisher/v3/applications/{package_name}/purchases"
        self._service_account = service_account
        self._product_id = product_id
        self._client = httpx.Client(timeout=TIMEOUT_SECONDS)
        self._access_token = ""
        self._access_token_expires_at = get_current_time()

    def verify_purchase(self, receipt: str) -> Purchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidPurchaseError(f"receipt must match {PURCHASE_TOKEN_PATTERN.pattern}")
        response = self._send_request("GET", f"subscriptionsv2/tokens/{receipt}")
        try:
            subscription = SubscriptionPurchase.model_validate_json(response.content)
        except ValidationError as error:
            raise StoreUnavailableError("subscriptionsv2.get returned an invalid body") from error
        is_entitled = subscription.subscription_state in ENTITLED_STATES
        is_pending = subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
        return Purchase(
            purchase_id=receipt,
            account_token=subscription.external_account_identifiers.obfuscated_external_account_id,
            expires_at=self._get_expiry_time(subscription),
            is_revoked=not is_entitled,
            replaced_purchase_id=subscription.linked_purchase_token,
            needs_acknowledgement=is_entitled and is_pending,
        )

    def acknowledge_purchase(self, purchase_id: str) -> None:
        path = f"subscriptions/{self._product_id}/tokens/{purchase_id}:acknowledge"
        self._send_request("POST", path, body={})

    def _get_expiry_time(self, subscription: SubscriptionPurchase) -> datetime:
        for item in subscription.line_items:
            if item.product_id == self._product_id:
                return item.expiry_time or get_current_time()
        raise InvalidPurchaseError(f"lineItems has no item with productId {self._product_id}")

    def _send_request(
        self, method: str, path: str, body: dict[str, str] | None = None
    ) -> httpx.Response:
        try:
            headers = {"Authorization": f"Bearer {self._get_access_token()}"}
            url = f"{self._purchases_url}/{path}"
            response = self._client.request(method, url, headers=headers, json=body)
        except (httpx.HTTPError, ValidationError) as error:
            raise StoreUnavailableError(f"Google Play request failed: {error!r:.200}") from error
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidPurchaseError(f"Google Play answered {response.status_code} for receipt")
        if not response.is_success:
            raise StoreUnavailableError(f"Google Play answered {response.status_code}")
        return response

    def _get_access_token(self) -> str:
        now = get_current_time()
        if now >= self._access_token_expires_at - ACCESS_TOKEN_EXPIRY_MARGIN:
            token = self._request_access_token(now)
            self._access_token = token.access_token
            self._access_token_expires_at = now + timedelta(seconds=token.expires_in)
        return self._access_token

    def _request_access_token(self, now: datetime) -> AccessToken:
        account = self._service_account
        claims = {
            "iss": account.client_email,
            "scope": OAUTH_SCOPE,
            "aud": account.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        key = jwt.Key.load(account.private_key.get_secret_value(), "RS256")
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, key, "RS256"),
        }
        response = self._client.post(account.token_uri, data=form).raise_for_status()
        return AccessToken.model_validate_json(response.content)


def create_google_play_verifier() -> PlayDeveloperApiVerifier | None:
    """Build the verifier from the environment. Returns None if no service account is set."""
    settings = load_settings(GooglePlaySettings)
    if not settings.google_play_service_account_file:
        return None
    if not settings.google_play_package_name or not settings.google_play_product_id:
        raise SystemExit(
            "Invalid environment. GOOGLE_PLAY_SERVICE_ACCOUNT_FILE requires "
            "GOOGLE_PLAY_PACKAGE_NAME and GOOGLE_PLAY_PRODUCT_ID"
        )
    return PlayDeveloperApiVerifier(
        API_URL,
        ServiceAccount.model_validate_json(settings.google_play_service_account_file.read_bytes()),
        settings.google_play_package_name,
        settings.google_play_product_id,
    )
