"""Creates and updates drivers' accounts."""

from uuid import UUID, uuid4

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.driver_schemas import DriverRequest, PasswordChange
from curbline.accounts.models import Driver
from curbline.accounts.passwords import hash_password, verify_password
from curbline.accounts.sessions import revoke_all_sessions
from curbline.accounts.tenants import get_tenant
from curbline.core.errors import ConflictError, NotFoundError, UnprocessableError

ACCOUNT_NAMES_ADVISORY_LOCK_KEY = 1


async def get_tenant_driver(session: AsyncSession, tenant_id: UUID, driver_id: UUID) -> Driver:
    driver = await session.get(Driver, driver_id)
    if driver is None or driver.tenant_id != tenant_id:
        raise NotFoundError("driver_not_found", f"Driver {driver_id} was not found")
    return driver


async def list_tenant_drivers(session: AsyncSession, tenant_id: UUID) -> list[Driver]:
    query = select(Driver).where(Driver.tenant_id == tenant_id).order_by(Driver.username)
    return list(await session.scalars(query))


async def create_driver(session: AsyncSession, tenant_id: UUID, request: DriverRequest) -> Driver:
    """Like `upsert_driver`, but refuse to overwrite an existing account."""
    tenant = await get_tenant(session, tenant_id)
    await _check_name_available(session, "username", request.username, owner=None)
    return await upsert_driver(session, tenant.id, request)


async def upsert_driver(session: AsyncSession, tenant_id: UUID, request: DriverRequest) -> Driver:
    is_same_driver = (Driver.tenant_id == tenant_id) & (Driver.username == request.username)
    password_hash = request.password_hash
    if request.password:
        current_hash = await session.scalar(select(Driver.password_hash).where(is_same_driver))
        # Frees the connection while bcrypt runs.
        await session.commit()
        password_hash = await _reuse_or_create_hash(request.password, current_hash)

    # No unique index can keep one driver's username from equaling another's email.
    await session.execute(select(func.pg_advisory_xact_lock(ACCOUNT_NAMES_ADVISORY_LOCK_KEY)))
    driver = await session.scalar(select(Driver).where(is_same_driver))
    await _check_name_available(session, "username", request.username, owner=driver)
    await _check_name_available(session, "email", request.email, owner=driver)
    if driver is None:
        return _insert_driver(session, tenant_id, request, password_hash)

    driver.email = request.email
    driver.display_name = request.display_name
    await _update_access(session, driver, password_hash=password_hash, active=request.active)
    return driver


async def set_driver_password(session: AsyncSession, change: PasswordChange) -> None:
    driver = await _get_driver_by_username(session, change.username)
    await _update_access(session, driver, password_hash=await hash_password(change.password))


async def deactivate_driver(session: AsyncSession, username: str) -> None:
    await _update_access(session, await _get_driver_by_username(session, username), active=False)


async def _get_driver_by_username(session: AsyncSession, username: str) -> Driver:
    driver = await session.scalar(select(Driver).where(Driver.username == username))
    if driver is None:
        raise NotFoundError("driver_not_found", f"No driver has the username {username!r}")
    return driver


async def _reuse_or_create_hash(password: str, current_hash: str | None) -> str:
    """Keep `current_hash` for an unchanged password, because a new hash signs the driver out."""
    if current_hash and await verify_password(password, current_hash):
        return current_hash
    return await hash_password(password)


async def _check_name_available(
    session: AsyncSession, field_name: str, account_name: str, *, owner: Driver | None
) -> None:
    driver = await session.scalar(
        select(Driver).where(or_(Driver.username == account_name, Driver.email == account_name))
    )
    if driver not in (None, owner):
        message = f"{field_name} {account_name!r} belongs to another account"
        raise ConflictError("account_conflict", message)


def _insert_driver(
    session: AsyncSession, tenant_id: UUID, request: DriverRequest, password_hash: str | None
) -> Driver:
    if password_hash is None:
        message = f"password or passwordHash is required for the new driver {request.username!r}"
        raise UnprocessableError("validation_error", message)
    driver = Driver(
        id=uuid4(),
        tenant_id=tenant_id,
        username=request.username,
        email=request.email,
        display_name=request.display_name,
        password_hash=password_hash,
        active=request.active is not False,
    )
    session.add(driver)
    return driver


async def _update_access(
    session: AsyncSession,
    driver: Driver,
    *,
    password_hash: str | None = None,
    active: bool | None = None,
) -> None:
    """Set the values that are not None. A new password or a deactivation signs the driver out."""
    is_password_changed = password_hash not in (None, driver.password_hash)
    is_deactivated = driver.active and active is False
    if password_hash is not None:
        driver.password_hash = password_hash
    if active is not None:
        driver.active = active
    if is_password_changed or is_deactivated:
        await revoke_all_sessions(session, driver)
