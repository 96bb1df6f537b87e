import asyncio
import shlex

import pytest
from typer.testing import CliRunner

from curbline.cli import app as cli_app


@pytest.fixture
def run_cli(database, database_url):
    async def run_command(command_line, stdin=None, **variables):
        environment = {"DATABASE_URL": database_url, **variables}
        # Each command starts an event loop of its own.
        return await asyncio.to_thread(
            CliRunner().invoke,
            cli_app,
            shlex.split(command_line),
            input=stdin,
            env=environment,
            catch_exceptions=False,
        )

    return run_command
