from contextlib import aclosing

import pytest
from sqlalchemy import func, select

from curbline.core import database as database_module
from curbline.core.database import Database
from curbline.core.errors import DatabaseUnavailableError
from curbline.orders.revisions import lock_tenant
from tests.support.api import get_error
from tests.support.databases import create_temporary_database, execute_on_server, simulate_outage
from tests.support.requests import build_order_request, post_orders


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_health_check_succeeds_without_authentication(client, method):
    assert (await client.request(method, "/health")).status_code == 204


async def test_health_check_fails_during_an_outage(client, database_url):
    async with simulate_outage(database_url):
        response = await client.get("/health")

    assert get_error(response) == (503, "database_unavailable")


async def test_health_check_fails_before_the_first_migration(app, client):
    async with create_temporary_database() as url, aclosing(Database(url)) as empty_database:
        app.state.database = empty_database

        response = await client.get("/health")

    assert get_error(response) == (503, "database_unavailable")


async def test_first_request_after_an_outage_succeeds(driver_client, database_url):
    async with simulate_outage(database_url):
        pass

    assert (await driver_client.get("/orders")).status_code == 200


async def test_connection_lost_inside_a_transaction_is_reported_as_unavailable(database):
    async def query_after_losing_connection():
        async with database.begin() as session:
            process_id = await session.scalar(select(func.pg_backend_pid()))
            await execute_on_server(f"SELECT pg_terminate_backend({process_id}, 5000)")
            await session.execute(select(1))

    with pytest.raises(DatabaseUnavailableError):
        await query_after_losing_connection()


async def test_lock_timeout_is_reported_as_unavailable(
    app, dispatch_client, database, database_url, tenant, monkeypatch
):
    async with database.begin() as session, aclosing(Database(database_url)) as app_database:
        await lock_tenant(session, tenant.id)
        monkeypatch.setattr(database_module, "LOCK_TIMEOUT_MILLISECONDS", 1)
        app.state.database = app_database

        response = await post_orders(dispatch_client, build_order_request())

    assert get_error(response) == (503, "database_unavailable")


async def test_url_can_have_the_postgres_scheme_and_sslmode(database_url):
    separator = "&" if "?" in database_url else "?"
    url = f"{database_url}{separator}sslmode=prefer".replace("postgresql://", "postgres://")

    async with aclosing(Database(url)) as database, database.begin() as session:
        assert await session.scalar(select(1)) == 1
