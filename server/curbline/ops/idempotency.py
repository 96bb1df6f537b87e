from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.models import Driver
from curbline.core.errors import UnprocessableError
from curbline.ops.models import AppliedOp
from curbline.ops.schemas import Op


async def claim_op_id(session: AsyncSession, driver: Driver, op: Op) -> bool:
    """Record `op` as applied, or return False if it already is. A rollback releases the id.

    A concurrent request with the same id waits here until this transaction ends.
    """
    order_id = op.payload.order_id
    inserted_id = await session.scalar(
        insert(AppliedOp)
        .values(id=op.id, driver_id=driver.id, kind=op.kind, order_id=order_id)
        .on_conflict_do_nothing()
        .returning(AppliedOp.id)
    )
    if inserted_id is not None:
        return True

    applied = await session.get_one(AppliedOp, op.id)
    if (applied.driver_id, applied.kind, applied.order_id) != (driver.id, op.kind, order_id):
        # A success response would make the device drop an op that was never stored.
        message = f"id {op.id} belongs to an op with another driver, kind or orderId"
        raise UnprocessableError("op_id_conflict", message)
    return False
