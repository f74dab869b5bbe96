"""Serializers that sign values with the deployment's secret key."""

from functools import cache

from itsdangerous import URLSafeSerializer

from ikemori.core.settings import get_settings


def get_signed_serializer(salt: str) -> URLSafeSerializer:
    """Return a serializer that refuses values signed with another `salt`."""
    return _create_serializer(get_settings().secret_key.get_secret_value(), salt)


@cache
def _create_serializer(secret_key: str, salt: str) -> URLSafeSerializer:
    return URLSafeSerializer(secret_key, salt=salt)
