from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.models import DriverShift
from curbline.core.queries import is_any_of
from curbline.locations.models import LastLocation, LocationPing

PING_RETENTION = timedelta(days=30)


async def get_last_locations(
    session: AsyncSession, driver_ids: Sequence[UUID]
) -> dict[UUID, LastLocation]:
    """Omit the drivers who are not sharing their location."""
    locations = await session.scalars(
        select(LastLocation)
        .join(DriverShift, DriverShift.driver_id == LastLocation.driver_id)
        .where(is_any_of(LastLocation.driver_id, driver_ids), DriverShift.sharing)
    )
    return {location.driver_id: location for location in locations}


async def delete_old_pings(session: AsyncSession, now: datetime) -> None:
    is_expired = LocationPing.received_at < now - PING_RETENTION
    await session.execute(delete(LocationPing).where(is_expired))
