from fastapi import APIRouter, Response

from curbline.accounts.dependencies import CurrentTenant
from curbline.core.dependencies import SessionDep, SettingsDep
from curbline.core.schemas import ShortText
from curbline.media.responses import OPENAPI_IMAGE_RESPONSES, build_image_response
from curbline.media.service import get_tenant_media

router = APIRouter(prefix="/dispatch", tags=["dispatch"])


@router.get("/media/{remote_key}", response_class=Response, responses=OPENAPI_IMAGE_RESPONSES)
async def download_media(
    remote_key: ShortText, tenant: CurrentTenant, session: SessionDep, settings: SettingsDep
) -> Response:
    media_file = await get_tenant_media(session, tenant.id, remote_key)
    return await build_image_response(session, settings.media_directory, media_file)
