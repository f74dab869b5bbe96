"""Card codes, such as `K7F2-9QHM`."""

import secrets

from ikemori.core.settings import get_settings

# Crockford's base 32, which omits the letters that can be misread as digits.
CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_PATTERN = r"^[0-9A-Z]{4}-[0-9A-Z]{4}$"


def generate_code() -> str:
    characters = "".join(secrets.choice(CODE_ALPHABET) for _ in range(8))
    return f"{characters[:4]}-{characters[4:]}"


def build_page_url(code: str) -> str:
    return f"{get_settings().public_url}/cards/{code}"
