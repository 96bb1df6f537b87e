from datetime import datetime
from typing import Any, Literal, Self
from uuid import UUID

from pydantic import (
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    field_validator,
    model_validator,
)

from curbline.core.schemas import ApiModel, Timestamp

MAX_PINGS_PER_BATCH = 500


class PingRequest(ApiModel):
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)
    accuracy_m: float | None = None
    at: Timestamp

    @field_validator("accuracy_m")
    @classmethod
    def normalize_accuracy(cls, accuracy_m: float | None) -> float | None:
        """Without an accuracy, Android reports 0 and iOS a negative number."""
        return None if accuracy_m is None or accuracy_m <= 0 else accuracy_m

    @model_validator(mode="after")
    def validate_coordinates(self) -> Self:
        if (self.lat, self.lng) == (0, 0):
            raise ValueError("lat and lng are both 0, which a device reports when it has no fix")
        return self


class LocationRequest(ApiModel):
    pings: list[PingRequest] = Field(max_length=MAX_PINGS_PER_BATCH)

    @field_validator("pings", mode="wrap")
    @classmethod
    def drop_invalid_pings(cls, pings: Any, validate: ValidatorFunctionWrapHandler) -> Any:
        """A device discards a refused batch, so refuse one only if it has no valid ping."""
        try:
            return validate(pings)
        except ValidationError as error:
            invalid_indexes = {detail["loc"][0] for detail in error.errors() if detail["loc"]}
            if not invalid_indexes or len(invalid_indexes) == len(pings):
                raise
        return validate([ping for index, ping in enumerate(pings) if index not in invalid_indexes])


class LocationResponse(ApiModel):
    lat: float
    lng: float
    accuracy_m: float | None
    at: datetime


class PingResponse(LocationResponse):
    driver_id: UUID
    received_at: datetime


class PingListResponse(ApiModel):
    pings: list[PingResponse]


class LocationMessage(LocationResponse):
    type: Literal["location"] = "location"
    driver_id: UUID
