"""Local defaults for the settings that production requires."""

import os
from pathlib import Path
from typing import Literal

from pydantic import SecretStr

from ikemori.core.settings import Settings

DATA_DIRECTORY = Path(__file__).parent / ".data"
PORT = int(os.environ.get("PORT", "8000"))


class DevelopmentSettings(Settings):
    # Phones on the same network must reach the API, so the default is every interface.
    host: str = "0.0.0.0"
    port: int = PORT
    database_url: str = "postgresql:///ikemori_dev"
    redis_url: str = "redis://127.0.0.1:6379/0"
    redis_key_prefix: str = "ikemori-dev"
    secret_key: SecretStr = SecretStr("development-only-secret-key-000000")
    public_url: str = f"http://localhost:{PORT}"
    media_directory: Path = DATA_DIRECTORY / "media"
    smtp_host: str = "127.0.0.1"
    smtp_port: int = PORT + 1
    smtp_security: Literal["starttls", "tls", "none"] = "none"
    smtp_sender: str = "Ikemori <no-reply@ikemori.test>"
    sign_in_codes_per_ip_per_hour: int = 10_000
    socket_origins: list[str] | Literal["*"] = "*"
