from datetime import UTC, date, datetime, time, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from koupe.clock import is_skipped_time, to_instant, to_local_time
from koupe.enums import Country

STANDARD_OFFSET_HOURS = {Country.GR: 2, Country.NL: 1}
YEARS = st.integers(2026, 2040)


def find_last_sunday(year, month):
    last_day = date(year, month, 31)
    return last_day - timedelta(days=last_day.isoweekday() % 7)


def compute_reference_local_time(instant, country):
    """Summer time runs between the last Sundays of March and October, from 01:00 UTC."""
    start, end = (
        datetime.combine(find_last_sunday(instant.year, month), time(1), UTC) for month in (3, 10)
    )
    local_time = instant + timedelta(
        hours=STANDARD_OFFSET_HOURS[country] + (start <= instant < end)
    )
    return local_time.date(), local_time.time()


DAYS = st.dates(date(2026, 1, 1), date(2040, 12, 31)) | st.builds(
    find_last_sunday, YEARS, st.sampled_from([3, 10])
)
TIMES = st.builds(time, st.integers(0, 23) | st.integers(1, 4), st.integers(0, 59))
COUNTRIES = st.sampled_from(Country)


def list_reference_instants(day, time_of_day, country):
    """Return every instant at which the wall clock shows this day and time, earliest first."""
    candidates = [
        datetime.combine(day, time_of_day, UTC) - timedelta(hours=hours) for hours in (3, 2, 1)
    ]
    return [
        instant
        for instant in candidates
        if compute_reference_local_time(instant, country) == (day, time_of_day)
    ]


@given(DAYS, TIMES, COUNTRIES)
def test_wall_clock_time_is_its_first_occurrence_or_skipped(day, time_of_day, country):
    is_skipped = is_skipped_time(day, time_of_day, country)

    instants = [] if is_skipped else [to_instant(day, time_of_day, country)]

    assert instants == list_reference_instants(day, time_of_day, country)[:1]


@given(DAYS, TIMES, COUNTRIES)
def test_local_time_follows_the_european_rule(day, time_of_day, country):
    instant = datetime.combine(day, time_of_day, UTC)

    local_time = to_local_time(instant, country)

    assert (local_time.date(), local_time.time()) == compute_reference_local_time(instant, country)


@pytest.mark.parametrize(
    ("day", "time_of_day", "expected"),
    [
        (date(2027, 3, 29), time(10), "2027-03-29T07:00Z"),
        (date(2027, 10, 31), time(3, 30), "2027-10-31T00:30Z"),
    ],
)
def test_athens_time_near_a_transition_converts_to_utc(day, time_of_day, expected):
    assert to_instant(day, time_of_day, Country.GR) == datetime.fromisoformat(expected)
