import asyncio
from contextlib import aclosing

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from curbline.core.database import Database
from curbline.core.models import Base
from curbline.core.settings import DatabaseSettings
from curbline.migrations.config import build_alembic_config
from tests.support.databases import create_temporary_database, migrate_database


def get_schema_differences(session):
    return compare_metadata(MigrationContext.configure(session.connection()), Base.metadata)


def get_table_names(session):
    return inspect(session.connection()).get_table_names()


async def test_migrations_match_the_models(database):
    async with database.begin() as session:
        assert await session.run_sync(get_schema_differences) == []


async def test_downgrade_drops_every_table():
    async with create_temporary_database() as url, aclosing(Database(url)) as database:
        await migrate_database(url)

        config = build_alembic_config(DatabaseSettings(database_url=url))
        await asyncio.to_thread(command.downgrade, config, "base")

        async with database.begin() as session:
            assert await session.run_sync(get_table_names) == ["alembic_version"]
