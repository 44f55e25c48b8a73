"""Runs the application in-process with a fake clock and mailer."""

import itertools
import uuid
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from fastapi.testclient import TestClient

from dev.clock import FakeClock
from dev.mailer import FakeMailer
from koupe.app import create_app
from koupe.models import Base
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
    client: TestClient
    clock: FakeClock
    mailer: FakeMailer

    @property
    def context(self):
        return self.client.app.state.context

    def run_transaction(self, function, *args, **kwargs):
        """Call a service function in a write transaction, as a route or a job would."""
        database = self.context.database
        return self.client.portal.call(
            lambda: database.run_write_transaction(function, *args, **kwargs)
        )


def create_stepping_clock():
    """Return a clock that advances one microsecond a call, so that rows have a stable order."""
    steps = itertools.count()
    return FakeClock(lambda: START_TIME + timedelta(microseconds=next(steps)))


@contextmanager
def start_test_api(data_directory, *, is_in_memory=True, **setting_overrides):
    values = {
        "data_directory": data_directory,
        "secret_key": "test-secret-key-that-is-long-enough",
        "smtp_host": "localhost",
        "smtp_sender": "koupe@example.com",
        **setting_overrides,
    }
    if is_in_memory:
        settings = InMemorySettings(**values, database_name=uuid.uuid4().hex)
    else:
        settings = Settings(**values)
    clock, mailer = create_stepping_clock(), FakeMailer()
    app = create_app(settings=settings, mailer=mailer, clock=clock)
    Base.metadata.create_all(app.state.context.database.write_engine)
    with TestClient(app) as client:
        yield Api(client, clock, mailer)
