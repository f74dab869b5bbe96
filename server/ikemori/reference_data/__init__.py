"""JSON tables that the server and the app both read."""

import json
from functools import cache
from pathlib import Path
from typing import Any


@cache
def load_table(table_name: str) -> Any:
    """Return the parsed contents of `<table_name>.json`."""
    return json.loads((Path(__file__).parent / f"{table_name}.json").read_bytes())
