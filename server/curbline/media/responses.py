"""The response of both download routes."""

import asyncio
from pathlib import Path
from typing import Any

from fastapi import Response
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.media.models import MediaFile
from curbline.media.storage import read_media

IMAGE_HEADERS = {"X-Content-Type-Options": "nosniff"}
OPENAPI_IMAGE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"description": "The image as uploaded", "content": {"image/jpeg": {}, "image/png": {}}}
}


async def build_image_response(
    session: AsyncSession, media_directory: Path, media_file: MediaFile
) -> Response:
    # Frees the connection while the file is read.
    await session.commit()
    content = await asyncio.to_thread(read_media, media_directory, media_file.remote_key)
    return Response(content, media_type=media_file.content_type, headers=IMAGE_HEADERS)
