"""Builds OrderDocuments and reads rendered PDFs."""

from dataclasses import replace
from datetime import UTC, datetime
from io import BytesIO

from pypdf import PdfReader

from curbline.messages.pdf.document import DocumentCompany, OrderDocument
from tests.support.builders import LINE_ITEM

NOW = datetime(2027, 1, 8, 19, 42, tzinfo=UTC)
COMPANY = DocumentCompany(
    name="Acme Supply",
    phone="(202) 555-0100",
    email="orders@acme.example.com",
    time_zone="America/New_York",
    currency="USD",
)
# Pairs of a stored name and the text that the customer reads.
SPECIAL_NAMES = [
    ("Nguyễn Thị Ánh", "Nguyễn Thị Ánh"),
    ("Nguye\u0302\u0303n", "Nguyễn"),
    ("<b>Lee & Co", "<b>Lee & Co"),
    ("Sam\r\nBcc: eve@example.com", "Sam Bcc: eve@example.com"),
]


def build_document(**overrides):
    document = OrderDocument(
        company=COMPANY,
        order_number="1001",
        customer_name="Sam Rivera",
        address_lines=["12 Elm Street", "Hartford, CT 06103"],
        line_items=[LINE_ITEM],
        subtotal=1000,
        tax=80,
        total=1080,
        outcome=None,
        signature=None,
        photos=[],
        created_at=NOW,
    )
    return replace(document, **overrides)


def read_pages(pdf):
    return PdfReader(BytesIO(pdf)).pages


def extract_page_texts(pdf):
    return [" ".join(page.extract_text().split()) for page in read_pages(pdf)]


def extract_text(pdf):
    return " ".join(extract_page_texts(pdf))


def extract_images(pdf):
    return [image.image for page in read_pages(pdf) for image in page.images]
