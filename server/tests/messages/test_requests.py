import asyncio
from datetime import timedelta

import pytest

from curbline.orders.enums import OrderStatus
from tests.messages.api import build_request, load_results, request_email, request_sms
from tests.support.api import fetch_order, get_error
from tests.support.builders import create_order, update_order

for_each_route = pytest.mark.parametrize("request_message", [request_email, request_sms])


@pytest.mark.parametrize(
    ("request_message", "channel"), [(request_email, "Email"), (request_sms, "Sms")]
)
async def test_request_queues_a_message(driver_client, assigned_order, request_message, channel):
    await request_message(driver_client, assigned_order)

    [message] = (await fetch_order(driver_client, assigned_order.id))["messages"]
    assert (message["channel"], message["status"]) == (channel, "Queued")


@for_each_route
async def test_request_returns_a_new_revision(driver_client, assigned_order, request_message):
    response = await request_message(driver_client, assigned_order)

    assert response.json() == {"revision": 2}


@for_each_route
async def test_replayed_request_changes_nothing(
    database, driver_client, assigned_order, request_message
):
    body = build_request()
    await request_message(driver_client, assigned_order, body)

    response = await request_message(driver_client, assigned_order, body)

    assert response.json() == {"revision": 2}
    assert await load_results(database) == [("Queued", None)]


async def test_replayed_sms_succeeds_after_the_order_is_finished(
    database, driver_client, assigned_order
):
    body = build_request()
    await request_sms(driver_client, assigned_order, body)
    await update_order(database, assigned_order, status=OrderStatus.COMPLETE)

    response = await request_sms(driver_client, assigned_order, body)

    assert response.status_code == 200


async def test_op_that_repeats_a_routes_request_changes_nothing(driver_client, assigned_order):
    body = build_request()
    await request_sms(driver_client, assigned_order, body)
    payload = {
        "orderId": str(assigned_order.id),
        "channel": "Sms",
        "requestedAt": body["requestedAt"],
    }

    response = await driver_client.post(
        "/ops", json={"id": body["id"], "kind": "message", "payload": payload}
    )

    assert response.json() == {"revision": 2}


async def test_id_of_another_channels_message_is_rejected(driver_client, assigned_order):
    body = build_request()
    await request_sms(driver_client, assigned_order, body)

    response = await request_email(driver_client, assigned_order, body)

    assert get_error(response) == (422, "op_id_conflict")


async def test_id_of_another_drivers_message_is_rejected(
    database, tenant, driver_client, assigned_order, other_driver, other_driver_client
):
    body = build_request()
    other_order = await create_order(database, tenant, other_driver)
    await request_sms(other_driver_client, other_order, body)

    response = await request_sms(driver_client, assigned_order, body)

    assert get_error(response) == (422, "op_id_conflict")


@for_each_route
async def test_another_drivers_order_is_not_found(
    other_driver_client, assigned_order, request_message
):
    response = await request_message(other_driver_client, assigned_order)

    assert get_error(response) == (404, "order_not_found")


@for_each_route
async def test_request_needs_a_token(client, assigned_order, request_message):
    assert get_error(await request_message(client, assigned_order)) == (401, "invalid_token")


async def test_email_needs_a_customer_email(database, tenant, driver, driver_client):
    order = await create_order(database, tenant, driver, customer_email=None)

    assert get_error(await request_email(driver_client, order)) == (409, "customer_email_missing")


async def test_sms_needs_a_dialable_phone(database, tenant, driver, driver_client):
    order = await create_order(database, tenant, driver, customer_phone="n/a", dialable_phone=None)

    assert get_error(await request_sms(driver_client, order)) == (409, "customer_phone_missing")


@pytest.mark.parametrize(
    ("request_message", "setting"), [(request_email, "smtp_url"), (request_sms, "sms_gateway_url")]
)
async def test_channel_without_its_setting_is_rejected(
    settings, driver_client, assigned_order, request_message, setting
):
    setattr(settings, setting, None)

    response = await request_message(driver_client, assigned_order)

    assert get_error(response) == (422, "channel_not_configured")


async def test_sms_for_a_finished_order_is_rejected(database, tenant, driver, driver_client):
    order = await create_order(database, tenant, driver, status=OrderStatus.COMPLETE)

    assert get_error(await request_sms(driver_client, order)) == (422, "order_already_final")


async def test_email_for_a_finished_order_is_accepted(database, tenant, driver, driver_client):
    order = await create_order(database, tenant, driver, status=OrderStatus.COMPLETE)

    assert (await request_email(driver_client, order)).status_code == 200


async def test_former_driver_cannot_send_sms(database, driver_client, assigned_order, other_driver):
    await update_order(database, assigned_order, assigned_driver_id=other_driver.id)

    response = await request_sms(driver_client, assigned_order)

    assert get_error(response) == (422, "order_not_assigned")


async def test_second_sms_reports_the_seconds_remaining(clock, driver_client, assigned_order):
    await request_sms(driver_client, assigned_order)
    clock.shift(timedelta(minutes=5))

    response = await request_sms(driver_client, assigned_order)

    assert get_error(response) == (429, "sms_rate_limited")
    assert response.json()["secondsRemaining"] == 600


async def test_second_sms_is_accepted_after_15_minutes(clock, driver_client, assigned_order):
    await request_sms(driver_client, assigned_order)
    clock.shift(timedelta(minutes=15))

    assert (await request_sms(driver_client, assigned_order)).status_code == 200


async def test_failed_sms_does_not_count_toward_the_limit(
    driver_client, assigned_order, sms_gateway, attempt_due_messages
):
    sms_gateway.status_code = 400
    await request_sms(driver_client, assigned_order)
    await attempt_due_messages()

    assert (await request_sms(driver_client, assigned_order)).status_code == 200


async def test_20_simultaneous_sms_requests_queue_one(database, driver_client, assigned_order):
    requests = [request_sms(driver_client, assigned_order) for _ in range(20)]

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == [200] + [429] * 19
    assert await load_results(database) == [("Queued", None)]


async def test_sixth_email_waits_for_the_first_to_leave_the_hour(
    clock, driver_client, assigned_order
):
    for _ in range(5):
        await request_email(driver_client, assigned_order)
        clock.shift(timedelta(minutes=10))

    response = await request_email(driver_client, assigned_order)

    assert get_error(response) == (429, "email_rate_limited")
    assert response.json()["secondsRemaining"] == 600


async def test_sixth_email_is_accepted_after_an_hour(
    clock, database, driver_client, assigned_order
):
    for _ in range(5):
        await request_email(driver_client, assigned_order)
    clock.shift(timedelta(hours=1))

    await request_email(driver_client, assigned_order)

    assert len(await load_results(database)) == 6
