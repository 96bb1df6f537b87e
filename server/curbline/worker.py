"""The `curbline worker` process: sends queued messages and deletes expired rows."""

import asyncio
import signal
from contextlib import aclosing
from datetime import UTC, datetime

import httpx2
import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from curbline.accounts.sessions import delete_expired_sessions
from curbline.accounts.sign_in_limit import delete_expired_sign_in_attempts
from curbline.core.database import Database
from curbline.core.settings import Settings
from curbline.locations.service import delete_old_pings
from curbline.messages.consumer import consume_messages
from curbline.messages.sender import MessageSender
from curbline.orders.enums import MessageChannel

CLEANUP_INTERVAL_MINUTES = 10

logger = structlog.get_logger(__name__)


async def run_worker(settings: Settings) -> None:
    """Run until SIGTERM or SIGINT, then finish the sends in flight."""
    stop_event = asyncio.Event()

    def request_stop() -> None:
        logger.info("worker_stopping")
        stop_event.set()

    for signal_number in (signal.SIGTERM, signal.SIGINT):
        asyncio.get_running_loop().add_signal_handler(signal_number, request_stop)

    async with (
        aclosing(Database(settings.database_url)) as database,
        httpx2.AsyncClient() as http_client,
        asyncio.TaskGroup() as task_group,
    ):
        sender = MessageSender(database, settings, http_client)
        # Each channel has its own consumer, so a slow SMTP server cannot delay texts.
        for channel in MessageChannel:
            task_group.create_task(consume_messages(sender, channel, stop_event))
        scheduler = _start_cleanup_scheduler(database)
        logger.info("worker_started")
        await stop_event.wait()
        scheduler.shutdown()


async def delete_expired_rows(database: Database) -> None:
    now = datetime.now(UTC)
    for delete_rows in (delete_expired_sessions, delete_expired_sign_in_attempts, delete_old_pings):
        async with database.begin() as session:
            await delete_rows(session, now)
    logger.info("expired_rows_deleted")


def _start_cleanup_scheduler(database: Database) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        delete_expired_rows,
        "interval",
        args=[database],
        minutes=CLEANUP_INTERVAL_MINUTES,
        next_run_time=datetime.now(UTC),
        misfire_grace_time=None,
    )
    scheduler.start()
    return scheduler
