"""The base of every API schema, and field types that PostgreSQL and JavaScript can hold."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from pydantic.json_schema import SkipJsonSchema

MAX_INT32 = 2**31 - 1
MAX_SAFE_INTEGER = 2**53 - 1
MIN_TIMESTAMP = datetime(1900, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(3000, 1, 1, tzinfo=UTC)
MAX_SHORT_TEXT_LENGTH = 255


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


BlankAsNone = BeforeValidator(convert_blank_to_none)

# PostgreSQL cannot store NUL. Any string constraint also rejects unpaired surrogates.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
ShortText = Annotated[Text, Field(min_length=1, max_length=MAX_SHORT_TEXT_LENGTH)]
OptionalShortText = Annotated[ShortText | None, BlankAsNone]
Timestamp = Annotated[AwareDatetime, Field(ge=MIN_TIMESTAMP, lt=MAX_TIMESTAMP)]
PositiveInt32 = Annotated[int, Field(ge=1, le=MAX_INT32)]
Revision = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
Cents = Annotated[int, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


class ErrorResponse(ApiModel):
    code: str
    message: str
    seconds_remaining: int | SkipJsonSchema[None] = None


class RevisionResponse(ApiModel):
    revision: int
