"""The line item table and the totals under it."""

from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import Flowable, LongTable

from curbline.messages.formatting import format_money, format_quantity
from curbline.messages.pdf import styles
from curbline.messages.pdf.document import OrderDocument
from curbline.messages.pdf.styles import build_paragraph
from curbline.orders.models import LineItem

MIN_NUMBER_WIDTH = 72
COLUMN_GAP = 14

HEADER_ROW = 0
LAST_ITEM_ROW = -4
SUBTOTAL_ROW = -3
TAX_ROW = -2
TOTAL_ROW = -1

# Each command applies to the cells from one (column, row) to another, inclusive.
TABLE_STYLE = [
    ("FONT", (0, 0), (-1, -1), styles.REGULAR_FONT, styles.BODY.fontSize, styles.BODY.leading),
    ("TEXTCOLOR", (0, 0), (-1, -1), styles.TEXT_COLOR),
    ("VALIGN", (0, 0), (-1, -1), "TOP"),
    ("ALIGN", (1, 0), (-1, -1), "RIGHT"),
    ("LEFTPADDING", (0, 0), (-1, -1), 0),
    ("RIGHTPADDING", (0, 0), (-1, -1), 0),
    ("TOPPADDING", (0, 0), (-1, -1), 5),
    ("BOTTOMPADDING", (0, 0), (-1, -1), 4),
    ("FONT", (0, HEADER_ROW), (-1, HEADER_ROW), styles.BOLD_FONT, styles.LABEL.fontSize),
    ("TEXTCOLOR", (0, HEADER_ROW), (-1, HEADER_ROW), styles.MUTED_COLOR),
    ("LINEBELOW", (0, 1), (-1, LAST_ITEM_ROW), 0.5, styles.BORDER_COLOR),
    ("LINEBELOW", (0, HEADER_ROW), (-1, HEADER_ROW), 0.75, styles.TEXT_COLOR),
    ("TOPPADDING", (0, SUBTOTAL_ROW), (-1, SUBTOTAL_ROW), 10),
    ("TOPPADDING", (0, TAX_ROW), (-1, TAX_ROW), 0),
    ("TEXTCOLOR", (2, SUBTOTAL_ROW), (2, TAX_ROW), styles.MUTED_COLOR),
    ("FONT", (0, TOTAL_ROW), (-1, TOTAL_ROW), styles.BOLD_FONT, styles.HEADING.fontSize),
    ("TEXTCOLOR", (3, TOTAL_ROW), (3, TOTAL_ROW), styles.ACCENT_COLOR),
    ("NOSPLIT", (0, LAST_ITEM_ROW), (-1, TOTAL_ROW)),
]


def build_line_item_table(document: OrderDocument, width: float) -> LongTable:
    currency = document.company.currency
    items = document.line_items
    descriptions = [_build_description(item) for item in items]
    quantities = [format_quantity(item["qty"]) for item in items]
    unit_prices = [format_money(item["unit_price_cents"], currency) for item in items]
    line_totals = [format_money(item["line_total_cents"], currency) for item in items]
    subtotal = format_money(document.subtotal, currency)
    tax = format_money(document.tax, currency)
    total = format_money(document.total, currency)

    number_widths = [
        _measure_column(quantities),
        _measure_column(unit_prices),
        max(
            _measure_column([*line_totals, subtotal, tax]), _measure_column([total], styles.HEADING)
        ),
    ]
    return LongTable(
        [
            ["ITEM", "QTY", "UNIT PRICE", "AMOUNT"],
            *zip(descriptions, quantities, unit_prices, line_totals, strict=True),
            ["", "", "Subtotal", subtotal],
            ["", "", "Tax", tax],
            ["", "", "Total", total],
        ],
        colWidths=[width - sum(number_widths), *number_widths],
        style=TABLE_STYLE,
        repeatRows=1,
        splitInRow=True,
    )


def _build_description(item: LineItem) -> list[Flowable]:
    name = build_paragraph(item["name"], styles.BODY)
    return [name, build_paragraph(item["sku"], styles.CAPTION)] if item["sku"] else [name]


def _measure_column(cells: list[str], style: ParagraphStyle = styles.BODY) -> float:
    """Return a width that fits each of `cells` on one line."""
    widths = [stringWidth(cell, style.fontName, style.fontSize) + COLUMN_GAP for cell in cells]
    return float(max([MIN_NUMBER_WIDTH, *widths]))
