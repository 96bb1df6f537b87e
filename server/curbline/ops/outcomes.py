"""The effect of a driver's outcome on an order's status and assignment."""

from uuid import UUID

from curbline.core.errors import UnprocessableError
from curbline.ops.schemas import OutcomePayload
from curbline.orders.enums import OrderStatus, OutcomeType
from curbline.orders.models import Order
from curbline.orders.transitions import check_not_finished, finish_order, remove_order


def apply_outcome(order: Order, driver_id: UUID, outcome: OutcomePayload) -> None:
    """Of a former driver's outcomes, only Complete changes `order`: the goods were delivered."""
    check_not_finished(order)
    _check_not_reopened(order, outcome.order_revision)

    is_assigned = order.assigned_driver_id == driver_id
    if outcome.type is OutcomeType.COMPLETE:
        finish_order(order, driver_id, OrderStatus.COMPLETE)
    elif outcome.type is OutcomeType.UNDELIVERABLE and is_assigned:
        finish_order(order, driver_id, OrderStatus.UNDELIVERABLE)
    elif outcome.type is OutcomeType.REMOVED and is_assigned:
        remove_order(order)


def _check_not_reopened(order: Order, order_revision: int | None) -> None:
    if order_revision is not None and order_revision < order.reopened_revision:
        raise UnprocessableError(
            "order_reopened",
            f"Order {order.id} was reopened at revision {order.reopened_revision}, "
            f"after orderRevision {order_revision}",
        )
