import pytest

from tests.support.factories import create_appointment


@pytest.fixture
def appointment(client, professional):
    """Tomorrow, 12 January, from 10:00 to 11:00 in Athens."""
    return create_appointment(client, professional)
