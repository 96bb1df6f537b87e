from datetime import UTC, datetime
from uuid import uuid4

import pytest

from curbline.orders.history_models import Outcome
from tests.support.api import fetch_dispatch_order, fetch_stops
from tests.support.builders import create_order, insert_rows, update_order
from tests.support.requests import put_assignment


async def post_reopen(dispatch_client, order):
    return await dispatch_client.post(f"/dispatch/orders/{order.id}/reopen")


@pytest.mark.parametrize("status", ["Complete", "Undeliverable"])
async def test_reopened_order_is_ready_and_unassigned(
    dispatch_client, database, assigned_order, status
):
    await update_order(database, assigned_order, status=status)

    await post_reopen(dispatch_client, assigned_order)

    order = await fetch_dispatch_order(dispatch_client, assigned_order.id)
    assert (order["status"], order["assignedDriverId"], order["revision"]) == ("Ready", None, 3)


async def test_removed_order_can_be_assigned_once_reopened(
    dispatch_client, driver_client, database, tenant, driver
):
    order = await create_order(database, tenant, status="Removed")

    await post_reopen(dispatch_client, order)
    await put_assignment(dispatch_client, order, driver)

    assert await fetch_stops(driver_client) == [(1, "1001")]


async def test_reopened_order_keeps_its_history(dispatch_client, database, tenant, driver):
    order = await create_order(database, tenant, driver, status="Complete")
    outcome = Outcome(
        id=uuid4(), order_id=order.id, driver_id=driver.id, type="Complete", at=datetime.now(UTC)
    )
    await insert_rows(database, outcome)

    await post_reopen(dispatch_client, order)

    outcomes = (await fetch_dispatch_order(dispatch_client, order.id))["outcomes"]
    assert [outcome["type"] for outcome in outcomes] == ["Complete"]


async def test_reopening_an_open_order_changes_nothing(
    dispatch_client, driver_client, assigned_order
):
    response = await post_reopen(dispatch_client, assigned_order)

    assert response.json() == {"revision": 1}
    assert await fetch_stops(driver_client) == [(1, "1001")]
