"""Shift and ping requests. A `time` is "HH:MM" in UTC, on one fixed day."""


def build_timestamp(time):
    return f"2026-03-02T{time}:00Z"


def build_ping(time, **overrides):
    return {"lat": 41.76, "lng": -72.67, "accuracyM": 8, "at": build_timestamp(time)} | overrides


async def upload_pings(driver_client, *pings):
    response = await driver_client.post("/location", json={"pings": pings})
    assert response.status_code == 204, response.text


async def put_shift(driver_client, time, *, on_clock=True, sharing=True):
    body = {"onClock": on_clock, "sharing": sharing, "changedAt": build_timestamp(time)}
    response = await driver_client.put("/shift", json=body)
    assert response.status_code == 204, response.text


async def fetch_dispatch_driver(dispatch_client, driver_id):
    response = await dispatch_client.get("/dispatch/drivers")
    drivers = response.raise_for_status().json()["drivers"]
    return next(driver for driver in drivers if driver["id"] == str(driver_id))


async def fetch_pings(dispatch_client, driver_id, start_time="00:00", end_time="23:59"):
    response = await dispatch_client.get(
        f"/dispatch/drivers/{driver_id}/locations",
        params={"from": build_timestamp(start_time), "to": build_timestamp(end_time)},
    )
    return response.raise_for_status().json()["pings"]
