"""Upserts, lists and reopens a tenant's orders."""

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.models import Tenant
from curbline.core.queries import is_any_of
from curbline.dispatch.order_normalization import normalize_order
from curbline.dispatch.order_schemas import (
    OrderPageResponse,
    OrderRequest,
    OrderUpsertResult,
    OrderWarning,
)
from curbline.orders.enums import OrderStatus
from curbline.orders.models import Order
from curbline.orders.responses import build_order_responses
from curbline.orders.revisions import OrderChange, lock_tenant, record_order_changes, resolve_cursor
from curbline.orders.service import get_tenant_order
from curbline.orders.transitions import reset_order


async def upsert_orders(
    session: AsyncSession, tenant_id: UUID, requests: list[OrderRequest]
) -> list[OrderUpsertResult]:
    tenant = await lock_tenant(session, tenant_id)
    external_ids = [request.get_external_id() for request in requests]
    orders = await _get_or_add_orders(session, tenant_id, external_ids)

    results = []
    for order, request in zip(orders, requests, strict=True):
        warnings = _apply_request(order, request)
        results.append(
            OrderUpsertResult(id=order.id, order_number=order.order_number, warnings=warnings)
        )
    changed_orders = [order for order in orders if session.is_modified(order)]
    changes = [OrderChange(order, order.assigned_driver_id) for order in changed_orders]
    await record_order_changes(session, tenant, changes)
    return results


async def get_order_page(
    session: AsyncSession, tenant: Tenant, since: int, limit: int, public_url: str
) -> OrderPageResponse:
    """`tenant` must come from the session's snapshot, or its revision could skip orders."""
    result = await session.scalars(
        select(Order)
        .where(Order.tenant_id == tenant.id, Order.revision > resolve_cursor(tenant, since))
        .order_by(Order.revision)
        .limit(limit + 1)
    )
    orders = result.all()
    page, has_more = orders[:limit], len(orders) > limit
    return OrderPageResponse(
        revision=page[-1].revision if has_more else tenant.revision,
        orders=await build_order_responses(session, page, tenant, public_url),
        has_more=has_more,
    )


async def reopen_order(session: AsyncSession, tenant_id: UUID, order_id: UUID) -> int:
    """Return the tenant's revision. An order that is open already stays with its driver."""
    tenant = await lock_tenant(session, tenant_id)
    order = await get_tenant_order(session, tenant_id, order_id)
    if not order.is_open:
        change = OrderChange(order, order.assigned_driver_id)
        reset_order(order)
        await record_order_changes(session, tenant, [change])
        order.reopened_revision = order.revision
    return tenant.revision


async def _get_or_add_orders(
    session: AsyncSession, tenant_id: UUID, external_ids: list[str]
) -> list[Order]:
    stored_orders = await session.scalars(
        select(Order).where(
            Order.tenant_id == tenant_id, is_any_of(Order.external_id, external_ids)
        )
    )
    order_by_external_id = {order.external_id: order for order in stored_orders}
    for external_id in external_ids:
        if external_id not in order_by_external_id:
            order = Order(
                id=uuid4(), tenant_id=tenant_id, external_id=external_id, status=OrderStatus.READY
            )
            session.add(order)
            order_by_external_id[external_id] = order
    return [order_by_external_id[external_id] for external_id in external_ids]


def _apply_request(order: Order, request: OrderRequest) -> list[OrderWarning]:
    """Update `order` without undoing a driver's work, since back offices repeat their calls."""
    if order.is_finished:
        message = f"The order was left unchanged, because its status is {order.status}"
        return [OrderWarning(code="order_already_final", message=message)]

    normalized_order = normalize_order(request)
    for column_name, value in normalized_order.column_values.items():
        setattr(order, column_name, value)
    if order.status is OrderStatus.READY and request.status == "OnTruck":
        order.status = OrderStatus.ON_TRUCK
    return normalized_order.warnings
