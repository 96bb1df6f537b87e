import asyncio
import struct
import zlib

import pytest
from PIL import Image
from PIL.PngImagePlugin import PngInfo

from tests.support.api import get_error
from tests.support.media import (
    JPEG_CONTENT,
    PNG_CONTENT,
    SAMPLE_IMAGE,
    encode_image,
    post_media,
    upload_image,
)

MEGABYTE = 1024 * 1024


def build_png_chunk(chunk_type, data):
    checksum = zlib.crc32(chunk_type + data)
    return struct.pack(">I", len(data)) + chunk_type + data + struct.pack(">I", checksum)


def build_png_with_declared_size(width, height):
    header = build_png_chunk(b"IHDR", struct.pack(">II", width, height) + PNG_CONTENT[24:29])
    return PNG_CONTENT[:8] + header + PNG_CONTENT[33:]


def build_png_with_extra_chunk(chunk_type, data):
    end_chunk = build_png_chunk(b"IEND", b"")
    return PNG_CONTENT.removesuffix(end_chunk) + build_png_chunk(chunk_type, data) + end_chunk


async def test_upload_requires_an_access_token(client):
    response = await post_media(client, JPEG_CONTENT)

    assert get_error(response) == (401, "invalid_token")


async def test_same_content_from_one_driver_gets_the_same_key(driver_client):
    assert await upload_image(driver_client) == await upload_image(driver_client)


async def test_concurrent_uploads_of_the_same_content_get_the_same_key(driver_client):
    remote_keys = await asyncio.gather(*(upload_image(driver_client) for _ in range(20)))

    assert len(set(remote_keys)) == 1


async def test_same_content_from_another_driver_gets_another_key(
    driver_client, other_driver_client
):
    assert await upload_image(driver_client) != await upload_image(other_driver_client)


async def test_other_content_gets_another_key(driver_client):
    jpeg_key = await upload_image(driver_client, JPEG_CONTENT)

    assert await upload_image(driver_client, PNG_CONTENT) != jpeg_key


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [
        (JPEG_CONTENT, "image/jpeg"),
        (encode_image(SAMPLE_IMAGE, "JPEG", progressive=True), "image/jpeg"),
        (encode_image(SAMPLE_IMAGE, "MPO", append_images=[SAMPLE_IMAGE]), "image/jpeg"),
        (PNG_CONTENT, "image/png"),
    ],
    ids=["jpeg", "progressive jpeg", "multi-picture jpeg", "png"],
)
async def test_content_type_comes_from_the_content(driver_client, content, expected_type):
    upload = await post_media(driver_client, content, "page.html", "text/html")

    download = await driver_client.get(f"/media/{upload.json()['remoteKey']}")

    assert download.headers["content-type"] == expected_type


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg><script>alert(1)</script></svg>", id="svg"),
        pytest.param(encode_image(SAMPLE_IMAGE, "GIF"), id="gif"),
        pytest.param(JPEG_CONTENT[:3] + b"<html></html>", id="jpeg signature only"),
        pytest.param(JPEG_CONTENT[:-100], id="truncated jpeg"),
        pytest.param(PNG_CONTENT[:33], id="png header only"),
        pytest.param(PNG_CONTENT[:-100], id="truncated png"),
        pytest.param(PNG_CONTENT[:50] + bytes(100) + PNG_CONTENT[150:], id="corrupt png"),
        pytest.param(build_png_with_extra_chunk(b"gAMA", b""), id="malformed png chunk"),
        pytest.param(build_png_with_extra_chunk(b"eXIf", b"text"), id="malformed exif"),
    ],
)
async def test_invalid_image_is_rejected_and_not_stored(driver_client, settings, content):
    response = await post_media(driver_client, content)

    assert get_error(response) == (422, "invalid_image")
    assert not settings.media_directory.exists()


async def test_image_of_25_megapixels_is_accepted(driver_client):
    response = await post_media(driver_client, encode_image(Image.new("1", (5000, 5000)), "PNG"))

    assert response.status_code == 200


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
async def test_image_above_25_megapixels_is_rejected(driver_client, image_format):
    content = encode_image(Image.new("1", (5001, 5000)), image_format)

    response = await post_media(driver_client, content)

    assert get_error(response) == (422, "invalid_image")


@pytest.mark.parametrize("edge_pixels", [10_000, 100_000])
async def test_decompression_bomb_is_rejected_from_its_header(driver_client, edge_pixels):
    content = build_png_with_declared_size(edge_pixels, edge_pixels)

    response = await post_media(driver_client, content)

    assert response.json() == {
        "code": "invalid_image",
        "message": "file has more than the maximum of 25000000 pixels",
    }


async def test_decompression_bomb_in_a_png_text_chunk_is_rejected(driver_client):
    metadata = PngInfo()
    metadata.add_text("Comment", "a" * 20 * MEGABYTE, zip=True)

    response = await post_media(driver_client, encode_image(SAMPLE_IMAGE, "PNG", pnginfo=metadata))

    assert get_error(response) == (422, "invalid_image")


async def test_file_of_9_megabytes_is_accepted(driver_client):
    response = await post_media(driver_client, JPEG_CONTENT + bytes(9 * MEGABYTE))

    assert response.status_code == 200


async def test_body_above_10_megabytes_is_rejected(driver_client):
    response = await post_media(driver_client, JPEG_CONTENT + bytes(10 * MEGABYTE))

    assert get_error(response) == (413, "request_too_large")


async def test_chunked_body_above_10_megabytes_is_rejected(driver_client):
    async def generate_chunks():
        yield b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
        for _ in range(11):
            yield bytes(MEGABYTE)

    headers = {"Content-Type": "multipart/form-data; boundary=b"}

    response = await driver_client.post("/media", content=generate_chunks(), headers=headers)

    assert get_error(response) == (413, "request_too_large")


@pytest.mark.parametrize(
    "request_options",
    [
        {"files": {"photo": JPEG_CONTENT}},
        {"data": {"file": "photo.jpg"}},
        {"content": JPEG_CONTENT, "headers": {"Content-Type": "multipart/form-data"}},
        {"content": JPEG_CONTENT, "headers": {"Content-Type": "multipart/form-data; boundary=b"}},
    ],
    ids=["other field name", "text field", "no boundary", "malformed multipart"],
)
async def test_body_without_a_file_part_is_rejected(driver_client, request_options):
    response = await driver_client.post("/media", **request_options)

    assert get_error(response) == (422, "validation_error")
