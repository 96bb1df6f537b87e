import asyncio

import pytest

from curbline.core.schemas import RevisionResponse
from curbline.events.broker import EventBroker, Subscription
from curbline.events.publisher import Event, publish_events
from tests.support.sockets import RECEIVE_TIMEOUT_SECONDS


@pytest.fixture
async def subscription(database_url):
    broker = EventBroker(database_url)
    async with broker.run_listener():
        with broker.subscribe("topic", resync_message="resync") as subscription:
            yield subscription


def build_event(revision, topic="topic"):
    return Event(topic, RevisionResponse(revision=revision))


async def receive_message(subscription):
    return await asyncio.wait_for(subscription.messages.get(), RECEIVE_TIMEOUT_SECONDS)


async def test_subscription_receives_only_its_topic(database, subscription):
    async with database.begin() as session:
        await publish_events(session, [build_event(1, topic="other"), build_event(2)])

    assert await receive_message(subscription) == '{"revision":2}'


async def test_event_of_a_rolled_back_transaction_is_not_delivered(database, subscription):
    async with database.begin() as session:
        await publish_events(session, [build_event(1)])
        await session.rollback()
        await publish_events(session, [build_event(2)])

    assert await receive_message(subscription) == '{"revision":2}'


async def test_full_queue_is_replaced_by_the_resync_message():
    subscription = Subscription(resync_message="resync")

    for index in range(1001):
        subscription.add_message(f"message {index}")

    assert await receive_message(subscription) == "resync"
    assert await receive_message(subscription) == "message 1000"
