"""Gives an account one resource of each kind that a request can name."""

from dataclasses import replace
from typing import Any
from uuid import UUID, uuid4

from flask.testing import FlaskClient

from dev.api_examples.requests import list_example_requests
from ikemori.accounts.models import Profile
from ikemori.accounts.revisions import save_records
from ikemori.accounts.sessions import create_session_token
from ikemori.alerts.models import Alert
from ikemori.core.api import ApiApplication
from ikemori.core.database import db_session, get_current_time
from ikemori.devices.credentials import generate_credentials, provision_controller
from ikemori.koi.models import Koi
from ikemori.media.models import Photo
from ikemori.ponds.models import Pond, WaterTest

PRIVATE_POND_NAME = "Private pond"


class ExampleAccount:
    """A signed-in account. `resources` maps placeholder names to its ids."""

    def __init__(self, app: ApiApplication, profile_id: UUID | None = None) -> None:
        """Sign in to the Premium account `profile_id`, or to a new one, and add synced records."""
        self.app = app
        self.requests = list_example_requests(app)
        with app.app_context():
            profile = db_session.get_one(Profile, profile_id) if profile_id else _add_profile()
            profile.studio_credits = 20
            self.token = create_session_token(profile)
            self.resources = _add_records(profile)
            db_session.commit()
        self.client: FlaskClient = app.test_client()
        self.client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {self.token}"
        self.call_operation("upload_photo")
        self.call_operation("upload_photo", photo=self.resources["soldKoiPhoto"])

    def call_operation(
        self, operation_id: str, body: dict[str, Any] | None = None, **resources: str
    ) -> Any:
        """Send an example request, with another `body` or other `resources`, that must succeed."""
        request = self.requests[operation_id]
        request = replace(request, body=body or request.body)
        response = request.send(self.client, self.resources | resources)
        if response.status_code >= 400:
            raise RuntimeError(f"{operation_id} answered {response.status_code}: {response.text}")
        return response.json

    def add_all_resources(self) -> "ExampleAccount":
        self._add_model_results()
        self._add_equipment()
        self._add_market_activity(buyer=ExampleAccount(self.app))
        return self

    def _add_model_results(self) -> None:
        message_id, thread_id = str(uuid4()), str(uuid4())
        self.call_operation(
            "ask_advisor", {"id": message_id, "threadId": thread_id, "text": "Hello"}
        )
        card = self.call_operation("create_studio_card")
        self.resources.update(
            advisorMessage=message_id,
            advisorThread=thread_id,
            card=card["id"],
            cardCode=card["code"],
            pairing=self.call_operation("create_pairing")["id"],
        )

    def _add_equipment(self) -> None:
        equipment = self.call_operation("pair_controller", pairingCode=self._provision_controller())
        light = next(device for device in equipment["devices"] if device["channel"] == "light")
        self.resources.update(device=light["id"], pairingCode=self._provision_controller())
        devices = self.call_operation("add_schedule")["devices"]
        self.resources.update(
            schedule=next(item["id"] for device in devices for item in device["schedules"]),
            gateway=self.call_operation("add_plug")["gatewayId"],
            panel=self.call_operation("create_panel")["id"],
        )

    def _add_market_activity(self, buyer: "ExampleAccount") -> None:
        listing_id = self.call_operation("save_koi_listing")["id"]
        thread_id = buyer.call_operation("open_inbox_thread", sellerListing=listing_id)["id"]
        buyer.call_operation("send_inbox_message", inboxThread=thread_id)
        self.resources.update(
            listing=listing_id,
            sellerListing=buyer.call_operation("save_koi_listing")["id"],
            inboxThread=thread_id,
            transfer=self._start_transfer(buyer),
            incomingTransfer=buyer._start_transfer(self),
        )

    def _start_transfer(self, recipient: "ExampleAccount") -> str:
        body = {"koiId": "{soldKoi}", "toEmail": recipient.resources["email"]}
        return str(self.call_operation("start_transfer", body)["id"])

    def _provision_controller(self) -> str:
        credentials = generate_credentials()
        with self.app.app_context():
            provision_controller(credentials)
            db_session.commit()
        return credentials.pairing_code


def _add_profile() -> Profile:
    profile = Profile(email=f"{uuid4().hex[:8]}@example.test", display_name="Koi", plan="premium")
    db_session.add(profile)
    db_session.flush()
    return profile


def _add_records(profile: Profile) -> dict[str, str]:
    now = get_current_time()
    pond = Pond(id=uuid4(), name=PRIVATE_POND_NAME, volume_l=12_000)
    koi = {
        name: Koi(id=uuid4(), pond_id=pond.id, name="Hana", variety="kohaku", sex=sex)
        for name, sex in (("koi", "f"), ("maleKoi", "m"), ("soldKoi", "f"))
    }
    records = {
        "pond": pond,
        "waterTest": WaterTest(pond_id=pond.id, taken_at=now, ph=7.5),
        **koi,
        "photo": Photo(koi_id=koi["koi"].id, taken_at=now),
        "soldKoiPhoto": Photo(koi_id=koi["soldKoi"].id, taken_at=now),
    }
    for record in records.values():
        save_records(profile.id, [record])
        db_session.flush()
    source = {"pond_id": pond.id, "source_id": pond.id, "source_name": pond.name}
    alert = Alert(id=uuid4(), owner_id=profile.id, cause="tempHigh", at=now, **source)
    db_session.add(alert)
    ids = {name: str(record.id) for name, record in records.items()}
    return ids | {"alert": str(alert.id), "email": profile.email, "slug": profile.storefront_slug}
