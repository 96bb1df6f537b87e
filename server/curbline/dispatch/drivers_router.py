from fastapi import APIRouter

from curbline.accounts import drivers
from curbline.accounts.dependencies import CurrentTenant
from curbline.accounts.driver_schemas import DriverRequest
from curbline.core.dependencies import SessionDep
from curbline.dispatch.driver_responses import (
    DriverListResponse,
    DriverResponse,
    build_driver_responses,
)

router = APIRouter(prefix="/dispatch", tags=["dispatch"])


@router.post("/drivers")
async def upsert_driver(
    body: DriverRequest, tenant: CurrentTenant, session: SessionDep
) -> DriverResponse:
    driver = await drivers.upsert_driver(session, tenant.id, body)
    [response] = await build_driver_responses(session, [driver])
    return response


@router.get("/drivers")
async def list_drivers(tenant: CurrentTenant, session: SessionDep) -> DriverListResponse:
    tenant_drivers = await drivers.list_tenant_drivers(session, tenant.id)
    return DriverListResponse(drivers=await build_driver_responses(session, tenant_drivers))
