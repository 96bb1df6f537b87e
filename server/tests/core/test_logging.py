import json

import pytest
import structlog

from curbline.core.logging import create_log_formatter
from tests.support.builders import PASSWORD, get_api_key
from tests.support.requests import post_login, upsert_order


@pytest.fixture(autouse=True)
def use_production_formatter(caplog, monkeypatch):
    monkeypatch.setattr(caplog.handler, "formatter", create_log_formatter())


async def test_request_is_logged_under_its_route_template(dispatch_client, assigned_order, caplog):
    await dispatch_client.get(f"/dispatch/orders/{assigned_order.id}")

    entry = json.loads(caplog.text)
    del entry["timestamp"], entry["duration_ms"]
    assert entry == {
        "event": "request",
        "level": "info",
        "method": "GET",
        "route": "/dispatch/orders/{order_id}",
        "status": 200,
    }


async def test_logs_hold_no_credentials(client, dispatch_client, tenant, driver, caplog):
    tokens = (await post_login(client)).json()
    await client.get("/orders", headers={"Authorization": f"Bearer {tokens['accessToken']}"})
    await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})
    await dispatch_client.get("/dispatch/drivers")

    credentials = [PASSWORD, tokens["accessToken"], tokens["refreshToken"], get_api_key(tenant)]
    assert len(caplog.records) == 4
    assert [value for value in credentials if value in caplog.text] == []


async def test_logs_hold_no_customer_data(dispatch_client, caplog):
    await upsert_order(dispatch_client, customerEmail="sam-at-example", customerPhone="555-0143")

    customer_values = ["Rivera", "Elm Street", "sam-at-example", "555-0143"]
    assert len(caplog.records) == 1
    assert [value for value in customer_values if value in caplog.text] == []


@pytest.mark.parametrize("path_template", ["/t/{}", "/t/{}/", "/t/{}/unknown", "/health?token={}"])
async def test_logs_hold_no_tracking_token(client, assigned_order, caplog, path_template):
    await client.get(path_template.format(assigned_order.tracking_token))

    assert len(caplog.records) == 1
    assert assigned_order.tracking_token not in caplog.text


def test_logged_exception_has_its_type_but_not_its_message(caplog):
    customer_name = "Sam Rivera"

    try:
        int(customer_name)
    except ValueError:
        structlog.get_logger("curbline").exception("parse_failed")

    assert json.loads(caplog.text)["exception"].endswith("builtins.ValueError")
    assert customer_name not in caplog.text
