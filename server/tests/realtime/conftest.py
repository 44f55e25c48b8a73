import pytest

from tests.support.live_server import start_live_api


@pytest.fixture
def live_api(tmp_path):
    with start_live_api(tmp_path) as api:
        yield api
