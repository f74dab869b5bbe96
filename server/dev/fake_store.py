"""An app store that accepts the unsigned receipts of the app's fake billing service."""

from pydantic import TypeAdapter, ValidationError

from ikemori.integrations.purchases import InvalidPurchaseError, Purchase

PURCHASE_ADAPTER = TypeAdapter(Purchase)


class FakeAppStoreVerifier:
    """Reads a receipt or a notification as a `Purchase` in JSON."""

    def verify_purchase(self, receipt: str) -> Purchase:
        try:
            return PURCHASE_ADAPTER.validate_json(receipt)
        except ValidationError as error:
            raise InvalidPurchaseError("receipt must be a Purchase in JSON") from error

    def verify_notification(self, signed_payload: str) -> Purchase | None:
        return self.verify_purchase(signed_payload)
