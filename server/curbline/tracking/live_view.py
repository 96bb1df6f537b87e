"""Decides how much the customer learns about the truck's location."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from curbline.orders.sms import get_first_name
from curbline.tracking.geo import Coordinates, compute_distance_meters, round_coordinates
from curbline.tracking.labels import format_age, format_distance

MAX_PING_AGE = timedelta(minutes=5)
STOP_RADIUS_METERS = 200
DEPARTURE_DURATION = timedelta(minutes=5)


@dataclass(frozen=True)
class Stop:
    coordinates: Coordinates | None
    is_clocked_in: bool
    closed_at: datetime | None
    """When the order was finished, or left the driver's route."""


@dataclass(frozen=True)
class Truck:
    driver_name: str
    coordinates: Coordinates
    pinged_at: datetime
    preceding_stop_count: int
    other_stops: list[Stop]
    """The driver's open and recently closed orders, without the tracked one."""


@dataclass(frozen=True)
class LiveView:
    driver_first_name: str
    preceding_stop_count: int
    coordinates: Coordinates
    is_approximate: bool
    distance: str | None
    age: str


def build_live_view(
    truck: Truck, destination: Coordinates | None, time_zone: str, now: datetime
) -> LiveView | None:
    """Return None if the truck's last ping is not recent."""
    ping_age = now - truck.pinged_at
    if abs(ping_age) >= MAX_PING_AGE:
        return None

    # With no preceding stop, the truck can still be at the last one or at one out of sequence.
    is_approximate = truck.preceding_stop_count > 0 or any(
        _is_truck_at_stop(truck, stop) for stop in truck.other_stops
    )
    coordinates = round_coordinates(truck.coordinates) if is_approximate else truck.coordinates
    # A distance from the exact location would narrow the rounded one down to an arc.
    distance = (
        format_distance(compute_distance_meters(coordinates, destination), time_zone)
        if destination
        else None
    )
    return LiveView(
        driver_first_name=get_first_name(truck.driver_name),
        preceding_stop_count=truck.preceding_stop_count,
        coordinates=coordinates,
        is_approximate=is_approximate,
        distance=distance,
        age=format_age(ping_age),
    )


def _is_truck_at_stop(truck: Truck, stop: Stop) -> bool:
    if stop.coordinates and (
        compute_distance_meters(truck.coordinates, stop.coordinates) < STOP_RADIUS_METERS
    ):
        return True
    # A stop's coordinates can be missing, or far from its door.
    if stop.closed_at:
        return truck.pinged_at < stop.closed_at + DEPARTURE_DURATION
    return stop.is_clocked_in
