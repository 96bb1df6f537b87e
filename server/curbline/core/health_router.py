from fastapi import APIRouter
from sqlalchemy import select

from curbline.core.dependencies import SessionDep

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
@router.head("/health", status_code=204, include_in_schema=False)
async def check_health(session: SessionDep) -> None:
    await session.execute(select(1))
