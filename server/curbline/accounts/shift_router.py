from fastapi import APIRouter

from curbline.accounts.dependencies import CurrentDriver, DriverSessionId
from curbline.accounts.shift_schemas import ShiftRequest
from curbline.accounts.shift_service import update_shift
from curbline.core.dependencies import SessionDep

router = APIRouter(tags=["shift"])


@router.put("/shift", status_code=204)
async def put_shift(
    body: ShiftRequest,
    driver: CurrentDriver,
    driver_session_id: DriverSessionId,
    session: SessionDep,
) -> None:
    """A request with an older `changedAt` than the stored one turns nothing on."""
    await update_shift(session, driver, driver_session_id, body)
