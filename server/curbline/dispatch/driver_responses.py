"""A driver as the back office sees one: the account, its shift and its last location."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.models import Driver, DriverShift
from curbline.core.queries import is_any_of
from curbline.core.schemas import ApiModel
from curbline.locations.schemas import LocationResponse
from curbline.locations.service import get_last_locations


class DriverShiftResponse(ApiModel):
    on_clock: bool
    sharing: bool
    changed_at: datetime | None


class DriverResponse(ApiModel):
    id: UUID
    username: str
    email: str
    display_name: str
    active: bool
    shift: DriverShiftResponse
    last_location: LocationResponse | None


class DriverListResponse(ApiModel):
    drivers: list[DriverResponse]


INITIAL_SHIFT = DriverShiftResponse(on_clock=False, sharing=False, changed_at=None)


async def build_driver_responses(
    session: AsyncSession, drivers: Sequence[Driver]
) -> list[DriverResponse]:
    driver_ids = [driver.id for driver in drivers]
    shifts = await session.scalars(
        select(DriverShift).where(is_any_of(DriverShift.driver_id, driver_ids))
    )
    shift_by_driver = {shift.driver_id: shift for shift in shifts}
    location_by_driver = await get_last_locations(session, driver_ids)
    return [
        DriverResponse(
            id=driver.id,
            username=driver.username,
            email=driver.email,
            display_name=driver.display_name,
            active=driver.active,
            shift=shift_by_driver.get(driver.id, INITIAL_SHIFT),
            last_location=location_by_driver.get(driver.id),
        )
        for driver in drivers
    ]
