import json

from tests.support.api import get_error
from tests.support.requests import post_login


def build_create_command(tenant):
    return f"driver create --tenant {tenant.id} --username Dana --email d@example.com --name Dana"


async def test_created_driver_signs_in_with_the_piped_password(run_cli, client, tenant):
    result = await run_cli(build_create_command(tenant), stdin="piped password\n")

    response = await post_login(client, password="piped password")
    assert json.loads(result.stdout) == {"id": response.json()["user"]["id"]}


async def test_create_does_not_overwrite_an_existing_driver(run_cli, client, tenant, driver):
    result = await run_cli(build_create_command(tenant), stdin="piped password\n")

    assert result.stderr == "Error: username 'dana' belongs to another account\n"
    assert (await post_login(client)).status_code == 200


async def test_create_refuses_a_short_password_without_printing_it(run_cli, tenant):
    result = await run_cli(build_create_command(tenant), stdin="hunter2\n")

    assert result.exit_code == 1
    assert result.stderr == "Error: password: String should have at least 8 characters\n"


async def test_set_password_replaces_the_password(run_cli, client, driver):
    await run_cli("driver set-password DANA", stdin="a new password\n")

    assert (await post_login(client, password="a new password")).status_code == 200
    assert (await post_login(client)).status_code == 401


async def test_set_password_signs_the_driver_out(run_cli, driver_client):
    await run_cli("driver set-password dana", stdin="a new password\n")

    assert get_error(await driver_client.get("/orders")) == (401, "invalid_token")


async def test_deactivate_blocks_sign_in(run_cli, client, driver):
    await run_cli("driver deactivate Dana")

    assert get_error(await post_login(client)) == (403, "account_inactive")


async def test_unknown_username_is_reported(run_cli):
    result = await run_cli("driver deactivate nobody")

    assert result.exit_code == 1
    assert result.stderr == "Error: No driver has the username 'nobody'\n"
