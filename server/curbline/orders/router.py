from functools import partial

from fastapi import APIRouter, WebSocket
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.dependencies import CurrentDriver
from curbline.accounts.sessions import get_session_driver
from curbline.accounts.tokens import decode_token
from curbline.core.dependencies import SessionDep, SettingsDep
from curbline.core.schemas import Revision
from curbline.events.publisher import get_driver_topic
from curbline.events.socket import Subscriber, serve_event_socket
from curbline.orders.delta import get_order_delta
from curbline.orders.revisions import ROUTE_CHANGED_MESSAGE
from curbline.orders.schemas import OrderDeltaResponse, PushCredentials

router = APIRouter(tags=["orders"])


@router.get("/orders")
async def list_orders(
    driver: CurrentDriver, session: SessionDep, settings: SettingsDep, since: Revision = 0
) -> OrderDeltaResponse:
    return await get_order_delta(session, driver, since, settings.public_url)


@router.websocket("/push")
async def serve_push_socket(websocket: WebSocket, settings: SettingsDep) -> None:
    async def authenticate_driver(session: AsyncSession, first_message: str) -> Subscriber:
        credentials = PushCredentials.model_validate_json(first_message)
        driver_session_id = decode_token(settings, "access", credentials.access_token)
        driver = await get_session_driver(session, driver_session_id)
        return Subscriber(
            topic=get_driver_topic(driver.id),
            resync_message=ROUTE_CHANGED_MESSAGE,
            verify_credentials=partial(get_session_driver, driver_session_id=driver_session_id),
        )

    await serve_event_socket(websocket, authenticate_driver)
