from uuid import UUID

from fastapi import APIRouter

from curbline.accounts.dependencies import CurrentTenant
from curbline.accounts.drivers import get_tenant_driver
from curbline.core.dependencies import SessionDep
from curbline.core.schemas import RevisionResponse
from curbline.dispatch import assignment_service
from curbline.dispatch.assignment_schemas import (
    AssignmentRequest,
    RouteRequest,
    RouteResponse,
    RouteUpdateResponse,
)

router = APIRouter(prefix="/dispatch", tags=["dispatch"])


@router.get("/drivers/{driver_id}/route")
async def get_route(driver_id: UUID, tenant: CurrentTenant, session: SessionDep) -> RouteResponse:
    driver = await get_tenant_driver(session, tenant.id, driver_id)
    return RouteResponse(order_ids=await assignment_service.get_route_order_ids(session, driver))


@router.put("/drivers/{driver_id}/route")
async def replace_route(
    driver_id: UUID, body: RouteRequest, tenant: CurrentTenant, session: SessionDep
) -> RouteUpdateResponse:
    driver = await get_tenant_driver(session, tenant.id, driver_id)
    return await assignment_service.replace_route(session, driver, body)


@router.put("/orders/{order_id}/assignment")
async def set_assignment(
    order_id: UUID, body: AssignmentRequest, tenant: CurrentTenant, session: SessionDep
) -> RevisionResponse:
    driver = await get_tenant_driver(session, tenant.id, body.driver_id)
    revision = await assignment_service.set_assignment(session, driver, order_id, body.sequence)
    return RevisionResponse(revision=revision)


@router.delete("/orders/{order_id}/assignment")
async def delete_assignment(
    order_id: UUID, tenant: CurrentTenant, session: SessionDep
) -> RevisionResponse:
    revision = await assignment_service.delete_assignment(session, tenant.id, order_id)
    return RevisionResponse(revision=revision)
