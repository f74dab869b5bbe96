"""Builds the application from the environment, with the real services."""

from ikemori.accounts.email_addresses import find_email_address
from ikemori.app import create_app
from ikemori.core.api import ApiApplication
from ikemori.core.settings import Settings, load_settings
from ikemori.integrations.app_store import create_app_store_verifier
from ikemori.integrations.google_play import create_google_play_verifier
from ikemori.integrations.openai_compatible import ModelSettings, OpenAiCompatibleClient
from ikemori.integrations.push import SocketAndEmailPushSender
from ikemori.integrations.services import Services


def create_production_app() -> ApiApplication:
    settings = load_settings(Settings)
    services = Services(
        model_client=OpenAiCompatibleClient(load_settings(ModelSettings)),
        push_sender=SocketAndEmailPushSender(find_email_address),
        app_store_verifier=create_app_store_verifier(),
        google_play_verifier=create_google_play_verifier(),
    )
    return create_app(settings, services)
