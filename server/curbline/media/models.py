from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from curbline.core.models import Base


class MediaFile(Base):
    __tablename__ = "media_files"

    remote_key: Mapped[str] = mapped_column(primary_key=True)
    tenant_id: Mapped[UUID] = mapped_column(ForeignKey("tenants.id"))
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.id"))
    content_type: Mapped[str]
    created_at: Mapped[datetime]
