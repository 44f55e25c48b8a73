"""Records the SQL that the application runs on a small dataset of the benchmark."""

from contextlib import closing, contextmanager

from sqlalchemy import event

from benchmarks.catalog import ScenarioDatabase
from benchmarks.dataset.database import generate_database, store_request_photos
from benchmarks.dataset.generator import DatasetSize
from tests.support.api import START_TIME, build_test_settings, start_test_api
from tests.support.factories import build_jpeg

SIZE = DatasetSize(scale=0.02, town_count=2, queue_length=6)


@contextmanager
def start_seeded_api(data_directory, size=SIZE):
    settings = build_test_settings(data_directory)
    generate_database(settings, size, seed=1, now=START_TIME)
    store_request_photos(settings, build_jpeg())
    with (
        start_test_api(data_directory, is_in_memory=False) as api,
        closing(ScenarioDatabase(settings, api.clock, seed=1, photo=build_jpeg())) as database,
    ):
        yield api, database


@contextmanager
def record_statements(api):
    """Yield a list that collects the SQL of each statement, with its parameters filled in."""
    statements = []
    listeners = {
        "checkout": lambda connection, *_: connection.set_trace_callback(statements.append),
        "checkin": lambda connection, *_: connection.set_trace_callback(None),
    }
    engines = (api.context.database.read_engine, api.context.database.write_engine)
    registrations = [(engine, *listener) for engine in engines for listener in listeners.items()]
    for registration in registrations:
        event.listen(*registration)
    try:
        yield statements
    finally:
        for registration in registrations:
            event.remove(*registration)


def send_prepared_request(api, request):
    """Send a request that a ScenarioDatabase built."""
    return api.client.request(
        request.method, str(request.url), headers=dict(request.headers), content=request.read()
    )
