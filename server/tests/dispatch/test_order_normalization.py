import pytest

from tests.support.api import fetch_dispatch_order
from tests.support.requests import ADDRESS_REQUEST, build_order_request, post_orders, upsert_order


async def store_order(dispatch_client, **fields):
    """Return the stored order and the codes of its warnings."""
    result = await upsert_order(dispatch_client, **fields)
    order = await fetch_dispatch_order(dispatch_client, result["id"])
    return order, [warning["code"] for warning in result["warnings"]]


async def test_text_is_trimmed(dispatch_client):
    order, _ = await store_order(dispatch_client, customerName="\u00a0Sam Rivera \n")

    assert order["customerName"] == "Sam Rivera"


@pytest.mark.parametrize("field", ["customerPhone", "customerEmail", "dispatchNotes"])
async def test_blank_optional_field_is_null_without_a_warning(dispatch_client, field):
    order, warning_codes = await store_order(dispatch_client, **{field: "  "})

    assert (order[field], warning_codes) == (None, [])


async def test_number_is_accepted_for_a_text_field(dispatch_client):
    order, _ = await store_order(dispatch_client, orderNumber=1001, customerPhone=2025550143)

    assert (order["orderNumber"], order["customerPhone"]) == ("1001", "2025550143")


@pytest.mark.parametrize(
    ("address", "expected_status"),
    [
        ({"line1": "12 Elm Street", "city": "Hartford"}, 200),
        ({"line1": "12 Elm Street", "postalCode": "06103"}, 200),
        ({"line1": "12 Elm Street", "city": " ", "region": "CT"}, 422),
        ({"line1": " ", "city": "Hartford"}, 422),
    ],
)
async def test_address_needs_line1_and_a_city_or_postal_code(
    dispatch_client, address, expected_status
):
    response = await post_orders(dispatch_client, build_order_request(address=address))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [
        (51.48, 0, (51.48, 0)),
        (-90, 180, (-90, 180)),
        ("36.5", " -6.25", (36.5, -6.25)),
        ("", "", (None, None)),
    ],
)
async def test_valid_coordinates_are_kept(dispatch_client, lat, lng, expected):
    address = ADDRESS_REQUEST | {"lat": lat, "lng": lng}

    order, warning_codes = await store_order(dispatch_client, address=address)

    assert (order["address"]["lat"], order["address"]["lng"]) == expected
    assert warning_codes == []


@pytest.mark.parametrize(
    ("lat", "lng"),
    [(0, 0), (41.7, None), (None, -72.6), (90.1, 10), (10, -180.1), ("NaN", 10), ("n/a", "n/a")],
)
async def test_invalid_coordinates_are_dropped_with_a_warning(dispatch_client, lat, lng):
    address = ADDRESS_REQUEST | {"lat": lat, "lng": lng}

    order, warning_codes = await store_order(dispatch_client, address=address)

    assert (order["address"]["lat"], order["address"]["lng"]) == (None, None)
    assert warning_codes == ["invalid_coordinates"]


async def test_email_domain_is_lowercased(dispatch_client):
    order, _ = await store_order(dispatch_client, customerEmail=" Sam@Example.COM ")

    assert order["customerEmail"] == "Sam@example.com"


@pytest.mark.parametrize(
    "email", ["none", "sam@example", "sam@example.com\nlee@example.com", "a" * 300 + "@example.com"]
)
async def test_invalid_email_is_dropped_with_a_warning(dispatch_client, email):
    order, warning_codes = await store_order(dispatch_client, customerEmail=email)

    assert (order["customerEmail"], warning_codes) == (None, ["invalid_email"])


async def test_phone_is_kept_as_typed_beside_its_dialable_form(dispatch_client):
    order, _ = await store_order(dispatch_client, customerPhone="(202) 555-0143 x12")

    assert (order["customerPhone"], order["dialablePhone"]) == ("(202) 555-0143 x12", "2025550143")


async def test_undialable_phone_is_kept_with_a_warning(dispatch_client):
    order, warning_codes = await store_order(dispatch_client, customerPhone="ask at desk")

    assert (order["customerPhone"], order["dialablePhone"]) == ("ask at desk", None)
    assert warning_codes == ["invalid_phone"]
