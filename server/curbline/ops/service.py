"""Applies one op from a device's queue to its order."""

from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.models import Driver, Tenant
from curbline.core.errors import UnprocessableError
from curbline.core.settings import Settings
from curbline.messages.service import request_message
from curbline.ops.idempotency import claim_op_id
from curbline.ops.outcomes import apply_outcome
from curbline.ops.records import RecordOp, add_record
from curbline.ops.schemas import MarkOnTruckOp, MessageOp, Op, OutcomeOp
from curbline.orders.enums import OrderStatus
from curbline.orders.models import Order
from curbline.orders.revisions import (
    OrderChange,
    lock_tenant,
    record_order_change,
    record_order_changes,
)
from curbline.orders.service import find_ever_assigned_order


async def apply_op(session: AsyncSession, settings: Settings, driver: Driver, op: Op) -> int:
    """Return the tenant's revision after `op`. A repeated op changes nothing."""
    is_new_op = await claim_op_id(session, driver, op)
    tenant = await lock_tenant(session, driver.tenant_id)
    if not is_new_op:
        return tenant.revision

    order = await find_ever_assigned_order(session, driver.id, op.payload.order_id)
    if order is None:
        raise UnprocessableError("order_not_found", f"Order {op.payload.order_id} was not found")

    match op:
        case MessageOp():
            await request_message(
                session,
                settings,
                driver,
                message_id=op.id,
                order_id=order.id,
                channel=op.payload.channel,
                requested_at=op.payload.requested_at,
            )
        case MarkOnTruckOp():
            await _mark_on_truck(session, tenant, driver, order)
        case _:
            await _apply_record_op(session, tenant, driver, order, op)
    return tenant.revision


async def _mark_on_truck(
    session: AsyncSession, tenant: Tenant, driver: Driver, order: Order
) -> None:
    if order.assigned_driver_id == driver.id and order.status is OrderStatus.READY:
        order.status = OrderStatus.ON_TRUCK
        await record_order_change(session, tenant, order)


async def _apply_record_op(
    session: AsyncSession, tenant: Tenant, driver: Driver, order: Order, op: RecordOp
) -> None:
    change = OrderChange(order, previous_driver_id=order.assigned_driver_id)
    if isinstance(op, OutcomeOp):
        apply_outcome(order, driver.id, op.payload)
    await add_record(session, driver.id, op)
    await record_order_changes(session, tenant, [change])
