"""Everything that differs between production and development."""

from dataclasses import dataclass

from flask import current_app


@dataclass(frozen=True)
class Services:
    pass


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services
