"""Order queries. Each is scoped to the calling tenant or driver."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.errors import NotFoundError
from curbline.orders.models import Order, OrderAssignment

FINISHED_ORDER_VISIBILITY = timedelta(hours=36)
# An order assigned with a sequence that another stop has goes before that stop.
ROUTE_SORT_COLUMNS = (Order.sequence, Order.assigned_at.desc(), Order.id)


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


def is_readable_by(driver_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """The condition for a driver's open and recently finished orders."""
    finished_after: BindParameter[datetime] = bindparam(
        "finished_after", callable_=lambda: datetime.now(UTC) - FINISHED_ORDER_VISIBILITY
    )
    return and_(
        Order.assigned_driver_id == driver_id,
        or_(Order.finished_at.is_(None), Order.finished_at > finished_after),
    )
