import json
from pathlib import Path
from typing import get_args

import click
import segno
from flask.cli import AppGroup

from ikemori.core.database import db_session
from ikemori.devices.credentials import (
    CONTROLLER_CHANNELS,
    QR_PREFIX,
    generate_credentials,
    provision_controller,
)
from ikemori.devices.models import Channel

devices_group = AppGroup("devices", help="Manage pond controllers.")


@devices_group.command("provision")
@click.option(
    "--channel",
    "channels",
    type=click.Choice(get_args(Channel)),
    multiple=True,
    default=CONTROLLER_CHANNELS,
    show_default=True,
    help="An output of the controller. Repeat it for each one.",
)
@click.option(
    "--output-directory",
    type=click.Path(exists=True, file_okay=False, writable=True, path_type=Path),
    default=".",
    help="Where to write the pairing QR code.",
)
def provision_controller_command(channels: tuple[Channel, ...], output_directory: Path) -> None:
    """Create a controller's secret and pairing QR code. The secret is printed only once."""
    credentials = generate_credentials()
    provision_controller(credentials, channels)
    qr_path = output_directory / f"controller-{credentials.id}.png"
    segno.make_qr(QR_PREFIX + credentials.pairing_code, error="q").save(str(qr_path), scale=10)
    db_session.commit()
    result = {
        "id": str(credentials.id),
        "secret": credentials.secret,
        "pairingCode": credentials.pairing_code,
        "qrFile": str(qr_path),
    }
    click.echo(json.dumps(result, indent=2))
