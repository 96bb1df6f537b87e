"""Tenants' keys for the dispatch API. Only a key's hash is stored."""

import hashlib
import secrets

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.models import Tenant
from curbline.core.errors import UnauthorizedError

API_KEY_BYTES = 32


def hash_api_key(api_key: str) -> str:
    return hashlib.sha256(api_key.encode()).hexdigest()


def issue_api_key(tenant: Tenant) -> str:
    """Return a new key, which replaces the tenant's previous one."""
    api_key = f"curbline_{secrets.token_urlsafe(API_KEY_BYTES)}"
    tenant.api_key_hash = hash_api_key(api_key)
    return api_key


async def authenticate_api_key(session: AsyncSession, api_key: str) -> Tenant:
    tenant = await session.scalar(
        select(Tenant).where(Tenant.api_key_hash == hash_api_key(api_key))
    )
    if tenant is None:
        raise UnauthorizedError("invalid_api_key", "The API key matches no tenant")
    return tenant
