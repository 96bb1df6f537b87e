import pytest

from tests.support.databases import build_database_url, create_temporary_database


@pytest.fixture
async def empty_database_url():
    async with create_temporary_database() as url:
        yield url


async def test_migrate_prepares_an_empty_database(run_cli, empty_database_url):
    await run_cli("migrate", DATABASE_URL=empty_database_url)

    assert (await run_cli("tenant list", DATABASE_URL=empty_database_url)).stdout == "[]\n"


async def test_repeated_migrate_keeps_the_data(run_cli, tenant):
    result = await run_cli("migrate")

    assert result.exit_code == 0
    assert str(tenant.id) in (await run_cli("tenant list")).stdout


async def test_command_on_an_empty_database_says_to_migrate(run_cli, empty_database_url):
    result = await run_cli("tenant list", DATABASE_URL=empty_database_url)

    assert result.stderr == "Error: The database schema is out of date. Run `curbline migrate`.\n"


async def test_missing_database_is_reported(run_cli):
    result = await run_cli("migrate", DATABASE_URL=build_database_url("curbline_test_missing"))

    assert result.exit_code == 1
    assert result.stderr.startswith("Error: The database at DATABASE_URL is unavailable: ")


@pytest.mark.parametrize("command", ["serve", "worker"])
async def test_invalid_setting_is_named_without_its_value(run_cli, command):
    result = await run_cli(command, JWT_SECRET="hunter2")

    assert result.exit_code == 1
    assert "JWT_SECRET: expected at least 32 characters" in result.stderr
    assert "hunter2" not in result.stderr
