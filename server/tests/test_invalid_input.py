"""No value in any part of a request to any route gives a 5xx response."""

import copy
import json
import math
from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from curbline.app import create_unconfigured_app
from tests.support import builders
from tests.support.media import JPEG_CONTENT, PNG_CONTENT, post_media, upload_image
from tests.support.valid_requests import build_valid_bodies, build_valid_parameters

EDGE_STRINGS = [
    "nul\x00",
    "\ud800",
    "",
    "x" * 20_000,
    "9" * 30,
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
]
EDGE_NUMBERS = [math.nan, math.inf, 1e308, 2**31, 2**63, -(10**400)]
EDGE_VALUES = [*EDGE_STRINGS, *EDGE_NUMBERS, None, {"\ud800": []}]
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters()),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=5,
)

# A new route joins these lists by itself, and fails until valid_requests.py describes it.
OPERATION_BY_ROUTE = {
    f"{method.upper()} {path}": operation
    for path, operations in create_unconfigured_app().openapi()["paths"].items()
    for method, operation in operations.items()
}
ROUTES_WITH_PARAMETERS = [
    route for route, operation in OPERATION_BY_ROUTE.items() if "parameters" in operation
]
ROUTES_WITH_BODY = [
    route for route, operation in OPERATION_BY_ROUTE.items() if "requestBody" in operation
]
ROUTES_WITH_JSON_BODY = [route for route in ROUTES_WITH_BODY if route != "POST /media"]

use_fixed_seed = settings(
    max_examples=40,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


@pytest.fixture
def api_client(driver_client, tenant):
    driver_client.headers["X-API-Key"] = builders.get_api_key(tenant)
    return driver_client


@pytest.fixture
async def parameters(api_client, assigned_order):
    return build_valid_parameters(assigned_order, await upload_image(api_client))


def list_parameter_names(route, locations=("path", "query")):
    parameters = OPERATION_BY_ROUTE[route].get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] in locations]


def list_field_paths(value):
    if not isinstance(value, dict | list):
        return []
    field_paths = []
    for key, child in value.items() if isinstance(value, dict) else enumerate(value):
        field_paths += [(key,), *((key, *child_path) for child_path in list_field_paths(child))]
    return field_paths


def replace_field(body, field_path, value):
    if not field_path:
        return value
    key, *child_path = field_path
    new_body = copy.copy(body)
    new_body[key] = replace_field(body[key], child_path, value)
    return new_body


async def send_request(api_client, route, parameters, content=None, headers=None):
    encoded = {name: quote(value, "", errors="surrogatepass") for name, value in parameters.items()}
    method, path = route.format_map(encoded).split()
    query = "&".join(f"{name}={encoded[name]}" for name in list_parameter_names(route, ["query"]))
    headers = {"Content-Type": "application/json"} | (headers or {})
    return await api_client.request(method, f"{path}?{query}", content=content, headers=headers)


async def assert_body_is_handled(api_client, route, parameters, body):
    # json.dumps writes the NaN and unpaired surrogates that the client's own encoder refuses.
    response = await send_request(api_client, route, parameters, json.dumps(body))
    if response.is_success:
        # A stored value must also be readable.
        assert (await api_client.get("/dispatch/orders")).status_code == 200
        assert (await api_client.get("/dispatch/drivers")).status_code == 200
    else:
        assert response.is_client_error
        assert response.json().keys() >= {"code", "message"}


@pytest.mark.parametrize("route", ROUTES_WITH_JSON_BODY)
async def test_edge_value_in_any_field(api_client, parameters, route):
    for body_index, *field_path in list_field_paths(build_valid_bodies(route, parameters)):
        for value in EDGE_VALUES:
            # Each body needs a new id, or the server would skip it as a repeat.
            body = replace_field(
                build_valid_bodies(route, parameters)[body_index], field_path, value
            )
            await assert_body_is_handled(api_client, route, parameters, body)


@pytest.mark.parametrize("route", ROUTES_WITH_JSON_BODY)
@use_fixed_seed
@given(data=st.data(), value=JSON_VALUES)
async def test_generated_value_in_any_field(api_client, parameters, route, data, value):
    bodies = build_valid_bodies(route, parameters)
    body_index, *field_path = data.draw(st.sampled_from(list_field_paths(bodies)))

    body = replace_field(bodies[body_index], field_path, value)

    await assert_body_is_handled(api_client, route, parameters, body)


@pytest.mark.parametrize("route", ROUTES_WITH_BODY)
@use_fixed_seed
@given(content=st.binary(), is_multipart=st.booleans())
async def test_generated_bytes_as_the_body(api_client, parameters, route, content, is_multipart):
    headers = {"Content-Type": "multipart/form-data; boundary=a"} if is_multipart else {}

    response = await send_request(api_client, route, parameters, content, headers)

    assert response.status_code == 422


@pytest.mark.parametrize("route", ROUTES_WITH_PARAMETERS)
async def test_edge_value_in_any_parameter(api_client, parameters, route):
    for name in list_parameter_names(route):
        for value in EDGE_STRINGS:
            response = await send_request(api_client, route, parameters | {name: value})
            assert not response.is_server_error


@pytest.mark.parametrize("route", ROUTES_WITH_PARAMETERS)
@use_fixed_seed
@given(data=st.data(), value=st.text() | (st.integers() | st.uuids()).map(str))
async def test_generated_value_in_any_parameter(api_client, parameters, route, data, value):
    name = data.draw(st.sampled_from(list_parameter_names(route)))

    response = await send_request(api_client, route, parameters | {name: value})

    assert not response.is_server_error


@pytest.mark.parametrize(
    ("path", "header_name", "prefix"),
    [("/orders", "Authorization", b"Bearer "), ("/dispatch/orders", "X-API-Key", b"")],
)
@use_fixed_seed
@given(credential=st.binary())
async def test_generated_credential(client, path, header_name, prefix, credential):
    response = await client.get(path, headers={header_name: prefix + credential})

    assert response.status_code == 401


@pytest.mark.parametrize("content", [JPEG_CONTENT, PNG_CONTENT], ids=["JPEG", "PNG"])
@use_fixed_seed
@given(offset=st.integers(0, 700), replacement=st.binary(min_size=1, max_size=8))
async def test_generated_corruption_of_an_image(api_client, content, offset, replacement):
    corrupt_content = content[:offset] + replacement + content[offset + len(replacement) :]

    response = await post_media(api_client, corrupt_content)

    assert response.status_code in (200, 422)
