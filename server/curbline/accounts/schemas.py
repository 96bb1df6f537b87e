"""Requests and responses of the auth routes."""

import unicodedata
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from curbline.core.schemas import ApiModel, ShortText, Text


def normalize_account_name(username_or_email: str) -> str:
    return unicodedata.normalize("NFC", username_or_email.strip().lower())


AccountName = Annotated[ShortText, AfterValidator(normalize_account_name)]


class LoginRequest(ApiModel):
    username_or_email: AccountName
    password: str = Field(min_length=1, repr=False)


class RefreshTokenRequest(ApiModel):
    refresh_token: Text = Field(repr=False)


class UserResponse(ApiModel):
    id: UUID
    tenant_id: UUID
    username: str
    email: str
    display_name: str
    role: Literal["driver"]
    company_phone_label: str


class TenantResponse(ApiModel):
    id: UUID
    name: str
    currency: str
    currency_fraction_digits: int
    dialable_phone: str | None
    can_send_email: bool
    can_send_sms: bool


class SessionResponse(ApiModel):
    access_token: str
    refresh_token: str
    expires_at: datetime = Field(description="When accessToken expires.")
    user: UserResponse
    tenant: TenantResponse
