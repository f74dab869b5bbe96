"""The fakes that development and tests hand to `create_app`."""

from dev.fake_store import FakeAppStoreVerifier
from dev.model.client import FakeModelClient
from dev.push import RecordingPushSender
from ikemori.integrations.services import Services


def create_fake_services() -> Services:
    return Services(
        model_client=FakeModelClient(),
        push_sender=RecordingPushSender(),
        app_store_verifier=FakeAppStoreVerifier(),
    )
