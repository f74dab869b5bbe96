from typing import BinaryIO

import click
from flask.cli import AppGroup

from ikemori.core.database import db_session
from ikemori.energy.entsoe import PriceDocumentError, parse_price_document
from ikemori.energy.prices import SLOT_DURATION
from ikemori.energy.service import AREA_NAMES, store_spot_prices

prices_group = AppGroup("prices", help="Manage electricity prices.")


@prices_group.command("import")
@click.argument("file", type=click.File("rb"))
def import_prices(file: BinaryIO) -> None:
    """Import an ENTSO-E day-ahead price document (A44 XML). A repeat replaces its prices."""
    try:
        prices = parse_price_document(file.read())
    except PriceDocumentError as error:
        raise click.ClickException(f"Nothing was imported: {error}") from None
    store_spot_prices(prices)
    db_session.commit()
    for area_code in sorted({code for code, _starts_at in prices}):
        slots = {start: price for (code, start), price in prices.items() if code == area_code}
        click.echo(
            f"{AREA_NAMES.get(area_code, area_code)}: {len(slots)} quarter hours from "
            f"{min(slots):%Y-%m-%d %H:%M} to {max(slots) + SLOT_DURATION:%Y-%m-%d %H:%M} UTC, "
            f"mean {sum(slots.values()) / len(slots):.2f} EUR/MWh"
        )
