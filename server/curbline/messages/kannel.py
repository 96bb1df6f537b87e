"""Sends SMS through the Kannel `sendsms` endpoint at SMS_GATEWAY_URL."""

from dataclasses import dataclass
from http import HTTPStatus

import httpx2

from curbline.messages.errors import PermanentSendError, TemporarySendError
from curbline.orders.enums import MessageError

REQUEST_TIMEOUT_SECONDS = 10
# Kannel's default 7-bit coding turns each letter outside the GSM alphabet into "?".
UCS2_CODING = 2
RETRYABLE_CLIENT_ERRORS = {HTTPStatus.REQUEST_TIMEOUT, HTTPStatus.TOO_MANY_REQUESTS}


@dataclass(frozen=True)
class Sms:
    """Both numbers are in dialable form: Kannel reads a space as a recipient separator."""

    sender: str
    recipient: str
    text: str
    validity_minutes: int


async def send_sms(client: httpx2.AsyncClient, gateway_url: str, sms: Sms) -> None:
    """Send `sms`. Errors omit the URL, which holds the gateway password and the tracking token."""
    url = httpx2.URL(gateway_url).copy_merge_params(
        {
            "from": sms.sender,
            "to": sms.recipient,
            "text": sms.text,
            "charset": "UTF-8",
            "coding": UCS2_CODING,
            "validity": sms.validity_minutes,
        }
    )
    try:
        response = await client.get(url, timeout=REQUEST_TIMEOUT_SECONDS)
    except httpx2.RequestError as error:
        raise TemporarySendError(f"SMS gateway request raised {type(error).__name__}") from None
    if response.is_success:
        return

    detail = f"SMS gateway responded with status {response.status_code}"
    if response.is_server_error or response.status_code in RETRYABLE_CLIENT_ERRORS:
        raise TemporarySendError(detail)
    if response.status_code == HTTPStatus.BAD_REQUEST:
        raise PermanentSendError(MessageError.RECIPIENT_REJECTED, detail)
    raise PermanentSendError(MessageError.GATEWAY_REJECTED, detail)
