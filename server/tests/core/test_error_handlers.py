import pytest

from tests.support.api import get_error
from tests.support.requests import build_order_request, post_driver, post_orders


async def test_unknown_path_is_not_found(client):
    response = await client.get("/unknown")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "Not Found"}


async def test_wrong_method_is_not_allowed(client):
    assert get_error(await client.delete("/orders")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b'"\xff"', b"[" * 100_000, b"9" * 5000],
    ids=["empty", "truncated", "array", "invalid UTF-8", "deeply nested", "oversized integer"],
)
async def test_malformed_body_is_a_validation_error(client, content):
    headers = {"Content-Type": "application/json"}

    response = await client.post("/auth/login", content=content, headers=headers)

    assert get_error(response) == (422, "validation_error")


async def test_validation_error_names_the_field_and_value(dispatch_client):
    response = await post_orders(dispatch_client, build_order_request(total=10.8))

    assert response.json() == {
        "code": "validation_error",
        "message": "orders.0.total: Input should be a valid integer, "
        "got a number with a fractional part (received 10.8)",
    }


async def test_validation_error_lists_at_most_ten_fields(dispatch_client):
    orders = [build_order_request(orderNumber=number, total=None) for number in range(12)]

    response = await post_orders(dispatch_client, *orders)

    assert response.json()["message"].endswith(
        "orders.9.total: Input should be a valid integer; and 2 more"
    )


@pytest.mark.parametrize("field", ["password", "passwordHash"])
async def test_validation_error_omits_a_secret_value(dispatch_client, field):
    response = await post_driver(dispatch_client, **{field: "hunter2"})

    assert response.json()["message"].startswith(f"{field}: ")
    assert "hunter2" not in response.text


async def test_json_without_its_content_type_is_explained_and_not_echoed(client):
    response = await client.post("/auth/login", content='{"password": "hunter2"}')

    assert response.json() == {
        "code": "validation_error",
        "message": "body: expected the header Content-Type: application/json",
    }
