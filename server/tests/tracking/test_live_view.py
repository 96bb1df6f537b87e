from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest

from curbline.tracking.geo import Coordinates
from curbline.tracking.live_view import Stop, Truck, build_live_view

NOW = datetime(2027, 1, 8, 19, 42, tzinfo=UTC)
DESTINATION = Coordinates(41.78, -72.67)
EXACT_LOCATION = Coordinates(41.7549, -72.6712)
ROUNDED_LOCATION = Coordinates(41.75, -72.67)
TRUCK = Truck("Dana Fox", EXACT_LOCATION, NOW, preceding_stop_count=0, other_stops=[])


def build_view(destination=DESTINATION, **truck_values):
    return build_live_view(replace(TRUCK, **truck_values), destination, "Europe/Berlin", NOW)


def test_next_stop_gets_the_exact_location_and_distance():
    view = build_view()

    assert (view.coordinates, view.distance) == (EXACT_LOCATION, "2.8 km")


def test_later_stop_gets_the_rounded_location_and_its_distance():
    view = build_view(preceding_stop_count=1)

    assert (view.coordinates, view.distance) == (ROUNDED_LOCATION, "3.3 km")


@pytest.mark.parametrize(
    "stop",
    [
        Stop(Coordinates(41.756, -72.671), is_clocked_in=False, closed_at=NOW),
        Stop(Coordinates(41.756, -72.671), is_clocked_in=False, closed_at=None),
        Stop(None, is_clocked_in=False, closed_at=NOW - timedelta(minutes=4)),
        Stop(None, is_clocked_in=True, closed_at=None),
        Stop(Coordinates(41.758, -72.671), is_clocked_in=False, closed_at=NOW),
        Stop(Coordinates(41.758, -72.671), is_clocked_in=True, closed_at=None),
    ],
)
def test_location_is_rounded_at_another_customers_stop(stop):
    assert build_view(other_stops=[stop]).coordinates == ROUNDED_LOCATION


@pytest.mark.parametrize(
    "stop",
    [
        Stop(Coordinates(41.758, -72.671), False, closed_at=NOW - timedelta(minutes=5)),
        Stop(None, is_clocked_in=False, closed_at=NOW - timedelta(minutes=5)),
        Stop(None, is_clocked_in=False, closed_at=None),
    ],
)
def test_location_is_exact_away_from_another_customers_stop(stop):
    assert build_view(other_stops=[stop]).coordinates == EXACT_LOCATION


def test_address_without_coordinates_has_no_distance():
    assert build_view(destination=None).distance is None


@pytest.mark.parametrize(
    ("age_seconds", "expected_age"),
    [(-2, "just now"), (9, "just now"), (45, "45 sec ago"), (299, "4 min ago")],
)
def test_view_shows_the_pings_age(age_seconds, expected_age):
    assert build_view(pinged_at=NOW - timedelta(seconds=age_seconds)).age == expected_age


def test_ping_of_5_minutes_ago_gives_no_view():
    assert build_view(pinged_at=NOW - timedelta(minutes=5)) is None
