"""Runs an installed copy of the server, starting from an empty database."""

import json
import shlex
from functools import partial
from io import BytesIO
from types import SimpleNamespace

import httpx2
import pytest
from pypdf import PdfReader

from tests.messages.fake_smtp_server import start_smtp_server
from tests.support import processes
from tests.support.api import fetch_order, fetch_stops
from tests.support.builders import PASSWORD_HASH
from tests.support.databases import create_temporary_database
from tests.support.ops import build_message_op, submit_ops
from tests.support.requests import post_driver, post_login, upsert_order

CREATE_TENANT_ARGUMENTS = shlex.split(
    "tenant create --name=Acme --phone=+12025550100 --email=shop@example.com --time-zone=UTC"
)


@pytest.fixture
async def smtp_server():
    async with start_smtp_server() as server:
        yield server


@pytest.fixture
async def deployment(installed_executable, settings, smtp_server):
    start_command = partial(processes.start_curbline, settings, executable=installed_executable)
    port = processes.find_free_port()
    settings.smtp_url = smtp_server.url

    async with create_temporary_database() as database_url:
        settings.database_url = database_url
        async with start_command("migrate") as process:
            assert await processes.wait_for_exit_code(process) == 0
        async with start_command(*CREATE_TENANT_ARGUMENTS) as process:
            api_key = json.loads((await process.communicate())[0])["apiKey"]
        async with (
            start_command("serve", f"--port={port}", "--workers=2") as api,
            start_command("worker") as worker,
        ):
            await processes.wait_for_log_event(worker, "worker_started")
            await processes.wait_until_listening(port)
            yield SimpleNamespace(api=api, worker=worker, api_key=api_key, port=port)


@pytest.fixture
async def api_client(deployment):
    async with httpx2.AsyncClient(
        base_url=f"http://127.0.0.1:{deployment.port}",
        headers={"X-API-Key": deployment.api_key},
        timeout=processes.PROCESS_TIMEOUT_SECONDS,
        trust_env=False,
    ) as client:
        yield client


@pytest.fixture
async def order_id(api_client):
    """Assigns one order to a new driver, and signs `api_client` in as that driver."""
    driver = (await post_driver(api_client, passwordHash=PASSWORD_HASH)).json()
    order = await upsert_order(api_client, customerEmail="sam@example.com")
    await api_client.put(
        f"/dispatch/drivers/{driver['id']}/route", json={"orderIds": [order["id"]]}
    )
    access_token = (await post_login(api_client)).json()["accessToken"]
    api_client.headers["Authorization"] = f"Bearer {access_token}"
    return order["id"]


async def test_serves_a_route(api_client, order_id):
    assert await fetch_stops(api_client) == [(1, "1001")]


async def test_serves_the_tracking_page(api_client, order_id):
    order = await fetch_order(api_client, order_id)

    response = await api_client.get(f"/t/{order['trackingToken']}")

    assert "Acme" in response.raise_for_status().text


async def test_emails_a_pdf(api_client, order_id, smtp_server):
    await submit_ops(api_client, build_message_op(order_id, "Email"))

    (attachment,) = (await smtp_server.receive_email()).iter_attachments()

    assert "Cedar mulch" in PdfReader(BytesIO(attachment.get_content())).pages[0].extract_text()


async def test_exits_successfully_on_sigterm(deployment):
    for process in (deployment.api, deployment.worker):
        process.terminate()

        assert await processes.wait_for_exit_code(process) == 0
