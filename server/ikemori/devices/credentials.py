"""The secrets and pairing codes of gateways."""

import hashlib
import re
import secrets
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select

from ikemori.core.codes import generate_code
from ikemori.core.database import db_session
from ikemori.core.errors import ApiError
from ikemori.devices.models import Channel, Gateway, GatewayKind, ProvisionedController

MISREAD_CHARACTERS = str.maketrans("OIL", "011")
QR_PREFIX = "IKEMORI:"
CONTROLLER_CHANNELS: tuple[Channel, ...] = (
    "pump",
    "aeration",
    "uv",
    "heater",
    "light",
    "feeder",
    "topup",
)


@dataclass(frozen=True)
class ControllerCredentials:
    id: UUID
    secret: str
    pairing_code: str


def hash_secret(secret: str) -> str:
    """Secrets and pairing codes are random, so an unsalted hash can serve as their lookup key."""
    return hashlib.sha256(secret.encode()).hexdigest()


def hash_pairing_code(code: str) -> str:
    code = unicodedata.normalize("NFKC", code).upper().strip().removeprefix(QR_PREFIX)
    return hash_secret(re.sub(r"[^0-9A-Z]", "", code).translate(MISREAD_CHARACTERS))


def generate_credentials() -> ControllerCredentials:
    return ControllerCredentials(uuid4(), secrets.token_urlsafe(32), generate_code(group_count=3))


def provision_controller(
    credentials: ControllerCredentials, channels: Sequence[Channel] = CONTROLLER_CHANNELS
) -> ProvisionedController:
    """Register a new controller. The caller commits."""
    controller = ProvisionedController(
        id=credentials.id,
        secret_hash=hash_secret(credentials.secret),
        pairing_code_hash=hash_pairing_code(credentials.pairing_code),
        channels=list(dict.fromkeys(channels)),
    )
    db_session.add(controller)
    return controller


def authenticate_gateway(kind: GatewayKind, secret: str) -> Gateway:
    statement = select(Gateway).where(Gateway.secret_hash == hash_secret(secret))
    gateway = db_session.scalar(statement.where(Gateway.kind == kind))
    db_session.close()
    if gateway is None:
        raise ApiError(403, "notPaired", f"No paired {kind} has this secret")
    return gateway
