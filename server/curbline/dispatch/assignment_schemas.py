from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from curbline.core.schemas import ApiModel
from curbline.core.validation import validate_unique

MAX_STOPS_PER_ROUTE = 500
MAX_SEQUENCE = 10**9

SequenceNumber = Annotated[int, Field(ge=1, le=MAX_SEQUENCE)]


class RouteRequest(ApiModel):
    order_ids: list[UUID] = Field(max_length=MAX_STOPS_PER_ROUTE)
    start_sequence: SequenceNumber | None = Field(default=None, description="Defaults to 1.")

    @field_validator("order_ids")
    @classmethod
    def validate_order_ids(cls, order_ids: list[UUID]) -> list[UUID]:
        validate_unique("order", order_ids)
        return order_ids


class RouteResponse(ApiModel):
    order_ids: list[UUID]


class RouteUpdateResponse(ApiModel):
    revision: int
    skipped_order_ids: list[UUID]


class AssignmentRequest(ApiModel):
    driver_id: UUID
    sequence: SequenceNumber | None = Field(
        default=None, description="Defaults to the end of the route."
    )
