import secrets
from datetime import datetime
from typing import TypedDict
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from curbline.core.models import Base
from curbline.orders.enums import OrderStatus

TRACKING_TOKEN_BYTES = 16


def generate_tracking_token() -> str:
    # Hexadecimal, because messaging apps leave a trailing "-" or "_" out of a link.
    return secrets.token_hex(TRACKING_TOKEN_BYTES)


class Address(TypedDict):
    line1: str
    line2: str | None
    city: str | None
    region: str | None
    postal_code: str | None
    country: str | None
    lat: float | None
    lng: float | None


class LineItem(TypedDict):
    sku: str | None
    name: str
    qty: float
    unit_price_cents: int
    line_total_cents: int


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("tenant_id", "external_id"),
        Index(None, "tenant_id", "revision"),
        # Finds a driver's open and recently finished orders without reading the older ones.
        Index(None, "assigned_driver_id", "finished_at"),
        CheckConstraint(
            "(status IN ('Complete', 'Undeliverable')) = (finished_at IS NOT NULL)",
            name="finished_at_matches_status",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    tenant_id: Mapped[UUID] = mapped_column(ForeignKey("tenants.id"))
    external_id: Mapped[str]
    order_number: Mapped[str]

    customer_name: Mapped[str]
    customer_phone: Mapped[str | None]
    dialable_phone: Mapped[str | None]
    customer_email: Mapped[str | None]
    address: Mapped[Address] = mapped_column(JSONB)
    line_items: Mapped[list[LineItem]] = mapped_column(JSONB)
    subtotal: Mapped[int] = mapped_column(BigInteger)
    tax: Mapped[int] = mapped_column(BigInteger)
    total: Mapped[int] = mapped_column(BigInteger)
    dispatch_notes: Mapped[str | None]

    status: Mapped[OrderStatus]
    assigned_driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("drivers.id"))
    last_driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("drivers.id"))
    """The latest `assigned_driver_id`, kept while the order is unassigned."""
    sequence: Mapped[int] = mapped_column(default=0)
    assigned_at: Mapped[datetime | None]
    """When dispatch last changed the order's driver or `sequence`."""
    tracking_token: Mapped[str] = mapped_column(unique=True, default=generate_tracking_token)
    finished_at: Mapped[datetime | None]
    """When the server received the Complete or Undeliverable outcome."""

    revision: Mapped[int] = mapped_column(BigInteger)
    reopened_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    """The revision that the latest reopen gave the order, or 0."""
    reopened_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]

    @property
    def is_open(self) -> bool:
        return self.status in (OrderStatus.READY, OrderStatus.ON_TRUCK)

    @property
    def is_finished(self) -> bool:
        """A Removed order is neither open nor finished."""
        return self.status in (OrderStatus.COMPLETE, OrderStatus.UNDELIVERABLE)


class OrderAssignment(Base):
    """Records that an order is, or once was, assigned to a driver."""

    __tablename__ = "order_assignments"
    __table_args__ = (Index(None, "driver_id", "ended_at"),)

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.id"), primary_key=True)
    ended_at: Mapped[datetime | None]
    """When the order last left the driver. None while it is assigned to them."""
