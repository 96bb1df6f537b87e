"""Accepts a driver's request for an email or a text. The worker sends it."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from math import ceil
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.models import Driver
from curbline.core.errors import ConflictError, RateLimitedError, UnprocessableError
from curbline.core.settings import Settings
from curbline.orders.enums import MessageChannel, MessageStatus
from curbline.orders.history import get_records_by_order
from curbline.orders.history_models import CustomerMessage
from curbline.orders.models import Order
from curbline.orders.revisions import lock_tenant, record_order_change
from curbline.orders.service import OrderNotFoundError, find_ever_assigned_order
from curbline.orders.sms import get_sms_available_at

MAX_EMAILS_PER_WINDOW = 5
EMAIL_WINDOW = timedelta(hours=1)


async def request_message(
    session: AsyncSession,
    settings: Settings,
    driver: Driver,
    *,
    message_id: UUID,
    order_id: UUID,
    channel: MessageChannel,
    requested_at: datetime,
) -> int:
    """Queue a message and return the tenant's revision. A repeated `message_id` changes nothing."""
    tenant = await lock_tenant(session, driver.tenant_id)
    identity = {"id": message_id, "order_id": order_id, "driver_id": driver.id, "channel": channel}
    if await session.scalar(select(CustomerMessage).filter_by(**identity)):
        return tenant.revision

    order = await find_ever_assigned_order(session, driver.id, order_id)
    if order is None:
        raise OrderNotFoundError(order_id)

    now = datetime.now(UTC)
    messages_by_order = await get_records_by_order(session, CustomerMessage, [order.id])
    if channel is MessageChannel.EMAIL:
        _check_email_allowed(order, settings)
        _check_email_rate_limit(messages_by_order[order.id], now)
    else:
        _check_sms_allowed(order, driver, settings)
        _check_sms_rate_limit(messages_by_order[order.id], now)

    inserted_id = await session.scalar(
        insert(CustomerMessage)
        .values(
            **identity,
            status=MessageStatus.QUEUED,
            tracking_token=order.tracking_token,
            requested_at=requested_at,
            received_at=now,
            next_attempt_at=now,
        )
        .on_conflict_do_nothing()
        .returning(CustomerMessage.id)
    )
    if inserted_id is None:
        raise UnprocessableError(
            "op_id_conflict",
            f"id {message_id} belongs to a message with another driver, order or channel",
        )
    await record_order_change(session, tenant, order)
    return tenant.revision


def _check_email_allowed(order: Order, settings: Settings) -> None:
    if order.customer_email is None:
        raise ConflictError("customer_email_missing", f"Order {order.id} has no customerEmail")
    if settings.smtp_url is None:
        raise UnprocessableError("channel_not_configured", "SMTP_URL is not set")


def _check_sms_allowed(order: Order, driver: Driver, settings: Settings) -> None:
    if order.dialable_phone is None:
        raise ConflictError("customer_phone_missing", f"Order {order.id} has no dialablePhone")
    if settings.sms_gateway_url is None:
        raise UnprocessableError("channel_not_configured", "SMS_GATEWAY_URL is not set")
    if order.is_finished:
        raise UnprocessableError("order_already_final", f"Order {order.id} is {order.status}")
    if order.assigned_driver_id != driver.id:
        raise UnprocessableError(
            "order_not_assigned", f"Order {order.id} is no longer assigned to driver {driver.id}"
        )


def _check_email_rate_limit(messages: Sequence[CustomerMessage], now: datetime) -> None:
    emails = [message for message in messages if message.channel is MessageChannel.EMAIL]
    if len(emails) >= MAX_EMAILS_PER_WINDOW:
        available_at = emails[-MAX_EMAILS_PER_WINDOW].received_at + EMAIL_WINDOW
        _check_available("email_rate_limited", available_at, now)


def _check_sms_rate_limit(messages: Sequence[CustomerMessage], now: datetime) -> None:
    if available_at := get_sms_available_at(messages):
        _check_available("sms_rate_limited", available_at, now)


def _check_available(error_code: str, available_at: datetime, now: datetime) -> None:
    seconds_remaining = ceil((available_at - now).total_seconds())
    if seconds_remaining > 0:
        raise RateLimitedError(
            error_code,
            f"The order's next message on this channel is allowed in {seconds_remaining} seconds",
            seconds_remaining,
        )
