"""Valid request bodies, and the calls that send them."""

from tests.support.builders import PASSWORD

ADDRESS_REQUEST = {"line1": "12 Elm Street", "city": "Hartford"}
LINE_ITEM_REQUEST = {"name": "Cedar mulch", "qty": 2, "unitPriceCents": 500, "lineTotalCents": 1000}


def build_order_request(**overrides):
    return {
        "orderNumber": "1001",
        "customerName": "Sam Rivera",
        "address": ADDRESS_REQUEST,
        "lineItems": [LINE_ITEM_REQUEST],
        "subtotal": 1000,
        "tax": 80,
        "total": 1080,
    } | overrides


async def post_orders(dispatch_client, *orders):
    return await dispatch_client.post("/dispatch/orders", json={"orders": orders})


async def upsert_order(dispatch_client, **overrides):
    response = await post_orders(dispatch_client, build_order_request(**overrides))
    return response.raise_for_status().json()["orders"][0]


async def post_driver(dispatch_client, **overrides):
    body = {"username": "dana", "email": "dana@example.com", "displayName": "Dana Fox"}
    return await dispatch_client.post("/dispatch/drivers", json=body | overrides)


async def put_route(dispatch_client, driver, orders, **fields):
    body = {"orderIds": [str(order.id) for order in orders], **fields}
    return await dispatch_client.put(f"/dispatch/drivers/{driver.id}/route", json=body)


async def put_assignment(dispatch_client, order, driver, **fields):
    body = {"driverId": str(driver.id), **fields}
    return await dispatch_client.put(f"/dispatch/orders/{order.id}/assignment", json=body)


async def post_login(client, username_or_email="dana", password=PASSWORD):
    body = {"usernameOrEmail": username_or_email, "password": password}
    return await client.post("/auth/login", json=body)
