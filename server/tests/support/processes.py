"""Runs the `curbline` command as a real process."""

import asyncio
import os
import signal
import socket
import sys
from contextlib import asynccontextmanager, suppress
from pathlib import Path

CURBLINE_EXECUTABLE = Path(sys.executable).with_name("curbline")
PROCESS_TIMEOUT_SECONDS = 60


def build_environment(settings):
    return os.environ | {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SMTP_URL": str(settings.smtp_url),
        "SMS_GATEWAY_URL": str(settings.sms_gateway_url),
    }


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as probe_socket:
        return probe_socket.getsockname()[1]


@asynccontextmanager
async def start_curbline(settings, *arguments, executable=CURBLINE_EXECUTABLE):
    # The working directory is outside the checkout, so that nothing is found by a relative path.
    process = await asyncio.create_subprocess_exec(
        executable,
        *arguments,
        cwd="/",
        env=build_environment(settings),
        stdout=asyncio.subprocess.PIPE,
        process_group=0,
    )
    try:
        yield process
    finally:
        # `serve --workers` has child processes, which would keep stdout open.
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        await process.communicate()


async def wait_for_log_event(process, event):
    await asyncio.wait_for(process.stdout.readuntil(event.encode()), PROCESS_TIMEOUT_SECONDS)


async def wait_for_exit_code(process):
    return await asyncio.wait_for(process.wait(), PROCESS_TIMEOUT_SECONDS)


async def wait_until_listening(port):
    async with asyncio.timeout(PROCESS_TIMEOUT_SECONDS):
        while True:
            with suppress(ConnectionRefusedError):
                _, writer = await asyncio.open_connection("127.0.0.1", port)
                writer.close()
                return
