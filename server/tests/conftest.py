import pytest
from hypothesis import settings

from tests.support.api import start_test_api

settings.register_profile("default", derandomize=True, deadline=None, database=None)
# `pytest --hypothesis-profile thorough` runs a hundred times as many examples.
settings.register_profile("thorough", settings.get_profile("default"), max_examples=10_000)
settings.load_profile("default")


@pytest.fixture
def api(tmp_path):
    """The real application over an empty in-memory database, at START_TIME."""
    with start_test_api(tmp_path) as test_api:
        yield test_api


@pytest.fixture(scope="module")
def module_api(tmp_path_factory):
    """A faster `api` for tests that leave the clock alone and read only rows that they created."""
    with start_test_api(tmp_path_factory.mktemp("api")) as test_api:
        yield test_api
