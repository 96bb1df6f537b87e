from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.accounts import tenants
from curbline.accounts.tenants import TenantDetails, TenantFields
from curbline.cli.execution import print_json, run_in_transaction
from curbline.orders.revisions import record_tenant_rename

app = typer.Typer(help="Manage the businesses that use this server.", no_args_is_help=True)

NAME_OPTION = typer.Option(help="The company name that customers see.")
PHONE_OPTION = typer.Option(help="The number that texts are sent from.")
EMAIL_OPTION = typer.Option(help="The address that emails are sent from.")
TIME_ZONE_OPTION = typer.Option(help="An IANA name, such as America/New_York.")
CURRENCY_OPTION = typer.Option(help="An ISO 4217 code.")


@app.command("create")
def create_tenant(
    name: Annotated[str, NAME_OPTION],
    phone: Annotated[str, PHONE_OPTION],
    email: Annotated[str, EMAIL_OPTION],
    time_zone: Annotated[str, TIME_ZONE_OPTION],
    currency: Annotated[str, CURRENCY_OPTION] = "USD",
) -> None:
    """Create a tenant, and print its id and API key. The key is not shown again."""
    fields = TenantFields(
        name=name, phone=phone, email=email, time_zone=time_zone, currency=currency
    )
    print_json(run_in_transaction(lambda session: tenants.create_tenant(session, fields)))


@app.command("list")
def list_tenants() -> None:
    """Print every tenant."""
    print_json(run_in_transaction(tenants.list_tenants))


@app.command("update")
def update_tenant(
    tenant_id: UUID,
    name: Annotated[str | None, NAME_OPTION] = None,
    phone: Annotated[str | None, PHONE_OPTION] = None,
    email: Annotated[str | None, EMAIL_OPTION] = None,
    time_zone: Annotated[str | None, TIME_ZONE_OPTION] = None,
    currency: Annotated[str | None, CURRENCY_OPTION] = None,
) -> None:
    """Change the given fields of a tenant, and print the result."""
    options = {
        "name": name,
        "phone": phone,
        "email": email,
        "time_zone": time_zone,
        "currency": currency,
    }
    changes = {field_name: value for field_name, value in options.items() if value is not None}

    async def apply_changes(session: AsyncSession) -> TenantDetails:
        details = await tenants.update_tenant(session, tenant_id, changes)
        if name is not None:
            await record_tenant_rename(session, tenant_id)
        return details

    print_json(run_in_transaction(apply_changes))


@app.command("rotate-key")
def rotate_api_key(tenant_id: UUID) -> None:
    """Replace a tenant's API key, and print the new one."""
    print_json(run_in_transaction(lambda session: tenants.rotate_api_key(session, tenant_id)))
