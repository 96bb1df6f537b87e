"""No value in any field of a request gives a 5xx response."""

import copy
import json
import math

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.builders import PASSWORD, PASSWORD_HASH
from tests.support.requests import ADDRESS_REQUEST, build_order_request

EDGE_VALUES = [
    "nul\x00",
    "\ud800",
    "",
    "x" * 100_000,
    math.nan,
    math.inf,
    1e308,
    2**31,
    2**63,
    -(10**400),
    None,
    {"\ud800": []},
]
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters()),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=5,
)
REQUEST_NAMES = [
    "login",
    "refresh",
    "logout",
    "driver",
    "imported driver",
    "orders",
    "route",
    "assignment",
]


@pytest.fixture(params=REQUEST_NAMES)
def valid_request(request, driver, assigned_order):
    account = {"username": "lee", "email": "lee@example.com", "displayName": "Lee", "active": True}
    order = build_order_request(
        externalId="pos-7",
        customerPhone="202-555-0143",
        customerEmail="sam@example.com",
        address=ADDRESS_REQUEST | {"lat": 41.7, "lng": -72.6},
        dispatchNotes="Side door",
        status="Ready",
    )
    route = {"orderIds": [str(assigned_order.id)], "startSequence": 1}
    assignment = {"driverId": str(driver.id), "sequence": 1}
    return {
        "login": ("POST", "/auth/login", {"usernameOrEmail": "dana", "password": PASSWORD}),
        "refresh": ("POST", "/auth/refresh", {"refreshToken": "token"}),
        "logout": ("POST", "/auth/logout", {"refreshToken": "token"}),
        "driver": ("POST", "/dispatch/drivers", account | {"password": PASSWORD}),
        "imported driver": ("POST", "/dispatch/drivers", account | {"passwordHash": PASSWORD_HASH}),
        "orders": ("POST", "/dispatch/orders", {"orders": [order]}),
        "route": ("PUT", f"/dispatch/drivers/{driver.id}/route", route),
        "assignment": ("PUT", f"/dispatch/orders/{assigned_order.id}/assignment", assignment),
    }[request.param]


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


async def assert_no_server_error(dispatch_client, method, path, body):
    # json.dumps writes the NaN and unpaired surrogates that the client's own encoder refuses.
    response = await dispatch_client.request(
        method, path, content=json.dumps(body), headers={"Content-Type": "application/json"}
    )
    if response.is_success:
        # A stored value must also be readable.
        assert (await dispatch_client.get("/dispatch/orders")).status_code == 200
    else:
        assert response.is_client_error
        assert response.json().keys() >= {"code", "message"}


async def test_edge_value_in_any_field_gives_no_server_error(dispatch_client, valid_request):
    method, path, body = valid_request

    for field_path in list_field_paths(body):
        for value in EDGE_VALUES:
            invalid_body = replace_field(body, field_path, value)
            await assert_no_server_error(dispatch_client, method, path, invalid_body)


@settings(
    max_examples=40,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(data=st.data(), value=JSON_VALUES)
async def test_generated_value_in_any_field_gives_no_server_error(
    dispatch_client, valid_request, data, value
):
    method, path, body = valid_request
    field_path = data.draw(st.sampled_from(list_field_paths(body)))

    await assert_no_server_error(
        dispatch_client, method, path, replace_field(body, field_path, value)
    )
