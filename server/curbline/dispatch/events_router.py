from functools import partial

from fastapi import APIRouter, WebSocket
from pydantic import Field
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.api_keys import authenticate_api_key
from curbline.core.schemas import ApiModel, Text
from curbline.events.publisher import get_tenant_topic
from curbline.events.socket import Subscriber, serve_event_socket
from curbline.orders.schemas import OrdersChangedMessage

router = APIRouter(prefix="/dispatch", tags=["dispatch"])


class DispatchCredentials(ApiModel):
    api_key: Text = Field(repr=False)


class ResyncMessage(OrdersChangedMessage):
    """`shift` and `location` events may have been lost too, so the client reloads the drivers."""

    resync: bool = True


@router.websocket("/events")
async def serve_dispatch_socket(websocket: WebSocket) -> None:
    await serve_event_socket(websocket, _authenticate_tenant)


async def _authenticate_tenant(session: AsyncSession, first_message: str) -> Subscriber:
    api_key = DispatchCredentials.model_validate_json(first_message).api_key
    tenant = await authenticate_api_key(session, api_key)
    return Subscriber(
        topic=get_tenant_topic(tenant.id),
        resync_message=ResyncMessage(),
        verify_credentials=partial(authenticate_api_key, api_key=api_key),
    )
