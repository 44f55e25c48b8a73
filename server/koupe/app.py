"""Assembles the ASGI application from the dependencies that an entry point injects."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial
from importlib.metadata import version

import anyio
from fastapi import FastAPI
from limits.storage import MemoryStorage
from limits.strategies import MovingWindowRateLimiter
from socketio import ASGIApp
from starlette.types import Lifespan

from koupe.api.dependencies import AppContext
from koupe.api.error_handlers import ERROR_RESPONSES, add_error_handlers
from koupe.clock import Clock
from koupe.db.database import Database
from koupe.jobs.scheduler import JobScheduler, build_jobs
from koupe.legal.router import router as legal_router
from koupe.mailer import Mailer
from koupe.middleware.body_limits import BodyLimitMiddleware
from koupe.middleware.date_header import DateHeaderMiddleware
from koupe.middleware.overload import OverloadMiddleware
from koupe.middleware.read_only import ReadOnlyMiddleware
from koupe.middleware.upload_limits import UploadLimitMiddleware
from koupe.moderation.screening import screen_transaction
from koupe.moderation.word_list import load_word_list
from koupe.notifications.push import PushGateway
from koupe.operations.health import router as health_router
from koupe.places.service import load_place_data
from koupe.realtime.guarded_server import GuardedServer
from koupe.realtime.handshake import add_handshake_handler
from koupe.realtime.sockets import publish_transaction
from koupe.routes import API_ROUTERS
from koupe.settings import Settings

# A job repeats an interrupted batch after the next start.
JOB_SHUTDOWN_TIMEOUT_SECONDS = 15


def create_app(
    *,
    settings: Settings,
    mailer: Mailer,
    socket_server: GuardedServer,
    push_gateway: PushGateway,
    clock: Clock,
    is_scheduler_paused: bool = False,
) -> FastAPI:
    """While `is_scheduler_paused`, jobs run only on `app.state.scheduler.run_all_jobs()`."""
    database = Database(settings, clock)
    scheduler = JobScheduler(build_jobs(database, mailer, push_gateway))
    word_list = load_word_list(settings.word_list_path)
    database.begin_listeners.append(partial(screen_transaction, word_list))
    database.commit_listeners.append(partial(publish_transaction, socket_server))
    database.commit_listeners.append(scheduler.wake_outbox)
    add_handshake_handler(socket_server, database)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        load_place_data()
        scheduler.start(is_paused=is_scheduler_paused)
        yield
        with anyio.move_on_after(JOB_SHUTDOWN_TIMEOUT_SECONDS):
            await scheduler.stop()
        await socket_server.shutdown()
        database.close()

    app = _build_api(database, mailer, push_gateway, manage_lifespan)
    app.state.scheduler = scheduler
    app.include_router(health_router)
    app.include_router(legal_router)
    app.mount("/socket.io", ASGIApp(socket_server))
    return app


def create_read_app(
    *, settings: Settings, mailer: Mailer, push_gateway: PushGateway, clock: Clock
) -> FastAPI:
    """Create a read worker's application: the API's GET routes, without sockets or jobs."""
    database = Database(settings, clock, is_read_only=True)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        load_place_data()
        yield
        database.close()

    app = _build_api(database, mailer, push_gateway, manage_lifespan)
    app.add_middleware(ReadOnlyMiddleware)
    return app


def _build_api(
    database: Database, mailer: Mailer, push_gateway: PushGateway, lifespan: Lifespan[FastAPI]
) -> FastAPI:
    app = FastAPI(
        title="Koupé API",
        version=version("koupe"),
        lifespan=lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        # The documentation pages load scripts from a third party's host.
        docs_url=None,
        redoc_url=None,
    )
    app.state.context = AppContext(
        settings=database.settings,
        database=database,
        mailer=mailer,
        push_gateway=push_gateway,
        rate_limiter=MovingWindowRateLimiter(MemoryStorage()),
        small_image_limiter=anyio.CapacityLimiter(1),
        large_image_limiter=anyio.CapacityLimiter(1),
        overview_limiter=anyio.CapacityLimiter(1),
    )
    add_error_handlers(app)
    # The last one added runs first.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(UploadLimitMiddleware)
    app.add_middleware(OverloadMiddleware, database=database)
    app.add_middleware(DateHeaderMiddleware, clock=database.clock)
    for router in API_ROUTERS:
        app.include_router(router, prefix="/v1")
    return app
