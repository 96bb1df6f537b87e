"""Loads the tracking page of an order."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.models import Driver, Tenant
from curbline.core.contacts import get_dialable_phone
from curbline.locations.service import get_last_locations
from curbline.messages.formatting import format_local_time
from curbline.orders.enums import ClockEventType
from curbline.orders.history import get_records_by_order
from curbline.orders.history_models import ClockEvent, CustomerMessage, Outcome
from curbline.orders.models import Address, Order, OrderAssignment
from curbline.orders.service import FINISHED_ORDER_VISIBILITY, ROUTE_SORT_COLUMNS, is_readable_by
from curbline.tracking.geo import Coordinates
from curbline.tracking.live_view import Stop, Truck, build_live_view
from curbline.tracking.page import Stage, TrackingPage, get_stage


async def find_tracking_page(session: AsyncSession, tracking_token: str) -> TrackingPage | None:
    # PostgreSQL raises on a parameter that holds NUL.
    if not tracking_token.isprintable():
        return None
    order = await session.scalar(select(Order).where(Order.tracking_token == tracking_token))
    if order is None:
        return None

    now = datetime.now(UTC)
    tenant = await session.get_one(Tenant, order.tenant_id)
    messages_by_order = await get_records_by_order(session, CustomerMessage, [order.id])
    stage = get_stage(order, messages_by_order[order.id], now)
    truck = await _find_truck(session, order) if stage is Stage.ON_THE_WAY else None
    destination = _get_coordinates(order.address)
    return TrackingPage(
        company_name=tenant.name,
        company_phone=tenant.phone,
        company_dialable_phone=get_dialable_phone(tenant.phone),
        order_number=order.order_number,
        stage=stage,
        finished_at=await _format_finish_time(session, order, tenant.time_zone),
        live=build_live_view(truck, destination, tenant.time_zone, now) if truck else None,
    )


async def _format_finish_time(session: AsyncSession, order: Order, time_zone: str) -> str | None:
    """Use the outcome's time: `order.finished_at` is late if the driver was offline."""
    if not order.is_finished:
        return None
    outcomes_by_order = await get_records_by_order(session, Outcome, [order.id])
    return format_local_time(outcomes_by_order[order.id][-1].at, time_zone)


async def _find_truck(session: AsyncSession, order: Order) -> Truck | None:
    """Return None unless the assigned driver is sharing and has sent a ping."""
    driver = await session.get_one(Driver, order.assigned_driver_id)
    ping = (await get_last_locations(session, [driver.id])).get(driver.id)
    if ping is None:
        return None

    stops = await _get_stops_by_order(session, driver.id)
    open_order_ids = [order_id for order_id, stop in stops.items() if stop.closed_at is None]
    return Truck(
        driver_name=driver.display_name,
        coordinates=Coordinates(ping.lat, ping.lng),
        pinged_at=ping.at,
        preceding_stop_count=open_order_ids.index(order.id),
        other_stops=[stop for order_id, stop in stops.items() if order_id != order.id],
    )


async def _get_stops_by_order(session: AsyncSession, driver_id: UUID) -> dict[UUID, Stop]:
    """Return the driver's open orders in route sequence, and those that recently left it."""
    last_clock_type = (
        select(ClockEvent.type)
        .where(ClockEvent.order_id == Order.id, ClockEvent.driver_id == driver_id)
        .order_by(ClockEvent.insertion_index.desc())
        .limit(1)
        .scalar_subquery()
    )
    assigned_rows = await session.execute(
        select(Order.id, Order.address, Order.finished_at, last_clock_type)
        .where(is_readable_by(driver_id))
        .order_by(*ROUTE_SORT_COLUMNS)
    )
    formerly_assigned_rows = await session.execute(
        select(Order.id, Order.address, OrderAssignment.ended_at, last_clock_type)
        .join(OrderAssignment)
        .where(
            OrderAssignment.driver_id == driver_id,
            OrderAssignment.ended_at > datetime.now(UTC) - FINISHED_ORDER_VISIBILITY,
        )
    )
    return {
        order_id: Stop(_get_coordinates(address), clock_type is ClockEventType.IN, closed_at)
        for order_id, address, closed_at, clock_type in [*assigned_rows, *formerly_assigned_rows]
    }


def _get_coordinates(address: Address) -> Coordinates | None:
    lat, lng = address["lat"], address["lng"]
    return None if lat is None or lng is None else Coordinates(lat, lng)
