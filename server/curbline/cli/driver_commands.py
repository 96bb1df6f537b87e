import sys
from typing import Annotated
from uuid import UUID

import typer

from curbline.accounts import drivers
from curbline.accounts.driver_schemas import DriverRequest, PasswordChange
from curbline.accounts.schemas import normalize_account_name
from curbline.cli.execution import print_json, run_in_transaction

app = typer.Typer(help="Manage drivers' accounts.", no_args_is_help=True)


@app.command("create")
def create_driver(
    tenant_id: Annotated[UUID, typer.Option("--tenant", help="The tenant's id.")],
    username: Annotated[str, typer.Option()],
    email: Annotated[str, typer.Option()],
    name: Annotated[str, typer.Option(help="The driver's full name.")],
) -> None:
    """Create a driver, and print its id. The password is read from a prompt or standard input."""
    request = DriverRequest(
        username=username, email=email, display_name=name, password=_read_password()
    )
    driver = run_in_transaction(lambda session: drivers.create_driver(session, tenant_id, request))
    print_json({"id": driver.id})


@app.command("set-password")
def set_password(username: str) -> None:
    """Change a driver's password, and sign them out on every device."""
    change = PasswordChange(username=username, password=_read_password())
    run_in_transaction(lambda session: drivers.set_driver_password(session, change))
    typer.echo(f"Changed the password of {change.username}.")


@app.command("deactivate")
def deactivate_driver(username: str) -> None:
    """Sign a driver out on every device, and refuse their sign-ins."""
    account_name = normalize_account_name(username)
    run_in_transaction(lambda session: drivers.deactivate_driver(session, account_name))
    typer.echo(f"Deactivated {account_name}.")


def _read_password() -> str:
    # A hidden prompt reads from the terminal even when standard input is a pipe.
    if not sys.stdin.isatty():
        return sys.stdin.readline().rstrip("\r\n")
    return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True, err=True))
