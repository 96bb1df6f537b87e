from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from curbline.accounts.dependencies import CurrentTenant
from curbline.accounts.drivers import get_tenant_driver
from curbline.core.dependencies import SessionDep
from curbline.core.schemas import Timestamp
from curbline.locations.schemas import PingListResponse
from curbline.locations.service import list_pings

router = APIRouter(prefix="/dispatch", tags=["dispatch"])


@router.get("/drivers/{driver_id}/locations")
async def get_location_history(
    driver_id: UUID,
    start_time: Annotated[Timestamp, Query(alias="from")],
    end_time: Annotated[Timestamp, Query(alias="to")],
    tenant: CurrentTenant,
    session: SessionDep,
) -> PingListResponse:
    """List the driver's pings in an inclusive range of at most 24 hours, oldest first."""
    driver = await get_tenant_driver(session, tenant.id, driver_id)
    return PingListResponse(pings=await list_pings(session, driver.id, start_time, end_time))
