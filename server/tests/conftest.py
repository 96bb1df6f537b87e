from contextlib import AsyncExitStack, aclosing

import httpx2
import pytest

from curbline.accounts import passwords
from curbline.app import create_app
from curbline.core.database import CONNECT_ERRORS, Database
from curbline.core.logging import configure_logging
from curbline.core.settings import Settings
from tests.support import builders, databases
from tests.support.sockets import run_server


@pytest.fixture(scope="session", autouse=True)
def configure_test_logging():
    configure_logging()


@pytest.fixture(autouse=True)
def reduce_bcrypt_cost(monkeypatch):
    monkeypatch.setattr(passwords, "BCRYPT_ROUNDS", builders.MIN_BCRYPT_ROUNDS)


@pytest.fixture(scope="session")
async def database_url():
    try:
        await databases.execute_on_server("SELECT 1")
    except CONNECT_ERRORS as error:
        pytest.exit(f"Cannot connect to PostgreSQL ({error}). Start it, or set DATABASE_URL.", 1)
    async with databases.create_temporary_database() as url:
        await databases.migrate_database(url)
        yield url


@pytest.fixture(scope="session")
async def shared_database(database_url):
    async with aclosing(Database(database_url)) as database:
        yield database


@pytest.fixture
async def database(shared_database):
    await databases.delete_all_rows(shared_database)
    return shared_database


@pytest.fixture
def settings(database_url, tmp_path):
    """The API only checks that both channels are set; it never connects to them."""
    return Settings(
        database_url=database_url,
        jwt_secret="test-secret-of-at-least-32-characters",
        public_url="https://curbline.example.com",
        media_directory=tmp_path / "media",
        smtp_url="smtp://mail.invalid:25",
        sms_gateway_url="http://sms.invalid/cgi-bin/sendsms?username=curbline&password=secret",
        cors_origins=[],
    )


@pytest.fixture
def app(settings, database):
    app = create_app(settings)
    app.state.database = database
    return app


@pytest.fixture
async def create_client(app):
    async with AsyncExitStack() as exit_stack:

        def create_with_headers(headers=None):
            transport = httpx2.ASGITransport(app)
            client = httpx2.AsyncClient(transport=transport, base_url="http://api", headers=headers)
            exit_stack.push_async_callback(client.aclose)
            return client

        yield create_with_headers


@pytest.fixture
def create_driver_client(create_client, database, settings):
    async def create_for_driver(driver):
        access_token = await builders.create_access_token(database, settings, driver)
        return create_client({"Authorization": f"Bearer {access_token}"})

    return create_for_driver


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
async def tenant(database):
    return await builders.create_tenant(database)


@pytest.fixture
async def other_tenant(database):
    return await builders.create_tenant(database, name="Birch Hardware")


@pytest.fixture
async def driver(database, tenant):
    return await builders.create_driver(database, tenant, "dana")


@pytest.fixture
async def other_driver(database, tenant):
    return await builders.create_driver(database, tenant, "omar", display_name="Omar Haddad")


@pytest.fixture
async def assigned_order(database, tenant, driver):
    return await builders.create_order(database, tenant, driver)


@pytest.fixture
async def driver_client(create_driver_client, driver):
    return await create_driver_client(driver)


@pytest.fixture
async def other_driver_client(create_driver_client, other_driver):
    return await create_driver_client(other_driver)


@pytest.fixture
def dispatch_client(create_client, tenant):
    return create_client({"X-API-Key": builders.get_api_key(tenant)})


@pytest.fixture
def other_dispatch_client(create_client, other_tenant):
    return create_client({"X-API-Key": builders.get_api_key(other_tenant)})


@pytest.fixture
async def socket_url(settings, database):
    async with run_server(settings) as url:
        yield url
