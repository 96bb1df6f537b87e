"""The tenant's revision counter.

A transaction that changes an order calls `lock_tenant`, then loads and changes the order, then
calls `record_order_change`. The lock lasts until commit, so revisions become visible in ascending
order and a `since` cursor never skips one. Never hold it across file, SMTP or HTTP I/O.
"""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.models import Tenant
from curbline.events.publisher import Event, get_driver_topic, get_tenant_topic, publish_events
from curbline.orders.models import Order, OrderAssignment
from curbline.orders.schemas import OrdersChangedMessage, PushMessage

MAX_PUSH_MESSAGES_PER_TRANSACTION = 10
ROUTE_CHANGED_MESSAGE = PushMessage(type="routeChanged")

INSERT_ASSIGNMENTS = insert(OrderAssignment).execution_options(render_nulls=True)
UPSERT_ASSIGNMENTS = INSERT_ASSIGNMENTS.on_conflict_do_update(
    index_elements=[OrderAssignment.order_id, OrderAssignment.driver_id],
    set_={"ended_at": INSERT_ASSIGNMENTS.excluded.ended_at},
)


@dataclass(frozen=True)
class OrderChange:
    order: Order
    previous_driver_id: UUID | None
    """The order's `assigned_driver_id` before the change."""

    @property
    def is_assignment_changed(self) -> bool:
        return self.previous_driver_id != self.order.assigned_driver_id

    @property
    def removed_driver_id(self) -> UUID | None:
        return self.previous_driver_id if self.is_assignment_changed else None

    @property
    def added_driver_id(self) -> UUID | None:
        return self.order.assigned_driver_id if self.is_assignment_changed else None


def resolve_cursor(tenant: Tenant, since: int) -> int:
    """Restart from 0 if `since` is ahead of the tenant, as it is after restoring a backup."""
    return 0 if since > tenant.revision else since


async def lock_tenant(session: AsyncSession, tenant_id: UUID) -> Tenant:
    # FOR NO KEY UPDATE: FOR UPDATE would also block inserts that reference the tenant.
    return await session.get_one(
        Tenant, tenant_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def record_order_change(session: AsyncSession, tenant: Tenant, order: Order) -> None:
    """Record a change that left the order's assignment as it was."""
    await record_order_changes(session, tenant, [OrderChange(order, order.assigned_driver_id)])


async def record_order_changes(
    session: AsyncSession, tenant: Tenant, changes: Sequence[OrderChange]
) -> None:
    """Give each order the next revision of the locked `tenant`, and notify the sockets."""
    if not changes:
        return
    now = datetime.now(UTC)
    for change in changes:
        tenant.revision += 1
        change.order.revision = tenant.revision
        change.order.updated_at = now
    await _record_assignments(session, changes, now)

    events = [Event(get_tenant_topic(tenant.id), OrdersChangedMessage())]
    for driver_id, messages in _group_push_messages(changes).items():
        topic = get_driver_topic(driver_id)
        events += [Event(topic, message) for message in _coalesce_messages(messages)]
    await publish_events(session, events)


async def record_tenant_rename(session: AsyncSession, tenant_id: UUID) -> None:
    """Make devices pull their open orders again: each `smsPreview` holds the tenant's name."""
    tenant = await lock_tenant(session, tenant_id)
    orders = await session.scalars(
        select(Order).where(
            Order.tenant_id == tenant_id,
            Order.assigned_driver_id.is_not(None),
            Order.finished_at.is_(None),
        )
    )
    changes = [OrderChange(order, order.assigned_driver_id) for order in orders]
    await record_order_changes(session, tenant, changes)


async def _record_assignments(
    session: AsyncSession, changes: Sequence[OrderChange], now: datetime
) -> None:
    assignments = []
    for change in changes:
        order_id = change.order.id
        if driver_id := change.removed_driver_id:
            assignments.append({"order_id": order_id, "driver_id": driver_id, "ended_at": now})
        if driver_id := change.added_driver_id:
            assignments.append({"order_id": order_id, "driver_id": driver_id, "ended_at": None})
    if assignments:
        await session.execute(UPSERT_ASSIGNMENTS, assignments)


def _group_push_messages(changes: Sequence[OrderChange]) -> dict[UUID, list[PushMessage]]:
    messages_by_driver = defaultdict(list)
    for change in changes:
        order_id = change.order.id
        if driver_id := change.removed_driver_id:
            messages_by_driver[driver_id].append(PushMessage(type="removed", order_id=order_id))
        if driver_id := change.added_driver_id:
            messages_by_driver[driver_id].append(PushMessage(type="assigned", order_id=order_id))
        elif driver_id := change.order.assigned_driver_id:
            messages_by_driver[driver_id].append(ROUTE_CHANGED_MESSAGE)
    return messages_by_driver


def _coalesce_messages(messages: list[PushMessage]) -> list[PushMessage]:
    assignment_messages = [message for message in messages if message.order_id]
    if len(assignment_messages) > MAX_PUSH_MESSAGES_PER_TRANSACTION:
        return [ROUTE_CHANGED_MESSAGE]
    if ROUTE_CHANGED_MESSAGE in messages:
        return [*assignment_messages, ROUTE_CHANGED_MESSAGE]
    return assignment_messages
