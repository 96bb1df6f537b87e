"""The line item table and the totals under it."""

from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import Flowable, KeepTogether, LongTable, Table

from curbline.messages.formatting import format_money, format_quantity
from curbline.messages.pdf import styles
from curbline.messages.pdf.document import OrderDocument
from curbline.messages.pdf.styles import build_paragraph
from curbline.orders.models import LineItem

MIN_NUMBER_WIDTH = 80
COLUMN_GAP = 14

# Each command applies to the cells from one (column, row) to another; -1 is the last.
CELL_STYLE = [
    ("FONT", (0, 0), (-1, -1), styles.REGULAR_FONT, styles.BODY.fontSize, styles.BODY.leading),
    ("TEXTCOLOR", (0, 0), (-1, -1), styles.TEXT_COLOR),
    ("VALIGN", (0, 0), (-1, -1), "TOP"),
    ("ALIGN", (0, 0), (-1, -1), "RIGHT"),
    ("LEFTPADDING", (0, 0), (-1, -1), 0),
    ("RIGHTPADDING", (0, 0), (-1, -1), 0),
    ("TOPPADDING", (0, 0), (-1, -1), 5),
]
LINE_ITEM_STYLE = [
    *CELL_STYLE,
    ("ALIGN", (0, 0), (0, -1), "LEFT"),
    ("BOTTOMPADDING", (0, 0), (-1, -1), 4),
    ("FONT", (0, 0), (-1, 0), styles.BOLD_FONT, styles.LABEL.fontSize),
    ("TEXTCOLOR", (0, 0), (-1, 0), styles.MUTED_COLOR),
    ("LINEBELOW", (0, 1), (-1, -1), 0.5, styles.BORDER_COLOR),
    ("LINEBELOW", (0, 0), (-1, 0), 0.75, styles.TEXT_COLOR),
]
TOTALS_STYLE = [
    *CELL_STYLE,
    ("TOPPADDING", (0, 0), (-1, 0), 10),
    ("BOTTOMPADDING", (0, 0), (-1, 0), 0),
    ("TEXTCOLOR", (0, 0), (0, -2), styles.MUTED_COLOR),
    ("FONT", (0, -1), (-1, -1), styles.BOLD_FONT, styles.HEADING.fontSize),
    ("TEXTCOLOR", (-1, -1), (-1, -1), styles.ACCENT_COLOR),
]


def build_line_item_table(document: OrderDocument, width: float) -> LongTable:
    currency = document.company.currency
    items = document.line_items
    descriptions = [_build_description(item) for item in items]
    number_columns = [
        [format_quantity(item["qty"]) for item in items],
        [format_money(item["unit_price_cents"], currency) for item in items],
        [format_money(item["line_total_cents"], currency) for item in items],
    ]
    number_widths = [_measure_column(column, styles.BODY) for column in number_columns]
    return LongTable(
        [["ITEM", "QTY", "UNIT PRICE", "AMOUNT"], *zip(descriptions, *number_columns, strict=True)],
        colWidths=[width - sum(number_widths), *number_widths],
        style=LINE_ITEM_STYLE,
        repeatRows=1,
        splitInRow=True,
    )


def build_totals(document: OrderDocument) -> Flowable:
    amounts = [
        format_money(amount, document.company.currency)
        for amount in (document.subtotal, document.tax, document.total)
    ]
    table = Table(
        list(zip(["Subtotal", "Tax", "Total"], amounts, strict=True)),
        colWidths=[MIN_NUMBER_WIDTH, _measure_column(amounts, styles.HEADING)],
        style=TOTALS_STYLE,
        hAlign="RIGHT",
    )
    return KeepTogether([table])


def _build_description(item: LineItem) -> list[Flowable]:
    name = build_paragraph(item["name"], styles.BODY)
    return [name, build_paragraph(item["sku"], styles.CAPTION)] if item["sku"] else [name]


def _measure_column(cells: list[str], style: ParagraphStyle) -> float:
    """Return a width that fits each of `cells` on one line."""
    widths = [stringWidth(cell, style.fontName, style.fontSize) + COLUMN_GAP for cell in cells]
    return float(max([MIN_NUMBER_WIDTH, *widths]))
