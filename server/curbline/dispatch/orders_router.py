from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from curbline.accounts.dependencies import CurrentTenant
from curbline.core.dependencies import SessionDep, SettingsDep
from curbline.core.schemas import Revision, RevisionResponse
from curbline.dispatch import order_service
from curbline.dispatch.order_schemas import (
    MAX_ORDERS_PER_REQUEST,
    OrderPageResponse,
    OrderUpsertRequest,
    OrderUpsertResponse,
)
from curbline.orders.responses import build_order_responses
from curbline.orders.schemas import OrderResponse
from curbline.orders.service import get_tenant_order

DEFAULT_PAGE_SIZE = 100

router = APIRouter(prefix="/dispatch", tags=["dispatch"])


@router.post("/orders")
async def upsert_orders(
    body: OrderUpsertRequest, tenant: CurrentTenant, session: SessionDep
) -> OrderUpsertResponse:
    results = await order_service.upsert_orders(session, tenant.id, body.orders)
    return OrderUpsertResponse(orders=results)


@router.get("/orders")
async def list_orders(
    tenant: CurrentTenant,
    session: SessionDep,
    settings: SettingsDep,
    since: Revision = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_ORDERS_PER_REQUEST)] = DEFAULT_PAGE_SIZE,
) -> OrderPageResponse:
    return await order_service.get_order_page(session, tenant, since, limit, settings.public_url)


@router.get("/orders/{order_id}")
async def get_order(
    order_id: UUID, tenant: CurrentTenant, session: SessionDep, settings: SettingsDep
) -> OrderResponse:
    order = await get_tenant_order(session, tenant.id, order_id)
    [response] = await build_order_responses(session, [order], tenant, settings.public_url)
    return response


@router.post("/orders/{order_id}/reopen")
async def reopen_order(
    order_id: UUID, tenant: CurrentTenant, session: SessionDep
) -> RevisionResponse:
    return RevisionResponse(revision=await order_service.reopen_order(session, tenant.id, order_id))
