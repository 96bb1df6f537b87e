from fastapi import APIRouter, Response, UploadFile
from starlette.formparsers import MultiPartParser

from curbline.accounts.dependencies import CurrentDriver
from curbline.core.body_limit import LARGE_BODY_LIMIT_BYTES
from curbline.core.dependencies import SessionDep, SettingsDep
from curbline.core.schemas import ShortText
from curbline.media.responses import OPENAPI_IMAGE_RESPONSES, build_image_response
from curbline.media.schemas import MediaResponse
from curbline.media.service import get_driver_media, store_image

# Keeps uploads in memory. FastAPI reports a failed write to a temporary file as a malformed
# body, so a full disk would reject the photo instead of making the device retry.
MultiPartParser.spool_max_size = LARGE_BODY_LIMIT_BYTES

router = APIRouter(tags=["media"])


@router.post("/media")
async def upload_media(
    file: UploadFile, driver: CurrentDriver, session: SessionDep, settings: SettingsDep
) -> MediaResponse:
    """Store a JPEG or PNG for a later photo or signature op."""
    remote_key = await store_image(session, settings.media_directory, driver, await file.read())
    return MediaResponse(remote_key=remote_key)


@router.get("/media/{remote_key}", response_class=Response, responses=OPENAPI_IMAGE_RESPONSES)
async def download_media(
    remote_key: ShortText, driver: CurrentDriver, session: SessionDep, settings: SettingsDep
) -> Response:
    media_file = await get_driver_media(session, driver.id, remote_key)
    return await build_image_response(session, settings.media_directory, media_file)
