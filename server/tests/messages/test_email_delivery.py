from datetime import timedelta

import pytest

from tests.messages.api import load_results, request_email
from tests.messages.documents import extract_text
from tests.support.builders import update_order


@pytest.fixture(autouse=True)
async def queued_email(clock, driver_client, assigned_order):
    (await request_email(driver_client, assigned_order)).raise_for_status()


async def test_email_goes_from_the_tenant_to_the_customer(attempt_due_messages, smtp_server):
    await attempt_due_messages()

    email = await smtp_server.receive_email()
    assert email["From"] == "Acme Supply <orders@acme.example.com>"
    assert email["To"] == "Sam Rivera <sam@example.com>"
    assert email["Subject"] == "Your order #1001 from Acme Supply"


async def test_email_carries_the_order_pdf(attempt_due_messages, smtp_server):
    await attempt_due_messages()

    [attachment] = (await smtp_server.receive_email()).iter_attachments()
    assert attachment.get_filename() == "order-1001.pdf"
    assert "Cedar mulch" in extract_text(attachment.get_content())


async def test_customer_name_adds_no_recipient(
    database, assigned_order, attempt_due_messages, smtp_server
):
    name = 'Sam", eve@example.com\nBcc: eve@example.com'
    await update_order(database, assigned_order, customer_name=name)

    await attempt_due_messages()

    recipients = [command for command in smtp_server.commands if command.startswith("rcpt")]
    assert recipients == ["rcpt TO:<sam@example.com>"]


@pytest.mark.parametrize(
    ("command", "reply", "expected_result"),
    [
        ("RCPT", "250 OK", ("Sent", None)),
        ("RCPT", "550 No such user", ("Failed", "recipient_rejected")),
        ("RCPT", "450 Greylisted", ("Queued", None)),
        ("MAIL", "553 Sender not allowed", ("Failed", "gateway_rejected")),
        ("DATA", "451 Local error", ("Queued", None)),
        ("QUIT", "421 Shutting down", ("Sent", None)),
    ],
)
async def test_smtp_reply_decides_the_result(
    database, attempt_due_messages, smtp_server, command, reply, expected_result
):
    smtp_server.replies[command] = reply

    await attempt_due_messages()

    assert await load_results(database) == [expected_result]


async def test_email_is_sent_once_the_server_is_reachable(
    clock, settings, attempt_due_messages, smtp_server, closed_port
):
    settings.smtp_url = f"smtp://127.0.0.1:{closed_port}"
    await attempt_due_messages()
    settings.smtp_url = smtp_server.url
    clock.shift(timedelta(hours=23))

    await attempt_due_messages()

    assert smtp_server.emails.qsize() == 1


async def test_email_fails_after_24_hours(clock, database, attempt_due_messages):
    clock.shift(timedelta(hours=24))

    await attempt_due_messages()

    assert await load_results(database) == [("Failed", "delivery_failed")]


async def test_email_fails_if_the_address_was_removed(
    database, assigned_order, attempt_due_messages
):
    await update_order(database, assigned_order, customer_email=None)

    await attempt_due_messages()

    assert await load_results(database) == [("Failed", "recipient_rejected")]


async def test_unexpected_error_leaves_the_email_queued(
    database, attempt_due_messages, monkeypatch
):
    def raise_memory_error(_document):
        raise MemoryError

    monkeypatch.setattr("curbline.messages.order_email.render_order_pdf", raise_memory_error)

    await attempt_due_messages()

    assert await load_results(database) == [("Queued", None)]


async def test_logs_omit_a_reply_that_quotes_the_recipient(
    caplog, attempt_due_messages, smtp_server
):
    smtp_server.replies["RCPT"] = "550 sam@example.com does not exist"

    await attempt_due_messages()

    assert "code 550" in caplog.text
    assert "sam@example.com" not in caplog.text
