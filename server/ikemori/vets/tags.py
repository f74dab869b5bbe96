"""Reads a vet's details from OpenStreetMap tags or plain GeoJSON properties."""

import re
import unicodedata
from typing import Any

# Control characters, which include U+0000, and lone surrogates cannot be stored or shown.
UNPRINTABLE_PATTERN = re.compile(r"[\x00-\x1f\x7f\ud800-\udfff]")
WEBSITE_PATTERN = re.compile(r"(?P<scheme>https?://)?[\w-]+(\.[\w-]+)+([/?#]\S*)?", re.IGNORECASE)
MIN_PHONE_DIGIT_COUNT = 5


def normalize_tags(raw_tags: dict[str, Any]) -> dict[str, str]:
    """Return the non-blank text and integer values of `raw_tags`, under lower-case keys."""
    tags = {
        key.lower(): " ".join(UNPRINTABLE_PATTERN.sub(" ", str(value)).split())
        for key, value in raw_tags.items()
        if isinstance(value, str | int)
    }
    return {key: unicodedata.normalize("NFC", value) for key, value in tags.items() if value}


def get_name(tags: dict[str, str]) -> str | None:
    return tags.get("name")


def get_address(tags: dict[str, str]) -> str | None:
    if address := tags.get("address") or tags.get("addr:full"):
        return address
    street = _join_tags(tags, "addr:street", "addr:housenumber")
    town = _join_tags(tags, "addr:postcode", "addr:city")
    return ", ".join(filter(None, [street, town])) or None


def get_phone(tags: dict[str, str]) -> str | None:
    """Return the first number, since the app dials the whole value."""
    value = tags.get("phone") or tags.get("contact:phone") or tags.get("contact:mobile") or ""
    phone = unicodedata.normalize("NFKC", re.split("[;,]", value)[0]).strip()
    return phone if sum(map(str.isdigit, phone)) >= MIN_PHONE_DIGIT_COUNT else None


def get_website(tags: dict[str, str]) -> str | None:
    """Return the first address as an HTTP or HTTPS URL, or None if it is neither."""
    value = tags.get("website") or tags.get("contact:website") or ""
    match = WEBSITE_PATTERN.fullmatch(value.split(";")[0].strip())
    if not match:
        return None
    return match[0] if match["scheme"] else f"https://{match[0]}"


def _join_tags(tags: dict[str, str], *keys: str) -> str:
    return " ".join(tags[key] for key in keys if key in tags)
