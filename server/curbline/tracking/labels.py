"""Customer-facing text for a distance and for the age of a location."""

from datetime import timedelta

from curbline.messages.formatting import get_territory

MILE_TERRITORIES = {"GB", "PR", "US"}
METERS_PER_MILE = 1609.344
METERS_PER_KILOMETER = 1000
MIN_DISPLAYED_DISTANCE = 0.1


def format_distance(distance_meters: float, time_zone: str) -> str:
    """Format `distance_meters` in the unit of the country that `time_zone` belongs to."""
    if get_territory(time_zone) in MILE_TERRITORIES:
        distance, unit = distance_meters / METERS_PER_MILE, "mi"
    else:
        distance, unit = distance_meters / METERS_PER_KILOMETER, "km"

    distance = max(round(distance, 1), MIN_DISPLAYED_DISTANCE)
    return f"{distance:.1f} {unit}" if distance < 10 else f"{distance:,.0f} {unit}"


def format_age(age: timedelta) -> str:
    seconds = int(age.total_seconds())
    if seconds < 10:
        return "just now"
    return f"{seconds} sec ago" if seconds < 60 else f"{seconds // 60} min ago"
