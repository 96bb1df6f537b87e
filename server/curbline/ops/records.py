"""Adds an op's record to the history of its order."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.errors import UnprocessableError
from curbline.media.models import MediaFile
from curbline.ops.schemas import ClockOp, NoteOp, OutcomeOp, PhotoOp, SignatureOp
from curbline.orders.history_models import ClockEvent, Note, Outcome, Photo, Signature

MAX_PHOTOS_PER_DRIVER_AND_ORDER = 10

RecordOp = NoteOp | PhotoOp | SignatureOp | ClockOp | OutcomeOp

RECORD_MODEL_BY_KIND = {
    "note": Note,
    "photo": Photo,
    "signature": Signature,
    "clock": ClockEvent,
    "outcome": Outcome,
}


async def add_record(session: AsyncSession, driver_id: UUID, op: RecordOp) -> None:
    if isinstance(op, PhotoOp | SignatureOp):
        await _check_uploader(session, driver_id, op.payload.remote_key)
    if isinstance(op, PhotoOp):
        await _check_photo_limit(session, driver_id, op.payload.order_id)

    columns = op.payload.model_dump(by_alias=False, exclude={"order_revision"})
    session.add(RECORD_MODEL_BY_KIND[op.kind](id=op.id, driver_id=driver_id, **columns))


async def _check_uploader(session: AsyncSession, driver_id: UUID, remote_key: str) -> None:
    media_file = await session.get(MediaFile, remote_key)
    if media_file is None or media_file.driver_id != driver_id:
        message = f"Driver {driver_id} has not uploaded remoteKey {remote_key!r}"
        raise UnprocessableError("media_not_found", message)


async def _check_photo_limit(session: AsyncSession, driver_id: UUID, order_id: UUID) -> None:
    """Count one driver's photos, because an offline device cannot see another driver's."""
    result = await session.execute(
        select(func.count()).where(Photo.order_id == order_id, Photo.driver_id == driver_id)
    )
    photo_count = result.scalar_one()
    if photo_count >= MAX_PHOTOS_PER_DRIVER_AND_ORDER:
        message = f"Order {order_id} already has {photo_count} photos from driver {driver_id}"
        raise UnprocessableError("too_many_photos", message)
