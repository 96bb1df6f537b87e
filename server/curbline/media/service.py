"""Stores photos and signatures, and decides who may read them."""

import asyncio
import hashlib
from datetime import UTC, datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.models import Driver
from curbline.core.errors import NotFoundError
from curbline.media.images import validate_image
from curbline.media.models import MediaFile
from curbline.media.storage import write_media
from curbline.orders.history_models import Photo, Signature
from curbline.orders.models import Order
from curbline.orders.service import is_readable_by


async def store_image(
    session: AsyncSession, media_directory: Path, driver: Driver, content: bytes
) -> str:
    """Return the remoteKey, which is the same whenever `driver` uploads the same `content`."""
    # Frees the connection while the image is decoded and written.
    await session.commit()
    content_type = await validate_image(content)
    remote_key = hashlib.sha256(driver.id.bytes + content).hexdigest()
    # The file comes first, so that a crash cannot leave a row without its file.
    await asyncio.to_thread(write_media, media_directory, remote_key, content)
    await session.execute(
        insert(MediaFile)
        .values(
            remote_key=remote_key,
            tenant_id=driver.tenant_id,
            driver_id=driver.id,
            content_type=content_type,
            created_at=datetime.now(UTC),
        )
        .on_conflict_do_nothing()
    )
    return remote_key


async def get_tenant_media(session: AsyncSession, tenant_id: UUID, remote_key: str) -> MediaFile:
    return await _get_media(session, remote_key, MediaFile.tenant_id == tenant_id)


async def get_driver_media(session: AsyncSession, driver_id: UUID, remote_key: str) -> MediaFile:
    """Return a file that the driver uploaded, or one attached to an order that they may read."""
    is_accessible = or_(
        MediaFile.driver_id == driver_id,
        _is_on_readable_order(Photo, driver_id, remote_key),
        _is_on_readable_order(Signature, driver_id, remote_key),
    )
    return await _get_media(session, remote_key, is_accessible)


def _is_on_readable_order(
    model: type[Photo | Signature], driver_id: UUID, remote_key: str
) -> ColumnElement[bool]:
    return exists().where(
        model.remote_key == remote_key, model.order_id == Order.id, is_readable_by(driver_id)
    )


async def _get_media(
    session: AsyncSession, remote_key: str, is_accessible: ColumnElement[bool]
) -> MediaFile:
    media_file = await session.scalar(
        select(MediaFile).where(MediaFile.remote_key == remote_key, is_accessible)
    )
    if media_file is None:
        raise NotFoundError("media_not_found", f"remoteKey {remote_key!r} was not found")
    return media_file
