import pytest

from tests.support.conversations import create_pair


@pytest.fixture
def pair(api):
    return create_pair(api)
