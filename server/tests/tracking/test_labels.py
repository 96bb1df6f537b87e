import pytest

from curbline.tracking.labels import format_distance


@pytest.mark.parametrize(
    ("time_zone", "expected_distance"),
    [
        ("America/New_York", "1.2 mi"),
        ("Europe/London", "1.2 mi"),
        ("America/Toronto", "2.0 km"),
        ("UTC", "2.0 km"),
    ],
)
def test_unit_follows_the_time_zones_country(time_zone, expected_distance):
    assert format_distance(2000, time_zone) == expected_distance


@pytest.mark.parametrize(
    ("distance_meters", "expected_distance"),
    [(0, "0.1 km"), (9940, "9.9 km"), (9960, "10 km"), (1_234_000, "1,234 km")],
)
def test_precision_follows_the_distance(distance_meters, expected_distance):
    assert format_distance(distance_meters, "UTC") == expected_distance
