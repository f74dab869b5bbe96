"""Distances on the earth, taken as a sphere."""

from math import asin, cos, radians, sin

EARTH_RADIUS_KM = 6371.0088


def convert_to_unit_vector(lat: float, lng: float) -> tuple[float, float, float]:
    latitude, longitude = radians(lat), radians(lng)
    return cos(latitude) * cos(longitude), cos(latitude) * sin(longitude), sin(latitude)


def convert_chord_to_km(chord_length: float) -> float:
    """Return the surface distance between two unit vectors that are `chord_length` apart."""
    return 2 * EARTH_RADIUS_KM * asin(min(chord_length / 2, 1))
