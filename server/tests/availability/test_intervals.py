from datetime import UTC, datetime

import pytest
from sqlalchemy import literal, select

from koupe.availability.intervals import Interval, build_overlap_condition
from koupe.db.base import UtcDateTime


def build_interval(start_hour, end_hour):
    return Interval(*(datetime(2027, 3, 1, hour, tzinfo=UTC) for hour in (start_hour, end_hour)))


INTERVAL = build_interval(10, 13)
CASES = pytest.mark.parametrize(
    ("other", "expected"),
    [
        (build_interval(8, 10), False),
        (build_interval(9, 11), True),
        (build_interval(11, 12), True),
        (build_interval(9, 14), True),
        (build_interval(12, 14), True),
        (build_interval(13, 14), False),
    ],
)


@CASES
def test_overlap_excludes_the_bounds_in_python(other, expected):
    assert INTERVAL.overlaps(other) is expected


@CASES
def test_overlap_excludes_the_bounds_in_sql(api, other, expected):
    start, end = literal(other.start, UtcDateTime), literal(other.end, UtcDateTime)
    statement = select(
        build_overlap_condition((start, end), start=INTERVAL.start, end=INTERVAL.end)
    )

    result = api.run_transaction(lambda transaction: transaction.session.scalar(statement))

    assert result is expected
