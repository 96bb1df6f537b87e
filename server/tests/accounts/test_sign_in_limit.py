import asyncio
from collections import Counter
from datetime import UTC, datetime, timedelta

import httpx2
import pytest

from tests.support.api import get_error
from tests.support.requests import post_login

pytestmark = pytest.mark.usefixtures("driver")

START_TIME = datetime(2026, 3, 2, 9, 0, tzinfo=UTC)


async def fail_sign_ins(client, attempt_count, account_name="dana"):
    for _ in range(attempt_count):
        await post_login(client, account_name, "wrong password")


async def test_tenth_attempt_is_allowed(client):
    await fail_sign_ins(client, 9)

    assert (await post_login(client)).status_code == 200


async def test_ten_failures_block_even_the_right_password(client):
    await fail_sign_ins(client, 10)

    assert get_error(await post_login(client)) == (429, "sign_in_rate_limited")


async def test_blocked_sign_in_reports_the_time_remaining(client, time_machine):
    time_machine.move_to(START_TIME, tick=False)
    await fail_sign_ins(client, 10)
    time_machine.shift(timedelta(minutes=5))

    response = await post_login(client)

    assert response.json()["secondsRemaining"] == 600
    assert response.headers["Retry-After"] == "600"


async def test_block_ends_after_15_minutes(client, time_machine):
    time_machine.move_to(START_TIME, tick=False)
    await fail_sign_ins(client, 11)
    time_machine.shift(timedelta(minutes=15))

    assert (await post_login(client)).status_code == 200


async def test_changing_case_does_not_avoid_the_limit(client):
    await fail_sign_ins(client, 10, " DANA")

    assert (await post_login(client, "dana")).status_code == 429


async def test_unknown_account_is_limited_too(client):
    await fail_sign_ins(client, 10, "nobody")

    assert (await post_login(client, "nobody")).status_code == 429


async def test_successful_sign_in_resets_the_count(client):
    await fail_sign_ins(client, 9)
    await post_login(client)
    await fail_sign_ins(client, 9)

    assert (await post_login(client)).status_code == 200


async def test_failures_do_not_block_another_account(client, other_driver):
    await fail_sign_ins(client, 10)

    assert (await post_login(client, "omar")).status_code == 200


async def test_parallel_guesses_share_the_limit(client):
    responses = await asyncio.gather(*(post_login(client, password="wrong") for _ in range(25)))

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 15}


async def test_clients_behind_a_trusted_proxy_have_separate_limits(socket_url):
    base_url = socket_url.replace("ws://", "http://")
    async with httpx2.AsyncClient(base_url=base_url, trust_env=False) as proxy_client:
        proxy_client.headers["X-Forwarded-For"] = "203.0.113.1"
        await fail_sign_ins(proxy_client, 10)
        blocked_response = await post_login(proxy_client)
        proxy_client.headers["X-Forwarded-For"] = "203.0.113.2"
        allowed_response = await post_login(proxy_client)

    assert (blocked_response.status_code, allowed_response.status_code) == (429, 200)
