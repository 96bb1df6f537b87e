async def test_orders_response_forbids_caching(driver_client):
    response = await driver_client.get("/orders")

    assert response.headers["Cache-Control"] == "no-store"
