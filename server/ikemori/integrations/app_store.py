"""Verifies the JWS values that the App Store signs, without a network call."""

from base64 import b64decode
from datetime import datetime
from typing import Any, Literal

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from pydantic import AwareDatetime, BaseModel, FilePath
from pydantic_settings import BaseSettings

from ikemori.core.settings import load_settings
from ikemori.integrations.purchases import InvalidPurchaseError, Purchase, StorePayload

LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
# ValueError includes pydantic's ValidationError and the errors of base64 and DER decoding.
VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.DuplicateExtension,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    TypeError,
    ValueError,
)


class AppStoreSettings(BaseSettings):
    # Apple Root CA - G3, in the DER form in which Apple publishes it.
    app_store_root_certificate: FilePath | None = None
    app_store_bundle_id: str | None = None
    app_store_product_id: str | None = None
    app_store_environment: Literal["Production", "Sandbox"] = "Production"


class JwsHeader(BaseModel):
    x5c: tuple[str, str, str]


class SignedPayload(StorePayload):
    # The store sends dates as epoch milliseconds, which pydantic converts.
    signed_date: AwareDatetime


class Transaction(StorePayload):
    original_transaction_id: str
    bundle_id: str
    product_id: str
    environment: str
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    app_account_token: str | None = None


class NotificationData(StorePayload):
    signed_transaction_info: str | None = None


class Notification(StorePayload):
    data: NotificationData = NotificationData()


class SignedTransactionVerifier:
    def __init__(
        self, root_certificate: x509.Certificate, bundle_id: str, product_id: str, environment: str
    ) -> None:
        self._root_certificate = root_certificate
        self._expected_product = (bundle_id, product_id, environment)

    def verify_purchase(self, receipt: str) -> Purchase:
        try:
            transaction = Transaction.model_validate(self._decode_jws(receipt))
        except VERIFICATION_ERRORS as error:
            raise InvalidPurchaseError(f"receipt failed verification: {error!r:.200}") from error
        product = (transaction.bundle_id, transaction.product_id, transaction.environment)
        if product != self._expected_product:
            raise InvalidPurchaseError(
                f"bundleId, productId and environment must be {self._expected_product}, "
                f"got {product}"
            )
        return Purchase(
            purchase_id=transaction.original_transaction_id,
            account_token=transaction.app_account_token,
            expires_at=transaction.expires_date,
            is_revoked=transaction.revocation_date is not None,
        )

    def verify_notification(self, signed_payload: str) -> Purchase | None:
        try:
            notification = Notification.model_validate(self._decode_jws(signed_payload))
        except VERIFICATION_ERRORS as error:
            message = f"signedPayload failed verification: {error!r:.200}"
            raise InvalidPurchaseError(message) from error
        receipt = notification.data.signed_transaction_info
        return self.verify_purchase(receipt) if receipt else None

    def _decode_jws(self, token: str) -> dict[str, Any]:
        header = JwsHeader.model_validate(jwt.get_unverified_header(token))
        # The third certificate is the sender's own claim of a root, so it is never read.
        leaf, intermediate = (
            x509.load_der_x509_certificate(b64decode(encoded)) for encoded in header.x5c[:2]
        )
        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise ValueError(f"leaf key must be an EC key, got {type(public_key).__name__}")
        payload = jwt.decode(token, jwt.Key.load(public_key, "ES256"), algorithms=["ES256"])
        self._check_chain(leaf, intermediate, SignedPayload.model_validate(payload).signed_date)
        return payload

    def _check_chain(
        self, leaf: x509.Certificate, intermediate: x509.Certificate, signed_at: datetime
    ) -> None:
        intermediate.verify_directly_issued_by(self._root_certificate)
        leaf.verify_directly_issued_by(intermediate)
        leaf.extensions.get_extension_for_oid(LEAF_OID)
        intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
        if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
            raise ValueError("intermediate certificate must be a CA")
        for certificate in (leaf, intermediate, self._root_certificate):
            if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
                raise ValueError(f"{certificate.subject} is not valid at signedDate {signed_at}")


def create_app_store_verifier() -> SignedTransactionVerifier | None:
    """Build the verifier from the environment. Returns None if no root certificate is set."""
    settings = load_settings(AppStoreSettings)
    if not settings.app_store_root_certificate:
        return None
    if not settings.app_store_bundle_id or not settings.app_store_product_id:
        raise SystemExit(
            "Invalid environment. APP_STORE_ROOT_CERTIFICATE requires APP_STORE_BUNDLE_ID "
            "and APP_STORE_PRODUCT_ID"
        )
    return SignedTransactionVerifier(
        x509.load_der_x509_certificate(settings.app_store_root_certificate.read_bytes()),
        settings.app_store_bundle_id,
        settings.app_store_product_id,
        settings.app_store_environment,
    )
