"""Gives every failed request the `{code, message}` body."""

from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from curbline.core.errors import DomainError, RateLimitedError
from curbline.core.schemas import ErrorResponse
from curbline.core.validation import format_validation_errors

ERROR_CODE_BY_STATUS = {404: "not_found", 405: "method_not_allowed", 413: "request_too_large"}


def build_error_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        body = ErrorResponse(code=error.code, message=error.message)
        headers = {}
        if isinstance(error, RateLimitedError):
            body.seconds_remaining = error.seconds_remaining
            headers["Retry-After"] = str(error.seconds_remaining)
        return build_error_response(error.status_code, body, headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        message = format_validation_errors(error.errors())
        return build_error_response(422, ErrorResponse(code="validation_error", message=message))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        # The framework's only other status is the 400 for a body that it cannot parse.
        status_code = error.status_code if error.status_code in ERROR_CODE_BY_STATUS else 422
        code = ERROR_CODE_BY_STATUS.get(status_code, "validation_error")
        body = ErrorResponse(code=code, message=error.detail)
        return build_error_response(status_code, body, error.headers)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        body = ErrorResponse(code="internal_error", message="Internal server error")
        return build_error_response(500, body)
