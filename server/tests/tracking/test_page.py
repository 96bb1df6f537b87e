import re
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from markupsafe import Markup
from sqlalchemy import update

from curbline.accounts.models import Driver, DriverShift, Tenant
from curbline.locations.models import LastLocation
from curbline.orders.enums import (
    ClockEventSource,
    ClockEventType,
    MessageChannel,
    MessageStatus,
    OrderStatus,
    OutcomeType,
)
from curbline.orders.history_models import ClockEvent, CustomerMessage, Outcome
from tests.messages.api import request_sms
from tests.support.builders import ADDRESS, create_order, insert_rows, update_order

NOW = datetime(2027, 1, 8, 19, 42, tzinfo=UTC)
TRUCK_LOCATION = {"lat": 41.74321, "lng": -72.68765}


@pytest.fixture
async def live_order(time_machine, database, driver, driver_client, assigned_order):
    time_machine.move_to(NOW, tick=False)
    await request_sms(driver_client, assigned_order)
    await insert_rows(
        database,
        DriverShift(driver_id=driver.id, on_clock=True, sharing=True, changed_at=NOW),
        LastLocation(driver_id=driver.id, at=NOW - timedelta(seconds=20), **TRUCK_LOCATION),
    )
    return assigned_order


async def fetch_html(client, order, user_agent="Android"):
    response = await client.get(f"/t/{order.tracking_token}", headers={"User-Agent": user_agent})
    return response.raise_for_status().text


async def fetch_text(client, order):
    return Markup((await fetch_html(client, order)).partition("<body>")[2]).striptags()


async def fetch_map_location(client, order):
    match = re.search(r'href="geo:([^?]+)', await fetch_html(client, order))
    return match and match[1]


async def update_all_rows(database, model, **values):
    async with database.begin() as session:
        await session.execute(update(model).values(values))


async def finish_order(database, order, status):
    ids = {"id": uuid4(), "order_id": order.id, "driver_id": order.assigned_driver_id}
    await insert_rows(database, Outcome(**ids, type=OutcomeType(status), at=NOW))
    await update_order(database, order, status=OrderStatus(status))


async def test_page_links_to_the_companys_phone(client, assigned_order):
    assert 'href="tel:+12025550100"' in await fetch_html(client, assigned_order)


@pytest.mark.parametrize(
    ("order_values", "expected_title"),
    [
        ({"status": OrderStatus.READY}, "Your order is ready"),
        ({"status": OrderStatus.ON_TRUCK}, "Your order is on the truck"),
        ({"status": OrderStatus.REMOVED, "assigned_driver_id": None}, "scheduling your delivery"),
    ],
)
async def test_title_follows_the_order(
    database, client, assigned_order, order_values, expected_title
):
    await update_order(database, assigned_order, **order_values)

    assert expected_title in await fetch_text(client, assigned_order)


@pytest.mark.parametrize(
    ("status", "expected_text"),
    [
        ("Complete", "Your order was delivered Jan 8, 2027 at 2:42 PM"),
        ("Undeliverable", "We couldn\u2019t deliver your order Jan 8, 2027 at 2:42 PM"),
    ],
)
async def test_finished_order_shows_its_outcome(
    database, client, assigned_order, status, expected_text
):
    await finish_order(database, assigned_order, status)

    assert expected_text in await fetch_text(client, assigned_order)


async def test_live_page_shows_the_driver_age_and_distance(client, live_order):
    text = await fetch_text(client, live_order)

    assert "Dana is on the way" in text
    assert "Updated 20 sec ago 1.7 mi away Next stop is yours" in text


@pytest.mark.parametrize(
    ("user_agent", "expected_url"),
    [
        ("Mozilla/5.0 (Linux; Android 15)", "geo:41.74321,-72.68765?q=41.74321,-72.68765"),
        ("Mozilla/5.0 (iPhone)", "https://maps.apple.com/?ll=41.74321,-72.68765"),
        ("Mozilla/5.0 (Windows NT 10.0)", "https://www.openstreetmap.org/?mlat=41.74321"),
    ],
)
async def test_map_link_suits_the_platform(client, live_order, user_agent, expected_url):
    assert f'href="{expected_url}' in await fetch_html(client, live_order, user_agent)


async def test_only_earlier_open_stops_are_counted(database, tenant, driver, client, live_order):
    await update_order(database, live_order, sequence=4)
    await create_order(database, tenant, driver, sequence=1, status=OrderStatus.COMPLETE)
    removed_order = await create_order(database, tenant, driver, sequence=1)
    await update_order(database, removed_order, status=OrderStatus.REMOVED, assigned_driver_id=None)
    for sequence in [2, 3, 5]:
        await create_order(database, tenant, driver, sequence=sequence)

    assert "2 stops before yours" in await fetch_text(client, live_order)


async def test_location_is_rounded_while_another_stop_is_first(
    database, tenant, driver, client, live_order
):
    await create_order(database, tenant, driver, sequence=0)

    assert await fetch_map_location(client, live_order) == "41.74000,-72.69000"


async def test_location_is_rounded_at_a_finished_stop(database, tenant, driver, client, live_order):
    address = ADDRESS | TRUCK_LOCATION
    await create_order(database, tenant, driver, status=OrderStatus.COMPLETE, address=address)

    assert await fetch_map_location(client, live_order) == "41.74000,-72.69000"


async def test_location_is_rounded_at_a_removed_stop(database, tenant, driver, client, live_order):
    order = await create_order(
        database, tenant, driver, sequence=2, address=ADDRESS | TRUCK_LOCATION
    )
    await update_order(database, order, status=OrderStatus.REMOVED, assigned_driver_id=None)

    assert await fetch_map_location(client, live_order) == "41.74000,-72.69000"


@pytest.mark.parametrize("is_reassigned", [False, True])
async def test_location_is_rounded_at_a_stop_that_dispatch_took_back(
    database, tenant, driver, other_driver, client, live_order, is_reassigned
):
    former_order = await create_order(database, tenant, driver, address=ADDRESS | TRUCK_LOCATION)
    new_driver_id = other_driver.id if is_reassigned else None

    await update_order(database, former_order, assigned_driver_id=new_driver_id)

    assert await fetch_map_location(client, live_order) == "41.74000,-72.69000"


async def test_location_is_rounded_while_clocked_in_at_a_later_stop(
    database, tenant, driver, client, live_order
):
    address = ADDRESS | {"lat": None, "lng": None}
    later_order = await create_order(database, tenant, driver, sequence=2, address=address)
    clock_in = ClockEvent(
        id=uuid4(),
        order_id=later_order.id,
        driver_id=driver.id,
        type=ClockEventType.IN,
        source=ClockEventSource.MANUAL,
        at=NOW,
    )
    await insert_rows(database, clock_in)

    assert await fetch_map_location(client, live_order) == "41.74000,-72.69000"


@pytest.mark.parametrize(
    ("model", "values"),
    [
        (DriverShift, {"sharing": False}),
        (LastLocation, {"at": NOW - timedelta(minutes=5)}),
        (CustomerMessage, {"received_at": NOW - timedelta(hours=12)}),
        (CustomerMessage, {"status": MessageStatus.FAILED}),
        (CustomerMessage, {"channel": MessageChannel.EMAIL}),
    ],
)
async def test_location_needs_sharing_a_recent_ping_and_a_recent_sms(
    database, client, live_order, model, values
):
    await update_all_rows(database, model, **values)

    assert await fetch_map_location(client, live_order) is None
    assert "Dana" not in await fetch_text(client, live_order)


async def test_finished_order_has_no_location(database, client, live_order):
    await finish_order(database, live_order, "Complete")

    assert await fetch_map_location(client, live_order) is None


async def test_former_drivers_sms_gives_no_location(database, client, live_order, other_driver):
    await update_all_rows(database, CustomerMessage, driver_id=other_driver.id)

    assert await fetch_map_location(client, live_order) is None


async def test_page_has_no_prices_contact_details_or_other_customers(
    database, tenant, driver, client, live_order
):
    await create_order(database, tenant, driver, sequence=0, customer_name="Priya Natarajan")

    html = await fetch_html(client, live_order)

    private_values = ["10.80", "Rivera", "0143", "sam@", "Elm Street", "Priya", "Dana Fox"]
    assert [value for value in private_values if value in html] == []


@pytest.mark.parametrize(
    ("name", "expected_company", "expected_title"),
    [
        ("Nguyễn Thị Ánh", "Nguyễn Thị Ánh", "Nguyễn is on the way"),
        ("<b>Lee & Co", "<b>Lee & Co", "<b>Lee is on the way"),
        ("Ana\nSilva", "Ana Silva", "Ana is on the way"),
    ],
)
async def test_names_stay_text(
    database, client, live_order, name, expected_company, expected_title
):
    await update_all_rows(database, Tenant, name=name)
    await update_all_rows(database, Driver, display_name=name)

    assert f"{expected_company} #1001 {expected_title}" in await fetch_text(client, live_order)


async def test_page_is_not_cached_indexed_or_referred(client, assigned_order):
    response = await client.get(f"/t/{assigned_order.tracking_token}")

    assert response.headers["Cache-Control"] == "no-store"
    assert response.headers["X-Robots-Tag"] == "noindex, nofollow"
    assert response.headers["Referrer-Policy"] == "no-referrer"


async def test_page_forbids_third_party_requests(client, assigned_order):
    response = await client.get(f"/t/{assigned_order.tracking_token}")

    assert response.headers["Content-Security-Policy"].startswith("default-src 'none';")


@pytest.mark.parametrize("token", ["0" * 32, "", "a/b", "%00", "%ff"])
async def test_unknown_token_gets_a_404_page(client, token):
    response = await client.get(f"/t/{token}")

    assert response.status_code == 404
    assert "find that delivery" in response.text


async def test_token_stays_out_of_the_logs(caplog, client, assigned_order):
    await fetch_html(client, assigned_order)

    assert "/t/{tracking_token" in caplog.text
    assert assigned_order.tracking_token not in caplog.text
