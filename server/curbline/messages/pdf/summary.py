"""The top of the first page: company, order number, customer and delivery status."""

from reportlab.platypus import Flowable, Spacer, Table

from curbline.messages.formatting import format_local_time
from curbline.messages.pdf import styles
from curbline.messages.pdf.document import OrderDocument
from curbline.messages.pdf.styles import build_columns, build_paragraph

PANEL_PADDING = 16
LABEL_GAP = 4


def build_header(document: OrderDocument, width: float) -> Table:
    company = document.company
    company_column = [
        build_paragraph(company.name, styles.TITLE),
        build_paragraph(f"{company.phone} · {company.email}", styles.CAPTION),
    ]
    order_column = [
        build_paragraph(f"#{document.order_number}", styles.ORDER_NUMBER),
        build_paragraph("Your order copy", styles.RIGHT_CAPTION),
    ]
    return build_columns([company_column, order_column], [width * 0.6, width * 0.4])


def build_delivery_panel(document: OrderDocument, width: float) -> Table:
    customer_column = [
        build_paragraph("DELIVER TO", styles.LABEL),
        Spacer(0, LABEL_GAP),
        build_paragraph(document.customer_name, styles.HEADING),
        *[build_paragraph(line, styles.BODY) for line in document.address_lines],
    ]
    status_column = [
        build_paragraph("STATUS", styles.LABEL),
        Spacer(0, LABEL_GAP),
        *_build_status(document),
    ]
    panel = build_columns(
        [customer_column, status_column], [width * 0.56, width * 0.44], PANEL_PADDING
    )
    panel.setStyle(
        [
            ("BACKGROUND", (0, 0), (-1, -1), styles.PANEL_COLOR),
            ("ROUNDEDCORNERS", styles.CORNER_RADII),
        ]
    )
    return panel


def _build_status(document: OrderDocument) -> list[Flowable]:
    outcome = document.outcome
    time_zone = document.company.time_zone
    if outcome is None:
        created_at = format_local_time(document.created_at, time_zone)
        return [
            build_paragraph("Awaiting delivery", styles.HEADING),
            build_paragraph(f"As of {created_at}", styles.BODY),
        ]

    heading = (
        build_paragraph("✓ Delivered", styles.SUCCESS_HEADING)
        if outcome.is_delivered
        else build_paragraph("Unable to deliver", styles.FAILURE_HEADING)
    )
    details = [format_local_time(outcome.at, time_zone), outcome.reason]
    return [heading, *[build_paragraph(detail, styles.BODY) for detail in details if detail]]
