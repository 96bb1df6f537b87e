"""Test images, and their upload."""

from io import BytesIO

from PIL import Image


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


SAMPLE_IMAGE = Image.radial_gradient("L").convert("RGB")
JPEG_CONTENT = encode_image(SAMPLE_IMAGE, "JPEG")
PNG_CONTENT = encode_image(SAMPLE_IMAGE, "PNG")


async def post_media(client, content, filename="photo.jpg", content_type="image/jpeg"):
    return await client.post("/media", files={"file": (filename, content, content_type)})


async def upload_image(driver_client, content=JPEG_CONTENT):
    """Return the remoteKey."""
    response = await post_media(driver_client, content)
    return response.raise_for_status().json()["remoteKey"]
