"""Compares the availability rules with a model that checks each quarter hour."""

from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise

from hypothesis import given
from hypothesis import strategies as st

from koupe.availability.intervals import (
    Interval,
    get_day_interval,
    merge_intervals,
    subtract_intervals,
)
from koupe.availability.models import WorkingPeriod
from koupe.availability.schedule_fit import BusyInterval, DaySchedule
from koupe.availability.suggestions import SUGGESTION_COUNT, choose_suggestions
from koupe.availability.working_hours import list_working_intervals
from koupe.clock import to_local_time
from koupe.enums import Country
from koupe.geometry import Position

STEP = timedelta(minutes=15)
ORIGIN = datetime(2027, 1, 12, tzinfo=UTC)
BASE = Position(38, 23.7)
# An ordinary Sunday, and the two on which daylight saving starts and ends.
SUNDAYS = [date(2027, 1, 17), date(2027, 3, 28), date(2027, 10, 31)]

intervals = st.builds(
    lambda index, length: Interval(ORIGIN + index * STEP, ORIGIN + (index + length) * STEP),
    st.integers(0, 95),
    st.integers(1, 24),
)
positions = st.builds(Position, st.floats(38, 38.1), st.just(23.7))
busy_intervals = st.builds(
    lambda interval, position: BusyInterval(interval.start, interval.end, position),
    intervals,
    st.none() | positions,
)
times = st.builds(time, st.integers(0, 23), st.sampled_from([0, 15, 30, 45]))
working_periods = st.builds(
    WorkingPeriod, weekday=st.sampled_from([6, 7, 1]), time_from=times, time_to=times
)


def list_steps(*rows):
    return {row.start + index * STEP for row in rows for index in range(row.duration // STEP)}


def is_in_period(period, local_time):
    weekday, time_of_day = local_time.isoweekday(), local_time.time()
    if period.time_from < period.time_to:
        return weekday == period.weekday and period.time_from <= time_of_day < period.time_to
    return (weekday == period.weekday and time_of_day >= period.time_from) or (
        weekday == period.weekday % 7 + 1 and time_of_day < period.time_to
    )


@given(st.lists(intervals))
def test_merged_intervals_cover_the_same_time(rows):
    assert list_steps(*merge_intervals(rows)) == list_steps(*rows)


@given(st.lists(intervals))
def test_merged_intervals_are_never_adjacent(rows):
    assert all(first.end < second.start for first, second in pairwise(merge_intervals(rows)))


@given(intervals, st.lists(intervals, max_size=5))
def test_subtraction_leaves_exactly_the_uncovered_time(period, rows):
    assert list_steps(*subtract_intervals(period, rows)) == list_steps(period) - list_steps(*rows)


@given(st.lists(working_periods, max_size=4), st.sampled_from(SUNDAYS), st.sampled_from(Country))
def test_working_intervals_follow_the_wall_clock(periods, day, country):
    day_interval = get_day_interval(day, country)
    local_times = {step: to_local_time(step, country) for step in list_steps(day_interval)}

    working_steps = list_steps(
        *list_working_intervals(periods, within=day_interval, country=country)
    )

    # In the second occurrence of a repeated hour, a boundary has already passed.
    for step, local_time in local_times.items():
        if not local_time.fold:
            assert (step in working_steps) == any(is_in_period(row, local_time) for row in periods)


@given(st.lists(busy_intervals, max_size=5), intervals, positions)
def test_slot_conflicts_exactly_when_it_shares_time_with_an_interval(rows, slot, position):
    day = DaySchedule(rows, BASE, now=ORIGIN - timedelta(days=1))

    status = day.evaluate_slot(start=slot.start, duration=slot.duration, position=position).status

    assert (status == "conflict") == bool(list_steps(slot) & list_steps(*rows))


@given(st.lists(busy_intervals, max_size=5), st.lists(intervals, max_size=2), positions)
def test_working_hours_reorder_suggestions_and_never_remove_one(rows, hours, position):
    day = DaySchedule(rows, BASE, now=ORIGIN - timedelta(days=1), working_intervals=hours)
    slots = [
        day.evaluate_slot(start=ORIGIN + index * STEP, duration=4 * STEP, position=position)
        for index in range(32, 64, 2)
    ]
    free_flags = sorted(slot.is_outside_hours for slot in slots if slot.status == "free")

    suggested = [suggestion.slot for suggestion in choose_suggestions(slots)]

    assert [slot.is_outside_hours for slot in suggested] == free_flags[:SUGGESTION_COUNT]
    assert len({slot.start for slot in suggested if slot.status == "free"}) == len(suggested)
