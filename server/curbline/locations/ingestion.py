"""Stores a device's batch of pings, and publishes the driver's new last location."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from curbline.accounts.models import Driver, DriverShift
from curbline.events.publisher import Event, get_tenant_topic, publish_events
from curbline.locations.models import LastLocation, LocationPing
from curbline.locations.schemas import LocationMessage, PingRequest

# Pings are most of the API's traffic, so their statements are built once and bypass the ORM.
INSERT_PINGS = insert(LocationPing).on_conflict_do_nothing().returning(LocationPing)

SELECT_SHARING = (
    select(DriverShift.sharing)
    .where(DriverShift.driver_id == bindparam("shift_driver_id"))
    # The row lock keeps a `location` event from following the event that stopped the sharing.
    .with_for_update(read=True)
)

INSERT_LAST_LOCATION = insert(LastLocation)
UPSERT_LAST_LOCATION = INSERT_LAST_LOCATION.on_conflict_do_update(
    index_elements=[LastLocation.driver_id],
    set_=INSERT_LAST_LOCATION.excluded,
    where=LastLocation.at <= INSERT_LAST_LOCATION.excluded.at,
).returning(SELECT_SHARING.scalar_subquery())


async def record_pings(session: AsyncSession, driver: Driver, pings: Sequence[PingRequest]) -> None:
    connection = await session.connection()
    location = await _insert_pings(connection, driver.id, pings)
    if location and await _advance_last_location(connection, location):
        await publish_events(session, [Event(get_tenant_topic(driver.tenant_id), location)])


async def _insert_pings(
    connection: AsyncConnection, driver_id: UUID, pings: Sequence[PingRequest]
) -> LocationMessage | None:
    """Return the newest ping that was not stored before, with `at` clamped to the present."""
    if not pings:
        return None
    received_at = datetime.now(UTC)
    # Sorted, so that two concurrent batches with pings in common cannot deadlock.
    rows = [
        dict(ping, driver_id=driver_id, received_at=received_at)
        for ping in sorted(pings, key=lambda ping: ping.at)
    ]
    inserted_rows = (await connection.execute(INSERT_PINGS, rows)).all()
    if not inserted_rows:
        return None
    location = LocationMessage.model_validate(max(inserted_rows, key=lambda row: row.at))
    location.at = min(location.at, received_at)
    return location


async def _advance_last_location(connection: AsyncConnection, location: LocationMessage) -> bool:
    """Store `location` unless a newer one is stored. Return whether dispatch can now see it."""
    columns = location.model_dump(by_alias=False, exclude={"type"})
    parameters = columns | {"shift_driver_id": location.driver_id}
    return bool(await connection.scalar(UPSERT_LAST_LOCATION, parameters))
