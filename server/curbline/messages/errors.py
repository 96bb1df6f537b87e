"""Failures of one attempt to send a message. Their text is safe to log."""

from curbline.orders.enums import MessageError


class TemporarySendError(Exception):
    """A later attempt may succeed."""


class PermanentSendError(Exception):
    """The message ends as Failed, and the driver sees `reason`."""

    def __init__(self, reason: MessageError, detail: str) -> None:
        super().__init__(detail)
        self.reason = reason
