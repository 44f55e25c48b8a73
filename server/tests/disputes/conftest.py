import pytest

from tests.support.factories import create_appointment, move_clock_to


@pytest.fixture
def appointment(api, client, professional):
    """An appointment that has just ended."""
    appointment = create_appointment(client, professional)
    move_clock_to(api, appointment["end"])
    return appointment
