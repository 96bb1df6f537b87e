from uuid import UUID

from fastapi import APIRouter

from curbline.accounts.dependencies import CurrentDriver
from curbline.core.dependencies import SessionDep, SettingsDep
from curbline.core.schemas import RevisionResponse
from curbline.messages.schemas import MessageRequest
from curbline.messages.service import request_message
from curbline.orders.enums import MessageChannel

router = APIRouter(tags=["messages"])


@router.post("/orders/{order_id}/email-pdf")
async def request_email(
    order_id: UUID,
    body: MessageRequest,
    driver: CurrentDriver,
    session: SessionDep,
    settings: SettingsDep,
) -> RevisionResponse:
    """Queue an email to the customer with the order's PDF."""
    revision = await request_message(
        session,
        settings,
        driver,
        message_id=body.id,
        order_id=order_id,
        channel=MessageChannel.EMAIL,
        requested_at=body.requested_at,
    )
    return RevisionResponse(revision=revision)


@router.post("/orders/{order_id}/sms-on-my-way")
async def request_sms(
    order_id: UUID,
    body: MessageRequest,
    driver: CurrentDriver,
    session: SessionDep,
    settings: SettingsDep,
) -> RevisionResponse:
    """Queue the "on our way" text with the order's tracking link."""
    revision = await request_message(
        session,
        settings,
        driver,
        message_id=body.id,
        order_id=order_id,
        channel=MessageChannel.SMS,
        requested_at=body.requested_at,
    )
    return RevisionResponse(revision=revision)
