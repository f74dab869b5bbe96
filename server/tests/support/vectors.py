import json
from pathlib import Path

import pytest


def parametrize_with_vectors(file_stem):
    """Run a test once for each `vector` of a file that the app's tests read too."""
    vectors = json.loads((Path(__file__).parents[1] / "vectors" / f"{file_stem}.json").read_bytes())
    return pytest.mark.parametrize("vector", vectors, ids=lambda vector: vector.get("name"))
