"""Creates and updates tenants, for the command line."""

from typing import Annotated
from uuid import UUID, uuid4
from zoneinfo import available_timezones

from babel.numbers import is_currency
from pydantic import AfterValidator, field_validator
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.api_keys import issue_api_key
from curbline.accounts.models import Tenant
from curbline.core.contacts import get_dialable_phone, normalize_email
from curbline.core.errors import NotFoundError
from curbline.core.schemas import ApiModel, ShortText


class TenantFields(ApiModel):
    name: ShortText
    phone: ShortText
    email: Annotated[ShortText, AfterValidator(normalize_email)]
    time_zone: ShortText
    currency: ShortText

    @field_validator("phone")
    @classmethod
    def validate_phone(cls, phone: str) -> str:
        if get_dialable_phone(phone) is None:
            raise ValueError("expected one phone number of 7 to 15 digits")
        return phone

    @field_validator("time_zone")
    @classmethod
    def normalize_time_zone(cls, time_zone: str) -> str:
        for name in available_timezones():
            if name.lower() == time_zone.lower():
                return name
        raise ValueError("expected an IANA time zone name, such as America/New_York")

    @field_validator("currency")
    @classmethod
    def normalize_currency(cls, currency: str) -> str:
        if not is_currency(currency.upper()):
            raise ValueError("expected an ISO 4217 currency code, such as USD")
        return currency.upper()


class TenantDetails(TenantFields):
    id: UUID


class TenantCredentials(ApiModel):
    id: UUID
    api_key: str


async def create_tenant(session: AsyncSession, fields: TenantFields) -> TenantCredentials:
    tenant = Tenant(id=uuid4(), **dict(fields))
    session.add(tenant)
    return TenantCredentials(id=tenant.id, api_key=issue_api_key(tenant))


async def get_tenant(session: AsyncSession, tenant_id: UUID) -> Tenant:
    tenant = await session.get(Tenant, tenant_id)
    if tenant is None:
        raise NotFoundError("tenant_not_found", f"Tenant {tenant_id} was not found")
    return tenant


async def list_tenants(session: AsyncSession) -> list[TenantDetails]:
    tenants = await session.scalars(select(Tenant).order_by(Tenant.name))
    return [TenantDetails.model_validate(tenant) for tenant in tenants]


async def update_tenant(
    session: AsyncSession, tenant_id: UUID, changes: dict[str, str]
) -> TenantDetails:
    tenant = await get_tenant(session, tenant_id)
    current_fields = dict(TenantFields.model_validate(tenant))
    for name, value in TenantFields.model_validate(current_fields | changes):
        setattr(tenant, name, value)
    return TenantDetails.model_validate(tenant)


async def rotate_api_key(session: AsyncSession, tenant_id: UUID) -> TenantCredentials:
    tenant = await get_tenant(session, tenant_id)
    return TenantCredentials(id=tenant.id, api_key=issue_api_key(tenant))
