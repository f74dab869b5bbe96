"""Builds the application from the environment, with the real services."""

from ikemori.app import create_app
from ikemori.core.api import ApiApplication
from ikemori.core.settings import Settings, load_settings
from ikemori.integrations.services import Services


def create_production_app() -> ApiApplication:
    return create_app(load_settings(Settings), Services())
