"""Fonts, colours and layout primitives of the PDF. Lengths are in points."""

from collections.abc import Sequence
from pathlib import Path
from xml.sax.saxutils import escape

from reportlab import rl_config
from reportlab.lib.colors import Color, HexColor
from reportlab.lib.enums import TA_LEFT, TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Flowable, Paragraph, Table

from curbline.messages.formatting import format_single_line

FONT_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR_FONT = "DejaVuSans"
BOLD_FONT = "DejaVuSans-Bold"

registerFont(TTFont(REGULAR_FONT, FONT_DIRECTORY / "DejaVuSans.ttf"))
registerFont(TTFont(BOLD_FONT, FONT_DIRECTORY / "DejaVuSans-Bold.ttf"))
# ASCII85 makes every stream 25% larger, and ReportLab's encoder is pure Python.
rl_config.useA85 = False

TEXT_COLOR = HexColor("#0F131C")
MUTED_COLOR = HexColor("#5A6072")
BORDER_COLOR = HexColor("#D9DCE6")
PANEL_COLOR = HexColor("#F4F6FB")
ACCENT_COLOR = HexColor("#005CE6")
SUCCESS_COLOR = HexColor("#00754E")
FAILURE_COLOR = HexColor("#B3261E")

CORNER_RADII = [10, 10, 10, 10]
SECTION_GAP = 22


def _create_style(
    name: str, font: str, size: float, color: Color, alignment: int = TA_LEFT
) -> ParagraphStyle:
    return ParagraphStyle(
        name, fontName=font, fontSize=size, leading=size * 1.4, textColor=color, alignment=alignment
    )


TITLE = _create_style("title", BOLD_FONT, 17, TEXT_COLOR)
ORDER_NUMBER = _create_style("order_number", BOLD_FONT, 17, ACCENT_COLOR, TA_RIGHT)
HEADING = _create_style("heading", BOLD_FONT, 11.5, TEXT_COLOR)
SUCCESS_HEADING = _create_style("success_heading", BOLD_FONT, 11.5, SUCCESS_COLOR)
FAILURE_HEADING = _create_style("failure_heading", BOLD_FONT, 11.5, FAILURE_COLOR)
BODY = _create_style("body", REGULAR_FONT, 9, TEXT_COLOR)
CAPTION = _create_style("caption", REGULAR_FONT, 8, MUTED_COLOR)
RIGHT_CAPTION = _create_style("right_caption", REGULAR_FONT, 8, MUTED_COLOR, TA_RIGHT)
LABEL = _create_style("label", BOLD_FONT, 7, MUTED_COLOR)


def build_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    """Wrap `text` as plain text; ReportLab would otherwise parse it as markup."""
    return Paragraph(escape(format_single_line(text)), style)


def build_columns(
    columns: Sequence[Sequence[Flowable]], widths: Sequence[float], padding: float = 0
) -> Table:
    """Lay out `columns` side by side, aligned at the top."""
    paddings = ["LEFTPADDING", "RIGHTPADDING", "TOPPADDING", "BOTTOMPADDING"]
    return Table(
        [columns],
        colWidths=widths,
        hAlign="LEFT",
        splitInRow=True,
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            *[(command, (0, 0), (-1, -1), padding) for command in paddings],
        ],
    )
