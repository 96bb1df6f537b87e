from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.models import Driver, DriverShift


async def end_shift(session: AsyncSession, driver: Driver) -> None:
    await session.execute(
        update(DriverShift)
        .where(DriverShift.driver_id == driver.id)
        .values(on_clock=False, sharing=False)
    )
