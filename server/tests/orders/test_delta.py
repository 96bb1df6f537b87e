from datetime import UTC, datetime, timedelta

import pytest

from tests.support.api import fetch_order, get_error
from tests.support.builders import create_driver, create_order, update_order


async def fetch_delta(driver_client, **params):
    return (await driver_client.get("/orders", params=params)).json()


def get_order_numbers(delta):
    return [order["orderNumber"] for order in delta["orders"]]


async def test_driver_without_orders_gets_an_empty_delta(driver_client):
    assert await fetch_delta(driver_client) == {"revision": 0, "orderIds": [], "orders": []}


async def test_order_has_every_field(driver_client, database, tenant, driver, time_machine):
    time_machine.move_to(datetime(2026, 3, 2, 9, 0, tzinfo=UTC), tick=False)
    order = await create_order(database, tenant, driver, external_id="pos-7", tracking_token="abc")

    assert await fetch_order(driver_client, order.id) == {
        "id": str(order.id),
        "tenantId": str(tenant.id),
        "externalId": "pos-7",
        "assignedDriverId": str(driver.id),
        "orderNumber": "1001",
        "sequence": 1,
        "assignedAt": "2026-03-02T09:00:00Z",
        "reopenedAt": None,
        "status": "Ready",
        "customerName": "Sam Rivera",
        "customerPhone": "(202) 555-0143",
        "customerEmail": "sam@example.com",
        "dialablePhone": "2025550143",
        "address": {
            "line1": "12 Elm Street",
            "line2": None,
            "city": "Hartford",
            "region": "CT",
            "postalCode": "06103",
            "country": "US",
            "lat": 41.7658,
            "lng": -72.6734,
        },
        "lineItems": [
            {
                "sku": "MULCH-2",
                "name": "Cedar mulch",
                "qty": 2,
                "unitPriceCents": 500,
                "lineTotalCents": 1000,
            }
        ],
        "subtotal": 1000,
        "tax": 80,
        "total": 1080,
        "dispatchNotes": None,
        "trackingToken": "abc",
        "updatedAt": "2026-03-02T09:00:00Z",
        "revision": 1,
        "timeOnSiteSeconds": 0,
        "smsAvailableAt": None,
        "smsPreview": "Hi Sam, we're on our way with your Acme Supply order. "
        "Track it here: https://curbline.example.com/t/abc",
        "notes": [],
        "photos": [],
        "signatures": [],
        "clockEvents": [],
        "outcomes": [],
        "messages": [],
    }


async def test_orders_sort_by_sequence_then_order_number(driver_client, database, tenant, driver):
    await create_order(database, tenant, driver, sequence=10, order_number="A")
    await create_order(database, tenant, driver, sequence=2, order_number="C")
    await create_order(database, tenant, driver, sequence=2, order_number="B")

    assert get_order_numbers(await fetch_delta(driver_client)) == ["B", "C", "A"]


async def test_delta_holds_only_orders_changed_after_since(driver_client, database, tenant, driver):
    await create_order(database, tenant, driver, order_number="A")
    await create_order(database, tenant, driver, order_number="B")

    assert get_order_numbers(await fetch_delta(driver_client, since=1)) == ["B"]


async def test_unchanged_order_is_still_listed_by_id(driver_client, assigned_order):
    delta = await fetch_delta(driver_client, since=1)

    assert delta == {"revision": 1, "orderIds": [str(assigned_order.id)], "orders": []}


async def test_since_above_the_current_revision_returns_every_order(driver_client, assigned_order):
    assert get_order_numbers(await fetch_delta(driver_client, since=2)) == ["1001"]


async def test_reassigned_order_leaves_the_delta(
    driver_client, database, other_driver, assigned_order
):
    await update_order(database, assigned_order, assigned_driver_id=other_driver.id)

    assert await fetch_delta(driver_client) == {"revision": 2, "orderIds": [], "orders": []}


@pytest.mark.parametrize("status", ["Complete", "Undeliverable"])
@pytest.mark.parametrize(("age_hours", "expected_numbers"), [(35, ["1001"]), (37, [])])
async def test_finished_order_is_listed_for_36_hours(
    driver_client, database, assigned_order, status, age_hours, expected_numbers
):
    finished_at = datetime.now(UTC) - timedelta(hours=age_hours)
    await update_order(database, assigned_order, status=status, finished_at=finished_at)

    assert get_order_numbers(await fetch_delta(driver_client)) == expected_numbers


async def test_finished_order_expires_without_a_new_revision(
    driver_client, database, assigned_order, time_machine
):
    await update_order(database, assigned_order, status="Complete")
    await fetch_delta(driver_client)

    time_machine.move_to(datetime.now(UTC) + timedelta(hours=37))

    assert await fetch_delta(driver_client, since=2) == {
        "revision": 2,
        "orderIds": [],
        "orders": [],
    }


async def test_delta_omits_every_order_of_another_driver_or_tenant(
    driver_client, database, tenant, other_driver, other_tenant
):
    await create_order(database, tenant)
    await create_order(database, tenant, other_driver)
    await create_order(database, other_tenant, await create_driver(database, other_tenant))

    assert await fetch_delta(driver_client) == {"revision": 2, "orderIds": [], "orders": []}


@pytest.mark.parametrize("since", ["-1", "abc", "1.5", str(2**63)])
async def test_invalid_since_is_refused(driver_client, since):
    response = await driver_client.get("/orders", params={"since": since})

    assert get_error(response) == (422, "validation_error")
