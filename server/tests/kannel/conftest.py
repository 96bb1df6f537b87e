"""Runs Debian's `kannel` and `kannel-extras` on loopback ports."""

import asyncio
import re
import socket
from contextlib import ExitStack, asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from string import Template
from urllib.parse import unquote_to_bytes

import pytest

BEARERBOX = "/usr/sbin/bearerbox"
SMSBOX = "/usr/sbin/smsbox"
FAKESMSC = "/usr/lib/kannel/test/fakesmsc"
CONFIG_TEMPLATE_PATH = Path(__file__).with_name("kannel.conf.template")
LOG_TIMEOUT_SECONDS = 30
SEGMENT_PATTERN = r"Got message \d+: <(\S+) (\S+) .*(?:data|ucs-2) (\S+)>"


@dataclass
class Segment:
    sender: str
    recipient: str
    text: str


@dataclass
class Kannel:
    url: str
    fakesmsc: asyncio.subprocess.Process

    async def receive_segment(self):
        """Return the next SMS segment that reaches the carrier."""
        sender, recipient, data = (await wait_for_log(self.fakesmsc, SEGMENT_PATTERN)).groups()
        text = unquote_to_bytes(data.replace("+", " ")).decode("utf-16-be")
        return Segment(sender, recipient, text)


@pytest.fixture
async def kannel(tmp_path):
    ports = find_free_ports(["admin_port", "smsbox_port", "smsc_port", "sendsms_port"])
    config_path = tmp_path / "kannel.conf"
    config_path.write_text(Template(CONFIG_TEMPLATE_PATH.read_text()).substitute(ports))
    # fakesmsc requires a message argument, although "-m 0" sends none.
    smsc_arguments = ["-H", "127.0.0.1", "-r", str(ports["smsc_port"]), "-m", "0", "1 2 text none"]
    endpoint = f"http://127.0.0.1:{ports['sendsms_port']}/cgi-bin/sendsms"

    async with (
        run_process([BEARERBOX, config_path], "Start-up done"),
        run_process([SMSBOX, config_path], "Connected to bearerbox"),
        run_process([FAKESMSC, *smsc_arguments], "fakesmsc starting") as fakesmsc,
    ):
        yield Kannel(f"{endpoint}?username=curbline&password=gateway-secret", fakesmsc)


def find_free_ports(names):
    with ExitStack() as stack:
        return {
            name: stack.enter_context(socket.create_server(("127.0.0.1", 0))).getsockname()[1]
            for name in names
        }


@asynccontextmanager
async def run_process(command, ready_pattern):
    process = await asyncio.create_subprocess_exec(*command, stderr=asyncio.subprocess.PIPE)
    try:
        await wait_for_log(process, ready_pattern)
        yield process
    finally:
        if process.returncode is None:
            process.kill()
        await process.communicate()


async def wait_for_log(process, pattern):
    lines = []
    async with asyncio.timeout(LOG_TIMEOUT_SECONDS):
        async for line in process.stderr:
            lines.append(line.decode(errors="replace"))
            if match := re.search(pattern, lines[-1]):
                return match
    raise AssertionError(f"The process exited before logging {pattern!r}:\n{''.join(lines)}")
