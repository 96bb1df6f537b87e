"""One attempt to send a message, built from the order as it is now."""

import asyncio
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from math import ceil

import httpx2

from curbline.accounts.models import Tenant
from curbline.core.contacts import get_dialable_phone
from curbline.core.database import Database
from curbline.core.settings import Settings
from curbline.messages.errors import PermanentSendError, TemporarySendError
from curbline.messages.kannel import Sms, send_sms
from curbline.messages.order_email import build_order_email
from curbline.messages.pdf.service import load_order_document
from curbline.messages.smtp import send_email
from curbline.orders.enums import MessageChannel, MessageError
from curbline.orders.history_models import CustomerMessage
from curbline.orders.models import Order
from curbline.orders.sms import build_sms_text

EMAIL_LIFETIME = timedelta(hours=24)
SMS_LIFETIME = timedelta(minutes=15)


@dataclass(frozen=True)
class MessageSender:
    database: Database
    settings: Settings
    http_client: httpx2.AsyncClient

    async def send_message(self, message: CustomerMessage) -> None:
        """Return once the gateway accepts `message`. No transaction is open during the send."""
        async with self.database.begin() as session:
            order = await session.get_one(Order, message.order_id)
            tenant = await session.get_one(Tenant, order.tenant_id)
        if message.channel is MessageChannel.EMAIL:
            await self._send_email(message, order, tenant)
        else:
            await self._send_sms(message, order, tenant)

    async def _send_email(self, message: CustomerMessage, order: Order, tenant: Tenant) -> None:
        if datetime.now(UTC) >= message.received_at + EMAIL_LIFETIME:
            raise PermanentSendError(MessageError.DELIVERY_FAILED, "EMAIL_LIFETIME has elapsed")
        if order.customer_email is None:
            raise PermanentSendError(MessageError.RECIPIENT_REJECTED, "customer_email was removed")
        if self.settings.smtp_url is None:
            raise TemporarySendError("SMTP_URL is not set for this worker")

        async with self.database.begin(snapshot=True) as session:
            document = await load_order_document(session, self.settings, tenant, order)
        email = await asyncio.to_thread(
            build_order_email, message.id, document, order.customer_email
        )
        await asyncio.to_thread(send_email, str(self.settings.smtp_url), email)

    async def _send_sms(self, message: CustomerMessage, order: Order, tenant: Tenant) -> None:
        sms = _build_sms(message, order, tenant, self.settings.public_url)
        if self.settings.sms_gateway_url is None:
            raise TemporarySendError("SMS_GATEWAY_URL is not set for this worker")
        await send_sms(self.http_client, str(self.settings.sms_gateway_url), sms)


def _build_sms(message: CustomerMessage, order: Order, tenant: Tenant, public_url: str) -> Sms:
    """Raise PermanentSendError if the text is no longer true or has no sender or recipient."""
    if order.is_finished:
        raise PermanentSendError(MessageError.ORDER_FINISHED, f"The order is {order.status}")
    if (
        order.assigned_driver_id != message.driver_id
        or order.tracking_token != message.tracking_token
    ):
        raise PermanentSendError(MessageError.ORDER_REASSIGNED, "The order's assignment changed")

    expires_at = min(message.requested_at, message.received_at) + SMS_LIFETIME
    validity_minutes = ceil((expires_at - datetime.now(UTC)) / timedelta(minutes=1))
    if validity_minutes <= 0:
        raise PermanentSendError(MessageError.EXPIRED, "SMS_LIFETIME has elapsed")

    sender = get_dialable_phone(tenant.phone)
    if sender is None:
        raise PermanentSendError(MessageError.GATEWAY_REJECTED, "tenant.phone is not dialable")
    if order.dialable_phone is None:
        raise PermanentSendError(MessageError.RECIPIENT_REJECTED, "dialable_phone was removed")
    text = build_sms_text(order, tenant, public_url)
    return Sms(sender, order.dialable_phone, text, validity_minutes)
