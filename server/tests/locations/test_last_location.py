import asyncio
from datetime import UTC, datetime

import pytest

from curbline.locations.service import delete_old_pings
from tests.support.locations import build_ping, fetch_dispatch_driver, put_shift, upload_pings


@pytest.fixture(autouse=True)
async def start_sharing(driver_client):
    await put_shift(driver_client, "08:00")


@pytest.fixture
def fetch_last_location(dispatch_client, driver):
    async def fetch_from_driver_list():
        return (await fetch_dispatch_driver(dispatch_client, driver.id))["lastLocation"]

    return fetch_from_driver_list


async def test_last_location_is_the_newest_ping_of_a_batch(driver_client, fetch_last_location):
    pings = [build_ping("09:00"), build_ping("09:02", lat=42), build_ping("09:01")]

    await upload_pings(driver_client, *pings)

    expected = {"lat": 42, "lng": -72.67, "accuracyM": 8, "at": "2026-03-02T09:02:00Z"}
    assert await fetch_last_location() == expected


async def test_ping_of_another_driver_sets_no_location(other_driver_client, fetch_last_location):
    await upload_pings(other_driver_client, build_ping("09:00"))

    assert await fetch_last_location() is None


async def test_late_buffer_does_not_move_the_location_back(driver_client, fetch_last_location):
    await upload_pings(driver_client, build_ping("11:00", lat=42))

    await upload_pings(driver_client, build_ping("09:00", lat=41))

    assert (await fetch_last_location())["lat"] == 42


async def test_newest_of_concurrent_pings_is_the_location(driver_client, fetch_last_location):
    pings = [build_ping(f"09:{minute}") for minute in range(29, 9, -1)]

    await asyncio.gather(*(upload_pings(driver_client, ping) for ping in pings))

    assert (await fetch_last_location())["at"] == "2026-03-02T09:29:00Z"


async def test_future_dated_ping_has_its_receipt_time(driver_client, fetch_last_location):
    await upload_pings(driver_client, build_ping("23:00"))

    assert (await fetch_last_location())["at"] == "2026-03-02T12:00:00Z"


async def test_future_dated_ping_does_not_block_later_ones(
    set_server_time, driver_client, fetch_last_location
):
    await upload_pings(driver_client, build_ping("23:00", lat=41))
    set_server_time("12:01")

    await upload_pings(driver_client, build_ping("12:01", lat=42))

    assert (await fetch_last_location())["lat"] == 42


async def test_repeated_future_dated_ping_does_not_move_the_location_back(
    set_server_time, driver_client, fetch_last_location
):
    await upload_pings(driver_client, build_ping("23:00", lat=41), build_ping("23:01", lat=42))
    set_server_time("12:01")

    await upload_pings(driver_client, build_ping("23:00", lat=41))

    assert (await fetch_last_location())["lat"] == 42


async def test_driver_who_stopped_sharing_has_no_location(driver_client, fetch_last_location):
    await upload_pings(driver_client, build_ping("09:00"))

    await put_shift(driver_client, "10:00", sharing=False)

    assert await fetch_last_location() is None


@pytest.mark.parametrize(("hour", "is_deleted"), [(8, False), (10, True)])
async def test_location_is_deleted_after_30_days(
    database, driver_client, fetch_last_location, hour, is_deleted
):
    await upload_pings(driver_client, build_ping("09:00"))

    async with database.begin() as session:
        await delete_old_pings(session, datetime(2026, 4, 1, hour, tzinfo=UTC))

    assert (await fetch_last_location() is None) == is_deleted
