from uuid import UUID

import click
from flask.cli import AppGroup

from ikemori.core.errors import NotFoundError
from ikemori.market import service

listings_group = AppGroup("listings", help="Moderate the market.")


@listings_group.command("remove")
@click.argument("listing_id", type=click.UUID)
def remove_listing(listing_id: UUID) -> None:
    """Take a listing off the market. Its koi cannot be listed again."""
    try:
        service.remove_listing(listing_id)
    except NotFoundError as error:
        raise click.ClickException(error.body.message) from None
    click.echo(f"Removed listing {listing_id}")
