import pytest

from tests.support.api import get_error
from tests.support.builders import create_order, update_order


@pytest.fixture
async def orders(database, tenant):
    return [await create_order(database, tenant, order_number=number) for number in "ABC"]


async def fetch_page(dispatch_client, **params):
    page = (await dispatch_client.get("/dispatch/orders", params=params)).json()
    return page | {"orders": [order["orderNumber"] for order in page["orders"]]}


async def test_full_page_ends_at_the_revision_of_its_last_order(dispatch_client, orders):
    page = await fetch_page(dispatch_client, limit=2)

    assert page == {"orders": ["A", "B"], "revision": 2, "hasMore": True}


async def test_last_page_has_no_more(dispatch_client, orders):
    page = await fetch_page(dispatch_client, since=1, limit=2)

    assert page == {"orders": ["B", "C"], "revision": 3, "hasMore": False}


async def test_empty_page_keeps_the_cursor(dispatch_client, orders):
    page = await fetch_page(dispatch_client, since=3)

    assert page == {"orders": [], "revision": 3, "hasMore": False}


async def test_changed_order_moves_to_the_end(dispatch_client, database, orders):
    await update_order(database, orders[0], total=1)

    assert (await fetch_page(dispatch_client))["orders"] == ["B", "C", "A"]


async def test_since_above_the_current_revision_restarts_the_listing(dispatch_client, orders):
    assert (await fetch_page(dispatch_client, since=4))["orders"] == ["A", "B", "C"]


@pytest.mark.parametrize("params", [{"limit": 0}, {"limit": 501}, {"since": -1}])
async def test_invalid_page_parameter_is_refused(dispatch_client, params):
    response = await dispatch_client.get("/dispatch/orders", params=params)

    assert get_error(response) == (422, "validation_error")
