"""Receives events on one LISTEN connection and passes them to this process's sockets."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress

import structlog

from curbline.core.database import CONNECT_TIMEOUT_SECONDS, open_connection
from curbline.events.publisher import NOTIFY_CHANNEL

MAX_QUEUED_MESSAGES = 1000
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_INTERVAL_SECONDS = 15

logger = structlog.get_logger(__name__)


class Subscription:
    """One socket's unsent JSON messages. `resync_message` tells its client that some were lost."""

    def __init__(self, resync_message: str) -> None:
        self.resync_message = resync_message
        self.messages: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGES)

    def add_message(self, message: str) -> None:
        if self.messages.full():
            while not self.messages.empty():
                self.messages.get_nowait()
            self.messages.put_nowait(self.resync_message)
        self.messages.put_nowait(message)


class EventBroker:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions_by_topic: dict[str, set[Subscription]] = {}
        self._first_attempt_finished = asyncio.Event()

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        """Listen for the duration of the block, which starts even if the database is down."""
        listener = asyncio.create_task(self._listen_and_reconnect())
        try:
            await self._first_attempt_finished.wait()
            yield
        finally:
            listener.cancel()
            await asyncio.wait([listener])

    @contextmanager
    def subscribe(self, topic: str, resync_message: str) -> Iterator[Subscription]:
        subscription = Subscription(resync_message)
        subscriptions = self._subscriptions_by_topic.setdefault(topic, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_topic[topic]

    async def _listen_and_reconnect(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                # If this task ended, every socket would stay open and receive no event.
                logger.warning("event_listener_disconnected", error_type=type(error).__name__)
            self._first_attempt_finished.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await open_connection(self._database_url)
        try:
            disconnected = asyncio.Event()
            connection.add_termination_listener(lambda _: disconnected.set())
            await connection.add_listener(NOTIFY_CHANNEL, self._handle_notification)
            logger.info("event_listener_connected")
            self._resync_subscriptions()
            self._first_attempt_finished.set()
            while True:
                with suppress(TimeoutError):
                    async with asyncio.timeout(KEEPALIVE_INTERVAL_SECONDS):
                        await disconnected.wait()
                # Raises on a closed connection, and on one that the network dropped silently.
                await connection.execute("SELECT 1", timeout=CONNECT_TIMEOUT_SECONDS)
        finally:
            connection.terminate()

    def _handle_notification(
        self, _connection: object, _process_id: int, _channel: str, payload: str
    ) -> None:
        topic, _, message = payload.partition(" ")
        for subscription in self._subscriptions_by_topic.get(topic, ()):
            subscription.add_message(message)

    def _resync_subscriptions(self) -> None:
        for subscriptions in self._subscriptions_by_topic.values():
            for subscription in subscriptions:
                subscription.add_message(subscription.resync_message)
