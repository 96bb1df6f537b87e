import pytest
from websockets.asyncio.client import connect

from curbline.events import broker, socket
from tests.support.builders import create_access_token, create_order
from tests.support.databases import simulate_outage
from tests.support.requests import post_driver
from tests.support.sockets import open_ready_socket, open_socket, receive_close_code, receive_json


@pytest.fixture
def push_url(socket_url):
    return f"{socket_url}/push"


@pytest.fixture
async def credentials(database, settings, driver):
    return {"accessToken": await create_access_token(database, settings, driver), "deviceId": "a"}


@pytest.mark.parametrize("first_message", ['{"accessToken": "wrong"}', "{}", "not JSON", b"\xff"])
async def test_invalid_first_message_closes_the_socket(push_url, first_message):
    async with connect(push_url, proxy=None) as websocket:
        await websocket.send(first_message)

        assert await receive_close_code(websocket) == 4401


async def test_missing_first_message_closes_the_socket(push_url, monkeypatch):
    monkeypatch.setattr(socket, "FIRST_MESSAGE_TIMEOUT_SECONDS", 0)

    async with connect(push_url, proxy=None) as websocket:
        assert await receive_close_code(websocket) == 4401


async def test_idle_socket_receives_heartbeats(push_url, credentials, monkeypatch):
    monkeypatch.setattr(socket, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    async with open_ready_socket(push_url, credentials) as websocket:
        assert await receive_json(websocket) == {"type": "heartbeat"}
        assert await receive_json(websocket) == {"type": "heartbeat"}


@pytest.mark.parametrize("change", [{"active": False}, {"password": "a new password"}])
async def test_revoked_session_closes_the_socket(
    push_url, credentials, dispatch_client, monkeypatch, change
):
    monkeypatch.setattr(socket, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    async with open_ready_socket(push_url, credentials) as websocket:
        await post_driver(dispatch_client, **change)

        assert await receive_close_code(websocket) == 4401


async def test_socket_opened_during_an_outage_is_told_to_retry(push_url, credentials, database_url):
    async with simulate_outage(database_url), open_socket(push_url, credentials) as websocket:
        assert await receive_close_code(websocket) == 1013


async def test_open_socket_resyncs_and_resumes_after_an_outage(
    push_url, credentials, database, database_url, tenant, driver, monkeypatch
):
    monkeypatch.setattr(broker, "RECONNECT_DELAY_SECONDS", 0.01)

    async with open_ready_socket(push_url, credentials) as websocket:
        async with simulate_outage(database_url):
            pass
        assert await receive_json(websocket) == {"type": "routeChanged"}

        order = await create_order(database, tenant, driver)
        assert await receive_json(websocket) == {"type": "assigned", "orderId": str(order.id)}
