import click
from flask.cli import with_appcontext

from ikemori.sync.epoch import rotate_epoch


@click.command("rotate-sync-epoch")
@with_appcontext
def rotate_sync_epoch() -> None:
    """Make every phone pull everything and return the records that a restored backup lacks."""
    click.echo(f"The sync epoch is now {rotate_epoch()}")
