"""Everything that differs between production and development."""

from dataclasses import dataclass

from flask import current_app

from ikemori.integrations.model import ModelClient
from ikemori.integrations.push import PushSender


@dataclass(frozen=True)
class Services:
    model_client: ModelClient
    push_sender: PushSender


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services
