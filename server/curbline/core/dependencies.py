from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from curbline.core.database import Database
from curbline.core.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    database: Database = request.app.state.database
    async with database.begin(snapshot=request.method == "GET") as session:
        yield session


SettingsDep = Annotated[Settings, Depends(get_settings)]
# With the default scope, the commit would run after the response had been sent.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]
