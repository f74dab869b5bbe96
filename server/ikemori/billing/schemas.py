from datetime import datetime

from pydantic import ConfigDict, Field

from ikemori.accounts.schemas import ProfileResponse
from ikemori.billing.models import Store, SubscriptionSource
from ikemori.core.schemas import RequestSchema, ResponseSchema

MAX_RECEIPT_LENGTH = 50_000


class PurchaseReceipt(RequestSchema):
    store: Store
    receipt: str = Field(
        min_length=1,
        max_length=MAX_RECEIPT_LENGTH,
        description="The App Store's signed transaction, or Google Play's purchase token.",
    )


class AppStoreNotification(RequestSchema):
    model_config = ConfigDict(extra="ignore")

    signed_payload: str = Field(max_length=MAX_RECEIPT_LENGTH)


class ActiveSubscription(ResponseSchema):
    source: SubscriptionSource
    expires_at: datetime | None


class SubscriptionResponse(ResponseSchema):
    profile: ProfileResponse
    subscription: ActiveSubscription | None
