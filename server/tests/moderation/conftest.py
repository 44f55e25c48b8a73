import pytest

from tests.support.factories import create_client, create_moderator, create_professional


@pytest.fixture
def client(api):
    return create_client(api)


@pytest.fixture
def professional(api):
    return create_professional(api)


@pytest.fixture
def moderator(api):
    return create_moderator(api)
