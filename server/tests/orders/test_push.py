from contextlib import asynccontextmanager

import pytest

from curbline.events.publisher import Event, get_driver_topic, publish_events
from curbline.orders.schemas import PushMessage
from tests.support.builders import create_access_token, create_order
from tests.support.requests import put_assignment, put_route, upsert_order
from tests.support.sockets import open_ready_socket, receive_json


@pytest.fixture
def capture_pushes(socket_url, database, settings):
    """The socket's server shares only the database with the app that `dispatch_client` calls."""

    @asynccontextmanager
    async def capture_for_driver(driver):
        messages = []
        credentials = {"accessToken": await create_access_token(database, settings, driver)}
        async with open_ready_socket(f"{socket_url}/push", credentials) as websocket:
            yield messages
            # Events arrive in commit order, so this one marks the end of the block's events.
            sentinel = Event(get_driver_topic(driver.id), PushMessage(type="ready"))
            async with database.begin() as session:
                await publish_events(session, [sentinel])
            while (message := await receive_json(websocket)) != {"type": "ready"}:
                messages.append(message)

    return capture_for_driver


async def test_new_driver_is_sent_assigned(
    capture_pushes, dispatch_client, other_driver, assigned_order
):
    async with capture_pushes(other_driver) as messages:
        await put_assignment(dispatch_client, assigned_order, other_driver)

    assert messages == [{"type": "assigned", "orderId": str(assigned_order.id)}]


async def test_previous_driver_is_sent_removed(
    capture_pushes, dispatch_client, driver, other_driver, assigned_order
):
    async with capture_pushes(driver) as messages:
        await put_assignment(dispatch_client, assigned_order, other_driver)

    assert messages == [{"type": "removed", "orderId": str(assigned_order.id)}]


async def test_unassignment_sends_removed(capture_pushes, dispatch_client, driver, assigned_order):
    async with capture_pushes(driver) as messages:
        await put_route(dispatch_client, driver, [])

    assert messages == [{"type": "removed", "orderId": str(assigned_order.id)}]


async def test_edited_order_sends_route_changed(
    capture_pushes, dispatch_client, driver, assigned_order
):
    async with capture_pushes(driver) as messages:
        await upsert_order(dispatch_client, externalId=assigned_order.external_id, total=1)

    assert messages == [{"type": "routeChanged"}]


async def test_reordering_sends_one_route_changed(
    capture_pushes, dispatch_client, database, tenant, driver
):
    orders = [await create_order(database, tenant, driver) for _ in range(3)]

    async with capture_pushes(driver) as messages:
        await put_route(dispatch_client, driver, orders)

    assert messages == [{"type": "routeChanged"}]


@pytest.mark.parametrize(
    ("order_count", "expected_types"), [(10, ["assigned"] * 10), (11, ["routeChanged"])]
)
async def test_more_than_ten_assignments_become_one_message(
    capture_pushes, dispatch_client, database, tenant, driver, order_count, expected_types
):
    orders = [await create_order(database, tenant) for _ in range(order_count)]

    async with capture_pushes(driver) as messages:
        await put_route(dispatch_client, driver, orders)

    assert [message["type"] for message in messages] == expected_types


async def test_unchanged_route_sends_nothing(
    capture_pushes, dispatch_client, driver, assigned_order
):
    async with capture_pushes(driver) as messages:
        await put_route(dispatch_client, driver, [assigned_order])

    assert messages == []


async def test_driver_is_sent_nothing_about_another_route(
    capture_pushes, dispatch_client, driver, other_driver, assigned_order
):
    async with capture_pushes(other_driver) as messages:
        await put_route(dispatch_client, driver, [])

    assert messages == []


async def test_each_device_of_a_driver_is_notified(
    capture_pushes, dispatch_client, driver, assigned_order
):
    async with capture_pushes(driver) as phone_messages, capture_pushes(driver) as tablet_messages:
        await put_assignment(dispatch_client, assigned_order, driver, sequence=2)

    assert phone_messages == tablet_messages == [{"type": "routeChanged"}]
