from enum import StrEnum


class OrderStatus(StrEnum):
    READY = "Ready"
    ON_TRUCK = "OnTruck"
    COMPLETE = "Complete"
    UNDELIVERABLE = "Undeliverable"
    REMOVED = "Removed"


class OutcomeType(StrEnum):
    COMPLETE = "Complete"
    UNDELIVERABLE = "Undeliverable"
    REMOVED = "Removed"


class ReasonCode(StrEnum):
    CUSTOMER_ABSENT = "CustomerAbsent"
    WRONG_ADDRESS = "WrongAddress"
    REFUSED = "Refused"
    ACCESS_BLOCKED = "AccessBlocked"
    DAMAGED = "Damaged"
    OTHER = "Other"


class ClockEventType(StrEnum):
    IN = "In"
    OUT = "Out"


class ClockEventSource(StrEnum):
    MANUAL = "Manual"
    SIGNATURE = "Signature"


class MessageChannel(StrEnum):
    EMAIL = "Email"
    SMS = "Sms"


class MessageStatus(StrEnum):
    QUEUED = "Queued"
    SENT = "Sent"
    FAILED = "Failed"


class MessageError(StrEnum):
    EXPIRED = "expired"
    ORDER_FINISHED = "order_finished"
    ORDER_REASSIGNED = "order_reassigned"
    RECIPIENT_REJECTED = "recipient_rejected"
    GATEWAY_REJECTED = "gateway_rejected"
    DELIVERY_FAILED = "delivery_failed"
