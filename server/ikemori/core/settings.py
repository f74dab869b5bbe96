"""Server settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Literal, TypeVar

from flask import current_app
from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings

SettingsType = TypeVar("SettingsType", bound=BaseSettings)


class Settings(BaseSettings):
    database_url: str
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    public_url: str
    media_directory: Path
    smtp_host: str
    smtp_sender: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    sentry_dsn: str | None = None
    # Namespaces every Redis key and pub/sub channel, so that deployments can share one Redis.
    redis_key_prefix: str = "ikemori"
    # The number of reverse proxies whose X-Forwarded-For entries are trusted.
    proxy_count: int = Field(default=0, ge=0)
    sign_in_codes_per_ip_per_hour: int = 30
    # Browser origins that may open a socket, in addition to public_url.
    socket_origins: list[str] | Literal["*"] = []

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read `settings_class` from the environment, or exit naming each unusable variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("Invalid environment. " + "; ".join(problems)) from None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
