from datetime import UTC, datetime, timedelta

import jwt
import pytest

from curbline.accounts.models import DriverShift
from curbline.accounts.sessions import delete_expired_sessions
from tests.support.api import get_error
from tests.support.builders import insert_rows
from tests.support.requests import post_login

SIGN_IN_TIME = datetime(2026, 3, 2, 9, 0, tzinfo=UTC)


@pytest.fixture
async def tokens(client, driver, time_machine):
    time_machine.move_to(SIGN_IN_TIME, tick=False)
    return (await post_login(client)).json()


async def get_orders(client, access_token):
    return await client.get("/orders", headers={"Authorization": f"Bearer {access_token}"})


async def post_refresh(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def post_logout(client, refresh_token):
    return await client.post("/auth/logout", json={"refreshToken": refresh_token})


async def start_shift(database, driver):
    shift = DriverShift(driver_id=driver.id, on_clock=True, sharing=True, changed_at=SIGN_IN_TIME)
    await insert_rows(database, shift)


async def fetch_shift_flags(dispatch_client):
    [driver] = (await dispatch_client.get("/dispatch/drivers")).json()["drivers"]
    return driver["shift"]["onClock"], driver["shift"]["sharing"]


async def test_expires_at_is_the_access_token_expiry(tokens):
    assert tokens["expiresAt"] == "2026-03-02T09:15:00Z"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(899, 200), (900, 401)])
async def test_access_token_lasts_15_minutes(
    client, tokens, time_machine, age_seconds, expected_status
):
    time_machine.shift(age_seconds)

    assert (await get_orders(client, tokens["accessToken"])).status_code == expected_status


@pytest.mark.parametrize(("age_days", "expected_status"), [(29, 200), (30, 401)])
async def test_refresh_token_lasts_30_days(client, tokens, time_machine, age_days, expected_status):
    time_machine.shift(timedelta(days=age_days))

    assert (await post_refresh(client, tokens["refreshToken"])).status_code == expected_status


async def test_refresh_returns_a_valid_access_token(client, tokens, time_machine):
    time_machine.shift(timedelta(hours=1))

    renewed_tokens = (await post_refresh(client, tokens["refreshToken"])).json()

    assert (await get_orders(client, renewed_tokens["accessToken"])).status_code == 200


async def test_refresh_extends_the_session(client, database, tokens, time_machine):
    time_machine.shift(timedelta(days=20))
    renewed_tokens = (await post_refresh(client, tokens["refreshToken"])).json()
    time_machine.shift(timedelta(days=20))

    async with database.begin() as session:
        await delete_expired_sessions(session, datetime.now(UTC))

    assert (await post_refresh(client, renewed_tokens["refreshToken"])).status_code == 200


async def test_refresh_token_can_be_reused_after_a_lost_response(client, tokens):
    await post_refresh(client, tokens["refreshToken"])

    assert (await post_refresh(client, tokens["refreshToken"])).status_code == 200


async def test_refresh_token_is_not_an_access_token(client, tokens):
    assert get_error(await get_orders(client, tokens["refreshToken"])) == (401, "invalid_token")


async def test_access_token_is_not_a_refresh_token(client, tokens):
    assert get_error(await post_refresh(client, tokens["accessToken"])) == (401, "invalid_token")


async def test_token_signed_with_another_secret_is_refused(client, tokens):
    claims = jwt.decode(tokens["accessToken"], options={"verify_signature": False})
    foreign_token = jwt.encode(claims, "another-secret-of-at-least-32-characters")

    assert get_error(await get_orders(client, foreign_token)) == (401, "invalid_token")


async def test_logout_revokes_both_tokens(client, tokens):
    await post_logout(client, tokens["refreshToken"])

    assert get_error(await get_orders(client, tokens["accessToken"])) == (401, "invalid_token")
    assert get_error(await post_refresh(client, tokens["refreshToken"])) == (401, "invalid_token")


async def test_logout_keeps_the_session_of_another_device(client, tokens):
    other_tokens = (await post_login(client)).json()

    await post_logout(client, tokens["refreshToken"])

    assert (await get_orders(client, other_tokens["accessToken"])).status_code == 200


async def test_logout_ends_the_shift(client, dispatch_client, database, driver, tokens):
    await start_shift(database, driver)

    await post_logout(client, tokens["refreshToken"])

    assert await fetch_shift_flags(dispatch_client) == (False, False)


async def test_repeated_logout_keeps_a_later_shift(
    client, dispatch_client, database, driver, tokens
):
    await post_logout(client, tokens["refreshToken"])
    await start_shift(database, driver)

    response = await post_logout(client, tokens["refreshToken"])

    assert response.status_code == 204
    assert await fetch_shift_flags(dispatch_client) == (True, True)
