import pytest

from ikemori.ponds.models import Pond
from tests.support.spreadsheets import post_spreadsheet


@pytest.fixture
def pond(keeper):
    return keeper.add_record(Pond(name="Garden", volume_l=12_000))


@pytest.fixture
def preview_import(keeper, pond):
    """Return the body of a dry run."""

    def preview_import(content, **options):
        return post_spreadsheet(keeper, pond.id, content, options or None, dryRun="true").json

    return preview_import
