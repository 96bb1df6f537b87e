"""What every command shares: settings, a transaction, JSON output and error reporting."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import aclosing, contextmanager
from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError
from pydantic_core import to_json
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.database import Database
from curbline.core.errors import DatabaseUnavailableError, DomainError, SchemaOutdatedError
from curbline.core.settings import DatabaseSettings
from curbline.core.validation import format_validation_errors

ResultT = TypeVar("ResultT")
SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


@contextmanager
def report_errors() -> Iterator[None]:
    """Print an expected error as one line in place of a traceback."""
    try:
        yield
    except ValidationError as error:
        exit_with_error(format_validation_errors(error.errors()))
    except SchemaOutdatedError as error:
        exit_with_error(error.message)
    except DatabaseUnavailableError as error:
        exit_with_error(f"The database at DATABASE_URL is unavailable: {error.__cause__}")
    except DomainError as error:
        exit_with_error(error.message)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        errors = [{**item, "loc": (str(item["loc"][0]).upper(),)} for item in error.errors()]
        exit_with_error(f"Invalid environment variables. {format_validation_errors(errors)}")


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    settings = load_settings(DatabaseSettings)

    async def run_operation() -> ResultT:
        database = Database(settings.database_url)
        async with aclosing(database), database.begin() as session:
            return await operation(session)

    return asyncio.run(run_operation())


def print_json(value: object) -> None:
    typer.echo(to_json(value))
