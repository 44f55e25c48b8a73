"""The production application with the fakes injected, and the `/dev` routes."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.clock import FakeClock
from dev.mailer import FakeMailer
from dev.push_gateway import FakePushGateway
from dev.router import build_dev_router
from koupe.app import create_app
from koupe.realtime.sockets import create_socket_server
from koupe.settings import Settings

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def create_dev_app(settings: Settings, clock: FakeClock | None = None) -> FastAPI:
    clock = clock or FakeClock()
    mailer, socket_server = FakeMailer(), create_socket_server()
    push_gateway = FakePushGateway(socket_server)
    app = create_app(
        settings=settings,
        mailer=mailer,
        socket_server=socket_server,
        push_gateway=push_gateway,
        clock=clock,
    )
    app.include_router(build_dev_router(mailer=mailer, push_gateway=push_gateway, clock=clock))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
