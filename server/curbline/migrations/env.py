"""Alembic runs this module for each of its commands."""

import asyncio
from contextlib import aclosing

from alembic import context
from sqlalchemy.orm import Session

import curbline.app  # noqa: F401 (registers every model with Base.metadata)
from curbline.core.database import Database
from curbline.core.models import Base
from curbline.core.settings import DatabaseSettings


def run_migrations(session: Session) -> None:
    context.configure(connection=session.connection(), target_metadata=Base.metadata)
    context.run_migrations()


async def connect_and_run_migrations() -> None:
    settings = context.config.attributes.get("settings") or DatabaseSettings()
    async with aclosing(Database(settings.database_url)) as database, database.begin() as session:
        await session.run_sync(run_migrations)


asyncio.run(connect_and_run_migrations())
