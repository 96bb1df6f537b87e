"""The connection pool and transactions."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

import asyncpg
from pydantic_core import from_json
from sqlalchemy import event, exc
from sqlalchemy.engine import AdaptedConnection
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine

from curbline.core.errors import DatabaseUnavailableError, SchemaOutdatedError

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 5
LOCK_TIMEOUT_MILLISECONDS = 5000
# Connection failure, deadlock, insufficient resources, lock timeout, server shutdown.
TRANSIENT_SQLSTATE_PREFIXES = ("08", "40", "53", "55P03", "57")
UNDEFINED_TABLE_OR_COLUMN_SQLSTATES = ("42P01", "42703")
CONNECT_ERRORS = (OSError, ValueError, asyncpg.PostgresError, asyncpg.InterfaceError)


async def open_connection(database_url: str) -> asyncpg.Connection:
    """Let asyncpg parse `database_url`: SQLAlchemy's parser rejects libpq's `sslmode`."""
    try:
        return await asyncpg.connect(
            database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            server_settings={"lock_timeout": str(LOCK_TIMEOUT_MILLISECONDS)},
        )
    except CONNECT_ERRORS as error:
        raise DatabaseUnavailableError from error


class Database:
    def __init__(self, database_url: str) -> None:
        self.engine = create_async_engine(
            "postgresql+asyncpg://",
            async_creator=partial(open_connection, database_url),
            pool_size=POOL_SIZE,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SECONDS,
            hide_parameters=True,
            json_deserializer=from_json,
        )
        self._snapshot_engine = self.engine.execution_options(isolation_level="REPEATABLE READ")
        event.listen(self.engine.sync_engine, "checkout", _discard_closed_connection)

    @asynccontextmanager
    async def begin(self, *, snapshot: bool = False) -> AsyncIterator[AsyncSession]:
        """Yield a session, and commit it unless the block raises.

        With `snapshot`, every query sees the database as it was at the first one.
        """
        engine = self._snapshot_engine if snapshot else self.engine
        try:
            async with AsyncSession(engine, expire_on_commit=False) as session:
                yield session
                await session.commit()
        except exc.TimeoutError as error:
            raise DatabaseUnavailableError from error
        except exc.DBAPIError as error:
            sqlstate = getattr(error.orig, "sqlstate", None) or ""
            if error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_PREFIXES):
                raise DatabaseUnavailableError from error
            if sqlstate in UNDEFINED_TABLE_OR_COLUMN_SQLSTATES:
                raise SchemaOutdatedError from error
            raise

    async def aclose(self) -> None:
        await self.engine.dispose()


def _discard_closed_connection(connection: AdaptedConnection, *_: object) -> None:
    """Replace connections after a database restart, without `pool_pre_ping`'s round trips."""
    if connection.driver_connection.is_closed():
        raise exc.DisconnectionError
