"""Runs the application in-process with a fake clock, mailer and push gateway."""

import shutil
import uuid
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime

from anyio.from_thread import BlockingPortal
from fastapi import FastAPI
from fastapi.testclient import TestClient
from httpx import Client

from dev.clock import create_frozen_clock
from dev.mailer import FakeMailer
from dev.push_gateway import FakePushGateway
from koupe.app import create_app
from koupe.db.base import Base
from koupe.realtime.sockets import create_socket_server
from koupe.settings import Settings

# A Monday: 10:00 in Athens and 09:00 in Amsterdam.
START_TIME = datetime(2027, 1, 11, 8, tzinfo=UTC)


class InMemorySettings(Settings):
    database_name: str

    @property
    def database_url(self):
        # Unlike `:memory:`, the memdb VFS is shared by the writer and the readers.
        return f"sqlite:///file:/{self.database_name}?vfs=memdb&uri=true"


@dataclass
class Api:
    app: FastAPI
    client: Client
    # Calls coroutines on the application's event loop.
    portal: BlockingPortal

    @property
    def context(self):
        return self.app.state.context

    @property
    def clock(self):
        return self.context.database.clock

    @property
    def mailer(self):
        return self.context.mailer

    @property
    def push_gateway(self):
        return self.context.push_gateway

    def run_transaction(self, function, *args, **kwargs):
        """Call a service function in a write transaction, as a route or a job would."""
        database = self.context.database
        return self.portal.call(lambda: database.run_write_transaction(function, *args, **kwargs))

    def reset(self):
        """Return to the state of a new application."""
        with self.context.database.write_engine.begin() as connection:
            for table in reversed(Base.metadata.sorted_tables):
                connection.execute(table.delete())
        shutil.rmtree(self.context.settings.upload_directory, ignore_errors=True)
        self.context.settings.address_register_path.unlink(missing_ok=True)
        self.context.rate_limiter.storage.reset()
        self.mailer.emails.clear()
        self.push_gateway.pushes.clear()
        self.clock.set_time(START_TIME)

    def run_jobs(self):
        """Run everything that is due at the clock's time: expiry, reminders, outbox, retention."""
        self.portal.call(self.app.state.scheduler.run_all_jobs)


def build_test_settings(data_directory, *, is_in_memory=False, **overrides):
    values = {
        "data_directory": data_directory,
        "secret_key": "test-secret-key-that-is-long-enough",
        "min_free_disk_mb": 0,
        "smtp_host": "localhost",
        "smtp_sender": "koupe@example.com",
        "operator_name": "Example Operator B.V.",
        "operator_address": "Voorbeeldstraat 1, 1011 AB Amsterdam",
        "operator_email": "support@example.com",
        **overrides,
    }
    if is_in_memory:
        return InMemorySettings(**values, database_name=uuid.uuid4().hex)
    return Settings(**values)


def create_test_app(
    data_directory, *, is_scheduler_paused, mailer=None, push_gateway=None, **setting_overrides
):
    socket_server = create_socket_server()
    app = create_app(
        settings=build_test_settings(data_directory, **setting_overrides),
        mailer=mailer or FakeMailer(),
        socket_server=socket_server,
        push_gateway=push_gateway or FakePushGateway(socket_server),
        clock=create_frozen_clock(START_TIME),
        is_scheduler_paused=is_scheduler_paused,
    )
    Base.metadata.create_all(app.state.context.database.write_engine)
    return app


@contextmanager
def start_test_api(data_directory, *, is_in_memory=True, **options):
    """Jobs run only on `api.run_jobs()`. `options` are `mailer`, `push_gateway` and settings."""
    app = create_test_app(
        data_directory, is_scheduler_paused=True, is_in_memory=is_in_memory, **options
    )
    with TestClient(app) as client:
        yield Api(app, client, client.portal)
