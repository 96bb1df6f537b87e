from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import APIKeyHeader, HTTPAuthorizationCredentials, HTTPBearer

from curbline.accounts.api_keys import authenticate_api_key
from curbline.accounts.models import Driver, Tenant
from curbline.accounts.sessions import get_session_driver
from curbline.accounts.tokens import decode_token
from curbline.core.dependencies import SessionDep, SettingsDep
from curbline.core.errors import UnauthorizedError

bearer_scheme = HTTPBearer(auto_error=False)
api_key_scheme = APIKeyHeader(name="X-API-Key", auto_error=False)


async def get_driver_session_id(
    settings: SettingsDep,
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> UUID:
    if authorization is None:
        raise UnauthorizedError("invalid_token", "The Authorization header has no Bearer token")
    return decode_token(settings, "access", authorization.credentials)


DriverSessionId = Annotated[UUID, Depends(get_driver_session_id)]


async def get_current_driver(session: SessionDep, driver_session_id: DriverSessionId) -> Driver:
    return await get_session_driver(session, driver_session_id)


async def get_current_tenant(
    session: SessionDep, api_key: Annotated[str | None, Depends(api_key_scheme)]
) -> Tenant:
    if api_key is None:
        raise UnauthorizedError("invalid_api_key", "The X-API-Key header is missing")
    return await authenticate_api_key(session, api_key)


CurrentDriver = Annotated[Driver, Depends(get_current_driver)]
CurrentTenant = Annotated[Tenant, Depends(get_current_tenant)]
