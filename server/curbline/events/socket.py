"""The protocol of both WebSocket routes: credentials, `ready`, then events and heartbeats."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from dataclasses import dataclass

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.database import Database
from curbline.core.errors import DatabaseUnavailableError, UnauthorizedError
from curbline.core.schemas import ApiModel
from curbline.events.broker import EventBroker, Subscription

FIRST_MESSAGE_TIMEOUT_SECONDS = 5
HEARTBEAT_INTERVAL_SECONDS = 25
UNAUTHORIZED_CLOSE_CODE = 4401
READY_MESSAGE = '{"type":"ready"}'
HEARTBEAT_MESSAGE = '{"type":"heartbeat"}'


@dataclass(frozen=True)
class Subscriber:
    topic: str
    resync_message: ApiModel
    """Sent when events may have been lost, so that the client reads the current state."""
    verify_credentials: Callable[[AsyncSession], Awaitable[object]]
    """Called before each heartbeat. Raises UnauthorizedError once the credentials are revoked."""


Authenticate = Callable[[AsyncSession, str], Awaitable[Subscriber]]


async def serve_event_socket(websocket: WebSocket, authenticate: Authenticate) -> None:
    """Serve one client until it disconnects or its credentials are revoked.

    `authenticate` receives the first message's text, and raises UnauthorizedError or
    ValidationError to refuse it.
    """
    database: Database = websocket.app.state.database
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        try:
            async with asyncio.timeout(FIRST_MESSAGE_TIMEOUT_SECONDS):
                first_message = await _receive_text(websocket)
            async with database.begin() as session:
                subscriber = await authenticate(session, first_message)
            await _stream_events(websocket, database, subscriber)
        except (TimeoutError, UnauthorizedError, ValidationError):
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        except DatabaseUnavailableError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _stream_events(websocket: WebSocket, database: Database, subscriber: Subscriber) -> None:
    broker: EventBroker = websocket.app.state.event_broker
    resync_message = subscriber.resync_message.model_dump_json()
    with broker.subscribe(subscriber.topic, resync_message) as subscription:
        subscription.add_message(READY_MESSAGE)
        try:
            async with asyncio.TaskGroup() as task_group:
                task_group.create_task(_send_messages(websocket, subscription))
                task_group.create_task(_queue_heartbeats(database, subscriber, subscription))
                task_group.create_task(_wait_for_disconnect(websocket))
        except ExceptionGroup as errors:
            # Each task ends only by raising, and the first error is the reason to close.
            raise errors.exceptions[0] from None


async def _send_messages(websocket: WebSocket, subscription: Subscription) -> None:
    while True:
        await websocket.send_text(await subscription.messages.get())


async def _queue_heartbeats(
    database: Database, subscriber: Subscriber, subscription: Subscription
) -> None:
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        # No event is published during an outage, so the check can wait for the next heartbeat.
        with suppress(DatabaseUnavailableError):
            async with database.begin() as session:
                await subscriber.verify_credentials(session)
        subscription.add_message(HEARTBEAT_MESSAGE)


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while True:
        await _receive_text(websocket)


async def _receive_text(websocket: WebSocket) -> str:
    """Return "" for a binary frame, on which `WebSocket.receive_text` raises KeyError."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""
