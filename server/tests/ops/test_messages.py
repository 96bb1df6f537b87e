import pytest

from tests.support.api import get_error
from tests.support.builders import update_order
from tests.support.ops import DEVICE_TIME, build_message_op, submit_ops


async def post_to_sms_route(driver_client, op):
    path = f"/orders/{op['payload']['orderId']}/sms-on-my-way"
    return await driver_client.post(path, json={"id": op["id"], "requestedAt": DEVICE_TIME})


@pytest.mark.parametrize("channel", ["Email", "Sms"])
async def test_op_queues_a_message(driver_client, assigned_order, fetch_stored_order, channel):
    op = build_message_op(assigned_order.id, channel)

    await submit_ops(driver_client, op)

    [message] = (await fetch_stored_order())["messages"]
    assert (message["id"], message["channel"], message["status"]) == (op["id"], channel, "Queued")


async def test_op_replays_a_request_to_the_message_route(driver_client, assigned_order):
    op = build_message_op(assigned_order.id, "Sms")
    (await post_to_sms_route(driver_client, op)).raise_for_status()

    response = await driver_client.post("/ops", json=op)

    assert response.json() == {"revision": 2}


async def test_message_route_replays_an_op(driver_client, assigned_order):
    op = build_message_op(assigned_order.id, "Sms")
    await submit_ops(driver_client, op)

    response = await post_to_sms_route(driver_client, op)

    assert response.json() == {"revision": 2}


async def test_second_text_is_rate_limited(driver_client, assigned_order):
    await submit_ops(driver_client, build_message_op(assigned_order.id, "Sms"))

    response = await driver_client.post("/ops", json=build_message_op(assigned_order.id, "Sms"))

    assert get_error(response) == (429, "sms_rate_limited")


async def test_former_driver_cannot_send_the_text(
    database, driver_client, other_driver, assigned_order
):
    await update_order(database, assigned_order, assigned_driver_id=other_driver.id)

    response = await driver_client.post("/ops", json=build_message_op(assigned_order.id, "Sms"))

    assert get_error(response) == (422, "order_not_assigned")
