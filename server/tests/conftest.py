import gc

import pytest
from hypothesis import settings

from tests.support.api import start_test_api
from tests.support.factories import create_client, create_moderator, create_professional
from tests.support.smtp_server import start_smtp_server

settings.register_profile("default", derandomize=True, deadline=None, database=None)
# `pytest --hypothesis-profile thorough` runs a hundred times as many examples.
settings.register_profile("thorough", settings.get_profile("default"), max_examples=10_000)
settings.load_profile("default")


@pytest.fixture(scope="session")
def session_api(tmp_path_factory):
    """Building the routes and compiling the SQL take longer than most tests, so both are reused."""
    with start_test_api(tmp_path_factory.mktemp("api")) as test_api:
        yield test_api


@pytest.fixture
def api(session_api):
    """The real application over an empty in-memory database, at START_TIME."""
    session_api.reset()
    return session_api


@pytest.fixture
def client(api):
    return create_client(api)


@pytest.fixture
def professional(api):
    return create_professional(api)


@pytest.fixture
def competitor(api):
    """A second professional, with the same area."""
    return create_professional(api)


@pytest.fixture
def parties(client, professional):
    return {"client": client, "professional": professional}


@pytest.fixture
def moderator(api):
    return create_moderator(api)


def pytest_collection_finish():
    """Exclude the imported modules from the garbage collections of every test."""
    gc.freeze()


@pytest.fixture
def smtp_server():
    with start_smtp_server() as server:
        yield server
