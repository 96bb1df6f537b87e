from fastapi import APIRouter, Request

from curbline.accounts import sessions
from curbline.accounts.schemas import LoginRequest, RefreshTokenRequest, SessionResponse
from curbline.core.dependencies import SessionDep, SettingsDep

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def sign_in(
    body: LoginRequest, request: Request, session: SessionDep, settings: SettingsDep
) -> SessionResponse:
    client_address = request.client.host if request.client else ""
    return await sessions.sign_in(session, settings, body, client_address)


@router.post("/refresh")
async def renew_session(
    body: RefreshTokenRequest, session: SessionDep, settings: SettingsDep
) -> SessionResponse:
    return await sessions.renew_session(session, settings, body.refresh_token)


@router.post("/logout", status_code=204)
async def sign_out(body: RefreshTokenRequest, session: SessionDep, settings: SettingsDep) -> None:
    await sessions.sign_out(session, settings, body.refresh_token)
