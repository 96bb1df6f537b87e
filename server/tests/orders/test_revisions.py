import asyncio

from curbline.accounts import dependencies
from tests.support.builders import create_order, update_order
from tests.support.requests import put_assignment, upsert_order


async def poll_orders_until_done(client, path, writes):
    """Follow the `since` cursor while `writes` run, and return the latest copy of each order."""
    orders_by_id, since = {}, 0
    while True:
        is_last_poll = writes.done()
        delta = (await client.get(path, params={"since": since})).json()
        orders_by_id |= {order["id"]: order for order in delta["orders"]}
        since = delta["revision"]
        if is_last_poll:
            return list(orders_by_id.values())


async def test_concurrent_upserts_each_reach_the_dispatch_cursor(dispatch_client):
    writes = asyncio.gather(
        *(upsert_order(dispatch_client, orderNumber=number) for number in range(40))
    )

    orders = await poll_orders_until_done(dispatch_client, "/dispatch/orders", writes)

    assert [order["revision"] for order in orders] == list(range(1, 41))


async def test_concurrent_assignments_each_reach_the_driver_delta(
    dispatch_client, driver_client, database, tenant, driver
):
    new_orders = [await create_order(database, tenant) for _ in range(40)]

    async def assign_orders(orders):
        for order in orders:
            await put_assignment(dispatch_client, order, driver)

    # Fewer writers than pooled connections, so that the polls run between their commits.
    writes = asyncio.gather(*(assign_orders(new_orders[index::4]) for index in range(4)))
    orders = await poll_orders_until_done(driver_client, "/orders", writes)

    assert sorted(order["sequence"] for order in orders) == list(range(1, 41))


async def test_concurrent_upserts_of_one_order_create_it_once(dispatch_client):
    results = await asyncio.gather(*(upsert_order(dispatch_client) for _ in range(10)))

    assert len({result["id"] for result in results}) == 1


async def test_delta_ignores_a_change_committed_between_its_queries(
    driver_client, database, assigned_order, monkeypatch
):
    get_session_driver = dependencies.get_session_driver

    async def authenticate_then_change_order(session, driver_session_id):
        driver = await get_session_driver(session, driver_session_id)
        await update_order(database, assigned_order, total=1)
        return driver

    monkeypatch.setattr(dependencies, "get_session_driver", authenticate_then_change_order)

    delta = (await driver_client.get("/orders")).json()

    assert (delta["revision"], delta["orders"][0]["total"]) == (1, 1080)
