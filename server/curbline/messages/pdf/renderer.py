"""Lays out an OrderDocument over pages."""

from io import BytesIO
from threading import Lock

from reportlab.lib.pagesizes import A4, LETTER
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Frame, PageTemplate, Spacer

from curbline.messages.formatting import format_single_line, get_territory
from curbline.messages.pdf import styles
from curbline.messages.pdf.document import OrderDocument
from curbline.messages.pdf.line_items import build_line_item_table, build_totals
from curbline.messages.pdf.proof import build_proof_section
from curbline.messages.pdf.summary import build_delivery_panel, build_header

LETTER_PAPER_TERRITORIES = {"CA", "MX", "PR", "US"}
PAGE_MARGIN = 48
BOTTOM_MARGIN = 56
FOOTER_BASELINE = 32

# A registered TTFont has one read offset, which concurrent documents would corrupt.
_font_lock = Lock()


def render_order_pdf(document: OrderDocument) -> bytes:
    """Return the PDF. This blocks, and raises OSError if an image file is unreadable."""
    output = BytesIO()
    template = _create_template(document, output)
    flowables = [
        build_header(document, template.width),
        Spacer(0, styles.SECTION_GAP),
        build_delivery_panel(document, template.width),
        Spacer(0, styles.SECTION_GAP),
        build_line_item_table(document, template.width),
        build_totals(document),
        *build_proof_section(document, template.width),
    ]
    with _font_lock:
        template.build(flowables)
    return output.getvalue()


def _create_template(document: OrderDocument, output: BytesIO) -> BaseDocTemplate:
    territory = get_territory(document.company.time_zone)
    template = BaseDocTemplate(
        output,
        pagesize=LETTER if territory in LETTER_PAPER_TERRITORIES else A4,
        leftMargin=PAGE_MARGIN,
        rightMargin=PAGE_MARGIN,
        topMargin=PAGE_MARGIN,
        bottomMargin=BOTTOM_MARGIN,
        title=format_single_line(f"Order #{document.order_number}"),
        author=format_single_line(document.company.name),
        subject="Order copy",
        creator="Curbline",
        lang="en",
    )
    frame = Frame(
        PAGE_MARGIN,
        BOTTOM_MARGIN,
        template.width,
        template.height,
        leftPadding=0,
        rightPadding=0,
        topPadding=0,
        bottomPadding=0,
    )
    template.addPageTemplates(PageTemplate(frames=[frame], onPage=_draw_footer))
    return template


def _draw_footer(canvas: Canvas, template: BaseDocTemplate) -> None:
    canvas.setFont(styles.CAPTION.fontName, styles.CAPTION.fontSize)
    canvas.setFillColor(styles.CAPTION.textColor)
    canvas.drawString(PAGE_MARGIN, FOOTER_BASELINE, template.title)
    canvas.drawRightString(PAGE_MARGIN + template.width, FOOTER_BASELINE, f"Page {template.page}")
