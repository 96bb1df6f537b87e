"""Reads and expires drivers' stored locations."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.models import DriverShift
from curbline.core.errors import UnprocessableError
from curbline.core.queries import is_any_of
from curbline.locations.models import LastLocation, LocationPing

PING_RETENTION = timedelta(days=30)
MAX_HISTORY_RANGE_HOURS = 24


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


async def list_pings(
    session: AsyncSession, driver_id: UUID, start_time: datetime, end_time: datetime
) -> Sequence[LocationPing]:
    """Select and sort by the earlier of `at` and `received_at`, to find future-dated pings too."""
    _validate_history_range(start_time, end_time)
    ping_time = func.least(LocationPing.at, LocationPing.received_at)
    pings = await session.scalars(
        select(LocationPing)
        .where(LocationPing.driver_id == driver_id, ping_time.between(start_time, end_time))
        # Redundant, but it lets the primary key's index skip the older pings.
        .where(LocationPing.at >= start_time)
        .order_by(ping_time, LocationPing.at)
    )
    return pings.all()


async def delete_old_pings(session: AsyncSession, now: datetime) -> None:
    expired_before = now - PING_RETENTION
    await session.execute(delete(LocationPing).where(LocationPing.received_at < expired_before))
    await session.execute(delete(LastLocation).where(LastLocation.at < expired_before))


def _validate_history_range(start_time: datetime, end_time: datetime) -> None:
    if not timedelta() <= end_time - start_time <= timedelta(hours=MAX_HISTORY_RANGE_HOURS):
        raise UnprocessableError(
            "validation_error",
            f"to ({end_time.isoformat()}) must be 0 to {MAX_HISTORY_RANGE_HOURS} hours "
            f"after from ({start_time.isoformat()})",
        )
