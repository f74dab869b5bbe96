"""Everything that differs between production and development."""

from dataclasses import dataclass

from flask import current_app

from ikemori.integrations.model import ModelClient
from ikemori.integrations.purchases import AppStoreVerifier, GooglePlayVerifier
from ikemori.integrations.push import PushSender


@dataclass(frozen=True)
class Services:
    model_client: ModelClient
    push_sender: PushSender
    # None when the operator has not configured the store; its purchases then grant nothing.
    app_store_verifier: AppStoreVerifier | None = None
    google_play_verifier: GooglePlayVerifier | None = None


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services
