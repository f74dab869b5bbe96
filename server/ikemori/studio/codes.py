"""Card codes, such as `K7F2-9QHM`."""

from ikemori.core import codes
from ikemori.core.settings import get_settings

CODE_PATTERN = r"^[0-9A-Z]{4}-[0-9A-Z]{4}$"


def generate_code() -> str:
    return codes.generate_code(group_count=2)


def build_page_url(code: str) -> str:
    return f"{get_settings().public_url}/cards/{code}"
