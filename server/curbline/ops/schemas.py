from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from curbline.core.schemas import (
    ApiModel,
    BlankAsNone,
    PositiveInt32,
    Revision,
    ShortText,
    Text,
    Timestamp,
)
from curbline.orders.enums import (
    ClockEventSource,
    ClockEventType,
    MessageChannel,
    OutcomeType,
    ReasonCode,
)

MAX_NOTE_LENGTH = 1000
MAX_SIGNER_NAME_LENGTH = 80
MAX_REASON_TEXT_LENGTH = 500

ReasonText = Annotated[Text, Field(max_length=MAX_REASON_TEXT_LENGTH)]


class OpPayload(ApiModel):
    order_id: UUID


class NotePayload(OpPayload):
    text: Annotated[Text, Field(min_length=1, max_length=MAX_NOTE_LENGTH)]
    created_at: Timestamp


class PhotoPayload(OpPayload):
    remote_key: ShortText
    width: PositiveInt32
    height: PositiveInt32
    taken_at: Timestamp


class SignaturePayload(OpPayload):
    remote_key: ShortText
    signer_name: Annotated[Text, Field(min_length=1, max_length=MAX_SIGNER_NAME_LENGTH)]
    captured_at: Timestamp


class ClockPayload(OpPayload):
    type: ClockEventType
    at: Timestamp
    source: ClockEventSource
    clock_in_id: UUID | None = Field(default=None, description="On an Out, the id of its In.")

    @model_validator(mode="after")
    def validate_clock_in_id(self) -> Self:
        if self.type is ClockEventType.OUT and self.clock_in_id is None:
            raise ValueError("clockInId is required when type is Out")
        if self.type is ClockEventType.IN and self.clock_in_id is not None:
            raise ValueError("clockInId must be null when type is In")
        return self


class OutcomePayload(OpPayload):
    type: OutcomeType
    reason_code: ReasonCode | None = None
    reason_text: Annotated[ReasonText | None, BlankAsNone] = None
    at: Timestamp
    order_revision: Revision | None = Field(
        default=None, description="The order's revision on the device at the time of the outcome."
    )

    @model_validator(mode="after")
    def validate_reason(self) -> Self:
        if self.type is OutcomeType.UNDELIVERABLE and self.reason_code is None:
            raise ValueError("reasonCode is required when type is Undeliverable")
        if self.reason_code is ReasonCode.OTHER and self.reason_text is None:
            raise ValueError("reasonText is required when reasonCode is Other")
        return self


class MessagePayload(OpPayload):
    channel: MessageChannel
    requested_at: Timestamp


class MarkOnTruckPayload(OpPayload):
    at: Timestamp


class BaseOp(ApiModel):
    id: UUID = Field(description="The idempotency key, and the id of the record that it creates.")


class NoteOp(BaseOp):
    kind: Literal["note"]
    payload: NotePayload


class PhotoOp(BaseOp):
    kind: Literal["photo"]
    payload: PhotoPayload


class SignatureOp(BaseOp):
    kind: Literal["signature"]
    payload: SignaturePayload


class ClockOp(BaseOp):
    kind: Literal["clock"]
    payload: ClockPayload


class OutcomeOp(BaseOp):
    kind: Literal["outcome"]
    payload: OutcomePayload


class MessageOp(BaseOp):
    kind: Literal["message"]
    payload: MessagePayload


class MarkOnTruckOp(BaseOp):
    kind: Literal["markOnTruck"]
    payload: MarkOnTruckPayload


Op = NoteOp | PhotoOp | SignatureOp | ClockOp | OutcomeOp | MessageOp | MarkOnTruckOp
