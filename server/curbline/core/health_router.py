from fastapi import APIRouter
from sqlalchemy import text

from curbline.core.dependencies import SessionDep

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
@router.head("/health", status_code=204, include_in_schema=False)
async def check_health(session: SessionDep) -> None:
    """Succeed if the database is reachable and has been migrated."""
    await session.execute(text("SELECT 1 FROM alembic_version"))
