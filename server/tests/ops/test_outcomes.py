import asyncio

import pytest

from tests.support.api import get_error
from tests.support.builders import update_order
from tests.support.ops import build_clock_op, build_outcome_op, submit_ops

OUTCOME_TYPES = ["Complete", "Undeliverable", "Removed"]


@pytest.fixture
async def reassigned_order(database, assigned_order, other_driver):
    return await update_order(database, assigned_order, assigned_driver_id=other_driver.id)


@pytest.fixture
async def reopened_order(database, driver, driver_client, dispatch_client, assigned_order):
    """Finished at revision 2, reopened at 3, and assigned to `driver` again at 4."""
    await submit_ops(driver_client, build_outcome_op(assigned_order.id, "Undeliverable"))
    await dispatch_client.post(f"/dispatch/orders/{assigned_order.id}/reopen")
    return await update_order(database, assigned_order, assigned_driver_id=driver.id)


@pytest.mark.parametrize("outcome_type", ["Complete", "Undeliverable"])
async def test_final_outcome_sets_the_status_and_keeps_the_driver(
    driver, driver_client, assigned_order, fetch_stored_order, outcome_type
):
    await submit_ops(driver_client, build_outcome_op(assigned_order.id, outcome_type))

    order = await fetch_stored_order()
    assert (order["status"], order["assignedDriverId"]) == (outcome_type, str(driver.id))


async def test_removed_clears_the_assignment(driver_client, assigned_order, fetch_stored_order):
    await submit_ops(driver_client, build_outcome_op(assigned_order.id, "Removed"))

    order = await fetch_stored_order()
    assert (order["status"], order["assignedDriverId"]) == ("Removed", None)


async def test_outcome_is_recorded_with_its_reason_and_device_time(
    driver, driver_client, assigned_order, fetch_stored_order
):
    op = build_outcome_op(
        assigned_order.id,
        "Undeliverable",
        reasonCode="Other",
        reasonText=" Road flooded ",
        at="2026-03-02T10:00:00-05:00",
    )

    await submit_ops(driver_client, op)

    assert (await fetch_stored_order())["outcomes"] == [
        {
            "id": op["id"],
            "orderId": str(assigned_order.id),
            "driverId": str(driver.id),
            "type": "Undeliverable",
            "reasonCode": "Other",
            "reasonText": "Road flooded",
            "at": "2026-03-02T15:00:00Z",
        }
    ]


async def test_outcome_adds_no_clock_out(driver_client, assigned_order, fetch_stored_order):
    await submit_ops(driver_client, build_clock_op(assigned_order.id))

    await submit_ops(driver_client, build_outcome_op(assigned_order.id))

    order = await fetch_stored_order()
    assert [event["type"] for event in order["clockEvents"]] == ["In"]


@pytest.mark.parametrize("first_type", ["Complete", "Undeliverable"])
@pytest.mark.parametrize("second_type", OUTCOME_TYPES)
async def test_outcome_on_a_finished_order_is_rejected(
    driver_client, assigned_order, first_type, second_type
):
    await submit_ops(driver_client, build_outcome_op(assigned_order.id, first_type))
    op = build_outcome_op(assigned_order.id, second_type)

    response = await driver_client.post("/ops", json=op)

    assert get_error(response) == (422, "order_already_final")


async def test_one_of_two_drivers_wins_a_concurrent_complete(
    driver_client, other_driver_client, reassigned_order
):
    responses = await asyncio.gather(
        driver_client.post("/ops", json=build_outcome_op(reassigned_order.id)),
        other_driver_client.post("/ops", json=build_outcome_op(reassigned_order.id)),
    )

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_complete_from_a_former_driver_assigns_the_order_back(
    driver, driver_client, reassigned_order, fetch_stored_order
):
    await submit_ops(driver_client, build_outcome_op(reassigned_order.id))

    order = await fetch_stored_order()
    assert (order["status"], order["assignedDriverId"]) == ("Complete", str(driver.id))


@pytest.mark.parametrize("outcome_type", ["Undeliverable", "Removed"])
async def test_other_outcome_from_a_former_driver_is_only_recorded(
    driver_client, other_driver, reassigned_order, fetch_stored_order, outcome_type
):
    await submit_ops(driver_client, build_outcome_op(reassigned_order.id, outcome_type))

    order = await fetch_stored_order()
    assert (order["status"], order["assignedDriverId"]) == ("Ready", str(other_driver.id))
    assert [outcome["type"] for outcome in order["outcomes"]] == [outcome_type]


async def test_complete_finishes_a_removed_order(driver_client, assigned_order, fetch_stored_order):
    await submit_ops(driver_client, build_outcome_op(assigned_order.id, "Removed"))

    await submit_ops(driver_client, build_outcome_op(assigned_order.id, "Complete"))

    assert (await fetch_stored_order())["status"] == "Complete"


@pytest.mark.parametrize("outcome_type", OUTCOME_TYPES)
async def test_outcome_from_before_a_reopen_is_rejected(
    driver_client, reopened_order, outcome_type
):
    op = build_outcome_op(reopened_order.id, outcome_type, orderRevision=2)

    response = await driver_client.post("/ops", json=op)

    assert get_error(response) == (422, "order_reopened")


@pytest.mark.parametrize("order_revision", [3, 4, None])
async def test_reopened_order_can_be_completed(
    driver_client, reopened_order, fetch_stored_order, order_revision
):
    op = build_outcome_op(reopened_order.id, orderRevision=order_revision)

    await submit_ops(driver_client, op)

    order = await fetch_stored_order()
    assert [outcome["type"] for outcome in order["outcomes"]] == ["Undeliverable", "Complete"]


async def test_old_order_revision_is_accepted_without_a_reopen(
    database, driver_client, assigned_order, fetch_stored_order
):
    await update_order(database, assigned_order, dispatch_notes="Gate code 4471")

    await submit_ops(driver_client, build_outcome_op(assigned_order.id, orderRevision=1))

    assert (await fetch_stored_order())["status"] == "Complete"
