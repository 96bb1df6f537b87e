"""Assembles the ASGI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from curbline.accounts import router as auth_router
from curbline.accounts import shift_router
from curbline.core import health_router
from curbline.core.body_limit import BodyLimitMiddleware
from curbline.core.database import Database
from curbline.core.error_handlers import add_error_handlers
from curbline.core.logging import RequestLogMiddleware, configure_logging
from curbline.core.no_store import NoStoreMiddleware
from curbline.core.schemas import ErrorResponse
from curbline.core.settings import Settings
from curbline.dispatch import router as dispatch_router
from curbline.events.broker import EventBroker
from curbline.locations import router as locations_router
from curbline.media import router as media_router
from curbline.messages import router as messages_router
from curbline.ops import router as ops_router
from curbline.orders import router as orders_router
from curbline.tracking import router as tracking_router


def create_app_from_environment() -> FastAPI:
    """The factory that uvicorn calls in each API process."""
    configure_logging()
    app = create_app(Settings())
    # Otherwise each full collection traverses every imported module, stalling all requests.
    gc.freeze()
    return app


def create_app(settings: Settings) -> FastAPI:
    app = create_unconfigured_app()
    app.state.settings = settings
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Retry-After"],
        )
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app


def create_unconfigured_app() -> FastAPI:
    """Return the routes alone, which is all that the OpenAPI document needs."""
    app = FastAPI(
        title="Curbline",
        version=version("curbline"),
        lifespan=_connect_database,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused"},
            "5XX": {"model": ErrorResponse, "description": "The request can be retried"},
        },
        generate_unique_id_function=lambda route: "_".join([*map(str, route.tags), route.name]),
        # Both documentation pages load their scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    app.include_router(orders_router.router)
    app.include_router(locations_router.router)
    app.include_router(ops_router.router)
    app.include_router(auth_router.router)
    app.include_router(shift_router.router)
    app.include_router(media_router.router)
    app.include_router(messages_router.router)
    app.include_router(tracking_router.router)
    app.include_router(dispatch_router.router)
    app.include_router(health_router.router)
    return app


@asynccontextmanager
async def _connect_database(app: FastAPI) -> AsyncIterator[None]:
    database_url = app.state.settings.database_url
    app.state.database = Database(database_url)
    app.state.event_broker = EventBroker(database_url)
    async with aclosing(app.state.database), app.state.event_broker.run_listener():
        yield
