"""Text that the server writes for users: mail, push messages and public pages."""

import json
from functools import cache
from pathlib import Path
from typing import Literal

Language = Literal["en", "no", "de", "nl", "ja"]
LOCALES_DIRECTORY = Path(__file__).parent.parent / "locales"


@cache
def load_messages(language: Language, namespace: str) -> dict[str, str]:
    path = LOCALES_DIRECTORY / language / f"{namespace}.json"
    messages: dict[str, str] = json.loads(path.read_bytes())
    return messages


def translate_text(language: Language, key: str, **values: object) -> str:
    """Format the message at `key`, which has the form `<namespace>:<name>`, with `values`."""
    namespace, name = key.split(":")
    return load_messages(language, namespace)[name].format(**values)
