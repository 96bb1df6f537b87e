import asyncio
from uuid import UUID

from fastapi import APIRouter, Response

from curbline.accounts.dependencies import CurrentTenant
from curbline.core.dependencies import SessionDep, SettingsDep
from curbline.core.errors import UnavailableError
from curbline.messages.pdf.renderer import render_order_pdf
from curbline.messages.pdf.service import load_order_document
from curbline.orders.service import get_tenant_order

PDF_MEDIA_TYPE = "application/pdf"

router = APIRouter(prefix="/dispatch", tags=["dispatch"])


@router.get(
    "/orders/{order_id}/pdf",
    response_class=Response,
    responses={200: {"content": {PDF_MEDIA_TYPE: {}}}},
)
async def get_order_pdf(
    order_id: UUID, tenant: CurrentTenant, session: SessionDep, settings: SettingsDep
) -> Response:
    """Return the PDF that the customer would receive by email."""
    order = await get_tenant_order(session, tenant.id, order_id)
    document = await load_order_document(session, settings, tenant, order)
    # Releases the connection, so that a batch of slow renders cannot exhaust the pool.
    await session.commit()

    try:
        pdf = await asyncio.to_thread(render_order_pdf, document)
    except OSError as error:
        message = f"An image of order {order_id} is not readable in MEDIA_DIRECTORY"
        raise UnavailableError("storage_unavailable", message) from error
    return Response(
        pdf,
        media_type=PDF_MEDIA_TYPE,
        headers={
            "Content-Disposition": f'inline; filename="{document.filename}"',
        },
    )
