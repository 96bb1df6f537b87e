"""Sends events to the sockets of every API process, through PostgreSQL's NOTIFY."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.schemas import ApiModel

NOTIFY_CHANNEL = "curbline_events"


@dataclass(frozen=True)
class Event:
    """A message for the subscribers of `topic`. NOTIFY limits it to 8,000 bytes."""

    topic: str
    message: ApiModel


def get_driver_topic(driver_id: UUID) -> str:
    return f"driver:{driver_id}"


def get_tenant_topic(tenant_id: UUID) -> str:
    return f"tenant:{tenant_id}"


async def publish_events(session: AsyncSession, events: Sequence[Event]) -> None:
    """Deliver `events`, in order, if and when the session's transaction commits."""
    payloads = [f"{event.topic} {event.message.model_dump_json()}" for event in events]
    await session.execute(
        text("SELECT pg_notify(:channel, unnest(CAST(:payloads AS text[])))"),
        {"channel": NOTIFY_CHANNEL, "payloads": payloads},
    )
