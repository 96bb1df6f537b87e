from fastapi import APIRouter

from curbline.accounts.dependencies import CurrentDriver
from curbline.core.dependencies import SessionDep
from curbline.locations.ingestion import record_pings
from curbline.locations.schemas import LocationRequest

router = APIRouter(tags=["locations"])


@router.post("/location", status_code=204)
async def upload_pings(body: LocationRequest, driver: CurrentDriver, session: SessionDep) -> None:
    """Store the batch's valid pings. A repeated ping is stored once."""
    await record_pings(session, driver, body.pings)
