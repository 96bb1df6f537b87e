"""The "on our way" text: its template and its rate limit."""

import unicodedata
from collections.abc import Iterable
from datetime import datetime, timedelta

from curbline.accounts.models import Tenant
from curbline.orders.enums import MessageChannel, MessageStatus
from curbline.orders.history_models import CustomerMessage
from curbline.orders.models import Order

SMS_INTERVAL = timedelta(minutes=15)
NAME_PREFIXES = {"dr", "miss", "mr", "mrs", "ms", "mx", "prof", "rev", "st", "the"}


def get_first_name(full_name: str) -> str:
    """Return the first word, or all of a name such as "Dr. Okafor" or "The Corner Cafe"."""
    words = full_name.split()
    if not words or words[0].rstrip(".").lower() in NAME_PREFIXES:
        return " ".join(words)
    return words[0].rstrip(",")


def build_sms_text(order: Order, tenant: Tenant, public_url: str) -> str:
    company_name = " ".join(tenant.name.split())
    text = (
        f"Hi {get_first_name(order.customer_name)}, we're on our way with your {company_name} "
        f"order. Track it here: {public_url}/t/{order.tracking_token}"
    )
    return unicodedata.normalize("NFC", text)


def get_sms_available_at(messages: Iterable[CustomerMessage]) -> datetime | None:
    """Return when the order's next text is allowed, or None if no text counts toward the limit."""
    return max(
        (
            message.received_at + SMS_INTERVAL
            for message in messages
            if message.channel is MessageChannel.SMS and message.status is not MessageStatus.FAILED
        ),
        default=None,
    )
