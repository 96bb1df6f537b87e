import pytest

from tests.support.api import fetch_dispatch_order, get_error
from tests.support.builders import create_driver, create_order
from tests.support.requests import put_assignment, put_route, upsert_order


@pytest.fixture
async def foreign_driver(database, other_tenant):
    return await create_driver(database, other_tenant)


@pytest.fixture
async def foreign_order(database, other_tenant, foreign_driver):
    return await create_order(database, other_tenant, foreign_driver)


async def test_driver_list_omits_foreign_drivers(dispatch_client, foreign_driver):
    assert (await dispatch_client.get("/dispatch/drivers")).json() == {"drivers": []}


async def test_order_list_omits_foreign_orders(dispatch_client, foreign_order):
    response = await dispatch_client.get("/dispatch/orders")

    assert response.json() == {"revision": 0, "orders": [], "hasMore": False}


@pytest.mark.parametrize(
    ("method", "path_suffix"), [("GET", ""), ("POST", "/reopen"), ("DELETE", "/assignment")]
)
async def test_foreign_order_is_not_found(dispatch_client, foreign_order, method, path_suffix):
    path = f"/dispatch/orders/{foreign_order.id}{path_suffix}"

    assert get_error(await dispatch_client.request(method, path)) == (404, "order_not_found")


async def test_foreign_route_cannot_be_read(dispatch_client, foreign_driver):
    response = await dispatch_client.get(f"/dispatch/drivers/{foreign_driver.id}/route")

    assert get_error(response) == (404, "driver_not_found")


async def test_foreign_route_cannot_be_replaced(dispatch_client, foreign_driver):
    response = await put_route(dispatch_client, foreign_driver, [])

    assert get_error(response) == (404, "driver_not_found")


async def test_route_cannot_include_a_foreign_order(dispatch_client, driver, foreign_order):
    response = await put_route(dispatch_client, driver, [foreign_order])

    assert get_error(response) == (404, "order_not_found")


async def test_foreign_order_cannot_be_assigned(dispatch_client, driver, foreign_order):
    response = await put_assignment(dispatch_client, foreign_order, driver)

    assert get_error(response) == (404, "order_not_found")


async def test_order_cannot_go_to_a_foreign_driver(dispatch_client, assigned_order, foreign_driver):
    response = await put_assignment(dispatch_client, assigned_order, foreign_driver)

    assert get_error(response) == (404, "driver_not_found")


async def test_upsert_does_not_match_a_foreign_external_id(
    dispatch_client, other_dispatch_client, foreign_order
):
    await upsert_order(dispatch_client, externalId=foreign_order.external_id, total=1)

    assert (await fetch_dispatch_order(other_dispatch_client, foreign_order.id))["total"] == 1080
