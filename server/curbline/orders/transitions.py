"""Changes to an order's status and assignment. The caller records each with `revisions`."""

from datetime import UTC, datetime
from uuid import UUID

from curbline.core.errors import UnprocessableError
from curbline.orders.enums import OrderStatus
from curbline.orders.models import Order, generate_tracking_token


def check_not_finished(order: Order) -> None:
    if order.is_finished:
        message = f"Order {order.id} already has the final status {order.status}"
        raise UnprocessableError("order_already_final", message)


def assign_order(order: Order, driver_id: UUID, sequence: int) -> None:
    if (order.assigned_driver_id, order.sequence) == (driver_id, sequence):
        return
    if order.last_driver_id not in (None, driver_id):
        # The goods are not on this driver's truck, and the old link must not show their location.
        order.status = OrderStatus.READY
        order.tracking_token = generate_tracking_token()
    order.assigned_driver_id = driver_id
    order.last_driver_id = driver_id
    order.sequence = sequence
    order.assigned_at = datetime.now(UTC)


def finish_order(order: Order, driver_id: UUID, status: OrderStatus) -> None:
    """Set `status`, Complete or Undeliverable, and assign the order to the driver who set it."""
    order.status = status
    order.finished_at = datetime.now(UTC)
    order.assigned_driver_id = driver_id
    order.last_driver_id = driver_id


def remove_order(order: Order) -> None:
    order.status = OrderStatus.REMOVED
    order.assigned_driver_id = None


def reset_order(order: Order) -> None:
    order.status = OrderStatus.READY
    order.finished_at = None
    order.reopened_at = datetime.now(UTC)
    order.assigned_driver_id = None
