"""Assigns orders to drivers: a whole route, or one order at a time."""

from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.models import Driver
from curbline.core.errors import UnprocessableError
from curbline.core.queries import is_any_of
from curbline.dispatch.assignment_schemas import (
    MAX_STOPS_PER_ROUTE,
    RouteRequest,
    RouteUpdateResponse,
)
from curbline.orders.enums import OrderStatus
from curbline.orders.models import Order
from curbline.orders.revisions import OrderChange, lock_tenant, record_order_changes
from curbline.orders.service import (
    ROUTE_SORT_COLUMNS,
    OrderNotFoundError,
    get_tenant_order,
    is_on_route,
)
from curbline.orders.transitions import assign_order, check_not_finished


async def get_route_order_ids(session: AsyncSession, driver: Driver) -> list[UUID]:
    query = select(Order.id).where(is_on_route(driver.id)).order_by(*ROUTE_SORT_COLUMNS)
    return list(await session.scalars(query))


async def replace_route(
    session: AsyncSession, driver: Driver, request: RouteRequest
) -> RouteUpdateResponse:
    tenant = await lock_tenant(session, driver.tenant_id)
    order_by_id = await _get_current_and_requested_orders(session, driver, request.order_ids)
    # Skipped orders count too, so that repeating the request renumbers nothing.
    sequence_by_id = {
        order_id: sequence
        for sequence, order_id in enumerate(request.order_ids, request.start_sequence or 1)
    }

    changes = []
    for order in [order for order in order_by_id.values() if order.is_open]:
        change = OrderChange(order, order.assigned_driver_id)
        if order.id in sequence_by_id:
            assign_order(order, driver.id, sequence_by_id[order.id])
        else:
            order.assigned_driver_id = None
        if session.is_modified(order):
            changes.append(change)
    await record_order_changes(session, tenant, changes)

    skipped_ids = [order_id for order_id in request.order_ids if not order_by_id[order_id].is_open]
    return RouteUpdateResponse(revision=tenant.revision, skipped_order_ids=skipped_ids)


async def set_assignment(
    session: AsyncSession, driver: Driver, order_id: UUID, sequence: int | None
) -> int:
    """Return the tenant's revision. With no `sequence`, an order on the route keeps its own."""
    tenant = await lock_tenant(session, driver.tenant_id)
    order = await get_tenant_order(session, tenant.id, order_id)
    check_not_finished(order)
    if order.status is OrderStatus.REMOVED:
        message = f"Order {order_id} has status Removed; reopen it before assigning it"
        raise UnprocessableError("order_removed", message)

    change = OrderChange(order, order.assigned_driver_id)
    is_new_stop = order.assigned_driver_id != driver.id
    default_sequence = await _get_next_sequence(session, driver) if is_new_stop else order.sequence
    assign_order(order, driver.id, default_sequence if sequence is None else sequence)
    if session.is_modified(order):
        await record_order_changes(session, tenant, [change])
    return tenant.revision


async def delete_assignment(session: AsyncSession, tenant_id: UUID, order_id: UUID) -> int:
    """Return the tenant's revision."""
    tenant = await lock_tenant(session, tenant_id)
    order = await get_tenant_order(session, tenant_id, order_id)
    check_not_finished(order)
    if order.assigned_driver_id is not None:
        change = OrderChange(order, order.assigned_driver_id)
        order.assigned_driver_id = None
        await record_order_changes(session, tenant, [change])
    return tenant.revision


async def _get_current_and_requested_orders(
    session: AsyncSession, driver: Driver, requested_ids: list[UUID]
) -> dict[UUID, Order]:
    orders = await session.scalars(
        select(Order)
        .where(
            Order.tenant_id == driver.tenant_id,
            or_(is_on_route(driver.id), is_any_of(Order.id, requested_ids)),
        )
        .order_by(Order.revision)
    )
    order_by_id = {order.id: order for order in orders}
    for order_id in requested_ids:
        if order_id not in order_by_id:
            raise OrderNotFoundError(order_id)
    return order_by_id


async def _get_next_sequence(session: AsyncSession, driver: Driver) -> int:
    """Raise UnprocessableError if the route has no room for another stop."""
    result = await session.execute(
        select(func.count(), func.max(Order.sequence)).where(is_on_route(driver.id))
    )
    stop_count, last_sequence = result.one()
    if stop_count >= MAX_STOPS_PER_ROUTE:
        message = f"Driver {driver.id} already has the maximum of {MAX_STOPS_PER_ROUTE} stops"
        raise UnprocessableError("too_many_stops", message)
    return (last_sequence or 0) + 1
