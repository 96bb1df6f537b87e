"""The changes to a driver's orders since a revision."""

from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.models import Driver
from curbline.orders.models import Order
from curbline.orders.responses import build_order_responses
from curbline.orders.revisions import resolve_cursor
from curbline.orders.schemas import OrderDeltaResponse
from curbline.orders.service import ROUTE_SORT_COLUMNS, is_readable_by

READABLE_REVISIONS_QUERY = (
    select(Order.id, Order.revision)
    .where(is_readable_by(bindparam("driver_id")))
    .order_by(*ROUTE_SORT_COLUMNS)
)
ORDERS_BY_ID_QUERY = (
    select(Order).where(Order.id == any_(bindparam("order_ids"))).order_by(*ROUTE_SORT_COLUMNS)
)


async def get_order_delta(
    session: AsyncSession, driver: Driver, since: int, public_url: str
) -> OrderDeltaResponse:
    """`driver.tenant` must come from the session's snapshot, or its revision could skip orders."""
    tenant = driver.tenant
    since = resolve_cursor(tenant, since)
    result = await session.execute(READABLE_REVISIONS_QUERY, {"driver_id": driver.id})
    revision_by_id = dict(result.all())
    changed_ids = [order_id for order_id, revision in revision_by_id.items() if revision > since]

    responses = []
    if changed_ids:
        orders = await session.scalars(ORDERS_BY_ID_QUERY, {"order_ids": changed_ids})
        responses = await build_order_responses(session, orders.all(), tenant, public_url)
    return OrderDeltaResponse(
        revision=tenant.revision, order_ids=list(revision_by_id), orders=responses
    )
