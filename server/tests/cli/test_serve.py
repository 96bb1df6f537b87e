"""Runs `curbline serve` as a process."""

import asyncio
import os
import socket
import sys
from pathlib import Path

import pytest

from tests.support.builders import create_access_token
from tests.support.sockets import open_ready_socket, receive_close_code

PROCESS_TIMEOUT_SECONDS = 60


@pytest.fixture
def port():
    with socket.create_server(("127.0.0.1", 0)) as probe_socket:
        return probe_socket.getsockname()[1]


@pytest.fixture
async def server_process(settings, port):
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }
    command = [Path(sys.executable).with_name("curbline"), "serve", "--port", str(port)]
    process = await asyncio.create_subprocess_exec(
        *command, env=environment, stdout=asyncio.subprocess.PIPE
    )
    try:
        async with asyncio.timeout(PROCESS_TIMEOUT_SECONDS):
            await process.stdout.readuntil(b"event_listener_connected")
            await wait_until_listening(port)
        yield process
    finally:
        if process.returncode is None:
            process.kill()
        await process.communicate()


async def wait_until_listening(port):
    while True:
        try:
            _, writer = await asyncio.open_connection("127.0.0.1", port)
        except ConnectionRefusedError:
            continue
        writer.close()
        return


async def test_sigterm_closes_sockets_and_exits_successfully(
    server_process, port, database, settings, driver
):
    credentials = {"accessToken": await create_access_token(database, settings, driver)}

    async with open_ready_socket(f"ws://127.0.0.1:{port}/push", credentials) as websocket:
        server_process.terminate()

        assert await receive_close_code(websocket) == 1012
    assert await asyncio.wait_for(server_process.wait(), PROCESS_TIMEOUT_SECONDS) == 0
