import socket

import httpx2
import pytest

from curbline.messages.consumer import process_message
from curbline.messages.queue import claim_message
from curbline.messages.sender import MessageSender
from curbline.orders.enums import MessageChannel
from tests.messages.documents import NOW
from tests.messages.fake_sms_gateway import start_sms_gateway
from tests.messages.fake_smtp_server import start_smtp_server


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(NOW, tick=False)
    return time_machine


@pytest.fixture
async def smtp_server():
    async with start_smtp_server() as server:
        yield server


@pytest.fixture
async def sms_gateway():
    async with start_sms_gateway() as gateway:
        yield gateway


@pytest.fixture
def closed_port():
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        yield unlistening_socket.getsockname()[1]


@pytest.fixture
def settings(settings, smtp_server, sms_gateway):
    settings.smtp_url = smtp_server.url
    settings.sms_gateway_url = sms_gateway.url
    return settings


@pytest.fixture
async def http_client():
    async with httpx2.AsyncClient() as client:
        yield client


@pytest.fixture
def sender(database, settings, http_client):
    return MessageSender(database, settings, http_client)


@pytest.fixture
def attempt_due_messages(database, sender):
    """Attempts the next due message of each channel, as a worker would."""

    async def attempt_once():
        for channel in MessageChannel:
            async with database.begin() as session:
                message = await claim_message(session, channel)
            if message:
                await process_message(sender, message)

    return attempt_once
