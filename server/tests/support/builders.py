"""Insert committed rows. Keyword arguments override the model's column values."""

from datetime import UTC, datetime
from itertools import count
from uuid import uuid4

import bcrypt

from curbline.accounts.api_keys import hash_api_key
from curbline.accounts.models import Driver, DriverSession, Tenant
from curbline.accounts.tokens import encode_token
from curbline.orders.enums import OrderStatus
from curbline.orders.models import Order
from curbline.orders.revisions import OrderChange, lock_tenant, record_order_changes
from curbline.orders.transitions import assign_order

PASSWORD = "correct horse battery"
MIN_BCRYPT_ROUNDS = 4
PASSWORD_HASH = bcrypt.hashpw(PASSWORD.encode(), bcrypt.gensalt(MIN_BCRYPT_ROUNDS)).decode()
# Keeps a test signed in at whatever time it sets the clock to.
TOKEN_EXPIRY = datetime(2200, 1, 1, tzinfo=UTC)
ADDRESS = {
    "line1": "12 Elm Street",
    "line2": None,
    "city": "Hartford",
    "region": "CT",
    "postal_code": "06103",
    "country": "US",
    "lat": 41.7658,
    "lng": -72.6734,
}
LINE_ITEM = {
    "sku": "MULCH-2",
    "name": "Cedar mulch",
    "qty": 2,
    "unit_price_cents": 500,
    "line_total_cents": 1000,
}

_unique_numbers = count(1)


async def insert_rows(database, *rows):
    async with database.begin() as session:
        for row in rows:
            session.add(row)
            await session.flush()


def get_api_key(tenant):
    return f"api-key-{tenant.id}"


async def create_tenant(database, **overrides):
    defaults = {
        "id": uuid4(),
        "name": "Acme Supply",
        "phone": "+1 (202) 555-0100",
        "email": "orders@acme.example.com",
        "time_zone": "America/New_York",
        "currency": "USD",
    }
    tenant = Tenant(**defaults | overrides)
    tenant.api_key_hash = hash_api_key(get_api_key(tenant))
    await insert_rows(database, tenant)
    return tenant


async def create_driver(database, tenant, username=None, **overrides):
    username = username or f"driver{next(_unique_numbers)}"
    defaults = {
        "email": f"{username}@example.com",
        "display_name": "Dana Fox",
        "password_hash": PASSWORD_HASH,
    }
    driver = Driver(tenant_id=tenant.id, username=username, **defaults | overrides)
    await insert_rows(database, driver)
    return driver


async def create_access_token(database, settings, driver):
    driver_session = DriverSession(driver_id=driver.id, expires_at=TOKEN_EXPIRY)
    await insert_rows(database, driver_session)
    return encode_token(settings, "access", driver_session.id, TOKEN_EXPIRY)


async def create_order(database, tenant, driver=None, **overrides):
    defaults = {
        "external_id": f"external-{next(_unique_numbers)}",
        "order_number": "1001",
        "status": OrderStatus.READY,
        "sequence": 1,
        "customer_name": "Sam Rivera",
        "customer_phone": "(202) 555-0143",
        "dialable_phone": "2025550143",
        "customer_email": "sam@example.com",
        "address": ADDRESS,
        "line_items": [LINE_ITEM],
        "subtotal": 1000,
        "tax": 80,
        "total": 1080,
    }
    order = Order(id=uuid4(), tenant_id=tenant.id)
    values = defaults | {"assigned_driver_id": driver and driver.id} | overrides
    async with database.begin() as session:
        locked_tenant = await lock_tenant(session, tenant.id)
        session.add(order)
        await _change_order(session, locked_tenant, order, values)
    return order


async def update_order(database, order, **values):
    """Change the stored order as a service would, and return its new state."""
    async with database.begin() as session:
        locked_tenant = await lock_tenant(session, order.tenant_id)
        stored_order = await session.get_one(Order, order.id)
        await _change_order(session, locked_tenant, stored_order, values)
    return stored_order


async def _change_order(session, locked_tenant, order, values):
    change = OrderChange(order, previous_driver_id=order.assigned_driver_id)
    if values.get("assigned_driver_id"):
        assign_order(order, values["assigned_driver_id"], values.get("sequence", order.sequence))
    for name, value in values.items():
        setattr(order, name, value)
    if "finished_at" not in values:
        order.finished_at = datetime.now(UTC) if order.is_finished else None
    await record_order_changes(session, locked_tenant, [change])
