import pytest

from tests.support.api import get_error
from tests.support.locations import build_ping, fetch_pings, upload_pings

FULL_DAY = {"from": "2026-03-02T00:00:00Z", "to": "2026-03-03T00:00:00Z"}


async def request_history(client, driver, time_range):
    return await client.get(f"/dispatch/drivers/{driver.id}/locations", params=time_range)


async def test_history_lists_the_inclusive_range_oldest_first(
    driver, driver_client, dispatch_client
):
    for time in ["10:01", "10:00", "08:59", "09:00"]:
        await upload_pings(driver_client, build_ping(time))

    pings = await fetch_pings(dispatch_client, driver.id, "09:00", "10:00")

    assert [ping["at"] for ping in pings] == ["2026-03-02T09:00:00Z", "2026-03-02T10:00:00Z"]


async def test_future_dated_ping_is_listed_at_its_receipt_time(
    set_server_time, driver, driver_client, dispatch_client
):
    await upload_pings(driver_client, build_ping("23:00"))
    set_server_time("12:01")
    await upload_pings(driver_client, build_ping("12:01"))

    pings = await fetch_pings(dispatch_client, driver.id, "11:00", "13:00")

    assert [ping["at"] for ping in pings] == ["2026-03-02T23:00:00Z", "2026-03-02T12:01:00Z"]


async def test_range_can_have_any_utc_offset(driver, driver_client, dispatch_client):
    await upload_pings(driver_client, build_ping("09:00"))
    time_range = {"from": "2026-03-02T03:59:00-05:00", "to": "2026-03-02T10:01:00+01:00"}

    response = await request_history(dispatch_client, driver, time_range)

    assert len(response.json()["pings"]) == 1


async def test_range_of_24_hours_is_accepted(driver, dispatch_client):
    response = await request_history(dispatch_client, driver, FULL_DAY)

    assert response.json() == {"pings": []}


@pytest.mark.parametrize(
    "time_range",
    [
        FULL_DAY | {"to": "2026-03-03T00:00:01Z"},
        FULL_DAY | {"to": "2026-03-01T23:59:59Z"},
        FULL_DAY | {"to": "2026-03-02T12:00:00"},
        {"from": "0001-01-01T00:00:00+14:00", "to": "0001-01-01T01:00:00+14:00"},
        {},
    ],
    ids=["too long", "reversed", "no offset", "year 1", "missing"],
)
async def test_invalid_range_is_rejected(driver, dispatch_client, time_range):
    response = await request_history(dispatch_client, driver, time_range)

    assert get_error(response) == (422, "validation_error")


async def test_history_requires_an_api_key(driver, driver_client):
    response = await request_history(driver_client, driver, FULL_DAY)

    assert get_error(response) == (401, "invalid_api_key")


async def test_driver_of_another_tenant_is_a_404(driver, other_dispatch_client):
    response = await request_history(other_dispatch_client, driver, FULL_DAY)

    assert get_error(response) == (404, "driver_not_found")
