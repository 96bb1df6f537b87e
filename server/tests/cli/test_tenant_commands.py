import json

import pytest

from tests.support.api import get_error

CREATE_COMMAND = (
    "tenant create --name ' Acme Supply ' --phone '202 555 0100' --email orders@Example.com "
    "--time-zone america/new_york"
)


async def list_drivers(client, result):
    api_key = json.loads(result.stdout)["apiKey"]
    return await client.get("/dispatch/drivers", headers={"X-API-Key": api_key})


async def test_create_prints_a_valid_api_key(run_cli, client):
    result = await run_cli(CREATE_COMMAND)

    assert (await list_drivers(client, result)).status_code == 200


async def test_list_prints_normalized_fields_and_no_key(run_cli):
    tenant_id = json.loads((await run_cli(CREATE_COMMAND)).stdout)["id"]

    result = await run_cli("tenant list")

    assert json.loads(result.stdout) == [
        {
            "id": tenant_id,
            "name": "Acme Supply",
            "phone": "202 555 0100",
            "email": "orders@example.com",
            "timeZone": "America/New_York",
            "currency": "USD",
        }
    ]


@pytest.mark.parametrize("option", ["--phone", "--email", "--time-zone", "--currency"])
async def test_create_refuses_an_invalid_option(run_cli, option):
    result = await run_cli(f"{CREATE_COMMAND} {option} nonsense")

    assert result.exit_code == 1
    assert result.stderr.endswith("(received 'nonsense')\n")


async def test_update_changes_only_the_given_fields(run_cli, tenant):
    await run_cli(f"tenant update {tenant.id} --currency eur")

    [details] = json.loads((await run_cli("tenant list")).stdout)
    assert (details["currency"], details["name"]) == ("EUR", "Acme Supply")


async def test_rename_reaches_the_text_preview_in_the_next_delta(
    run_cli, driver_client, tenant, assigned_order
):
    await run_cli(f"tenant update {tenant.id} --name 'Acme Garden'")

    [order] = (await driver_client.get("/orders", params={"since": 1})).json()["orders"]
    assert "your Acme Garden order" in order["smsPreview"]


async def test_rotate_key_replaces_the_previous_key(run_cli, client, dispatch_client, tenant):
    result = await run_cli(f"tenant rotate-key {tenant.id}")

    assert (await list_drivers(client, result)).status_code == 200
    assert get_error(await dispatch_client.get("/dispatch/drivers")) == (401, "invalid_api_key")


async def test_unknown_tenant_is_reported(run_cli):
    result = await run_cli("tenant rotate-key 00000000-0000-0000-0000-000000000000")

    assert result.exit_code == 1
    assert result.stderr == "Error: Tenant 00000000-0000-0000-0000-000000000000 was not found\n"
