"""Everything that the tracking page may show. It has no field for prices or customer data."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum, auto

from curbline.orders.enums import MessageChannel, MessageStatus, OrderStatus
from curbline.orders.history_models import CustomerMessage
from curbline.orders.models import Order
from curbline.tracking.live_view import LiveView

ON_THE_WAY_DURATION = timedelta(hours=12)


class Stage(StrEnum):
    UNSCHEDULED = auto()
    READY = auto()
    ON_TRUCK = auto()
    ON_THE_WAY = auto()
    DELIVERED = auto()
    UNDELIVERABLE = auto()


@dataclass(frozen=True)
class TrackingPage:
    company_name: str
    company_phone: str
    company_dialable_phone: str | None
    order_number: str
    stage: Stage
    finished_at: str | None
    live: LiveView | None

    @property
    def is_finished(self) -> bool:
        return self.stage in (Stage.DELIVERED, Stage.UNDELIVERABLE)


def get_stage(order: Order, messages: Iterable[CustomerMessage], now: datetime) -> Stage:
    if order.status is OrderStatus.COMPLETE:
        return Stage.DELIVERED
    if order.status is OrderStatus.UNDELIVERABLE:
        return Stage.UNDELIVERABLE
    if order.assigned_driver_id is None:
        return Stage.UNSCHEDULED
    if any(_is_current_sms(message, order, now) for message in messages):
        return Stage.ON_THE_WAY
    return Stage.ON_TRUCK if order.status is OrderStatus.ON_TRUCK else Stage.READY


def _is_current_sms(message: CustomerMessage, order: Order, now: datetime) -> bool:
    return (
        message.channel is MessageChannel.SMS
        # Queued counts, because the customer can open the link before the worker records Sent.
        and message.status is not MessageStatus.FAILED
        and message.driver_id == order.assigned_driver_id
        and now - message.received_at < ON_THE_WAY_DURATION
    )
