from datetime import timedelta
from uuid import uuid4

import pytest
from PIL import Image

from curbline.media.storage import get_media_path
from curbline.orders.enums import OrderStatus, OutcomeType, ReasonCode
from curbline.orders.history_models import Note, Outcome, Photo, Signature
from tests.messages.documents import NOW, extract_images, extract_text
from tests.support.api import get_error
from tests.support.builders import insert_rows, update_order


@pytest.fixture
def pdf_path(assigned_order):
    return f"/dispatch/orders/{assigned_order.id}/pdf"


@pytest.fixture
def insert_record(database, assigned_order, driver):
    async def insert_for_order(model, **values):
        record = model(id=uuid4(), order_id=assigned_order.id, driver_id=driver.id, **values)
        await insert_rows(database, record)

    return insert_for_order


def store_image(settings, size, mode="RGB"):
    remote_key = f"{uuid4().hex}.png"
    path = get_media_path(settings.media_directory, remote_key)
    path.parent.mkdir(parents=True, exist_ok=True)
    Image.new(mode, size).save(path, "PNG")
    return remote_key


async def fetch_text(dispatch_client, pdf_path):
    return extract_text((await dispatch_client.get(pdf_path)).raise_for_status().content)


async def test_pdf_has_the_company_customer_items_and_totals(dispatch_client, pdf_path):
    text = await fetch_text(dispatch_client, pdf_path)

    assert "Acme Supply +1 (202) 555-0100 · orders@acme.example.com #1001" in text
    assert "Sam Rivera 12 Elm Street Hartford, CT 06103 US" in text
    assert "Cedar mulch MULCH-2 2 $5.00 $10.00 Subtotal $10.00 Tax $0.80 Total $10.80" in text


async def test_filename_is_safe_for_any_order_number(
    database, assigned_order, dispatch_client, pdf_path
):
    await update_order(database, assigned_order, order_number='A/7"\n№9')

    response = await dispatch_client.get(pdf_path)

    assert response.headers["Content-Disposition"] == 'inline; filename="order-A-7-9.pdf"'


async def test_internal_notes_are_omitted(
    database, assigned_order, insert_record, dispatch_client, pdf_path
):
    await update_order(database, assigned_order, dispatch_notes="Internal: pays late")
    await insert_record(Note, text="Internal: loud dog", created_at=NOW)

    assert "Internal" not in await fetch_text(dispatch_client, pdf_path)


async def test_undeliverable_order_shows_the_reason_without_the_drivers_text(
    database, assigned_order, insert_record, dispatch_client, pdf_path
):
    await update_order(database, assigned_order, status=OrderStatus.UNDELIVERABLE)
    await insert_record(
        Outcome,
        type=OutcomeType.UNDELIVERABLE,
        reason_code=ReasonCode.REFUSED,
        reason_text="Internal: was rude",
        at=NOW,
    )

    text = await fetch_text(dispatch_client, pdf_path)

    assert "Unable to deliver Jan 8, 2027 at 2:42 PM The delivery was declined." in text
    assert "Internal" not in text


async def test_reopened_order_is_awaiting_delivery(insert_record, dispatch_client, pdf_path):
    await insert_record(Outcome, type=OutcomeType.COMPLETE, at=NOW)

    assert "STATUS Awaiting delivery" in await fetch_text(dispatch_client, pdf_path)


async def test_pdf_has_the_latest_signature(settings, insert_record, dispatch_client, pdf_path):
    remote_key = store_image(settings, (30, 10))
    await insert_record(Signature, remote_key=remote_key, signer_name="Ana", captured_at=NOW)
    await insert_record(Signature, remote_key=remote_key, signer_name="Ben", captured_at=NOW)

    assert "Signed by Ben · Jan 8, 2027 at 2:42 PM" in await fetch_text(dispatch_client, pdf_path)


async def test_pdf_has_every_photo(settings, insert_record, dispatch_client, pdf_path):
    for width in [10, 20, 30]:
        remote_key = store_image(settings, (width, 10))
        await insert_record(Photo, remote_key=remote_key, width=width, height=10, taken_at=NOW)

    response = await dispatch_client.get(pdf_path)

    assert sorted(image.width for image in extract_images(response.content)) == [10, 20, 30]


async def test_pdf_has_only_the_proof_captured_after_a_reopen(
    time_machine, database, settings, assigned_order, insert_record, dispatch_client, pdf_path
):
    old_key, new_key = store_image(settings, (10, 10)), store_image(settings, (20, 10))
    await insert_record(Signature, remote_key=old_key, signer_name="Ana", captured_at=NOW)
    await insert_record(Photo, remote_key=old_key, width=10, height=10, taken_at=NOW)
    await update_order(database, assigned_order, status=OrderStatus.COMPLETE)
    time_machine.move_to(NOW + timedelta(hours=1))
    await dispatch_client.post(f"/dispatch/orders/{assigned_order.id}/reopen")
    taken_at = NOW + timedelta(hours=2)
    await insert_record(Photo, remote_key=new_key, width=20, height=10, taken_at=taken_at)

    response = await dispatch_client.get(pdf_path)

    assert [image.width for image in extract_images(response.content)] == [20]


@pytest.mark.parametrize("mode", ["1", "LA", "P", "I;16"])
async def test_large_png_of_any_mode_is_downscaled(
    settings, insert_record, dispatch_client, pdf_path, mode
):
    remote_key = store_image(settings, (6000, 100), mode)
    await insert_record(Photo, remote_key=remote_key, width=6000, height=100, taken_at=NOW)

    response = await dispatch_client.get(pdf_path)

    assert [image.width for image in extract_images(response.content)] == [1200]


async def test_missing_image_file_is_reported(insert_record, dispatch_client, pdf_path):
    await insert_record(Photo, remote_key="missing.png", width=1, height=1, taken_at=NOW)

    assert get_error(await dispatch_client.get(pdf_path)) == (503, "storage_unavailable")


async def test_another_tenants_order_is_not_found(other_dispatch_client, pdf_path):
    assert get_error(await other_dispatch_client.get(pdf_path)) == (404, "order_not_found")
