from uuid import uuid4

import pytest

from curbline.orders.models import Order
from tests.support.api import fetch_dispatch_order, fetch_stops, get_error
from tests.support.builders import create_order, update_order
from tests.support.requests import put_route


@pytest.fixture
async def orders(database, tenant):
    return [await create_order(database, tenant, order_number=number) for number in "ABC"]


@pytest.fixture
async def loaded_order(database, tenant, driver):
    return await create_order(database, tenant, driver, status="OnTruck", tracking_token="old")


async def test_sequence_counts_along_the_order_ids(dispatch_client, driver_client, driver, orders):
    await put_route(dispatch_client, driver, reversed(orders))

    assert await fetch_stops(driver_client) == [(1, "C"), (2, "B"), (3, "A")]


async def test_sequence_counts_from_start_sequence(dispatch_client, driver_client, driver, orders):
    await put_route(dispatch_client, driver, orders, startSequence=8)

    assert await fetch_stops(driver_client) == [(8, "A"), (9, "B"), (10, "C")]


async def test_reordering_gives_a_revision_only_to_moved_orders(
    dispatch_client, driver_client, driver, orders
):
    revision = (await put_route(dispatch_client, driver, orders)).json()["revision"]

    await put_route(dispatch_client, driver, [orders[0], orders[2], orders[1]])

    delta = (await driver_client.get("/orders", params={"since": revision})).json()
    assert [order["orderNumber"] for order in delta["orders"]] == ["C", "B"]


async def test_repeated_request_takes_no_new_revision(dispatch_client, driver, orders):
    await put_route(dispatch_client, driver, orders)

    response = await put_route(dispatch_client, driver, orders)

    assert response.json() == {"revision": 6, "skippedOrderIds": []}


async def test_omitted_open_order_is_unassigned(dispatch_client, driver, assigned_order):
    await put_route(dispatch_client, driver, [])

    order = await fetch_dispatch_order(dispatch_client, assigned_order.id)
    assert (order["status"], order["assignedDriverId"]) == ("Ready", None)


async def test_omitted_finished_order_keeps_its_driver(dispatch_client, database, tenant, driver):
    finished_order = await create_order(database, tenant, driver, status="Complete")

    await put_route(dispatch_client, driver, [])

    order = await fetch_dispatch_order(dispatch_client, finished_order.id)
    assert order["assignedDriverId"] == str(driver.id)


@pytest.mark.parametrize("status", ["Complete", "Undeliverable", "Removed"])
async def test_order_that_is_not_open_is_skipped(dispatch_client, database, tenant, driver, status):
    order = await create_order(database, tenant, status=status)

    response = await put_route(dispatch_client, driver, [order])

    assert response.json() == {"revision": 1, "skippedOrderIds": [str(order.id)]}


async def test_skipped_order_does_not_renumber_later_stops(
    dispatch_client, driver_client, database, driver, orders
):
    await update_order(database, orders[0], status="Removed")

    await put_route(dispatch_client, driver, orders)

    assert await fetch_stops(driver_client) == [(2, "B"), (3, "C")]


async def test_reassigned_order_becomes_ready_with_a_new_token(
    dispatch_client, other_driver, loaded_order
):
    await put_route(dispatch_client, other_driver, [loaded_order])

    order = await fetch_dispatch_order(dispatch_client, loaded_order.id)
    assert (order["assignedDriverId"], order["status"]) == (str(other_driver.id), "Ready")
    assert len(bytes.fromhex(order["trackingToken"])) == 16


async def test_reassignment_in_two_requests_also_resets_the_order(
    dispatch_client, driver, other_driver, loaded_order
):
    await put_route(dispatch_client, driver, [])
    await put_route(dispatch_client, other_driver, [loaded_order])

    order = await fetch_dispatch_order(dispatch_client, loaded_order.id)
    assert order["status"] == "Ready"
    assert order["trackingToken"] != "old"


async def test_order_returned_to_the_same_driver_is_not_reset(
    dispatch_client, driver, loaded_order
):
    await put_route(dispatch_client, driver, [])
    await put_route(dispatch_client, driver, [loaded_order])

    order = await fetch_dispatch_order(dispatch_client, loaded_order.id)
    assert (order["status"], order["trackingToken"]) == ("OnTruck", "old")


async def test_unknown_order_rejects_the_whole_route(
    dispatch_client, driver_client, driver, assigned_order, orders
):
    response = await put_route(dispatch_client, driver, [*orders, Order(id=uuid4())])

    assert get_error(response) == (404, "order_not_found")
    assert await fetch_stops(driver_client) == [(1, "1001")]


async def test_repeated_order_is_refused(dispatch_client, driver, assigned_order):
    response = await put_route(dispatch_client, driver, [assigned_order, assigned_order])

    assert get_error(response) == (422, "validation_error")


async def test_route_of_501_stops_is_refused(dispatch_client, driver):
    response = await put_route(dispatch_client, driver, [Order(id=uuid4()) for _ in range(501)])

    assert get_error(response) == (422, "validation_error")


async def test_route_lists_open_orders_by_sequence(dispatch_client, database, driver, orders):
    await put_route(dispatch_client, driver, reversed(orders))
    await update_order(database, orders[1], status="Complete")

    response = await dispatch_client.get(f"/dispatch/drivers/{driver.id}/route")

    assert response.json() == {"orderIds": [str(orders[2].id), str(orders[0].id)]}
