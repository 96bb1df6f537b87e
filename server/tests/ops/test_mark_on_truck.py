import pytest

from curbline.orders.enums import OrderStatus
from tests.support.builders import update_order
from tests.support.ops import build_mark_on_truck_op, submit_ops


async def test_ready_order_becomes_on_truck(driver_client, assigned_order, fetch_stored_order):
    await submit_ops(driver_client, build_mark_on_truck_op(assigned_order.id))

    order = await fetch_stored_order()
    assert (order["status"], order["revision"]) == ("OnTruck", 2)


@pytest.mark.parametrize("status", ["OnTruck", "Complete", "Undeliverable"])
async def test_order_with_another_status_is_unchanged(
    database, driver_client, assigned_order, fetch_stored_order, status
):
    await update_order(database, assigned_order, status=OrderStatus(status))

    await submit_ops(driver_client, build_mark_on_truck_op(assigned_order.id))

    order = await fetch_stored_order()
    assert (order["status"], order["revision"]) == (status, 2)


async def test_former_driver_changes_nothing(
    database, driver_client, other_driver, assigned_order, fetch_stored_order
):
    await update_order(database, assigned_order, assigned_driver_id=other_driver.id)

    await submit_ops(driver_client, build_mark_on_truck_op(assigned_order.id))

    order = await fetch_stored_order()
    assert (order["status"], order["revision"]) == ("Ready", 2)
