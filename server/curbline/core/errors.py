"""Errors that services raise. `error_handlers` turns each into a `{code, message}` response."""


class DomainError(Exception):
    status_code: int

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class UnauthorizedError(DomainError):
    status_code = 401


class ForbiddenError(DomainError):
    status_code = 403


class NotFoundError(DomainError):
    status_code = 404


class ConflictError(DomainError):
    status_code = 409


class UnprocessableError(DomainError):
    status_code = 422


class RateLimitedError(DomainError):
    status_code = 429

    def __init__(self, code: str, message: str, seconds_remaining: int) -> None:
        super().__init__(code, message)
        self.seconds_remaining = seconds_remaining


class UnavailableError(DomainError):
    status_code = 503


class DatabaseUnavailableError(UnavailableError):
    def __init__(self, message: str = "The database is unreachable or busy") -> None:
        super().__init__("database_unavailable", message)


class SchemaOutdatedError(DatabaseUnavailableError):
    def __init__(self) -> None:
        super().__init__("The database schema is out of date. Run `curbline migrate`.")
