from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from curbline.core.models import Base


class LocationPing(Base):
    __tablename__ = "location_pings"

    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.id"), primary_key=True)
    at: Mapped[datetime] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float | None]
    received_at: Mapped[datetime] = mapped_column(index=True)


class LastLocation(Base):
    __tablename__ = "last_locations"

    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.id"), primary_key=True)
    at: Mapped[datetime]
    """The earlier of the ping's `at` and its receipt time."""
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float | None]
