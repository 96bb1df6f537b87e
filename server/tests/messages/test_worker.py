"""Runs `curbline worker` as a real process."""

from contextlib import AsyncExitStack
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select, update

from curbline.accounts.models import DriverSession, SignInAttemptCounter
from curbline.locations.models import LocationPing
from curbline.orders.history_models import CustomerMessage
from tests.messages.api import load_results, request_email, request_sms
from tests.support.builders import insert_rows
from tests.support.processes import start_curbline, wait_for_exit_code, wait_for_log_event


@pytest.fixture
async def start_worker(settings):
    async with AsyncExitStack() as exit_stack:

        async def start_process():
            worker = await exit_stack.enter_async_context(start_curbline(settings, "worker"))
            await wait_for_log_event(worker, "worker_started")
            return worker

        yield start_process


async def count_rows(database, model):
    async with database.begin() as session:
        return await session.scalar(select(func.count()).select_from(model))


async def test_stalled_smtp_server_does_not_delay_sms(
    driver_client, assigned_order, start_worker, smtp_server, sms_gateway
):
    smtp_server.greeting_allowed.clear()
    for _ in range(5):
        await request_email(driver_client, assigned_order)
    await start_worker()
    await smtp_server.wait_for_connection()

    await request_sms(driver_client, assigned_order)

    assert (await sms_gateway.receive_request())["to"] == "2025550143"


async def test_sigterm_finishes_the_send_in_flight(
    database, driver_client, assigned_order, start_worker, sms_gateway
):
    sms_gateway.response_allowed.clear()
    await request_sms(driver_client, assigned_order)
    worker = await start_worker()
    await sms_gateway.receive_request()

    worker.terminate()
    await wait_for_log_event(worker, "worker_stopping")
    sms_gateway.response_allowed.set()

    assert await wait_for_exit_code(worker) == 0
    assert await load_results(database) == [("Sent", None)]


async def test_next_worker_sends_a_killed_workers_message(
    database, driver_client, assigned_order, start_worker, sms_gateway
):
    sms_gateway.response_allowed.clear()
    await request_sms(driver_client, assigned_order)
    worker = await start_worker()
    first_request = await sms_gateway.receive_request()
    worker.kill()
    await worker.wait()
    expire_lease = update(CustomerMessage).values(next_attempt_at=datetime.now(UTC))
    async with database.begin() as session:
        await session.execute(expire_lease)

    await start_worker()

    assert (await sms_gateway.receive_request())["text"] == first_request["text"]


async def test_worker_deletes_only_expired_rows(database, driver, start_worker):
    now = datetime.now(UTC)
    for expires_at in [now - timedelta(hours=1), now + timedelta(hours=1)]:
        pinged_at = expires_at - timedelta(days=30)
        await insert_rows(
            database,
            DriverSession(driver_id=driver.id, expires_at=expires_at),
            SignInAttemptCounter(key_hash=str(expires_at), attempt_count=1, expires_at=expires_at),
            LocationPing(driver_id=driver.id, lat=41, lng=-72, at=pinged_at, received_at=pinged_at),
        )

    await wait_for_log_event(await start_worker(), "expired_rows_deleted")

    assert await count_rows(database, DriverSession) == 1
    assert await count_rows(database, SignInAttemptCounter) == 1
    assert await count_rows(database, LocationPing) == 1
