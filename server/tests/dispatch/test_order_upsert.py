import pytest

from tests.support.api import fetch_dispatch_order, get_error
from tests.support.builders import create_order
from tests.support.requests import LINE_ITEM_REQUEST, build_order_request, post_orders, upsert_order


def build_order_requests(order_count, item_count):
    line_items = [LINE_ITEM_REQUEST] * item_count
    return [
        build_order_request(orderNumber=number, lineItems=line_items)
        for number in range(order_count)
    ]


async def test_results_are_in_request_order(dispatch_client):
    await upsert_order(dispatch_client, orderNumber="A")
    orders = [build_order_request(orderNumber=number) for number in ["C", "A", "B"]]

    response = await post_orders(dispatch_client, *orders)

    assert [result["orderNumber"] for result in response.json()["orders"]] == ["C", "A", "B"]


async def test_new_order_is_ready_and_unassigned(dispatch_client):
    result = await upsert_order(dispatch_client)

    order = await fetch_dispatch_order(dispatch_client, result["id"])
    assert (order["status"], order["assignedDriverId"]) == ("Ready", None)


async def test_external_id_defaults_to_the_order_number(dispatch_client):
    result = await upsert_order(dispatch_client, externalId="", orderNumber="1001")

    assert (await fetch_dispatch_order(dispatch_client, result["id"]))["externalId"] == "1001"


async def test_same_external_id_updates_the_order(dispatch_client):
    result = await upsert_order(dispatch_client, externalId="pos-7", orderNumber="1001")

    await upsert_order(dispatch_client, externalId="pos-7", orderNumber="1001-B")

    order = await fetch_dispatch_order(dispatch_client, result["id"])
    assert (order["orderNumber"], order["revision"]) == ("1001-B", 2)


async def test_unchanged_order_takes_no_new_revision(dispatch_client):
    address = {"line1": "1 Elm Street", "city": "Hartford", "lat": 41.76556000000001, "lng": -72}
    await upsert_order(dispatch_client, address=address, status="OnTruck")

    result = await upsert_order(dispatch_client, address=address, status="OnTruck")

    assert (await fetch_dispatch_order(dispatch_client, result["id"]))["revision"] == 1


async def test_update_keeps_the_assignment_and_tracking_token(
    dispatch_client, driver, assigned_order
):
    await upsert_order(dispatch_client, externalId=assigned_order.external_id, total=1)

    order = await fetch_dispatch_order(dispatch_client, assigned_order.id)
    assert order["assignedDriverId"] == str(driver.id)
    assert order["trackingToken"] == assigned_order.tracking_token


@pytest.mark.parametrize(
    ("stored_status", "sent_status", "expected_status"),
    [
        ("Ready", "OnTruck", "OnTruck"),
        ("OnTruck", "Ready", "OnTruck"),
        ("OnTruck", None, "OnTruck"),
        ("Removed", "Ready", "Removed"),
        ("Removed", "OnTruck", "Removed"),
    ],
)
async def test_status_can_only_rise_from_ready_to_on_truck(
    dispatch_client, database, tenant, stored_status, sent_status, expected_status
):
    order = await create_order(database, tenant, status=stored_status)

    await upsert_order(dispatch_client, externalId=order.external_id, status=sent_status)

    assert (await fetch_dispatch_order(dispatch_client, order.id))["status"] == expected_status


@pytest.mark.parametrize("status", ["Complete", "Undeliverable"])
async def test_finished_order_is_left_unchanged_with_a_warning(
    dispatch_client, database, tenant, driver, status
):
    order = await create_order(database, tenant, driver, status=status)

    result = await upsert_order(dispatch_client, externalId=order.external_id, total=1)

    assert [warning["code"] for warning in result["warnings"]] == ["order_already_final"]
    assert (await fetch_dispatch_order(dispatch_client, order.id))["total"] == 1080


async def test_amounts_and_quantities_are_stored_as_sent(dispatch_client):
    item = {"sku": "R", "name": "Refund", "qty": 1.5, "unitPriceCents": -200, "lineTotalCents": -7}

    result = await upsert_order(dispatch_client, lineItems=[item], subtotal=-7, total=2**40)

    order = await fetch_dispatch_order(dispatch_client, result["id"])
    assert (order["lineItems"], order["subtotal"], order["total"]) == ([item], -7, 2**40)


async def test_one_invalid_order_rejects_the_whole_request(dispatch_client):
    invalid_order = build_order_request(orderNumber="1002", customerName=" ")

    response = await post_orders(dispatch_client, build_order_request(), invalid_order)

    assert get_error(response) == (422, "validation_error")
    assert (await dispatch_client.get("/dispatch/orders")).json()["orders"] == []


async def test_repeated_order_in_one_request_is_refused(dispatch_client):
    repeated_order = build_order_request(externalId="1001", orderNumber="other")

    response = await post_orders(dispatch_client, build_order_request(), repeated_order)

    assert response.status_code == 422
    assert response.json()["message"] == "orders: externalId '1001' appears 2 times"


async def test_final_status_cannot_be_sent(dispatch_client):
    response = await post_orders(dispatch_client, build_order_request(status="Complete"))

    assert get_error(response) == (422, "validation_error")


@pytest.mark.parametrize(
    ("order_count", "item_count", "expected_status"),
    [(500, 20, 200), (501, 0, 422), (1, 500, 200), (1, 501, 422), (73, 137, 422)],
)
async def test_request_holds_at_most_500_orders_and_10000_items_500_to_an_order(
    dispatch_client, order_count, item_count, expected_status
):
    response = await post_orders(dispatch_client, *build_order_requests(order_count, item_count))

    assert response.status_code == expected_status
