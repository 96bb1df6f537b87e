from dataclasses import replace

import pytest
from PIL import ExifTags, Image

from curbline.core.schemas import MAX_SAFE_INTEGER, MAX_SHORT_TEXT_LENGTH
from curbline.dispatch.order_schemas import MAX_LONG_TEXT_LENGTH, MAX_QUANTITY
from curbline.messages.pdf.document import DocumentOutcome, DocumentPhoto, DocumentSignature
from curbline.messages.pdf.renderer import render_order_pdf
from tests.messages.documents import (
    COMPANY,
    NOW,
    SPECIAL_NAMES,
    build_document,
    extract_images,
    extract_page_texts,
    extract_text,
    read_pages,
)
from tests.support.builders import LINE_ITEM


def render_pdf(**overrides):
    return render_order_pdf(build_document(**overrides))


def build_line_items(item_count):
    return [LINE_ITEM | {"name": f"Plank {number}"} for number in range(1, item_count + 1)]


@pytest.fixture
def signature_path(tmp_path):
    path = tmp_path / "signature.png"
    Image.new("RGBA", (300, 100)).save(path)
    return path


def test_line_item_shows_sku_quantity_and_amounts():
    item = LINE_ITEM | {"qty": 2.5, "unit_price_cents": -100_000, "line_total_cents": -250_000}

    text = extract_text(render_pdf(line_items=[item]))

    assert "Cedar mulch MULCH-2 2.5 -$1,000.00 -$2,500.00" in text


def test_order_without_line_items_shows_its_totals():
    assert "Subtotal $10.00 Tax $0.80 Total $10.80" in extract_text(render_pdf(line_items=[]))


@pytest.mark.parametrize(
    ("currency", "expected_total"), [("EUR", "€10.80"), ("JPY", "¥1,080"), ("KWD", "KWD1.080")]
)
def test_amounts_use_the_currencys_minor_unit(currency, expected_total):
    pdf = render_pdf(company=replace(COMPANY, currency=currency))

    assert f"Total {expected_total}" in extract_text(pdf)


def test_outcome_time_is_in_the_companys_time_zone():
    pdf = render_pdf(
        company=replace(COMPANY, time_zone="Asia/Tokyo"),
        outcome=DocumentOutcome(is_delivered=True, at=NOW),
    )

    assert "Delivered Jan 9, 2027 at 4:42 AM" in extract_text(pdf)


@pytest.mark.parametrize(
    ("time_zone", "expected_width"),
    [("America/Indiana/Indianapolis", 612), ("US/Pacific", 612), ("Europe/Berlin", 595)],
)
def test_paper_size_follows_the_time_zones_country(time_zone, expected_width):
    [page] = read_pages(render_pdf(company=replace(COMPANY, time_zone=time_zone)))

    assert round(page.mediabox.width) == expected_width


@pytest.mark.parametrize(("name", "expected_name"), SPECIAL_NAMES)
def test_names_stay_text(signature_path, name, expected_name):
    pdf = render_pdf(
        company=replace(COMPANY, name=name),
        customer_name=name,
        line_items=[LINE_ITEM | {"name": name}],
        signature=DocumentSignature(signature_path, name, NOW),
    )

    assert extract_text(pdf).count(expected_name) == 4


def test_all_of_200_line_items_are_listed():
    assert extract_text(render_pdf(line_items=build_line_items(200))).count("Plank") == 200


def test_column_headings_repeat_on_each_page():
    page_texts = extract_page_texts(render_pdf(line_items=build_line_items(40)))

    assert ["ITEM QTY UNIT PRICE AMOUNT" in text for text in page_texts] == [True, True, True]


@pytest.mark.parametrize("item_count", [*range(12, 17), *range(31, 36)])
def test_totals_are_not_split_across_pages(item_count):
    last_page_text = extract_page_texts(render_pdf(line_items=build_line_items(item_count)))[-1]

    assert "Subtotal $10.00 Tax $0.80 Total $10.80" in last_page_text


def test_longest_allowed_values_are_rendered(signature_path):
    text = "W" * MAX_SHORT_TEXT_LENGTH
    amount = -MAX_SAFE_INTEGER
    item = {
        "sku": text,
        "name": "W" * MAX_LONG_TEXT_LENGTH,
        "qty": -MAX_QUANTITY,
        "unit_price_cents": amount,
        "line_total_cents": amount,
    }

    pdf = render_pdf(
        company=replace(COMPANY, name=text),
        order_number=text,
        customer_name=text,
        address_lines=[text, text, text * 3, text],
        line_items=[item, item],
        total=amount,
        signature=DocumentSignature(signature_path, text, NOW),
    )

    assert "Total -$90,071,992,547,409.91" in extract_text(pdf)


def test_transparent_signature_has_a_white_background(signature_path):
    [image] = extract_images(render_pdf(signature=DocumentSignature(signature_path, "Sam", NOW)))

    assert image.getpixel((0, 0)) == (255, 255, 255)


def test_photo_is_downscaled_and_upright(tmp_path):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    Image.new("RGB", (1600, 1200)).save(tmp_path / "photo.jpg", exif=exif)

    [image] = extract_images(render_pdf(photos=[DocumentPhoto(tmp_path / "photo.jpg", NOW)]))

    assert image.size == (900, 1200)
