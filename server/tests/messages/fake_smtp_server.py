"""A loopback SMTP server whose replies a test can replace."""

import asyncio
from contextlib import asynccontextmanager, closing, suppress
from email import message_from_bytes, policy

RECEIVE_TIMEOUT_SECONDS = 30
END_OF_DATA = b"\r\n.\r\n"


class FakeSmtpServer:
    def __init__(self, starttls_context):
        self.port = None
        self.commands = []
        self.emails = asyncio.Queue()
        self.replies = {
            "EHLO": "250-localhost\r\n250-STARTTLS\r\n250 AUTH PLAIN",
            "STARTTLS": "220 Ready",
            "AUTH": "235 Authenticated",
            "DATA": "354 Continue",
            "QUIT": "221 Closing",
        }
        self._connection_opened = asyncio.Event()
        self.greeting_allowed = asyncio.Event()
        self.greeting_allowed.set()
        self._starttls_context = starttls_context

    @property
    def url(self):
        return f"smtp://127.0.0.1:{self.port}"

    async def receive_email(self):
        return await asyncio.wait_for(self.emails.get(), RECEIVE_TIMEOUT_SECONDS)

    async def wait_for_connection(self):
        await asyncio.wait_for(self._connection_opened.wait(), RECEIVE_TIMEOUT_SECONDS)

    async def handle_connection(self, reader, writer):
        with closing(writer), suppress(OSError):
            self._connection_opened.set()
            await self.greeting_allowed.wait()
            writer.write(b"220 localhost\r\n")
            async for line in reader:
                await self._handle_command(line.decode().strip(), reader, writer)

    async def _handle_command(self, command, reader, writer):
        self.commands.append(command)
        verb = command.split()[0].upper()
        reply = self.replies.get(verb, "250 OK")
        writer.write(f"{reply}\r\n".encode())
        if verb == "STARTTLS":
            await writer.start_tls(self._starttls_context)
        elif reply.startswith("354"):
            content = (await reader.readuntil(END_OF_DATA)).removesuffix(END_OF_DATA)
            self.emails.put_nowait(message_from_bytes(content, policy=policy.default))
            writer.write(b"250 Accepted\r\n")


@asynccontextmanager
async def start_smtp_server(*, tls_context=None, starttls_context=None):
    smtp_server = FakeSmtpServer(starttls_context)
    listener = await asyncio.start_server(
        smtp_server.handle_connection, "127.0.0.1", 0, ssl=tls_context, limit=10_000_000
    )
    smtp_server.port = listener.sockets[0].getsockname()[1]
    async with listener:
        yield smtp_server
        smtp_server.greeting_allowed.set()
