import asyncio

from tests.support.builders import create_access_token, create_order, update_order
from tests.support.ops import build_note_op, build_outcome_op, submit_ops
from tests.support.sockets import open_ready_socket, receive_json


async def test_op_puts_only_its_order_in_the_next_delta(
    database, tenant, driver, driver_client, assigned_order
):
    await create_order(database, tenant, driver)

    await submit_ops(driver_client, build_note_op(assigned_order.id))

    delta = (await driver_client.get("/orders", params={"since": 2})).json()
    assert [order["id"] for order in delta["orders"]] == [str(assigned_order.id)]


async def test_concurrent_ops_get_consecutive_revisions(driver_client, assigned_order):
    ops = [build_note_op(assigned_order.id) for _ in range(40)]

    responses = await asyncio.gather(*(driver_client.post("/ops", json=op) for op in ops))

    assert sorted(response.json()["revision"] for response in responses) == list(range(2, 42))


async def test_complete_from_a_former_driver_pushes_removed_to_the_current_one(
    database, settings, socket_url, driver_client, other_driver, assigned_order
):
    await update_order(database, assigned_order, assigned_driver_id=other_driver.id)
    access_token = await create_access_token(database, settings, other_driver)

    async with open_ready_socket(f"{socket_url}/push", {"accessToken": access_token}) as websocket:
        await submit_ops(driver_client, build_outcome_op(assigned_order.id))
        message = await receive_json(websocket)

    assert message == {"type": "removed", "orderId": str(assigned_order.id)}
