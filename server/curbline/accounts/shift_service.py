"""Records whether a driver is on the clock and sharing their location."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.models import Driver, DriverSession, DriverShift
from curbline.accounts.shift_schemas import ShiftMessage, ShiftRequest
from curbline.core.errors import UnauthorizedError
from curbline.events.publisher import Event, get_tenant_topic, publish_events


async def update_shift(
    session: AsyncSession, driver: Driver, driver_session_id: UUID, request: ShiftRequest
) -> None:
    await _lock_driver_session(session, driver_session_id)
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
        shift.driver_session_id = driver_session_id
    await _set_shift_state(session, driver, shift, on_clock=on_clock, sharing=sharing)


async def end_signed_out_shift(session: AsyncSession, driver: Driver) -> None:
    """End the shift if its session has been deleted. One on another device continues.

    Keep `changed_at`, so that a device with a slow clock can start the next shift at once.
    """
    shift = await session.get(DriverShift, driver.id, with_for_update=True, populate_existing=True)
    if shift is not None and shift.driver_session_id is None:
        await _set_shift_state(session, driver, shift, on_clock=False, sharing=False)


async def _lock_driver_session(session: AsyncSession, driver_session_id: UUID) -> None:
    """Keep this request from restarting a shift that a concurrent logout or deactivation ends."""
    locked_id = await session.scalar(
        select(DriverSession.id)
        .where(DriverSession.id == driver_session_id)
        .with_for_update(read=True, key_share=True)
    )
    if locked_id is None:
        raise UnauthorizedError("invalid_token", "The token's session has been revoked")


async def _set_shift_state(
    session: AsyncSession, driver: Driver, shift: DriverShift, *, on_clock: bool, sharing: bool
) -> None:
    if (shift.on_clock, shift.sharing) == (on_clock, sharing):
        return
    shift.on_clock = on_clock
    shift.sharing = sharing
    event = Event(get_tenant_topic(driver.tenant_id), ShiftMessage.model_validate(shift))
    await publish_events(session, [event])
