import asyncio
import ssl
import subprocess
from base64 import b64encode
from email.message import EmailMessage

import pytest

from curbline.messages.errors import PermanentSendError
from curbline.messages.smtp import send_email
from tests.messages.fake_smtp_server import start_smtp_server

CREATE_CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem "
    "-subj /CN=smtp -addext subjectAltName=IP:127.0.0.1"
)
AUTH_COMMAND = "AUTH PLAIN " + b64encode(b"\0shop@example.com\0p/ss").decode()


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    directory = tmp_path_factory.mktemp("tls")
    subprocess.run(CREATE_CERTIFICATE_COMMAND.split(), cwd=directory, check=True)
    return directory / "certificate.pem"


@pytest.fixture
def trusted_certificate(certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))


@pytest.fixture(params=["smtp", "smtps"])
def scheme(request):
    return request.param


@pytest.fixture
async def tls_server(scheme, certificate_path):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, certificate_path.with_name("key.pem"))
    tls_context = context if scheme == "smtps" else None
    async with start_smtp_server(tls_context=tls_context, starttls_context=context) as server:
        yield server


async def send_with_credentials(scheme, server):
    email = EmailMessage()
    email["From"] = "shop@example.com"
    email["To"] = "sam@example.com"
    url = f"{scheme}://shop%40example.com:p%2Fss@127.0.0.1:{server.port}"
    await asyncio.to_thread(send_email, url, email)


async def test_credentials_are_sent_over_verified_tls(scheme, tls_server, trusted_certificate):
    await send_with_credentials(scheme, tls_server)

    assert AUTH_COMMAND in tls_server.commands
    assert tls_server.emails.qsize() == 1


async def test_untrusted_certificate_receives_no_credentials(scheme, tls_server):
    with pytest.raises(PermanentSendError, match="certificate verify failed"):
        await send_with_credentials(scheme, tls_server)

    assert AUTH_COMMAND not in tls_server.commands


async def test_server_without_starttls_receives_no_credentials(smtp_server):
    smtp_server.replies["EHLO"] = "250-localhost\r\n250 AUTH PLAIN"

    with pytest.raises(PermanentSendError, match="STARTTLS"):
        await send_with_credentials("smtp", smtp_server)

    assert AUTH_COMMAND not in smtp_server.commands


async def test_wrong_credentials_are_a_permanent_failure(scheme, tls_server, trusted_certificate):
    tls_server.replies["AUTH"] = "535 Authentication failed"

    with pytest.raises(PermanentSendError, match="code 535"):
        await send_with_credentials(scheme, tls_server)
