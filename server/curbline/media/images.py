"""Validates an uploaded image by decoding it."""

import asyncio
import warnings
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

from PIL import Image, ImageOps

from curbline.core.errors import UnprocessableError

MAX_IMAGE_PIXELS = 25_000_000
# Decoding the largest allowed PNG takes 100 MB.
MAX_CONCURRENT_DECODES = 2

# Above its own, higher pixel limit, Pillow would print a warning outside the JSON log.
warnings.simplefilter("error", Image.DecompressionBombWarning)

_decode_executor = ThreadPoolExecutor(MAX_CONCURRENT_DECODES, thread_name_prefix="image-decoder")


async def validate_image(content: bytes) -> str:
    """Return the content type of `content`, which must be a complete JPEG or PNG."""
    try:
        image_format = await asyncio.wrap_future(_decode_executor.submit(_decode_image, content))
    except (Image.DecompressionBombError, Image.DecompressionBombWarning) as error:
        message = f"file has more than the maximum of {MAX_IMAGE_PIXELS} pixels"
        raise UnprocessableError("invalid_image", message) from error
    except Exception as error:
        # On malformed data, Pillow's parsers raise unrelated types, such as IndexError.
        message = "file is not a complete, well-formed JPEG or PNG image"
        raise UnprocessableError("invalid_image", message) from error
    # Pillow reports a JPEG with an embedded second image as the format "MPO".
    return "image/png" if image_format == "PNG" else "image/jpeg"


def _decode_image(content: bytes) -> str | None:
    """Return Pillow's name for the format."""
    with Image.open(BytesIO(content), formats=["JPEG", "PNG"]) as image:
        if image.width * image.height > MAX_IMAGE_PIXELS:
            raise Image.DecompressionBombError
        # At its smallest scale a JPEG decodes faster, and all of its data is still read.
        image.draft(None, (1, 1))
        image.load()
        # The order's PDF does the same, and malformed EXIF data must not make it fail.
        ImageOps.exif_transpose(image, in_place=True)
        return image.format
