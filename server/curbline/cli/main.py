"""The `curbline` command."""

import asyncio
import signal
import sys
from typing import Annotated

import structlog
import typer
import uvicorn
from alembic import command

from curbline import worker
from curbline.cli import driver_commands, tenant_commands
from curbline.cli.execution import load_settings, report_errors
from curbline.core.logging import configure_logging
from curbline.core.settings import DatabaseSettings, Settings
from curbline.migrations.config import build_alembic_config

SHUTDOWN_TIMEOUT_SECONDS = 20
# Longer than a reverse proxy's usual 60 s, so that the proxy never reuses a closing connection.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
MAX_SOCKET_MESSAGE_BYTES = 16 * 1024

logger = structlog.get_logger(__name__)

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(tenant_commands.app, name="tenant")
app.add_typer(driver_commands.app, name="driver")


@app.callback()
def install_error_reporting(context: typer.Context) -> None:
    """The Curbline server. Its settings are environment variables."""
    context.with_resource(report_errors())


@app.command("migrate")
def migrate_database() -> None:
    """Create or update the database schema."""
    command.upgrade(build_alembic_config(load_settings(DatabaseSettings)), "head")
    typer.echo("The database schema is up to date.")


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of API processes.")] = 1,
) -> None:
    """Serve the HTTP and WebSocket API."""
    # Reports an invalid setting once, before each API process would fail on it.
    load_settings(Settings)
    configure_logging()
    logger.info("server_starting", host=host, port=port, workers=workers)
    # After a graceful shutdown, uvicorn raises the signal again; the default status would be 143.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))
    uvicorn.run(
        "curbline.app:create_app_from_environment",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Messages are too short to compress, and a compressor costs memory for each socket.
        ws_per_message_deflate=False,
    )


@app.command("worker")
def run_worker() -> None:
    """Send queued emails and texts, and delete expired records."""
    settings = load_settings(Settings)
    configure_logging()
    asyncio.run(worker.run_worker(settings))
