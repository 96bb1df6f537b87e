"""Builds the order representation that the driver and dispatch APIs share."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.models import Tenant
from curbline.orders.history import OrderHistory, get_order_histories, get_time_on_site_seconds
from curbline.orders.models import Order
from curbline.orders.schemas import OrderResponse
from curbline.orders.sms import build_sms_text, get_sms_available_at


async def build_order_responses(
    session: AsyncSession, orders: Sequence[Order], tenant: Tenant, public_url: str
) -> list[OrderResponse]:
    histories = await get_order_histories(session, [order.id for order in orders])
    return [_build_response(order, histories[order.id], tenant, public_url) for order in orders]


def _build_response(
    order: Order, history: OrderHistory, tenant: Tenant, public_url: str
) -> OrderResponse:
    return OrderResponse.model_validate(
        {
            **vars(order),
            **vars(history),
            "time_on_site_seconds": get_time_on_site_seconds(history.clock_events),
            "sms_available_at": get_sms_available_at(history.messages),
            "sms_preview": build_sms_text(order, tenant, public_url),
        },
        by_alias=False,
        by_name=True,
    )
