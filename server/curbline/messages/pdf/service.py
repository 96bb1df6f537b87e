"""Selects the parts of an order that its customer may see."""

from datetime import UTC, datetime

from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts.models import Tenant
from curbline.core.settings import Settings
from curbline.media.storage import get_media_path
from curbline.messages.pdf.document import (
    DocumentCompany,
    DocumentOutcome,
    DocumentPhoto,
    DocumentSignature,
    OrderDocument,
)
from curbline.orders.enums import OutcomeType, ReasonCode
from curbline.orders.history import get_order_history
from curbline.orders.history_models import Outcome
from curbline.orders.models import Address, Order

# ReasonCode.OTHER has only `reason_text`, which the driver writes for dispatch.
REASON_LABELS = {
    ReasonCode.CUSTOMER_ABSENT: "No one was there to receive it.",
    ReasonCode.WRONG_ADDRESS: "The address was incorrect.",
    ReasonCode.REFUSED: "The delivery was declined.",
    ReasonCode.ACCESS_BLOCKED: "We could not get to the address.",
    ReasonCode.DAMAGED: "The goods were damaged.",
}


async def load_order_document(
    session: AsyncSession, settings: Settings, tenant: Tenant, order: Order
) -> OrderDocument:
    history = await get_order_history(session, order.id)
    signatures = [
        DocumentSignature(
            get_media_path(settings.media_directory, signature.remote_key),
            signature.signer_name,
            signature.captured_at,
        )
        for signature in history.signatures
        if _is_current_attempt(order, signature.captured_at)
    ]
    photos = [
        DocumentPhoto(get_media_path(settings.media_directory, photo.remote_key), photo.taken_at)
        for photo in history.photos
        if _is_current_attempt(order, photo.taken_at)
    ]
    return OrderDocument(
        company=DocumentCompany(
            tenant.name, tenant.phone, tenant.email, tenant.time_zone, tenant.currency
        ),
        order_number=order.order_number,
        customer_name=order.customer_name,
        address_lines=_format_address_lines(order.address),
        line_items=order.line_items,
        subtotal=order.subtotal,
        tax=order.tax,
        total=order.total,
        # A finished order accepts no further outcome, so its last one is the final one.
        outcome=_build_outcome(history.outcomes[-1]) if order.is_finished else None,
        signature=signatures[-1] if signatures else None,
        photos=photos,
        created_at=datetime.now(UTC),
    )


def _is_current_attempt(order: Order, captured_at: datetime) -> bool:
    """Proof from before a reopen can show the wrong house, or another customer's signature."""
    return order.reopened_at is None or captured_at > order.reopened_at


def _format_address_lines(address: Address) -> list[str]:
    city_and_region = ", ".join(filter(None, [address["city"], address["region"]]))
    locality = " ".join(filter(None, [city_and_region, address["postal_code"]]))
    return list(filter(None, [address["line1"], address["line2"], locality, address["country"]]))


def _build_outcome(outcome: Outcome) -> DocumentOutcome:
    if outcome.type is OutcomeType.COMPLETE:
        return DocumentOutcome(is_delivered=True, at=outcome.at)
    reason = REASON_LABELS.get(outcome.reason_code) if outcome.reason_code else None
    return DocumentOutcome(is_delivered=False, at=outcome.at, reason=reason)
