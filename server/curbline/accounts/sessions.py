"""Creates, checks and revokes drivers' sessions."""

from datetime import UTC, datetime
from uuid import UUID, uuid4

from babel.numbers import get_currency_precision
from sqlalchemy import bindparam, delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from curbline.accounts.models import Driver, DriverSession
from curbline.accounts.passwords import verify_password
from curbline.accounts.schemas import LoginRequest, SessionResponse, TenantResponse, UserResponse
from curbline.accounts.shift_service import end_signed_out_shift
from curbline.accounts.sign_in_limit import (
    count_sign_in_attempt,
    get_counter_key,
    reset_sign_in_attempts,
)
from curbline.accounts.tokens import (
    ACCESS_TOKEN_LIFETIME,
    REFRESH_TOKEN_LIFETIME,
    decode_token,
    encode_token,
)
from curbline.core.contacts import get_dialable_phone
from curbline.core.errors import ForbiddenError, UnauthorizedError
from curbline.core.settings import Settings

# Built once: every request runs it, and building a statement costs as much as running it.
SESSION_DRIVER_QUERY = (
    select(Driver)
    .join(DriverSession)
    .where(DriverSession.id == bindparam("driver_session_id"), Driver.active)
    .options(joinedload(Driver.tenant, innerjoin=True))
)


async def sign_in(
    session: AsyncSession, settings: Settings, credentials: LoginRequest, client_address: str
) -> SessionResponse:
    counter_key = get_counter_key(credentials.username_or_email, client_address)
    await count_sign_in_attempt(session, counter_key)
    driver = await _find_driver_by_credentials(session, credentials)
    if driver is None:
        raise UnauthorizedError("invalid_credentials", "usernameOrEmail or password is incorrect")
    if not driver.active:
        raise ForbiddenError("account_inactive", f"The account {driver.username!r} is inactive")

    await reset_sign_in_attempts(session, counter_key)
    now = datetime.now(UTC)
    driver_session = DriverSession(
        id=uuid4(), driver_id=driver.id, expires_at=now + REFRESH_TOKEN_LIFETIME
    )
    session.add(driver_session)
    return _build_session_response(settings, driver, driver_session.id, now)


async def renew_session(
    session: AsyncSession, settings: Settings, refresh_token: str
) -> SessionResponse:
    """`refresh_token` stays valid, so that a lost response does not sign the driver out."""
    driver_session_id = decode_token(settings, "refresh", refresh_token)
    driver = await get_session_driver(session, driver_session_id)
    now = datetime.now(UTC)
    await session.execute(
        update(DriverSession)
        .where(DriverSession.id == driver_session_id)
        .values(expires_at=now + REFRESH_TOKEN_LIFETIME)
    )
    return _build_session_response(settings, driver, driver_session_id, now)


async def sign_out(session: AsyncSession, settings: Settings, refresh_token: str) -> None:
    driver_id = await session.scalar(
        delete(DriverSession)
        .where(DriverSession.id == decode_token(settings, "refresh", refresh_token))
        .returning(DriverSession.driver_id)
    )
    # A repeated request must not end the shift of the driver's next session.
    if driver_id is not None:
        await end_signed_out_shift(session, await session.get_one(Driver, driver_id))


async def revoke_all_sessions(session: AsyncSession, driver: Driver) -> None:
    await session.execute(delete(DriverSession).where(DriverSession.driver_id == driver.id))
    await end_signed_out_shift(session, driver)


async def delete_expired_sessions(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(DriverSession).where(DriverSession.expires_at <= now))


async def get_session_driver(session: AsyncSession, driver_session_id: UUID) -> Driver:
    """Return the session's driver, with `tenant` loaded."""
    driver = await session.scalar(SESSION_DRIVER_QUERY, {"driver_session_id": driver_session_id})
    if driver is None:
        raise UnauthorizedError("invalid_token", "The token's session has been revoked")
    return driver


async def _find_driver_by_credentials(
    session: AsyncSession, credentials: LoginRequest
) -> Driver | None:
    account_name = credentials.username_or_email
    has_account_name = or_(Driver.username == account_name, Driver.email == account_name)
    password_hash = await session.scalar(select(Driver.password_hash).where(has_account_name))
    # Keeps the attempt count if the sign-in fails, and frees the connection while bcrypt runs.
    await session.commit()
    if not await verify_password(credentials.password, password_hash):
        return None
    # The row lock makes a concurrent password change or deactivation revoke the new session too.
    return await session.scalar(
        select(Driver)
        .where(has_account_name, Driver.password_hash == password_hash)
        .options(joinedload(Driver.tenant, innerjoin=True))
        .with_for_update(read=True, of=Driver)
    )


def _build_session_response(
    settings: Settings, driver: Driver, driver_session_id: UUID, issued_at: datetime
) -> SessionResponse:
    tenant = driver.tenant
    access_expires_at = issued_at + ACCESS_TOKEN_LIFETIME
    refresh_expires_at = issued_at + REFRESH_TOKEN_LIFETIME
    return SessionResponse(
        access_token=encode_token(settings, "access", driver_session_id, access_expires_at),
        refresh_token=encode_token(settings, "refresh", driver_session_id, refresh_expires_at),
        expires_at=access_expires_at,
        user=UserResponse(
            id=driver.id,
            tenant_id=tenant.id,
            username=driver.username,
            email=driver.email,
            display_name=driver.display_name,
            role="driver",
            company_phone_label=tenant.phone,
        ),
        tenant=TenantResponse(
            id=tenant.id,
            name=tenant.name,
            currency=tenant.currency,
            currency_fraction_digits=get_currency_precision(tenant.currency),
            dialable_phone=get_dialable_phone(tenant.phone),
            can_send_email=settings.smtp_url is not None,
            can_send_sms=settings.sms_gateway_url is not None,
        ),
    )
