"""A loopback HTTP server that records Kannel `sendsms` requests."""

import asyncio
from contextlib import asynccontextmanager, closing
from urllib.parse import parse_qsl, urlsplit

RECEIVE_TIMEOUT_SECONDS = 20


class FakeSmsGateway:
    def __init__(self):
        self.port = None
        self.status_code = 202
        self.requests = asyncio.Queue()
        self.response_allowed = asyncio.Event()
        self.response_allowed.set()

    @property
    def url(self):
        credentials = "username=curbline&password=gateway-secret"
        return f"http://127.0.0.1:{self.port}/cgi-bin/sendsms?{credentials}"

    async def receive_request(self):
        return await asyncio.wait_for(self.requests.get(), RECEIVE_TIMEOUT_SECONDS)

    async def handle_connection(self, reader, writer):
        with closing(writer):
            request_target = (await reader.readuntil(b"\r\n\r\n")).decode().split()[1]
            self.requests.put_nowait(dict(parse_qsl(urlsplit(request_target).query)))
            await self.response_allowed.wait()
            writer.write(f"HTTP/1.0 {self.status_code} \r\n\r\n".encode())


@asynccontextmanager
async def start_sms_gateway():
    gateway = FakeSmsGateway()
    listener = await asyncio.start_server(gateway.handle_connection, "127.0.0.1", 0)
    gateway.port = listener.sockets[0].getsockname()[1]
    async with listener:
        yield gateway
        gateway.response_allowed.set()
