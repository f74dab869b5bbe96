"""Opaque cursors for keyset pagination."""

from typing import Annotated

from itsdangerous import BadData, URLSafeSerializer
from pydantic import StringConstraints

from ikemori.core.errors import ApiError
from ikemori.core.signing import get_signed_serializer

Cursor = Annotated[str, StringConstraints(max_length=300)]


def _get_serializer(scope: str) -> URLSafeSerializer:
    return get_signed_serializer(f"cursor:{scope}")


def encode_cursor(scope: str, *values: object) -> str:
    """Sign the sort key of the last row of a page. `scope` names the query and its order."""
    return _get_serializer(scope).dumps([str(value) for value in values])


def decode_cursor(scope: str, cursor: str) -> list[str]:
    """Return the values of `cursor` as text, or raise a 422 if it was not issued for `scope`."""
    try:
        values: list[str] = _get_serializer(scope).loads(cursor)
    except BadData:
        raise ApiError(422, "invalidCursor", f"cursor was not issued for {scope}") from None
    return values
