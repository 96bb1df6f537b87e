"""Stores a device's batch of pings, and publishes the driver's new last location."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.models import Driver, DriverShift
from curbline.events.publisher import Event, get_tenant_topic, publish_events
from curbline.locations.models import LastLocation, LocationPing
from curbline.locations.schemas import LocationMessage, PingRequest


async def record_pings(session: AsyncSession, driver: Driver, pings: Sequence[PingRequest]) -> None:
    received_at = datetime.now(UTC)
    # A repeated future-dated ping would otherwise become the last location a second time.
    new_pings = await _insert_new_pings(session, driver.id, pings, received_at)
    if not new_pings:
        return

    newest_ping = max(new_pings, key=lambda ping: ping.at)
    location = LocationMessage.model_validate(newest_ping)
    location.at = min(newest_ping.at, received_at)
    if await _advance_last_location(session, location):
        await publish_events(session, [Event(get_tenant_topic(driver.tenant_id), location)])


async def _insert_new_pings(
    session: AsyncSession, driver_id: UUID, pings: Sequence[PingRequest], received_at: datetime
) -> Sequence[LocationPing]:
    if not pings:
        return []
    # Sorted, so that two concurrent batches with pings in common cannot deadlock.
    sorted_pings = sorted(pings, key=lambda ping: ping.at)
    inserted_pings = await session.scalars(
        insert(LocationPing).on_conflict_do_nothing().returning(LocationPing),
        [dict(ping, driver_id=driver_id, received_at=received_at) for ping in sorted_pings],
        # By default, rows with and without `accuracy_m` go in separate statements.
        execution_options={"render_nulls": True},
    )
    return inserted_pings.all()


async def _advance_last_location(session: AsyncSession, location: LocationMessage) -> bool:
    """Store `location` unless a newer one is stored. Return whether dispatch can now see it."""
    # The row lock keeps a `location` event from following the event that stopped the sharing.
    is_sharing = (
        select(DriverShift.sharing)
        .where(DriverShift.driver_id == location.driver_id)
        .with_for_update(read=True)
        .scalar_subquery()
    )
    columns = location.model_dump(by_alias=False, exclude={"type"})
    is_visible = await session.scalar(
        insert(LastLocation)
        .values(columns)
        .on_conflict_do_update(
            index_elements=[LastLocation.driver_id],
            set_=columns,
            where=LastLocation.at <= location.at,
        )
        .returning(is_sharing)
    )
    return bool(is_visible)
