"""Sends email to the server at SMTP_URL."""

import smtplib
import ssl
from contextlib import closing, suppress
from email.message import EmailMessage
from urllib.parse import SplitResult, unquote, urlsplit

from curbline.messages.errors import PermanentSendError, TemporarySendError
from curbline.orders.enums import MessageError

SOCKET_TIMEOUT_SECONDS = 30
PERMANENT_REPLY_CODES = range(500, 600)


def send_email(smtp_url: str, email: EmailMessage) -> None:
    """Send `email`, blocking. Errors omit the reply text, which can quote the recipient."""
    try:
        _submit_email(urlsplit(smtp_url), email)
    except smtplib.SMTPRecipientsRefused as error:
        [(reply_code, _)] = error.recipients.values()
        raise _build_reply_error(reply_code, MessageError.RECIPIENT_REJECTED) from None
    except smtplib.SMTPResponseException as error:
        raise _build_reply_error(error.smtp_code, MessageError.GATEWAY_REJECTED) from None
    except (smtplib.SMTPNotSupportedError, ssl.SSLCertVerificationError) as error:
        raise PermanentSendError(MessageError.GATEWAY_REJECTED, str(error)) from None
    except OSError as error:
        raise TemporarySendError(f"SMTP connection failed: {error}") from None


def _submit_email(url: SplitResult, email: EmailMessage) -> None:
    with closing(_open_connection(url)) as connection:
        if url.username:
            if url.scheme == "smtp":
                connection.starttls(context=ssl.create_default_context())
            connection.login(unquote(url.username), unquote(url.password or ""))
        connection.send_message(email)
        # The server has accepted the email, so a failed QUIT must not cause a retry.
        with suppress(OSError):
            connection.quit()


def _open_connection(url: SplitResult) -> smtplib.SMTP:
    host = url.hostname or ""
    if url.scheme == "smtps":
        return smtplib.SMTP_SSL(
            host,
            url.port or smtplib.SMTP_SSL_PORT,
            timeout=SOCKET_TIMEOUT_SECONDS,
            context=ssl.create_default_context(),
        )
    return smtplib.SMTP(host, url.port or smtplib.SMTP_PORT, timeout=SOCKET_TIMEOUT_SECONDS)


def _build_reply_error(reply_code: int, permanent_reason: MessageError) -> Exception:
    detail = f"SMTP server replied with code {reply_code}"
    if reply_code in PERMANENT_REPLY_CODES:
        return PermanentSendError(permanent_reason, detail)
    return TemporarySendError(detail)
