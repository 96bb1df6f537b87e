"""The proof of delivery: a grid of the signature and the photos."""

from io import BytesIO
from pathlib import Path

from PIL import Image as PillowImage
from PIL import ImageOps
from reportlab.platypus import Flowable, Image, KeepTogether, Spacer, Table

from curbline.messages.formatting import format_local_time
from curbline.messages.pdf import styles
from curbline.messages.pdf.document import OrderDocument
from curbline.messages.pdf.styles import build_columns, build_paragraph

GRID_GAP = 14
TILE_HEIGHT = 170
TILE_PADDING = 8
CAPTION_GAP = 5
# Ten photos of this size fit in one email attachment.
MAX_IMAGE_SIZE_PIXELS = (1200, 1200)
JPEG_QUALITY = 80


def build_proof_section(document: OrderDocument, width: float) -> list[Flowable]:
    tile_width = (width - GRID_GAP) / 2
    tiles = [_build_tile(path, caption, tile_width) for path, caption in _list_images(document)]
    if not tiles:
        return []

    rows = [_build_row(tiles[index : index + 2], tile_width) for index in range(0, len(tiles), 2)]
    is_delivered = document.outcome is not None and document.outcome.is_delivered
    title = "Proof of delivery" if is_delivered else "Recorded by your driver"
    heading = build_paragraph(title, styles.HEADING)
    return [
        Spacer(0, styles.SECTION_GAP),
        KeepTogether([heading, rows[0]]),
        *[KeepTogether([row]) for row in rows[1:]],
    ]


def _list_images(document: OrderDocument) -> list[tuple[Path, str]]:
    """Return the path and caption of each image, signature first."""
    time_zone = document.company.time_zone
    photos = [
        (photo.path, f"Photo · {format_local_time(photo.taken_at, time_zone)}")
        for photo in document.photos
    ]
    signature = document.signature
    if signature is None:
        return photos
    captured_at = format_local_time(signature.captured_at, time_zone)
    return [(signature.path, f"Signed by {signature.signer_name} · {captured_at}"), *photos]


def _build_row(tiles: list[list[Flowable]], tile_width: float) -> Table:
    widths = [tile_width + GRID_GAP, tile_width]
    row = build_columns(tiles, widths[: len(tiles)])
    row.spaceBefore = GRID_GAP
    return row


def _build_tile(path: Path, caption: str, width: float) -> list[Flowable]:
    image = Image(
        _encode_jpeg(path),
        width=width - 2 * TILE_PADDING,
        height=TILE_HEIGHT - 2 * TILE_PADDING,
        kind="proportional",
    )
    frame = Table(
        [[image]],
        colWidths=[width],
        rowHeights=[TILE_HEIGHT],
        cornerRadii=styles.CORNER_RADII,
        style=[
            ("BOX", (0, 0), (0, 0), 0.75, styles.BORDER_COLOR),
            ("ALIGN", (0, 0), (0, 0), "CENTER"),
            ("VALIGN", (0, 0), (0, 0), "MIDDLE"),
        ],
    )
    return [frame, Spacer(0, CAPTION_GAP), build_paragraph(caption, styles.CAPTION)]


def _encode_jpeg(path: Path) -> BytesIO:
    """Return the image at `path` upright, downscaled, on white and without EXIF metadata."""
    with PillowImage.open(path) as source:
        # The default `reducing_gap` raises ValueError for a large 16-bit PNG.
        source.thumbnail(MAX_IMAGE_SIZE_PIXELS, reducing_gap=None)
        foreground = ImageOps.exif_transpose(source).convert("RGBA")
    image = PillowImage.new("RGB", foreground.size, "white")
    image.paste(foreground, mask=foreground)
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    output.seek(0)
    return output
