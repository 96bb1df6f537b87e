import asyncio

import pytest

from tests.support.api import get_error
from tests.support.locations import build_ping, fetch_pings, put_shift, upload_pings


def build_pings(count):
    return [build_ping(f"{index // 60:02}:{index % 60:02}") for index in range(count)]


async def test_upload_requires_an_access_token(client):
    response = await client.post("/location", json={"pings": [build_ping("09:00")]})

    assert get_error(response) == (401, "invalid_token")


async def test_ping_is_stored_with_its_receipt_time(driver, driver_client, dispatch_client):
    await upload_pings(driver_client, build_ping("09:00"))

    assert await fetch_pings(dispatch_client, driver.id) == [
        {
            "driverId": str(driver.id),
            "lat": 41.76,
            "lng": -72.67,
            "accuracyM": 8,
            "at": "2026-03-02T09:00:00Z",
            "receivedAt": "2026-03-02T12:00:00Z",
        }
    ]


async def test_driver_id_in_a_ping_is_ignored(other_driver, driver_client, dispatch_client):
    await upload_pings(driver_client, build_ping("09:00", driverId=str(other_driver.id)))

    assert await fetch_pings(dispatch_client, other_driver.id) == []


async def test_ping_repeated_in_a_batch_is_stored_once(driver, driver_client, dispatch_client):
    await upload_pings(driver_client, build_ping("09:00"), build_ping("09:00"))

    assert len(await fetch_pings(dispatch_client, driver.id)) == 1


async def test_ping_repeated_in_a_later_batch_is_stored_once(
    driver, driver_client, dispatch_client
):
    await upload_pings(driver_client, build_ping("09:00"))

    await upload_pings(driver_client, build_ping("09:00"), build_ping("09:01"))

    assert len(await fetch_pings(dispatch_client, driver.id)) == 2


async def test_concurrent_batches_store_each_ping_once(driver, driver_client, dispatch_client):
    pings = build_pings(500)

    await asyncio.gather(
        upload_pings(driver_client, *pings), upload_pings(driver_client, *reversed(pings))
    )

    assert len(await fetch_pings(dispatch_client, driver.id)) == 500


async def test_buffered_pings_are_stored_after_the_shift(driver, driver_client, dispatch_client):
    await put_shift(driver_client, "10:00", on_clock=False, sharing=False)

    await upload_pings(driver_client, build_ping("09:00"))

    assert len(await fetch_pings(dispatch_client, driver.id)) == 1


async def test_empty_batch_is_accepted(driver_client):
    assert (await driver_client.post("/location", json={"pings": []})).status_code == 204


@pytest.mark.parametrize("first_ping", [build_ping("11:00"), None], ids=["valid", "invalid"])
async def test_batch_of_501_is_rejected(driver_client, first_ping):
    body = {"pings": [first_ping, *build_pings(500)]}

    assert get_error(await driver_client.post("/location", json=body)) == (422, "validation_error")


@pytest.mark.parametrize("pings", [None, 1, "pings", build_ping("09:00")])
async def test_batch_that_is_not_a_list_is_rejected(driver_client, pings):
    response = await driver_client.post("/location", json={"pings": pings})

    assert get_error(response) == (422, "validation_error")


async def test_accuracy_is_optional(driver, driver_client, dispatch_client):
    await upload_pings(driver_client, {"lat": 41.76, "lng": -72.67, "at": "2026-03-02T09:00:00Z"})

    [ping] = await fetch_pings(dispatch_client, driver.id)
    assert ping["accuracyM"] is None


@pytest.mark.parametrize("accuracy_m", [None, 0, -1])
async def test_unknown_accuracy_is_stored_as_null(
    driver, driver_client, dispatch_client, accuracy_m
):
    pings = [build_ping("09:00", accuracyM=accuracy_m), build_ping("09:01")]

    await upload_pings(driver_client, *pings)

    stored_pings = await fetch_pings(dispatch_client, driver.id)
    assert [ping["accuracyM"] for ping in stored_pings] == [None, 8]


@pytest.mark.parametrize(
    "invalid_ping",
    [
        build_ping("09:01", lat=90.1),
        build_ping("09:01", lng=-180.1),
        build_ping("09:01", lat=0, lng=0),
        build_ping("09:01", lat=None),
        build_ping("09:01", lat="NaN"),
        build_ping("09:01", at="4001-01-01T00:00:00Z"),
        build_ping("09:01", at=None),
        None,
    ],
)
async def test_invalid_ping_is_dropped_from_its_batch(
    driver, driver_client, dispatch_client, invalid_ping
):
    await upload_pings(driver_client, build_ping("09:00"), invalid_ping, build_ping("09:02"))

    pings = await fetch_pings(dispatch_client, driver.id)
    assert [ping["at"] for ping in pings] == ["2026-03-02T09:00:00Z", "2026-03-02T09:02:00Z"]


async def test_batch_with_no_valid_ping_is_rejected(driver_client):
    response = await driver_client.post("/location", json={"pings": [build_ping("09:00", lat=91)]})

    assert response.json() == {
        "code": "validation_error",
        "message": "pings.0.lat: Input should be less than or equal to 90 (received 91)",
    }
