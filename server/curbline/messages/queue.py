"""The queue of CustomerMessage rows: leases, retries and results.

A claim moves `next_attempt_at` past the lease, so a message whose worker died becomes due again.
`attempt_count` identifies the lease: a worker that has lost it cannot delay or fail the message.
"""

from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, Update, and_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.orders.enums import MessageChannel, MessageError, MessageStatus
from curbline.orders.history_models import CustomerMessage
from curbline.orders.models import Order
from curbline.orders.revisions import lock_tenant, record_order_change

LEASE_DURATION = timedelta(seconds=30)
MAX_BACKOFF_SECONDS = {MessageChannel.EMAIL: 300, MessageChannel.SMS: 30}


async def claim_message(session: AsyncSession, channel: MessageChannel) -> CustomerMessage | None:
    """Lease the message of `channel` that has been due the longest."""
    now = datetime.now(UTC)
    message = await session.scalar(
        select(CustomerMessage)
        .where(
            CustomerMessage.status == MessageStatus.QUEUED,
            CustomerMessage.channel == channel,
            CustomerMessage.next_attempt_at <= now,
        )
        .order_by(CustomerMessage.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if message is not None:
        message.attempt_count += 1
        message.next_attempt_at = now + LEASE_DURATION
    return message


async def renew_lease(session: AsyncSession, message: CustomerMessage) -> None:
    await _postpone_message(session, message, LEASE_DURATION)


async def schedule_retry(session: AsyncSession, message: CustomerMessage) -> None:
    backoff_seconds = min(2**message.attempt_count, MAX_BACKOFF_SECONDS[message.channel])
    await _postpone_message(session, message, timedelta(seconds=backoff_seconds))


async def mark_sent(session: AsyncSession, message: CustomerMessage) -> None:
    """Record the send even without the lease, because the customer has the message."""
    statement = (
        update(CustomerMessage)
        .where(CustomerMessage.id == message.id)
        .values(status=MessageStatus.SENT, error=None, sent_at=datetime.now(UTC))
    )
    await _update_status(session, message, statement)


async def mark_failed(
    session: AsyncSession, message: CustomerMessage, reason: MessageError
) -> None:
    statement = (
        update(CustomerMessage)
        .where(_has_lease(message))
        .values(status=MessageStatus.FAILED, error=reason)
    )
    await _update_status(session, message, statement)


def _has_lease(message: CustomerMessage) -> ColumnElement[bool]:
    return and_(
        CustomerMessage.id == message.id,
        CustomerMessage.status == MessageStatus.QUEUED,
        CustomerMessage.attempt_count == message.attempt_count,
    )


async def _postpone_message(
    session: AsyncSession, message: CustomerMessage, delay: timedelta
) -> None:
    await session.execute(
        update(CustomerMessage)
        .where(_has_lease(message))
        .values(next_attempt_at=datetime.now(UTC) + delay)
    )


async def _update_status(
    session: AsyncSession, message: CustomerMessage, statement: Update
) -> None:
    """Execute `statement` under the tenant lock, and notify the driver if it matched."""
    order = await session.get_one(Order, message.order_id)
    tenant = await lock_tenant(session, order.tenant_id)
    await session.refresh(order)
    if await session.scalar(statement.returning(CustomerMessage.id)):
        await record_order_change(session, tenant, order)
