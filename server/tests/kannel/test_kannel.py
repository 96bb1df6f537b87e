from dataclasses import replace

import httpx2
import pytest

from curbline.messages.errors import PermanentSendError
from curbline.messages.kannel import Sms, send_sms

SMS = Sms(sender="+12025550100", recipient="+12025550143", text="Hi Sam", validity_minutes=15)


async def send_through_gateway(gateway_url, **sms_values):
    async with httpx2.AsyncClient() as client:
        await send_sms(client, gateway_url, replace(SMS, **sms_values))


async def test_long_unicode_text_reaches_the_carrier_unchanged(kannel):
    text = (
        "Hi Nguyễn, we're on our way with your <b>Lee & Co order. "
        "Track it here: https://curbline.example.com/t/0123456789abcdef0123456789abcdef"
    )

    await send_through_gateway(kannel.url, text=text)

    segments = [await kannel.receive_segment() for _ in range(3)]
    assert "".join(segment.text for segment in segments) == text


async def test_sender_is_the_company_number(kannel):
    await send_through_gateway(kannel.url)

    assert (await kannel.receive_segment()).sender == "+12025550100"


@pytest.mark.parametrize(
    ("recipient", "expected_recipient"),
    [
        ("2025550143", "+12025550143"),
        ("12025550143", "+12025550143"),
        ("+442079460958", "+442079460958"),
    ],
)
async def test_unified_prefix_completes_national_numbers(kannel, recipient, expected_recipient):
    await send_through_gateway(kannel.url, recipient=recipient)

    assert (await kannel.receive_segment()).recipient == expected_recipient


async def test_wrong_password_is_gateway_rejected(kannel):
    with pytest.raises(PermanentSendError) as error:
        await send_through_gateway(kannel.url.replace("gateway-secret", "wrong"))

    assert error.value.reason == "gateway_rejected"


async def test_invalid_number_is_recipient_rejected(kannel):
    with pytest.raises(PermanentSendError) as error:
        await send_through_gateway(kannel.url, recipient="unknown")

    assert error.value.reason == "recipient_rejected"
