"""Assembles the ASGI application from the parts that an entry point hands in."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import anyio
from fastapi import FastAPI
from limits.storage import MemoryStorage
from limits.strategies import MovingWindowRateLimiter

from koupe.clock import Clock
from koupe.database import Database
from koupe.dependencies import AppContext
from koupe.error_handlers import ERROR_RESPONSES, add_error_handlers
from koupe.mailer import Mailer
from koupe.places.service import load_place_data
from koupe.routes import API_ROUTERS
from koupe.settings import Settings


def create_app(*, settings: Settings, mailer: Mailer, clock: Clock) -> FastAPI:
    database = Database(settings, clock)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        load_place_data()
        yield
        database.close()

    app = FastAPI(
        title="Koupé API",
        version=version("koupe"),
        lifespan=manage_lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        # The documentation pages load scripts from a third party's host.
        docs_url=None,
        redoc_url=None,
    )
    app.state.context = AppContext(
        settings=settings,
        database=database,
        mailer=mailer,
        rate_limiter=MovingWindowRateLimiter(MemoryStorage()),
        image_limiter=anyio.CapacityLimiter(1),
    )
    add_error_handlers(app)
    for router in API_ROUTERS:
        app.include_router(router, prefix="/v1")
    return app
