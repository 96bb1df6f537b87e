from typing import Annotated

from fastapi import APIRouter, Body

from curbline.accounts.dependencies import CurrentDriver
from curbline.core.dependencies import SessionDep, SettingsDep
from curbline.core.schemas import RevisionResponse
from curbline.ops.schemas import Op
from curbline.ops.service import apply_op

router = APIRouter(tags=["ops"])


@router.post("/ops")
async def submit_op(
    op: Annotated[Op, Body(discriminator="kind")],
    driver: CurrentDriver,
    session: SessionDep,
    settings: SettingsDep,
) -> RevisionResponse:
    """Apply one queued change. Repeating an applied op succeeds and changes nothing."""
    return RevisionResponse(revision=await apply_op(session, settings, driver, op))
