"""Shortcuts for the message routes."""

from datetime import UTC, datetime
from uuid import uuid4

from sqlalchemy import select

from curbline.orders.history_models import CustomerMessage


def build_request(requested_at=None):
    return {"id": str(uuid4()), "requestedAt": (requested_at or datetime.now(UTC)).isoformat()}


async def request_sms(driver_client, order, body=None):
    path = f"/orders/{order.id}/sms-on-my-way"
    return await driver_client.post(path, json=body or build_request())


async def request_email(driver_client, order, body=None):
    return await driver_client.post(f"/orders/{order.id}/email-pdf", json=body or build_request())


async def load_results(database):
    """Return the (status, error) of every message, oldest first."""
    query = select(CustomerMessage).order_by(CustomerMessage.insertion_index)
    async with database.begin() as session:
        return [(message.status, message.error) for message in await session.scalars(query)]
