from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from curbline.core.schemas import ApiModel, Text
from curbline.orders.enums import (
    ClockEventSource,
    ClockEventType,
    MessageChannel,
    MessageError,
    MessageStatus,
    OrderStatus,
    OutcomeType,
    ReasonCode,
)


class AddressResponse(ApiModel):
    line1: str
    line2: str | None
    city: str | None
    region: str | None
    postal_code: str | None
    country: str | None
    lat: float | None
    lng: float | None


class LineItemResponse(ApiModel):
    sku: str | None
    name: str
    qty: float
    unit_price_cents: int
    line_total_cents: int


class HistoryRecordResponse(ApiModel):
    id: UUID
    order_id: UUID
    driver_id: UUID


class NoteResponse(HistoryRecordResponse):
    text: str
    created_at: datetime


class PhotoResponse(HistoryRecordResponse):
    remote_key: str
    width: int
    height: int
    taken_at: datetime


class SignatureResponse(HistoryRecordResponse):
    remote_key: str
    signer_name: str
    captured_at: datetime


class ClockEventResponse(HistoryRecordResponse):
    type: ClockEventType
    at: datetime
    source: ClockEventSource
    clock_in_id: UUID | None


class OutcomeResponse(HistoryRecordResponse):
    type: OutcomeType
    reason_code: ReasonCode | None
    reason_text: str | None
    at: datetime


class MessageResponse(HistoryRecordResponse):
    channel: MessageChannel
    status: MessageStatus
    requested_at: datetime
    error: MessageError | None


class OrderResponse(ApiModel):
    id: UUID
    tenant_id: UUID
    external_id: str
    assigned_driver_id: UUID | None
    order_number: str
    sequence: int
    assigned_at: datetime | None = Field(description="Among equal sequences, the latest is first.")
    status: OrderStatus
    customer_name: str
    customer_phone: str | None
    customer_email: str | None
    dialable_phone: str | None
    address: AddressResponse
    line_items: list[LineItemResponse]
    subtotal: int
    tax: int
    total: int
    dispatch_notes: str | None
    tracking_token: str
    reopened_at: datetime | None = Field(
        description="Photos and signatures from before this belong to an earlier attempt."
    )
    updated_at: datetime
    revision: int
    time_on_site_seconds: int
    sms_available_at: datetime | None
    sms_preview: str
    notes: list[NoteResponse]
    photos: list[PhotoResponse]
    signatures: list[SignatureResponse]
    clock_events: list[ClockEventResponse]
    outcomes: list[OutcomeResponse]
    messages: list[MessageResponse]


class OrderDeltaResponse(ApiModel):
    revision: int = Field(description="The `since` of the next request.")
    order_ids: list[UUID] = Field(description="Every order that the driver may read now.")
    orders: list[OrderResponse] = Field(description="Those that changed after `since`.")


class PushCredentials(ApiModel):
    access_token: Text = Field(repr=False)


class PushMessage(ApiModel):
    type: Literal["ready", "assigned", "removed", "routeChanged", "heartbeat"]
    order_id: UUID | SkipJsonSchema[None] = Field(
        default_factory=lambda: None, exclude_if=lambda order_id: order_id is None
    )


class OrdersChangedMessage(ApiModel):
    type: Literal["ordersChanged"] = "ordersChanged"
