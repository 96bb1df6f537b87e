"""Covers every route in the OpenAPI document, so that a new one cannot be public by mistake."""

import re
from uuid import uuid4

import pytest

from curbline.openapi import build_openapi_document
from tests.support.api import get_error

PUBLIC_PATH_PREFIXES = ("/auth/", "/health", "/t/")
PROTECTED_ROUTES = [
    (method, path)
    for path, operations in build_openapi_document()["paths"].items()
    for method in operations
    if not path.startswith(PUBLIC_PATH_PREFIXES)
]
DISPATCH_ROUTES = [route for route in PROTECTED_ROUTES if route[1].startswith("/dispatch/")]
DRIVER_ROUTES = [route for route in PROTECTED_ROUTES if route not in DISPATCH_ROUTES]


def fill_path_parameters(path):
    return re.sub(r"{\w+}", str(uuid4()), path)


@pytest.mark.parametrize(("method", "path"), DRIVER_ROUTES)
async def test_driver_route_needs_an_access_token(dispatch_client, method, path):
    response = await dispatch_client.request(method, fill_path_parameters(path))

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize(("method", "path"), DISPATCH_ROUTES)
async def test_dispatch_route_needs_an_api_key(driver_client, method, path):
    response = await driver_client.request(method, fill_path_parameters(path))

    assert get_error(response) == (401, "invalid_api_key")


async def test_unknown_api_key_is_refused(client, tenant):
    response = await client.get("/dispatch/drivers", headers={"X-API-Key": "unknown"})

    assert get_error(response) == (401, "invalid_api_key")
