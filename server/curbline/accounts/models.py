from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from curbline.core.models import Base


class Tenant(Base):
    __tablename__ = "tenants"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    phone: Mapped[str]
    email: Mapped[str]
    time_zone: Mapped[str]
    currency: Mapped[str]
    api_key_hash: Mapped[str] = mapped_column(unique=True)
    revision: Mapped[int] = mapped_column(BigInteger, default=0)


class Driver(Base):
    """`username` and `email` are stored in lowercase."""

    __tablename__ = "drivers"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    tenant_id: Mapped[UUID] = mapped_column(ForeignKey("tenants.id"), index=True)
    username: Mapped[str] = mapped_column(unique=True)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    password_hash: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)

    tenant: Mapped[Tenant] = relationship(lazy="raise")


class DriverSession(Base):
    """One sign-in. Deleting the row revokes every token that names it."""

    __tablename__ = "driver_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.id"), index=True)
    expires_at: Mapped[datetime]


class SignInAttemptCounter(Base):
    __tablename__ = "sign_in_attempt_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class DriverShift(Base):
    """A driver with no row is off the clock."""

    __tablename__ = "driver_shifts"

    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.id"), primary_key=True)
    on_clock: Mapped[bool]
    sharing: Mapped[bool]
    changed_at: Mapped[datetime]
    driver_session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("driver_sessions.id", ondelete="SET NULL")
    )
    """The session that made the latest change. None once that session has ended."""
