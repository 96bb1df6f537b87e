"""The records that drivers attach to an order."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from curbline.core.models import Base
from curbline.orders.enums import (
    ClockEventSource,
    ClockEventType,
    MessageChannel,
    MessageError,
    MessageStatus,
    OutcomeType,
    ReasonCode,
)


class HistoryRecord(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    """The id of the op that created the record."""
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True, sort_order=-1)
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.id"), sort_order=-1)
    insertion_index: Mapped[int] = mapped_column(BigInteger, Identity())
    """Sorts records as the server received them; device clocks can be wrong."""


class Note(HistoryRecord):
    __tablename__ = "notes"

    text: Mapped[str]
    created_at: Mapped[datetime]


class Photo(HistoryRecord):
    __tablename__ = "photos"

    remote_key: Mapped[str] = mapped_column(index=True)
    width: Mapped[int]
    height: Mapped[int]
    taken_at: Mapped[datetime]


class Signature(HistoryRecord):
    __tablename__ = "signatures"

    remote_key: Mapped[str] = mapped_column(index=True)
    signer_name: Mapped[str]
    captured_at: Mapped[datetime]


class ClockEvent(HistoryRecord):
    __tablename__ = "clock_events"

    type: Mapped[ClockEventType]
    at: Mapped[datetime]
    source: Mapped[ClockEventSource]
    clock_in_id: Mapped[UUID | None]
    """Not a foreign key: an Out is accepted even if the driver discarded its In."""


class Outcome(HistoryRecord):
    __tablename__ = "outcomes"

    type: Mapped[OutcomeType]
    reason_code: Mapped[ReasonCode | None]
    reason_text: Mapped[str | None]
    at: Mapped[datetime]


class CustomerMessage(HistoryRecord):
    """An email or text. The Queued rows are the worker's queue."""

    __tablename__ = "customer_messages"
    __table_args__ = (
        Index(None, "channel", "next_attempt_at", postgresql_where=text("status = 'Queued'")),
    )

    channel: Mapped[MessageChannel]
    status: Mapped[MessageStatus]
    error: Mapped[MessageError | None]
    tracking_token: Mapped[str]
    """The order's token at `received_at`. A different one later means it was reassigned."""
    requested_at: Mapped[datetime]
    received_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]
    """The retry time, or the lease's expiry while a worker is sending."""
