from functools import partial
from uuid import uuid4

import pytest

from tests.support.api import get_error
from tests.support.builders import create_driver, create_order
from tests.support.ops import (
    build_clock_op,
    build_mark_on_truck_op,
    build_message_op,
    build_note_op,
    build_outcome_op,
    build_photo_op,
    build_signature_op,
    submit_ops,
)

OP_BUILDER_BY_KIND = {
    "note": build_note_op,
    "photo": partial(build_photo_op, remote_key="unused"),
    "signature": partial(build_signature_op, remote_key="unused"),
    "clock": build_clock_op,
    "outcome": build_outcome_op,
    "message": partial(build_message_op, channel="Email"),
    "markOnTruck": build_mark_on_truck_op,
}


async def test_op_requires_an_access_token(dispatch_client, assigned_order):
    response = await dispatch_client.post("/ops", json=build_note_op(assigned_order.id))

    assert get_error(response) == (401, "invalid_token")


async def test_unknown_order_is_rejected(driver_client):
    response = await driver_client.post("/ops", json=build_note_op(uuid4()))

    assert get_error(response) == (422, "order_not_found")


@pytest.mark.parametrize("kind", OP_BUILDER_BY_KIND)
async def test_order_of_another_driver_is_rejected(other_driver_client, assigned_order, kind):
    op = OP_BUILDER_BY_KIND[kind](assigned_order.id)

    response = await other_driver_client.post("/ops", json=op)

    assert get_error(response) == (422, "order_not_found")


async def test_order_of_another_tenant_is_rejected(database, other_tenant, driver_client):
    foreign_driver = await create_driver(database, other_tenant)
    foreign_order = await create_order(database, other_tenant, foreign_driver)

    response = await driver_client.post("/ops", json=build_outcome_op(foreign_order.id))

    assert get_error(response) == (422, "order_not_found")


async def test_driver_id_in_the_payload_is_ignored(
    driver, other_driver, driver_client, assigned_order, fetch_stored_order
):
    await submit_ops(driver_client, build_note_op(assigned_order.id, driverId=str(other_driver.id)))

    [note] = (await fetch_stored_order())["notes"]
    assert note["driverId"] == str(driver.id)
