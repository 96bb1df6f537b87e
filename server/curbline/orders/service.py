"""Order queries. Each is scoped to the calling tenant or driver."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.models import Driver
from curbline.core.errors import NotFoundError
from curbline.core.queries import is_any_of
from curbline.orders.models import Order, OrderAssignment
from curbline.orders.responses import build_order_responses
from curbline.orders.revisions import resolve_cursor
from curbline.orders.schemas import OrderDeltaResponse

FINISHED_ORDER_VISIBILITY = timedelta(hours=36)
ROUTE_SORT_COLUMNS = (Order.sequence, Order.order_number, Order.id)


class OrderNotFoundError(NotFoundError):
    def __init__(self, order_id: UUID) -> None:
        super().__init__("order_not_found", f"Order {order_id} was not found")


def is_on_route(driver_id: UUID) -> ColumnElement[bool]:
    """The condition for a driver's open orders. A Removed order has no assigned driver."""
    return and_(Order.assigned_driver_id == driver_id, Order.finished_at.is_(None))


async def get_tenant_order(session: AsyncSession, tenant_id: UUID, order_id: UUID) -> Order:
    order = await session.get(Order, order_id, populate_existing=True)
    if order is None or order.tenant_id != tenant_id:
        raise OrderNotFoundError(order_id)
    return order


async def find_ever_assigned_order(
    session: AsyncSession, driver_id: UUID, order_id: UUID
) -> Order | None:
    """Return the order if it is, or once was, assigned to the driver."""
    return await session.scalar(
        select(Order)
        .join(OrderAssignment)
        .where(Order.id == order_id, OrderAssignment.driver_id == driver_id)
        .execution_options(populate_existing=True)
    )


def is_readable_by(driver_id: UUID) -> ColumnElement[bool]:
    """The condition for a driver's open and recently finished orders."""
    finished_after = datetime.now(UTC) - FINISHED_ORDER_VISIBILITY
    return and_(
        Order.assigned_driver_id == driver_id,
        or_(Order.finished_at.is_(None), Order.finished_at > finished_after),
    )


async def get_order_delta(
    session: AsyncSession, driver: Driver, since: int, public_url: str
) -> OrderDeltaResponse:
    """`driver.tenant` must come from the session's snapshot, or its revision could skip orders."""
    tenant = driver.tenant
    since = resolve_cursor(tenant, since)
    result = await session.execute(
        select(Order.id, Order.revision)
        .where(is_readable_by(driver.id))
        .order_by(*ROUTE_SORT_COLUMNS)
    )
    revision_by_id = dict(result.all())
    changed_ids = [order_id for order_id, revision in revision_by_id.items() if revision > since]
    changed_orders = await _get_sorted_orders(session, changed_ids)
    return OrderDeltaResponse(
        revision=tenant.revision,
        order_ids=list(revision_by_id),
        orders=await build_order_responses(session, changed_orders, tenant, public_url),
    )


async def _get_sorted_orders(session: AsyncSession, order_ids: list[UUID]) -> list[Order]:
    if not order_ids:
        return []
    query = select(Order).where(is_any_of(Order.id, order_ids)).order_by(*ROUTE_SORT_COLUMNS)
    return list(await session.scalars(query))
