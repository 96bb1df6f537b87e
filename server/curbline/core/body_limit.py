from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from curbline.core.error_handlers import build_error_response
from curbline.core.schemas import ErrorResponse

DEFAULT_BODY_LIMIT_BYTES = 1024 * 1024
LARGE_BODY_LIMIT_BYTES = 10 * 1024 * 1024
LARGE_BODY_PATHS = {"/media", "/dispatch/orders"}


class BodyLimitMiddleware:
    """Starlette's body limit, with a size for each path and a JSON error in place of plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        app = self._select_app(scope) if scope["type"] == "http" else self.app
        await app(scope, receive, send)

    def _select_app(self, scope: Scope) -> ASGIApp:
        is_large = scope["path"] in LARGE_BODY_PATHS
        limit_bytes = LARGE_BODY_LIMIT_BYTES if is_large else DEFAULT_BODY_LIMIT_BYTES
        content_length = int(Headers(scope=scope).get("content-length", 0))
        if content_length <= limit_bytes:
            return RequestBodyLimitMiddleware(self.app, limit_bytes)
        message = f"The body has {content_length} bytes; the limit is {limit_bytes}"
        return build_error_response(413, ErrorResponse(code="request_too_large", message=message))
