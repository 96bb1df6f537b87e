import pytest

from tests.support.api import get_error

MEGABYTE = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}
LIMITS = [("/dispatch/drivers", MEGABYTE), ("/dispatch/orders", 10 * MEGABYTE)]


@pytest.mark.parametrize(("path", "limit_bytes"), LIMITS)
async def test_body_at_the_limit_is_parsed(dispatch_client, path, limit_bytes):
    content = b"{}".ljust(limit_bytes)

    response = await dispatch_client.post(path, content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_error")


@pytest.mark.parametrize(("path", "limit_bytes"), LIMITS)
async def test_body_above_the_limit_is_refused(dispatch_client, path, limit_bytes):
    content = b"{}".ljust(limit_bytes + 1)

    response = await dispatch_client.post(path, content=content, headers=JSON_HEADERS)

    assert get_error(response) == (413, "request_too_large")


async def test_chunked_body_is_refused_without_reading_the_remainder(client):
    sent_chunk_count = 0

    async def generate_chunks():
        nonlocal sent_chunk_count
        while sent_chunk_count < 50:
            sent_chunk_count += 1
            yield b" " * MEGABYTE

    response = await client.post("/auth/login", content=generate_chunks(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "request_too_large")
    assert sent_chunk_count == 2
