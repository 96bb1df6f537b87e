import pytest

from tests.support.api import fetch_dispatch_order, fetch_stops, get_error
from tests.support.builders import create_order, update_order
from tests.support.requests import build_order_request, post_orders, put_assignment


@pytest.fixture
async def new_order(database, tenant):
    return await create_order(database, tenant, order_number="1002")


async def delete_assignment(dispatch_client, order):
    return await dispatch_client.delete(f"/dispatch/orders/{order.id}/assignment")


async def test_first_order_gets_sequence_1(dispatch_client, driver_client, driver, new_order):
    await put_assignment(dispatch_client, new_order, driver)

    assert await fetch_stops(driver_client) == [(1, "1002")]


async def test_order_goes_last_by_default(
    dispatch_client, driver_client, database, tenant, driver, new_order
):
    await create_order(database, tenant, driver, sequence=7)

    await put_assignment(dispatch_client, new_order, driver)

    assert await fetch_stops(driver_client) == [(7, "1001"), (8, "1002")]


async def test_order_goes_before_a_stop_with_the_same_sequence(
    dispatch_client, driver_client, driver, assigned_order, new_order
):
    await put_assignment(dispatch_client, new_order, driver, sequence=1)

    assert await fetch_stops(driver_client) == [(1, "1002"), (1, "1001")]


async def test_repeated_assignment_takes_no_new_revision(dispatch_client, driver, assigned_order):
    response = await put_assignment(dispatch_client, assigned_order, driver)

    assert response.json() == {"revision": 1}


async def test_reassigned_order_becomes_ready(
    dispatch_client, database, other_driver, assigned_order
):
    await update_order(database, assigned_order, status="OnTruck")

    await put_assignment(dispatch_client, assigned_order, other_driver)

    order = await fetch_dispatch_order(dispatch_client, assigned_order.id)
    assert (order["assignedDriverId"], order["status"]) == (str(other_driver.id), "Ready")


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        ("Complete", "order_already_final"),
        ("Undeliverable", "order_already_final"),
        ("Removed", "order_removed"),
    ],
)
async def test_order_that_is_not_open_cannot_be_assigned(
    dispatch_client, database, tenant, driver, status, expected_code
):
    order = await create_order(database, tenant, status=status)

    assert get_error(await put_assignment(dispatch_client, order, driver)) == (422, expected_code)


async def test_501st_stop_is_refused(dispatch_client, driver, new_order):
    requests = [build_order_request(orderNumber=number) for number in range(500)]
    results = (await post_orders(dispatch_client, *requests)).json()["orders"]
    route = {"orderIds": [result["id"] for result in results]}
    await dispatch_client.put(f"/dispatch/drivers/{driver.id}/route", json=route)

    response = await put_assignment(dispatch_client, new_order, driver)

    assert get_error(response) == (422, "too_many_stops")


async def test_deleted_assignment_leaves_the_order_open(dispatch_client, assigned_order):
    await delete_assignment(dispatch_client, assigned_order)

    order = await fetch_dispatch_order(dispatch_client, assigned_order.id)
    assert (order["assignedDriverId"], order["status"]) == (None, "Ready")


async def test_repeated_deletion_takes_no_new_revision(dispatch_client, assigned_order):
    await delete_assignment(dispatch_client, assigned_order)

    assert (await delete_assignment(dispatch_client, assigned_order)).json() == {"revision": 2}


async def test_finished_order_cannot_be_unassigned(dispatch_client, database, assigned_order):
    await update_order(database, assigned_order, status="Complete")

    response = await delete_assignment(dispatch_client, assigned_order)

    assert get_error(response) == (422, "order_already_final")
