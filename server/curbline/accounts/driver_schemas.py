"""The input rules for a driver's account, shared by the dispatch API and the command line."""

from typing import Annotated, Self

from pydantic import AfterValidator, Field, model_validator

from curbline.accounts.passwords import BCRYPT_HASH_PATTERN, MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH
from curbline.accounts.schemas import AccountName
from curbline.core.contacts import normalize_email
from curbline.core.schemas import ApiModel, BlankAsNone, ShortText


def validate_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"expected at most {MAX_PASSWORD_BYTES} bytes in UTF-8")
    return password


NewPassword = Annotated[
    str, Field(min_length=MIN_PASSWORD_LENGTH), AfterValidator(validate_password_size)
]
PasswordHash = Annotated[str, Field(pattern=BCRYPT_HASH_PATTERN)]


class PasswordChange(ApiModel):
    username: AccountName
    password: NewPassword = Field(repr=False)


class DriverRequest(ApiModel):
    username: AccountName
    email: Annotated[AccountName, AfterValidator(normalize_email)]
    display_name: ShortText
    active: bool | None = Field(
        default=None, description="If omitted: true for a new driver, otherwise unchanged."
    )
    password: Annotated[NewPassword | None, BlankAsNone] = Field(default=None, repr=False)
    password_hash: Annotated[PasswordHash | None, BlankAsNone] = Field(default=None, repr=False)

    @model_validator(mode="after")
    def validate_single_credential(self) -> Self:
        if self.password and self.password_hash:
            raise ValueError("expected password or passwordHash, not both")
        return self
