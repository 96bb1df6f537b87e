"""JSON logs that hold no secret, token or customer data."""

import logging
import sys
import time
import traceback

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import ExcInfo

logger = structlog.get_logger(__name__)


def configure_logging() -> None:
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(create_log_formatter())
    # Below WARNING, libraries log URLs, which hold tracking tokens and gateway credentials.
    logging.basicConfig(handlers=[handler], level=logging.WARNING)
    logging.getLogger("curbline").setLevel(logging.INFO)


def create_log_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        processors=[
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.stdlib.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.ExceptionRenderer(_format_exception),
            structlog.processors.JSONRenderer(),
        ]
    )


def _format_exception(exc_info: ExcInfo) -> str:
    """Omit the exception's message, which can quote a database row or a URL."""
    exception_type, _, exception_traceback = exc_info
    frames = "".join(traceback.format_tb(exception_traceback))
    return f"{frames}{exception_type.__module__}.{exception_type.__qualname__}"


class RequestLogMiddleware:
    """Logs each request under its route template, because a real path can hold a token."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        status_code = 500
        start_time = time.perf_counter()

        async def record_status_and_send(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, record_status_and_send)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                route=scope["route"].path if "route" in scope else None,
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
