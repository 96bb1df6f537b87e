from datetime import timedelta

import pytest

from curbline.messages import queue
from curbline.orders.enums import MessageChannel, MessageError
from tests.messages.api import load_results, request_sms


@pytest.fixture(autouse=True)
async def queued_sms(clock, driver_client, assigned_order):
    (await request_sms(driver_client, assigned_order)).raise_for_status()


async def claim_sms(database):
    async with database.begin() as session:
        return await queue.claim_message(session, MessageChannel.SMS)


async def test_claim_skips_a_row_that_another_worker_is_claiming(database):
    async with database.begin() as session:
        await queue.claim_message(session, MessageChannel.SMS)

        assert await claim_sms(database) is None


async def test_leased_message_cannot_be_claimed(clock, database):
    await claim_sms(database)
    clock.shift(timedelta(seconds=29))

    assert await claim_sms(database) is None


async def test_message_is_claimed_again_when_its_lease_expires(clock, database):
    await claim_sms(database)
    clock.shift(timedelta(seconds=30))

    assert (await claim_sms(database)).attempt_count == 2


async def test_renewal_extends_the_lease(clock, database):
    message = await claim_sms(database)
    clock.shift(timedelta(seconds=20))
    async with database.begin() as session:
        await queue.renew_lease(session, message)
    clock.shift(timedelta(seconds=20))

    assert await claim_sms(database) is None


async def test_retry_delay_doubles_up_to_the_maximum(clock, database):
    message = await claim_sms(database)

    for expected_delay_seconds in [2, 4, 8, 16, 30, 30]:
        async with database.begin() as session:
            await queue.schedule_retry(session, message)
        clock.shift(timedelta(seconds=expected_delay_seconds - 1))
        assert await claim_sms(database) is None
        clock.shift(timedelta(seconds=1))
        message = await claim_sms(database)
        assert message is not None


async def test_worker_that_lost_its_lease_cannot_fail_the_message(clock, database):
    stale_message = await claim_sms(database)
    clock.shift(timedelta(seconds=30))
    await claim_sms(database)

    async with database.begin() as session:
        await queue.mark_failed(session, stale_message, MessageError.GATEWAY_REJECTED)

    assert await load_results(database) == [("Queued", None)]


async def test_sent_message_is_not_claimed_again(clock, database, attempt_due_messages):
    await attempt_due_messages()
    clock.shift(timedelta(minutes=1))

    assert await claim_sms(database) is None
