from datetime import datetime
from pathlib import Path

import click
from flask.cli import AppGroup

from ikemori.core.database import db_session, get_current_time
from ikemori.vets.import_file import VetFileError, parse_vet_file
from ikemori.vets.service import store_vets

vets_group = AppGroup("vets", help="Manage the vet directory.")


@vets_group.command("import")
@click.argument(
    "paths",
    metavar="FILE...",
    nargs=-1,
    required=True,
    type=click.Path(exists=True, dir_okay=False, path_type=Path),
)
@click.option(
    "--date",
    "data_time",
    type=click.DateTime(["%Y-%m-%d"]),
    help="The date of a file that has no timestamp. The default is today.",
)
@click.option("--replace", "should_replace", is_flag=True, help="Delete all other vets.")
def import_vets(paths: tuple[Path, ...], data_time: datetime | None, should_replace: bool) -> None:
    """Add or update vets from Overpass JSON or GeoJSON files, all or nothing."""
    default_date = (data_time or get_current_time()).date()
    vet_files = []
    for path in paths:
        try:
            vet_files.append(parse_vet_file(path.read_bytes(), default_date))
        except VetFileError as error:
            raise click.ClickException(f"{path}: {error}. Nothing was imported.") from None
    vet_count = store_vets([vet for file in vet_files for vet in file.vets], should_replace)
    db_session.commit()
    skipped_count = sum(file.skipped_count for file in vet_files)
    click.echo(f"Imported: {vet_count}. Skipped (no name, no position or no vet): {skipped_count}.")
