from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from curbline.core.models import Base


class AppliedOp(Base):
    __tablename__ = "applied_ops"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.id"))
    kind: Mapped[str]
    order_id: Mapped[UUID]
    """Not a foreign key: the row is inserted before the order is looked up."""
