"""Temporary databases on the PostgreSQL server that DATABASE_URL names."""

import asyncio
import os
from contextlib import asynccontextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg
from alembic import command
from sqlalchemy import text

from curbline.core.models import Base
from curbline.core.settings import DatabaseSettings
from curbline.migrations.config import build_alembic_config

SERVER_URL = os.environ.get("DATABASE_URL") or "postgresql:///postgres"


def build_database_url(database_name):
    url = urlsplit(SERVER_URL)
    return f"{url.scheme}://{url.netloc}/{database_name}?{url.query}".removesuffix("?")


def get_database_name(database_url):
    return urlsplit(database_url).path.removeprefix("/")


async def execute_on_server(statement):
    connection = await asyncpg.connect(build_database_url("postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


@asynccontextmanager
async def create_temporary_database():
    database_name = f"curbline_test_{uuid4().hex}"
    await execute_on_server(f"CREATE DATABASE {database_name} TEMPLATE template0 ENCODING 'UTF8'")
    try:
        await execute_on_server(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
        yield build_database_url(database_name)
    finally:
        await execute_on_server(f"DROP DATABASE {database_name} WITH (FORCE)")


async def migrate_database(database_url):
    config = build_alembic_config(DatabaseSettings(database_url=database_url))
    # Alembic's env.py starts an event loop of its own.
    await asyncio.to_thread(command.upgrade, config, "head")


async def delete_all_rows(database):
    tables = reversed(Base.metadata.sorted_tables)
    statements = "".join(f"DELETE FROM {table.name};" for table in tables)
    async with database.begin() as session:
        await session.execute(text(f"DO $$ BEGIN {statements} END $$"))


@asynccontextmanager
async def simulate_outage(database_url):
    """Drop and refuse the connections to one temporary database, as a server restart would."""
    name = get_database_name(database_url)
    await execute_on_server(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
    try:
        await execute_on_server(
            f"SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            f"WHERE datname = '{name}' AND usename = current_user"
        )
        yield
    finally:
        await execute_on_server(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")
