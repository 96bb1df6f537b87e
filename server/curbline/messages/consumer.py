"""Claims queued messages, sends them and records each result."""

import asyncio
from contextlib import suppress

import structlog

from curbline.core.database import Database
from curbline.core.errors import DatabaseUnavailableError
from curbline.messages import queue
from curbline.messages.errors import PermanentSendError, TemporarySendError
from curbline.messages.sender import MessageSender
from curbline.orders.enums import MessageChannel
from curbline.orders.history_models import CustomerMessage

POLL_INTERVAL_SECONDS = 0.25
DATABASE_RETRY_SECONDS = 2
LEASE_RENEWAL_SECONDS = queue.LEASE_DURATION.total_seconds() / 3
# Each email occupies a thread of the default executor. It has at least five, so one is always
# free for the DNS lookups that texts need.
MAX_CONCURRENT_SENDS = 4

logger = structlog.get_logger(__name__)


async def consume_messages(
    sender: MessageSender, channel: MessageChannel, stop_event: asyncio.Event
) -> None:
    """Send the messages of `channel` until `stop_event` is set, then finish those in flight."""
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_SENDS)
    async with asyncio.TaskGroup() as task_group:
        while True:
            await semaphore.acquire()
            message = await _wait_for_message(sender.database, channel, stop_event)
            if message is None:
                return
            task = task_group.create_task(process_message(sender, message))
            task.add_done_callback(lambda _: semaphore.release())


async def process_message(sender: MessageSender, message: CustomerMessage) -> None:
    """Make one attempt to send the leased `message`, and record the result."""
    log = logger.bind(
        message_id=str(message.id), channel=message.channel, attempt_count=message.attempt_count
    )
    send_error = await _send_with_lease(sender, message)
    try:
        async with sender.database.begin() as session:
            match send_error:
                case None:
                    log.info("message_sent")
                    await queue.mark_sent(session, message)
                case PermanentSendError(reason=reason):
                    log.warning("message_failed", reason=reason, detail=str(send_error))
                    await queue.mark_failed(session, message, reason)
                case TemporarySendError():
                    log.warning("message_deferred", detail=str(send_error))
                    await queue.schedule_retry(session, message)
                case _:
                    log.error("message_deferred", exc_info=send_error)
                    await queue.schedule_retry(session, message)
    except DatabaseUnavailableError:
        # The message is attempted again when its lease expires.
        log.error("message_result_not_recorded")


async def _wait_for_message(
    database: Database, channel: MessageChannel, stop_event: asyncio.Event
) -> CustomerMessage | None:
    """Return the next claimed message, or None once `stop_event` is set."""
    while not stop_event.is_set():
        delay_seconds = POLL_INTERVAL_SECONDS
        try:
            async with database.begin() as session:
                if message := await queue.claim_message(session, channel):
                    return message
        except DatabaseUnavailableError:
            logger.warning("database_unavailable", channel=channel)
            delay_seconds = DATABASE_RETRY_SECONDS
        with suppress(TimeoutError):
            await asyncio.wait_for(stop_event.wait(), delay_seconds)
    return None


async def _send_with_lease(sender: MessageSender, message: CustomerMessage) -> BaseException | None:
    """Renew the lease for as long as the send takes. Return the send's exception, if any."""
    send_task = asyncio.create_task(sender.send_message(message))
    while True:
        await asyncio.wait([send_task], timeout=LEASE_RENEWAL_SECONDS)
        if send_task.done():
            return send_task.exception()
        with suppress(DatabaseUnavailableError):
            async with sender.database.begin() as session:
                await queue.renew_lease(session, message)
