import asyncio
from contextlib import asynccontextmanager

import pytest

from curbline.accounts import shift_router
from curbline.accounts.drivers import deactivate_driver
from curbline.accounts.shift_service import update_shift
from tests.support.api import get_error
from tests.support.builders import PASSWORD
from tests.support.locations import fetch_dispatch_driver, put_shift

SHIFT_BODY = {"onClock": True, "sharing": True, "changedAt": "2026-03-02T08:00:00Z"}


@pytest.fixture
def fetch_shift_state(dispatch_client, driver):
    async def fetch_on_clock_and_sharing():
        shift = (await fetch_dispatch_driver(dispatch_client, driver.id))["shift"]
        return shift["onClock"], shift["sharing"]

    return fetch_on_clock_and_sharing


@asynccontextmanager
async def log_in_and_out(client):
    login = await client.post("/auth/login", json={"usernameOrEmail": "dana", "password": PASSWORD})
    client.headers["Authorization"] = f"Bearer {login.json()['accessToken']}"
    yield
    logout = await client.post("/auth/logout", json={"refreshToken": login.json()["refreshToken"]})
    logout.raise_for_status()


async def test_shift_requires_an_access_token(client):
    assert get_error(await client.put("/shift", json=SHIFT_BODY)) == (401, "invalid_token")


async def test_dispatch_lists_the_shift(driver, driver_client, dispatch_client):
    await put_shift(driver_client, "08:00")

    shift = (await fetch_dispatch_driver(dispatch_client, driver.id))["shift"]
    assert shift == {"onClock": True, "sharing": True, "changedAt": "2026-03-02T08:00:00Z"}


async def test_shift_of_another_driver_is_separate(other_driver_client, fetch_shift_state):
    await put_shift(other_driver_client, "08:00")

    assert await fetch_shift_state() == (False, False)


async def test_stopping_sharing_keeps_the_driver_on_the_clock(driver_client, fetch_shift_state):
    await put_shift(driver_client, "08:00")

    await put_shift(driver_client, "09:00", sharing=False)

    assert await fetch_shift_state() == (True, False)


async def test_driver_off_the_clock_is_never_sharing(driver_client, fetch_shift_state):
    await put_shift(driver_client, "08:00", on_clock=False, sharing=True)

    assert await fetch_shift_state() == (False, False)


@pytest.mark.parametrize("on_clock", [True, False])
async def test_older_request_turns_nothing_on(driver_client, fetch_shift_state, on_clock):
    await put_shift(driver_client, "09:00", on_clock=on_clock, sharing=False)

    await put_shift(driver_client, "08:00")

    assert await fetch_shift_state() == (on_clock, False)


@pytest.mark.parametrize("on_clock", [True, False])
async def test_older_request_can_turn_things_off(driver_client, fetch_shift_state, on_clock):
    await put_shift(driver_client, "09:00")

    await put_shift(driver_client, "08:00", on_clock=on_clock, sharing=False)

    assert await fetch_shift_state() == (on_clock, False)


async def test_older_request_does_not_move_changed_at_back(driver_client, fetch_shift_state):
    await put_shift(driver_client, "09:00")
    await put_shift(driver_client, "07:00", sharing=False)

    await put_shift(driver_client, "08:00")

    assert await fetch_shift_state() == (True, False)


async def test_future_dated_request_does_not_block_later_ones(
    set_server_time, driver_client, fetch_shift_state
):
    await put_shift(driver_client, "23:00", on_clock=False, sharing=False)
    set_server_time("12:01")

    await put_shift(driver_client, "12:01")

    assert await fetch_shift_state() == (True, True)


async def test_newest_of_concurrent_requests_stops_the_sharing(driver_client, fetch_shift_state):
    older_requests = [put_shift(driver_client, f"08:0{minute}") for minute in range(9)]

    await asyncio.gather(put_shift(driver_client, "09:00", sharing=False), *older_requests)

    assert await fetch_shift_state() == (True, False)


async def test_logout_ends_the_shift(client, fetch_shift_state):
    async with log_in_and_out(client):
        await put_shift(client, "08:00")

    assert await fetch_shift_state() == (False, False)


async def test_logout_leaves_a_later_shift_on_another_device(
    client, driver_client, fetch_shift_state
):
    async with log_in_and_out(client):
        await put_shift(client, "08:00")
        await put_shift(driver_client, "09:00")

    assert await fetch_shift_state() == (True, True)


async def test_device_with_a_slow_clock_can_start_a_shift_after_logout(
    client, driver_client, fetch_shift_state
):
    async with log_in_and_out(client):
        await put_shift(client, "08:00")

    await put_shift(driver_client, "11:55")

    assert await fetch_shift_state() == (True, True)


async def test_deactivation_during_the_request_starts_no_shift(
    monkeypatch, database, driver_client, fetch_shift_state
):
    async def deactivate_and_update_shift(*arguments):
        async with database.begin() as session:
            await deactivate_driver(session, "dana")
        await update_shift(*arguments)

    monkeypatch.setattr(shift_router, "update_shift", deactivate_and_update_shift)

    await driver_client.put("/shift", json=SHIFT_BODY)

    assert await fetch_shift_state() == (False, False)
