from datetime import timedelta

from dev.clock import create_frozen_clock
from tests.support.api import START_TIME


def test_frozen_clock_advances_one_microsecond_a_call():
    clock = create_frozen_clock(START_TIME)

    assert [clock(), clock()] == [START_TIME, START_TIME + timedelta(microseconds=1)]
