"""Records whether a driver is on the clock and sharing their location."""

from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.models import Driver, DriverSession, DriverShift
from curbline.accounts.shift_schemas import ShiftMessage, ShiftRequest
from curbline.core.errors import UnauthorizedError
from curbline.events.publisher import Event, get_tenant_topic, publish_events


async def update_shift(session: AsyncSession, driver: Driver, request: ShiftRequest) -> None:
    await _lock_driver_sessions(session, driver)
    # Unclamped, one future-dated request would make every later request look older.
    changed_at = min(request.changed_at.astimezone(UTC), datetime.now(UTC))
    await session.execute(
        insert(DriverShift)
        .values(driver_id=driver.id, on_clock=False, sharing=False, changed_at=changed_at)
        .on_conflict_do_nothing()
    )
    shift = await session.get_one(DriverShift, driver.id, with_for_update=True)

    on_clock = request.on_clock
    sharing = request.on_clock and request.sharing
    if changed_at < shift.changed_at:
        # An older request turns nothing on, but a device with a slow clock can still stop sharing.
        on_clock = on_clock and shift.on_clock
        sharing = sharing and shift.sharing
    else:
        shift.changed_at = changed_at
    await _set_shift_state(session, driver, shift, on_clock=on_clock, sharing=sharing)


async def end_shift(session: AsyncSession, driver: Driver) -> None:
    """Keep `changed_at`, so that a device with a slow clock can start the next shift at once."""
    shift = await session.get(DriverShift, driver.id, with_for_update=True)
    if shift is not None:
        await _set_shift_state(session, driver, shift, on_clock=False, sharing=False)


async def _lock_driver_sessions(session: AsyncSession, driver: Driver) -> None:
    """Keep this request from restarting a shift that a concurrent logout or deactivation ends."""
    driver_session_ids = await session.scalars(
        select(DriverSession.id)
        .where(DriverSession.driver_id == driver.id)
        .with_for_update(read=True, key_share=True)
    )
    if not driver_session_ids.all():
        raise UnauthorizedError("invalid_token", f"Driver {driver.id} has been signed out")


async def _set_shift_state(
    session: AsyncSession, driver: Driver, shift: DriverShift, *, on_clock: bool, sharing: bool
) -> None:
    if (shift.on_clock, shift.sharing) == (on_clock, sharing):
        return
    shift.on_clock = on_clock
    shift.sharing = sharing
    event = Event(get_tenant_topic(driver.tenant_id), ShiftMessage.model_validate(shift))
    await publish_events(session, [event])
