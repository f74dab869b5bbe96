from pathlib import Path

import click
from flask.cli import AppGroup

from ikemori.core.database import db_session
from ikemori.shop.catalogue_file import CatalogueError, read_catalogue
from ikemori.shop.service import replace_catalogue

shop_group = AppGroup("shop", help="Maintain the shop's catalogue.")


@shop_group.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def import_catalogue(file: Path) -> None:
    """Replace the catalogue with the products in FILE. A file with an error changes nothing."""
    try:
        products = read_catalogue(file.read_bytes())
    except CatalogueError as error:
        raise click.ClickException(f"Nothing was imported.\n{error}") from None
    replace_catalogue(products)
    db_session.commit()
    click.echo(f"Imported products: {len(products)}")
