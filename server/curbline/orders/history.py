"""Loads orders' history records, and derives time on site from them."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.orders.enums import ClockEventType
from curbline.orders.history_models import (
    ClockEvent,
    CustomerMessage,
    HistoryRecord,
    Note,
    Outcome,
    Photo,
    Signature,
)

RecordT = TypeVar("RecordT", bound=HistoryRecord)

RECORD_QUERIES: dict[type[HistoryRecord], Select[Any]] = {
    model: select(model)
    .where(model.order_id == any_(bindparam("order_ids")))
    .order_by(model.insertion_index)
    for model in (Note, Photo, Signature, ClockEvent, Outcome, CustomerMessage)
}
HAS_RECORDS_QUERY = select(*(query.exists() for query in RECORD_QUERIES.values()))


@dataclass
class OrderHistory:
    """Each list is in the order that the server received its records."""

    notes: list[Note]
    photos: list[Photo]
    signatures: list[Signature]
    clock_events: list[ClockEvent]
    outcomes: list[Outcome]
    messages: list[CustomerMessage]


async def get_order_history(session: AsyncSession, order_id: UUID) -> OrderHistory:
    histories = await get_order_histories(session, [order_id])
    return histories[order_id]


async def get_order_histories(
    session: AsyncSession, order_ids: Sequence[UUID]
) -> dict[UUID, OrderHistory]:
    if not order_ids:
        return {}
    # Open orders have few kinds of record, so this query usually saves several others.
    result = await session.execute(HAS_RECORDS_QUERY, {"order_ids": order_ids})
    has_records = dict(zip(RECORD_QUERIES, result.one(), strict=True))

    async def load_records(model: type[RecordT]) -> defaultdict[UUID, list[RecordT]]:
        if not has_records[model]:
            return defaultdict(list)
        return await get_records_by_order(session, model, order_ids)

    notes = await load_records(Note)
    photos = await load_records(Photo)
    signatures = await load_records(Signature)
    clock_events = await load_records(ClockEvent)
    outcomes = await load_records(Outcome)
    messages = await load_records(CustomerMessage)
    return {
        order_id: OrderHistory(
            notes=notes[order_id],
            photos=photos[order_id],
            signatures=signatures[order_id],
            clock_events=clock_events[order_id],
            outcomes=outcomes[order_id],
            messages=messages[order_id],
        )
        for order_id in order_ids
    }


async def get_records_by_order(
    session: AsyncSession, model: type[RecordT], order_ids: Sequence[UUID]
) -> defaultdict[UUID, list[RecordT]]:
    records = await session.scalars(RECORD_QUERIES[model], {"order_ids": order_ids})
    records_by_order = defaultdict(list)
    for record in records:
        records_by_order[record.order_id].append(record)
    return records_by_order


def get_time_on_site_seconds(clock_events: Sequence[ClockEvent]) -> int:
    """Sum the time from each In to its earliest Out. A pair is never negative."""
    clock_ins = [event for event in clock_events if event.type is ClockEventType.IN]
    clock_outs = [event for event in clock_events if event.type is ClockEventType.OUT]
    time_on_site = timedelta()
    for clock_in in clock_ins:
        out_times = [event.at for event in clock_outs if event.clock_in_id == clock_in.id]
        if out_times:
            time_on_site += max(min(out_times) - clock_in.at, timedelta())
    return int(time_on_site.total_seconds())
