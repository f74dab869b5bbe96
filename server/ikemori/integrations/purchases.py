"""The interfaces through which the server learns what an app store has sold."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


@dataclass(frozen=True)
class Purchase:
    """A Premium subscription, as its store reports it."""

    # Constant across renewals: `originalTransactionId` or the purchase token.
    purchase_id: str
    # The profile id that the app passed to the store when the purchase started.
    account_token: str | None
    expires_at: datetime
    # True if the store grants no access whatever `expires_at` says: refunded, on hold, paused.
    is_revoked: bool = False
    replaced_purchase_id: str | None = None
    needs_acknowledgement: bool = False


class InvalidPurchaseError(Exception):
    """The receipt is forged or malformed, or is for another app or product."""


class StoreUnavailableError(Exception):
    """The store gave no usable answer. The same receipt may succeed later."""


class StorePayload(BaseModel):
    """JSON from a store: camelCase, with unknown fields ignored."""

    model_config = ConfigDict(alias_generator=to_camel)


class AppStoreVerifier(Protocol):
    def verify_purchase(self, receipt: str) -> Purchase:
        """Return the purchase in the signed transaction `receipt`."""

    def verify_notification(self, signed_payload: str) -> Purchase | None:
        """Return the purchase in a server notification, or None if it carries no transaction."""


class GooglePlayVerifier(Protocol):
    def verify_purchase(self, receipt: str) -> Purchase:
        """Return the current state of the purchase token `receipt`."""

    def acknowledge_purchase(self, purchase_id: str) -> None:
        """Confirm delivery. Google Play refunds a purchase that stays unacknowledged."""
