"""The fakes that development and tests hand to `create_app`."""

from dev.push import RecordingPushSender
from ikemori.integrations.services import Services


def create_fake_services() -> Services:
    return Services(
        push_sender=RecordingPushSender(),
    )
