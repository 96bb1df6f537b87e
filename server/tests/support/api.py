"""Shortcuts for reading API responses."""


async def fetch_order(driver_client, order_id):
    """Return the order as GET /orders lists it, or None."""
    response = await driver_client.get("/orders")
    orders_by_id = {order["id"]: order for order in response.raise_for_status().json()["orders"]}
    return orders_by_id.get(str(order_id))


async def fetch_dispatch_order(dispatch_client, order_id):
    response = await dispatch_client.get(f"/dispatch/orders/{order_id}")
    return response.raise_for_status().json()


def get_error(response):
    return response.status_code, response.json()["code"]


async def fetch_stops(driver_client):
    """Return the sequence and order number of each order that GET /orders lists."""
    orders = (await driver_client.get("/orders")).json()["orders"]
    return [(order["sequence"], order["orderNumber"]) for order in orders]
