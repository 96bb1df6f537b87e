"""Coordinates, distances and map links."""

from dataclasses import dataclass
from math import asin, cos, radians, sin, sqrt

EARTH_RADIUS_METERS = 6_371_000
# 0.01 degrees of latitude is 1.1 km.
APPROXIMATE_DECIMAL_PLACES = 2
APPLE_USER_AGENT_TOKENS = ("iPhone", "iPad", "Macintosh")


@dataclass(frozen=True)
class Coordinates:
    lat: float
    lng: float


def round_coordinates(coordinates: Coordinates) -> Coordinates:
    return Coordinates(
        round(coordinates.lat, APPROXIMATE_DECIMAL_PLACES),
        round(coordinates.lng, APPROXIMATE_DECIMAL_PLACES),
    )


def compute_distance_meters(origin: Coordinates, destination: Coordinates) -> float:
    """Return the great-circle distance, by the haversine formula."""
    lat_term = sin(radians(destination.lat - origin.lat) / 2) ** 2
    lng_term = sin(radians(destination.lng - origin.lng) / 2) ** 2
    haversine = lat_term + cos(radians(origin.lat)) * cos(radians(destination.lat)) * lng_term
    return 2 * EARTH_RADIUS_METERS * asin(sqrt(min(haversine, 1)))


def build_map_url(coordinates: Coordinates, user_agent: str) -> str:
    """Return a link that opens `coordinates` in the map app of the `user_agent` platform."""
    lat, lng = f"{coordinates.lat:.5f}", f"{coordinates.lng:.5f}"
    if "Android" in user_agent:
        return f"geo:{lat},{lng}?q={lat},{lng}(Your%20delivery)"
    if any(token in user_agent for token in APPLE_USER_AGENT_TOKENS):
        return f"https://maps.apple.com/?ll={lat},{lng}&q=Your%20delivery"
    return f"https://www.openstreetmap.org/?mlat={lat}&mlon={lng}#map=14/{lat}/{lng}"
