import json
from functools import cache
from pathlib import Path
from typing import Any

from ikemori.core.translations import Language


@cache
def load_answers(language: Language) -> dict[str, Any]:
    path = Path(__file__).parent / "answers" / f"{language}.json"
    answers: dict[str, Any] = json.loads(path.read_bytes())
    return answers
