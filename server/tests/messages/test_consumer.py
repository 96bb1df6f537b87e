import asyncio

from curbline.core.errors import DatabaseUnavailableError
from curbline.messages import consumer, queue
from curbline.orders.enums import MessageChannel
from tests.messages.api import load_results, request_sms
from tests.support.builders import create_order


async def consume_sms(sender, sms_gateway, *, consumer_count, message_count):
    """Run consumers until the gateway has `message_count` requests, and return those."""
    stop_event = asyncio.Event()
    async with asyncio.TaskGroup() as task_group:
        for _ in range(consumer_count):
            task_group.create_task(
                consumer.consume_messages(sender, MessageChannel.SMS, stop_event)
            )
        requests = [await sms_gateway.receive_request() for _ in range(message_count)]
        stop_event.set()
    return requests


async def test_concurrent_consumers_send_each_message_once(
    database, tenant, driver, driver_client, sender, sms_gateway
):
    for _ in range(20):
        await request_sms(driver_client, await create_order(database, tenant, driver))

    requests = await consume_sms(sender, sms_gateway, consumer_count=3, message_count=20)

    assert len({request["text"] for request in requests}) == 20
    assert sms_gateway.requests.empty()


async def test_consumer_continues_after_a_database_outage(
    database, driver_client, assigned_order, sender, sms_gateway, monkeypatch
):
    claim_message = queue.claim_message

    async def fail_first_claim(*_):
        monkeypatch.setattr(queue, "claim_message", claim_message)
        raise DatabaseUnavailableError

    monkeypatch.setattr(queue, "claim_message", fail_first_claim)
    monkeypatch.setattr(consumer, "DATABASE_RETRY_SECONDS", 0)
    await request_sms(driver_client, assigned_order)

    await consume_sms(sender, sms_gateway, consumer_count=1, message_count=1)

    assert await load_results(database) == [("Sent", None)]


async def test_lease_is_renewed_while_a_send_is_in_flight(
    database, driver_client, assigned_order, attempt_due_messages, sms_gateway, monkeypatch
):
    async def allow_response(*_):
        sms_gateway.response_allowed.set()

    sms_gateway.response_allowed.clear()
    monkeypatch.setattr(queue, "renew_lease", allow_response)
    monkeypatch.setattr(consumer, "LEASE_RENEWAL_SECONDS", 0)
    await request_sms(driver_client, assigned_order)

    await attempt_due_messages()

    assert await load_results(database) == [("Sent", None)]
