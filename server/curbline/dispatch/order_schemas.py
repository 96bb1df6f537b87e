from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import ConfigDict, Field, field_validator, model_validator

from curbline.core.schemas import ApiModel, BlankAsNone, Cents, OptionalShortText, ShortText, Text
from curbline.core.validation import validate_unique
from curbline.orders.schemas import OrderResponse

MAX_ORDERS_PER_REQUEST = 500
MAX_LINE_ITEMS_PER_ORDER = 500
MAX_LINE_ITEMS_PER_REQUEST = 10_000
MAX_LONG_TEXT_LENGTH = 5000
MAX_QUANTITY = 10**9

LongText = Annotated[Text, Field(min_length=1, max_length=MAX_LONG_TEXT_LENGTH)]
OptionalLongText = Annotated[LongText | None, BlankAsNone]
# Text that is not a number passes validation, to be dropped with a warning.
UncheckedCoordinate = Annotated[float | Text | None, Field(union_mode="left_to_right"), BlankAsNone]


class BackOfficeModel(ApiModel):
    """Accepts a JSON number for text such as an order number, SKU or phone."""

    model_config = ConfigDict(coerce_numbers_to_str=True)


class AddressRequest(BackOfficeModel):
    line1: ShortText
    line2: OptionalShortText = None
    city: OptionalShortText = None
    region: OptionalShortText = None
    postal_code: OptionalShortText = None
    country: OptionalShortText = None
    lat: UncheckedCoordinate = None
    lng: UncheckedCoordinate = None

    @model_validator(mode="after")
    def validate_locality(self) -> Self:
        if self.city is None and self.postal_code is None:
            raise ValueError("expected city or postalCode")
        return self


class LineItemRequest(BackOfficeModel):
    sku: OptionalShortText = None
    name: LongText
    qty: float = Field(ge=-MAX_QUANTITY, le=MAX_QUANTITY)
    unit_price_cents: Cents
    line_total_cents: Cents


class OrderRequest(BackOfficeModel):
    external_id: OptionalShortText = Field(default=None, description="Defaults to orderNumber.")
    order_number: ShortText
    customer_name: ShortText
    customer_phone: OptionalLongText = None
    customer_email: OptionalLongText = None
    address: AddressRequest
    line_items: list[LineItemRequest] = Field(max_length=MAX_LINE_ITEMS_PER_ORDER, fail_fast=True)
    subtotal: Cents
    tax: Cents
    total: Cents
    dispatch_notes: OptionalLongText = None
    status: Annotated[Literal["Ready", "OnTruck"] | None, BlankAsNone] = None

    def get_external_id(self) -> str:
        return self.external_id or self.order_number


class OrderUpsertRequest(ApiModel):
    orders: list[OrderRequest] = Field(max_length=MAX_ORDERS_PER_REQUEST)

    @field_validator("orders")
    @classmethod
    def validate_batch(cls, orders: list[OrderRequest]) -> list[OrderRequest]:
        validate_unique("externalId", (order.get_external_id() for order in orders))
        item_count = sum(len(order.line_items) for order in orders)
        if item_count > MAX_LINE_ITEMS_PER_REQUEST:
            raise ValueError(
                f"expected at most {MAX_LINE_ITEMS_PER_REQUEST} lineItems, received {item_count}"
            )
        return orders


class OrderWarning(ApiModel):
    code: Literal["invalid_coordinates", "invalid_email", "invalid_phone", "order_already_final"]
    message: str


class OrderUpsertResult(ApiModel):
    id: UUID
    order_number: str
    warnings: list[OrderWarning]


class OrderUpsertResponse(ApiModel):
    orders: list[OrderUpsertResult]


class OrderPageResponse(ApiModel):
    revision: int = Field(description="The `since` of the next request.")
    orders: list[OrderResponse]
    has_more: bool
